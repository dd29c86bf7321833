import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { DateField, Notice, RecordForm, Row, Text } from '@/src/components';
import { usePeopleActions } from '@/src/hooks/account';
import { useNameOf } from '@/src/hooks/records';
import { useVesselScope } from '@/src/hooks/vessels';
import { Endings } from './Endings';
import { RankFields } from './fields';
import { MoveForm } from './MoveForm';
import { NextVesselField } from './NextVesselField';
import { useLooseEnds } from './useLooseEnds';

function NewLastDay({ assignment }) {
  const looseEnds = useLooseEnds(assignment.userId);
  const isNew = useWatch({
    name: 'endDate',
    compute: (date) => Boolean(date) && date !== assignment.endDate,
  });
  return isNew && <Notice tone="accent">{looseEnds}</Notice>;
}

/** Edits an `assignment`, or gives the person a new one. */
export function AssignmentForm({ person, assignment, onClose }) {
  const { startingToday } = usePeopleActions();
  const inScope = useVesselScope().vessel;
  const nameOf = useNameOf();
  const [moving, setMoving] = useState(false);
  if (moving) return <MoveForm person={person} assignment={assignment} onClose={onClose} />;
  return (
    <RecordForm
      table="assignments"
      noun="assignment"
      record={assignment}
      overline={[person.displayName, assignment && nameOf('vessels', assignment.vesselId)]
        .filter(Boolean)
        .join(' · ')}
      blank={{
        userId: person.id,
        vesselId: assignment?.vesselId ?? inScope?.id ?? '',
        rank: '',
        watchkeeper: '',
        startDate: startingToday(),
        endDate: '',
      }}
      footer={
        assignment && <Endings assignment={assignment} onMove={() => setMoving(true)} onDone={onClose} />
      }
      onClose={onClose}
    >
      {!assignment && <NextVesselField person={person} />}
      <RankFields person={person} />
      <Row align="flex-start">
        <DateField name="startDate" label="First day" grow />
        <DateField name="endDate" label="Last day" optional grow />
      </Row>
      <Text variant="small">
        {assignment?.signedOff
          ? 'Access was stopped during the last day. To give it back, clear that day or choose one to come.'
          : 'Access runs from the first day to the end of the last, in UTC.'}
      </Text>
      {assignment && <NewLastDay assignment={assignment} />}
    </RecordForm>
  );
}
