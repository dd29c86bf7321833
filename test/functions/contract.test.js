import { randomUUID } from 'node:crypto';
import { connectAuthEmulator, inMemoryPersistence } from 'firebase/auth';
import * as stream from 'firebase/firestore';
import * as requests from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { addressOf, LOOPBACK, PORTS, PROJECT_ID } from '../../dev/addresses.js';
import { DAY, HOUR, MINUTE } from '../../domain/dates.js';
import { NotSignedIn } from '../../domain/faults.js';
import { Refusal } from '../../domain/refusal.js';
import { onVessel } from '../../domain/tables/access.js';
import { signInAddress } from '../../domain/usernames.js';
import { createBackend } from '../../src/firebase/backend.js';
import { createMemoryAuth, createMemoryBackend } from '../fakes/memoryBackend.js';
import { createMemoryFleet } from '../fakes/memoryFleet.js';
import { createMemoryLink } from '../fakes/memoryLink.js';
import { createFleet } from '../support/fleet.js';

// What sync expects of its back end. The simulation and the phone tests run on the one in memory, and this holds
// that one to what the app's own Firebase code gets from the real rules and functions.

vi.mock('../../src/firebase/authPersistence.js', () => ({ authPersistence: () => inMemoryPersistence }));

function inMemory() {
  const [server, link] = [createMemoryFleet(), createMemoryLink()];
  const backend = createMemoryBackend({ server, link, auth: createMemoryAuth(server, link) });
  return {
    captain: server.get('users', 'captain'),
    manager: server.get('users', 'manager'),
    call: backend.call,
    vessels: ['halcyon', 'tern'],
    put: async (table, record) => server.put(table, record),
    as: async (user) => (backend.auth.become(user.id), backend.remoteFor(user)),
  };
}

const firebase = createBackend(
  { apiKey: 'any', projectId: PROJECT_ID },
  {
    auth: (auth) => connectAuthEmulator(auth, addressOf('auth'), { disableWarnings: true }),
    functions: (functions) => connectFunctionsEmulator(functions, LOOPBACK, PORTS.functions),
    requests: (database) => requests.connectFirestoreEmulator(database, LOOPBACK, PORTS.firestore),
    stream: (database) => stream.connectFirestoreEmulator(database, LOOPBACK, PORTS.firestore),
  },
);

async function onEmulators() {
  const { captain, manager, halcyon, seaLark, change } = await createFleet();
  return {
    captain,
    manager,
    call: firebase.call,
    vessels: [halcyon.id, seaLark.id],
    put: (table, { id, ...fields }) => change(table, id, fields),
    async as(user) {
      await firebase.auth.signIn(signInAddress(user.username, user.orgId), user.password);
      return firebase.remoteFor(user);
    },
  };
}

