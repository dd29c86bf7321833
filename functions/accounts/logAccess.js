import { randomUUID } from 'node:crypto';

/** Notes, for managers to read, that `user` changed something about `person`'s access. */
export const logAccess = (write, { user, person, now }, change) =>
  write('accessLog', randomUUID(), {
    ...change,
    at: now,
    by: user.id,
    byName: user.displayName,
    userId: person.id,
    personName: person.displayName,
  });
