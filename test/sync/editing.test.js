import { beforeEach, describe, expect, test } from 'vitest';
import { DAY, MINUTE } from '../../domain/dates.js';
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
