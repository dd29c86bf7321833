import { Attachment, Detail, EditOrDelete, Text } from '@/src/components';

export function ProcedureDetail({ record: { id, title, body, attachments }, overline, onEdit, onClose }) {
  const footer = onEdit && (
    <EditOrDelete
      table="procedures"
      id={id}
      noun="procedure"
      name={title}
      onEdit={onEdit}
      onDeleted={onClose}
    />
  );
  return (
    <Detail overline={overline} title={title} width={520} footer={footer} onClose={onClose}>
      <Text selectable style={{ lineHeight: 24 }}>
        {body}
      </Text>
      {attachments.map((path, index) => (
        <Attachment key={path} path={path} title={`Attachment ${index + 1}`} />
      ))}
    </Detail>
  );
}
