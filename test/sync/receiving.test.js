import { beforeEach, describe, expect, test } from 'vitest';
import { DAY, MINUTE, monthsEnding } from '../../domain/dates.js';
import { createMemoryDevice, pickedPhoto } from '../fakes/memoryDevice.js';
import { createMemoryFleet } from '../fakes/memoryFleet.js';
import { boardAs, expense, launch, pass, restart, runInFakeTime } from './harness.js';

runInFakeTime();

let server;
beforeEach(() => {
  server = createMemoryFleet();
});

const entry = (id, fields) => expense({ id, createdBy: 'manager', updatedAt: 1, ...fields });
const entries = (count, prefix, fields) =>
  Array.from({ length: count }, (_, index) => entry(`${prefix}${index}`, fields));
const ids = (app, table) =>
  app.runtime
    .all(table)
    .map(({ id }) => id)
    .sort();
const filesOn = ({ device }, userId) => [...device.disk.get(`middlewatch-files-${userId}`).keys()];
const readsBy = ({ link }) => link.requests.flatMap(({ args }) => args[0].reads ?? []);

async function awayWhile(app, change) {
  app.device.connect('down');
  await pass(10 * MINUTE);
  change();
  await pass(10 * MINUTE);
  app.device.connect('up');
  await pass();
}

test('many records with one syncedAt are all received, and no stored value passes 1 MB', async () => {
  server.put('expenses', entries(2500, 'old', { note: '€'.repeat(400) }), Date.now() - DAY);
  const captain = await boardAs(server, 'captain');
  await awayWhile(captain, () => server.put('expenses', entries(1500, 'new')));
  captain.link.set('down');
  expect((await restart(captain)).runtime.all('expenses')).toHaveLength(4000);
  const sizes = [...captain.device.disk.get('middlewatch-cache-captain').values()].map((text) =>
    Buffer.byteLength(text),
  );
  expect(Math.max(...sizes)).toBeLessThan(1_000_000);
});

test('a commit that lands minutes behind its syncedAt is received', async () => {
  const captain = await boardAs(server, 'captain');
  const beforeLastSync = Date.now() - 4 * MINUTE;
  await awayWhile(captain, () => server.put('expenses', entry('late'), beforeLastSync));
  expect(ids(captain, 'expenses')).toEqual(['late']);
});

test('an edit that lands after a payment, with an earlier syncedAt, is kept', async () => {
  server.put('expenses', entry('a'));
  const captain = await boardAs(server, 'captain');
  server.put('expenses', { id: 'a', cents: 1, updatedAt: 2 }, server.get('expenses', 'a').syncedAt - 5);
  await pass();
  expect(captain.runtime.get('expenses', 'a').cents).toBe(1);
});

test('a stream that stalls while calls still work is noticed, and nothing is skipped', async () => {
  const captain = await boardAs(server, 'captain');
  captain.link.streamStalled = true;
  server.put('expenses', entry('unseen'));
  await pass(15 * MINUTE);
  expect([ids(captain, 'expenses'), captain.badge()]).toEqual([['unseen'], 'Up to date']);
  server.put('expenses', entry('next'));
  await pass(5_000);
  expect(ids(captain, 'expenses')).toEqual(['next', 'unseen']);
});

test('a new device gets this month first, then the last 13, and older ones when asked', async () => {
  const months = monthsEnding('2027-02', 16);
  server.put(
    'expenses',
    months.map((month) => entry(month, { date: `${month}-01` })),
    Date.now() - DAY,
  );
  const captain = await launch(createMemoryDevice(server, { latency: 350 }));
  await captain.signIn('captain');
  const missing = () => captain.runtime.missingMonths('expenses', months);
  while (missing().includes('2027-01')) await pass(100);
  expect([ids(captain, 'expenses'), captain.badge()]).toEqual([['2027-01', '2027-02'], 'Syncing']);

  await pass();
  expect([missing(), captain.badge()]).toEqual([['2025-11', '2025-12'], 'Up to date']);
  captain.runtime.askForMonths('expenses', ['2025-11']);
  await pass();
  expect(ids(captain, 'expenses')).toEqual(months.filter((month) => month !== '2025-12'));
});

