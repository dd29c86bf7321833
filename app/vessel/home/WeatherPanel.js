import { formatAge } from '@/domain/dates';
import { isWeatherStale, weatherInWords } from '@/domain/vessel/weather';
import { Column, Icon, Panel, Row, Text } from '@/src/components';
import { useNow } from '@/src/hooks/clock';
import { useWeather } from '@/src/hooks/vessels';
import { NO_WEATHER, WEATHER_PARTS } from '../Conditions';

export function WeatherPanel({ vessel }) {
  const { snapshot, refreshing } = useWeather(vessel);
  const now = useNow();
  if (!snapshot) {
    return (
      <Panel title="Weather">
        <Text tone="muted">{refreshing ? 'Fetching the weather' : NO_WEATHER}</Text>
      </Panel>
    );
  }

  const words = weatherInWords(snapshot);
  const outdated = isWeatherStale(snapshot, now) && !refreshing;
  const age = (
    <Text
      variant="small"
      tone={outdated ? 'caution' : undefined}
    >{`${outdated ? 'Last known' : 'Updated'} ${formatAge(snapshot.fetchedAt, now)}`}</Text>
  );
  return (
    <Panel title="Weather" aside={age}>
      <Row>
        {WEATHER_PARTS.map(({ part, label, icon }) => (
          <Column key={part} gap="none" grow>
            <Row gap="xs">
              <Icon name={icon} size={14} />
              <Text variant="small">{label}</Text>
            </Row>
            <Text variant="heading">{words[part]}</Text>
          </Column>
        ))}
      </Row>
      {snapshot.credit && (
        <Text variant="small" tone="muted">
          {snapshot.credit}
        </Text>
      )}
    </Panel>
  );
}
