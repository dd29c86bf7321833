import { z } from 'zod';
import { isRestorable, RESTORE_DAYS } from '../finance/deleted.js';
import { hasPayment, isPaidOnEntry } from '../finance/payments.js';
import { changedFields } from '../records.js';
import { NOT_AVAILABLE, refuseIf } from '../refusal.js';
import { managersOnly, officersOnly } from '../tables/access.js';
import { currency, id, optional } from '../tables/fields.js';
import { FIXED_BY_PAYMENT, NOTHING_TO_PAY, payment } from '../tables/finance.js';
import { competingWrite, getLive, plainWrite } from './writes.js';

const MAX_PAYMENTS = 200;

async function entryRunBy({ user, get }, expenseId, action) {
  const entry = await getLive(get, 'expenses', expenseId);
  refuseIf(officersOnly(action)({ user, after: entry }));
  return entry;
}

const editEntry = (context, entry, fields) =>
  competingWrite(context, { table: 'expenses', id: entry.id, current: entry }, fields);

/** `currency` is the entry's as the payer saw it. */
export const pay = {
  verb: 'Payment',
  input: payment.extend({ expenseId: id(), paymentId: id(), currency: optional(currency()) }),
  async run({ expenseId, paymentId, currency: paidIn, ...paid }, context) {
    const { payments = {}, ...entry } = await entryRunBy(context, expenseId, 'record a payment');
    if (payments[paymentId]) return [];
    refuseIf(isPaidOnEntry(entry) && NOTHING_TO_PAY);
    refuseIf(
      paidIn &&
        paidIn !== entry.currency &&
        `This payment is in ${paidIn}, but the entry is now in ${entry.currency}.`,
    );
    refuseIf(
      Object.keys(payments).length >= MAX_PAYMENTS && `An entry takes at most ${MAX_PAYMENTS} payments.`,
    );
    const { id: by, displayName: byName } = context.user;
    return [
      plainWrite('expenses', expenseId, {
        [`payments.${paymentId}`]: changedFields({}, { ...paid, by, byName }),
      }),
    ];
  },
};

export const voidPayment = {
  verb: 'Void payment',
  input: z.object({ expenseId: id(), paymentId: id() }),
  async run({ expenseId, paymentId }, context) {
    const { payments = {} } = await entryRunBy(context, expenseId, 'void a payment');
    refuseIf(!Object.hasOwn(payments, paymentId) && 'That payment is not on this entry.');
    if (payments[paymentId].voidedBy) return [];
    const fields = {
      [`payments.${paymentId}`]: { ...payments[paymentId], voidedBy: context.user.id },
      paymentsVoided: Object.values(payments).filter(({ voidedBy }) => voidedBy).length + 1,
    };
    return [plainWrite('expenses', expenseId, fields)];
  },
};

export const recategorise = {
  verb: 'Recategorise',
  input: z.object({ expenseId: id(), categoryId: id('Choose a category') }),
  async run({ expenseId, categoryId }, context) {
    const entry = await entryRunBy(context, expenseId, 'recategorise an entry');
    await getLive(context.get, 'categories', categoryId);
    return [editEntry(context, entry, { categoryId })];
  },
};

export const deleteExpense = {
  verb: 'Delete',
  input: z.object({ expenseId: id() }),
  async run({ expenseId }, context) {
    const entry = await context.get('expenses', expenseId);
    refuseIf(
      entry ? officersOnly('delete someone else’s entry')({ ...context, after: entry }) : NOT_AVAILABLE,
    );
    if (entry.deletedAt) return [];
    refuseIf(hasPayment(entry) && FIXED_BY_PAYMENT);
    return [editEntry(context, entry, { deletedAt: context.now })];
  },
};

export const restoreExpense = {
  verb: 'Restore',
  input: z.object({ expenseId: id() }),
  async run({ expenseId }, context) {
    refuseIf(managersOnly('restore a deleted entry')(context));
    const entry = await context.get('expenses', expenseId);
    refuseIf(!entry && NOT_AVAILABLE);
    if (!entry.deletedAt) return [];
    refuseIf(!isRestorable(entry, context.now) && `An entry can be restored for ${RESTORE_DAYS} days only.`);
    return [editEntry(context, entry, { deletedAt: null })];
  },
};
