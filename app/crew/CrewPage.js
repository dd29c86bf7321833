import { isCaptain, looksAfterSafety } from '@/domain/roles';
import { Page } from '@/src/components';
import { useOpenLink } from '@/src/hooks/navigation';
import { useUser } from '@/src/hooks/records';

const TABS = { crew: 'People', certificates: 'Certificates', calendar: 'Calendar' };

/** A tab of Crew for those who look after the crew's records, and otherwise a page of its own. */
export function CrewPage({ tab, ...page }) {
  const user = useUser();
  const openLink = useOpenLink();
  const options = isCaptain(user) ? { ...TABS, hours: 'My hours' } : TABS;
  if (!looksAfterSafety(user) || !options[tab]) return <Page {...page} />;
  return (
    <Page {...page} title="Crew" tabs={{ options, value: tab, onChange: (name) => openLink(`/${name}`) }} />
  );
}
