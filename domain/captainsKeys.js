import { isCaptain, isCrew } from './roles.js';

// A captain who chose a crew member's password or address may still hold that key to the account. The User's
// `keysGoodFor` lists the vessels on which that gives the captain nothing that they did not have already.

const KEY_CHANGES = ['created', 'password', 'email', 'invitation'];

/** The person's `keysGoodFor` after `user` makes this change of the access log's; undefined if it stays. */
export function keysGoodForAfter({ what }, user, person) {
  if (!KEY_CHANGES.includes(what) || !isCaptain(user) || user.id === person.id) return undefined;
  return user.vesselIds.filter((vesselId) => person.keysGoodFor?.includes(vesselId) ?? true);
}

export const outgrowsKeys = ({ keysGoodFor, ...person }) =>
  Boolean(keysGoodFor) && !(isCrew(person) && person.vesselIds.every((id) => keysGoodFor.includes(id)));
