import { isManager, isOfficer, seesWages } from '../roles.js';

const onceUsed = (table) => (user, holds) => isOfficer(user) || holds(table);

/**
 * Finance's pages. The office's sidebar lists them all; a phone has the first four as tabs, and the rest under More.
 *
 * value    its `tab` in the URL
 * steps    by what it steps through time: a 'period', which may be longer than a month, a 'month' or a 'year'
 * looksAhead  it steps beyond the months in which an entry can be dated
 * adds     a phone offers a new entry there. Elsewhere a bare "+" would read as a new rate or budget
 * looksBack   it starts from last month
 * ofFleet  it shows every vessel, whichever is chosen
 * listed   (user, holds) => false keeps it out of the menu until the fleet uses it
 * openTo   (user) => false keeps it from some of those who see spending
 */
export const FINANCE_PAGES = [
  { value: 'transactions', label: 'Transactions', steps: 'period', adds: true },
  { value: 'to-pay', label: 'To pay', adds: true },
  { value: 'dashboard', label: 'Dashboard', steps: 'period', adds: true },
  { value: 'recap', label: 'Recap', steps: 'month', adds: true },
  { value: 'cash', label: 'Cash and cards', openTo: seesWages, listed: onceUsed('moneyAccounts') },
  { value: 'charters', label: 'Charters', listed: onceUsed('charters') },
  { value: 'budgets', label: 'Budgets', steps: 'month', looksAhead: true },
  { value: 'plan', label: 'Year’s plan', steps: 'year', looksAhead: true },
  { value: 'review', label: 'Review', steps: 'month', openTo: isManager },
  { value: 'queries', label: 'Queries', listed: (user, holds) => holds('comments') },
  {
    value: 'close',
    label: 'Month end',
    steps: 'month',
    looksBack: true,
    ofFleet: true,
    openTo: seesWages,
    listed: (user, holds) => isManager(user) || holds('closes'),
  },
  { value: 'rates', label: 'Rates', ofFleet: true },
  { value: 'import', label: 'Import', openTo: isManager },
  { value: 'deleted', label: 'Recently deleted', openTo: isManager },
];

export const financePagesOf = (user) => FINANCE_PAGES.filter(({ openTo }) => openTo?.(user) ?? true);
