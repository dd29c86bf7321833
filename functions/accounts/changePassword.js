import { newPassword } from '../../domain/accounts.js';
import { MINUTE } from '../../domain/dates.js';
import { refuseIf } from '../../domain/refusal.js';
import { memberCall } from '../common/callable.js';
import { replacePassword } from './signIns.js';

const RECENT = 5 * MINUTE;

/** The device proves the present password by signing in with it just before it calls. */
export const changePassword = memberCall(
  { input: newPassword },
  async ({ password }, { user, now, signedInAt }) => {
    refuseIf(!(now - signedInAt <= RECENT) && 'Enter your present password again.');
    await replacePassword(user, password);
  },
);
