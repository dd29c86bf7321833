import { newFleetRequest } from '../../domain/accounts.js';
import { openCall } from '../common/callable.js';
import { MAIL_SECRETS } from '../common/mail.js';
import { limitRate } from '../common/rateLimit.js';
import { CODES_SENT, sendCode } from './codes.js';
import { requireAllowedFounder } from './founders.js';

const limit = { name: 'requestSetUp', calls: 20, minutes: 60 };

/** E-mails the code with which `setUpFleet` proves the founder's address. */
export const requestSetUp = openCall(
  { input: newFleetRequest, limit, secrets: MAIL_SECRETS },
  async ({ email }) => {
    requireAllowedFounder(email);
    await limitRate(CODES_SENT, email);
    await sendCode('setUp', email, ({ notice }) => ({
      to: email,
      subject: 'Set up your fleet in Middlewatch',
      text: `${notice}\n\nIf you did not ask to set up a fleet, ignore this message.`,
    }));
  },
);
