import { seesSpending } from '@/domain/roles';
import { mayLogExpenses } from '@/domain/tables/finance';
import { onDemand } from '@/src/components';
import { EntryFormHost } from './entry/EntryFormHost';
import { showsOwnExpenses } from './ownExpenses';
import { financeTitle, useFinancePages } from './pages';

export const routes = [
  {
    name: 'finance',
    title: financeTitle,
    icon: 'wallet',
    component: onDemand(async () => (await import('./FinanceScreen')).FinanceScreen),
    order: { manager: 20, captain: 20, crew: (user) => (seesSpending(user) ? 15 : 55), viewer: 20 },
    listed: (user, holds) => seesSpending(user) || mayLogExpenses(user) || holds('expenses'),
    vessel: (user, params) => (params.tab === 'rates' || showsOwnExpenses(user, params) ? undefined : 'any'),
    usePages: useFinancePages,
    Background: EntryFormHost,
  },
];
