import { randomInt, randomUUID } from 'node:crypto';
import { newFleet } from '../../domain/accounts.js';
import { DAY, MINUTE } from '../../domain/dates.js';
import { refuseIf } from '../../domain/refusal.js';
import { fold } from '../../domain/search.js';
import { USUAL_CATEGORIES } from '../../domain/usualCategories.js';
import { privateDoc } from '../common/admin.js';
import { APP_URL } from '../settings.js';
import { openCall } from '../common/callable.js';
import { MAIL_SECRETS, sendMail } from '../common/mail.js';
import { readUser, recordsOf, transact } from '../common/store.js';
import { BAD_CODE, redeemCode } from './codes.js';
import { requireAllowedFounder } from './founders.js';
import { logAccess } from './logAccess.js';
import { fleetsWithCode, writeNewMember } from './members.js';
import { replacePassword } from './passwords.js';
import { writeSignIn } from './signIns.js';

// No character that is mistaken for another, and no vowels to spell a word with.
const ALPHABET = '234679CDFGHJKMNPQRTVWX';
const limit = { name: 'setUpFleet', calls: 30, minutes: 60 };

async function unusedFleetCode(transaction) {
  const code = Array.from({ length: 6 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
  return (await transaction.get(fleetsWithCode(code))).empty ? code : unusedFleetCode(transaction);
}

/** The founder of the fleet that this address has just set up under this name, if its reply may have been lost. */
async function earlierFounder(attempt, email) {
  const { userId, expiresAt } = (await attempt.get()).data() ?? {};
  const user = expiresAt?.toMillis() > Date.now() && (await readUser(userId));
  const details = user && (await recordsOf(user.orgId).get('personalDetails', user.id));
  return details?.email === email ? user : undefined;
}

async function found(attempt, settings, founder, now) {
  const user = {
    ...founder,
    id: randomUUID(),
    orgId: randomUUID(),
    role: 'manager',
    crewCanLogExpenses: false,
  };
  await transact(user.orgId, async ({ write, transaction }) => {
    const other = (await transaction.get(attempt)).get('at');
    refuseIf(Math.abs(now - other) < MINUTE && 'This fleet is being set up. Try again in a moment.');
    const fleet = { ...settings, fleetCode: await unusedFleetCode(transaction) };
    write('organisations', user.orgId, { ...fleet, createdAt: now, updatedAt: now });
    for (const { id, ...category } of USUAL_CATEGORIES)
      write('categories', id, { ...category, updatedAt: now });
    writeNewMember(write, user, now);
    logAccess(write, { user, person: user, now }, { what: 'created', to: user.role });
    transaction.set(attempt, { userId: user.id, at: now, expiresAt: new Date(now + DAY) });
  });
  return user;
}

/** Asked again within a day, with the same code or a new one, it finishes the same fleet. */
export const setUpFleet = openCall(
  { input: newFleet, limit, secrets: MAIL_SECRETS },
  async ({ code, name, baseCurrency, password, ...founder }, { now }) => {
    const { email } = founder;
    requireAllowedFounder(email);
    refuseIf(!(await redeemCode('setUp', email, code, `${fold(name)} ${password}`)) && BAD_CODE);

    const attempt = privateDoc('setUps', email, fold(name));
    const earlier = await earlierFounder(attempt, email);
    const user = earlier ?? (await found(attempt, { name, baseCurrency }, founder, now));
    await (earlier ? replacePassword(user, password, { byCode: 'setUp' }) : writeSignIn(user, password));
    const { fleetCode } = await recordsOf(user.orgId).get('organisations', user.orgId);

    // The fleet stands whether or not this arrives; sendMail has logged a failure.
    await sendMail({
      to: email,
      subject: 'Your fleet is ready in Middlewatch',
      text: `${name} is set up. To sign in on another device:\n\n${APP_URL.value()}\nFleet code: ${fleetCode}\nUsername: ${user.username}`,
    }).catch(() => {});
    return { fleetCode, username: user.username };
  },
);
