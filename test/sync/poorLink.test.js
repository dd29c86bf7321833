import fc from 'fast-check';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { HOUR, MINUTE } from '../../domain/dates.js';
import { filePath } from '../../domain/files.js';
import { pickedPhoto } from '../fakes/memoryDevice.js';
import { createMemoryFleet } from '../fakes/memoryFleet.js';
import { boardAs, expense, pass, restart, runInFakeTime, START } from './harness.js';

const numRuns = Number(process.env.SYNC_HISTORIES ?? 100) / 5;
const seed = Number(process.env.SYNC_SEED ?? 2027);
const THIN = { latency: 500, speed: 2.75 };

runInFakeTime();

let server;
let captain;
async function board() {
  server = createMemoryFleet();
  captain = await boardAs(server, 'captain');
  captain.device.connect('down');
  await pass(MINUTE);
  captain.link.requests = [];
}
beforeEach(board);

const named = (count, prefix) => Array.from({ length: count }, (_, index) => `${prefix}${index}`);
const requests = (name) => captain.link.requests.filter((request) => request.name === name);
const logAll = (ids, fields) =>
  captain.runtime.together(({ save }) => ids.map((id) => save('expenses', expense({ id, ...fields }))));
const logWithFile = async (id, size) =>
  logAll([id], { receiptPath: await captain.runtime.attach('expenses', id, pickedPhoto(size)) });
const putAll = (ids, createdBy) =>
  server.put(
    'expenses',
    ids.map((id) => expense({ id, kind: 'invoice', createdBy, updatedAt: 1 })),
  );

function addManual(size, pause = 500) {
  const path = filePath('procedures', 'fire', crypto.randomUUID(), 'pdf');
  server.bucket.set(path, { size, pieces: 20, pause });
  server.put('procedures', { id: 'fire', vesselId: 'halcyon', attachments: [path], updatedAt: 1 });
  return path;
}

function connect(shape) {
  Object.assign(captain.link, shape, { bytes: 0 });
  captain.device.connect('up');
}

async function untilUpToDate({ restartEvery = Infinity } = {}) {
  const deadline = Date.now() + 2 * HOUR;
  for (let turn = 1; captain.badge() !== 'Up to date'; turn += 1) {
    expect(Date.now(), `still "${captain.badge()}"`).toBeLessThan(deadline);
    await pass(5_000);
    if (turn % restartEvery === 0) captain = await restart(captain);
  }
}

test(
  `on ${numRuns} links that carry only so many bytes between drops, all gets through with bounded waste`,
  async () => {
    const work = fc.record({
      entries: fc.nat(150),
      files: fc.array(fc.integer({ min: 1, max: 400_000 }), { maxLength: 4 }),
      incoming: fc.nat(1500),
      manual: fc.integer({ min: 1, max: 400_000 }),
    });
    const links = fc.record({
      bytesBetweenDrops: fc.integer({ min: 20, max: 300 }).map((kilobytes) => kilobytes * 1000),
      speed: fc.constantFrom(0.5, 2.75, 32, 1000),
      latency: fc.constantFrom(20, 500, 1200),
    });

    async function bytesFor({ entries, files, incoming, manual }, shape, restartEvery) {
      vi.clearAllTimers();
      vi.setSystemTime(START);
      await board();
      await logAll(named(entries, 'own'));
      for (const [index, size] of files.entries()) await logWithFile(`file${index}`, size);
      putAll(named(incoming, 'other'), 'manager');
      const path = addManual(manual);
      connect(shape);
      await untilUpToDate({ restartEvery });
      expect(server.applied.map(({ hasFiles }) => hasFiles)).toEqual(
        Array(entries + files.length).fill(true),
      );
      expect(captain.runtime.all('expenses')).toHaveLength(entries + files.length + incoming);
      expect(await captain.runtime.isFileHere(path)).toBe(true);
      return captain.link.bytes;
    }

    const holds = fc.asyncProperty(
      work,
      links,
      fc.constantFrom(Infinity, 60),
      async (load, shape, restartEvery) => {
        const needed = await bytesFor(load, {});
        const spent = await bytesFor(load, shape, restartEvery);
        // Each drop costs what was under way and a check-in. The first may cost all that came before it.
        const { bytesBetweenDrops: run } = shape;
        expect(spent).toBeLessThan(needed * (1.5 + 60_000 / run) + run);
      },
    );
    await fc.assert(holds, { numRuns, seed, endOnFailure: !process.env.SYNC_SEED });
  },
  60_000 + numRuns * 3_000,
);

