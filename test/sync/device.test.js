import { beforeEach, describe, expect, test } from 'vitest';
import { DAY, MINUTE } from '../../domain/dates.js';
import { ServerFault } from '../../domain/faults.js';
import { accountActions } from '../../src/services/accounts.js';
import { passwordOf } from '../fakes/memoryBackend.js';
import { pickedPhoto } from '../fakes/memoryDevice.js';
import { createMemoryFleet } from '../fakes/memoryFleet.js';
import { boardAs, expense, launch, pass, restart, runInFakeTime } from './harness.js';

runInFakeTime();

let server;
let captain;
beforeEach(async () => {
  server = createMemoryFleet();
  server.put('expenses', expense({ id: 'wage', note: 'Secret wage', createdBy: 'manager' }));
  captain = await boardAs(server, 'captain');
});

const log = (app, id, fields) => app.runtime.save('expenses', expense({ id, ...fields }));
const logWithPhoto = async (app, id) =>
  log(app, id, { receiptPath: await app.runtime.attach('expenses', id, pickedPhoto()) });
const arrived = () => server.applied.map((write) => write.id);
const stored = (area) => captain.device.disk.get(`middlewatch-${area}-captain`);
const wholeDisk = () => JSON.stringify([...captain.device.disk.values()].map((area) => [...area]));

test('killed at any point, a confirmed save arrives once, with its photo', async () => {
  let kills = 0;
  for (let fuse = 0; ; fuse += 1) {
    const id = `e${fuse}`;
    let confirmed = false;
    captain.device.fuse = fuse;
    logWithPhoto(captain, id).then(() => (confirmed = true));
    await pass(10_000);
    if (captain.alive) break;
    kills += 1;
    captain = await launch(captain.device);
    await pass(MINUTE);
    const writes = server.applied.filter((write) => write.id === id).map((write) => write.hasFiles);
    expect(confirmed ? [[true]] : [[true], []]).toContainEqual(writes);
    expect(captain.badge()).toBe('Up to date');
  }
  expect(kills).toBeGreaterThan(20);
});

test('a draft keeps its photo for as long as it lasts', async () => {
  const receiptPath = await captain.runtime.attach('expenses', 'a', pickedPhoto());
  await captain.runtime.attach('expenses', 'abandoned', pickedPhoto());
  await captain.runtime.locals.set('draft/expense', { amount: '25', receiptPath });
  for (let day = 0; day < 3; day += 1) {
    await pass(DAY);
    captain = await restart(captain);
    await pass(MINUTE);
  }
  expect(captain.runtime.locals.get('draft/expense')).toEqual({ amount: '25', receiptPath });
  expect([...stored('files').keys()]).toEqual([receiptPath.split('/').at(-1)]);
});

describe('two tabs', () => {
  test('send each entry once and both stay current', async () => {
    const second = await launch(captain.device);
    await Promise.all([log(captain, 'a'), log(second, 'b'), log(captain, 'c'), log(second, 'd')]);
    await pass();
    expect(arrived()).toEqual(['a', 'b', 'c', 'd']);
    for (const tab of [captain, second])
      expect([tab.runtime.all('expenses').length, tab.badge()]).toEqual([5, 'Up to date']);
    expect([captain, second].map((tab) => tab.runtime.isLeading())).toEqual([true, false]);
  });

  test('carry on when the sending one closes', async () => {
    const second = await launch(captain.device);
    await log(captain, 'a');
    await pass(400);
    captain.close();
    await log(second, 'b');
    await pass();
    expect([arrived(), second.badge()]).toEqual([['a', 'b'], 'Up to date']);
  });

  test('carry on when the sending one is frozen, which then follows the other', async () => {
    const second = await launch(captain.device);
    const thaw = captain.freeze();
    await log(second, 'a');
    await pass(7_000);
    expect(arrived()).toEqual(['a']);
    thaw();
    await pass(0);
    await log(captain, 'b');
    await pass();
    const states = [captain, second].map(({ runtime }) => [
      runtime.isLeading(),
      runtime.all('expenses').length,
    ]);
    expect([arrived(), ...states]).toEqual([
      ['a', 'b'],
      [false, 3],
      [true, 3],
    ]);
  });

  test('keep the cache whole when the second fails to read it', async () => {
    const [key, text] = [...stored('cache')].find(([name]) => name.includes('expenses'));
    stored('cache').set(key, '{ torn');
    expect((await launch(captain.device)).session().state).toBe('unreadable');
    stored('cache').set(key, text);
    await log(captain, 'a', { date: '2026-12-01' });
    await pass();
    expect((await restart(captain)).runtime.all('categories')).toHaveLength(3);
  });

  test('sign out together', async () => {
    await (await launch(captain.device)).signOut();
    await pass();
    expect(captain.session().state).toBe('signedOut');
    expect(wholeDisk()).not.toContain('Secret wage');
  });
});

