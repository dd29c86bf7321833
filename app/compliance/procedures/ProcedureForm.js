import { FileField, RecordForm, TextField, VesselField } from '@/src/components';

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
        <FileField name="attachments" label="Attachment" table="procedures" recordId={id} pdf multiple />
      </>
    )}
  </RecordForm>
);
