import { randomUUID } from 'node:crypto';
import { keysGoodForAfter } from '../../domain/captainsKeys.js';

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
  const keysGoodFor = keysGoodForAfter(change, user, person);
  if (keysGoodFor) write('users', person.id, { keysGoodFor });
}
