import { randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { CODE_DIGITS } from '../../domain/accounts.js';
import { DAY, MINUTE } from '../../domain/dates.js';
import { refuseIf } from '../../domain/refusal.js';
import { privateDoc, runTransaction } from '../common/admin.js';

const MAX_TRIES = 5;
const SHORT = { ms: 30 * MINUTE, words: '30 minutes' };
const LIFETIMES = { setUp: SHORT, reset: SHORT, invitation: { ms: 7 * DAY, words: '7 days' } };

// One sentence for every cause, so that it tells a stranger nothing about who has a code.
export const BAD_CODE = 'That code is wrong, has been used or has expired. Check it, or ask for a new one.';

/** How often one mailbox can be sent a code, which also bounds the guesses. */
export const CODES_SENT = { name: 'codesSent', calls: 5, minutes: 60 };

const hashOf = (code, salt) => promisify(scrypt)(code, salt, 32);

/** Makes a code for `subject`, replacing any earlier one. `notice` is the paragraph that tells it. */
export async function issueCode(purpose, subject) {
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const salt = randomBytes(16);
  const { ms, words } = LIFETIMES[purpose];
  const stored = { salt, hash: await hashOf(code, salt), tries: 0, expiresAt: new Date(Date.now() + ms) };
  await privateDoc('codes', purpose, subject).set(stored);
  return { code, notice: `Your code: ${code}\nIt works once, within ${words}.` };
}

/** Uses the code up, or throws a Refusal. */
export async function redeemCode(purpose, subject, code) {
  const accepted = await runTransaction(async (transaction) => {
    const document = privateDoc('codes', purpose, subject);
    const stored = (await transaction.get(document)).data();
    if (!stored || stored.tries >= MAX_TRIES || stored.expiresAt.toMillis() < Date.now()) return false;
    const matches = timingSafeEqual(stored.hash, await hashOf(code, stored.salt));
    if (matches) transaction.delete(document);
    else transaction.update(document, { tries: stored.tries + 1 });
    return matches;
  });
  refuseIf(!accepted && BAD_CODE);
}
