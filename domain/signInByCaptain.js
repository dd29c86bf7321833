import { isCaptain, isCrew } from './roles.js';

// A captain who chose a crew member's password or address may still be able to sign in as them. The User's stored
// `keysGoodFor` lists that captain's vessels, on which doing so gives the captain nothing new.

const SIGN_IN_CHANGES = ['created', 'password', 'email', 'invitation'];

/** The person's `keysGoodFor` after `user` makes this change of the access log's; undefined if it stays. */
export function captainsVesselsAfter({ what }, user, person) {
  if (!SIGN_IN_CHANGES.includes(what) || !isCaptain(user) || user.id === person.id) return undefined;
  return user.vesselIds.filter((vesselId) => person.keysGoodFor?.includes(vesselId) ?? true);
}

export const reachesBeyondCaptain = ({ keysGoodFor, ...person }) =>
  Boolean(keysGoodFor) && !(isCrew(person) && person.vesselIds.every((id) => keysGoodFor.includes(id)));

/** Which of a person's ways in a captain was the last to set, from their lines of the access log, oldest first. */
function setByCaptain(lines) {
  const ways = { email: false, workAccount: false, password: false };
  for (const { what, from, to, by, byRole, userId } of lines) {
    const byCaptain = byRole === 'captain' && by !== userId;
    // A captain who invites someone at the address that they already had has chosen nothing.
    const setsAddress =
      what === 'invitation' ? !byCaptain || from !== to : ['created', 'email'].includes(what);
    if (setsAddress) ways.email = byCaptain;
    if (['created', 'password'].includes(what)) ways.password = byCaptain;
    if (what === 'workAccount') ways.workAccount = ways.email;
  }
  return ways;
}

/** Those of a person's present ways in that a captain set. `roleOf(userId)` serves for log lines of format 1. */
export function waysToWithdraw({ email, hasWorkAccount, mustChangePassword }, lines, roleOf) {
  const chosen = setByCaptain(
    lines.map((line) => ({ byRole: roleOf(line.by), ...line })).sort((a, b) => a.at - b.at),
  );
  return {
    email: chosen.email && (email ?? false),
    workAccount: chosen.workAccount && Boolean(hasWorkAccount),
    password: chosen.password && Boolean(mustChangePassword),
  };
}
