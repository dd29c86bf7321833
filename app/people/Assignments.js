import { useState } from 'react';
import { formatSpell } from '@/domain/accessLog';
import { utcDate } from '@/domain/dates';
import { coversDate } from '@/domain/reach';
import { isManager, managesPerson } from '@/domain/roles';
import { Button, Column, ListRow, Panel, Tag, Text } from '@/src/components';
import { useNow } from '@/src/hooks/clock';
import { useRecords, useRecordsById, useUser } from '@/src/hooks/records';
import { AssignmentForm } from './AssignmentForm';

function AssignmentRows({ assignments, titleOf, onPress }) {
  const vessels = useRecordsById('vessels');
  const today = utcDate(useNow());
  const tagOf = (assignment) => {
    if (coversDate(assignment, today)) return <Tag label="Current" tone="good" />;
    return assignment.startDate > today ? <Tag label="To come" tone="accent" /> : <Tag label="Ended" />;
  };
  return (
    <Column gap="none">
      {[...assignments]
        .sort((a, b) => b.startDate.localeCompare(a.startDate))
        .map((assignment) => (
          <ListRow
            key={assignment.id}
            title={titleOf(vessels.get(assignment.vesselId)?.name ?? 'Another vessel', assignment)}
            subtitle={`${assignment.rank}, ${formatSpell(assignment)}`}
            lines={2}
            status={tagOf(assignment)}
            sync={assignment.sync}
            onPress={onPress && (() => onPress(assignment))}
          />
        ))}
    </Column>
  );
}

/** A person's assignments, which those who manage the person can add to and change. */
export function Assignments({ person }) {
  const mayChange = managesPerson(useUser(), person);
  const theirs = useRecords('assignments').filter(({ userId }) => userId === person.id);
  const [open, setOpen] = useState();
  const add = () => setOpen({ userId: person.id, personName: person.displayName });
  return (
    <Panel
      title="Assignments"
      aside={mayChange && <Button kind="quiet" icon="add" label="Add assignment" onPress={add} />}
    >
      {theirs.length === 0 ? (
        <Text tone="secondary">
          {isManager(person) ? 'A manager sees every vessel without one.' : 'Not assigned to a vessel yet.'}
        </Text>
      ) : (
        <AssignmentRows
          assignments={theirs}
          titleOf={(vesselName) => vesselName}
          onPress={mayChange ? setOpen : undefined}
        />
      )}
      {open && <AssignmentForm assignment={open} onClose={() => setOpen(undefined)} />}
    </Panel>
  );
}

/** People due to join a captain's vessel. Until their first day, the assignment is all that the captain sees. */
export function Joiners() {
  const people = useRecordsById('users');
  const today = utcDate(useNow());
  const due = useRecords('assignments').filter(
    ({ userId, startDate }) => startDate > today && !people.has(userId),
  );
  const [open, setOpen] = useState();
  if (due.length === 0) return null;
  return (
    <Panel title="Due to join">
      <AssignmentRows
        assignments={due}
        titleOf={(vesselName, { personName }) => `${personName} · ${vesselName}`}
        onPress={setOpen}
      />
      {open && <AssignmentForm assignment={open} onClose={() => setOpen(undefined)} />}
    </Panel>
  );
}
