import { formatTime } from '@/domain/dates';
import { namedAttachments } from '@/domain/vessel/papers';
import { FileMark, orSyncMark, textColumn } from '@/src/components';
import { ProcedureDetail } from './ProcedureDetail';
import { ProcedureForm } from './ProcedureForm';

const revisedOn = (procedure) => formatTime(procedure.updatedAt, 'D MMM YYYY');
const fileMark = (procedure) => <FileMark paths={procedure.attachments} />;

export const PROCEDURES = {
  table: 'procedures',
  label: 'Procedures',
  parameter: 'procedure',
  compare: (a, b) => a.title.localeCompare(b.title),
  textsOf: (procedure) => [
    procedure.title,
    procedure.body,
    ...namedAttachments(procedure).map(({ name }) => name),
  ],
  columns: [
    textColumn('Title', (procedure) => procedure.title, { flex: 3, variant: 'strong', lines: 2 }),
    textColumn('Attachments', (procedure) => procedure.attachments.length, {
      width: 120,
      tone: 'secondary',
      from: 800,
    }),
    { key: 'files', title: 'Files', width: 120, render: fileMark },
    textColumn('Revised', (procedure) => procedure.updatedAt, { width: 110, render: orSyncMark(revisedOn) }),
  ],
  rowOf: (procedure) => ({
    icon: 'list-outline',
    title: procedure.title,
    subtitle: `Revised ${revisedOn(procedure)}`,
    status: fileMark(procedure),
    lines: 2,
  }),
  empty: { icon: 'list-outline', title: 'No procedures yet', text: 'Write down how things are done aboard.' },
  noun: 'procedure',
  titleOf: (procedure) => procedure.title,
  addLabel: 'Add procedure',
  Detail: ProcedureDetail,
  Form: ProcedureForm,
};
