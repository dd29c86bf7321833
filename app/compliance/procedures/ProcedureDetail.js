import { namedAttachments } from '@/domain/vessel/papers';
import { Attachment, Detail, RecordNotices, Text } from '@/src/components';

export function ProcedureDetail({ record, overline, buttons, onClose }) {
  const { id, title, body } = record;
  return (
    <Detail overline={overline} title={title} width={520} footer={buttons} onClose={onClose}>
      <RecordNotices table="procedures" id={id} />
      <Text selectable style={{ lineHeight: 24 }}>
        {body}
      </Text>
      {namedAttachments(record).map(({ path, name }) => (
        <Attachment key={path} path={path} title={name} />
      ))}
    </Detail>
  );
}
