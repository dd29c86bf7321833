import { isCrew, looksAfterSafety } from '@/domain/roles';
import { CalendarScreen } from './calendar/CalendarScreen';
import { CertificatesScreen } from './certificates/CertificatesScreen';
import { HoursScreen } from './hours/HoursScreen';
import { CrewScreen } from './people/CrewScreen';

// Those who have Crew reach these as its tabs. The others have them in their menu.
const partOfCrew = (crew) => ({
  order: { manager: 41, captain: 41, crew },
  listed: (user) => !looksAfterSafety(user),
  under: 'crew',
  vessel: (user) => (looksAfterSafety(user) ? 'any' : undefined),
});

export const routes = [
  {
    name: 'crew',
    title: 'Crew',
    icon: 'people',
    component: CrewScreen,
    order: { manager: 40, captain: 40, crew: 25 },
    openTo: looksAfterSafety,
    vessel: 'any',
  },
  {
    name: 'hours',
    title: (user) => (isCrew(user) ? 'My Hours' : 'Hours of rest'),
    icon: 'time',
    component: HoursScreen,
    ...partOfCrew(10),
    listed: isCrew,
    vessel: undefined,
  },
  {
    name: 'certificates',
    title: (user) => (looksAfterSafety(user) ? 'Certificates' : 'My Certificates'),
    icon: 'ribbon',
    component: CertificatesScreen,
    ...partOfCrew(40),
  },
  { name: 'calendar', title: 'Calendar', icon: 'calendar', component: CalendarScreen, ...partOfCrew(50) },
];
