import { expect, test } from 'vitest';
import { MINUTE, monthOf } from '../../domain/dates.js';
import { rateBook } from '../../domain/finance/rates.js';
import { settlementOf } from '../../domain/finance/totals.js';
import { readableBy } from '../../domain/policy.js';
import { createMemoryDevice } from '../fakes/memoryDevice.js';
import { createMemoryFleet } from '../fakes/memoryFleet.js';
// What version 1.0 stores, on the server and on a captain's phone. Never edit these: a new format gets its own.
import { createMemoryServer } from '../fakes/memoryServer.js';
import fleet from './format-1-fleet.json';
import sample from './format-1.json';
import { boardAs, expense, launch, pass, runInFakeTime } from './harness.js';

runInFakeTime();

test('a device that holds format 1 opens whole and delivers its queue', async () => {
  const server = createMemoryFleet();
  server.put(
    'expenses',
    expense({ id: 'berth', kind: 'invoice', note: 'Berth', createdBy: 'captain', updatedAt: 1 }),
    1,
  );
  const device = createMemoryDevice(server);
  for (const [area, values] of Object.entries(sample)) {
    const asStored = ([key, value]) => [key, area.includes('-files-') ? value : JSON.stringify(value)];
    device.disk.set(area, new Map(Object.entries(values).map(asStored)));
  }
  device.auth.become('captain');
  device.link.set('down');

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
});

test('a fleet stored in format 1 opens with every record and the same totals', async () => {
  const server = createMemoryServer();
  for (const [table, records] of Object.entries(fleet.records)) server.put(table, records, 1);
  const { runtime, badge } = await boardAs(server, 'marta');
  runtime.askForMonths('expenses', Object.keys(fleet.totals.byMonth));
  await pass();
  expect(badge()).toBe('Up to date');

  const held = (table) => runtime.groups(table).flatMap((group) => group.records);
  for (const table of Object.keys(fleet.records)) {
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
