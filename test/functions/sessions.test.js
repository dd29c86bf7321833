import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { addressOf, PROJECT_ID } from '../../dev/addresses.js';
import { describeAccessChange } from '../../domain/accessLog.js';
import { isInvited } from '../../domain/accounts.js';
import { askAuth, call, save, signIn } from '../support/calls.js';
import { createFleet } from '../support/fleet.js';
import { codeSentTo, mailTo, newAddress, refuseMailTo } from '../support/standins.js';

let fleet;
let crew;
let email;
beforeEach(async () => {
  fleet = await createFleet();
  crew = fleet.crew;
  ({ email } = await fleet.put('personalDetails', { userId: crew.id, email: newAddress() }));
});

const open = (name, data) => call(undefined, name, data);
const byCode = async (purpose, password, code) =>
  open('setPasswordByCode', { ...crew, purpose, password, code: code ?? (await codeSentTo(email)) });
const invite = () => call(fleet.manager, 'inviteUser', { userId: crew.id, email });

async function mayRead({ idToken }) {
  const url = `${addressOf('firestore')}/v1/projects/${PROJECT_ID}/databases/(default)/documents/organisations/${fleet.orgId}`;
  return (await fetch(url, { headers: { authorization: `Bearer ${idToken}` } })).ok;
}

const ROUTES = {
  'Reset their password with an e-mailed code': (password) =>
    open('requestReset', crew).then(() => byCode('reset', password)),
  'Given a temporary password': (password) =>
    call(fleet.captain, 'setTemporaryPassword', { userId: crew.id, password }),
  'Changed their password': (password) => call(crew, 'changePassword', { password }),
};

it.each(Object.keys(ROUTES))(
  '“%s” ends earlier sign-ins and the invitation, and is logged',
  async (route) => {
    await invite();
    const [code, earlier, password] = [await codeSentTo(email), await signIn(crew), randomUUID()];
    const hasEnded = async (signInsFrom) =>
      (await open('hasSessionEnded', { userId: crew.id, signInsFrom })).ended;
    expect([await mayRead(earlier), await hasEnded(0)]).toEqual([true, false]);

    await ROUTES[route](password);
    expect([await mayRead(earlier), await hasEnded(0)]).toEqual([false, true]);
    await expect(call(earlier, 'changeEmail', { email: newAddress() })).rejects.toThrow(
      'Your session has ended',
    );
    const { user } = await call({ ...crew, password }, 'checkIn');
    expect([await hasEnded(user.signInsFrom), isInvited(user, Date.now())]).toEqual([false, false]);
    await expect(byCode('invitation', randomUUID(), code)).rejects.toThrow('That code is wrong');
    expect((await fleet.list('accessLog')).map((line) => describeAccessChange(line))).toContain(route);
  },
);

it('a temporary password reads nothing, and cannot be kept', async () => {
  const temporary = { ...crew, password: randomUUID() };
  await ROUTES['Given a temporary password'](temporary.password);
  expect(await mayRead(await signIn(temporary))).toBe(false);
  await expect(call(temporary, 'changePassword', temporary)).rejects.toThrow('Choose a different password');
});

describe('a Microsoft account that someone links straight in Auth', () => {
  async function link() {
    const account = {
      requestUri: 'http://localhost',
      postBody: `providerId=microsoft.com&id_token=${JSON.stringify({ sub: randomUUID() })}`,
    };
    await askAuth('signInWithIdp', { ...account, idToken: (await signIn(crew)).idToken });
    return () => askAuth('signInWithIdp', account);
  }

  it('opens nothing, and is unlinked when it tries', async () => {
    const enter = await link();
    const session = await enter();
    expect([session.localId, await mayRead(session)]).toEqual([crew.id, false]);
    await expect(call(session, 'checkIn')).rejects.toMatchObject({ status: 'UNAUTHENTICATED' });
    expect((await enter()).localId).not.toBe(crew.id);
  });

  it('does not survive a reset', async () => {
    const enter = await link();
    await ROUTES['Reset their password with an e-mailed code'](randomUUID());
    expect((await enter()).localId).not.toBe(crew.id);
  });
});

describe('one’s own address', () => {
  it('changes only after a recent sign-in, and the old one is told', async () => {
    // The emulator's tokens are unsigned, so one can be aged.
    const [header, claims] = (await signIn(crew)).idToken.split('.');
    const aged = {
      ...JSON.parse(Buffer.from(claims, 'base64url')),
      auth_time: Math.floor(Date.now() / 1000) - 360,
    };
    const idToken = `${header}.${Buffer.from(JSON.stringify(aged)).toString('base64url')}.`;
    const next = { email: newAddress() };
    await expect(call({ idToken }, 'changeEmail', next)).rejects.toThrow('Enter your present password again');

    await call(crew, 'changeEmail', next);
    expect(await fleet.get('personalDetails', crew.id)).toMatchObject(next);
    expect(await mailTo(email)).toMatchObject([{ text: expect.stringContaining(next.email) }]);
  });

  it('cannot be changed by a save or an invitation', async () => {
    const { manager } = fleet;
    expect((await save(crew, 'personalDetails', crew.id, { email: newAddress() })).refused).toContain(
      'in Account',
    );
    await expect(call(manager, 'inviteUser', { userId: manager.id, email: newAddress() })).rejects.toThrow(
      'in Account',
    );
  });
});

it('an invitation outlasts a corrected username and a resend that fails, and its reply can be lost', async () => {
  await invite();
  await save(fleet.manager, 'users', crew.id, { username: 'anna' });
  await refuseMailTo(email);
  await expect(invite()).rejects.toThrow('could not be sent');
  expect(isInvited(await fleet.get('users', crew.id), Date.now())).toBe(true);

  const password = randomUUID();
  await byCode('invitation', password);
  expect(await byCode('invitation', password)).toEqual({ username: 'anna' });
  expect((await call({ ...crew, username: 'anna', password }, 'checkIn')).user.id).toBe(crew.id);
  await expect(byCode('invitation', randomUUID())).rejects.toThrow('That code is wrong');
});
