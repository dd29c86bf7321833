import { randomUUID } from 'node:crypto';
import { beforeAll, expect, it } from 'vitest';
import { call, enterByWorkAccount, save, signIn } from '../support/calls.js';
import { createFleet } from '../support/fleet.js';
import { codeSentTo, newAddress, workToken } from '../support/standins.js';

let fleet;

beforeAll(async () => {
  fleet = await createFleet();
});

async function addDeckhand(by, keys) {
  const { orgId, fleetCode, halcyon, today } = fleet;
  const person = { displayName: 'Dan Reef', username: randomUUID().slice(0, 8), role: 'crew', ...keys };
  const post = { vesselId: halcyon.id, rank: 'Deckhand', startDate: today };
  const { userId } = await call(by, 'createUser', { ...person, ...post, crewCanLogExpenses: false });
  return { ...person, id: userId, orgId, fleetCode };
}

const promote = ({ id }) => save(fleet.manager, 'users', id, { role: 'manager' });

const assignTo = (vessel, { id }) =>
  save(fleet.manager, 'assignments', randomUUID(), {
    userId: id,
    vesselId: vessel.id,
    rank: 'Bosun',
    startDate: fleet.today,
  });

it.each([
  ['a promotion', promote],
  ['another vessel', (person) => assignTo(fleet.seaLark, person)],
])('%s withdraws the password and address that a captain chose', async (_, widen) => {
  const person = await addDeckhand(fleet.captain, { email: newAddress(), password: randomUUID() });
  const code = await codeSentTo(person.email);
  await assignTo(fleet.halcyon, person);
  await signIn(person);

  await widen(person);
  await expect(signIn(person)).rejects.toThrow();
  await expect(
    call(undefined, 'setPasswordByCode', { ...person, code, purpose: 'invitation' }),
  ).rejects.toThrow('That code is wrong');
  expect(await fleet.get('personalDetails', person.id)).not.toHaveProperty('email');
  expect(await fleet.list('notifications', [['userId', '==', fleet.manager.id]])).toContainEqual(
    expect.objectContaining({
      title: 'Dan Reef needs a new invitation',
      body: expect.stringContaining(person.email),
    }),
  );

  await call(fleet.manager, 'setTemporaryPassword', { userId: person.id, password: person.password });
  await save(fleet.manager, 'users', person.id, { displayName: 'Daniel Reef' });
  await signIn(person);
});

it('a promotion unlinks a work account that a captain invited', async () => {
  const person = await addDeckhand(fleet.captain, { email: newAddress() });
  const account = { oid: randomUUID() };
  await enterByWorkAccount(workToken(account), { ...person, code: await codeSentTo(person.email) });
  await promote(person);
  await expect(enterByWorkAccount(workToken(account))).rejects.toThrow('not linked');
});

it('an address that a captain corrected goes too, but not the person’s own password', async () => {
  const { captain, otherCrew } = fleet;
  await save(captain, 'personalDetails', otherCrew.id, {
    userId: otherCrew.id,
    email: newAddress(),
    phone: '1',
  });
  await promote(otherCrew);
  const { email, phone } = await fleet.get('personalDetails', otherCrew.id);
  expect({ email, phone }).toEqual({ phone: '1' });
  await signIn(otherCrew);
});

it('what a manager set up stays', async () => {
  const person = await addDeckhand(fleet.manager, { email: newAddress(), password: randomUUID() });
  await promote(person);
  await signIn(person);
  expect(await fleet.get('personalDetails', person.id)).toMatchObject({ email: person.email });
});

it('an address that the person typed, and a work account that a manager invited, stay', async () => {
  const added = await addDeckhand(fleet.captain, { email: newAddress(), password: randomUUID() });
  const person = { ...added, email: newAddress(), password: randomUUID() };
  await call(added, 'changePassword', person);
  await call(person, 'changeEmail', person);
  await call(fleet.manager, 'inviteUser', { userId: person.id, email: person.email });
  const account = { oid: randomUUID() };
  await enterByWorkAccount(workToken(account), { ...person, code: await codeSentTo(person.email) });

  await assignTo(fleet.seaLark, person);
  expect(await enterByWorkAccount(workToken(account))).toMatchObject({ id: person.id, hasWorkAccount: true });
  expect(await fleet.get('personalDetails', person.id)).toMatchObject({ email: person.email });
  expect(await fleet.list('notifications', [['userId', '==', person.id]])).toEqual([]);
});
