import { newPassword } from '../../domain/accounts.js';
import { refuseIf } from '../../domain/refusal.js';
import { memberCall } from '../common/callable.js';
import { logOwnAccess } from './logAccess.js';
import { isTemporaryPassword, replacePassword } from './passwords.js';

/** The device proves the present password by signing in with it just before it calls. */
export const changePassword = memberCall(
  { input: newPassword, recentSignIn: true, evenIfTemporary: true },
  async ({ password }, { user }) => {
    refuseIf(
      (await isTemporaryPassword(user, password)) && 'Choose a different password from the temporary one.',
    );
    await replacePassword(user, password);
    await logOwnAccess(user, { what: 'ownPassword', to: 'change' });
  },
);
