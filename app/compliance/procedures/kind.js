import { formatTime } from '@/domain/dates';
import { orSyncMark, textColumn } from '@/src/components';
import { ProcedureDetail } from './ProcedureDetail';
import { ProcedureForm } from './ProcedureForm';

const revisedOn = (procedure) => formatTime(procedure.updatedAt, 'D MMM YYYY');

export const PROCEDURES = {
  table: 'procedures',
  label: 'Procedures',
  parameter: 'procedure',
  compare: (a, b) => a.title.localeCompare(b.title),
  columns: [
    textColumn('Title', (procedure) => procedure.title, { flex: 3, variant: 'strong' }),
    textColumn('Attachments', (procedure) => procedure.attachments.length, { width: 120, tone: 'secondary' }),
    textColumn('Revised', (procedure) => procedure.updatedAt, { width: 110, render: orSyncMark(revisedOn) }),
  ],
  rowOf: (procedure) => ({
    icon: 'list-outline',
    title: procedure.title,
    subtitle: `Revised ${revisedOn(procedure)}`,
  }),
  empty: { icon: 'list-outline', title: 'No procedures yet', text: 'Write down how things are done aboard.' },
  noun: 'procedure',
  titleOf: (procedure) => procedure.title,
  addLabel: 'Add procedure',
  Detail: ProcedureDetail,
  Form: ProcedureForm,
};
