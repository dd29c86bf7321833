import { ScrollView } from 'react-native';
import { flaggedDates } from '@/domain/crew/restCompliance';
import { describeViolation, restNeededAfter, violationsCaused } from '@/domain/crew/violations';
import { formatDate } from '@/domain/dates';
import { Text } from '@/src/components';
import { space } from '@/src/theme';

// Its height is fixed, or the grid would move under the finger as the reasons come and go.
const FRAME = { height: 116, flexGrow: 0 };

const dayName = (date) => formatDate(date, 'ddd D MMM');

function warningsFor(day, others, clocks) {
  const caused = violationsCaused(day, others, clocks);
  const needed = restNeededAfter(day, others, clocks);
  const reasonsOn = (date) => caused.filter((each) => each.date === date).map(describeViolation);
  return [
    ...flaggedDates(caused).map((date) => `This will flag ${dayName(date)}. ${reasonsOn(date).join('. ')}`),
    ...(needed ? [`Work before ${needed.time} on ${dayName(needed.date)} will flag that day`] : []),
  ];
}

const Sentences = ({ tone, texts }) =>
  texts.map((text) => <Text key={text} variant="small" tone={tone}>{`${text}.`}</Text>);

/** A day's own violations and, while it is being marked, what it does to the days around it. */
export function DayVerdict({ day, violations, others, clocks, marking }) {
  const warnings = marking ? warningsFor(day, others, clocks) : [];
  return (
    <ScrollView
      style={FRAME}
      contentContainerStyle={{ gap: space.xs }}
      nestedScrollEnabled
      persistentScrollbar
      tabIndex={0}
      aria-live="polite"
    >
      {violations.length === 0 && <Sentences tone="good" texts={['Within the limits on hours of rest']} />}
      <Sentences tone="danger" texts={violations.map(describeViolation)} />
      <Sentences tone="caution" texts={warnings} />
    </ScrollView>
  );
}
