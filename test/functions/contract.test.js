import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { inMemoryPersistence } from 'firebase/auth';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { PROJECT_ID } from '../../dev/addresses.js';
import { localBackend } from '../../dev/localBackend.js';
import { DAY, HOUR, MINUTE } from '../../domain/dates.js';
import { NotSignedIn } from '../../domain/faults.js';
import { filePath } from '../../domain/files.js';
import { scopesFor } from '../../domain/policy.js';
import { Refusal } from '../../domain/refusal.js';
import { onVessel } from '../../domain/tables/access.js';
import { signInAddress } from '../../domain/usernames.js';
import { createBackend } from '../../src/firebase/backend.js';
import { liveScopes } from '../../src/sync/live.js';
import { createMeter } from '../../src/sync/meter.js';
import { createMemoryAuth, createMemoryBackend } from '../fakes/memoryBackend.js';
import { bytesOf } from '../fakes/memoryBucket.js';
import { createMemoryFleet } from '../fakes/memoryFleet.js';
import { createMemoryLink } from '../fakes/memoryLink.js';
import { createFleet } from '../support/fleet.js';

// What sync expects of its back end. The simulation and the phone tests run on the one in memory, and this holds
// that one to what the app's own Firebase code gets from the real rules and functions.

vi.mock('../../src/firebase/authPersistence.js', () => ({ authPersistence: () => inMemoryPersistence }));

function inMemory() {
  const [server, link] = [createMemoryFleet(), createMemoryLink()];
  const backend = createMemoryBackend({ server, link, auth: createMemoryAuth(server, link) });
  server.put('users', { id: 'chef', keepsBooks: true });
  return {
    bookkeeper: server.get('users', 'chef'),
    captain: server.get('users', 'captain'),
    manager: server.get('users', 'manager'),
    call: backend.call,
    vessels: ['halcyon', 'tern'],
    put: async (table, record) => server.put(table, record),
    putAsOf: async (syncedAt, table, record) => server.put(table, record, syncedAt),
    as: async (user) => (backend.auth.become(user.id), backend.remoteFor(user)),
  };
}

const firebase = createBackend(
  { apiKey: 'any', projectId: PROJECT_ID },
  { ...localBackend(), meter: createMeter(Date.now) },
);

