import { useEffect, useState } from 'react';
import { Button, Notice } from '@/src/components';
import { explainError } from '@/src/diagnostics';
import { useAccountActions } from '@/src/hooks/account';
import { useServices } from '@/src/hooks/session';

/** `readInvitation()` gives the invitation to link by, or false while its fields need correcting. */
export function WorkAccountButton({ readInvitation, onSignedIn }) {
  const { workAccount } = useServices();
  const { continueWithWorkAccount } = useAccountActions();
  const [failure, setFailure] = useState();
  const [ready, setReady] = useState(!workAccount?.prepare);
  useEffect(() => void workAccount?.prepare?.().finally(() => setReady(true)), [workAccount]);
  if (!workAccount) return null;

  async function signIn() {
    setFailure(undefined);
    const invitation = await readInvitation?.();
    if (invitation === false) return;
    const signedIn = await continueWithWorkAccount(invitation).catch((error) =>
      setFailure(explainError(error)),
    );
    if (signedIn) await onSignedIn?.();
  }

  return (
    <>
      <Button
        icon="logo-microsoft"
        label="Continue with work account"
        busy={!ready}
        disabled={!ready}
        onPress={signIn}
      />
      {failure && <Notice tone="danger">{failure}</Notice>}
    </>
  );
}
