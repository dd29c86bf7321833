import { useEffect, useMemo, useRef } from 'react';
import { unplacedIn } from '@/domain/cash/accounts';
import { movementsOf } from '@/domain/cash/movements';
import { addDays } from '@/domain/dates';
import { countOf } from '@/domain/describe';
import { lockRefusal } from '@/domain/finance/locks';
import { isPaidOnEntry } from '@/domain/finance/payments';
import { standingOf } from '@/domain/reconciling/standing';
import { suggestMatches } from '@/domain/reconciling/suggestions';
import { countedCopy } from '@/domain/records';
import { isManager } from '@/domain/roles';
import { showToast } from '@/src/components';
import { noteError } from '@/src/diagnostics';
import { useAccountsById, useLedger } from '@/src/hooks/cash';
import { useEntryGroups, useRates } from '@/src/hooks/finance';
import { useHasKeptLines, useReconcilingActions, useStatementLines } from '@/src/hooks/reconciling';
import { useNameOf, useUser } from '@/src/hooks/records';

/** The entry as if this account had paid whatever of it names none, and nothing else of it. */
function asIfPlaced(entry, accountId) {
  const unplaced = unplacedIn(entry);
  if (isPaidOnEntry(entry))
    return unplaced.length > 0 && !lockRefusal(entry, ['accountId']) ? { ...entry, accountId } : [];
  const payments = Object.fromEntries(unplaced.map((payment) => [payment.id, { ...payment, accountId }]));
  return { ...entry, payments, paidFrom: [accountId] };
}

/** What the vessel's entries and payments that name no account would do to this one. A match places them. */
function useUnplaced(account, from) {
  const [groups, accounts, rates] = [useEntryGroups(account.vesselId), useAccountsById(), useRates()];
  return useMemo(() => {
    const since = addDays(from, -14);
    return groups
      .flatMap(({ records }) => records.map(countedCopy).filter(Boolean))
      .flatMap((entry) => asIfPlaced(entry, account.id))
      .flatMap((entry) => movementsOf(entry, accounts, rates))
      .flatMap((movement) => (movement.date >= since ? { ...movement, isUnplaced: true } : []));
  }, [groups, accounts, rates, account.id, from]);
}

/** Makes the matches that are beyond doubt, each once. */
function useSureMatches(open, isWanted) {
  const { matchSure } = useReconcilingActions();
  const tried = useRef(new Set());
  useEffect(() => {
    const found = open.filter(({ line, sure }) => isWanted && sure && !tried.current.has(line.id));
    for (const { line } of found) tried.current.add(line.id);
    if (found.length > 0)
      matchSure(found).then(() => showToast(`${countOf(found.length, 'line')} matched`), noteError);
  }, [open, isWanted, matchSure]);
}

/** An account's standing against its statements, with its `open` lines and their suggestions, and the `free` movements. */
export function useReconciliation(account, statement) {
  const ledger = useLedger(account);
  const lines = useStatementLines(account.id);
  const unplaced = useUnplaced(account, statement.from);
  const nameOf = useNameOf();
  const complete = useHasKeptLines() && ledger.complete;
  const found = useMemo(() => {
    const movements = [...ledger.movements, ...unplaced];
    const inOrder = [...lines].sort((a, b) => a.date.localeCompare(b.date) || a.id.localeCompare(b.id));
    return {
      ...standingOf(ledger, lines, statement),
      open: suggestMatches(inOrder, movements, nameOf),
      matched: inOrder.filter((line) => line.matched).reverse(),
      free: movements.filter(({ lineId }) => !lineId),
      movements,
    };
  }, [ledger, lines, unplaced, statement, nameOf]);
  useSureMatches(found.open, isManager(useUser()) && complete);
  return { ...found, complete };
}
