import { HttpsError, onCall } from 'firebase-functions/https';
import { NOT_ACTIVE, Refusal } from '../../domain/refusal.js';
import { db } from './admin.js';
import { callerAddress, limitRate } from './rateLimit.js';
import { toRecord } from './store.js';

export const readUser = async (id) => toRecord(await db.collection('users').doc(id).get());

export function denyIf(reason) {
  if (reason) throw new HttpsError('permission-denied', reason.message ?? reason);
}

async function answer(input, data, run) {
  const parsed = input.safeParse(data ?? {});
  if (parsed.error) throw new HttpsError('invalid-argument', parsed.error.issues[0].message);
  try {
    return (await run(parsed.data)) ?? {};
  } catch (error) {
    throw error instanceof Refusal ? new HttpsError('failed-precondition', error.message) : error;
  }
}

/**
 * A function for an active member of a fleet: `run(input, { user, now, signedInAt })`.
 * `input` is a zod schema; the other options are onCall's. A Refusal reaches the caller as its sentence.
 */
export const memberCall = ({ input, evenIfInactive = false, ...options }, run) =>
  onCall(options, async ({ auth, data }) => {
    if (!auth) throw new HttpsError('unauthenticated', 'Sign in first.');
    const user = await readUser(auth.uid);
    denyIf(!user && 'This account does not belong to a fleet.');
    denyIf(!user.active && !evenIfInactive && NOT_ACTIVE);
    const context = { user, now: Date.now(), signedInAt: auth.token.auth_time * 1000 };
    return answer(input, data, (parsed) => run(parsed, context));
  });

/** A function that needs no sign-in, and so has a `limit` for each network address: `run(input, { now })`. */
export const openCall = ({ input, limit, ...options }, run) =>
  onCall(options, ({ data, rawRequest }) =>
    answer(input, data, async (parsed) => {
      await limitRate(limit, callerAddress(rawRequest));
      return run(parsed, { now: Date.now() });
    }),
  );
