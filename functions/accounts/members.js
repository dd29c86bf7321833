import { NOT_AVAILABLE, Refusal, refuseIf } from '../../domain/refusal.js';
import { listedOn } from '../../domain/roles.js';
import { accountRefusal } from '../../domain/tables/people.js';
import { db } from '../common/admin.js';
import { denyIf } from '../common/callable.js';
import { recordsOf, toRecord } from '../common/store.js';
import { BAD_CODE, redeemCode, sendCode, withdrawCode } from './codes.js';

export const fleetsWithCode = (fleetCode) =>
  db.collection('organisations').where('fleetCode', '==', fleetCode);

export async function fleetByCode(fleetCode) {
  const [fleet] = (await fleetsWithCode(fleetCode).get()).docs;
  refuseIf(!fleet && 'No fleet has that code. Ask your manager or captain for it.');
  return toRecord(fleet);
}

/** `[{ person, email }]` for the active members who have an e-mail address, and this username in the `field`. */
export async function findMailboxes({ fleetCode, username }, field = 'username') {
  const { get, list } = recordsOf((await fleetByCode(fleetCode)).id);
  const people = (await list('users', [[field, '==', username]])).filter(({ active }) => active);
  const mailboxOf = async (person) => ({ person, email: (await get('personalDetails', person.id))?.email });
  return (await Promise.all(people.map(mailboxOf))).filter(({ email }) => email);
}

/** Whom a code may be for. An invitation also answers to the username that was in its mail. */
export async function findAddressees(purpose, member) {
  const invited = purpose === 'invitation' ? await findMailboxes(member, 'invitedAs') : [];
  return [
    ...invited.filter(({ person }) => person.username !== member.username),
    ...(await findMailboxes(member)),
  ];
}

// A code belongs to the address that it was sent to, so correcting the address withdraws it.
const subjectOf = ({ person, email }) => `${person.id} ${email}`;

export const sendMemberCode = (purpose, mailbox, mailWith) =>
  sendCode(purpose, subjectOf(mailbox), (made) => ({ to: mailbox.email, ...mailWith(made) }));

/** Uses up a member's code and gives their User. */
export async function redeemMemberCode(purpose, { code, ...member }, use) {
  for (const mailbox of await findAddressees(purpose, member)) {
    if (await redeemCode(purpose, subjectOf(mailbox), code, use)) return mailbox.person;
  }
  throw new Refusal(BAD_CODE);
}

export async function withdrawCodes(person, exceptPurpose) {
  const email = (await recordsOf(person.orgId).get('personalDetails', person.id))?.email;
  const subjects = {
    setUp: email,
    reset: subjectOf({ person, email }),
    invitation: subjectOf({ person, email }),
  };
  const others = Object.entries(subjects).filter(([purpose]) => email && purpose !== exceptPurpose);
  await Promise.all(others.map((code) => withdrawCode(...code)));
}

/** What to write to a person's details to set or remove their address. */
export const emailFields = (person, details, email, now) => ({
  userId: person.id,
  email: email ?? null,
  vesselIds: listedOn(person),
  updatedAt: Math.max(now, (details?.updatedAt ?? 0) + 1),
});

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
    alsoListedOn: [],
    updatedAt: now,
  });
  if (email) write('personalDetails', id, { userId: id, email, vesselIds: [], updatedAt: now });
}
