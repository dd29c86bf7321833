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