describe('the end of a session', () => {
  test('keeps unsent work for its owner and shows the next person none of it', async () => {
    captain.link.set('down');
    await logWithPhoto(captain, 'a');
    await captain.signOut();
    expect([stored('cache').size, stored('files').size]).toEqual([0, 1]);

    captain.link.set('up');
    await captain.signIn('chef');
    await pass();
    expect([captain.runtime.all('expenses'), captain.badge(), arrived()]).toEqual([[], 'Up to date', []]);
    expect(wholeDisk()).not.toContain('Secret wage');
    expect(captain.session().leftWaiting).toEqual([{ name: 'Callum Reid', count: 1 }]);

    await captain.signOut();
    await captain.signIn('captain');
    await pass();
    await captain.signOut();
    expect(captain.session().leftWaiting).toEqual([]);
    expect(server.applied).toMatchObject([{ id: 'a', hasFiles: true, fields: { createdBy: 'captain' } }]);
  });

  test.each([
    ['still has its token', () => {}],
    ['has lost its user', () => captain.device.auth.become(undefined)],
  ])('follows a new password on a phone whose Auth %s, and keeps unsent work', async (_, happen) => {
    captain.device.connect('down');
    await logWithPhoto(captain, 'a');
    server.put('users', { id: 'captain', signInsFrom: Date.now() / 1000, active: false });
    happen();
    await pass(DAY);
    captain.link.intercept = () => {
      throw new ServerFault();
    };
    captain.device.connect('up');
    await pass(10 * MINUTE);
    expect(wholeDisk()).toContain('Secret wage');

    captain.link.intercept = undefined;
    await pass(MINUTE);
    expect(captain.session()).toMatchObject({ state: 'signedOut', leftWaiting: [{ count: 1 }] });
    expect([wholeDisk().includes('Secret wage'), stored('files').size]).toEqual([false, 1]);
  });

  test('does not come to the device that changed the password, even if the link drops half-way', async () => {
    server.functions.changePassword = () => {
      server.put('users', { id: 'captain', signInsFrom: Date.now() / 1000 });
      captain.link.intercept = (name) => name === 'signIn' && 'down';
    };
    const password = passwordOf({ username: 'captain' });
    const { changePassword } = accountActions({ session: captain.actions, runtime: captain.runtime });
    await Promise.all([
      expect(changePassword({ current: password, password })).rejects.toThrow(),
      pass(MINUTE),
    ]);
    expect(captain.session()).toMatchObject({ state: 'signedIn', needsPassword: true });
    captain.link.intercept = undefined;
    await captain.signIn('captain');
    await pass(DAY);
    expect([captain.session().needsPassword, captain.badge()]).toEqual([false, 'Up to date']);
  });

  test('in another tab does not spoil a new sign-in, though it puts Auth’s old user back', async () => {
    server.put('users', { id: 'captain', signInsFrom: 1 });
    captain.link.set('up');
    const { auth } = captain.device;
    const { signIn } = auth;
    auth.signIn = (...credentials) =>
      (auth.signIn = signIn)(...credentials).then(() => (auth.signedInAt = 0));
    await captain.signIn('captain');
    await pass(MINUTE);
    expect([captain.session().needsPassword, captain.badge()]).toEqual([false, 'Up to date']);
  });

  test('is finished at the next start if the app is killed half-way', async () => {
    captain.device.fuse = 2;
    captain.signOut();
    await captain.death;
    expect(wholeDisk()).toContain('Secret wage');
    expect((await launch(captain.device)).session().state).toBe('signedOut');
    expect(wholeDisk()).not.toContain('Secret wage');
  });

  test.each([
    ['an entry', () => log(captain, 'a')],
    ['a photo', () => logWithPhoto(captain, 'a')],
    ['a command', () => captain.runtime.save('vessels', { id: 'halcyon', status: 'in_port' })],
  ])('follows a deactivation, which wipes the cache and leaves %s waiting', async (_, save) => {
    captain.link.streamStalled = true;
    server.put('users', { id: 'captain', active: false });
    await save();
    await pass();
    expect(captain.session()).toMatchObject({
      state: 'signedOut',
      notice: expect.stringContaining('deactivated'),
    });
    expect(stored('cache').size).toBe(0);

    server.put('users', { id: 'captain', active: true });
    await captain.signIn('captain');
    await pass();
    expect([arrived().length, captain.badge()]).toEqual([1, 'Up to date']);
  });
});

