import { beforeEach, describe, expect, test, vi } from 'vitest';
import { DAY, MINUTE } from '../../domain/dates.js';
import { recentErrors } from '../../src/diagnostics.js';
import { pickedPhoto } from '../fakes/memoryDevice.js';
import { createMemoryFleet } from '../fakes/memoryFleet.js';
import { boardAs, expense, pass, runInFakeTime, whileOffline } from './harness.js';

runInFakeTime();

let server;
let captain;
beforeEach(async () => {
  server = createMemoryFleet();
  captain = await boardAs(server, 'captain');
});

const PAID = { cents: 4_000, date: '2027-01-10' };
const log = ({ runtime }, id, fields) => runtime.save('expenses', expense({ id, ...fields }));
const logPaidInvoice = (fields) => log(captain, 'a', { kind: 'invoice', payments: { a: PAID }, ...fields });
const edit = (fields) => captain.runtime.save('expenses', { id: 'a', ...fields });
const codes = (app) => app.failures().map(({ failure }) => failure.code);

describe('an invoice that is already paid', () => {
  const signOff = () =>
    server.put('users', {
      id: 'captain',
      vesselIds: [],
      formerVessels: { halcyon: { from: '2026-01-01', to: '2027-01-14', until: Date.now() + DAY } },
    });

  test('is one change, and arrives paid from a captain who has just left', async () => {
    await whileOffline(captain, async () => {
      await logPaidInvoice({ date: '2027-01-10' });
      expect(captain.badge()).toBe('Offline · 1 pending');
      signOff();
    });
    expect(server.get('expenses', 'a').payments).toEqual({
      a: { ...PAID, by: 'captain', byName: 'Callum Reid' },
    });
  });

  test('can be mended when it has failed', async () => {
    await whileOffline(captain, () => logPaidInvoice().then(signOff));
    expect(codes(captain)).toEqual(['forbidden']);
    await edit({ date: '2027-01-14' });
    await pass();
    expect([server.get('expenses', 'a').payments.a.cents, captain.badge()]).toEqual([4_000, 'Up to date']);
  });

  test.each([{ cents: 1 }, { currency: 'USD' }, { kind: 'expense' }])(
    'does not take %o, sent or not',
    async (fields) => {
      await whileOffline(captain, async () => {
        await logPaidInvoice();
        await expect(edit(fields)).rejects.toThrow('has a payment');
      });
      await expect(edit(fields)).rejects.toThrow('has a payment');
      await expect(captain.runtime.remove('expenses', 'a')).rejects.toThrow('has a payment');
    },
  );
});

describe('an edit and a payment that cross', () => {
  let manager;
  const pay = () =>
    manager.runtime.command('pay', { ...PAID, expenseId: 'a', paymentId: 'p', currency: 'EUR' });
  beforeEach(async () => {
    await log(captain, 'a', { kind: 'invoice' });
    manager = await boardAs(server, 'manager');
  });

  test('fail the edit, which goes on Retry once the payment is voided', async () => {
    await whileOffline(captain, () => Promise.all([edit({ currency: 'USD' }), pay(), pass()]));
    expect(codes(captain)).toEqual(['locked']);
    await expect(edit({ currency: 'USD' })).rejects.toThrow('has a payment');
    await captain.runtime.command('voidPayment', { expenseId: 'a', paymentId: 'p' });
    await pass();
    await captain.runtime.retry(captain.failures()[0]);
    await pass();
    expect([server.get('expenses', 'a').currency, captain.badge()]).toEqual(['USD', 'Up to date']);
  });

  test('fail the payment if the edit came first', async () => {
    await whileOffline(manager, () => Promise.all([pay(), edit({ currency: 'USD' }), pass()]));
    expect(manager.failures()[0].failure.message).toBe(
      'This payment is in EUR, but the entry is now in USD.',
    );
  });
});