test('a new device gets what is unpaid however old it is, and hears when it is paid', async () => {
  const old = (id, fields) => entry(id, { kind: 'invoice', date: '2024-07-01', ...fields });
  const payments = { p: { cents: 25_000, date: '2024-08-01' } };
  server.put('expenses', [old('unpaid'), old('paid', { payments }), old('other', { vesselId: 'tern' })], 1);
  const captain = await boardAs(server, 'captain');
  expect([ids(captain, 'expenses'), captain.runtime.hasOlder('expenses')]).toEqual([['unpaid'], true]);
  const timesAsked = () => readsBy(captain).filter(({ keptOnly }) => keptOnly).length;
  const asked = timesAsked();
  expect(asked).toBeGreaterThan(0);
  await awayWhile(captain, () => server.put('expenses', { id: 'unpaid', payments }));
  expect(captain.runtime.get('expenses', 'unpaid').payments).toEqual(payments);
  expect(timesAsked()).toBe(asked);
});

test('a change shows within seconds, by a read of its table alone that brings nothing twice', async () => {
  const captain = await boardAs(server, 'captain');
  server.put('expenses', entries(500, 'earlier'));
  await pass();
  Object.assign(captain.link, { requests: [], bytes: 0 });
  server.put('expenses', entry('elsewhere', { vesselId: 'tern' }));
  await pass();
  server.put('expenses', entry('new'));
  await pass(3_000);
  expect(captain.runtime.get('expenses', 'new')).toBeDefined();
  expect(new Set(readsBy(captain).map(({ table }) => table))).toEqual(new Set(['expenses', 'pulses']));
  expect(captain.link.bytes).toBeLessThan(2_500);
});

test('the app opens with this month alone, and says that the others are missing until it has read them', async () => {
  server.put('expenses', [entry('new'), entry('old', { date: '2026-12-01', createdBy: 'captain' })]);
  const { device } = await boardAs(server, 'captain');
  device.link.set('down');
  device.paintTime = 100;
  const { runtime } = await restart({ device });
  const state = () => [
    runtime.all('expenses').length,
    runtime.missingMonths('expenses', ['2026-12', '2027-01']),
    runtime.hasOlder('expenses'),
  ];
  expect(state()).toEqual([1, ['2026-12'], false]);
  await Promise.all([runtime.save('expenses', { id: 'old', note: 'Tender' }), pass(100)]);
  expect([...state(), runtime.get('expenses', 'old').cents]).toEqual([2, [], true, 25_000]);
});

test('records from a later version are skipped but kept, and the device says that it needs an update', async () => {
  const captain = await boardAs(server, 'captain');
  expect(captain.runtime.needsUpdate()).toBe(false);
  server.put('fxRates', {
    id: 'rate',
    month: '2027-01',
    currency: 'Doubloon',
    baseCurrency: 'EUR',
    toBase: 1,
  });
  server.put('expenses', [entry('odd', { kind: 'barter' }), entry('known', { colour: 'blue' })]);
  await pass();
  expect([ids(captain, 'fxRates'), ids(captain, 'expenses'), captain.runtime.needsUpdate()]).toEqual([
    [],
    ['known'],
    true,
  ]);
  expect([...captain.device.disk.get('middlewatch-cache-captain').values()].join()).toContain('barter');
});

test('a receipt downloads when opened and then stays', async () => {
  const [captain, manager] = [await boardAs(server, 'captain'), await boardAs(server, 'manager')];
  const receiptPath = await captain.runtime.attach('expenses', 'a', pickedPhoto());
  await captain.runtime.save('expenses', expense({ id: 'a', receiptPath }));
  await pass();
  expect(filesOn(manager, 'manager')).toEqual([]);
  const [uri] = await Promise.all([manager.runtime.openFile(receiptPath), pass()]);
  manager.link.set('down');
  const reopened = await restart(manager);
  await pass(MINUTE);
  expect(await reopened.runtime.openFile(receiptPath)).toBe(uri);
});

