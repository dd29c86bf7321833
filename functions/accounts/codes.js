import { randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { CODE_DIGITS, CODE_LIFETIMES } from '../../domain/accounts.js';
import { privateDoc, runTransaction } from '../common/admin.js';
import { sendMail } from '../common/mail.js';

const MAX_TRIES = 5;

// One sentence for every cause, so that it tells a stranger nothing about who has a code.
export const BAD_CODE = 'That code is wrong, has been used or has expired. Check it, or ask for a new one.';

/** How often one mailbox can be sent a code, which also bounds the guesses. */
export const CODES_SENT = { name: 'codesSent', calls: 5, minutes: 60 };

export const newSalt = () => randomBytes(16);
export const hashOf = (secret, salt) => promisify(scrypt)(secret, salt, 32);

/**
 * Mails a code for `subject`, in the message that `mailWith({ code, notice })` gives. It replaces an earlier code
 * only once the mail has gone.
 */
export async function sendCode(purpose, subject, mailWith) {
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const salt = newSalt();
  const { ms, words } = CODE_LIFETIMES[purpose];
  const stored = { salt, hash: await hashOf(code, salt), tries: 0, expiresAt: new Date(Date.now() + ms) };
  await sendMail(mailWith({ code, notice: `Your code: ${code}\nIt works once, within ${words}.` }));
  await privateDoc('codes', purpose, subject).set(stored);
}

/**
 * Uses the code up for one `use`, such as setting a certain password, and tells whether it was right.
 * For a short while it serves for that very use again, since the reply may have been lost.
 */
export const redeemCode = (purpose, subject, code, use) =>
  runTransaction(async (transaction) => {
    const document = privateDoc('codes', purpose, subject);
    const stored = (await transaction.get(document)).data();
    if (!stored || stored.tries >= MAX_TRIES || stored.expiresAt.toMillis() < Date.now()) return false;
    const [unused, used] = await Promise.all(
      [code, `${code} ${use}`].map((text) => hashOf(text, stored.salt)),
    );
    if (timingSafeEqual(stored.hash, used)) return true;
    const matches = timingSafeEqual(stored.hash, unused);
    const expiresAt = new Date(Date.now() + CODE_LIFETIMES.reset.ms);
    transaction.update(document, matches ? { hash: used, expiresAt } : { tries: stored.tries + 1 });
    return matches;
  });

export const withdrawCode = (purpose, subject) => privateDoc('codes', purpose, subject).delete();
