import { addMonths, localDate } from '@/domain/dates';
import { budgets, fxRates } from '@/domain/tables/finance';
import { newId } from '@/src/device/ids';

const LARGE_RECAP_BYTES = 1_000_000;

export const financeActions = (runtime) => ({
  /** What was `paid` already is part of a new entry, so that the two arrive, or fail, as one. */
  saveEntry({ paid, paidOn = localDate(runtime.now()), reference, ...entry }, original) {
    const payment = { cents: paid, date: paidOn, ...(reference && { reference }) };
    const payments = paid && !original ? { [entry.id]: payment } : undefined;
    return runtime.save('expenses', { ...entry, payments }, original);
  },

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

  /** Each payment is `{ entry, cents, date, reference? }`. */
  pay: (payments) =>
    runtime.together(({ command }) =>
      payments.map(({ entry, ...paid }) =>
        command('pay', { ...paid, expenseId: entry.id, paymentId: newId(), currency: entry.currency }),
      ),
    ),

  voidPayment: ({ id }, paymentId) => runtime.command('voidPayment', { expenseId: id, paymentId }),

  setRate: (rate) => runtime.save('fxRates', { ...rate, id: fxRates.idOf(rate) }),

  /** Sets each budget for its month and those that follow, `months` in all. */
  setBudgets: (firsts, months = 1) =>
    runtime.together(({ save }) =>
      firsts.flatMap((first) =>
        Array.from({ length: months }, (_, ahead) =>
          save('budgets', { ...first, month: addMonths(first.month, ahead) }),
        ),
      ),
    ),

  removeBudget: (budget) => runtime.remove('budgets', budgets.idOf(budget)),

  /** Unsent changes go first, so that the PDF matches the screen. Gives `{ name, base64 }`. */
  async exportRecap(request) {
    await runtime.flush();
    return runtime.call('exportRecap', request, { replyBytes: LARGE_RECAP_BYTES });
  },
});
