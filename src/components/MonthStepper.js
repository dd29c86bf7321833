import { addMonths, formatMonth } from '@/domain/dates';
import { TOUCH, outlined } from '@/src/theme';
import { IconButton } from './Button';
import { Row } from './layout';
import { Text } from './Text';

export function MonthStepper({ month, onChange, min, max }) {
  return (
    <Row between style={[outlined, { gap: 0, height: TOUCH }]}>
      <IconButton
        icon="chevron-back"
        label="Previous month"
        disabled={month <= min}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Text tone="secondary" aria-live="polite">
        {formatMonth(month, 'MMM YYYY')}
      </Text>
      <IconButton
        icon="chevron-forward"
        label="Next month"
        disabled={month >= max}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </Row>
  );
}
