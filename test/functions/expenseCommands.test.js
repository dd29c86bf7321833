import { randomUUID } from 'node:crypto';
import { GrpcStatus } from 'firebase-admin/firestore';
import { beforeAll, expect, it } from 'vitest';
import { transact } from '../../dev/backend/data.js';
import { DAY, HOUR, MINUTE } from '../../domain/dates.js';
import { call, command } from '../support/calls.js';
import { createFleet } from '../support/fleet.js';

let fleet;

beforeAll(async () => {
  fleet = await createFleet();
});

const newEntry = async (fields) => (await fleet.put('expenses', fleet.expense(fields))).id;
const historyOf = async (expenseId) =>
  (await fleet.list('history', [['expenseId', '==', expenseId]])).sort((a, b) => a.id.localeCompare(b.id));

it('lets a manager recategorise someone else’s entry, and gives back the record', async () => {
  const expenseId = await newEntry();
  const { records } = await command(fleet.manager, 'recategorise', {
    expenseId,
    categoryId: 'deck',
    cents: 1,
  });
  const record = {
    id: expenseId,
    categoryId: 'deck',
    cents: 25_000,
    createdBy: fleet.captain.id,
    syncedAt: expect.any(Number),
  };
  expect(records).toMatchObject([{ table: 'expenses', record }]);
});

it('lets the later edit win, and caps a stamp from a fast clock', async () => {
  const expenseId = await newEntry();
  const move = (categoryId, stamp) =>
    command(fleet.manager, 'recategorise', { expenseId, categoryId }, { stamp });
  expect(await move('deck', Date.now() - DAY)).toMatchObject({
    records: [{ record: { lostEdit: { values: { categoryId: 'deck' } } } }],
  });
  await move('other', Date.now() + DAY);
  const { categoryId, updatedAt } = await fleet.get('expenses', expenseId);
  expect(categoryId).toBe('other');
  expect(updatedAt).toBeLessThanOrEqual(Date.now() + MINUTE);
});

it('restores on day 30 and refuses on day 31', async () => {
  const restore = async (age) =>
    command(fleet.manager, 'restoreExpense', { expenseId: await newEntry({ deletedAt: Date.now() - age }) });
  expect((await restore(30 * DAY + HOUR)).records[0].record).not.toHaveProperty('deletedAt');
  expect((await restore(31 * DAY)).refused).toContain('30 days');
});

it('adds 400 and 600 from two devices, and counts a resent payment once', async () => {
  const expenseId = await newEntry({ kind: 'invoice', cents: 100_000, currency: 'GBP' });
  const { updatedAt } = await fleet.get('expenses', expenseId);
  const pay = (payer, paymentId, cents, id) =>
    command(payer, 'pay', { expenseId, paymentId, cents, date: fleet.today }, { id });

  await Promise.all([
    pay(fleet.captain, 'first', 40_000, 'one'),
    pay(fleet.manager, 'second', 60_000, 'two'),
  ]);
  await pay(fleet.captain, 'first', 40_000, 'queued-again');
  const [{ record }] = (await pay(fleet.captain, 'first', 40_000, 'one')).records;
  expect(record.payments).toEqual({
    first: { cents: 40_000, date: fleet.today, by: fleet.captain.id, byName: 'Carl Helm' },
    second: { cents: 60_000, date: fleet.today, by: fleet.manager.id, byName: 'Maria Keel' },
  });
  expect(record.updatedAt).toBe(updatedAt);
});

it('does not undo a later change when a command is sent again', async () => {
  const expenseId = await newEntry();
  const id = randomUUID();
  const toDeck = () => command(fleet.captain, 'recategorise', { expenseId, categoryId: 'deck' }, { id });
  await toDeck();
  await command(fleet.manager, 'recategorise', { expenseId, categoryId: 'other' });
  expect((await toDeck()).records[0].record.categoryId).toBe('other');
});

it('carries on past refused commands, in order', async () => {
  const expenseId = await newEntry();
  const commands = [
    { name: 'constructor' },
    { name: 'pay', input: { expenseId, paymentId: 'p', cents: 0, date: fleet.today } },
    { name: 'deleteExpense', input: { expenseId: '__reserved__' } },
    { name: 'deleteExpense', input: { expenseId } },
  ].map((each) => ({ input: {}, ...each, id: randomUUID(), stamp: Date.now() }));
  const { results } = await call(fleet.manager, 'runCommands', { commands });
  expect(results.map(({ id, refused }) => [id, Boolean(refused)])).toEqual(
    commands.map(({ id }, index) => [id, index < 3]),
  );
  await expect(
    call(fleet.manager, 'runCommands', { commands: Array(101).fill(commands[0]) }),
  ).rejects.toThrow('at most 100');
});

it('keeps a history of who changed which value, in the month of its entry', async () => {
  const expenseId = await newEntry({ kind: 'invoice', date: '2026-01-31' });
  await command(fleet.manager, 'recategorise', { expenseId, categoryId: 'deck' });
  await fleet.change('expenses', expenseId, { cents: 30_000, note: 'With VAT', date: '2026-02-01' });
  await command(fleet.manager, 'pay', { expenseId, paymentId: 'p', cents: 100, date: fleet.today });
  await command(fleet.manager, 'voidPayment', { expenseId, paymentId: 'p' });
  await command(fleet.manager, 'deleteExpense', { expenseId });

  const line = (byName, ...changes) => ({
    byName,
    changes,
    date: '2026-02-01',
    vesselId: fleet.halcyon.id,
    at: expect.any(Number),
  });
  await expect
    .poll(() => historyOf(expenseId))
    .toMatchObject([
      line('Maria Keel', { field: 'categoryId', from: 'fuel', to: 'deck' }),
      line(
        'Carl Helm',
        { field: 'cents', from: 25_000, to: 30_000 },
        { field: 'date', from: '2026-01-31', to: '2026-02-01' },
        { field: 'note', to: 'With VAT' },
      ),
      line('Maria Keel', { field: 'payment', to: 100 }),
      line('Maria Keel', { field: 'payment', from: 100 }),
      line('Maria Keel', { field: 'deletedAt', to: expect.any(Number) }),
    ]);
});

it('keeps a line for each of two commits in one millisecond, in their order', async () => {
  const [id, syncedAt] = [await newEntry(), new Date()];
  for (const cents of [1, 2]) await newEntry({ id, cents, syncedAt });
  await expect.poll(() => historyOf(id)).toMatchObject([{ changes: [{ to: 1 }] }, { changes: [{ to: 2 }] }]);
});

it('starts a transaction again that was closed under it, but not one with a bad value', async () => {
  async function triesAfter(details) {
    let tries = 0;
    await transact(fleet.orgId, async () => {
      if (++tries === 1)
        throw Object.assign(new Error(details), { code: GrpcStatus.INVALID_ARGUMENT, details });
    });
    return tries;
  }
  expect(await triesAfter('Transaction is invalid or closed.')).toBe(2);
  await expect(triesAfter('The field name is reserved.')).rejects.toThrow('reserved');
});
