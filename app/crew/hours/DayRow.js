import { StyleSheet, View } from 'react-native';
import { describeClock, isSkipped } from '@/domain/crew/clocks';
import { describeViolation } from '@/domain/crew/violations';
import { formatDate } from '@/domain/dates';
import { CELLS } from '@/domain/rest';
import { Icon, Row, SyncMark, Text, Touchable } from '@/src/components';
import { colours, radius, ruled, space, TOUCH } from '@/src/theme';

const share = (cells) => `${(100 * cells) / CELLS}%`;
const inHours = (hours) => (hours === undefined ? '' : `${hours} h`);

const WorkBar = ({ cells, tone }) => (
  <View style={styles.bar}>
    {[...cells.matchAll(/1+/g)].map(({ 0: spell, index }) => (
      <View
        key={index}
        style={[
          styles.spell,
          { left: share(index), width: share(spell.length), backgroundColor: colours[tone] },
        ]}
      />
    ))}
  </View>
);

export const HourScale = () => (
  <Row aria-hidden>
    <Text variant="overline" style={styles.date}>
      Work
    </Text>
    <Row grow between gap="none">
      {['00', '06', '12', '18', '24'].map((hour) => (
        <Text key={hour} allowFontScaling={false} variant="figureSmall" tone="muted">
          {hour}
        </Text>
      ))}
    </Row>
    {['Rest', 'Week'].map((title) => (
      <Text key={title} variant="overline" style={styles.total}>
        {title}
      </Text>
    ))}
  </Row>
);

export function DayRow({ row: { date, day, sync, clock, rest, weekRest, violations }, onPress }) {
  const tone = violations.length ? 'danger' : undefined;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Row>
        <Row gap="xs" style={styles.date}>
          <Text variant="strong" tone={tone}>
            {formatDate(date, 'ddd D')}
          </Text>
          {day?.approvedBy && <Icon name="lock-closed" size={11} tone="muted" />}
        </Row>
        {day ? (
          <WorkBar cells={day.cells} tone={tone ?? 'accent'} />
        ) : (
          <Text tone="muted" grow>
            {isSkipped(clock) ? '' : 'Not recorded'}
          </Text>
        )}
        <Text variant="figure" tone={tone} style={styles.total}>
          {inHours(rest)}
        </Text>
        <Text variant="figureSmall" style={styles.total}>
          {inHours(weekRest)}
        </Text>
      </Row>
      {clock && (
        <Text variant="small" tone="accent">
          {describeClock(clock)}
        </Text>
      )}
      {violations.map((violation) => (
        <Text key={violation.rule} variant="small" tone="danger">
          {describeViolation(violation)}
        </Text>
      ))}
      <SyncMark sync={sync} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { ...ruled, minHeight: TOUCH, justifyContent: 'center', paddingVertical: space.sm },
  date: { minWidth: 68 },
  total: { minWidth: 52, textAlign: 'right' },
  bar: { flex: 1, height: 16, borderRadius: radius.tag, overflow: 'hidden', backgroundColor: colours.raised },
  spell: { position: 'absolute', top: 0, bottom: 0 },
});
