import { useShallow } from 'zustand/react/shallow';
import { hasOnlyOwnExpenses } from '@/domain/finance/own';
import { FINANCE_PAGES, financePagesOf } from '@/domain/finance/pages';
import { OWN, useEntryGroups } from '@/src/hooks/finance';
import { useUser } from '@/src/hooks/records';
import { useFromRuntime } from '@/src/hooks/session';
import { NO_ORIGIN } from './drillDown';
import { showsOwnExpenses } from './ownExpenses';
import { OWED_TO_YOU } from './toPay/DebtTile';

const OWN_PAGES = [
  FINANCE_PAGES[0],
  { ...FINANCE_PAGES[1], label: OWED_TO_YOU },
  FINANCE_PAGES.find(({ value }) => value === 'queries'),
];

export const financeTitle = (user) => (hasOnlyOwnExpenses(user) ? 'My Expenses' : 'Finance');

/** The page that the URL names, or the first. */
export function openPage(user, params) {
  const pages = showsOwnExpenses(user, params) ? OWN_PAGES : financePagesOf(user);
  return pages.find(({ value }) => value === params.tab) ?? pages[0];
}

/** The pages to offer, as `[{ label, params, selected }]`. Someone aboard has their own expenses as one more. */
export function useFinancePages(params) {
  const user = useUser();
  const hasOwn = useEntryGroups(OWN).some(({ records }) => records.length > 0);
  const open = openPage(user, params);
  const listed = useFromRuntime(
    useShallow((runtime) =>
      financePagesOf(user).filter(
        (page) => page === open || (page.listed?.(user, (table) => runtime.all(table).length > 0) ?? true),
      ),
    ),
  );
  if (hasOnlyOwnExpenses(user)) return [];
  const own = showsOwnExpenses(user, params);
  const offer = (label, selected, { tab, mine }) => ({
    label,
    selected,
    params: { ...NO_ORIGIN, entry: undefined, tab, mine },
  });
  return [
    ...listed.map((page) => offer(page.label, !own && page === open, { tab: page.value })),
    ...(hasOwn || own ? [offer('My expenses', own, { mine: '1' })] : []),
  ];
}
