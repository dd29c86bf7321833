import { useState } from 'react';
import { CERTIFICATE_TYPES } from '@/domain/scan/certificate';
import { TABLES } from '@/domain/tables';
import { DateField, FileField, FormSheet, Notice, TextField } from '@/src/components';
import { useRecordActions } from '@/src/hooks/actions';

const BLANK = { type: '', number: '', issuedOn: '', expiresOn: '', remindDays: 30, filePath: '' };
const USUAL_TYPES = Object.keys(CERTIFICATE_TYPES);

/** Edits `certificate`, or makes a new one that starts with `values`. */
export function CertificateForm({ table, id, certificate, values, scanned, onClose }) {
  const { save } = useRecordActions();
  const [opened] = useState(certificate);
  const wasRead = scanned && ['type', 'number', 'issuedOn', 'expiresOn'].some((field) => values[field]);
  return (
    <FormSheet
      title={opened ? 'Edit certificate' : 'New certificate'}
      schema={TABLES[table].schema}
      defaultValues={{ ...BLANK, ...opened, ...values }}
      submitLabel="Save certificate"
      unsaved={scanned}
      onSubmit={(fields) => save(table, { ...fields, id }, opened)}
      onClose={onClose}
    >
      {wasRead && <Notice tone="accent">Check each field against the certificate before you save.</Notice>}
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
        recordId={id}
        pdf
      />
    </FormSheet>
  );
}
