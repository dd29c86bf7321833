import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { privateDoc, recordsOf } from '../../dev/backend/data.js';
import { readInvitationLink } from '../../domain/invitationLink.js';
import { signInAddress } from '../../domain/usernames.js';
import { askAuth, call, save, signIn } from '../support/calls.js';
import { createFleet } from '../support/fleet.js';
import { codeSentTo, mailTo, newAddress } from '../support/standins.js';

const BAD_CODE = 'That code is wrong';
const open = (name, data, options) => call(undefined, name, data, options);

describe('a new fleet', () => {
  async function ask() {
    const email = newAddress();
    await open('requestSetUp', { email: ` ${email.toUpperCase()} ` });
    const founder = { displayName: 'Zoë', username: ' Zoe ', password: randomUUID() };
    return { ...founder, email, code: await codeSentTo(email), name: 'Blue Water', baseCurrency: 'GBP' };
  }

  it('gets its first manager and the usual categories, once however often it is asked', async () => {
    const form = await ask();
    const stored = (await privateDoc('codes', 'setUp', form.email).get()).data();
    expect(Object.keys(stored).sort()).toEqual(['expiresAt', 'hash', 'salt', 'tries']);

    const { fleetCode } = await open('setUpFleet', { ...form, code: form.code.replace(/..../, '$& ') });
    const { orgId } = await open('findFleet', { fleetCode: ` ${fleetCode.toLowerCase()}` });
    expect((await call({ ...form, orgId }, 'checkIn')).user).toMatchObject({
      username: 'zoe',
      role: 'manager',
      active: true,
    });
    expect(await recordsOf(orgId).list('categories')).toHaveLength(16);
    expect((await mailTo(form.email)).at(-1).text).toContain(fleetCode);
    await expect(open('setUpFleet', { ...form, name: 'Grey Water' })).rejects.toThrow(BAD_CODE);

    expect(await open('setUpFleet', form)).toEqual({ fleetCode, username: 'zoe' });
    await open('requestSetUp', form);
    expect(await open('setUpFleet', { ...form, code: await codeSentTo(form.email) })).toMatchObject({
      fleetCode,
    });
  });

  it('refuses a code that has expired, or is another address’s', async () => {
    const form = await ask();
    await expect(open('setUpFleet', { ...form, email: newAddress() })).rejects.toThrow(BAD_CODE);
    await privateDoc('codes', 'setUp', form.email).update({ expiresAt: new Date(Date.now() - 1) });
    await expect(open('setUpFleet', form)).rejects.toThrow(BAD_CODE);
  });

  it('refuses the right code after five wrong ones', async () => {
    const form = await ask();
    const wrong = form.code.replace(/./, (digit) => (Number(digit) + 1) % 10);
    for (const code of [...Array(5).fill(wrong), form.code]) {
      await expect(open('setUpFleet', { ...form, code })).rejects.toThrow(BAD_CODE);
    }
  });

  it.each([
    [{ email: 'zoe at example' }, 'Check the e-mail address'],
    [{ password: 'short' }, 'at least 10'],
    [{ username: 'zoe@sea' }, 'letters'],
    [{ name: 'x'.repeat(100_000) }, 'at most 80'],
  ])('names what is wrong with a form (%#)', async (fault, message) => {
    await expect(open('setUpFleet', { ...(await ask()), ...fault })).rejects.toThrow(message);
  });
});

describe('calls that need no sign-in', () => {
  it('send one mailbox five codes an hour', async () => {
    const email = newAddress();
    for (let sent = 0; sent < 5; sent += 1) await open('requestSetUp', { email });
    await expect(open('requestSetUp', { email })).rejects.toThrow('Too many attempts. Try again in 60 min.');
    expect(await mailTo(email)).toHaveLength(5);
  });

  it('are limited for each place they come from, whatever the caller claims', async () => {
    const place = randomUUID();
    const ask = () => open('requestSetUp', { email: newAddress() }, { from: `${randomUUID()}, ${place}` });
    for (let sent = 0; sent < 20; sent += 1) await ask();
    await expect(ask()).rejects.toMatchObject({ status: 'RESOURCE_EXHAUSTED' });
  });
});

describe('passwords', () => {
  it('are reset by a code, with the same answer for someone who has no address', async () => {
    const { crew, fleetCode, put } = await createFleet();
    const { email } = await put('personalDetails', { userId: crew.id, email: newAddress() });
    for (const username of [' CREW ', 'captain', 'nobody']) {
      expect(await open('requestReset', { fleetCode, username })).toEqual({});
    }

    const proof = {
      fleetCode,
      username: 'crew',
      code: await codeSentTo(email),
      purpose: 'reset',
      password: randomUUID(),
    };
    await expect(open('setPasswordByCode', { ...proof, username: 'captain' })).rejects.toThrow(BAD_CODE);
    await expect(open('setPasswordByCode', { ...proof, purpose: 'invitation' })).rejects.toThrow(BAD_CODE);
    await open('setPasswordByCode', proof);
    expect((await signIn({ ...crew, ...proof })).localId).toBe(crew.id);
    await expect(signIn(crew)).rejects.toThrow();
  });

  it('stay temporary until their holder changes them', async () => {
    const { captain, crew } = await createFleet();
    const [temporary, own] = [randomUUID(), randomUUID()].map((password) => ({ ...crew, password }));
    await call(captain, 'setTemporaryPassword', { userId: crew.id, password: temporary.password });
    expect((await call(temporary, 'checkIn')).user.mustChangePassword).toBe(true);
    await call(temporary, 'changePassword', { password: own.password });
    expect((await call(own, 'checkIn')).user).not.toHaveProperty('mustChangePassword');
  });
});

describe('a new person', () => {
  const hand = { username: 'lukasz', displayName: 'Łukasz', role: 'crew', crewCanLogExpenses: false };

  it('is invited in plain text, by a link that works only for the address it was sent to', async () => {
    const { manager, orgId, change } = await createFleet({ empty: true });
    await change('organisations', orgId, { name: '<b>Łódź</b> & Co' });
    const [mistyped, email] = [newAddress(), newAddress()];
    const { userId, invited } = await call(manager, 'createUser', { ...hand, email: mistyped });
    const password = randomUUID();
    const accept = async (address) => {
      const [{ text }] = await mailTo(address);
      return open('setPasswordByCode', { ...readInvitationLink(text), purpose: 'invitation', password });
    };
    expect(invited).toBe(true);
    expect(await mailTo(mistyped)).toMatchObject([
      { subject: 'Join <b>Łódź</b> & Co in Middlewatch', contentType: 'text/plain; charset=utf-8' },
    ]);

    await save(manager, 'personalDetails', userId, { email });
    await expect(accept(mistyped)).rejects.toThrow(BAD_CODE);
    await call(manager, 'inviteUser', { userId, email });
    await accept(email);
    expect((await signIn({ ...hand, orgId, password })).localId).toBe(userId);
  });

  it('never adopts an Auth account that a stranger registered under that name', async () => {
    const { manager, orgId } = await createFleet({ empty: true });
    const squatter = { email: signInAddress(hand.username, orgId), password: randomUUID() };
    const { localId } = await askAuth('signUp', squatter);
    const person = { ...hand, orgId, password: randomUUID() };

    const { userId } = await call(manager, 'createUser', person);
    expect(userId).not.toBe(localId);
    expect((await signIn(person)).localId).toBe(userId);
    await expect(askAuth('signInWithPassword', squatter)).rejects.toThrow();
    await expect(call(manager, 'createUser', { ...person, username: ' LUKASZ' })).rejects.toThrow('taken');
  });
});
