import { looksAfterSafety } from '@/domain/roles';
import { ComplianceScreen, complianceTitle } from './ComplianceScreen';

export const routes = [
  {
    name: 'compliance',
    title: complianceTitle,
    icon: 'shield-checkmark',
    component: ComplianceScreen,
    order: { manager: 30, captain: 30, crew: 60 },
    vessel: (user) => (looksAfterSafety(user) ? 'any' : 'one'),
  },
];