describe('progress outlasts a restart', () => {
  test.each([
    ['of an upload', 720_000, () => logWithFile('a', 600_000)],
    ['of a download', 720_000, () => addManual(600_000, 9_000)],
    ['of a catch-up', 520_000, () => putAll(named(12_000, 'other'), 'manager')],
  ])('%s', async (_, mostBytes, arrange) => {
    await arrange();
    connect(THIN);
    await pass(90_000);
    expect([captain.badge(), captain.link.bytes > 150_000]).toEqual([
      expect.stringMatching(/^Syncing/),
      true,
    ]);
    captain = await restart(captain);
    await untilUpToDate();
    expect(captain.link.bytes).toBeLessThan(mostBytes);
  });
});

test('a file whose reply was lost is not sent again', async () => {
  await logWithFile('a', 9_000);
  connect({ intercept: (name) => name === 'upload' && 'deaf' });
  await untilUpToDate();
  expect(requests('upload')).toHaveLength(1);
});

test('a critical alert stops the batch and the file that are under way, and they then carry on', async () => {
  await logAll(named(500, 'own'));
  await logWithFile('manual', 300_000);
  connect(THIN);
  await pass(6_000);
  const underWay = [...requests('commit'), requests('upload').at(-1)];
  const alert = { id: 'fire', vesselId: 'halcyon', level: 'critical', text: 'Fire', raisedAt: Date.now() };
  await captain.runtime.save('alerts', alert);
  await pass(1_500);
  expect(server.applied).toMatchObject([{ id: 'fire' }]);
  expect(underWay.map(({ signal }) => signal.aborted)).toEqual([true, true]);
  await untilUpToDate();
  expect(server.applied).toHaveLength(502);
});

test('the badge tells of a silent link within 20 s, and what is under way outlasts a stall of 70 s', async () => {
  connect();
  await pass();
  captain.link.latency = 70_000;
  await logAll(['a']);
  await pass(20_000);
  expect(captain.badge()).toBe('Nothing getting through');
  captain.link.latency = 350;
  await pass(MINUTE);
  expect([captain.badge(), requests('commit').length]).toEqual(['Up to date', 1]);
});

describe('nothing is sent for want of knowing better', () => {
  async function holding(ids) {
    putAll(ids, 'captain');
    connect();
    await pass();
    captain.device.connect('down');
    await pass();
  }
  const editAll = (ids, note) =>
    captain.runtime.together(({ save }) => ids.map((id) => save('expenses', { id, note })));

  test('by someone who has lost their vessel, not even at Retry, and all goes when they have it back', async () => {
    await holding(named(100, 'old'));
    await Promise.all([editAll(named(100, 'old'), 'Tender'), logAll(named(99, 'new')), logWithFile('a')]);
    server.put('users', { id: 'captain', vesselIds: [] });
    connect();
    await pass();
    await captain.runtime.retry(...captain.failures());
    await pass();
    expect([captain.badge(), requests('commit'), requests('signUploads')]).toEqual(['200 failed', [], []]);

    server.put('users', { id: 'captain', vesselIds: ['halcyon'] });
    await untilUpToDate();
    expect(server.applied).toHaveLength(200);
  });

  test('by someone whose entries were changed meanwhile', async () => {
    const ids = named(200, 'old');
    await holding(ids);
    await editAll(ids, 'Tender');
    server.put(
      'expenses',
      ids.map((id) => ({ id, categoryId: 'deck', updatedAt: 2 })),
    );
    connect();
    await untilUpToDate();
    expect(requests('commit').flatMap(({ args: [writes] }) => writes)).toHaveLength(200);
  });

  test('in a request for each of many invoices, payments and edits that alternate', async () => {
    for (const id of named(30, 'own')) {
      await logAll([id], { kind: 'invoice' });
      for (const paymentId of ['p', 'q'])
        await captain.runtime.command('pay', { expenseId: id, paymentId, cents: 100, date: '2027-01-15' });
      await editAll([id], 'Paid');
    }
    connect();
    await untilUpToDate();
    expect([requests('commit').length <= 4, requests('runCommands').length]).toEqual([true, 1]);
    for (const entry of server.all('expenses'))
      expect([entry.note, Object.keys(entry.payments)]).toEqual(['Paid', ['p', 'q']]);
  });
});

test('a download outlasts stalls of 70 s in one request', async () => {
  const receiptPath = `expenses/a/${crypto.randomUUID()}.pdf`;
  server.bucket.set(receiptPath, { size: 30_000, pieces: 3, pause: 70_000 });
  server.put('expenses', expense({ id: 'a', createdBy: 'manager', receiptPath }));
  connect();
  await pass();
  await Promise.all([captain.runtime.openFile(receiptPath), pass(4 * MINUTE)]);
  expect([await captain.runtime.isFileHere(receiptPath), requests('download').length]).toEqual([true, 1]);
});
