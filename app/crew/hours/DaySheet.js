import { useState } from 'react';
import {
  clockChangeKey,
  clocksOfPerson,
  describeClockChange,
  effectOf,
  WHOLE_DAY,
} from '@/domain/crew/clocks';
import { countedDays, whyNoHours } from '@/domain/crew/restMonth';
import { addDays, formatDate } from '@/domain/dates';
import { ALL_REST, measureDays } from '@/domain/rest';
import { APPROVED_DAY, FUTURE_DAY, restDays } from '@/domain/tables/crew';
import {
  Button,
  Column,
  confirm,
  Notice,
  RecordNotices,
  Row,
  Sheet,
  showToast,
  Text,
} from '@/src/components';
import { useToday } from '@/src/hooks/clock';
import { useHoursActions } from '@/src/hooks/crew';
import { DayGrid } from './DayGrid';
import { DayVerdict } from './DayVerdict';

const CLEAR = {
  title: 'Clear this day?',
  message: 'This is for a day entered by mistake. It goes back to “Not recorded”.',
  confirmLabel: 'Clear',
  danger: true,
};

const Total = ({ label, hours, tone }) => (
  <Column grow gap="none">
    <Text variant="overline">{label}</Text>
    <Text variant="figure" tone={tone}>{`${hours} h`}</Text>
  </Column>
);

const ClockNotice = ({ change, counted }) => (
  <Notice tone="accent">
    {`${describeClockChange(change)}. ${effectOf(change)}`}
    {change.minutes === -WHOLE_DAY && ' Mark the one with more work.'}
    {change.minutes === WHOLE_DAY &&
      counted &&
      ' The hours below count only until they are cleared and entered under the right date.'}
  </Notice>
);

/** `sources` are those of the person's restMonth. `onSaved` is given the vessel that the day went to. */
export function DaySheet({ person, own, date, sources, vesselInView, onSaved, onClose }) {
  const { recordDay, clearDay } = useHoursActions();
  const today = useToday();
  const [marked, setMarked] = useState();
  const [day, dayBefore] = [date, addDays(date, -1)].map((wanted) =>
    sources.records.find((each) => each.date === wanted && !each.deletedAt),
  );
  const cells = marked ?? day?.cells ?? ALL_REST;

  const days = countedDays(sources.records);
  const others = days.filter((other) => other.date !== date);
  const clocks = clocksOfPerson({ ...sources, days });
  const clock = clocks.get(date);
  const measured = measureDays([...others, { date, cells }], clocks).get(date);
  const flagged = measured?.violations.length > 0;
  const locked =
    (!own && `Only ${person.displayName} can change these hours.`) ||
    (day?.approvedBy && APPROVED_DAY.message) ||
    (date > today && FUTURE_DAY.message) ||
    whyNoHours(date, sources.posts, clock);

  async function save() {
    onSaved(await recordDay({ date, cells, vesselInView }));
    showToast('Day saved');
  }

  async function clear() {
    if (!(await confirm(CLEAR))) return;
    await clearDay(day);
    showToast('Day cleared');
    onClose();
  }

  const footer = (
    <Column gap="sm">
      {locked ? (
        <Notice tone="accent">{locked}</Notice>
      ) : (
        <Row>
          <Button
            icon="copy-outline"
            label={date === today ? 'Copy yesterday' : 'Copy day before'}
            disabled={!dayBefore}
            onPress={() => setMarked(dayBefore.cells)}
          />
          <Button grow kind="primary" label="Save day" onPress={save} />
        </Row>
      )}
      {own && day && !day.approvedBy && (
        <Button kind="quiet" icon="trash-outline" label="Clear day" onPress={clear} />
      )}
    </Column>
  );

  return (
    <Sheet
      overline={locked ? person.displayName : 'Tap or drag to mark work'}
      title={formatDate(date, 'dddd D MMMM')}
      unsaved={cells !== (day?.cells ?? ALL_REST)}
      footer={footer}
      onClose={onClose}
    >
      <RecordNotices table="restDays" id={restDays.idOf({ userId: person.id, date })} />
      {clock?.changes.map((change) => (
        <ClockNotice key={clockChangeKey(change)} change={change} counted={Boolean(measured)} />
      ))}
      {measured && (day || !locked) ? (
        <>
          <DayGrid
            cells={cells}
            order={clock?.order}
            flagged={flagged}
            disabled={Boolean(locked)}
            onChange={setMarked}
          />
          <Row>
            <Total label="Work" hours={measured.work} />
            <Total label="Rest" hours={measured.rest} tone={flagged ? 'danger' : undefined} />
            <Total label="In 7 days" hours={measured.weekRest} />
          </Row>
          <DayVerdict
            day={{ date, cells }}
            violations={measured.violations}
            others={others}
            clocks={clocks}
            marking={!locked}
          />
        </>
      ) : (
        measured && <Text tone="muted">Not recorded.</Text>
      )}
    </Sheet>
  );
}
