import { z } from 'zod';
import { payingRefusal } from '../cash/accounts.js';
import { monthIsClosed } from '../closing/months.js';
import { parseFilePath } from '../files.js';
import { isRestorable, RESTORE_DAYS } from '../finance/deleted.js';
import { pagesOf } from '../finance/entries.js';
import { lockRefusal, matchRefusal } from '../finance/locks.js';
import { isPaidOnEntry } from '../finance/payments.js';
import { changedFields } from '../records.js';
import { forbidden, NOT_AVAILABLE, refuseIf } from '../refusal.js';
import { managersOnly, officersOnly } from '../tables/access.js';
import { currency, file, id, optional, time } from '../tables/fields.js';
import {
  mayAddPage,
  MOST_PAGES,
  NOTHING_TO_PAY,
  payment,
  paymentFault,
  REPLACED,
  TOO_MANY_PAGES,
} from '../tables/finance.js';
import { editEntry, entryRunBy, presentEntry } from './entries.js';
import { getLive, plainWrite } from './writes.js';

const MAX_PAYMENTS = 200;

/** `currency` is the entry's as the payer saw it. */
export const pay = {
  verb: 'Payment',
  input: payment.extend({
    expenseId: id(),
    paymentId: id(),
    currency: optional(currency()),
    movedAt: optional(time()),
  }),
  async run({ expenseId, paymentId, currency: paidIn, ...paid }, context) {
    const { payments = {}, ...entry } = await entryRunBy(context, expenseId, 'record a payment');
    if (payments[paymentId]) return [];
    refuseIf(isPaidOnEntry(entry) && NOTHING_TO_PAY);
    refuseIf(
      paidIn &&
        paidIn !== entry.currency &&
        `This payment is in ${paidIn}, but the entry is now in ${entry.currency}.`,
    );
    refuseIf(paymentFault(paid, entry));
    refuseIf(
      Object.keys(payments).length >= MAX_PAYMENTS && `An entry takes at most ${MAX_PAYMENTS} payments.`,
    );
    const { accountId } = paid;
    refuseIf(accountId && (await payingRefusal(entry, accountId, context.get)));
    const { id: by, displayName: byName } = context.user;
    return [
      plainWrite('expenses', entry.id, {
        [`payments.${paymentId}`]: changedFields({}, { ...paid, by, byName }),
        ...(accountId && { paidFrom: [...new Set([...(entry.paidFrom ?? []), accountId])] }),
      }),
    ];
  },
};

export const voidPayment = {
  verb: 'Void payment',
  input: z.object({ expenseId: id(), paymentId: id() }),
  async run({ expenseId, paymentId }, context) {
    const { payments = {}, ...entry } = await entryRunBy(context, expenseId, 'void a payment');
    refuseIf(!Object.hasOwn(payments, paymentId) && 'That payment is not on this entry.');
    if (payments[paymentId].voidedBy) return [];
    const { closedIn, lineId } = payments[paymentId];
    refuseIf(closedIn && monthIsClosed(closedIn, 'this payment cannot be voided'));
    refuseIf(lineId && matchRefusal('This payment', 'it cannot be voided'));
    const fields = {
      [`payments.${paymentId}`]: { ...payments[paymentId], voidedBy: context.user.id },
      paymentsVoided: Object.values(payments).filter(({ voidedBy }) => voidedBy).length + 1,
    };
    return [plainWrite('expenses', entry.id, fields)];
  },
};

export const recategorise = {
  verb: 'Recategorise',
  input: z.object({ expenseId: id(), categoryId: id('Choose a category') }),
  async run({ expenseId, categoryId }, context) {
    const entry = await entryRunBy(context, expenseId, 'recategorise an entry');
    refuseIf(entry.id !== expenseId && REPLACED);
    refuseIf(
      entry.split && 'This entry is split between categories, so it takes a correction to change them.',
    );
    refuseIf(lockRefusal(entry, ['categoryId']));
    await getLive(context.get, 'categories', categoryId);
    return [editEntry(context, entry, { categoryId })];
  },
};

/** Adds a receipt to someone else's entry, beside whatever they attach themselves. */
export const addPage = {
  verb: 'Add receipt',
  input: z.object({ expenseId: id(), path: file() }),
  files: ({ path }) => [path],
  async run({ expenseId, path }, { user, get }) {
    const entry = await presentEntry(get, expenseId);
    refuseIf(
      !mayAddPage(user, entry) && forbidden('Only its captain or a manager can add a receipt to this entry.'),
    );
    const { table, recordId } = parseFilePath(path) ?? {};
    refuseIf((table !== 'expenses' || recordId !== expenseId) && 'That file belongs to another record.');
    if (pagesOf(entry).includes(path)) return [];
    refuseIf(pagesOf(entry).length >= MOST_PAGES && TOO_MANY_PAGES);
    return [plainWrite('expenses', entry.id, { addedPages: [...(entry.addedPages ?? []), path] })];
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
    refuseIf(entry.replacedBy && REPLACED);
    if (entry.deletedAt) return [];
    refuseIf(lockRefusal(entry, ['deletedAt']));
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
    refuseIf(entry.replacedBy && 'A correction has replaced this entry, so it cannot be restored.');
    refuseIf(
      entry.undone && 'This entry went when its import or match was undone, so it cannot be restored.',
    );
    refuseIf(!isRestorable(entry, context.now) && `An entry can be restored for ${RESTORE_DAYS} days only.`);
    const restoring = editEntry(context, entry, { deletedAt: null });
    // What was approved was its deletion.
    const unapproved = entry.approvedBy &&
      'deletedAt' in restoring.fields && { approvedBy: null, approvedAt: null };
    return [{ ...restoring, fields: { ...restoring.fields, ...unapproved } }];
  },
};
