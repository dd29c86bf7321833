import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { alreadyHeld, renewableBy } from '@/domain/crew/certificates';
import { Panel, RecordForm, Toggle } from '@/src/components';
import { useCertificateActions, useCertificates } from '@/src/hooks/crew';
import { BLANK, CertificateFields, RENEWAL_WORDS } from './CertificateFields';

function RenewalOffers({ chosen, onChoose }) {
  const { getFieldState, setValue } = useFormContext();
  const matches = renewableBy(useWatch(), useCertificates());
  function choose(held) {
    if (held && !getFieldState('remindDays').isDirty) setValue('remindDays', held.remindDays);
    onChoose(held);
  }
  return (chosen ? [chosen] : matches).map((held) => (
    <Panel key={held.id} tone="caution">
      <Toggle
        label="Renew the old one"
        hint={alreadyHeld(held)}
        value={Boolean(chosen)}
        onChange={(ticked) => choose(ticked ? held : undefined)}
      />
    </Panel>
  ));
}

/**
 * Edits `record`, or makes a new one with this `id` that starts with `values`. A new one may instead be saved as
 * the renewal of one of its type, and opens as that of `renews`.
 */
export function CertificateForm({ table, id, values, read, renews, ...form }) {
  const { renew } = useCertificateActions();
  const [held, setHeld] = useState(renews);
  return (
    <RecordForm
      table={table}
      noun="certificate"
      blank={{ ...BLANK, ...values, id }}
      unsaved={Boolean(read)}
      {...form}
      {...(held && { ...RENEWAL_WORDS, onSubmit: (typed) => renew(held, typed) })}
    >
      {(recordId) => (
        <CertificateFields table={table} recordId={recordId} read={read}>
          {!form.record && <RenewalOffers chosen={held} onChoose={setHeld} />}
        </CertificateFields>
      )}
    </RecordForm>
  );
}
