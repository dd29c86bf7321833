import { useState } from 'react';
import { AccountControls } from '@/app/people/AccountControls';
import { Assignments } from '@/app/people/Assignments';
import { PersonForm } from '@/app/people/PersonForm';
import { ActiveTag, PersonHeading } from '@/app/people/PersonHeading';
import { isCrew, managesPerson } from '@/domain/roles';
import { Button, Detail, Facts, MissingDetail, RecordNotices } from '@/src/components';
import { useRecord, useUser } from '@/src/hooks/records';

export function PersonDetail({ id, onClose }) {
  const user = useUser();
  const person = useRecord('users', id);
  const details = useRecord('personalDetails', id);
  const [editing, setEditing] = useState(false);

  if (!person) return <MissingDetail table="users" title="Person" onClose={onClose} />;
  return (
    <Detail overline="Person" title={person.displayName} onClose={onClose}>
      <RecordNotices table="users" id={id} />
      <PersonHeading person={person}>
        <ActiveTag active={person.active} />
      </PersonHeading>
      <Facts
        items={[
          ['E-mail', details?.email ?? 'None'],
          ['May log expenses', isCrew(person) && (person.crewCanLogExpenses ? 'Yes' : 'No')],
          ['Password', person.mustChangePassword && 'Temporary, not changed yet'],
          ['Oldest app in use', person.appVersion ? `Version ${person.appVersion}` : 'Not heard from yet'],
        ]}
      />
      {managesPerson(user, person) && (
        <Button icon="create-outline" label="Edit person" onPress={() => setEditing(true)} />
      )}
      <Assignments person={person} />
      <AccountControls person={person} />
      {editing && <PersonForm person={person} onClose={() => setEditing(false)} />}
    </Detail>
  );
}
