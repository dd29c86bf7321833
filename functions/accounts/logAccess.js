import { randomUUID } from 'node:crypto';
import { captainsVesselsAfter } from '../../domain/signInByCaptain.js';
import { transact } from '../common/store.js';

/** Notes that `user` changed something about `person`'s access: for managers to read, and if need be on the User. */
export function logAccess(write, { user, person, now }, change) {
  write('accessLog', randomUUID(), {
    ...change,
    at: now,
    by: user.id,
    byName: user.displayName,
    byRole: user.role,
    userId: person.id,
    personName: person.displayName,
  });
  const keysGoodFor = captainsVesselsAfter(change, user, person);
  if (keysGoodFor) write('users', person.id, { keysGoodFor });
}

export const logOwnAccess = (user, change) =>
  transact(user.orgId, async ({ write }) =>
    logAccess(write, { user, person: user, now: Date.now() }, change),
  );
