import { useState } from 'react';
import { isSameType } from '@/domain/crew/certificates';
import { TABLES } from '@/domain/tables';
import { Button, FormSheet, Notice, Text, useDraft, useZodForm } from '@/src/components';
import { useCertificateActions } from '@/src/hooks/crew';
import { useAttach } from '@/src/hooks/files';
import { BLANK, CertificateFields, RENEWAL_WORDS } from './CertificateFields';
import { useCertificateScanner } from './useCertificateScanner';

export function RenewalForm({ held, onClose }) {
  const { table, id, userId, vesselId, type, remindDays } = held;
  const { renew } = useCertificateActions();
  const attach = useAttach();
  const [read, setRead] = useState();
  const form = useZodForm(TABLES[table].schema, { ...BLANK, userId, vesselId, type, remindDays });
  const draft = useDraft(`renewal/${id}`, form, { context: { id } });

  const scanner = useCertificateScanner(async (found, file) => {
    const scanned = { ...found, type, filePath: await attach(table, id, file) };
    for (const [name, value] of Object.entries(scanned)) form.setValue(name, value, { shouldDirty: true });
    setRead(found);
  });

  return (
    draft.ready && (
      <FormSheet
        form={form}
        overline={held.holder}
        {...RENEWAL_WORDS}
        unsaved={Boolean(draft.resumed?.typed)}
        resumed={Boolean(draft.resumed)}
        onSubmit={(values) => renew(held, values)}
        onClose={() => {
          draft.clear();
          onClose();
        }}
      >
        <Text tone="secondary">The new number, dates and copy replace the old.</Text>
        <Button icon="scan-outline" label="Scan the new certificate" onPress={scanner.open} />
        <CertificateFields table={table} recordId={id} read={read}>
          {read?.type && !isSameType(read, held) && (
            <Notice>{`The scan reads as “${read.type}”. Check that it is the right certificate.`}</Notice>
          )}
        </CertificateFields>
        {scanner.sheet}
      </FormSheet>
    )
  );
}
