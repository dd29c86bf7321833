import { resetRequest } from '../../domain/accounts.js';
import { openCall } from '../common/callable.js';
import { MAIL_SECRETS } from '../common/mail.js';
import { limitRate } from '../common/rateLimit.js';
import { CODES_SENT } from './codes.js';
import { findMailboxes, sendMemberCode } from './members.js';

const limit = { name: 'requestReset', calls: 20, minutes: 60 };

/** E-mails a code for a new password. The answer is the same whether or not there is such a member. */
export const requestReset = openCall(
  { input: resetRequest, limit, secrets: MAIL_SECRETS },
  async (member) => {
    await limitRate(CODES_SENT, `${member.fleetCode} ${member.username}`);
    const [mailbox] = await findMailboxes(member);
    if (!mailbox) return;
    await sendMemberCode('reset', mailbox, ({ notice }) => ({
      subject: 'Reset your Middlewatch password',
      text: `${notice}\n\nIf you did not ask for a new password for ${member.username}, ignore this message.`,
    }));
  },
);
