import { utcDate } from '@/domain/dates';
import { DELIVERY_DAYS, givesAccess } from '@/domain/reach';
import { Button, confirm, Row, showToast } from '@/src/components';
import { usePeopleActions } from '@/src/hooks/account';
import { useRecordActions } from '@/src/hooks/actions';
import { useNow, useToday } from '@/src/hooks/clock';
import { useOnline } from '@/src/hooks/sync';
import { useVessels } from '@/src/hooks/vessels';
import { useLooseEnds } from './useLooseEnds';

/** The ways to end an assignment. */
export function Endings({ assignment, onMove, onDone }) {
  const { remove } = useRecordActions();
  const { endAssignmentNow } = usePeopleActions();
  const looseEnds = useLooseEnds(assignment.userId);
  const current = [useToday(), utcDate(useNow())].some((date) => givesAccess(assignment, date));
  const hasOtherVessel = useVessels().some(({ id, archived }) => id !== assignment.vesselId && !archived);
  const stops = `Access to the vessel stops ${useOnline() ? 'at once' : 'when this device next has a link'}`;

  async function ask({ message, done, ...question }, action) {
    if (!(await confirm({ ...question, message: `${message}\n\n${looseEnds}`, danger: true }))) return;
    await action();
    showToast(done);
    onDone();
  }

  const ending = {
    title: 'End this assignment now?',
    message: `Today becomes its last day. ${stops}. For ${DELIVERY_DAYS} days they can still send hours and expenses dated aboard, today’s too.`,
    confirmLabel: 'End assignment',
    done: 'Assignment ended',
  };
  const removal = {
    title: 'Remove this assignment?',
    message: `This is for one entered by mistake. ${stops}, and their unsent work for her is refused.`,
    confirmLabel: 'Remove assignment',
    done: 'Assignment removed',
  };

  return (
    <Row wrap>
      {current && hasOtherVessel && <Button grow label="Move to…" onPress={onMove} />}
      {current && (
        <Button grow label="End now" onPress={() => ask(ending, () => endAssignmentNow(assignment))} />
      )}
      <Button
        grow
        kind="danger"
        label="Remove"
        onPress={() => ask(removal, () => remove('assignments', assignment.id))}
      />
    </Row>
  );
}
