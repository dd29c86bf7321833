import { HttpsError, onCall } from 'firebase-functions/https';
import { MINUTE } from '../../domain/dates.js';
import { NOT_ACTIVE, Refusal, refuseIf } from '../../domain/refusal.js';
import { writeSignIn } from '../accounts/signIns.js';
import { packed } from '../sync/packing.js';
import { callerAddress, limitRate } from './rateLimit.js';
import { readUser } from './store.js';

const RECENT = 5 * MINUTE;

const onPackedCall = (options, handler) => packed(onCall(options, handler));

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

/** As in firestore.rules, a session counts if it began in a way that we issue, and since the last were ended. */
async function requireLiveSession(user, token) {
  const isOurs = ['password', 'custom'].includes(token.firebase.sign_in_provider);
  // Auth lets anyone link another provider to their own account.
  if (!isOurs) await writeSignIn(user);
  if (!isOurs || token.auth_time < user.signInsFrom)
    throw new HttpsError('unauthenticated', 'Your session has ended. Sign in again.');
}

/**
 * A function for an active member of a fleet who has a password of their own: `run(input, { user, now, idToken })`.
 * `input` is a zod schema; options not named here are onCall's. A Refusal reaches the caller as its sentence.
 */
export const memberCall = ({ input, evenIfInactive, evenIfTemporary, recentSignIn, ...options }, run) =>
  onPackedCall(options, async ({ auth, data }) => {
    if (!auth) throw new HttpsError('unauthenticated', 'Sign in first.');
    const [user, now] = [await readUser(auth.uid), Date.now()];
    denyIf(!user && 'This account does not belong to a fleet.');
    await requireLiveSession(user, auth.token);
    denyIf(!user.active && !evenIfInactive && NOT_ACTIVE);
    denyIf(user.mustChangePassword && !evenIfTemporary && 'Choose your own password first.');
    return answer(input, data, (parsed) => {
      refuseIf(
        recentSignIn && now - auth.token.auth_time * 1000 > RECENT && 'Enter your present password again.',
      );
      return run(parsed, { user, now, idToken: auth.rawToken });
    });
  });

/** A function that needs no sign-in, and so has a `limit` for each network address: `run(input, { now, address })`. */
export const openCall = ({ input, limit, ...options }, run) =>
  onPackedCall(options, ({ data, rawRequest }) =>
    answer(input, data, async (parsed) => {
      const address = callerAddress(rawRequest);
      await limitRate(limit, address);
      return run(parsed, { now: Date.now(), address });
    }),
  );
