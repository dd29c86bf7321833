import { StyleSheet, View } from 'react-native';
import { eventsOn } from '@/domain/crew/calendar';
import { datesOfMonth, formatDate } from '@/domain/dates';
import { countOf } from '@/domain/describe';
import { Dot, Row, Text, Touchable } from '@/src/components';
import { useToday } from '@/src/hooks/clock';
import { useOffice } from '@/src/hooks/layout';
import { colours, outlined, radius, space, tinted } from '@/src/theme';
import { EVENT_KINDS } from './kinds';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const LABELS_PER_DAY = 3;
const toneOf = (event) => EVENT_KINDS[event.kind].tone;
const shortName = ({ who, record }) => (record.userId ? who.split(' ')[0] : who);

function weeksOf(month) {
  const dates = datesOfMonth(month);
  const lead = WEEKDAYS.indexOf(formatDate(dates[0], 'ddd'));
  return Array.from({ length: Math.ceil((lead + dates.length) / 7) }, (_, week) =>
    WEEKDAYS.map((__, day) => dates[week * 7 + day - lead]),
  );
}

function Labels({ events, named, openerOf }) {
  // What happens on this day alone comes before the trips that only pass through it.
  const first = [...events].sort((a, b) => b.from.localeCompare(a.from)).slice(0, LABELS_PER_DAY);
  return (
    <>
      {first.map((event) => (
        <Text
          key={event.key}
          variant="tag"
          tone={toneOf(event)}
          lines={1}
          onPress={openerOf(event)}
          style={[styles.label, tinted(toneOf(event))]}
        >
          {named && event.who ? `${shortName(event)} · ${event.title}` : event.title}
        </Text>
      ))}
      {events.length > first.length && <Text variant="small">{`+${events.length - first.length} more`}</Text>}
    </>
  );
}

const Dots = ({ events }) => (
  <Row gap="xs">
    {[...new Set(events.map(toneOf))].map((tone) => (
      <Dot key={tone} tone={tone} />
    ))}
  </Row>
);

export function MonthGrid({ month, events, named, selected, openerOf, onPress, onLongPress }) {
  const office = useOffice();
  const today = useToday();
  const Marks = office ? Labels : Dots;

  function drawDay(date, index) {
    if (!date) return <View key={index} style={styles.day} />;
    const own = eventsOn(events, date);
    return (
      <Touchable
        key={date}
        label={`${formatDate(date, 'D MMMM')}, ${countOf(own.length, 'item')}`}
        onPress={() => onPress(date)}
        onLongPress={() => onLongPress(date)}
        style={[styles.day, office ? styles.tall : styles.centred, date === selected && styles.selected]}
      >
        <Text
          variant="figure"
          tone={date === today ? 'ground' : undefined}
          style={[styles.number, !office && styles.middle, date === today && styles.today]}
        >
          {Number(date.slice(8))}
        </Text>
        <Marks events={own} named={named} openerOf={openerOf} />
      </Touchable>
    );
  }

  return (
    <View style={styles.frame}>
      <Row gap="none" aria-hidden>
        {WEEKDAYS.map((name) => (
          <Text
            key={name}
            variant="overline"
            align={office ? 'left' : 'center'}
            grow
            lines={1}
            style={styles.weekday}
          >
            {name}
          </Text>
        ))}
      </Row>
      {weeksOf(month).map((week, index) => (
        <Row key={index} gap="none" align="stretch" style={styles.week}>
          {week.map(drawDay)}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...outlined, borderRadius: radius.panel, overflow: 'hidden' },
  weekday: { paddingVertical: space.sm, paddingHorizontal: space.xs },
  week: { borderTopWidth: 1, borderTopColor: colours.line },
  day: { flex: 1, minHeight: 48, gap: 2, padding: space.xs },
  tall: { minHeight: 108 },
  centred: { alignItems: 'center' },
  selected: { backgroundColor: colours.selected },
  number: { alignSelf: 'flex-start', minWidth: 24, textAlign: 'center', borderRadius: radius.tag },
  middle: { alignSelf: 'center' },
  today: { backgroundColor: colours.accent },
  label: { paddingHorizontal: space.xs, borderRadius: radius.tag },
});
