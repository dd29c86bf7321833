import { formatTime } from '@/domain/dates';
import { looksAfterSafety } from '@/domain/roles';
import { VISIBILITIES } from '@/domain/tables/documents';
import { folderOf } from '@/domain/vessel/papers';
import { FileMark, orSyncMark, textColumn, VesselRecords } from '@/src/components';
import { useUser } from '@/src/hooks/records';
import { DocumentDetail } from './DocumentDetail';
import { DocumentForm } from './DocumentForm';
import { KeepFolders } from './KeepOnDevice';

const fileMark = (paper) => <FileMark paths={[paper.filePath]} />;

const DOCUMENTS = {
  table: 'documents',
  label: 'Documents',
  parameter: 'document',
  compare: (a, b) => folderOf(a).localeCompare(folderOf(b)) || a.title.localeCompare(b.title),
  sectionOf: folderOf,
  textsOf: (paper) => [paper.title, paper.folder],
  columns: [
    textColumn('Folder', (paper) => paper.folder, { tone: 'secondary' }),
    textColumn('Title', (paper) => paper.title, { flex: 2, variant: 'strong', lines: 2 }),
    textColumn('Changed', (paper) => paper.updatedAt, {
      width: 110,
      from: 800,
      render: (paper) => formatTime(paper.updatedAt, 'D MMM YYYY'),
    }),
    { key: 'file', title: 'File', width: 120, from: 700, render: fileMark },
    textColumn('Access', (paper) => paper.visibility, {
      width: 130,
      render: orSyncMark((paper) => VISIBILITIES[paper.visibility]),
    }),
  ],
  rowOf: (paper) => ({
    icon: paper.filePath.endsWith('.pdf') ? 'document-text-outline' : 'image-outline',
    title: paper.title,
    subtitle: VISIBILITIES[paper.visibility],
    status: fileMark(paper),
    lines: 2,
  }),
  empty: {
    icon: 'folder-outline',
    title: 'No documents yet',
    text: 'Add the vessel’s papers, plans and manuals.',
  },
  noun: 'document',
  titleOf: (paper) => paper.title,
  addLabel: 'Add document',
  Detail: DocumentDetail,
  Form: DocumentForm,
};

export const DocumentsScreen = ({ vessel }) => (
  <VesselRecords
    kind={DOCUMENTS}
    title="Documents"
    vessel={vessel}
    actions={<KeepFolders vessel={vessel} />}
    mayWrite={looksAfterSafety(useUser())}
  />
);
