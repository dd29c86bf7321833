import { randomUUID } from 'node:crypto';
import { captainsVesselsAfter } from '../../domain/signInByCaptain.js';

/** Notes that `user` changed something about `person`'s access: for managers to read, and if need be on the User. */
export function logAccess(write, { user, person, now }, change) {
  write('accessLog', randomUUID(), {
    ...change,
    at: now,
    by: user.id,
    byName: user.displayName,
    userId: person.id,
    personName: person.displayName,
  });
  const keysGoodFor = captainsVesselsAfter(change, user, person);
  if (keysGoodFor) write('users', person.id, { keysGoodFor });
}
