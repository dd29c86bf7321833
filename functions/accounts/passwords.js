import { setTimeout as sleep } from 'node:timers/promises';
import { auth, privateDoc } from '../common/admin.js';
import { transact } from '../common/store.js';
import { hashOf, newSalt } from './codes.js';
import { withdrawCodes } from './members.js';
import { writeSignIn } from './signIns.js';

const temporaryPasswordOf = ({ id }) => privateDoc('temporaryPasswords', id);

/** Auth cannot be asked what a password is, so a temporary one is hashed to stop its being chosen for good. */
export async function noteTemporaryPassword(person, password) {
  const salt = newSalt();
  await temporaryPasswordOf(person).set({ salt, hash: await hashOf(password, salt) });
}

export async function isTemporaryPassword(person, password) {
  const noted = (await temporaryPasswordOf(person).get()).data();
  return Boolean(noted) && noted.hash.equals(await hashOf(password, noted.salt));
}

/** From now on the rules and the functions refuse the person's earlier sign-ins. `fields` go on their User too. */
export async function endSessions(person, fields) {
  // A token gives its sign-in time in whole seconds, so new sign-ins have to wait for the next.
  const signInsFrom = Math.floor(Date.now() / 1000) + 1;
  await transact(person.orgId, async ({ write }) => write('users', person.id, { ...fields, signInsFrom }));
  await sleep(Math.max(0, signInsFrom * 1000 + 1 - Date.now()));
  await auth.revokeRefreshTokens(person.id);
}

/** Sets a password, which ends every session, and every code but that for the purpose `byCode`. */
export async function replacePassword(person, password, { temporary, byCode } = {}) {
  await withdrawCodes(person, byCode);
  if (temporary) await noteTemporaryPassword(person, password);
  await writeSignIn(person, password);
  await endSessions(person, { mustChangePassword: temporary ?? null, invitedAt: null });
}
