import { beforeEach, describe, expect, test } from 'vitest';
import { DAY, MINUTE } from '../../domain/dates.js';
import { countedCopy } from '../../domain/records.js';
import { replacedEdits, syncActions } from '../../src/services/sync.js';
import { createMemoryFleet } from '../fakes/memoryFleet.js';
import { boardAs, expense, pass, restart, runInFakeTime } from './harness.js';

runInFakeTime();

let server;
let phone;
let tablet;
beforeEach(async () => {
  server = createMemoryFleet();
  server.put('expenses', expense({ id: 'a', createdBy: 'captain', updatedAt: Date.now() - MINUTE }));
  phone = await boardAs(server, 'captain');
  tablet = await boardAs(server, 'captain');
});

const edit = (app, fields) => app.runtime.save('expenses', { id: 'a', ...fields });
const shown = (app, id = 'a') => app.runtime.get('expenses', id);

describe('while a change is under way', () => {
  test('a second edit arrives after it', async () => {
    await edit(phone, { cents: 100 });
    await pass(100);
    await edit(phone, { cents: 200 });
    await pass();
    expect(server.applied.map(({ fields }) => fields.cents)).toEqual([100, 200]);
  });

  test('the row stays if the link dies just after the acknowledgement', async () => {
    phone.link.streamStalled = true;
    await phone.runtime.save('expenses', expense({ id: 'b' }));
    await pass(800);
    phone.link.set('down');
    expect(phone.runtime.changes()).toEqual([]);
    expect(shown(await restart(phone), 'b')).toMatchObject({ cents: 25_000 });
  });

  test('the echo of a new entry does not undo its deletion', async () => {
    await phone.runtime.save('expenses', expense({ id: 'b' }));
    await pass(100);
    await phone.runtime.remove('expenses', 'b');
    for (let tick = 0; tick < 100; tick += 1) {
      await pass(50);
      expect(shown(phone, 'b').deletedAt).toBeDefined();
    }
    expect(server.get('expenses', 'b').deletedAt).toBeDefined();
  });
});

test('an edit carries only the fields that the form changed', async () => {
  const opened = shown(phone);
  await tablet.runtime.command('recategorise', { expenseId: 'a', categoryId: 'deck' });
  await pass();
  await phone.runtime.save('expenses', { ...opened, note: ' Tender ' }, opened);
  await pass();
  expect(server.applied.at(-1).fields).toMatchObject({ note: 'Tender' });
  expect(server.get('expenses', 'a').categoryId).toBe('deck');
});

describe('two devices edit one record', () => {
  async function crossEdits(losing = { cents: 100 }) {
    phone.device.connect('down');
    await edit(phone, losing);
    await pass(MINUTE);
    await edit(tablet, { cents: 200 });
    await pass();
    phone.device.connect('up');
    await pass();
    return phone.failures()[0];
  }

  test('the later wins, and the loser sees both values', async () => {
    const lost = await crossEdits();
    expect(server.get('expenses', 'a').cents).toBe(200);
    expect(syncActions(phone.runtime).compare(lost)).toEqual([
      { label: 'Amount', mine: '€1.00', theirs: '€2.00' },
    ]);
    expect(shown(phone)).toMatchObject({ cents: 100, sync: 'failed' });
    expect(countedCopy(shown(phone)).cents).toBe(200);
  });

  test('the loser is told even if their edit had arrived first', async () => {
    tablet.device.connect('down');
    await edit(phone, { cents: 100 });
    await pass();
    await edit(tablet, { cents: 200 });
    tablet.device.connect('up');
    await pass();
    const { compare, dismiss } = syncActions(phone.runtime);
    expect([shown(phone).cents, phone.badge()]).toEqual([200, 'Up to date']);
    expect(replacedEdits(phone.runtime).map(compare)).toEqual([
      [{ label: 'Amount', mine: '€1.00', theirs: '€2.00' }],
    ]);
    await dismiss(replacedEdits(phone.runtime)[0].id);
    expect([phone, tablet].flatMap((app) => replacedEdits(app.runtime))).toEqual([]);
  });

  test('nobody has lost when each edit is made on the one before', async () => {
    for (const [app, cents] of [
      [phone, 1],
      [phone, 2],
      [tablet, 3],
      [phone, 4],
    ]) {
      await edit(app, { cents });
      await pass();
    }
    expect([phone, tablet].flatMap((app) => replacedEdits(app.runtime))).toEqual([]);
  });

  test('a change of month that lost leaves the entry in its month’s total', async () => {
    await crossEdits({ date: '2026-12-31' });
    expect(phone.runtime.groups('expenses')).toMatchObject([
      { month: '2027-01', records: [{ sync: 'failed' }] },
    ]);
  });

  test('editing an entry whose deletion lost keeps the entry', async () => {
    phone.device.connect('down');
    await phone.runtime.remove('expenses', 'a');
    await pass();
    await edit(tablet, { cents: 200 });
    await pass();
    phone.device.connect('up');
    await pass();
    await edit(phone, { note: 'Needed after all' });
    await pass();
    expect(tablet.runtime.all('expenses')).toMatchObject([{ cents: 200, note: 'Needed after all' }]);
  });

  test('discarding restores the server’s copy', async () => {
    await phone.runtime.discard((await crossEdits()).id);
    expect(shown(phone)).toEqual(server.get('expenses', 'a'));
  });

  test('retrying is a new edit, which wins', async () => {
    await phone.runtime.retry((await crossEdits()).id);
    await pass();
    expect(shown(tablet).cents).toBe(100);
  });

  test('the same value from both is no conflict', async () => {
    phone.device.connect('down');
    await edit(phone, { cents: 100 });
    await pass();
    await edit(tablet, { cents: 100 });
    await pass();
    phone.device.connect('up');
    await pass();
    expect(phone.badge()).toBe('Up to date');
  });
});

describe.each(['up', 'down'])('a clock that is changed while the link is %s', (mode) => {
  test('to a day fast does not win for ever', async () => {
    phone.link.set(mode);
    phone.device.clockError = DAY;
    await edit(phone, { cents: 100 });
    phone.link.set('up');
    await pass();
    await edit(tablet, { cents: 200 });
    await pass();
    expect([shown(phone).cents, phone.badge(), tablet.badge()]).toEqual([200, 'Up to date', 'Up to date']);
    expect(server.get('expenses', 'a').updatedAt).toBeLessThan(Date.now());
  });

  test('to a day slow loses neither new entries nor edits', async () => {
    phone.link.set(mode);
    phone.device.clockError = -DAY;
    await edit(phone, { cents: 100 });
    await phone.runtime.save('expenses', expense({ id: 'b' }));
    phone.link.set('up');
    await pass();
    expect([shown(tablet).cents, shown(tablet, 'b').cents, phone.badge()]).toEqual([
      100,
      25_000,
      'Up to date',
    ]);
  });
});

test('a wrong clock that the server has corrected is right after a restart at sea', async () => {
  phone.device.clockError = DAY;
  phone.runtime.syncNow();
  await pass();
  phone.link.set('down');
  expect(Math.abs((await restart(phone)).runtime.now() - Date.now())).toBeLessThan(1_000);
});
