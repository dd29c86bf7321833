import { useMemo } from 'react';
import { changesSince, rowsOf, totalsOf } from '@/domain/charters/account';
import { addMonths, monthOf, monthsEnding } from '@/domain/dates';
import { charterActions } from '@/src/services/charters';
import { useActions } from './actions';
import { useEntryGroups, useFinanceActions, useRates } from './finance';
import { useMonths, useNameOf, useReceived, useRecord, useRecords } from './records';

// Stores are bought before a charter, and bills come after it.
const MONTHS_AROUND = 3;

export const useCharterActions = () => useActions(charterActions);

const latestFirst = (a, b) => !b.archived - !a.archived || b.startDate.localeCompare(a.startDate);

/** One vessel's charters, or all. Those of an archived vessel are among them, like the rest of her money. */
export function useCharters(vesselId) {
  const charters = useRecords('charters');
  return useMemo(
    () => charters.filter((charter) => !vesselId || charter.vesselId === vesselId).sort(latestFirst),
    [charters, vesselId],
  );
}

/**
 * A charter's statement: its `rows` and their `totals`, and once it is settled what has changed `since`.
 * It is `complete` when the device has all that it rests on.
 */
export function useStatement(charter) {
  const { id, vesselId, startDate, endDate, settledOn } = charter;
  const [rates, nameOf, transfers] = [useRates(), useNameOf(), useRecords('transfers')];
  const { findEntry } = useFinanceActions();
  const groups = useEntryGroups(vesselId);
  const around = monthsEnding(addMonths(monthOf(endDate), MONTHS_AROUND), 24).filter(
    (month) => month >= addMonths(monthOf(startDate), -MONTHS_AROUND),
  );
  const { missing } = useMonths('expenses', around, vesselId);
  useMonths('settlements', settledOn ? [monthOf(settledOn)] : [], vesselId);
  const stored = useRecord('settlements', id);
  const settled = settledOn && stored;
  const complete = useReceived('transfers') && missing.length === 0 && Boolean(settled || !settledOn);

  return useMemo(() => {
    const entries = groups.flatMap(({ records }) => records);
    const present = rowsOf(charter, { entries, transfers, rates, nameOf });
    const changed = (side) => changesSince(settled[side], present[side], findEntry);
    const rows = settled || present;
    return {
      rows,
      totals: totalsOf(rows),
      since: settled && { money: changed('money'), lines: changed('lines') },
      complete,
    };
  }, [charter, groups, transfers, rates, nameOf, settled, findEntry, complete]);
}
