import { z } from 'zod';
import { DAY, MINUTE } from './dates.js';
import { baseCurrency, id, optional } from './tables/fields.js';
import { organisations } from './tables/fleet.js';
import { assignments, emailAddress, users } from './tables/people.js';
import { plainText } from './typed.js';
import { normaliseFleetCode } from './usernames.js';

// What each account form holds, which is also what its function accepts.

export const CODE_DIGITS = 8;
export const MIN_PASSWORD = 10;

const SHORT = { ms: 30 * MINUTE, words: '30 minutes' };
export const CODE_LIFETIMES = { setUp: SHORT, reset: SHORT, invitation: { ms: 7 * DAY, words: '7 days' } };

export const isInvited = ({ invitedAt }, now) => now - invitedAt < CODE_LIFETIMES.invitation.ms;

/** `allowed` is a server's setting: addresses, whole domains such as @example.com, or * for anyone. */
export const isFounderAllowed = (allowed, email) =>
  allowed
    .toLowerCase()
    .split(/[\s,;]+/)
    .some((entry) => ['*', email].includes(entry) || email.endsWith(entry.replace(/^\*?@?/, '@')));

const { username, displayName, role, crewCanLogExpenses, keepsBooks, keepsSafety, viewOnly } =
  users.schema.shape;
const { vesselId, rank, watchkeeper, startDate } = assignments.schema.shape;

const given = (missing) => z.string(missing).min(1, missing).max(200, 'That is too long');

const fleetCode = z
  .string('Enter your fleet code')
  .overwrite(normaliseFleetCode)
  .min(1, 'Enter your fleet code')
  .max(20, 'That is too long for a fleet code');

const code = z
  .string('Enter the code from the e-mail')
  .overwrite((text) => plainText(text).replace(/[\s.-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), `Enter the ${CODE_DIGITS} digits from the e-mail`);

const password = z
  .string('Choose a password')
  .min(MIN_PASSWORD, `Use at least ${MIN_PASSWORD} characters`)
  .max(128, 'Use at most 128 characters');

export const fleetLookup = z.object({ fleetCode });

export const credentials = z.object({
  fleetCode,
  username: z.string().trim().pipe(given('Enter your username')),
  password: given('Enter your password'),
});

export const newFleetRequest = z.object({ email: emailAddress() });

export const newFleet = newFleetRequest.extend({
  code,
  name: organisations.schema.shape.name,
  baseCurrency: baseCurrency(),
  displayName,
  username,
  password,
});

export const resetRequest = z.object({ fleetCode, username });

/** A code that was e-mailed to a member, with what it takes to find them. */
export const memberCode = resetRequest.extend({ code });

export const passwordByCode = memberCode.extend({ purpose: z.enum(['reset', 'invitation']), password });

export const newPassword = z.object({ password });

export const passwordChange = newPassword
  .extend({ current: given('Enter your present password') })
  .refine((form) => form.password !== form.current, {
    path: ['password'],
    error: 'Choose a different password',
  });

export const newEmail = z.object({ email: optional(emailAddress()) });

export const emailChange = newEmail.extend({ current: given('Enter your password') });

export const temporaryPassword = newPassword.extend({ userId: id() });

export const invitation = z.object({ userId: id(), email: emailAddress() });

export const workAccountSignIn = z.object({
  idToken: z.string('The work account gave no token.').max(16_000, 'That token is too long.'),
  invitation: optional(memberCode),
});

export const newUser = z
  .object({
    displayName,
    username,
    role,
    crewCanLogExpenses,
    keepsBooks,
    keepsSafety,
    viewOnly,
    email: optional(emailAddress()),
    password: optional(password),
    vesselId: optional(vesselId),
    rank: optional(rank),
    watchkeeper,
    startDate: optional(startDate),
  })
  .refine((person) => person.password || person.email, {
    path: ['password'],
    error: 'Set a temporary password, or give an e-mail address for an invitation',
  })
  .refine((person) => !person.vesselId || person.rank, { path: ['rank'], error: 'Enter a rank' })
  .refine((person) => !person.vesselId || person.startDate, { path: ['startDate'], error: 'Choose a date' });
