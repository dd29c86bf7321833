import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { accountsById, balanceOf } from '@/domain/cash/balances';
import { movementsIn } from '@/domain/cash/movements';
import { countedCopy } from '@/domain/records';
import { cashActions } from '@/src/services/cash';
import { useActions } from './actions';
import { useHasKeptEntries, useRates } from './finance';
import { useReceived, useRecords } from './records';
import { useFromRuntime } from './session';

export const useCashActions = () => useActions(cashActions);

export const useAccountsById = () => accountsById(useRecords('moneyAccounts'));

/** The accounts that the user sees on one vessel, or on any, by name and the archived last. */
export function useAccounts(vesselId) {
  const accounts = useAccountsById();
  return useMemo(
    () =>
      [...accounts.values()]
        .filter((account) => !vesselId || account.vesselId === vesselId)
        .sort((a, b) => !b.archived - !a.archived || a.name.localeCompare(b.name)),
    [accounts, vesselId],
  );
}

/** Each of the `accounts` with its `movements` and `balance`. They are `complete` once all they rest on has arrived. */
export function useLedgers(accounts) {
  const all = useAccountsById();
  const rates = useRates();
  const groups = useFromRuntime(useShallow((runtime) => ['expenses', 'transfers'].flatMap(runtime.groups)));
  const complete = [useHasKeptEntries(), useReceived('transfers')].every(Boolean);
  return useMemo(() => {
    const ledgers = accounts.map((account) => {
      const movements = movementsIn(groups, account, all, rates);
      return { id: account.id, account, movements, balance: balanceOf(account, movements) };
    });
    return { ledgers, complete };
  }, [accounts, groups, all, rates, complete]);
}

export function useLedger(account) {
  const { ledgers, complete } = useLedgers(useMemo(() => [account], [account]));
  return useMemo(() => ({ ...ledgers[0], complete }), [ledgers, complete]);
}

/** One account's counts, or all that the user sees, the latest first. */
export function useCounts(accountId) {
  const counts = useRecords('counts');
  return useMemo(
    () =>
      counts
        .filter((count) => (!accountId || count.accountId === accountId) && countedCopy(count))
        .sort((a, b) => b.date.localeCompare(a.date) || b.countedAt - a.countedAt),
    [counts, accountId],
  );
}
