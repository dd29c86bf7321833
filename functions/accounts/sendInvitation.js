import { invitationLink } from '../../domain/invitationLink.js';
import { APP_URL } from '../settings.js';
import { sendMail } from '../common/mail.js';
import { limitRate } from '../common/rateLimit.js';
import { recordsOf, transact } from '../common/store.js';
import { CODES_SENT } from './codes.js';
import { logAccess } from './logAccess.js';
import { issueMemberCode } from './members.js';

// Anyone can set up a fleet, so a fleet must not be a way to send mail in bulk.
const FROM_ONE_FLEET = { name: 'invitations', calls: 100, minutes: 60 };

export async function sendInvitation({ user, now }, person, email) {
  await limitRate(FROM_ONE_FLEET, user.orgId);
  await limitRate(CODES_SENT, `${user.orgId} ${email}`);
  const { name, fleetCode } = await recordsOf(user.orgId).get('organisations', user.orgId);
  const { code, notice } = await issueMemberCode('invitation', { person, email });
  const link = invitationLink(APP_URL.value(), { fleetCode, username: person.username, code });
  await sendMail({
    to: email,
    subject: `Join ${name} in Middlewatch`,
    text: [
      `${user.displayName} has invited you to ${name}.`,
      `Open this link to use your work account or to choose a password:\n${link}`,
      'Or choose "I have an invitation" in the app, and enter:',
      `Fleet code: ${fleetCode}\nUsername: ${person.username}\n${notice}`,
    ].join('\n\n'),
  });
  await transact(user.orgId, async ({ write }) =>
    logAccess(write, { user, person, now }, { what: 'invitation', to: email }),
  );
}
