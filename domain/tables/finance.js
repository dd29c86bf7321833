import { z } from 'zod';
import { formatMonth } from '../dates.js';
import { formatMoney } from '../money.js';
import { NOT_YOUR_VESSEL } from '../refusal.js';
import { maySendRecord, isCrew } from '../roles.js';
import { managersOnly, own, ownVessels, vesselsRun, wholeFleet } from './access.js';
import { cents, choice, currency, date, file, id, month, optional, text } from './fields.js';

export const EXPENSE_KINDS = {
  expense: 'Expense',
  invoice: 'Invoice',
  wage: 'Wage',
  fee: 'Fee',
  refund: 'Refund',
};
const CREW_KINDS = ['expense', 'refund'];

export const mayLogExpenses = (user) => !isCrew(user) || Boolean(user.crewCanLogExpenses);

/** The types of entry that a user can record, with their names. */
export const kindsFor = (user) =>
  isCrew(user) ? Object.fromEntries(CREW_KINDS.map((kind) => [kind, EXPENSE_KINDS[kind]])) : EXPENSE_KINDS;

// The server adds `payments`: { [id]: { cents, date, by, byName, voidedBy? } }.
export const expenses = {
  schema: z.object({
    vesselId: id('Choose a vessel'),
    kind: choice(EXPENSE_KINDS),
    categoryId: id('Choose a category'),
    cents: cents(),
    currency: currency(),
    date: date(),
    dueDate: optional(date()),
    supplier: optional(text(120)),
    crewUserId: optional(id()),
    note: optional(text(500)),
    ownPocket: optional(z.boolean()),
    receiptPath: optional(file()),
    createdBy: id(),
  }),
  labels: { kind: EXPENSE_KINDS },
  owner: 'createdBy',
  fixed: ['vesselId'],
  files: ['receiptPath'],
  deletable: true,
  monthsKept: 13,
  reads: (user) => (isCrew(user) ? own(user, 'createdBy') : ownVessels(user)),
  refusal({ user, after, now }) {
    if (!mayLogExpenses(user)) return 'Ask your captain for permission to log expenses.';
    if (isCrew(user) && !CREW_KINDS.includes(after.kind)) {
      return 'Only a captain or manager can record invoices, wages and fees.';
    }
    return !maySendRecord(user, after, now) && NOT_YOUR_VESSEL;
  },
  title: (entry, { nameOf }) =>
    `${EXPENSE_KINDS[entry.kind]} · ${formatMoney(entry.cents, entry.currency)} ${nameOf('categories', entry.categoryId)}`,
};

/** Each line carries its expense's `vesselId` and `date`, so that it travels with that month. */
export const history = { monthsKept: expenses.monthsKept, reads: vesselsRun };

export const fxRates = {
  schema: z
    .object({
      month: month(),
      currency: currency(),
      baseCurrency: currency(),
      toBase: z
        .number('Enter a rate')
        .min(0.000001, 'Rate must be greater than 0')
        .max(1000, 'Rate must be at most 1,000')
        .refine((rate) => Number(rate.toFixed(6)) === rate, 'Use at most six decimals'),
    })
    .refine((rate) => rate.currency !== rate.baseCurrency, 'The base currency needs no rate'),
  idOf: (rate) => `${rate.month}_${rate.currency}_${rate.baseCurrency}`,
  deletable: true,
  reads: wholeFleet,
  refusal: managersOnly('set exchange rates'),
  title: (rate) => `Rate · ${rate.currency}, ${formatMonth(rate.month)}`,
};

export const budgets = {
  schema: z.object({
    vesselId: id('Choose a vessel'),
    month: month(),
    categoryId: id('Choose a category'),
    baseCurrency: currency(),
    cents: cents(),
  }),
  idOf: (budget) => `${budget.vesselId}_${budget.month}_${budget.categoryId}_${budget.baseCurrency}`,
  deletable: true,
  reads: vesselsRun,
  refusal: managersOnly('set budgets'),
  title: (budget, { nameOf }) =>
    `Budget · ${nameOf('categories', budget.categoryId)}, ${formatMonth(budget.month)}`,
};
