import { isCrew } from '@/domain/roles';
import { CalendarScreen } from './calendar/CalendarScreen';
import { CertificatesScreen } from './certificates/CertificatesScreen';
import { HoursScreen } from './hours/HoursScreen';
import { CrewScreen } from './people/CrewScreen';

// Crew have these in their menu. Captains and managers reach them as tabs of Crew.
const partOfCrew = (crew) => ({
  order: { manager: 41, captain: 41, crew },
  listed: isCrew,
  under: 'crew',
  vessel: (user) => (isCrew(user) ? undefined : 'any'),
});

export const routes = [
  {
    name: 'crew',
    title: 'Crew',
    icon: 'people',
    component: CrewScreen,
    order: { manager: 40, captain: 40 },
    vessel: 'any',
  },
  {
    name: 'hours',
    title: (user) => (isCrew(user) ? 'My Hours' : 'Hours of rest'),
    icon: 'time',
    component: HoursScreen,
    ...partOfCrew(10),
    vessel: undefined,
  },
  {
    name: 'certificates',
    title: (user) => (isCrew(user) ? 'My Certificates' : 'Certificates'),
    icon: 'ribbon',
    component: CertificatesScreen,
    ...partOfCrew(40),
  },
  { name: 'calendar', title: 'Calendar', icon: 'calendar', component: CalendarScreen, ...partOfCrew(50) },
];
