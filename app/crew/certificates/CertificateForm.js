import { CERTIFICATE_TYPES } from '@/domain/scan/certificate';
import { DateField, FileField, Notice, RecordForm, TextField } from '@/src/components';

const BLANK = { type: '', number: '', issuedOn: '', expiresOn: '', remindDays: 30, filePath: '' };
const USUAL_TYPES = Object.keys(CERTIFICATE_TYPES);

/** Edits `record`, or makes a new one with this `id` that starts with `values`. */
export function CertificateForm({ table, id, values, scanned, ...form }) {
  const wasRead = scanned && ['type', 'number', 'issuedOn', 'expiresOn'].some((field) => values[field]);
  return (
    <RecordForm
      table={table}
      noun="certificate"
      blank={{ ...BLANK, ...values, id }}
      unsaved={scanned}
      {...form}
    >
      {(recordId) => (
        <>
          {wasRead && (
            <Notice tone="accent">Check each field against the certificate before you save.</Notice>
          )}
          {scanned && !wasRead && <Notice>Nothing could be read. Fill in the certificate by hand.</Notice>}
          <TextField name="type" label="Type" suggestions={USUAL_TYPES} />
          <TextField name="number" label="Number" autoCapitalize="characters" autoCorrect={false} />
          <DateField name="issuedOn" label="Issued on" />
          <DateField name="expiresOn" label="Expires on" hint="Leave empty if it does not expire." optional />
          <TextField name="remindDays" label="Remind, days before expiry" inputMode="numeric" />
          <FileField
            name="filePath"
            label="Copy"
            addLabel="Attach a photo or PDF"
            table={table}
            recordId={recordId}
            pdf
          />
        </>
      )}
    </RecordForm>
  );
}
