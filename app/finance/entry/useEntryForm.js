import { useState } from 'react';
import { isMainCurrency } from '@/domain/currencies';
import { entryDoubts } from '@/domain/finance/doubts';
import { entryForm, entryFormValues } from '@/domain/finance/entryForm';
import { newReading } from '@/domain/finance/reading';
import { showSaved, useZodForm } from '@/src/components';
import { deviceLocale } from '@/src/device/locale';
import { useToday } from '@/src/hooks/clock';
import { useFinanceActions, useRates } from '@/src/hooks/finance';
import { usePreference } from '@/src/hooks/local';
import { useUsualPayer } from '../cash/PaidFromField';
import { useOtherCurrency } from './AmountField';
import { tooLateFor, useVesselLeft } from './EntryVessel';

/**
 * An entry's form, its questions and its save, for the sheet and the pile alike. It starts from `{ entry }`, or from
 * `{ id, vesselId, values, read }` for a new one, with whatever was `typed` earlier laid over that.
 */
export function useEntryForm({ typed, ...first }) {
  const today = useToday();
  const vesselLeft = useVesselLeft();
  const rates = useRates();
  const { saveEntry, correctEntry, findEntry } = useFinanceActions();
  const [currency, rememberCurrency] = usePreference('currency', rates.base);
  const [, rememberOther] = useOtherCurrency();
  const { usualPayer, rememberPayer } = useUsualPayer();
  const [lastSaved, setLastSaved] = useState();

  function valuesFor({ entry, id, vesselId, values, read }) {
    const fields = entry ?? {
      id,
      vesselId,
      kind: 'expense',
      currency,
      date: today,
      ...usualPayer(vesselId),
      ...values,
    };
    return { ...entryFormValues(fields), paidOn: today, reading: newReading(entry ? {} : fields, read) };
  }
  const start = { ...valuesFor(first), ...typed };
  const form = useZodForm(entryForm({ locale: deviceLocale(), today, base: rates.base, findEntry }), start);

  return {
    form,
    start,
    startAnother: (next) => form.reset(valuesFor(next)),

    doubtsOf(fields, entry) {
      const left = !entry && vesselLeft(fields);
      const misplaced = left && left.only && !left.takes ? [tooLateFor(left)] : [];
      return [...entryDoubts(fields, { today, rates, known: entry ?? lastSaved }), ...misplaced];
    },

    /** Says that `what` is saved, and gives the entry. */
    async save(fields, { entry, correcting, what }) {
      const saved = findEntry(await (correcting ? correctEntry : saveEntry)(fields, entry));
      if (!entry && fields.currency !== currency) {
        rememberCurrency(fields.currency);
        if (!isMainCurrency(fields.currency)) rememberOther(fields.currency);
      }
      if (!entry && !first.values?.accountId) rememberPayer(fields);
      setLastSaved(fields);
      showSaved(what, 'expenses', saved);
      return saved;
    },
  };
}
