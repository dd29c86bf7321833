import { useState } from 'react';
import { invitation, temporaryPassword } from '@/domain/accounts';
import { accountRefusal } from '@/domain/tables/people';
import { Button, Column, confirm, FormSheet, Notice, Text } from '@/src/components';
import { usePeopleActions } from '@/src/hooks/account';
import { useRecordActions } from '@/src/hooks/actions';
import { useRecord, useUser } from '@/src/hooks/records';
import { useSyncState } from '@/src/hooks/sync';
import { EmailField, TemporaryPasswordField } from './fields';
import { useLooseEnds } from './useLooseEnds';

function OnlineSheet({ person, defaults, ...sheet }) {
  const { offline } = useSyncState();
  return (
    <FormSheet
      overline={person.displayName}
      defaultValues={{ userId: person.id, ...defaults }}
      disabled={offline && 'This needs a connection'}
      {...sheet}
    />
  );
}

function ActiveButton({ person }) {
  const { save } = useRecordActions();
  const looseEnds = useLooseEnds(person.id);
  const setActive = (active) => save('users', { id: person.id, active }, person);
  if (!person.active)
    return <Button icon="person-add-outline" label="Reactivate" onPress={() => setActive(true)} />;

  const question = {
    title: `Deactivate ${person.displayName}?`,
    message: `Their access stops, and their devices are signed out and cleared at the next sync. Their records are kept.\n\n${looseEnds}`,
    confirmLabel: 'Deactivate',
    danger: true,
  };
  return (
    <Button
      kind="danger"
      icon="person-remove-outline"
      label="Deactivate"
      onPress={async () => (await confirm(question)) && setActive(false)}
    />
  );
}

/** Invitation, temporary password and deactivation, or the reason that this user has none of them. */
export function AccountControls({ person }) {
  const user = useUser();
  const email = useRecord('personalDetails', person.id)?.email ?? '';
  const { inviteUser, setTemporaryPassword } = usePeopleActions();
  const [sheet, setSheet] = useState();
  const shared = { person, onClose: () => setSheet(undefined) };

  const refusal = accountRefusal(user, person);
  if (refusal) return <Notice tone="accent">{refusal.message}</Notice>;
  return (
    <Column gap="sm">
      {person.active && (
        <Button icon="mail-outline" label="Invite by e-mail" onPress={() => setSheet('invite')} />
      )}
      {person.active && person.id !== user.id && (
        <Button icon="key-outline" label="Set a temporary password" onPress={() => setSheet('password')} />
      )}
      <ActiveButton person={person} />
      {sheet === 'invite' && (
        <OnlineSheet
          {...shared}
          title="Invitation"
          schema={invitation}
          defaults={{ email }}
          submitLabel="Send invitation"
          done="Invitation sent"
          onSubmit={inviteUser}
        >
          <EmailField
            autoFocus
            autoComplete="off"
            hint="With the invitation they link a work account or choose a password."
          />
        </OnlineSheet>
      )}
      {sheet === 'password' && (
        <OnlineSheet
          {...shared}
          title="Replace their password"
          schema={temporaryPassword}
          defaults={{ password: '' }}
          submitLabel="Set password"
          done="Temporary password set"
          onSubmit={setTemporaryPassword}
        >
          <Text tone="secondary">
            Their present password and any work account stop working, and their devices are signed out and
            cleared.
          </Text>
          <TemporaryPasswordField autoFocus />
        </OnlineSheet>
      )}
    </Column>
  );
}
