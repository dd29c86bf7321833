import { Refusal } from '@/domain/refusal';

const WORK_SIGN_IN_FAILED =
  'The work account sign-in did not finish. Check the connection, allow its pop-up, and try again.';

/** The ways into a fleet. `session` is the session's actions; `runtime` is there only while signed in. */
export const accountActions = ({ session, workAccount, runtime }) => ({
  requestSetUp: (request) => session.call('requestSetUp', request),
  async setUpFleet(fleet) {
    await session.signIn({ ...fleet, ...(await session.call('setUpFleet', fleet)) });
  },

  requestReset: (member) => session.call('requestReset', member),
  async setPasswordByCode(proof) {
    await session.signIn({ ...proof, ...(await session.call('setPasswordByCode', proof)) });
  },

  /** With an `invitation`, it first links the work account to the invited member. False if the user gave up. */
  async continueWithWorkAccount(invitation) {
    const idToken = await workAccount.requestIdToken().catch(() => {
      throw new Refusal(WORK_SIGN_IN_FAILED);
    });
    if (!idToken) return false;
    const { token } = await session.call('signInWithWorkAccount', { idToken, invitation });
    await session.signInWithToken(token);
    return true;
  },

  async changePassword({ current, password }) {
    const { username } = runtime.user();
    await session.signIn({ username, password: current });
    await session.whileChangingPassword(async () => {
      await session.call('changePassword', { password });
      // That ends every session that began with the old password, this one too.
      await session.signIn({ username, password });
    });
    runtime.syncNow();
  },

  /** With no `current` password, it relies on a sign-in by work account just before. */
  async changeEmail({ current, email }) {
    if (current) await session.signIn({ username: runtime.user().username, password: current });
    await runtime.call('changeEmail', { email });
  },
});
