import { useWatch } from 'react-hook-form';
import { movePerson as moveCommand } from '@/domain/commands/people';
import { addDays, formatDate } from '@/domain/dates';
import { DateField, FormSheet, Notice } from '@/src/components';
import { usePeopleActions } from '@/src/hooks/account';
import { useToday } from '@/src/hooks/clock';
import { useNameOf } from '@/src/hooks/records';
import { RankFields } from './fields';
import { NextVesselField } from './NextVesselField';
import { useLooseEnds } from './useLooseEnds';

const schema = moveCommand.input.pick({ vesselId: true, rank: true, watchkeeper: true, startDate: true });

function FirstDayField({ leaving }) {
  const startDate = useWatch({ name: 'startDate' });
  const hint =
    startDate === useToday()
      ? `Access to ${leaving} stops as soon as this is sent. Today counts as a day on both vessels.`
      : startDate && `Their last day on ${leaving} is ${formatDate(addDays(startDate, -1))}.`;
  return <DateField name="startDate" label="First day" hint={hint} />;
}

export function MoveForm({ person, assignment, onClose }) {
  const { movePerson } = usePeopleActions();
  const { vesselId, rank, watchkeeper = '' } = assignment;
  const leaving = useNameOf()('vessels', vesselId);
  return (
    <FormSheet
      overline={`${person.displayName} · ${leaving}`}
      title="Move to another vessel"
      schema={schema}
      defaultValues={{ vesselId: '', rank, watchkeeper, startDate: useToday() }}
      submitLabel="Save move"
      done="Move saved"
      onSubmit={(next) => movePerson(assignment, next)}
      onClose={onClose}
    >
      <Notice tone="accent">{useLooseEnds(person.id)}</Notice>
      <NextVesselField person={person} except={vesselId} />
      <RankFields person={person} />
      <FirstDayField leaving={leaving} />
    </FormSheet>
  );
}
