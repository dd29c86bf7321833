import { isRunning } from '@/domain/charters/account';
import { formatDateRange } from '@/domain/dates';
import { RATE_MISSING } from '@/domain/finance/rates';
import { recordLink } from '@/domain/links';
import { formatMoney } from '@/domain/money';
import { seesSpending } from '@/domain/roles';
import { Panel, ProgressBar, Row, SyncMark, Tag, Text } from '@/src/components';
import { useCharters, useStatement } from '@/src/hooks/charters';
import { useToday } from '@/src/hooks/clock';
import { useOpenLink } from '@/src/hooks/navigation';
import { useNameOf, useUser } from '@/src/hooks/records';
import { StillToSettle } from './StillToSettle';

/** Why a charter's figures may not be its last word. */
export const doubtOn = ({ complete, totals }) =>
  (!complete && 'not complete yet') || (totals.missing.length > 0 && RATE_MISSING);

export const toneOf = ({ left, isLow }) => (left < 0 && 'danger') || (isLow && 'caution') || undefined;

export function CharterCard({ charter, showVessel }) {
  const nameOf = useNameOf();
  const openLink = useOpenLink();
  const statement = useStatement(charter);
  const { received, spent, left } = statement.totals;
  const tone = toneOf(statement.totals);
  const money = (cents) => formatMoney(cents, charter.currency);
  const about = [
    showVessel ? nameOf('vessels', charter.vesselId) : 'Charter',
    formatDateRange(charter.startDate, charter.endDate),
    doubtOn(statement),
  ];
  return (
    <Panel onPress={() => openLink(recordLink('charters', charter.id))}>
      <Row>
        <Text variant="heading" lines={1} grow>
          {charter.guest}
        </Text>
        <SyncMark sync={charter.sync} />
        {tone && <Tag label={left < 0 ? 'Overspent' : 'Running low'} tone={tone} />}
      </Row>
      <Text variant="small">{about.filter(Boolean).join(' · ')}</Text>
      <ProgressBar label="Allowance spent" value={spent / (received || 1)} tone={tone} />
      <Text variant="figure">{`${money(left)} left of ${money(received)}`}</Text>
    </Panel>
  );
}

/** For Home: the charters that have begun and are not settled, or that have changed since. */
export function ChartersUnderWay({ vessel }) {
  const today = useToday();
  const charters = useCharters(vessel.id);
  if (!seesSpending(useUser())) return null;
  return (
    <>
      <StillToSettle charters={charters} onlyIfChanged />
      {charters
        .filter((charter) => isRunning(charter) && charter.startDate <= today)
        .map((charter) => (
          <CharterCard key={charter.id} charter={charter} />
        ))}
    </>
  );
}