describe.each([
  ['the server in memory', inMemory],
  ['the emulators', onEmulators],
])('%s', (_, open) => {
  const deviceId = randomUUID();
  const earlier = Date.now() - HOUR;
  let fleet;
  let remote;

  const entry = (fields) => ({
    vesselId: fleet.vessels[0],
    kind: 'invoice',
    categoryId: 'fuel',
    cents: 10_000,
    currency: 'EUR',
    date: '2026-01-05',
    createdBy: fleet.captain.id,
    updatedAt: earlier,
    ...fields,
  });
  const creating = (id, fields) => ({ table: 'expenses', id, fields: entry(fields), creates: true });
  const editing = (fields) => ({
    table: 'expenses',
    id: 'a',
    fields: { updatedAt: Date.now(), basedOn: earlier, 'edits.cents': String(Date.now()), ...fields },
  });
  const commit = (writes, sequence = 1) =>
    remote.commit(writes, { deviceId, sequence, changeIds: ['x', 'y'] });
  const scopeOf = (vessel) => ({ table: 'expenses', where: [onVessel(fleet.vessels[vessel])] });
  async function run(...commands) {
    const sent = commands.map((command) => ({ id: randomUUID(), stamp: Date.now(), ...command }));
    return (await remote.call('runCommands', { commands: sent })).results;
  }
  const payment = {
    name: 'pay',
    input: { expenseId: 'a', paymentId: 'p', cents: 4_000, date: '2026-01-06' },
  };

  beforeEach(async () => {
    fleet = await open();
    await fleet.put('expenses', entry({ id: 'a', note: 'Berth' }));
    remote = await fleet.as(fleet.captain);
  });

  test('stores a commit whole with its note, and takes each sequence number once', async () => {
    expect(await remote.readLastCommit(deviceId)).toBeUndefined();
    await commit([creating('b'), editing({ cents: 1, note: null })]);
    expect(await remote.readLastCommit(deviceId)).toEqual({ sequence: 1, changeIds: ['x', 'y'] });
    expect(await remote.read('expenses', 'b')).toEqual({
      ...entry({ id: 'b' }),
      syncedAt: expect.any(Number),
    });
    const edited = await remote.read('expenses', 'a');
    expect([edited.cents, edited.note, Object.keys(edited.edits)]).toEqual([1, undefined, ['cents']]);
    await expect(commit([creating('c')])).rejects.toThrow(Refusal);
  });

  test.each([
    ['an edit made on another copy', () => editing({ cents: 1, basedOn: earlier - 1 })],
    ['an older stamp', () => editing({ cents: 1, updatedAt: earlier })],
    ['a stamp in the future', () => editing({ cents: 1, updatedAt: Date.now() + 5 * MINUTE })],
    ['a deletion dated back', () => editing({ deletedAt: Date.now() - DAY })],
    ['an edit to a record that is not there', () => ({ ...editing({ cents: 1 }), id: 'none' })],
    [
      'a new record with noted parts over one that exists',
      () => creating('a', { updatedAt: Date.now(), edits: { cents: '1' } }),
    ],
    ['an entry for another vessel', () => creating('c', { vesselId: fleet.vessels[1] })],
  ])('refuses a whole commit for %s', async (_, write) => {
    await expect(commit([creating('b'), write()])).rejects.toThrow(Refusal);
    expect(await remote.readLastCommit(deviceId)).toBeUndefined();
    await expect(remote.read('expenses', 'b')).rejects.toThrow(Refusal);
  });

  test('takes a first payment with its entry, and fixes the amount until that is voided', async () => {
    const { id: by, displayName: byName } = fleet.captain;
    await commit([creating('b', { payments: { b: { cents: 1, date: '2026-01-06', by, byName } } })]);
    const raise = () => commit([{ ...editing({ cents: 20_000 }), id: 'b' }], 2);
    await expect(raise()).rejects.toThrow(Refusal);
    expect(await run({ name: 'deleteExpense', input: { expenseId: 'b' } })).toMatchObject([
      { code: 'locked' },
    ]);
    await run({ name: 'voidPayment', input: { expenseId: 'b', paymentId: 'b' } });
    await raise();
    expect((await remote.read('expenses', 'b')).cents).toBe(20_000);
  });

  test('applies a command once, and answers each with its records or its refusal', async () => {
    const once = { ...payment, id: randomUUID() };
    const voiding = { name: 'voidPayment', input: { expenseId: 'a', paymentId: 'p' } };
    const results = await run(once, { name: 'restoreExpense', input: { expenseId: 'a' } }, voiding, once);
    expect(results[1]).toMatchObject({
      code: 'forbidden',
      refused: 'Only a manager can restore a deleted entry.',
    });
    const record = { updatedAt: earlier, payments: { p: { cents: 4_000, voidedBy: fleet.captain.id } } };
    expect(results[3].records).toMatchObject([{ table: 'expenses', record }]);
  });

  test('settles crossing commands part by part, and tells the loser', async () => {
    const saving = (fields, stamp) => ({
      name: 'save',
      input: { table: 'vessels', id: fleet.vessels[0], fields },
      was: { status: 'laid_up' },
      stamp,
    });
    await fleet.put('vessels', { id: fleet.vessels[0], status: 'laid_up' });
    await run(saving({ status: 'at_anchor' }, Date.now() + DAY));
    remote = await fleet.as(fleet.manager);
    const [{ records }] = await run(saving({ status: 'in_yard', flag: 'Malta' }, Date.now()));
    expect(records).toMatchObject([
      { record: { status: 'at_anchor', flag: 'Malta' } },
      { record: { userId: fleet.manager.id, lostEdit: { values: { status: 'in_yard' } } } },
    ]);
    expect(records[0].record.updatedAt).toBeLessThan(Date.now() + 2 * MINUTE);
  });

  test('pages a scope by date, and finds its older debts', async () => {
    await commit([creating('b', { kind: 'expense' }), creating('c', { date: '2026-02-01' })]);
    const ids = (records) => records.map(({ id }) => id);
    const january = { from: '2026-01-01', to: '2026-01-31', limit: 1 };
    const [after] = await remote.readDated(scopeOf(0), january);
    expect([after.id, ...ids(await remote.readDated(scopeOf(0), { ...january, after, limit: 5 }))]).toEqual([
      'a',
      'b',
    ]);
    const older = (vessel) =>
      remote.call('readOlder', { ...scopeOf(vessel), before: '2026-02-01', limit: 5 });
    expect(ids((await older(0)).records)).toEqual(['a']);
    await expect(remote.readDated(scopeOf(1), january)).rejects.toThrow(Refusal);
    await expect(older(1)).rejects.toThrow(Refusal);
  });

  test('sends a listener its scope and then each change, and refuses another’s scope', async () => {
    const heard = [];
    const handlers = {
      next: ({ records }) => heard.push(...records.map(({ id }) => id)),
      error: () => heard.push('refused'),
    };
    const stops = [0, 1].map((vessel) => remote.listen(scopeOf(vessel), undefined, handlers));
    await expect.poll(() => [...heard].sort()).toEqual(['a', 'refused']);
    await commit([creating('b')]);
    await expect.poll(() => heard.slice(2)).toEqual(['b']);
    stops.forEach((stop) => stop());
  });

  test('notes the oldest version among a user’s devices', async () => {
    async function oldestAfter(device) {
      await remote.call('checkIn', device);
      return (await remote.read('users', fleet.captain.id)).appVersion;
    }
    expect(await oldestAfter({ deviceId, version: '1.10.0' })).toBe('1.10.0');
    expect(await oldestAfter({})).toBe('1.0.0');
    expect(await oldestAfter({ deviceId, version: '1.10.0' })).toBe('1.0.0');
    expect(await oldestAfter({ deviceId: randomUUID(), version: '1.9.0' })).toBe('1.9.0');
  });

  test('takes nothing from a session that has ended, and confirms that it has', async () => {
    await fleet.put('users', { id: fleet.captain.id, signInsFrom: Math.ceil(Date.now() / 1000) + 1 });
    await expect(remote.call('checkIn', {})).rejects.toThrow(NotSignedIn);
    await expect(commit([creating('b')])).rejects.toThrow(Refusal);
    await expect(remote.read('users', fleet.captain.id)).rejects.toThrow(Refusal);
    expect(await fleet.call('hasSessionEnded', { userId: fleet.captain.id, signInsFrom: 0 })).toEqual({
      ended: true,
    });
  });

  test('tells a deactivated user so, and takes nothing from them', async () => {
    await fleet.put('users', { id: fleet.captain.id, active: false });
    expect((await remote.call('checkIn', {})).user.active).toBe(false);
    await expect(commit([creating('b')])).rejects.toThrow(Refusal);
    await expect(run(payment)).rejects.toMatchObject({ reason: { code: 'forbidden' } });
  });
});
