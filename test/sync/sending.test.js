import { beforeEach, describe, expect, test, vi } from 'vitest';
import { DAY, MINUTE } from '../../domain/dates.js';
import { ServerFault } from '../../domain/faults.js';
import { countedCopy } from '../../domain/records.js';
import { refuseIf } from '../../domain/refusal.js';
import { pickedPhoto } from '../fakes/memoryDevice.js';
import { createMemoryFleet } from '../fakes/memoryFleet.js';
import { boardAs, expense, pass, runInFakeTime } from './harness.js';

runInFakeTime();

let server;
let captain;
beforeEach(async () => {
  server = createMemoryFleet();
  captain = await boardAs(server, 'captain');
});

const log = (id, fields) => captain.runtime.save('expenses', expense({ id, ...fields }));
const logWithPhoto = async (id, size) =>
  log(id, { receiptPath: await captain.runtime.attach('expenses', id, pickedPhoto(size)) });
const arrived = () => server.applied.map((write) => write.id);
const requests = (name) => captain.link.requests.filter((request) => request.name === name);

async function offline(work) {
  captain.device.connect('down');
  await pass(1_000);
  await work();
  captain.device.connect('up');
}

function loseNextReply(to) {
  captain.link.intercept = (name) => {
    if (name !== to) return undefined;
    captain.link.intercept = undefined;
    captain.link.set('down');
    return 'deaf';
  };
}

describe('a reply that is lost', () => {
  test('counts as success, and what someone changed meanwhile stays changed', async () => {
    const manager = await boardAs(server, 'manager');
    loseNextReply('commit');
    await offline(() => Promise.all([log('a'), log('b')]));
    await pass();
    await manager.runtime.command('recategorise', { expenseId: 'a', categoryId: 'deck' });
    await pass();
    expect(captain.badge()).toBe('Offline · 2 pending');

    captain.link.set('up');
    await pass(MINUTE);
    expect(captain.badge()).toBe('Up to date');
    expect(requests('commit')).toHaveLength(1);
    expect(server.get('expenses', 'a').categoryId).toBe('deck');
    expect(captain.runtime.get('expenses', 'a').categoryId).toBe('deck');
  });

  test('does not cover a newer copy that arrived while the device waited for it', async () => {
    captain.link.intercept = (name) => name === 'commit' && 'mute';
    await log('a');
    await pass();
    server.put('expenses', { id: 'a', categoryId: 'deck', updatedAt: Date.now() });
    await pass(2 * MINUTE);
    expect([captain.runtime.get('expenses', 'a').categoryId, captain.badge()]).toEqual([
      'deck',
      'Up to date',
    ]);
  });

  test('does not apply a command twice', async () => {
    loseNextReply('runCommands');
    await captain.runtime.save('vessels', { id: 'halcyon', status: 'at_anchor' });
    await pass();
    server.put('vessels', { id: 'halcyon', status: 'in_yard', updatedAt: Date.now() });
    captain.link.set('up');
    await pass(MINUTE);
    expect(captain.badge()).toBe('Up to date');
    expect(captain.runtime.get('vessels', 'halcyon').status).toBe('in_yard');
  });
});

describe('a link that gives no answer', () => {
  test.each(['down', 'silent'])('fails nothing in twelve days %s, and resumes unprompted', async (mode) => {
    captain.link.set(mode);
    await logWithPhoto('a');
    await log('b');
    await pass(12 * DAY);
    expect(captain.badge()).toBe('Offline · 2 pending');
    expect(captain.runtime.changes().map((change) => change.attempts)).toEqual([undefined, undefined]);

    captain.link.set('up');
    await pass(3 * MINUTE);
    expect(arrived().sort()).toEqual(['a', 'b']);
    expect(captain.badge()).toBe('Up to date');
  });

  test('gets a long queue through when only small requests survive', async () => {
    captain.link.intercept = (name, writes) => name === 'commit' && writes.length > 30 && 'silent';
    await offline(() => Promise.all(Array.from({ length: 200 }, (_, index) => log(`e${index}`))));
    await pass(30 * MINUTE);
    expect(arrived()).toHaveLength(200);
  });
});

describe('server errors', () => {
  const failOn = (wanted) => (name) => {
    if (name === wanted) throw new ServerFault();
  };

  test.each([
    ['commit', () => log('a')],
    ['runCommands', () => captain.runtime.save('vessels', { id: 'halcyon', status: 'in_port' })],
    ['upload', () => logWithPhoto('a')],
  ])('on %s back off at 5 s, 30 s and 2 min, fail on the tenth, and can be retried', async (name, save) => {
    captain.link.latency = 0;
    captain.link.intercept = failOn(name);
    await save();
    await pass(60 * MINUTE);
    const times = requests(name).map((request) => request.at);
    expect(times.slice(1).map((at, index) => (at - times[index]) / 1000)).toEqual([
      5,
      30,
      ...Array(7).fill(120),
    ]);
    expect(captain.badge()).toBe('1 failed');

    captain.link.intercept = undefined;
    await captain.runtime.retry(captain.failures()[0]);
    await pass(3 * MINUTE);
    expect(arrived()).toHaveLength(1);
    expect(captain.badge()).toBe('Up to date');
  });
});

