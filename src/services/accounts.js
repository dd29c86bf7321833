import { Refusal } from '@/domain/refusal';

const WORK_SIGN_IN_FAILED =
  'The work account sign-in did not finish. Check the connection, allow its pop-up, and try again.';

/** The ways into a fleet. `session` is the session's actions; `runtime` is there only while signed in. */
export const accountActions = ({ session, workAccount, runtime }) => ({
  requestSetUp: (request) => session.call('requestSetUp', request),
  async setUpFleet(fleet) {
    const { fleetCode } = await session.call('setUpFleet', fleet);
    await session.signIn({ ...fleet, fleetCode });
  },

  requestReset: (member) => session.call('requestReset', member),
  async setPasswordByCode(proof) {
    await session.call('setPasswordByCode', proof);
    await session.signIn(proof);
  },

  /** With an `invitation`, it first links the work account to the invited member. */
  async continueWithWorkAccount(invitation) {
    const idToken = await workAccount.requestIdToken().catch(() => {
      throw new Refusal(WORK_SIGN_IN_FAILED);
    });
    if (!idToken) return;
    const { token } = await session.call('signInWithWorkAccount', { idToken, invitation });
    await session.signInWithToken(token);
  },

  async changePassword({ current, password }) {
    const { username } = runtime.user();
    await session.signIn({ username, password: current });
    await session.call('changePassword', { password });
    // Auth ends every session that began with the old password, this one too.
    await session.signIn({ username, password });
    runtime.syncNow();
  },
});
