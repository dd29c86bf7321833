import { seesPositions } from '@/domain/roles';
import { FleetScreen } from './FleetScreen';

export const routes = [
  {
    name: 'fleet',
    title: 'Fleet',
    icon: 'boat',
    component: FleetScreen,
    order: { manager: 10, captain: 45, viewer: 45 },
    openTo: seesPositions,
  },
];
