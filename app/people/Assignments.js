import { useState } from 'react';
import { formatSpell } from '@/domain/accessLog';
import { stageOf } from '@/domain/reach';
import { managesPerson, seesWholeFleet } from '@/domain/roles';
import { Button, Column, ListRow, Panel, Tag, Text } from '@/src/components';
import { useToday } from '@/src/hooks/clock';
import { usePostsOf } from '@/src/hooks/crew';
import { useNameOf, useUser } from '@/src/hooks/records';
import { AssignmentForm } from './AssignmentForm';

const STAGES = {
  aboard: { label: 'Current', tone: 'good' },
  joining: { label: 'To come', tone: 'accent' },
  left: { label: 'Ended' },
};

/** A person's assignments, which those who manage the person can add to and change. */
export function Assignments({ person }) {
  const mayChange = managesPerson(useUser(), person);
  const posts = [...usePostsOf(person.id)].sort((a, b) => b.startDate.localeCompare(a.startDate));
  const today = useToday();
  const nameOf = useNameOf();
  const [form, setForm] = useState();
  return (
    <Panel
      title="Assignments"
      aside={
        mayChange && <Button kind="quiet" icon="add" label="Add assignment" onPress={() => setForm({})} />
      }
    >
      <Column gap="none">
        {posts.length === 0 && (
          <Text tone="secondary">
            {seesWholeFleet(person)
              ? 'A manager sees every vessel without one.'
              : 'Not assigned to a vessel yet.'}
          </Text>
        )}
        {posts.map((assignment) => (
          <ListRow
            key={assignment.id}
            title={nameOf('vessels', assignment.vesselId)}
            subtitle={`${assignment.rank}, ${formatSpell(assignment)}`}
            lines={2}
            status={<Tag {...STAGES[stageOf(assignment, today)]} />}
            sync={assignment.sync}
            onPress={mayChange ? () => setForm({ assignment }) : undefined}
          />
        ))}
      </Column>
      {form && <AssignmentForm person={person} {...form} onClose={() => setForm(undefined)} />}
    </Panel>
  );
}