describe('an entry in a category that was refused', () => {
  let manager;
  beforeEach(async () => {
    manager = await boardAs(server, 'manager');
    await whileOffline(manager, async () => {
      await manager.runtime.save('categories', { id: 'mine', name: 'Toys' });
      await log(manager, 'a', { categoryId: 'mine' });
      await log(manager, 'b');
      server.put('categories', { id: 'theirs', name: 'Toys', archived: false });
    });
  });

  test('waits, and goes when it is given another', async () => {
    expect([server.all('expenses').map(({ id }) => id), manager.badge()]).toEqual([
      ['b'],
      '1 pending · 1 failed',
    ]);
    await manager.runtime.save('expenses', { id: 'a', categoryId: 'theirs' });
    await pass();
    expect(server.get('expenses', 'a').categoryId).toBe('theirs');
  });

  test('goes when the category is mended', async () => {
    await manager.runtime.save('categories', { id: 'mine', name: 'Water toys' });
    await pass();
    expect([server.get('expenses', 'a').categoryId, manager.badge()]).toEqual(['mine', 'Up to date']);
  });

  test('fails, and is kept, when the category is discarded', async () => {
    await manager.runtime.discard(manager.failures()[0]);
    await pass();
    expect(manager.failures()).toMatchObject([{ failure: { message: 'Its category does not exist.' } }]);
    expect(server.get('expenses', 'a')).toBeUndefined();
  });
});

test('an entry refused for want of a permission goes by itself when that returns', async () => {
  const chef = await boardAs(server, 'chef');
  const allow = (crewCanLogExpenses) => server.put('users', { id: 'chef', crewCanLogExpenses });
  await whileOffline(chef, () => log(chef, 'a').then(() => allow(false)));
  await expect(log(chef, 'a')).rejects.toThrow('Ask your captain for permission');
  expect(chef.badge()).toBe('1 failed');
  allow(true);
  await pass();
  expect([server.all('expenses').length, chef.badge()]).toEqual([1, 'Up to date']);
});

test('saving a failed day of hours unchanged sends it again, or says why not', async () => {
  const day = { vesselId: 'halcyon', date: '2027-01-14', cells: '1'.padEnd(48, '0') };
  const approve = (approvedBy) => server.put('restDays', { id: 'captain_2027-01-14', approvedBy });
  await captain.runtime.save('restDays', { ...day, cells: '0'.repeat(48) });
  await pass();
  await whileOffline(captain, () => captain.runtime.save('restDays', day).then(() => approve('manager')));
  await expect(captain.runtime.save('restDays', day)).rejects.toThrow('Approved by captain; ask to reopen');
  approve(undefined);
  await pass();
  await captain.runtime.save('restDays', day);
  await pass();
  expect([server.all('restDays')[0].cells, captain.badge()]).toEqual([day.cells, 'Up to date']);
});

test('an entry deleted before it was sent can be restored, with its photo', async () => {
  await whileOffline(captain, async () => {
    await log(captain, 'a', { receiptPath: await captain.runtime.attach('expenses', 'a', pickedPhoto()) });
    await captain.runtime.remove('expenses', 'a');
    vi.setSystemTime(Date.now() + 40 * DAY);
  });
  const manager = await boardAs(server, 'manager');
  await manager.runtime.command('restoreExpense', { expenseId: 'a' });
  await pass();
  const [restored] = captain.runtime.all('expenses');
  expect([restored.cents, server.bucket.has(restored.receiptPath)]).toEqual([25_000, true]);
});

test('a fault in the app fails only the change that it met, blames no server, and is kept for a report', async () => {
  captain.link.intercept = (name, writes) => {
    if (name === 'commit' && writes.some(({ id }) => id === 'b')) throw new TypeError('Not a function');
  };
  await whileOffline(captain, () => Promise.all(['a', 'b', 'c'].map((id) => log(captain, id))));
  await pass(MINUTE);
  expect([server.applied.map(({ id }) => id), codes(captain)]).toEqual([['a', 'c'], ['appFault']]);
  expect(captain.failures()[0].attempts).toBeUndefined();
  expect(recentErrors()).toMatchObject([{ text: expect.stringContaining('TypeError: Not a function') }]);
  expect(captain.device.disk.get('middlewatch').get('errors')).toContain('Not a function');
});

test('several actions are stored all or none', async () => {
  const entries = [expense({ id: 'a' }), expense({ id: 'b', vesselId: 'tern' })];
  await expect(
    captain.runtime.together(({ save }) => entries.map((each) => save('expenses', each))),
  ).rejects.toThrow('not assigned');
  expect(captain.runtime.changes()).toEqual([]);
});
