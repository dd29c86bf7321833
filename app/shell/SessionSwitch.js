import { useLayoutEffect, useRef } from 'react';
import { SignedOut } from '@/app/account/SignedOut';
import { ErrorState, Loading, Overlays } from '@/src/components';
import { forgetAddress } from '@/src/device/address';
import { useSession, useSessionActions } from '@/src/hooks/session';
import { Shell } from './Shell';

export function SessionSwitch() {
  const { state } = useSession();
  const { reopen } = useSessionActions();
  const wasSignedIn = useRef(false);
  useLayoutEffect(() => {
    if (state === 'signedOut' && wasSignedIn.current) forgetAddress();
    if (state !== 'opening') wasSignedIn.current = state === 'signedIn';
  }, [state]);

  if (state === 'signedIn') return <Shell />;
  if (state === 'opening') return <Loading label="Opening Middlewatch" />;
  if (state === 'unreadable') {
    return (
      <ErrorState
        title="This device’s records could not be opened"
        text="Nothing has been erased. Free some storage, then try again."
        onRetry={reopen}
      />
    );
  }
  return (
    <Overlays>
      <SignedOut />
    </Overlays>
  );
}
