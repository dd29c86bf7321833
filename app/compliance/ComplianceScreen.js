import { looksAfterSafety } from '@/domain/roles';
import { byUrgency, isUnresolved } from '@/domain/vessel/alerts';
import { NoVessels, Page, VesselRecords } from '@/src/components';
import { useParams } from '@/src/hooks/navigation';
import { useUser } from '@/src/hooks/records';
import { useVesselRecords, useVessels } from '@/src/hooks/vessels';
import { ALERTS } from './alerts/kind';
import { UnsentAlertNotice } from './alerts/UnsentAlertNotice';
import { Overview } from './Overview';
import { PROCEDURES } from './procedures/kind';
import { RISKS } from './risks/kind';

const KINDS = { alerts: ALERTS, risks: RISKS, procedures: PROCEDURES };
const NOTHING_OPEN = { alert: undefined, risk: undefined, procedure: undefined, edit: undefined };

export const complianceTitle = (user) => (looksAfterSafety(user) ? 'Compliance' : 'Safety hub');

export function ComplianceScreen({ vessel }) {
  const user = useUser();
  const [params, setParams] = useParams();
  const hasVessels = useVessels().length > 0;
  const inCharge = looksAfterSafety(user);
  const options = [
    inCharge && { value: 'overview', label: 'Overview' },
    {
      value: 'alerts',
      label: 'Alerts',
      count: useVesselRecords('alerts', vessel?.id, byUrgency).filter(isUnresolved).length,
    },
    { value: 'risks', label: 'Risks' },
    { value: 'procedures', label: 'Procedures' },
  ].filter(Boolean);
  const { value: tab } = options.find(({ value }) => value === params.tab) ?? options[0];
  const page = {
    title: complianceTitle(user),
    tabs: { options, value: tab, onChange: (next) => setParams({ ...NOTHING_OPEN, tab: next }) },
  };

  if (tab === 'overview' || !hasVessels) {
    return (
      <Page overline={vessel?.name ?? 'All vessels'} {...page}>
        {tab === 'overview' ? <Overview vessel={vessel} /> : <NoVessels />}
      </Page>
    );
  }
  return (
    <VesselRecords
      key={tab}
      kind={KINDS[tab]}
      vessel={vessel}
      mayWrite={inCharge || tab === 'alerts'}
      header={tab === 'alerts' && <UnsentAlertNotice />}
      {...page}
    />
  );
}
