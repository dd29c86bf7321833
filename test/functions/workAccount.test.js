import { randomUUID } from 'node:crypto';
import { decodeJwt, decodeProtectedHeader, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { beforeAll, expect, it } from 'vitest';
import { call, enterByWorkAccount as enter, signIn } from '../support/calls.js';
import { createFleet } from '../support/fleet.js';
import { codeSentTo, newAddress, workToken } from '../support/standins.js';

const account = { tid: randomUUID(), oid: randomUUID(), email: newAddress() };
let fleet;
let usedInvitation;

async function invite({ id: userId, username, fleetCode }, email = newAddress()) {
  await call(fleet.manager, 'inviteUser', { userId, email });
  return { fleetCode, username, code: await codeSentTo(email) };
}

beforeAll(async () => {
  fleet = await createFleet();
  usedInvitation = await invite(fleet.captain, account.email);
  await enter(workToken(account), usedInvitation);
});

it('signs in the member whom an invitation linked', async () => {
  expect((await enter(workToken(account))).id).toBe(fleet.captain.id);
});

async function signedByAnotherKey() {
  const genuine = await workToken(account);
  const { privateKey } = await generateKeyPair('RS256');
  return new SignJWT(decodeJwt(genuine)).setProtectedHeader(decodeProtectedHeader(genuine)).sign(privateKey);
}

it.each([
  ['has expired', () => workToken({ ...account, exp: Math.floor(Date.now() / 1000) - 120 })],
  ['is for another audience', () => workToken({ ...account, aud: 'another-app' })],
  ['names another issuer', () => workToken({ ...account, iss: 'another-issuer' })],
  ['is signed by another key', signedByAnotherKey],
  ['is not signed', async () => new UnsecuredJWT(decodeJwt(await workToken(account))).encode()],
  ['is no token', () => 'hello'],
])('refuses a token that %s', async (_, makeToken) => {
  await expect(enter(makeToken())).rejects.toThrow('could not be verified');
});

it('links by neither an e-mail claim, nor an object id in another tenant, nor a used invitation', async () => {
  await expect(enter(workToken({ ...account, oid: randomUUID() }))).rejects.toThrow('not linked');
  await expect(enter(workToken({ ...account, tid: randomUUID() }))).rejects.toThrow('not linked');
  await expect(enter(workToken({ oid: randomUUID() }), usedInvitation)).rejects.toThrow('That code is wrong');
});

it('keeps one work account to one member, and one member to one work account', async () => {
  const invitation = await invite(fleet.crew);
  await expect(enter(workToken(account), invitation)).rejects.toThrow('already linked');

  const [first, second] = [{ oid: randomUUID() }, { oid: randomUUID() }];
  await enter(workToken(first), invitation);
  await enter(workToken(second), await invite(fleet.crew));
  await expect(enter(workToken(first))).rejects.toThrow('not linked');

  await fleet.change('users', fleet.crew.id, { active: false });
  await expect(enter(workToken(second))).rejects.toThrow('not active');
});

it('has a link and a temporary password each end the other', async () => {
  const { manager, otherCrew } = fleet;
  const theirs = { oid: randomUUID() };
  const temporary = { userId: otherCrew.id, password: randomUUID() };
  await call(manager, 'setTemporaryPassword', temporary);
  expect(await enter(workToken(theirs), await invite(otherCrew))).not.toHaveProperty('mustChangePassword');
  await expect(signIn({ ...otherCrew, ...temporary })).rejects.toThrow();

  await call(manager, 'setTemporaryPassword', temporary);
  await expect(enter(workToken(theirs))).rejects.toThrow('not linked');
});
