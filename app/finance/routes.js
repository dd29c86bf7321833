import { isCrew } from '@/domain/roles';
import { mayLogExpenses } from '@/domain/tables/finance';
import { EntryFormHost } from './entry/EntryFormHost';
import { FinanceScreen, financeTitle } from './FinanceScreen';

export const routes = [
  {
    name: 'finance',
    title: financeTitle,
    icon: 'wallet',
    component: FinanceScreen,
    order: { manager: 20, captain: 20, crew: 55 },
    listed: mayLogExpenses,
    vessel: (user, { tab }) => (tab === 'rates' && !isCrew(user) ? undefined : 'any'),
    Background: EntryFormHost,
  },
];
