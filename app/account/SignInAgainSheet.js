import { UsernameField } from '@/app/people/fields';
import { credentials } from '@/domain/accounts';
import { Button, FormSheet, PasswordField, Text } from '@/src/components';
import { useUser } from '@/src/hooks/records';
import { useSessionActions } from '@/src/hooks/session';
import { WorkAccountButton } from './WorkAccountButton';

const schema = credentials.omit({ fleetCode: true });

export const SESSION_ENDED =
  'Your session has ended. Your work is safe on this device, and is sent once you sign in.';

export function SignInAgainSheet({ onClose }) {
  const { username, displayName } = useUser();
  const { signIn } = useSessionActions();
  return (
    <FormSheet
      overline={displayName}
      title="Sign in again"
      schema={schema}
      defaultValues={{ username, password: '' }}
      submitLabel="Sign in"
      onSubmit={signIn}
      onClose={onClose}
      footer={
        <>
          <WorkAccountButton />
          <Button kind="quiet" label="Carry on offline" onPress={onClose} />
        </>
      }
    >
      <Text tone="secondary">{SESSION_ENDED}</Text>
      <UsernameField />
      <PasswordField name="password" label="Password" />
    </FormSheet>
  );
}
