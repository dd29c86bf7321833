import { CERTIFICATE_TYPES } from '@/domain/scan/certificateType';
import { DateField, FileField, Notice, TextField } from '@/src/components';
import { PastDateField } from '../PastDateField';

export const BLANK = { type: '', number: '', issuedOn: '', expiresOn: '', remindDays: 30, filePath: '' };
export const RENEWAL_WORDS = {
  title: 'Renew certificate',
  submitLabel: 'Save renewal',
  done: 'Certificate renewed',
};
const USUAL_TYPES = Object.keys(CERTIFICATE_TYPES);

/** `read` is what a scan found, if there was one. `children` go under the type. */
export function CertificateFields({ table, recordId, read, children }) {
  return (
    <>
      {read &&
        (Object.keys(read).length ? (
          <Notice tone="accent">Check each field against the certificate before you save.</Notice>
        ) : (
          <Notice>Nothing could be read. Fill in the certificate by hand.</Notice>
        ))}
      <TextField name="type" label="Type" suggestions={USUAL_TYPES} />
      {children}
      <TextField name="number" label="Number" autoCapitalize="characters" autoCorrect={false} />
      <PastDateField name="issuedOn" label="Issued on" />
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
  );
}
