import { expect, test } from 'vitest';
import { MINUTE } from '../../domain/dates.js';
import { createMemoryDevice } from '../fakes/memoryDevice.js';
import { createMemoryFleet } from '../fakes/memoryFleet.js';
// What version 1.0 leaves on a captain's phone. Never edit it: a new format gets a sample of its own.
import sample from './format-1.json';
import { expense, launch, pass, runInFakeTime } from './harness.js';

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
  expect([badge(), runtime.nameOf('vessels', 'halcyon'), runtime.locals.get('preference/currency')]).toEqual([
    'Offline · 3 pending',
    'Halcyon',
    'GBP',
  ]);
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
