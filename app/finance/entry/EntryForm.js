import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { isMainCurrency } from '@/domain/currencies';
import { entryDoubts } from '@/domain/finance/doubts';
import { entryForm, entryFormValues } from '@/domain/finance/entryForm';
import { formatMoney } from '@/domain/money';
import { EXPENSE_KINDS } from '@/domain/tables/finance';
import { Button, FormSheet, Text, showSaved, useDraft, useSubmit, useZodForm } from '@/src/components';
import { newId } from '@/src/device/ids';
import { deviceLocale } from '@/src/device/locale';
import { useToday } from '@/src/hooks/clock';
import { useFinanceActions, useRates } from '@/src/hooks/finance';
import { usePreference } from '@/src/hooks/local';
import { useNameOf } from '@/src/hooks/records';
import { useSyncState } from '@/src/hooks/sync';
import { useOtherCurrency } from './AmountField';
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
  const rates = useRates();
  const { saveEntry, correctEntry, findEntry } = useFinanceActions();
  const [currency, rememberCurrency] = usePreference('currency', rates.base);
  const [, rememberOther] = useOtherCurrency();
  const [lastSaved, setLastSaved] = useState();
  const startWith = (fields) => ({ ...entryFormValues(fields), paidOn: today });
  const start = startWith(
    context.entry ?? { id, vesselId: context.vesselId, kind: 'expense', currency, date: today, ...values },
  );
  const form = useZodForm(entryForm({ locale: deviceLocale(), today, base: rates.base, findEntry }), start);
  const draft = useDraft('entry', form, {
    context,
    defaults: start,
    filled: true,
    only: fromDraft ? 'left' : 'new',
    isSaved: (left) => !left.entry && findEntry(left.typed.id),
  });
  const { typed, ...occasion } = draft.resumed ?? context;
  const { entry, correcting, scanned } = occasion;
  const [kind, chosenVesselId] = useWatch({ control: form.control, name: ['kind', 'vesselId'] });
  const type = EXPENSE_KINDS[kind].toLowerCase();
  const noun = correcting ? 'correction' : type;

  async function save(fields, what = noun) {
    const saved = findEntry(await (correcting ? correctEntry : saveEntry)(fields, entry));
    if (!entry && fields.currency !== currency) {
      rememberCurrency(fields.currency);
      if (!isMainCurrency(fields.currency)) rememberOther(fields.currency);
    }
    showSaved(what, 'expenses', saved);
    onSaved?.(saved);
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

  function doubtsOf(fields) {
    const left = !entry && vesselLeft(fields);
    const misplaced = left && left.only && !left.takes ? [tooLateFor(left)] : [];
    return [...entryDoubts(fields, { today, rates, known: entry ?? lastSaved }), ...misplaced];
  }

  function close() {
    draft.clear();
    onClose();
  }

  if (!draft.ready) return null;
  const fields = <EntryFields {...occasion} onClose={close} />;
  return (
    <FormSheet
      form={form}
      wide={scanned}
      overline={chosenVesselId && nameOf('vessels', chosenVesselId)}
      title={correcting ? `Correct or move ${type}` : `${entry ? 'Edit' : 'New'} ${type}`}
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
