import { Attachment, Detail, Text } from '@/src/components';

export function ProcedureDetail({ record: { title, body, attachments }, overline, buttons, onClose }) {
  return (
    <Detail overline={overline} title={title} width={520} footer={buttons} onClose={onClose}>
      <Text selectable style={{ lineHeight: 24 }}>
        {body}
      </Text>
      {attachments.map((path, index) => (
        <Attachment key={path} path={path} title={`Attachment ${index + 1}`} />
      ))}
    </Detail>
  );
}
