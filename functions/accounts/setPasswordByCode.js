import { passwordByCode } from '../../domain/accounts.js';
import { openCall } from '../common/callable.js';
import { logOwnAccess } from './logAccess.js';
import { redeemMemberCode } from './members.js';
import { replacePassword } from './passwords.js';

const limit = { name: 'setPasswordByCode', calls: 60, minutes: 60 };

/** Gives the username to sign in with, which may have been corrected since an invitation was sent. */
export const setPasswordByCode = openCall(
  { input: passwordByCode, limit },
  async ({ purpose, password, ...proof }) => {
    const person = await redeemMemberCode(purpose, proof, password);
    await replacePassword(person, password, { byCode: purpose });
    await logOwnAccess(person, { what: 'ownPassword', to: purpose });
    return { username: person.username };
  },
);
