import { onDemand } from '@/src/components';

export const routes = [
  {
    name: 'admin',
    title: 'Admin',
    icon: 'settings',
    component: onDemand(async () => (await import('./AdminScreen')).AdminScreen),
    order: { manager: 70, captain: 70 },
  },
];
