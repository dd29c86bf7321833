import { z } from 'zod';
import { parseFilePath } from '../files.js';
import { isRestorable, RESTORE_DAYS } from '../finance/deleted.js';
import { pagesOf } from '../finance/entries.js';
import { lockRefusal } from '../finance/locks.js';
import { isPaidOnEntry } from '../finance/payments.js';
import { changedFields, successionOf } from '../records.js';
import { forbidden, gone, NOT_AVAILABLE, refuseIf } from '../refusal.js';
import { isOfficer, runsVessel } from '../roles.js';
import { managersOnly, officersOnly } from '../tables/access.js';
import { currency, file, id, optional } from '../tables/fields.js';
import {
  mayAddPage,
  MOST_PAGES,
  NOTHING_TO_PAY,
  payment,
  paymentFault,
  REPLACED,
  TOO_MANY_PAGES,
} from '../tables/finance.js';
import { competingWrite, getLive, plainWrite } from './writes.js';

const MAX_PAYMENTS = 200;

/** The entry, or the correction that has replaced it. */
async function presentEntry(get, expenseId) {
  const succession = await successionOf(get, 'expenses', expenseId);
  return getLive(get, 'expenses', succession.at(-1)?.id ?? expenseId);
}

async function entryRunBy({ user, get }, expenseId, action) {
  const entry = await presentEntry(get, expenseId);
  const wasMoved = entry.id !== expenseId && isOfficer(user) && !runsVessel(user, entry.vesselId);
  refuseIf(wasMoved && gone('This entry has been moved to a vessel that you do not run. Tell a manager.'));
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
    refuseIf(paymentFault(paid, entry));
    refuseIf(
      Object.keys(payments).length >= MAX_PAYMENTS && `An entry takes at most ${MAX_PAYMENTS} payments.`,
    );
    const { id: by, displayName: byName } = context.user;
    return [
      plainWrite('expenses', entry.id, {
        [`payments.${paymentId}`]: changedFields({}, { ...paid, by, byName }),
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
    refuseIf(!isRestorable(entry, context.now) && `An entry can be restored for ${RESTORE_DAYS} days only.`);
    return [editEntry(context, entry, { deletedAt: null })];
  },
};
