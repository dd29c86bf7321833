import { useFormContext, useWatch } from 'react-hook-form';
import { LONGEST_FILE_NAME, namedAttachments } from '@/domain/vessel/papers';
import { FileField, RecordForm, TextField, VesselField } from '@/src/components';

function Attachments({ id }) {
  const { setValue } = useFormContext();
  const [attachments, attachmentNames = []] = useWatch({ name: ['attachments', 'attachmentNames'] });
  function keepName(file, path) {
    const name = file.name?.trim().slice(0, LONGEST_FILE_NAME);
    if (name) setValue('attachmentNames', [...attachmentNames, { path, name }]);
  }
  return (
    <FileField
      name="attachments"
      label="Attachment"
      table="procedures"
      recordId={id}
      pdf
      multiple
      titles={namedAttachments({ attachments, attachmentNames }).map(({ name }) => name)}
      onPick={keepName}
    />
  );
}

export const ProcedureForm = ({ vesselId = '', ...form }) => (
  <RecordForm
    table="procedures"
    noun="procedure"
    blank={{ vesselId, title: '', body: '', attachments: [] }}
    {...form}
  >
    {(id) => (
      <>
        {!vesselId && <VesselField />}
        <TextField name="title" label="Title" />
        <TextField name="body" label="Text" multiline style={{ minHeight: 200 }} />
        <Attachments id={id} />
      </>
    )}
  </RecordForm>
);
