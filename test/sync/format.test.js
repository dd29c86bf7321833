import { expect, test, vi } from 'vitest';
import { MINUTE, monthOf } from '../../domain/dates.js';
import { rateBook } from '../../domain/finance/rates.js';
import { settlementOf } from '../../domain/finance/totals.js';
import { readableBy } from '../../domain/policy.js';
import { scopeKey } from '../../src/offline/progress.js';
import { createMemoryDevice } from '../fakes/memoryDevice.js';
import { createMemoryFleet } from '../fakes/memoryFleet.js';
// What version 1.0 stores, on the server and on a captain's phone. Never edit these: a new format gets its own.
import { createMemoryServer } from '../fakes/memoryServer.js';
import fleet from './format-1-fleet.json';
import troubled from './format-1-queue.json';
import sample from './format-1.json';
import { boardAs, expense, launch, pass, restart, runInFakeTime } from './harness.js';

runInFakeTime();

function deviceHolding(disk, server) {
  const device = createMemoryDevice(server);
  for (const [area, values] of Object.entries(disk)) {
    const asStored = ([key, value]) => [key, area.includes('-files-') ? value : JSON.stringify(value)];
    device.disk.set(area, new Map(Object.entries(values).map(asStored)));
  }
  device.auth.become('captain');
  device.link.set('down');
  return device;
}

test('a device that holds format 1 opens whole, delivers its queue and fetches nothing again', async () => {
  const server = createMemoryFleet();
  server.put(
    'expenses',
    expense({ id: 'berth', kind: 'invoice', note: 'Berth', createdBy: 'captain', updatedAt: 1 }),
    1,
  );
  const device = deviceHolding(sample, server);

  const { runtime, badge } = await launch(device);
  await pass(MINUTE);
  expect([badge(), runtime.names()('vessels', 'halcyon'), runtime.locals.get('preference/currency')]).toEqual(
    ['Offline · 3 pending', 'Halcyon', 'GBP'],
  );
  expect(runtime.missingMonths('expenses', ['2026-06', '2027-01'])).toEqual([]);

  device.connect('up');
  await pass();
  expect(server.applied.find(({ id }) => id === 'fuel')).toMatchObject({
    hasFiles: true,
    fields: { cents: 25_000 },
  });
  expect(server.get('expenses', 'berth')).toMatchObject({
    cents: 100_000,
    payments: { deposit: { cents: 40_000 } },
  });
  expect(server.get('expenses', 'berth')).not.toHaveProperty('note');
  const { progress } = sample['middlewatch-cache-captain'].cache;
  const reads = device.link.requests.flatMap(({ args }) => args[0].reads ?? []);
  expect(reads.filter((read) => progress[scopeKey(read)] && !read.since && !read.keptOnly)).toEqual([]);
});

test.each(Array.from({ length: 20 }, (_, step) => 21 + step * 2))(
  'a queue of format 1 with failures and conflicts carries on whole, if killed at step %i too',
  async (fuse) => {
    vi.setSystemTime(troubled.savedAt);
    const server = createMemoryFleet();
    for (const [table, records] of Object.entries(troubled.records)) server.put(table, records);
    for (const sequence of [1, 2]) server.commit('captain', [], { ...troubled.lastCommit, sequence });
    server.put('expenses', { id: 'raised', currency: 'GBP', updatedAt: 2 });
    server.put('vessels', { id: 'halcyon', flag: 'Malta', updatedAt: Date.now() });
    const device = Object.assign(deviceHolding(troubled.device, server), { fuse });
    const app = await restart(await launch(device));
    device.connect('up');
    await pass(MINUTE);

    expect(app.failures()).toMatchObject([{ failure: { code: 'locked' }, title: 'Hours of rest · 10 Jan' }]);
    expect(app.notices().map(({ lostEdit }) => lostEdit.values)).toEqual(
      expect.arrayContaining([
        { cents: 11_000, currency: 'EUR' },
        { cents: 25_000, currency: 'GBP' },
        { note: 'Tender' },
      ]),
    );
    expect(server.applied.filter(({ table }) => table === 'expenses').map(({ id }) => id)).toEqual([
      'raised',
      'yard',
    ]);
    expect(server.get('expenses', 'raised')).toMatchObject({ cents: 58_500, currency: 'EUR' });
    expect(server.get('expenses', 'yard').payments.yard.cents).toBe(40_000);
    expect(server.get('documents', 'plan').allowedUserIds).toEqual(['deckhand']);
    expect(server.applied.filter(({ id }) => id === 'wages')).toMatchObject([
      { fields: { visibility: 'list' } },
    ]);
    expect(server.get('vessels', 'halcyon')).toMatchObject({ status: 'at_anchor', flag: 'Malta' });
    const { receiptPath } = app.runtime.locals.get('draft/entry').typed;
    expect(await app.runtime.openFile(receiptPath)).toMatch(/jpg$/);
  },
);

test('a fleet stored in format 1 opens with every record and the same totals', async () => {
  const server = createMemoryServer();
  for (const [table, records] of Object.entries(fleet.records)) server.put(table, records, 1);
  const { runtime, badge } = await boardAs(server, 'marta');
  runtime.askForMonths('expenses', Object.keys(fleet.totals.byMonth));
  await pass();
  expect(badge()).toBe('Up to date');

  const held = (table) => runtime.groups(table).flatMap((group) => group.records);
  // The server's notes of check-ins are nobody's records, and only version 1.0 asks for them.
  for (const table of Object.keys(fleet.records).filter((name) => name !== 'checkIns')) {
    const readable = server.all(table).filter(readableBy(runtime.user(), table));
    expect(readable, table).not.toEqual([]);
    expect(new Set(held(table)), table).toEqual(new Set(readable));
  }

  const rates = rateBook(runtime.all('fxRates'), 'EUR');
  function totalsBy(keyOf) {
    const sums = (key) => {
      const entries = held('expenses').filter((entry) => keyOf(entry) === key);
      const { total, unpaid } = settlementOf(entries, rates, '2027-01-15');
      return {
        ...total.cents,
        inBase: total.converted,
        unpaid: unpaid.converted,
        ratesMissing: total.gaps.length,
      };
    };
    return Object.fromEntries(held('expenses').map((entry) => [keyOf(entry), sums(keyOf(entry))]));
  }
  expect({
    byMonth: totalsBy((entry) => monthOf(entry.date)),
    byVessel: totalsBy((entry) => entry.vesselId),
    byCategory: totalsBy((entry) => entry.categoryId),
  }).toEqual(fleet.totals);
});
