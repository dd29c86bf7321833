import { newEmail } from '../../domain/accounts.js';
import { memberCall } from '../common/callable.js';
import { MAIL_SECRETS, sendMail } from '../common/mail.js';
import { limitRate } from '../common/rateLimit.js';
import { transact } from '../common/store.js';
import { logAccess } from './logAccess.js';
import { emailFields } from './members.js';

const BY_ONE_PERSON = { name: 'changeEmail', calls: 5, minutes: 60 };

/** Whoever has the address can reset the password, so changing one's own takes the password, and the old one is told. */
export const changeEmail = memberCall(
  { input: newEmail, recentSignIn: true, secrets: MAIL_SECRETS },
  async ({ email }, { user, now }) => {
    await limitRate(BY_ONE_PERSON, user.id);
    const old = await transact(user.orgId, async ({ get, write }) => {
      const details = await get('personalDetails', user.id);
      if (details?.email === email) return undefined;
      write('personalDetails', user.id, emailFields(user, details, email, now));
      logAccess(write, { user, person: user, now }, { what: 'email', from: details?.email, to: email });
      return details?.email;
    });
    if (!old) return;
    // The old address may no longer exist, which is a reason to change it. sendMail logs a failure.
    await sendMail({
      to: old,
      subject: 'Your Middlewatch e-mail address was changed',
      text: `The address of the account ${user.username} was ${email ? `changed to ${email}` : 'removed'}.\n\nIf you did not do this, ask your captain or manager at once to correct the address and set a temporary password.`,
    }).catch(() => {});
  },
);
