import { beforeEach, describe, expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '../../domain/dates.js';
import { filePath } from '../../domain/files.js';
import { sendInBackground } from '../../src/runtime/background.js';
import { airtimeOf, syncActions } from '../../src/services/sync.js';
import { pickedPhoto } from '../fakes/memoryDevice.js';
import { createMemoryFleet } from '../fakes/memoryFleet.js';
import { boardAs, expense, launch, pass, restart, runInFakeTime } from './harness.js';

runInFakeTime();

const FIRE = { id: 'fire', vesselId: 'halcyon', level: 'critical', text: 'Fire', raisedAt: 1 };

let server;
let captain;
beforeEach(async () => {
  server = createMemoryFleet();
  captain = await boardAs(server, 'captain');
  captain.link.requests = [];
});

const arrived = () => server.applied.map(({ id }) => id);
async function logWithFile(id, size) {
  const receiptPath = await captain.runtime.attach('expenses', id, pickedPhoto(size));
  await captain.runtime.save('expenses', expense({ id, receiptPath }));
}

test('the bytes left fall as a file goes, the time follows the link, and each month’s data is counted', async () => {
  captain.link.speed = 2;
  await logWithFile('a', 1_000_000);
  await pass(MINUTE);
  const { toSend, timeLeft } = airtimeOf(captain.runtime);
  expect(toSend).toBeCloseTo(800_000, -5);
  await pass(timeLeft * 0.7);
  expect(arrived()).toEqual([]);
  await pass(timeLeft * 0.6);
  expect(arrived()).toEqual(['a']);
  captain = await restart(captain);
  expect(airtimeOf(captain.runtime)).toMatchObject({
    toSend: 0,
    used: expect.closeTo(captain.link.bytes, -5),
  });
  captain.device.clockError = 20 * DAY;
  expect(airtimeOf(captain.runtime).used).toBe(0);
});

describe('saving airtime', () => {
  beforeEach(() => syncActions(captain.runtime).saveAirtime(true));

  test('makes one call in 15 minutes, which brings alerts and changes', async () => {
    server.put('alerts', FIRE);
    server.put('expenses', expense({ id: 'a' }));
    const held = () => ['alerts', 'expenses'].map((table) => captain.runtime.all(table).length);
    await pass(14 * MINUTE);
    expect(held()).toEqual([0, 0]);
    await pass(MINUTE);
    expect([held(), captain.link.requests.length]).toEqual([[1, 1], 1]);
  });

  test('sends a critical alert at once, and listens for its answer', async () => {
    await captain.runtime.save('alerts', FIRE);
    await pass(2 * MINUTE);
    server.put('alerts', { id: 'fire', state: 'acknowledged' });
    await pass(5_000);
    expect(captain.runtime.get('alerts', 'fire')).toMatchObject({ text: 'Fire', state: 'acknowledged' });
  });

  test('holds large files and fetching ahead until asked, in whichever tab, and holds the next again', async () => {
    const manual = filePath('procedures', 'fire', crypto.randomUUID(), 'pdf');
    server.bucket.set(manual, { size: 5_000 });
    server.put('procedures', { id: 'fire', vesselId: 'halcyon', attachments: [manual] });
    await pass(15 * MINUTE);
    expect(captain.badge()).toBe('On hold · 1 file');
    await logWithFile('survey', 2e6);
    await logWithFile('receipt', 40_000);
    await pass(HOUR);
    expect([arrived(), captain.badge()]).toEqual([['receipt'], 'On hold · 1 pending']);
    await expect(captain.runtime.flush('expenses')).rejects.toThrow('on hold');

    const second = await launch(captain.device);
    await pass(100);
    await syncActions(second.runtime).releaseFiles();
    captain = await restart(captain);
    await pass(MINUTE);
    expect([arrived().length, await captain.runtime.isFileHere(manual)]).toEqual([2, true]);
    await logWithFile('next', 2e6);
    await pass(MINUTE);
    expect(captain.badge()).toBe('On hold · 1 pending');
  });
});

describe('while a phone’s app is closed', () => {
  const runTask = () => Promise.all([sendInBackground(captain.device.services()), pass(10 * MINUTE)]);

  test('the background task spends nothing with nothing to send', async () => {
    captain.device.kill();
    await runTask();
    expect(captain.link.requests).toEqual([]);
  });

  test.each([
    ['gone', () => captain.device.kill()],
    ['still in memory', () => {}],
  ])(
    'and %s, work is sent once when the link returns, and a reminder stands until then',
    async (_, leave) => {
      const { device } = captain;
      device.link.set('down');
      await logWithFile('a', 300_000);
      expect(device.reminder).toMatchObject({ title: 'Your work has waited a day', delay: DAY });
      leave();
      device.clockError = 30 * HOUR;
      await runTask();
      expect(device.reminder).toMatchObject({ title: 'Your work has waited 2 days', delay: 18 * HOUR });

      device.link.set('up');
      await runTask();
      expect([arrived(), device.reminder]).toEqual([['a'], null]);
    },
  );
});
