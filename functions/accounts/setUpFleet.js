import { randomInt, randomUUID } from 'node:crypto';
import { newFleet } from '../../domain/accounts.js';
import { USUAL_CATEGORIES } from '../../domain/usualCategories.js';
import { APP_URL } from '../settings.js';
import { openCall } from '../common/callable.js';
import { MAIL_SECRETS, sendMail } from '../common/mail.js';
import { transact } from '../common/store.js';
import { redeemCode } from './codes.js';
import { logAccess } from './logAccess.js';
import { fleetsWithCode, writeNewMember } from './members.js';
import { writeSignIn } from './signIns.js';

// No character that is mistaken for another, and no vowels to spell a word with.
const ALPHABET = '234679CDFGHJKMNPQRTVWX';
const limit = { name: 'setUpFleet', calls: 30, minutes: 60 };

async function unusedFleetCode(transaction) {
  const code = Array.from({ length: 6 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
  return (await transaction.get(fleetsWithCode(code))).empty ? code : unusedFleetCode(transaction);
}

export const setUpFleet = openCall(
  { input: newFleet, limit, secrets: MAIL_SECRETS },
  async ({ code, name, baseCurrency, password, ...founder }, { now }) => {
    await redeemCode('setUp', founder.email, code);

    const user = {
      ...founder,
      id: randomUUID(),
      orgId: randomUUID(),
      role: 'manager',
      crewCanLogExpenses: false,
    };
    await writeSignIn(user, password);
    const fleetCode = await transact(user.orgId, async ({ write, transaction }) => {
      const fleet = { name, baseCurrency, fleetCode: await unusedFleetCode(transaction) };
      write('organisations', user.orgId, { ...fleet, createdAt: now, updatedAt: now });
      for (const { id, ...category } of USUAL_CATEGORIES)
        write('categories', id, { ...category, updatedAt: now });
      writeNewMember(write, user, now);
      logAccess(write, { user, person: user, now }, { what: 'created', to: user.role });
      return fleet.fleetCode;
    });

    // The fleet stands whether or not this arrives; sendMail has logged a failure.
    await sendMail({
      to: user.email,
      subject: 'Your fleet is ready in Middlewatch',
      text: `${name} is set up. To sign in on another device:\n\n${APP_URL.value()}\nFleet code: ${fleetCode}\nUsername: ${user.username}`,
    }).catch(() => {});
    return { fleetCode };
  },
);
