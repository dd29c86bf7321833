import { useState } from 'react';
import { isRunning } from '@/domain/charters/account';
import { formatDateRange } from '@/domain/dates';
import { recordLink } from '@/domain/links';
import { isOfficer } from '@/domain/roles';
import { Button, EmptyState, Grid, ListRow, PageBody, Row, Section, Tag } from '@/src/components';
import { useCharters } from '@/src/hooks/charters';
import { useOpenLink } from '@/src/hooks/navigation';
import { useNameOf, useUser } from '@/src/hooks/records';
import { CharterCard } from './CharterCard';
import { CharterForm } from './CharterForm';
import { StillToSettle } from './StillToSettle';

export function Charters({ vessel }) {
  const officer = isOfficer(useUser());
  const charters = useCharters(vessel?.id);
  const nameOf = useNameOf();
  const openLink = useOpenLink();
  const [adding, setAdding] = useState(false);
  const add = { label: 'Add charter', icon: 'add', onPress: () => setAdding(true) };
  const open = (id) => openLink(recordLink('charters', id));
  const past = charters.filter((charter) => !isRunning(charter));
  return (
    <PageBody>
      {charters.length === 0 && (
        <EmptyState
          icon="sunny-outline"
          title="No charters yet"
          text={
            officer
              ? 'Add one to keep the guest’s allowance (the APA) apart from the vessel’s own spending.'
              : 'A captain or manager adds these.'
          }
          action={officer && add}
        />
      )}
      {charters.length > 0 && officer && (
        <Row>
          <Button {...add} />
        </Row>
      )}
      <StillToSettle charters={charters} />
      <Grid min={320} most={3}>
        {charters.filter(isRunning).map((charter) => (
          <CharterCard key={charter.id} charter={charter} showVessel={!vessel} />
        ))}
      </Grid>
      {past.length > 0 && (
        <Section title="Earlier">
          {past.map(({ id, guest, vesselId, startDate, endDate, settledOn, sync }) => (
            <ListRow
              key={id}
              icon="sunny-outline"
              title={guest}
              subtitle={`${nameOf('vessels', vesselId)} · ${formatDateRange(startDate, endDate)}`}
              status={settledOn ? <Tag label="Settled" tone="good" /> : <Tag label="Cancelled" />}
              sync={sync}
              onPress={() => open(id)}
            />
          ))}
        </Section>
      )}
      {adding && <CharterForm vesselId={vessel?.id} onClose={() => setAdding(false)} />}
    </PageBody>
  );
}
