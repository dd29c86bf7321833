import { countOf } from '@/domain/describe';
import { Button, confirm } from '@/src/components';
import { useSessionActions } from '@/src/hooks/session';
import { useSyncState, useUnsentChanges } from '@/src/hooks/sync';

export function SignOutButton(props) {
  const { signOut } = useSessionActions();
  const unsent = useUnsentChanges().length;
  const { offline } = useSyncState();

  async function leave() {
    const message = [
      unsent > 0 && 'Your unsent work is kept on this device, and goes when you next sign in here.',
      offline && 'There is no connection, and signing in again needs one.',
    ]
      .filter(Boolean)
      .join(' ');
    const title = unsent ? `Sign out with ${countOf(unsent, 'unsent change')}?` : 'Sign out while offline?';
    if (!message || (await confirm({ title, message, confirmLabel: 'Sign out anyway', danger: true })))
      await signOut();
  }

  return <Button icon="log-out-outline" label="Sign out" onPress={leave} {...props} />;
}
