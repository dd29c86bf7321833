import { z } from 'zod';
import { DAY, formatMonth } from '../dates.js';
import { isRestorable } from '../finance/deleted.js';
import { hasPayment, isPaidOnEntry, owedAmount } from '../finance/payments.js';
import { formatMoney } from '../money.js';
import { valuesOf, without } from '../records.js';
import { forbidden, invalid, locked, NOT_YOUR_VESSEL, schemaRefusal } from '../refusal.js';
import {
  hasPermission,
  isCrew,
  isOfficer,
  keepsBooks,
  maySendRecord,
  seesWages,
  seesWholeFleet,
} from '../roles.js';
import { managersOnly, own, ownVessels, ownVesselsIf, wholeFleet } from './access.js';
import { cents, choice, currency, date, file, id, month, optional, text } from './fields.js';

export const EXPENSE_KINDS = {
  expense: 'Expense',
  invoice: 'Invoice',
  wage: 'Wage',
  fee: 'Fee',
  refund: 'Refund',
};
const ALL_BUT_WAGES = without(Object.keys(EXPENSE_KINDS), ['wage']);
/** Its budget would give the wages away. */
export const WAGES_CATEGORY = 'crew-wages';

export const mayLogExpenses = (user) =>
  isOfficer(user) || keepsBooks(user) || hasPermission(user, 'crewCanLogExpenses');

/** The types of entry that a user can record, with their names. */
export const kindsFor = (user) =>
  isCrew(user)
    ? valuesOf(EXPENSE_KINDS, ['expense', ...(keepsBooks(user) ? ['invoice'] : []), 'refund'])
    : EXPENSE_KINDS;

/** The types of entry that a user may find in their lists. */
export const kindsSeenBy = (user) =>
  keepsBooks(user) ? valuesOf(EXPENSE_KINDS, ALL_BUT_WAGES) : kindsFor(user);

// A slip in the year would otherwise put an entry where nobody looks.
const isMisdated = ({ date, updatedAt }) => updatedAt - Date.parse(date) > 4 * 365 * DAY;

const narrowed = (scopes, filter) => scopes.map(({ where }) => ({ where: [...where, filter] }));

function entryScopes(user) {
  const mine = own(user, 'createdBy');
  if (keepsBooks(user)) return narrowed([...mine, ...ownVessels(user)], ['kind', 'in', ALL_BUT_WAGES]);
  if (isCrew(user)) return mine;
  // A captain who has left a vessel still has their claims on it, paid or not.
  const claims = { ...narrowed(mine, ['ownPocket', '==', true])[0], fetchedWhole: true };
  return seesWholeFleet(user) ? wholeFleet() : [...ownVessels(user), claims];
}

export const payment = z.object({ cents: cents(), date: date(), reference: optional(text(80)) });

export const FIELDS_FIXED_BY_PAYMENT = ['cents', 'currency', 'kind', 'ownPocket', 'deletedAt'];
export const FIXED_BY_PAYMENT = locked(
  'This entry has a payment, which has to be voided before the entry is deleted or its amount, currency, type or payer changes.',
);
export const NOTHING_TO_PAY = invalid('This type of entry is paid already, so it takes no payment.');

/** What was already paid on a new entry is stored with it, as a payment under the entry's own id. */
function firstPaymentRefusal(user, entry) {
  if (isCrew(user)) return forbidden('Only a captain or manager can record a payment.');
  if (isPaidOnEntry(entry)) return NOTHING_TO_PAY;
  const signed = payment.extend({ by: z.literal(user.id), byName: z.literal(user.displayName) }).strict();
  return schemaRefusal(z.strictObject({ [entry.id]: signed }), entry.payments);
}

// Commands add to `payments`: { [id]: { cents, date, reference?, by, byName, voidedBy? } }.
// They also count `paymentsVoided`, since the rules cannot.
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
  together: [
    ['cents', 'currency'],
    ['kind', 'ownPocket', 'crewUserId'],
  ],
  atCreation: ({ id, payments }, user) =>
    payments && { payments: { [id]: { ...payments[id], by: user.id, byName: user.displayName } } },
  files: ['receiptPath'],
  deletable: true,
  restorable: true,
  monthsKept: 13,
  keptWhile: (entry, now) =>
    entry.deletedAt ? isRestorable(entry, now) : owedAmount(entry) > 0 || isMisdated(entry),
  reads: entryScopes,
  refusal({ user, before, after, changed = [], now }) {
    if (!mayLogExpenses(user)) return forbidden('Ask your captain for permission to log expenses.');
    if (isCrew(user) && ![before ?? after, after].every(({ kind }) => kind in kindsFor(user))) {
      return forbidden(
        `Only a captain or manager can record ${keepsBooks(user) ? '' : 'invoices, '}wages and fees.`,
      );
    }
    if (!maySendRecord(user, after, now)) return NOT_YOUR_VESSEL;
    if (!before) return after.payments && firstPaymentRefusal(user, after);
    return (
      hasPayment(before) &&
      changed.some((field) => FIELDS_FIXED_BY_PAYMENT.includes(field)) &&
      FIXED_BY_PAYMENT
    );
  },
  title: (entry, { nameOf }) =>
    `${EXPENSE_KINDS[entry.kind]} · ${formatMoney(entry.cents, entry.currency)} ${nameOf('categories', entry.categoryId)}`,
};

/** Each line carries its expense's `vesselId` and `date`, so that it travels with that month. */
export const history = { monthsKept: expenses.monthsKept, reads: ownVesselsIf(seesWages) };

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
  fixed: ['month', 'currency', 'baseCurrency'],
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
  fixed: ['vesselId', 'month', 'categoryId', 'baseCurrency'],
  idOf: (budget) => `${budget.vesselId}_${budget.month}_${budget.categoryId}_${budget.baseCurrency}`,
  deletable: true,
  reads: (user) =>
    keepsBooks(user) ? narrowed(ownVessels(user), ['categoryId', '!=', WAGES_CATEGORY]) : history.reads(user),
  refusal: managersOnly('set budgets'),
  title: (budget, { nameOf }) =>
    `Budget · ${nameOf('categories', budget.categoryId)}, ${formatMonth(budget.month)}`,
};