describe('a store that fails', () => {
  test.each(['full', 'unreadable'])('refuses a save while it is %s, and says so', async (fault) => {
    captain.device.storageFault = fault;
    await expect(log(captain, 'a')).rejects.toThrow(
      /Not saved: this device’s storage is full or cannot be read/,
    );
    await expect(captain.runtime.attach('expenses', 'a', pickedPhoto())).rejects.toThrow(/Not saved/);
    expect(captain.runtime.get('expenses', 'a')).toBeUndefined();
    captain.device.storageFault = undefined;
    await log(captain, 'a');
    await pass();
    expect(arrived()).toEqual(['a']);
  });

  test('during an acknowledgement loses nothing', async () => {
    await log(captain, 'a');
    await pass(100);
    captain.device.storageFault = 'full';
    await pass(MINUTE);
    captain.device.storageFault = undefined;
    await pass(MINUTE);
    expect([arrived(), captain.badge()]).toEqual([['a'], 'Up to date']);
  });

  test('because it is full says so, sends each file once, and removes those to make room', async () => {
    const second = await launch(captain.device);
    captain.device.connect('down');
    for (const id of ['a', 'b']) await logWithPhoto(captain, id);
    await captain.runtime.save('vessels', { id: 'halcyon', status: 'in_port' });
    captain.device.storageFault = 'full';
    captain.device.connect('up');
    await pass(10 * MINUTE);
    const uploads = captain.link.requests.filter(({ name }) => name === 'upload');
    expect([arrived().sort(), uploads.length, stored('files').size]).toEqual([['a', 'b', 'halcyon'], 2, 0]);
    expect([captain.badge(), second.badge()]).toEqual(['Storage full', 'Storage full']);

    captain = await restart(captain);
    captain.device.storageFault = undefined;
    await pass(MINUTE);
    expect([arrived().length, captain.runtime.all('expenses').length, captain.badge()]).toEqual([
      3,
      3,
      'Up to date',
    ]);
  });

  test('is never taken for an empty queue', async () => {
    captain.link.set('down');
    await log(captain, 'a');
    const [key, text] = [...stored('work')].find(([name]) => name.startsWith('change/'));
    captain.device.kill();
    stored('work').set(key, text.slice(0, 20));
    expect((await launch(captain.device)).session().state).toBe('unreadable');
    stored('work').set(key, text);
    expect((await restart(captain)).runtime.changes()).toHaveLength(1);
  });

  test('in the cache resets the cache and leaves the queue alone', async () => {
    captain.link.set('down');
    await log(captain, 'a');
    captain.device.kill();
    stored('cache').set('cache', '{ torn');
    captain = await launch(captain.device);
    expect(captain.runtime.all('expenses')).toMatchObject([{ id: 'a', sync: 'pending' }]);
    captain.link.set('up');
    await pass(MINUTE);
    expect(captain.runtime.all('expenses')).toHaveLength(2);
  });
});

describe('Auth', () => {
  test('that is slow to start holds up neither opening nor saving', async () => {
    captain.device.auth.ready = new Promise((resolve) => setTimeout(resolve, 2 * MINUTE));
    captain = await restart(captain);
    expect(captain.runtime.get('expenses', 'wage')).toBeDefined();
    await log(captain, 'a');
    await pass();
    expect(captain.badge()).toBe('Offline · 1 pending');
    await pass(3 * MINUTE);
    expect([arrived(), captain.badge()]).toEqual([['a'], 'Up to date']);
  });

  test('that has lost its user asks for the password and keeps everything', async () => {
    captain.device.auth.become(undefined);
    await log(captain, 'a');
    await pass();
    expect([captain.session().needsPassword, captain.runtime.all('expenses').length, arrived()]).toEqual([
      true,
      2,
      [],
    ]);
    await captain.signIn('captain');
    await pass();
    expect([captain.session().needsPassword, arrived()]).toEqual([false, ['a']]);
  });
});
