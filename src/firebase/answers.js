import { NoAnswer, NotSignedIn, ServerFault } from '@/domain/faults';
import { forbidden, Refusal } from '@/domain/refusal';

// A satellite link can stall for 70 s and then carry on, at a few kilobytes a second.
const STALL = 80_000;
const SLOWEST_BYTES_PER_MS = 4;

export const timeFor = (bytes = 0) => STALL + Math.round(bytes / SLOWEST_BYTES_PER_MS);

/** The SDKs wait for ever on a silent link. */
export function withinTime(request, bytes) {
  let timer;
  const silence = new Promise((_, reject) => {
    timer = setTimeout(() => reject(new NoAnswer({ silent: true })), timeFor(bytes));
  });
  return Promise.race([request, silence]).finally(() => clearTimeout(timer));
}

const FIRESTORE_REFUSALS = ['permission-denied', 'not-found', 'invalid-argument', 'failed-precondition'];
const FIRESTORE_FAULTS = ['internal', 'unavailable', 'resource-exhausted', 'aborted', 'deadline-exceeded'];

/** A dead link comes back as `unknown`, and a login page in the way as a parse error with no code. */
export function rethrowFirestore(cause) {
  if (FIRESTORE_REFUSALS.includes(cause.code)) throw new Refusal('The server did not accept this.');
  throw FIRESTORE_FAULTS.includes(cause.code) ? new ServerFault({ cause }) : new NoAnswer({ cause });
}

const FUNCTION_FAULTS = ['internal', 'unavailable', 'unknown', 'deadline-exceeded', 'aborted'];

/** The SDK words an error as "text [status]", and the text is just the code unless one of our functions wrote it. */
export function rethrowCallable(cause) {
  const code = cause.code?.replace('functions/', '');
  const [, text] = /^(.*) \[\d+\]$/s.exec(cause.message) ?? [];
  if (!text || text === code) throw new NoAnswer({ cause });
  if (code === 'unauthenticated') throw new NotSignedIn({ cause });
  if (FUNCTION_FAULTS.includes(code)) throw new ServerFault({ cause });
  throw new Refusal(code === 'permission-denied' ? forbidden(text) : text);
}
