import { invitationLink } from '../../domain/invitationLink.js';
import { APP_URL } from '../settings.js';
import { limitRate } from '../common/rateLimit.js';
import { recordsOf, transact } from '../common/store.js';
import { CODES_SENT } from './codes.js';
import { logAccess } from './logAccess.js';
import { emailFields, sendMemberCode } from './members.js';

// A fleet must not be a way to send mail in bulk.
const FROM_ONE_FLEET = { name: 'invitations', calls: 100, minutes: 60 };

/** Invites a member at `email`, which becomes their address once the mail has gone. */
export async function sendInvitation({ user, now }, person, email) {
  await limitRate(FROM_ONE_FLEET, user.orgId);
  await limitRate(CODES_SENT, `${user.orgId} ${email}`);
  const { name, fleetCode } = await recordsOf(user.orgId).get('organisations', user.orgId);
  const linkWith = (code) => invitationLink(APP_URL.value(), { fleetCode, username: person.username, code });
  await sendMemberCode('invitation', { person, email }, ({ code, notice }) => ({
    subject: `Join ${name} in Middlewatch`,
    text: [
      `${user.displayName} has invited you to ${name}.`,
      `Open this link to use your work account or to choose a password:\n${linkWith(code)}`,
      'Or choose "I have an invitation" in the app, and enter:',
      `Fleet code: ${fleetCode}\nUsername: ${person.username}\n${notice}`,
    ].join('\n\n'),
  }));
  await transact(user.orgId, async ({ get, write }) => {
    const [latest, details] = await Promise.all([get('users', person.id), get('personalDetails', person.id)]);
    if (details?.email !== email)
      write('personalDetails', person.id, emailFields(latest, details, email, now));
    write('users', person.id, { invitedAs: person.username, invitedAt: now });
    logAccess(write, { user, person: latest, now }, { what: 'invitation', from: details?.email, to: email });
  });
}
