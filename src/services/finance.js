import { addMonths, localDate } from '@/domain/dates';
import { budgets, fxRates } from '@/domain/tables/finance';
import { newId } from '@/src/device/ids';

const LARGE_RECAP_BYTES = 1_000_000;

export const financeActions = (runtime) => ({
  async saveEntry({ paid, ...entry }, original) {
    await runtime.save('expenses', entry, original);
    // The first payment takes the entry's id, so that saving again after a failure cannot pay twice.
    if (paid)
      await runtime.command('pay', {
        expenseId: entry.id,
        paymentId: entry.id,
        cents: paid,
        date: localDate(runtime.now()),
      });
  },

  deleteEntry: ({ id, createdBy }) =>
    createdBy === runtime.user().id
      ? runtime.remove('expenses', id)
      : runtime.command('deleteExpense', { expenseId: id }),

  restoreEntry: ({ id }) => runtime.command('restoreExpense', { expenseId: id }),

  async recategorise(entries, categoryId) {
    for (const entry of entries) {
      if (entry.categoryId !== categoryId)
        await runtime.command('recategorise', { expenseId: entry.id, categoryId });
    }
  },

  pay: ({ id }, { cents, date }) =>
    runtime.command('pay', { expenseId: id, paymentId: newId(), cents, date }),

  voidPayment: ({ id }, paymentId) => runtime.command('voidPayment', { expenseId: id, paymentId }),

  setRate: (rate) => runtime.save('fxRates', { ...rate, id: fxRates.idOf(rate) }),

  /** Sets the same budget for its month and those that follow, `months` in all. */
  async setBudget(first, months = 1) {
    for (let ahead = 0; ahead < months; ahead += 1) {
      const budget = { ...first, month: addMonths(first.month, ahead) };
      await runtime.save('budgets', { ...budget, id: budgets.idOf(budget) });
    }
  },

  removeBudget: (budget) => runtime.remove('budgets', budgets.idOf(budget)),

  /** Unsent changes go first, so that the PDF matches the screen. Gives `{ name, base64 }`. */
  async exportRecap(request) {
    await runtime.flush();
    return runtime.call('exportRecap', request, { replyBytes: LARGE_RECAP_BYTES });
  },
});
