import { isCaptain, isCrew } from '@/domain/roles';
import { Page } from '@/src/components';
import { useOpenLink } from '@/src/hooks/navigation';
import { useUser } from '@/src/hooks/records';

const TABS = { crew: 'People', certificates: 'Certificates', calendar: 'Calendar' };

/** A page of its own for crew, and a tab of Crew for captains and managers. */
export function CrewPage({ tab, ...page }) {
  const user = useUser();
  const openLink = useOpenLink();
  if (isCrew(user) || !tab) return <Page {...page} />;
  const options = isCaptain(user) ? { ...TABS, hours: 'My hours' } : TABS;
  return (
    <Page {...page} title="Crew" tabs={{ options, value: tab, onChange: (name) => openLink(`/${name}`) }} />
  );
}
