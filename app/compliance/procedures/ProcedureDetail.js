import { Attachment, Detail, RecordNotices, Text } from '@/src/components';

export function ProcedureDetail({ record: { id, title, body, attachments }, overline, buttons, onClose }) {
  return (
    <Detail overline={overline} title={title} width={520} footer={buttons} onClose={onClose}>
      <RecordNotices table="procedures" id={id} />
      <Text selectable style={{ lineHeight: 24 }}>
        {body}
      </Text>
      {attachments.map((path, index) => (
        <Attachment key={path} path={path} title={`Attachment ${index + 1}`} />
      ))}
    </Detail>
  );
}
