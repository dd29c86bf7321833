import { useWatch } from 'react-hook-form';
import { utcDate } from '@/domain/dates';
import { coversDate, DELIVERY_DAYS } from '@/domain/reach';
import {
  Button,
  ChoiceField,
  confirm,
  DateField,
  RecordForm,
  Row,
  Text,
  VesselField,
} from '@/src/components';
import { usePeopleActions } from '@/src/hooks/account';
import { useRecordActions } from '@/src/hooks/actions';
import { useNow } from '@/src/hooks/clock';
import { useRecord } from '@/src/hooks/records';
import { useVesselScope } from '@/src/hooks/vessels';
import { SignInWarning, RankField } from './fields';

const END = {
  title: 'End this assignment now?',
  message: `Its last day becomes yesterday, and access to the vessel stops at once. For ${DELIVERY_DAYS} days they can still send their own records dated inside it.`,
  confirmLabel: 'End assignment',
};
const REMOVE = {
  title: 'Remove this assignment?',
  message:
    'This is for one entered by mistake. Access stops at once, and unsent work for the vessel is refused.',
  confirmLabel: 'Remove assignment',
};

const YES_OR_NO = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

function Endings({ assignment, onDone }) {
  const { remove } = useRecordActions();
  const { endAssignmentNow } = usePeopleActions();
  const current = coversDate(assignment, utcDate(useNow()));

  async function ask(question, action) {
    if (!(await confirm({ ...question, danger: true }))) return;
    await action();
    onDone();
  }

  return (
    <Row>
      {current && (
        <Button grow label="End now" onPress={() => ask(END, () => endAssignmentNow(assignment))} />
      )}
      <Button
        grow
        kind="danger"
        label="Remove"
        onPress={() => ask(REMOVE, () => remove('assignments', assignment.id))}
      />
    </Row>
  );
}

function NewVessel({ userId }) {
  const person = useRecord('users', userId);
  const vesselId = useWatch({ name: 'vesselId' });
  return (
    <>
      <VesselField />
      {vesselId ? <SignInWarning person={{ ...person, vesselIds: [vesselId] }} /> : null}
    </>
  );
}

/** `assignment` is one to edit, or just `{ userId, personName }` for a new one. */
export function AssignmentForm({ assignment, onClose }) {
  const original = assignment.id ? assignment : undefined;
  const { startingToday } = usePeopleActions();
  const inScope = useVesselScope().vessel;
  const vessel = useRecord('vessels', assignment.vesselId);
  return (
    <RecordForm
      table="assignments"
      noun="assignment"
      record={original}
      overline={[assignment.personName, vessel?.name].filter(Boolean).join(' · ')}
      blank={{
        userId: assignment.userId,
        vesselId: assignment.vesselId ?? inScope?.id ?? '',
        rank: '',
        watchkeeper: '',
        startDate: startingToday(),
        endDate: '',
      }}
      footer={original && <Endings assignment={original} onDone={onClose} />}
      onClose={onClose}
    >
      {!original && <NewVessel userId={assignment.userId} />}
      <RankField />
      <ChoiceField
        name="watchkeeper"
        label="Watchkeeper"
        options={YES_OR_NO}
        hint="Printed on the record of hours of rest."
      />
      <Row align="flex-start">
        <DateField name="startDate" label="First day" grow />
        <DateField name="endDate" label="Last day" optional grow />
      </Row>
      <Text variant="small">Access runs from the first day to the end of the last, in UTC.</Text>
    </RecordForm>
  );
}
