import { dequal } from 'dequal/lite';
import { formatDate, formatMonth } from './dates.js';
import { PERMISSIONS, ROLES } from './roles.js';

const LOGGED_FIELDS = {
  users: ['role', 'active', 'username', ...Object.keys(PERMISSIONS)],
  personalDetails: ['email'],
};

function termsOf(assignment) {
  if (!assignment || assignment.deletedAt) return undefined;
  const { vesselId, rank, startDate, endDate } = assignment;
  return { vesselId, rank, startDate, ...(endDate && { endDate }) };
}

/** What a write changes about someone's access, as `[{ userId, what, from, to }]`. */
export function accessChanges(table, before, after) {
  const userId = after.userId ?? after.id;
  const candidates =
    table === 'assignments'
      ? [{ userId, what: 'assignment', from: termsOf(before), to: termsOf(after) }]
      : (LOGGED_FIELDS[table] ?? []).map((what) => ({ userId, what, from: before?.[what], to: after[what] }));
  return candidates.filter(({ from, to }) => !dequal(from || undefined, to || undefined));
}

export const formatSpell = ({ startDate, endDate }) =>
  endDate ? `${formatDate(startDate)} to ${formatDate(endDate)}` : `from ${formatDate(startDate)}`;

export const describeWaysIn = ({ email, workAccount, password }) =>
  [email && `the address ${email}`, workAccount && 'the work account', password && 'the temporary password']
    .filter(Boolean)
    .join(', ');

const OWN_PASSWORD = {
  change: 'Changed their password',
  reset: 'Reset their password with an e-mailed code',
  invitation: 'Accepted an invitation and chose a password',
};

const WORDS = {
  created: ({ to }) => `Added as ${ROLES[to].toLowerCase()}`,
  role: ({ from, to }) => `Role changed from ${ROLES[from].toLowerCase()} to ${ROLES[to].toLowerCase()}`,
  active: ({ to }) => (to ? 'Reactivated' : 'Deactivated'),
  crewCanLogExpenses: ({ to }) => (to ? 'Allowed to log expenses' : 'No longer allowed to log expenses'),
  keepsBooks: ({ to }) => (to ? 'Now keeps the books' : 'No longer keeps the books'),
  keepsSafety: ({ to }) => (to ? 'Now keeps safety' : 'No longer keeps safety'),
  viewOnly: ({ to }) => (to ? 'Limited to viewing' : 'No longer limited to viewing'),
  username: ({ from, to }) => `Username changed from ${from} to ${to}`,
  email: ({ to }) => (to ? `E-mail address set to ${to}` : 'E-mail address removed'),
  password: () => 'Given a temporary password',
  ownPassword: ({ to }) => OWN_PASSWORD[to],
  invitation: ({ to }) => `Invited at ${to}`,
  workAccount: () => 'Linked a work account',
  keysWithdrawn: ({ from }) =>
    `A new role or vessel withdrew what a captain had set up: ${describeWaysIn(from)}`,
  reopened: ({ to }, vesselName) =>
    `Reopened ${formatMonth(to.month)} for ${vesselName(to.vesselId)}: ${to.reason}`,
  assignment({ from, to }, vesselName) {
    const post = (terms) => `${terms.rank}, ${formatSpell(terms)}`;
    if (!to) return `Assignment to ${vesselName(from.vesselId)} removed (was ${post(from)})`;
    if (!from) return `Assigned to ${vesselName(to.vesselId)} as ${post(to)}`;
    return `Assignment to ${vesselName(to.vesselId)} is now ${post(to)} (was ${post(from)})`;
  },
};

export const isKnownAccessChange = (line) => Object.hasOwn(WORDS, line.what);

export const describeAccessChange = (line, vesselName) => WORDS[line.what](line, vesselName);
