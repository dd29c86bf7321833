import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import {
  clockChange,
  clockChangeKey,
  clockChangesOf,
  describeClockChange,
  effectOf,
  LONGEST_SHIFT,
  STEP,
  WHOLE_DAY,
} from '@/domain/crew/clocks';
import { cellTime, EVERY_CELL } from '@/domain/rest';
import { choice } from '@/domain/tables/fields';
import { ChoiceField, DateField, FormSheet, Notice, Row, SelectField, Text } from '@/src/components';
import { useToday } from '@/src/hooks/clock';
import { useHoursActions } from '@/src/hooks/crew';

const KINDS = {
  forward: { label: 'Forward', sign: 1 },
  back: { label: 'Back', sign: -1 },
  skipped: { label: 'Day skipped', sign: 1, size: WHOLE_DAY },
  repeated: { label: 'Day repeated', sign: -1, size: WHOLE_DAY },
};
const KIND_OPTIONS = Object.entries(KINDS).map(([value, { label }]) => ({ value, label }));
const SIZES = Array.from({ length: LONGEST_SHIFT / STEP }, (_, index) => (index + 1) * STEP).map((value) => ({
  value,
  label: `${value / 60} h`,
}));
const TIMES = EVERY_CELL.map(cellTime);
const USUAL = { size: 60, time: '02:00' };

const schema = clockChange.omit({ minutes: true }).extend({ kind: choice(KINDS), size: z.int() });

const changeOf = ({ date, time, kind, size }) => ({
  date,
  time,
  minutes: KINDS[kind].sign * (KINDS[kind].size ?? size),
});

function valuesFor(minutes) {
  if (Math.abs(minutes) === WHOLE_DAY) return { ...USUAL, kind: minutes > 0 ? 'skipped' : 'repeated' };
  return { ...USUAL, kind: minutes > 0 ? 'forward' : 'back', size: Math.abs(minutes) };
}

function Fields({ vessel }) {
  const values = useWatch();
  const change = changeOf(values);
  const earlier = clockChangesOf(vessel).find((other) => clockChangeKey(other) === clockChangeKey(change));
  return (
    <>
      <ChoiceField name="kind" label="Change" options={KIND_OPTIONS} />
      <DateField name="date" label="Date" />
      {!KINDS[values.kind].size && (
        <Row align="flex-start">
          <SelectField name="size" label="By" options={SIZES} grow />
          <SelectField name="time" label="When the clocks reach" options={TIMES} grow />
        </Row>
      )}
      {clockChange.safeParse(change).success && <Text tone="secondary">{effectOf(change)}</Text>}
      {earlier && (
        <Notice>{`This takes the place of “${describeClockChange(earlier)}”, already recorded for that date.`}</Notice>
      )}
    </>
  );
}

/** `minutes` is the change that it opens with. */
export function ClockChangeForm({ vessel, minutes = USUAL.size, onClose }) {
  const { recordClockChange } = useHoursActions();
  return (
    <FormSheet
      overline={vessel.name}
      title="Clock change"
      schema={schema}
      defaultValues={{ ...valuesFor(minutes), date: useToday() }}
      submitLabel="Save change"
      done="Clock change recorded"
      onSubmit={(values) => recordClockChange(vessel.id, changeOf(values))}
      onClose={onClose}
    >
      <Fields vessel={vessel} />
    </FormSheet>
  );
}