describe('what leaves a user’s scope leaves their device', () => {
  test('a vessel, with its files, while unsent work for it is still delivered', async () => {
    const captain = await boardAs(server, 'captain');
    const receiptPath = await captain.runtime.attach('expenses', 'a', pickedPhoto());
    await captain.runtime.save('expenses', expense({ id: 'a', receiptPath }));
    await pass();
    await awayWhile(captain, () => {
      captain.runtime.save('expenses', expense({ id: 'lastWeek', date: '2027-01-08' }));
      const formerVessels = {
        halcyon: { from: '2026-01-01', to: '2027-01-14', until: Date.now() + 59 * DAY },
      };
      server.put('users', { id: 'captain', vesselIds: ['tern'], formerVessels });
    });
    expect(server.get('expenses', 'lastWeek')).toBeDefined();
    expect([ids(captain, 'vessels'), ids(captain, 'expenses'), filesOn(captain, 'captain')]).toEqual([
      ['tern'],
      [],
      [],
    ]);
    expect(captain.badge()).toBe('Up to date');
  });

  test('the file of a record that was deleted', async () => {
    const captain = await boardAs(server, 'captain');
    const receiptPath = await captain.runtime.attach('expenses', 'a', pickedPhoto());
    await captain.runtime.save('expenses', expense({ id: 'a', receiptPath }));
    await pass(MINUTE);
    expect(filesOn(captain, 'captain')).toHaveLength(1);
    server.put('expenses', { id: 'a', deletedAt: Date.now(), updatedAt: Date.now() });
    await pass();
    expect(filesOn(captain, 'captain')).toEqual([]);
  });

  test('the spending, when a captain becomes crew while listening', async () => {
    server.put('expenses', entry('wage', { kind: 'wage' }));
    const captain = await boardAs(server, 'captain');
    server.put('users', { id: 'captain', role: 'crew' });
    await pass();
    expect([...captain.device.disk.get('middlewatch-cache-captain').values()].join()).not.toContain('wage');
    expect(captain.badge()).toBe('Up to date');
  });

  test('a document whose access was withdrawn', async () => {
    const paper = (id) => ({ id, vesselId: 'halcyon', visibility: 'list', allowedUserIds: ['chef'] });
    server.put('documents', [paper('kept'), paper('withdrawn')]);
    const chef = await boardAs(server, 'chef');
    await awayWhile(chef, () => {
      server.put('documents', { id: 'withdrawn', allowedUserIds: [] });
      server.put('vessels', { id: 'halcyon', documentAccessVersion: 1 });
    });
    expect(ids(chef, 'documents')).toEqual(['kept']);
  });

  test('a leaver’s certificates and the drafts about them, once they are no longer listed', async () => {
    server.put(
      'certificates',
      ['chef', 'deckhand'].map((id) => ({ id, userId: id, vesselIds: ['halcyon'] })),
    );
    const captain = await boardAs(server, 'captain');
    const { locals } = captain.runtime;
    for (const userId of ['chef', 'captain'])
      await locals.set(`draft/personalDetails/${userId}`, { typed: { userId } });
    const held = () => [ids(captain, 'users'), ids(captain, 'certificates'), locals.entries('draft/').length];
    const list = (alsoListedOn, rosterVersion) => () => {
      server.put('users', { id: 'chef', vesselIds: [], alsoListedOn });
      server.put('vessels', { id: 'halcyon', rosterVersion });
    };
    await awayWhile(captain, list(['halcyon'], 1));
    expect(held()).toEqual([['captain', 'chef', 'deckhand'], ['chef', 'deckhand'], 2]);
    server.put('certificates', { id: 'chef', vesselIds: [] });
    await awayWhile(captain, list([], 2));
    expect(held()).toEqual([['captain', 'deckhand'], ['deckhand'], 1]);
  });

  test('an entry that is turned into a wage, from someone who keeps the books', async () => {
    server.put('users', { id: 'chef', keepsBooks: true });
    server.put('expenses', [entry('fee'), entry('fuel'), entry('wage', { kind: 'wage' })]);
    const chef = await boardAs(server, 'chef');
    expect(ids(chef, 'expenses')).toEqual(['fee', 'fuel']);
    server.put('expenses', { id: 'fee', kind: 'wage' });
    server.put('vessels', { id: 'halcyon', departed: { fee: server.get('expenses', 'fee').syncedAt } });
    await pass();
    expect(ids(chef, 'expenses')).toEqual(['fuel']);
  });
});

test('the later of two commits in one millisecond is kept', async () => {
  const captain = await boardAs(server, 'captain');
  const syncedAt = Date.now();
  for (const note of ['First', 'Second']) {
    server.put('expenses', entry('a', { note }), syncedAt);
    await pass();
    expect(captain.runtime.get('expenses', 'a')).toMatchObject({ note, syncedAt });
  }
});
