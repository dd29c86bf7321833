import { isCaptain, isManager, seesPositions } from '@/domain/roles';
import { usePositionReports } from '@/src/hooks/conditions';
import { useUser } from '@/src/hooks/records';
import { HomeScreen } from './home/HomeScreen';
import { PresenceScreen } from './PresenceScreen';

function PositionReporter() {
  usePositionReports();
  return null;
}

export const routes = [
  {
    name: 'home',
    title: 'Home',
    icon: 'compass',
    component: HomeScreen,
    order: { manager: 15, captain: 5, crew: 5, viewer: 5 },
    openTo: seesPositions,
    vessel: 'one',
    listed: (user) => !isManager(user),
    under: 'fleet',
    Background: () => isCaptain(useUser()) && <PositionReporter />,
  },
  {
    name: 'presence',
    title: 'Presence',
    icon: 'people-circle',
    component: PresenceScreen,
    order: { manager: 16, captain: 46, crew: 20 },
    vessel: 'one',
    listed: (user) => !isManager(user),
    under: 'fleet',
  },
];
