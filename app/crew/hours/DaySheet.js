import { useState } from 'react';
import { weekRestOn } from '@/domain/crew/restMonth';
import { addDays, formatDate } from '@/domain/dates';
import { ALL_REST, findViolations, lookBack, REST_RULES, restHours } from '@/domain/rest';
import { APPROVED_DAY, FUTURE_DAY } from '@/domain/tables/crew';
import { Button, Column, Notice, RecordNotices, Row, Sheet, Text } from '@/src/components';
import { useToday } from '@/src/hooks/clock';
import { useHoursActions } from '@/src/hooks/crew';
import { useVesselScope } from '@/src/hooks/vessels';
import { DayGrid } from './DayGrid';

// Room for the reasons is kept free, or the grid would move under the finger as they come and go.
const VERDICT = { minHeight: 51 };

const Total = ({ label, hours, tone }) => (
  <Column grow gap="none">
    <Text variant="overline">{label}</Text>
    <Text variant="figure" tone={tone}>{`${hours} h`}</Text>
  </Column>
);

export function DaySheet({ person, own, date, days, onClose }) {
  const { recordDay } = useHoursActions();
  const { vessel } = useVesselScope();
  const today = useToday();
  const [marked, setMarked] = useState();
  const [day, dayBefore] = [date, addDays(date, -1)].map((wanted) =>
    days.find((each) => each.date === wanted),
  );
  const cells = marked ?? day?.cells ?? ALL_REST;

  const withThisDay = [...days.filter((other) => other !== day), { date, cells }];
  const rules = findViolations(withThisDay).flatMap((found) =>
    found.date === date ? REST_RULES[found.rule] : [],
  );
  const tone = rules.length ? 'danger' : undefined;
  const locked =
    (!own && `Only ${person.displayName} can change these hours.`) ||
    (day?.approvedBy && APPROVED_DAY.message) ||
    (date > today && FUTURE_DAY.message);

  async function save() {
    await recordDay({ date, cells, vesselInView: vessel?.id });
    onClose();
  }

  const buttons = (
    <Row>
      <Button
        icon="copy-outline"
        label={date === today ? 'Copy yesterday' : 'Copy day before'}
        disabled={!dayBefore}
        onPress={() => setMarked(dayBefore.cells)}
      />
      <Button grow kind="primary" label="Save day" onPress={save} />
    </Row>
  );

  return (
    <Sheet
      overline={locked ? person.displayName : 'Tap or drag to mark work'}
      title={formatDate(date, 'dddd D MMMM')}
      unsaved={cells !== (day?.cells ?? ALL_REST)}
      footer={locked ? <Notice tone="accent">{locked}</Notice> : buttons}
      onClose={onClose}
    >
      <RecordNotices table="restDays" id={day?.id} />
      <DayGrid cells={cells} flagged={rules.length > 0} disabled={Boolean(locked)} onChange={setMarked} />
      <Row>
        <Total label="Work" hours={24 - restHours(cells)} />
        <Total label="Rest" hours={restHours(cells)} tone={tone} />
        <Total label="In 7 days" hours={weekRestOn(lookBack(withThisDay), date)} />
      </Row>
      <Text variant="small" tone={tone ?? 'good'} aria-live="polite" style={VERDICT}>
        {rules.length ? `${rules.join('. ')}.` : 'Within the limits on hours of rest.'}
      </Text>
    </Sheet>
  );
}
