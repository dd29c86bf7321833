import { z } from 'zod';
import { monthOf } from '../dates.js';
import { CURRENCIES, currencyIn, parseAmount, plainAmount } from '../money.js';
import { date, optional } from '../tables/fields.js';
import { FIELDS_FIXED_BY_PAYMENT, expenses, fxRates, payment } from '../tables/finance.js';
import { lastOpenMonth } from './periods.js';
import { parseRate } from './rates.js';

/** Typed text to cents. Text that names another currency than `currency` is refused. */
const typedAmount = (locale, currency) =>
  z.string().transform((text, context) => {
    const { cents, error } = parseAmount(text, locale);
    const foreign = (currencyIn(text) ?? currency) !== currency;
    if (error || foreign)
      context.addIssue({ code: 'custom', message: error ?? `Enter the amount in ${currency}` });
    return cents;
  });

const FIELDS_OF_KIND = {
  expense: ['supplier', 'ownPocket'],
  invoice: ['supplier', 'dueDate', 'paid'],
  wage: ['crewUserId', 'dueDate', 'paid'],
  fee: ['supplier', 'dueDate', 'paid'],
  refund: ['supplier'],
};
const BLANKS = { supplier: '', crewUserId: '', dueDate: '', paid: '', ownPocket: false };

export const kindHas = (kind, field) => FIELDS_OF_KIND[kind].includes(field);

export const isPaidInForm = ({ kind, paid }) => kindHas(kind, 'paid') && Boolean(paid?.trim());

/** An entry, or part of one, as its form holds it. */
export function entryFormValues({ id, cents, ...entry }) {
  const known = Object.entries(entry).filter(
    ([field, value]) => field in expenses.schema.shape && value !== undefined,
  );
  const blank = { ...BLANKS, vesselId: '', categoryId: '', note: '', receiptPath: '', reference: '' };
  return { ...blank, ...Object.fromEntries(known), id, cents: cents ? plainAmount(cents) : '' };
}

/**
 * The form's values that the payments on `entry` fix. If the form had another `kind`, they come with the fields
 * that this kind lacks.
 */
export function fixedFormValues(entry, kind) {
  const isFixed = (field) =>
    FIELDS_FIXED_BY_PAYMENT.includes(field) || (field in BLANKS && !kindHas(kind, field));
  return Object.fromEntries(Object.entries(entryFormValues(entry)).filter(([field]) => isFixed(field)));
}

// What was typed under another type stays in the form, in case the user turns back, but is not saved.
const forItsKind = (values) => ({
  ...values,
  ...Object.fromEntries(
    Object.keys(BLANKS).map((field) => [field, (kindHas(values.kind, field) && values[field]) || null]),
  ),
  ...(!isPaidInForm(values) && { paidOn: undefined, reference: undefined }),
});

const entryIn = (currency, { locale, today }) =>
  expenses.schema
    .omit({ createdBy: true })
    .extend({
      id: z.string(),
      currency: z.literal(currency),
      cents: typedAmount(locale, currency),
      paid: optional(typedAmount(locale, currency)),
      paidOn: date().optional(),
      reference: payment.shape.reference,
      date: date().refine((day) => monthOf(day) <= lastOpenMonth(today), 'That is later than next month'),
    })
    .refine(({ kind, crewUserId }) => kind !== 'wage' || crewUserId, {
      path: ['crewUserId'],
      error: 'Choose a crew member',
    })
    .refine((entry) => !(entry.dueDate < entry.date), {
      path: ['dueDate'],
      error: 'That is before the entry’s date',
    });

/** Gives an entry's fields, its `id`, and what has been `paid` on it already, with its `paidOn` and `reference`. */
export const entryForm = (context) =>
  z.preprocess(
    forItsKind,
    z.discriminatedUnion(
      'currency',
      CURRENCIES.map((currency) => entryIn(currency, context)),
      'Choose a currency',
    ),
  );

export const paymentDetailsForm = payment.omit({ cents: true });

export const paymentForm = ({ locale, currency }) => payment.extend({ cents: typedAmount(locale, currency) });

export const budgetForm = ({ locale, currency }) =>
  z.object({ cents: typedAmount(locale, currency), months: z.int() });

export const rateForm = z.object({
  toBase: z
    .string()
    .transform(parseRate)
    .pipe(z.number('Enter the rate in figures, like 0.92'))
    .pipe(fxRates.schema.shape.toBase),
});
