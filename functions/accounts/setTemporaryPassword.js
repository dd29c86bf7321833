import { temporaryPassword } from '../../domain/accounts.js';
import { refuseIf } from '../../domain/refusal.js';
import { memberCall } from '../common/callable.js';
import { transact } from '../common/store.js';
import { logAccess } from './logAccess.js';
import { managedPerson } from './members.js';
import { replacePassword } from './passwords.js';
import { setWorkAccount } from './workAccounts.js';

/** This is also how an account is taken back, so it closes the way in by a work account too. */
export const setTemporaryPassword = memberCall(
  { input: temporaryPassword },
  async ({ userId, password }, { user, now }) => {
    const person = await managedPerson(user, userId);
    refuseIf(person.id === user.id && 'Change your own password under Account.');
    await transact(user.orgId, async (store) => {
      await setWorkAccount(store, person.id);
      logAccess(store.write, { user, person, now }, { what: 'password' });
    });
    await replacePassword(person, password, { temporary: true });
  },
);
