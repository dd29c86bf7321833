import { PileNotice } from '@/app/finance/pile/ways';
import { countOf } from '@/domain/describe';
import { Grid, NoVessels, Page, PageBody } from '@/src/components';
import { useMonthToDate } from '@/src/hooks/finance';
import { useOpenLink } from '@/src/hooks/navigation';
import { useVesselScope } from '@/src/hooks/vessels';
import { VesselCard } from './VesselCard';

export function FleetScreen() {
  const { vessels: all, select } = useVesselScope();
  const vessels = all.filter(({ archived }) => !archived);
  const openLink = useOpenLink();
  const { byVessel, missing } = useMonthToDate();
  const underway = vessels.filter(({ status }) => status === 'underway').length;

  function open({ id }) {
    select(id);
    openLink('/home');
  }

  return (
    <Page
      overline={`${countOf(vessels.length, 'vessel')}${underway ? ` · ${underway} underway` : ''}`}
      title="Fleet"
    >
      <PageBody>
        <PileNotice />
        {vessels.length === 0 && <NoVessels />}
        <Grid min={340}>
          {vessels.map((vessel) => (
            <VesselCard
              key={vessel.id}
              vessel={vessel}
              spent={byVessel.get(vessel.id)}
              spentKnown={missing.length === 0}
              onPress={() => open(vessel)}
            />
          ))}
        </Grid>
      </PageBody>
    </Page>
  );
}
