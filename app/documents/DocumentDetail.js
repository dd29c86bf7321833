import { Detail, EditOrDelete, FileView } from '@/src/components';
import { useVesselActions } from '@/src/hooks/vessel';
import { AccessPanel } from './AccessPanel';

export function DocumentDetail({ record, onEdit, onClose }) {
  const { setDocumentAccess } = useVesselActions();
  const { id, title, folder, filePath } = record;
  const footer = onEdit && (
    <EditOrDelete
      table="documents"
      id={id}
      noun="document"
      name={title}
      onEdit={onEdit}
      onDeleted={onClose}
    />
  );
  return (
    <Detail overline={folder} title={title} width={520} footer={footer} onClose={onClose}>
      <FileView path={filePath} title={title} height={onEdit ? 320 : 520} />
      {onEdit && <AccessPanel {...record} onChange={(change) => setDocumentAccess(id, change)} />}
    </Detail>
  );
}
