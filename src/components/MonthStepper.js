import { addMonths, formatMonth } from '@/domain/dates';
import { TOUCH, outlined } from '@/src/theme';
import { IconButton } from './Button';
import { Row } from './layout';
import { Text } from './Text';

function Stepper({ unit, months, pattern, month, onChange, min, max }) {
  const [previous, next] = [addMonths(month, -months), addMonths(month, months)];
  return (
    <Row between style={[outlined, { gap: 0, height: TOUCH }]}>
      <IconButton
        icon="chevron-back"
        label={`Previous ${unit}`}
        disabled={previous < min}
        onPress={() => onChange(previous)}
      />
      <Text tone="secondary" aria-live="polite">
        {formatMonth(month, pattern)}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={`Next ${unit}`}
        disabled={next > max}
        onPress={() => onChange(next)}
      />
    </Row>
  );
}

export const MonthStepper = (props) => <Stepper unit="month" months={1} pattern="MMM YYYY" {...props} />;

/** It holds a month too, and moves it by twelve. */
export const YearStepper = (props) => <Stepper unit="year" months={12} pattern="YYYY" {...props} />;