async function onEmulators() {
  const { bookkeeper, captain, manager, halcyon, seaLark, change, put } = await createFleet({
    also: ['bookkeeper'],
  });
  return {
    bookkeeper,
    captain,
    manager,
    call: firebase.call,
    vessels: [halcyon.id, seaLark.id],
    put: (table, { id, ...fields }) => change(table, id, fields),
    putAsOf: (time, table, record) => put(table, { ...record, syncedAt: new Date(time) }),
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
  const receive = (reads, bytes) => remote.call('receive', { reads, bytes });
  const read = async (table, id) => (await receive([{ table, id }])).results[0].records?.[0];
  /** The ids on each page, when a page has room for one record. */
  async function pagesOf(wanted, after) {
    const [page] = (await receive([{ ...wanted, after }], 1)).results;
    return [page.records.map(({ id }) => id), ...(page.after ? await pagesOf(wanted, page.after) : [])];
  }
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
    expect(await read('expenses', 'b')).toEqual({
      ...entry({ id: 'b' }),
      syncedAt: expect.any(Number),
    });
    const edited = await read('expenses', 'a');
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
    expect(await read('expenses', 'b')).toBeUndefined();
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
    expect((await read('expenses', 'b')).cents).toBe(20_000);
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

  test('pages a scope by date, finds its older debts, and refuses another’s scope', async () => {
    await commit([creating('b', { kind: 'expense' }), creating('c', { date: '2026-02-01' })]);
    const january = { from: '2026-01-01', before: '2026-02-01' };
    expect(await pagesOf({ ...scopeOf(0), ...january })).toEqual([['a'], ['b']]);
    const older = { before: '2026-02-01', keptOnly: true };
    const { results } = await receive([0, 1].map((vessel) => ({ ...scopeOf(vessel), ...older })));
    expect(results).toMatchObject([{ records: [{ id: 'a' }] }, { refused: expect.any(String) }]);
  });

  test('gives each change once, also from one commit in several pages, and from one that landed late', async () => {
    await setTimeout(20);
    const { at: since } = await receive([scopeOf(0)]);
    await commit([creating('b'), creating('c')]);
    await fleet.putAsOf(since - 4 * MINUTE, 'expenses', entry({ id: 'late' }));
    expect(await pagesOf({ ...scopeOf(0), since })).toEqual([['late'], ['b'], ['c']]);
    const { results } = await receive([scopeOf(0), { table: 'categories', where: [] }], 1);
    expect(results).toMatchObject([{ records: [{ id: 'late' }] }, null]);
  });

  test.each(['captain', 'manager', 'bookkeeper'])('pages every scope of the %s', async (who) => {
    for (const categoryId of ['fuel', 'crew-wages', 'deck'])
      await fleet.put('budgets', { id: categoryId, categoryId, vesselId: fleet.vessels[0] });
    remote = await fleet.as(fleet[who]);
    const scopes = scopesFor(fleet[who]).filter(({ table }) => table !== 'pulses');
    const { results } = await receive(scopes);
    expect(results.filter(({ records }) => !records)).toEqual([]);
    for (const table of ['budgets', 'users']) {
      const index = scopes.findIndex((scope) => scope.table === table && scope.where);
      expect(results[index].records.length).toBeGreaterThan(1);
      expect(await pagesOf(scopes[index])).toEqual(results[index].records.map(({ id }) => [id]));
    }
  });

  test('streams an alert, and a pulse for an owner’s commit and for a command, and drops another’s scope', async () => {
    const heard = [];
    const listen = (scopes) =>
      remote.listen(scopes, Date.now(), {
        onRecords: (table, records) => heard.push(...records.map((record) => record.table ?? table)),
        onLive: () => heard.push('live'),
        onDrop: () => heard.push('dropped'),
      });
    const hears = (news) => expect.poll(() => heard.splice(0)).toContain(news);
    await setTimeout(20);
    const hangUp = listen(liveScopes(fleet.captain));
    await hears('live');
    await commit([creating('b')]).then(() => hears('expenses'));
    await run({
      name: 'save',
      input: { table: 'vessels', id: fleet.vessels[0], fields: { status: 'in_yard' } },
    });
    await hears('vessels');
    await fleet.put('alerts', { id: 'fire', vesselId: fleet.vessels[0] }).then(() => hears('alerts'));
    hangUp();
    await hears('dropped').finally(listen([scopeOf(1)]));
  });

  test('lets a handover lapse that arrives after its account changed hands, and tells only the giver', async () => {
    const { captain, bookkeeper, manager, vessels } = fleet;
    const cash = { vesselId: vessels[0], currency: 'EUR' };
    const count = { ...cash, cents: 100, date: '2026-01-05', countedAt: earlier, updatedAt: earlier };
    const handover = (id, from, to) => ({
      ...count,
      accountId: id,
      accountName: id,
      fromUserId: from.id,
      createdBy: from.id,
      toUserId: to.id,
    });
    const holders = { held: captain, coming: manager, taken: manager };
    for (const [id, holder] of Object.entries(holders))
      await fleet.put('moneyAccounts', { ...cash, id, holderId: holder.id });
    await fleet.put('counts', { id: 'unconfirmed', ...handover('coming', manager, captain) });
    const ids = Object.keys(holders);
    await commit(
      ids.map((id) => ({ table: 'counts', id, fields: handover(id, captain, bookkeeper), creates: true })),
    );

    const lapsed = () => Promise.all(ids.map(async (id) => Boolean((await read('counts', id)).lapsed)));
    await expect.poll(lapsed).toEqual([false, false, true]);
    expect(await read('notifications', `handover_taken_${captain.id}`)).toMatchObject({
      title: 'Your handover of taken has lapsed',
    });
    remote = await fleet.as(bookkeeper);
    const told = await Promise.all(ids.map((id) => read('notifications', `handover_${id}_${bookkeeper.id}`)));
    expect(told.map(Boolean)).toEqual([true, true, false]);
  });

  test('joins a file from pieces that overlap and come in any order, and then does not want it again', async () => {
    const file = { path: filePath('expenses', 'b', randomUUID(), 'pdf'), size: 9_000 };
    const send = (from, to) =>
      remote.call('uploadPiece', { ...file, from }, { file: bytesOf(file, from, to) });
    const ask = async () => (await remote.call('signUploads', { files: [file] })).results[0];
    expect((await ask()).missing).toEqual([[0, 9_000]]);
    await send(2_000, 5_000);
    await send(4_000, 9_000);
    expect((await ask()).missing).toEqual([[0, 2_000]]);
    expect([await send(0, 3_000), await ask()]).toMatchObject([{ stored: true }, { stored: true }]);
    await commit([creating('b', { receiptPath: file.path })]);
    expect((await remote.call('signDownload', { path: file.path })).size).toBe(9_000);
  });

  test('notes the oldest version among a user’s devices', async () => {
    async function oldestAfter(device) {
      await (device.version ? remote.call('receive', { device, reads: [] }) : remote.call('checkIn', device));
      return (await read('users', fleet.captain.id)).appVersion;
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
    await expect(receive([])).rejects.toThrow(NotSignedIn);
    expect(await fleet.call('hasSessionEnded', { userId: fleet.captain.id, signInsFrom: 0 })).toEqual({
      ended: true,
    });
  });

  test('tells a deactivated user so, and takes nothing from them', async () => {
    await fleet.put('users', { id: fleet.captain.id, active: false });
    expect(await receive([scopeOf(0)])).toMatchObject({
      user: { active: false },
      results: [{ refused: expect.any(String) }],
    });
    await expect(commit([creating('b')])).rejects.toThrow(Refusal);
    await expect(run(payment)).rejects.toMatchObject({ reason: { code: 'forbidden' } });
  });
});
