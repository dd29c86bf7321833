import { useFormContext, useWatch } from 'react-hook-form';
import { isCrew } from '@/domain/roles';
import { FileField, RecordForm, TextField } from '@/src/components';
import { useRecords, useUser } from '@/src/hooks/records';
import { AccessPanel } from './AccessPanel';

const USUAL_FOLDERS = ['Ship’s papers', 'Manuals', 'Plans'];

function Fields({ id, isNew }) {
  const { setValue, getValues } = useFormContext();
  const values = useWatch();
  const folders = [...new Set([...useRecords('documents').map(({ folder }) => folder), ...USUAL_FOLDERS])];
  const nameAfter = ({ name }) =>
    name && !getValues('title') && setValue('title', name.replace(/\.\w+$/, ''));
  const changeAccess = (change) => Object.entries(change).forEach(([field, value]) => setValue(field, value));
  return (
    <>
      <FileField
        name="filePath"
        label="File"
        addLabel="Attach a photo or PDF"
        hint="Word and Excel files too. Up to 25 MB."
        table="documents"
        recordId={id}
        pdf
        office
        onPick={nameAfter}
      />
      <TextField name="title" label="Title" />
      <TextField name="folder" label="Folder" suggestions={folders} />
      {isNew && <AccessPanel {...values} onChange={changeAccess} />}
    </>
  );
}

export function DocumentForm({ vesselId, ...form }) {
  const user = useUser();
  // Crew can handle only a document that they can see.
  const allowedUserIds = isCrew(user) ? [user.id] : [];
  const blank = { vesselId, folder: '', title: '', filePath: '', visibility: 'list', allowedUserIds };
  return (
    <RecordForm table="documents" noun="document" blank={blank} {...form}>
      {(id) => <Fields id={id} isNew={!form.record} />}
    </RecordForm>
  );
}
