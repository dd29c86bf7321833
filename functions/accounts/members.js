import { NOT_AVAILABLE, refuseIf } from '../../domain/refusal.js';
import { accountRefusal } from '../../domain/tables/people.js';
import { db } from '../common/admin.js';
import { denyIf } from '../common/callable.js';
import { recordsOf, toRecord } from '../common/store.js';
import { BAD_CODE, issueCode, redeemCode } from './codes.js';

export const fleetsWithCode = (fleetCode) =>
  db.collection('organisations').where('fleetCode', '==', fleetCode);

export async function fleetByCode(fleetCode) {
  const [fleet] = (await fleetsWithCode(fleetCode).get()).docs;
  refuseIf(!fleet && 'No fleet has that code. Ask your manager or captain for it.');
  return toRecord(fleet);
}

/** `{ person, email }` for an active member who has an e-mail address. */
export async function findMailbox({ fleetCode, username }) {
  const { get, list } = recordsOf((await fleetByCode(fleetCode)).id);
  const [person] = await list('users', [['username', '==', username]]);
  const email = person?.active && (await get('personalDetails', person.id))?.email;
  return email ? { person, email } : undefined;
}

// A code belongs to the address that it was sent to, so correcting the address withdraws it.
const subjectOf = ({ person, email }) => `${person.id} ${email}`;

export const issueMemberCode = (purpose, mailbox) => issueCode(purpose, subjectOf(mailbox));

/** Uses up a member's code and gives their User. */
export async function redeemMemberCode(purpose, { code, ...member }) {
  const mailbox = await findMailbox(member);
  refuseIf(!mailbox && BAD_CODE);
  await redeemCode(purpose, subjectOf(mailbox), code);
  return mailbox.person;
}

/** The User of someone whose account the caller may manage. */
export async function managedPerson(user, userId) {
  const person = await recordsOf(user.orgId).get('users', userId);
  denyIf(person ? accountRefusal(user, person) : NOT_AVAILABLE);
  return person;
}

/** Writes a new User, and their e-mail address if they have one. Assignments give them their vessels. */
export function writeNewMember(write, { id, email, ...fields }, now) {
  write('users', id, {
    ...fields,
    authUid: id,
    active: true,
    vesselIds: [],
    formerVessels: {},
    updatedAt: now,
  });
  if (email) write('personalDetails', id, { userId: id, email, vesselIds: [], updatedAt: now });
}