test.each([
  [19, 55],
  [9, 100],
])('if the rules allow only %i changes in a commit, 500 still go within %i s', async (most, seconds) => {
  const ids = Array.from({ length: 500 }, (_, index) => `e${index}`);
  captain.link.intercept = (name, writes) => refuseIf(name === 'commit' && writes.length > most && 'Denied');
  await offline(() =>
    captain.runtime.together(({ save }) => ids.map((id) => save('expenses', expense({ id })))),
  );
  await pass(seconds * 1000);
  expect([arrived(), captain.badge()]).toEqual([ids, 'Up to date']);
  const refused = requests('commit').filter(({ args: [writes] }) => writes.length > most);
  expect(refused.length).toBeLessThanOrEqual(10);
});

describe('one stuck change', () => {
  test('among 500 lets the other 499 arrive in order', async () => {
    await log('old');
    await pass();
    const ids = Array.from({ length: 499 }, (_, index) => `e${index}`);
    await offline(async () => {
      server.put('expenses', { id: 'old', deletedAt: Date.now(), updatedAt: Date.now() });
      for (const id of ids) {
        if (id === 'e311') await captain.runtime.save('expenses', { id: 'old', note: 'Too late' });
        await log(id);
      }
    });
    await pass(2 * MINUTE);
    expect(arrived()).toEqual(['old', ...ids]);
    expect(captain.failures().map(({ failure }) => failure.message)).toEqual([
      'This record has been deleted.',
    ]);
    expect(requests('commit').length).toBeLessThan(35);
  });

  test('stays in view and out of the totals, and holds back later changes to its record', async () => {
    await offline(async () => {
      await log('a', { kind: 'invoice' });
      await captain.runtime.command('pay', {
        expenseId: 'a',
        paymentId: 'p',
        cents: 100,
        date: '2027-01-15',
      });
      server.put('users', { id: 'captain', role: 'crew', crewCanLogExpenses: true });
    });
    await pass();
    expect(captain.badge()).toBe('1 pending · 1 failed');
    expect(captain.failures()[0].failure.message).toBe(
      'Only a captain or manager can record invoices, wages and fees.',
    );
    expect(requests('runCommands')).toEqual([]);
    expect(captain.runtime.all('expenses').map((row) => [row.sync, countedCopy(row)])).toEqual([
      ['failed', undefined],
    ]);

    await captain.runtime.discard(captain.failures()[0]);
    expect(captain.runtime.all('expenses')).toEqual([]);
    expect(captain.badge()).toBe('Up to date');
  });

  test('with a large file that keeps breaking off holds up nothing else', async () => {
    captain.link.intercept = (name, _, file) => name === 'upload' && file.size > 1e6 && 'silent';
    for (const id of ['big1', 'big2', 'big3']) await logWithPhoto(id, 20e6);
    await logWithPhoto('small');
    await log('plain');
    await pass(10_000);
    expect(arrived().sort()).toEqual(['plain', 'small']);

    await pass(DAY);
    expect(captain.failures()).toEqual([]);
    captain.link.intercept = undefined;
    await pass(5 * MINUTE);
    expect(arrived()).toHaveLength(5);
  });
});

test('a critical alert goes ahead of the queue', async () => {
  await offline(async () => {
    await log('a');
    await captain.runtime.save('alerts', {
      id: 'fire',
      vesselId: 'halcyon',
      level: 'critical',
      text: 'Fire',
      raisedAt: Date.now(),
    });
  });
  await pass();
  expect(arrived()).toEqual(['fire', 'a']);
});

test('an export can wait for unsent changes, and hears if the link is down', async () => {
  await logWithPhoto('a');
  const [byThen] = await Promise.all([captain.runtime.flush().then(arrived), pass()]);
  expect(byThen).toEqual(['a']);
  captain.link.set('down');
  await log('b');
  await Promise.all([expect(captain.runtime.flush()).rejects.toThrow('No connection'), pass()]);
});

test('a file whose record has waited 45 days is sent again, in case the server has tidied it away', async () => {
  captain.link.intercept = (name) => name === 'commit' && (captain.link.set('silent'), 'down');
  await logWithPhoto('a');
  await pass();
  vi.setSystemTime(Date.now() + 46 * DAY);
  server.bucket.clear();
  captain.link.intercept = undefined;
  captain.link.set('up');
  await pass(5 * MINUTE);
  expect([requests('upload').length, server.applied]).toMatchObject([2, [{ hasFiles: true }]]);
});

test('files are signed in bulk and each arrives before its record', async () => {
  await offline(() => Promise.all(Array.from({ length: 20 }, (_, index) => logWithPhoto(`e${index}`))));
  await pass(MINUTE);
  expect(requests('signUploads')).toHaveLength(1);
  expect(server.applied.filter((write) => write.hasFiles)).toHaveLength(20);
});

describe('superseded unsent changes', () => {
  test('collapse into one, without the photo that was replaced', async () => {
    await offline(async () => {
      await logWithPhoto('a', 111);
      await captain.runtime.save('expenses', { id: 'a', cents: 300, note: 'First' });
      await logWithPhoto('a', 222);
      await captain.runtime.save('expenses', { id: 'a', cents: 400, note: '' });
      expect(captain.badge()).toBe('Offline · 1 pending');
    });
    await pass();
    expect(server.applied).toMatchObject([{ id: 'a', fields: { cents: 400 } }]);
    expect(server.applied[0].fields).not.toHaveProperty('note');
    expect([...server.bucket.values()]).toEqual([{ size: 222 }]);
  });

  test('keep only the newest position', async () => {
    await offline(async () => {
      for (const lat of [1, 2, 3]) {
        await captain.runtime.command('reportPosition', { vesselId: 'halcyon', lat, lon: 0, at: Date.now() });
        await pass(15 * MINUTE);
      }
    });
    await pass();
    expect(server.applied).toMatchObject([{ fields: { lastLat: 3 } }]);
  });
});
