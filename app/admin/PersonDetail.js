import { useState } from 'react';
import { permissionNames } from '@/app/people/accessWords';
import { AccountControls } from '@/app/people/AccountControls';
import { Assignments } from '@/app/people/Assignments';
import { PersonForm } from '@/app/people/PersonForm';
import { ACTIVE, PersonHeading, PersonTag } from '@/app/people/PersonHeading';
import { isInvited } from '@/domain/accounts';
import { formatTime } from '@/domain/dates';
import { isCrew, managesPerson } from '@/domain/roles';
import { Button, Detail, Facts, MissingDetail, RecordNotices } from '@/src/components';
import { useNow } from '@/src/hooks/clock';
import { usePeople } from '@/src/hooks/crew';
import { useRecord, useUser } from '@/src/hooks/records';

export function PersonDetail({ id, onClose }) {
  const user = useUser();
  const person = usePeople().find((each) => each.id === id);
  const details = useRecord('personalDetails', id);
  const now = useNow();
  const [editing, setEditing] = useState(false);

  if (!person) return <MissingDetail table="users" title="Person" onClose={onClose} />;
  return (
    <Detail overline="Person" title={person.displayName} onClose={onClose}>
      <RecordNotices table="users" id={id} />
      <PersonHeading person={person}>
        <PersonTag person={person} otherwise={ACTIVE} />
      </PersonHeading>
      <Facts
        items={[
          ['E-mail', details?.email ?? 'None'],
          [
            'Invitation',
            person.invitedAt &&
              `Sent ${formatTime(person.invitedAt, 'D MMM')}, ${isInvited(person, now) ? 'not accepted yet' : 'expired'}`,
          ],
          ['Work account', person.hasWorkAccount && 'Linked'],
          ['Permissions', isCrew(person) && permissionNames(person)],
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
