import { likelyTime } from '@/domain/cash/movements';
import { CORRECTABLE } from '@/domain/commands/corrections';
import { wholeParts } from '@/domain/conflicts';
import { localDate } from '@/domain/dates';
import { fixedValuesOf } from '@/domain/finance/locks';
import { changedFields, valuesOf } from '@/domain/records';
import { budgets, fxRates } from '@/domain/tables/planning';
import { newId } from '@/src/device/ids';
import { matchToItsLine } from './reconciling';

/** An entry that comes to name an account says when the money moved: for an old entry, by when it was logged. */
function timed(entry, original, now) {
  if (!entry.accountId || entry.movedAt || entry.accountId === original?.accountId) return entry;
  return { ...entry, movedAt: original ? original.updatedAt : likelyTime(entry.date, now) };
}

export const financeActions = (runtime) => ({
  /** What was `paid` already is part of a new entry, so that the two arrive, or fail, as one. */
  async saveEntry({ paid, paidOn = localDate(runtime.now()), paidCharged, reference, ...entry }, original) {
    const payment = changedFields(
      {},
      { cents: paid, date: paidOn, charged: paidCharged, reference, accountId: entry.accountId },
    );
    const payments = paid && !original ? { [entry.id]: payment } : undefined;
    const id = await runtime.save(
      'expenses',
      {
        ...timed(entry, original, runtime.now()),
        ...fixedValuesOf(original && runtime.get('expenses', entry.id)),
        ...(payments && { accountId: undefined }),
        payments,
      },
      original,
    );
    if (!original) await matchToItsLine(runtime, 'expenses', id);
    return id;
  },

  addEntries: (entries) => runtime.together(({ save }) => entries.map((entry) => save('expenses', entry))),

  /** Sends only what differs from `seen`, the entry as the form opened it. Gives the new entry's id. */
  async correctEntry(values, seen) {
    const changes = changedFields(
      { ...seen, ownPocket: seen.ownPocket || null },
      valuesOf(timed(values, seen), CORRECTABLE),
    );
    const { fields } = wholeParts('expenses', seen, changes);
    const correctionId = newId();
    await runtime.command('correctExpense', { expenseId: seen.id, correctionId, fields });
    return runtime.get('expenses', correctionId) ? correctionId : seen.id;
  },

  addPage: async ({ id }, file) =>
    runtime.command('addPage', { expenseId: id, path: await runtime.attach('expenses', id, file) }),

  findEntry: (id) => runtime.get('expenses', id),

  deleteEntry: ({ id, createdBy }) =>
    createdBy === runtime.user().id
      ? runtime.remove('expenses', id)
      : runtime.command('deleteExpense', { expenseId: id }),

  restoreEntry: ({ id }) => runtime.command('restoreExpense', { expenseId: id }),

  recategorise: (entries, categoryId) =>
    runtime.together(({ save, command }) =>
      entries
        .filter((entry) => entry.categoryId !== categoryId)
        .map(({ id, createdBy }) =>
          createdBy === runtime.user().id
            ? save('expenses', { id, categoryId })
            : command('recategorise', { expenseId: id, categoryId }),
        ),
    ),

  /** Each payment is `{ entry, cents, date, reference?, charged?, accountId? }`. */
  pay: (payments) =>
    runtime.together(({ command }) =>
      payments.map(({ entry, ...paid }) =>
        command('pay', {
          ...(paid.accountId && { movedAt: likelyTime(paid.date, runtime.now()) }),
          ...changedFields({}, paid),
          expenseId: entry.id,
          paymentId: newId(),
          currency: entry.currency,
        }),
      ),
    ),

  voidPayment: ({ id }, paymentId) => runtime.command('voidPayment', { expenseId: id, paymentId }),

  setRates: (rates) => runtime.together(({ save }) => rates.map((rate) => save('fxRates', rate))),

  removeRate: (rate) => runtime.remove('fxRates', fxRates.idOf(rate)),

  /** A budget of no `cents` is removed. */
  setBudgets: (all) =>
    runtime.together(({ save, remove }) =>
      all.map((budget) => (budget.cents ? save('budgets', budget) : remove('budgets', budgets.idOf(budget)))),
    ),
});
