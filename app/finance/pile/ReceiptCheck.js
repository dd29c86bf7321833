import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { formatMoney } from '@/domain/money';
import { EXPENSE_KINDS } from '@/domain/tables/finance';
import { Form, PageBody, SubmitButton } from '@/src/components';
import { useOffice } from '@/src/hooks/layout';
import { usePileActions } from '@/src/hooks/receipts';
import { useVessels } from '@/src/hooks/vessels';
import { EntryFields } from '../entry/EntryFields';
import { useEntryForm } from '../entry/useEntryForm';
import { BesideScan } from '../receipt/BesideScan';
import { PileFooter } from './PileFooter';
import { Summary } from './Summary';

const SaveButton = () => (
  <SubmitButton label={`Save ${EXPENSE_KINDS[useWatch({ name: 'kind' })].toLowerCase()}`} />
);

/** One receipt of the pile in the entry's own form. With no vessel of its own, it takes that of the `lastSaved`. */
export function ReceiptCheck({ receipt, lastSaved, onSaving }) {
  const { id, page, read, typed } = receipt;
  const office = useOffice();
  const { keepTyped, clearSaved } = usePileActions();
  const inService = useVessels().flatMap((vessel) => (vessel.archived ? [] : vessel.id));
  const onlyVessel = inService.length === 1 ? inService[0] : undefined;
  const { form, doubtsOf, save } = useEntryForm({
    id,
    vesselId: onlyVessel ?? [receipt.vesselId, lastSaved?.vesselId].find((each) => inService.includes(each)),
    // A date that was not read stays empty, rather than passing for today's.
    values: { date: '', receiptPath: read?.path ?? page },
    read: read && [read],
    typed,
  });
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: () => keepTyped(id, form.getValues()) }),
    [form, id, keepTyped],
  );

  async function submit(fields) {
    // The next receipt is shown the moment that this one is stored.
    onSaving(fields);
    await save(fields, { what: formatMoney(fields.cents, fields.currency) });
    await clearSaved();
  }

  return (
    <Form form={form} doubtsOf={(fields) => doubtsOf(fields)} onSubmit={submit}>
      <PageBody>
        <BesideScan title="Receipt">
          <EntryFields scanned vesselId={onlyVessel} />
        </BesideScan>
      </PageBody>
      <PileFooter receipt={receipt}>
        {!office && <Summary />}
        <SaveButton />
      </PileFooter>
    </Form>
  );
}
