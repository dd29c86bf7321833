import { mayAddEntry } from '@/domain/finance/own';
import { seesSpending } from '@/domain/roles';
import { mayLogExpenses } from '@/domain/tables/finance';
import { onDemand } from '@/src/components';
import { EntryFormHost } from './entry/EntryFormHost';
import { showsOwnExpenses } from './ownExpenses';
import { financeTitle, useFinancePages } from './pages';
import { PileWorker } from './pile/PileWorker';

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
  {
    name: 'receipts',
    title: 'Receipts',
    icon: 'receipt',
    component: onDemand(async () => (await import('./pile/PileScreen')).PileScreen),
    order: { manager: 21, captain: 21, crew: 56 },
    openTo: mayAddEntry,
    listed: false,
    under: 'finance',
    Background: PileWorker,
  },
];
