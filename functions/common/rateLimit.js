import { HttpsError } from 'firebase-functions/https';
import { MINUTE } from '../../domain/dates.js';
import { privateDoc, runTransaction } from './admin.js';

/** Google's front end appends the address that it saw. Anything before that is the caller's own claim. */
export const callerAddress = (request) =>
  request.get('x-forwarded-for')?.split(',').pop().trim() ?? request.ip;

/** Counts a call by `subject` against `{ name, calls, minutes }`, and refuses the one too many. */
export const limitRate = ({ name, calls, minutes }, subject) =>
  runTransaction(async (transaction) => {
    const now = Date.now();
    const counter = privateDoc('rateLimits', name, subject);
    const stored = (await transaction.get(counter)).data();
    const remaining = stored ? stored.expiresAt.toMillis() - now : 0;
    if (remaining <= 0) {
      transaction.set(counter, { count: 1, expiresAt: new Date(now + minutes * MINUTE) });
    } else if (stored.count < calls) {
      transaction.update(counter, { count: stored.count + 1 });
    } else {
      const wait = Math.ceil(remaining / MINUTE);
      throw new HttpsError('resource-exhausted', `Too many attempts. Try again in ${wait} min.`);
    }
  });
