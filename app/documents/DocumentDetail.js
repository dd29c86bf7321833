import { Detail, FileView } from '@/src/components';
import { useVesselActions } from '@/src/hooks/vessels';
import { AccessPanel } from './AccessPanel';

export function DocumentDetail({ record, overline, buttons, onClose }) {
  const { setDocumentAccess } = useVesselActions();
  const { id, title, folder, filePath } = record;
  return (
    <Detail overline={`${overline} · ${folder}`} title={title} width={520} footer={buttons} onClose={onClose}>
      <FileView path={filePath} title={title} height={buttons ? 320 : 520} />
      {buttons && <AccessPanel {...record} onChange={(change) => setDocumentAccess(id, change)} />}
    </Detail>
  );
}
