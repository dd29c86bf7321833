import { formatAge } from '@/domain/dates';
import { formatPosition, isPositionOld } from '@/domain/vessel/position';
import { Row, Text } from '@/src/components';
import { useNow } from '@/src/hooks/clock';

export const whyNoWeather = (refreshing) => (refreshing ? 'Fetching the weather' : 'Weather unavailable');

export const WEATHER_PARTS = [
  { part: 'wind', label: 'Wind', icon: 'navigate-outline' },
  { part: 'waves', label: 'Waves', icon: 'water-outline' },
  { part: 'air', label: 'Air', icon: 'thermometer-outline' },
];

export function PositionLine({ vessel }) {
  const now = useNow();
  const tone = !vessel.positionAt || isPositionOld(vessel, now) ? 'muted' : 'text';
  return (
    <Row between wrap>
      <Text variant="figureSmall" tone={tone}>
        {vessel.positionAt ? formatPosition(vessel) : 'Position not shared'}
      </Text>
      {vessel.positionAt && (
        <Text variant="small" tone={tone}>
          {formatAge(vessel.positionAt, now)}
        </Text>
      )}
    </Row>
  );
}
