import { mayAddEntry } from '@/domain/finance/own';
import { seesSpending, seesWholeFleet } from '@/domain/roles';
import { mayLogExpenses } from '@/domain/tables/finance';
import { onDemand } from '@/src/components';
import { EntryFormHost } from './entry/EntryFormHost';
import { showsOwnExpenses } from './ownExpenses';
import { financeTitle, openPage, useFinancePages } from './pages';
import { PileWorker } from './pile/PileWorker';

const UNDER_FINANCE = {
  order: { manager: 22, captain: 22, crew: 57, viewer: 22 },
  listed: false,
  under: 'finance',
};

export const routes = [
  {
    name: 'finance',
    title: financeTitle,
    icon: 'wallet',
    component: onDemand(async () => (await import('./screens')).FinanceScreen),
    order: { manager: 20, captain: 20, crew: (user) => (seesSpending(user) ? 15 : 55), viewer: 20 },
    listed: (user, holds) => seesSpending(user) || mayLogExpenses(user) || holds('expenses'),
    vessel: (user, params) =>
      openPage(user, params).ofFleet || showsOwnExpenses(user, params) ? undefined : 'any',
    usePages: useFinancePages,
    Background: EntryFormHost,
  },
  {
    name: 'cash',
    title: 'Cash book',
    icon: 'cash',
    component: onDemand(async () => (await import('./screens')).CashBookScreen),
    ...UNDER_FINANCE,
  },
  {
    name: 'reconcile',
    title: 'Reconcile',
    icon: 'git-compare',
    component: onDemand(async () => (await import('./screens')).ReconcileScreen),
    openTo: seesWholeFleet,
    ...UNDER_FINANCE,
  },
  {
    name: 'charter',
    title: 'Charter',
    icon: 'sunny',
    component: onDemand(async () => (await import('./screens')).CharterScreen),
    openTo: seesSpending,
    ...UNDER_FINANCE,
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
