import { useMemo } from 'react';
import { newestFirst } from '@/domain/finance/entries';
import { isInPeriod } from '@/domain/finance/periods';
import { useEntryGroups, useEntryMonths } from '@/src/hooks/finance';

/** A period's `entries`, newest first, and its months that are still `missing`. Of all months, those are the `debts`. */
export function useEntriesIn(period, vesselId, debts) {
  const { groups: dated, missing } = useEntryMonths(period.months, vesselId);
  const held = useEntryGroups(vesselId);
  // A bill that is older than the period's months is on the device if it is still unpaid.
  // And an entry that arrived late is in a later month's group than its date's.
  const groups = useMemo(
    () =>
      period.span === 'range' ? held.filter(({ month }) => period.due || month >= period.months[0]) : dated,
    [period, held, dated],
  );
  const everyDebt = period.span === 'all' && debts;
  const entries = useMemo(() => {
    const all = newestFirst(everyDebt ? [{ records: everyDebt }] : groups);
    return period.span === 'range' ? all.filter((entry) => isInPeriod(entry.accepted ?? entry, period)) : all;
  }, [everyDebt, groups, period]);
  return { entries, missing };
}
