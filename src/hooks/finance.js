import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { asCounted } from '@/domain/closing/months';
import { monthOf, monthsEnding } from '@/domain/dates';
import { againstBudget } from '@/domain/finance/budgets';
import { debtsOf } from '@/domain/finance/debts';
import { departmentsOf } from '@/domain/finance/departments';
import { groupUpTo } from '@/domain/finance/groups';
import { inUseIn } from '@/domain/finance/habits';
import { ownPartOf } from '@/domain/finance/own';
import { rateBook } from '@/domain/finance/rates';
import { spendingOf } from '@/domain/finance/totals';
import { countedCopy } from '@/domain/records';
import { seesVessel } from '@/domain/roles';
import { expenses } from '@/domain/tables/finance';
import { financeActions } from '@/src/services/finance';
import { useActions } from './actions';
import { useToday } from './clock';
import { useMonths, useOrganisation, useRecords, useUser } from './records';
import { useFromRuntime } from './session';

export const useFinanceActions = () => useActions(financeActions);

// Totals are remembered for each rate book, so every screen has to be given the same one.
const books = new WeakMap();

function sharedBook(fxRates, base) {
  if (books.get(fxRates)?.base !== base) books.set(fxRates, rateBook(fxRates, base));
  return books.get(fxRates);
}

export const useRates = () => sharedBook(useRecords('fxRates'), useOrganisation().baseCurrency);

export function useDepartments() {
  const categories = useRecords('categories');
  return useMemo(() => departmentsOf(categories), [categories]);
}

/** In place of a vessel's id: the user's own expenses, on whichever vessel. */
export const OWN = Symbol('own expenses');

/** With no `vesselId`, all the user's vessels. Their own expenses on one that they have left are no part of those. */
function useGroupsOf(vesselId, groups) {
  const user = useUser();
  return useMemo(() => {
    if (vesselId === OWN) return groups.map((group) => ownPartOf(group, user));
    return groups.filter((group) => vesselId || seesVessel(user, group.vesselId));
  }, [groups, user, vesselId]);
}

const idOf = (vesselId) => (vesselId === OWN ? undefined : vesselId);

const counted = new WeakMap();

/** The entries' groups that are `wanted`, by the month that each entry counts in. */
function useCountedGroups(wanted) {
  const closed = useOrganisation()?.closed;
  return useFromRuntime(
    useShallow((runtime) => {
      const dated = runtime.groups('expenses');
      if (!counted.has(dated) || counted.get(dated).closed !== closed)
        counted.set(dated, { closed, groups: asCounted(dated, closed) });
      return counted.get(dated).groups.filter(wanted);
    }),
  );
}

const isOf = (vesselId, group) => !idOf(vesselId) || group.vesselId === vesselId;

/** The `groups` of entries for some months, and the months that are still `missing` from the device. */
export function useEntryMonths(months, vesselId) {
  const { missing } = useMonths('expenses', months, idOf(vesselId));
  const groups = useCountedGroups((group) => months.includes(group.month) && isOf(vesselId, group));
  return { groups: useGroupsOf(vesselId, groups), missing };
}

/** `{ total, byVessel, byCategory, byMonth }`, and the months that are still `missing` from the device. */
export function useSpending(months, vesselId) {
  const { groups, missing } = useEntryMonths(months, vesselId);
  const rates = useRates();
  return useMemo(() => ({ ...spendingOf(groups, rates), missing }), [groups, rates, missing]);
}

/** The same for this month, without the entries that are dated ahead. */
export function useMonthToDate() {
  const today = useToday();
  const { groups, missing } = useEntryMonths([monthOf(today)]);
  const rates = useRates();
  const soFar = useMemo(() => groups.map((group) => groupUpTo(group, today)), [groups, today]);
  return useMemo(() => ({ ...spendingOf(soFar, rates), missing }), [soFar, rates, missing]);
}

/** The budgets that apply under the present base currency. */
export function useBudgets(months, vesselId) {
  const budgets = useRecords('budgets');
  const { base } = useRates();
  const [first, last] = [months[0], months.at(-1)];
  return useMemo(() => {
    const applies = (budget) =>
      budget.month >= first &&
      budget.month <= last &&
      budget.baseCurrency === base &&
      (!vesselId || budget.vesselId === vesselId);
    return budgets.filter(applies).map(countedCopy).filter(Boolean);
  }, [budgets, base, first, last, vesselId]);
}

export function useAgainstBudget(months, vesselId) {
  const { groups, missing } = useEntryMonths(months, vesselId);
  const budgets = useBudgets(months, vesselId);
  const rates = useRates();
  return useMemo(
    () => ({ ...againstBudget(budgets, groups, rates), missing }),
    [budgets, groups, rates, missing],
  );
}

/** The groups of every month that is on the device, in whole or in part. */
export const useEntryGroups = (vesselId) =>
  useGroupsOf(
    vesselId,
    useCountedGroups((group) => isOf(vesselId, group)),
  );

/** True once the device has the recent months, and the older entries that debts and balances rest on. */
export function useHasKeptEntries() {
  const recent = monthsEnding(monthOf(useToday()), expenses.monthsKept);
  return useFromRuntime(
    (runtime) => runtime.hasOlder('expenses') && runtime.missingMonths('expenses', recent).length === 0,
  );
}

/** The `currencies` and `authors` of the entries that are on the device. */
export function useInUse(vesselId) {
  const groups = useEntryGroups(vesselId);
  return useMemo(() => inUseIn(groups), [groups]);
}

/** Everything unpaid, however old, as `{ debts, unpaid, overdue }`. It is `complete` once all of it has arrived. */
export function useDebts(vesselId) {
  const today = useToday();
  const rates = useRates();
  const claimsOnly = vesselId === OWN;
  const groups = useEntryGroups(vesselId);
  const complete = useHasKeptEntries();
  return useMemo(
    () => ({ ...debtsOf(groups, { rates, today, claimsOnly }), complete }),
    [groups, rates, today, claimsOnly, complete],
  );
}

/** Every deleted entry on the device, whatever its month, the last deleted first. */
export function useDeletedEntries() {
  const groups = useEntryGroups();
  return useMemo(
    () =>
      groups
        .flatMap(({ records }) => records.filter((entry) => entry.deletedAt))
        .sort((a, b) => b.deletedAt - a.deletedAt),
    [groups],
  );
}
