import { useDeferredValue, useMemo } from 'react';
import { PileNotice } from '@/app/finance/pile/ways';
import { countOf } from '@/domain/describe';
import { isManager } from '@/domain/roles';
import { Column, Grid, NoVessels, Page, PageBody, Row } from '@/src/components';
import { useMonthToDate } from '@/src/hooks/finance';
import { useOffice } from '@/src/hooks/layout';
import { useOpenLink } from '@/src/hooks/navigation';
import { useUser } from '@/src/hooks/records';
import { useVesselScope } from '@/src/hooks/vessels';
import { Attention } from './Attention';
import { FleetChart } from './FleetChart';
import { NextSteps } from './NextSteps';
import { VesselCard } from './VesselCard';

export function FleetScreen() {
  const { vessels: all, select } = useVesselScope();
  const vessels = useMemo(() => all.filter(({ archived }) => !archived), [all]);
  const manager = isManager(useUser());
  const office = useOffice();
  const cardsAreDrawn = useDeferredValue(true, false);
  const openLink = useOpenLink();
  const { byVessel, missing } = useMonthToDate();
  const underway = vessels.filter(({ status }) => status === 'underway').length;

  function open({ id }) {
    select(id);
    openLink('/home');
  }

  const cards = (
    <>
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
    </>
  );
  const overview = manager && (
    <>
      <NextSteps />
      {cardsAreDrawn && office && <FleetChart vessels={vessels} />}
      {cardsAreDrawn && vessels.length > 0 && <Attention vessels={vessels} />}
    </>
  );
  return (
    <Page
      overline={`${countOf(vessels.length, 'vessel')}${underway ? ` · ${underway} underway` : ''}`}
      title="Fleet"
    >
      <PageBody>
        <PileNotice />
        {office && overview ? (
          <Row gap="md" align="flex-start">
            <Column grow>{cards}</Column>
            <Column style={{ width: 400 }}>{overview}</Column>
          </Row>
        ) : (
          <>
            {cards}
            {overview}
          </>
        )}
      </PageBody>
    </Page>
  );
}
