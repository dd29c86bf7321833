import { useEffect, useMemo } from 'react';
import { create } from 'zustand';
import { readInvitationLink } from '@/domain/invitationLink';
import { forgetAddress, openingLink } from '@/src/device/address';
import { accountActions } from '@/src/services/accounts';
import { peopleActions } from '@/src/services/people';
import { useActions } from './actions';
import { useRuntime, useServices, useSessionActions } from './session';

export function useAccountActions() {
  const session = useSessionActions();
  const runtime = useRuntime();
  const { workAccount } = useServices();
  return useMemo(() => accountActions({ session, workAccount, runtime }), [session, workAccount, runtime]);
}

export const usePeopleActions = () => useActions(peopleActions);

// Outside React, so that it outlasts the sign-out of whoever was using the device.
const useOpened = create(() => ({ invitation: undefined }));
const dismiss = () => useOpened.setState({ invitation: undefined });

/** `[invitation, dismiss]` for the invitation whose link opened the app. Its code leaves the address bar. */
export function useInvitation() {
  const { setFleetCode } = useSessionActions();
  useEffect(() => {
    openingLink().then((link) => {
      const invitation = readInvitationLink(link);
      if (!invitation) return;
      forgetAddress();
      setFleetCode(invitation.fleetCode);
      useOpened.setState({ invitation });
    });
  }, [setFleetCode]);
  return [useOpened((state) => state.invitation), dismiss];
}
