import { z } from 'zod';
import { DAY } from '../dates.js';
import { refuseIf } from '../refusal.js';
import { managersOnly, officersOnly } from '../tables/access.js';
import { cents, date, id } from '../tables/fields.js';
import { edit, getLive, mark } from './writes.js';

export const RESTORE_DAYS = 30;
const MAX_PAYMENTS = 200;

export const daysLeftToRestore = (entry, now) =>
  RESTORE_DAYS - Math.floor(Math.max(0, now - entry.deletedAt) / DAY);

export const isRestorable = (entry, now) => daysLeftToRestore(entry, now) >= 0;

async function entryRunBy({ user, get }, expenseId, action) {
  const entry = await getLive(get, 'expenses', expenseId);
  refuseIf(officersOnly(action)({ user, after: entry }));
  return entry;
}

export const pay = {
  verb: 'Payment',
  input: z.object({ expenseId: id(), paymentId: id(), cents: cents(), date: date() }),
  async run({ expenseId, paymentId, ...payment }, context) {
    const { payments = {} } = await entryRunBy(context, expenseId, 'record a payment');
    if (payments[paymentId]) return [];
    refuseIf(
      Object.keys(payments).length >= MAX_PAYMENTS && `An entry takes at most ${MAX_PAYMENTS} payments.`,
    );
    const { id: by, displayName: byName } = context.user;
    return [mark('expenses', expenseId, { [`payments.${paymentId}`]: { ...payment, by, byName } })];
  },
};

export const voidPayment = {
  verb: 'Void payment',
  input: z.object({ expenseId: id(), paymentId: id() }),
  async run({ expenseId, paymentId }, context) {
    const { payments = {} } = await entryRunBy(context, expenseId, 'void a payment');
    refuseIf(!Object.hasOwn(payments, paymentId) && 'That payment is not on this entry.');
    const payment = { voidedBy: context.user.id, ...payments[paymentId] };
    return [mark('expenses', expenseId, { [`payments.${paymentId}`]: payment })];
  },
};

export const recategorise = {
  verb: 'Recategorise',
  input: z.object({ expenseId: id(), categoryId: id('Choose a category') }),
  async run({ expenseId, categoryId }, context) {
    await entryRunBy(context, expenseId, 'recategorise an entry');
    await getLive(context.get, 'categories', categoryId);
    return [edit('expenses', expenseId, { categoryId })];
  },
};

export const deleteExpense = {
  verb: 'Delete',
  input: z.object({ expenseId: id() }),
  async run({ expenseId }, context) {
    await entryRunBy(context, expenseId, 'delete someone else’s entry');
    return [edit('expenses', expenseId, { deletedAt: context.now })];
  },
};

export const restoreExpense = {
  verb: 'Restore',
  input: z.object({ expenseId: id() }),
  async run({ expenseId }, { user, now, get }) {
    refuseIf(managersOnly('restore a deleted entry')({ user }));
    const entry = await get('expenses', expenseId);
    refuseIf(!entry?.deletedAt && 'This entry is not deleted.');
    refuseIf(!isRestorable(entry, now) && `An entry can be restored for ${RESTORE_DAYS} days only.`);
    return [edit('expenses', expenseId, { deletedAt: null })];
  },
};
