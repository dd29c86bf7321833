import { isManager } from '@/domain/roles';
import { HomeScreen } from './HomeScreen';

export const routes = [
  {
    name: 'home',
    title: 'Home',
    icon: 'compass',
    component: HomeScreen,
    order: { manager: 15, captain: 5, crew: 5 },
    vessel: 'one',
    listed: (user) => !isManager(user),
    under: 'fleet',
  },
];
