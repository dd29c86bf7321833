import { CashAboard } from '@/app/finance/cash/holdings';
import { ConvertedSum } from '@/app/finance/figures';
import { PositionLine, WEATHER_PARTS, whyNoWeather } from '@/app/vessel/Conditions';
import { formatAge } from '@/domain/dates';
import { countOf } from '@/domain/describe';
import { isViewer } from '@/domain/roles';
import { isUnresolved } from '@/domain/vessel/alerts';
import { isWeatherStale, olderParts, weatherInWords } from '@/domain/vessel/weather';
import { Column, Divider, Icon, Panel, Row, SyncMark, Tag, Text, VesselStatusTag } from '@/src/components';
import { useNow } from '@/src/hooks/clock';
import { useWeather } from '@/src/hooks/conditions';
import { useCertificatesToRenew } from '@/src/hooks/crew';
import { useRates } from '@/src/hooks/finance';
import { useUser } from '@/src/hooks/records';
import { useVesselRecords } from '@/src/hooks/vessels';

function WeatherLine({ vessel }) {
  const { snapshot, refreshing } = useWeather(vessel);
  const now = useNow();
  if (!snapshot) return <Text variant="small">{whyNoWeather(refreshing)}</Text>;
  const words = weatherInWords(snapshot);
  const older = olderParts(snapshot, now);
  return (
    <Row gap="md" wrap>
      {WEATHER_PARTS.map(({ part, icon }) => (
        <Row key={part} gap="xs">
          <Icon name={icon} size={14} />
          <Text variant="small">{older[part] ? `${words[part]} (${older[part]})` : words[part]}</Text>
        </Row>
      ))}
      {isWeatherStale(snapshot, now) && (
        <Text variant="small" tone="muted" align="right" grow>
          {formatAge(snapshot.fetchedAt, now)}
        </Text>
      )}
    </Row>
  );
}

const Figure = ({ label, flex = 1, children }) => (
  <Column gap="none" style={{ flex }}>
    <Text variant="overline">{label}</Text>
    {children}
  </Column>
);

const Tally = ({ label, count, tone }) => (
  <Figure label={label}>
    <Text variant="figure" tone={count ? tone : 'muted'}>
      {count}
    </Text>
  </Figure>
);

export function VesselCard({ vessel, spent, spentKnown, onPress }) {
  const { base } = useRates();
  const alerts = useVesselRecords('alerts', vessel.id).filter(isUnresolved);
  const { expired, expiring } = useCertificatesToRenew(vessel.id);
  return (
    <Panel onPress={onPress} style={{ flexGrow: 1 }}>
      <Row>
        <Text variant="heading" lines={1} grow>
          {vessel.name}
        </Text>
        <SyncMark sync={vessel.sync} />
        <VesselStatusTag status={vessel.status} />
      </Row>
      <PositionLine vessel={vessel} />
      <WeatherLine vessel={vessel} />
      <Divider />
      <Row align="flex-start">
        <Figure label="Month to date" flex={1.7}>
          {spentKnown ? (
            <ConvertedSum tally={spent} currency={base} align="flex-start" />
          ) : (
            <Text tone="muted">Not received yet</Text>
          )}
        </Figure>
        {!isViewer(useUser()) && (
          <>
            <Tally label="Alerts" count={alerts.length} tone="danger" />
            <Tally label="Expiring" count={expiring.length} tone="caution" />
          </>
        )}
      </Row>
      <CashAboard vessel={vessel} />
      {expired.length > 0 && (
        <Row>
          <Tag label={`${countOf(expired.length, 'certificate')} expired`} tone="danger" />
        </Row>
      )}
    </Panel>
  );
}
