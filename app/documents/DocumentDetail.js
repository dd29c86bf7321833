import { Detail, FileView, RecordNotices } from '@/src/components';
import { useRecordActions } from '@/src/hooks/actions';
import { AccessPanel } from './AccessPanel';
import { KeepDocument } from './KeepOnDevice';

export function DocumentDetail({ record, overline, buttons, onClose }) {
  const { save } = useRecordActions();
  const { id, title, folder, filePath } = record;
  return (
    <Detail overline={`${overline} · ${folder}`} title={title} width={520} footer={buttons} onClose={onClose}>
      <RecordNotices table="documents" id={id} />
      <FileView path={filePath} title={title} height={buttons ? 320 : 520} />
      <KeepDocument paper={record} />
      {buttons && (
        <AccessPanel {...record} onChange={(change) => save('documents', { id, ...change }, record)} />
      )}
    </Detail>
  );
}
