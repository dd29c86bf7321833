import { AdminScreen } from './AdminScreen';

export const routes = [
  {
    name: 'admin',
    title: 'Admin',
    icon: 'settings',
    component: AdminScreen,
    order: { manager: 70, captain: 70 },
  },
];
