import { AccountScreen } from './AccountScreen';

export const routes = [
  {
    name: 'account',
    title: 'Account',
    icon: 'person-circle',
    component: AccountScreen,
    order: { manager: 90, captain: 90, crew: 90, viewer: 90 },
    atFoot: true,
  },
];
