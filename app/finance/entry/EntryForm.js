import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { entryDoubts } from '@/domain/finance/doubts';
import { entryForm, entryFormValues } from '@/domain/finance/forms';
import { formatMoney } from '@/domain/money';
import { EXPENSE_KINDS } from '@/domain/tables/finance';
import { Button, FormSheet, Text, showSaved, useDraft, useSubmit, useZodForm } from '@/src/components';
import { newId } from '@/src/device/ids';
import { deviceLocale } from '@/src/device/locale';
import { useToday } from '@/src/hooks/clock';
import { useFinanceActions } from '@/src/hooks/finance';
import { usePreference } from '@/src/hooks/local';
import { useNameOf, useOrganisation } from '@/src/hooks/records';
import { useSyncState } from '@/src/hooks/sync';
import { BesideScan } from './BesideScan';
import { EntryFields } from './EntryFields';
import { tooLateFor, useVesselLeft } from './EntryVessel';

function Footer({ onAnother }) {
  const { submitTo } = useSubmit();
  const { online } = useSyncState();
  return (
    <>
      {onAnother && <Button kind="quiet" label="Save and add another" onPress={() => submitTo(onAnother)} />}
      {!online && (
        <Text variant="small" align="center">
          Kept on this device and sent when the link returns.
        </Text>
      )}
    </>
  );
}

/** With `fromDraft` it opens only if a draft has been left, and goes on with that. */
export function EntryForm({ id, values, fromDraft, onSaved, onClose, ...context }) {
  const today = useToday();
  const nameOf = useNameOf();
  const vesselLeft = useVesselLeft();
  const { saveEntry, findEntry } = useFinanceActions();
  const [currency, rememberCurrency] = usePreference('currency', useOrganisation().baseCurrency);
  const [lastSaved, setLastSaved] = useState();
  const startWith = (fields) => ({ ...entryFormValues(fields), paidOn: today });
  const start = startWith(
    context.entry ?? { id, vesselId: context.vesselId, kind: 'expense', currency, date: today, ...values },
  );
  const form = useZodForm(entryForm({ locale: deviceLocale(), today }), start);
  const draft = useDraft('entry', form, {
    context,
    defaults: start,
    filled: true,
    only: fromDraft ? 'left' : 'new',
    isSaved: (left) => !left.entry && findEntry(left.typed.id),
  });
  const { entry, vesselId, scanned } = draft.resumed ?? context;
  const [kind, chosenVesselId] = useWatch({ control: form.control, name: ['kind', 'vesselId'] });
  const noun = EXPENSE_KINDS[kind].toLowerCase();

  async function save(fields, what = noun) {
    await saveEntry(fields, entry);
    if (!entry && fields.currency !== currency) rememberCurrency(fields.currency);
    showSaved(what, 'expenses', findEntry(fields.id));
    onSaved?.(fields);
  }

  async function saveAndContinue(fields) {
    await save(fields, formatMoney(fields.cents, fields.currency));
    setLastSaved(fields);
    form.reset(
      startWith({
        id: newId(),
        kind,
        vesselId: fields.vesselId,
        currency: fields.currency,
        date: fields.date,
      }),
    );
  }

  function doubtsOf(typed) {
    const left = !entry && vesselLeft(typed);
    const misplaced = left && left.only && !left.takes ? [tooLateFor(left)] : [];
    return [...entryDoubts(typed, { today, known: entry ?? lastSaved }), ...misplaced];
  }

  function close() {
    draft.clear();
    onClose();
  }

  if (!draft.ready) return null;
  const fields = <EntryFields entry={entry} inView={vesselId} scanned={scanned} />;
  return (
    <FormSheet
      form={form}
      wide={scanned}
      overline={chosenVesselId && nameOf('vessels', chosenVesselId)}
      title={`${entry ? 'Edit' : 'New'} ${noun}`}
      submitLabel={`Save ${noun}`}
      unsaved={Boolean(fromDraft || scanned)}
      resumed={fromDraft}
      footer={<Footer onAnother={!entry && !scanned && saveAndContinue} />}
      doubtsOf={doubtsOf}
      onSubmit={save}
      onClose={close}
    >
      {scanned ? <BesideScan>{fields}</BesideScan> : fields}
    </FormSheet>
  );
}
