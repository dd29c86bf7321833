import { z } from 'zod';
import { monthOf } from '../dates.js';
import { parseAmount, plainAmount, sumOf } from '../money.js';
import { checkOn, date, optional } from '../tables/fields.js';
import { expenses, payment, share, WAGES_CATEGORY } from '../tables/finance.js';
import { locksOn } from './locks.js';
import { isPaidOnEntry } from './payments.js';
import { lastOpenMonth } from './periods.js';
import { sharesOf, splitInto } from './split.js';
import { chargeCurrency, dependingOn, readTax, typedAmount, typedAs, typedCharge } from './typedValues.js';

const PURCHASE = ['supplier', 'invoiceNumber', 'split', 'taxCents', 'charterId'];
const FIELDS_OF_KIND = {
  expense: [...PURCHASE, 'charged', 'ownPocket'],
  invoice: [...PURCHASE, 'dueDate', 'paid'],
  wage: ['crewUserId', 'dueDate', 'paid'],
  fee: [...PURCHASE, 'dueDate', 'paid'],
  refund: [...PURCHASE, 'charged'],
};
const BLANKS = {
  supplier: '',
  invoiceNumber: '',
  split: [],
  taxCents: '',
  charged: '',
  charterId: '',
  crewUserId: '',
  dueDate: '',
  paid: '',
  ownPocket: false,
};
const COMMON_BLANKS = {
  vesselId: '',
  categoryId: '',
  accountId: '',
  movedAt: '',
  note: '',
  receiptPath: '',
  morePages: [],
  taxInPerCent: false,
};
const PAYMENT_BLANKS = { reference: '', paidCharged: '', paidChargedCurrency: '' };

export const kindHas = (kind, field) => FIELDS_OF_KIND[kind].includes(field);

export const isPaidInForm = ({ kind, paid }) => kindHas(kind, 'paid') && Boolean(paid?.trim());

export const isSplitInForm = ({ kind, split }) => kindHas(kind, 'split') && split.length > 0;

/** An entry, or part of one, as its form holds it. */
export function entryFormValues({ id, cents, charged, split, taxCents, ...entry }) {
  const known = Object.entries(entry).filter(
    ([field, value]) => field in expenses.schema.shape && value !== undefined,
  );
  const typed = (amount, currency = entry.currency) => (amount ? plainAmount(amount, currency) : '');
  return {
    ...BLANKS,
    ...COMMON_BLANKS,
    ...PAYMENT_BLANKS,
    ...Object.fromEntries(known),
    id,
    cents: typed(cents),
    charged: typed(charged?.cents, charged?.currency),
    chargedCurrency: charged?.currency ?? '',
    split: split
      ? sharesOf({ split }).map((each) => ({
          categoryId: each.categoryId,
          cents: typed(each.cents),
          toCharter: each.toCharter ?? true,
        }))
      : [],
    taxCents: typed(taxCents),
  };
}

/**
 * The form's values that are fixed on `entry`. If the form had another `kind`, they come with the fields that this
 * kind lacks.
 */
export function fixedFormValues(entry, kind) {
  const fixed = locksOn(entry).flatMap(({ fields }) => fields);
  const isFixed = (field) =>
    fixed.includes(field === 'chargedCurrency' ? 'charged' : field) ||
    (field in BLANKS && !kindHas(kind, field));
  return Object.fromEntries(Object.entries(entryFormValues(entry)).filter(([field]) => isFixed(field)));
}

/** The cents `left` of the amount once the shares typed so far are taken, and the index of the one share that `takes` them. */
export function restOfSplit({ cents, currency, split }, locale) {
  const read = (text) => parseAmount(text, locale, currency).cents ?? 0;
  const left = read(cents) - sumOf(split.map((each) => read(each.cents)));
  const empty = split.filter((each) => !each.cents.trim());
  return { left, takes: empty.length === 1 && left > 0 ? split.indexOf(empty[0]) : undefined };
}

function withSplitFinished(values, locale) {
  if (!isSplitInForm(values)) return { ...values, split: null };
  const { left, takes } = restOfSplit(values, locale);
  const split = values.split.map((each, index) => ({
    ...each,
    ...(index === takes && { cents: plainAmount(left) }),
    ...(!values.charterId && { toCharter: true }),
  }));
  // The entry's own category is for devices that know no splits. A share without one has its own error.
  return { ...values, split, categoryId: split[0].categoryId || 'none' };
}

// What was typed under another type stays in the form, in case the user turns back, but is not saved.
const forItsKind = (values) => ({
  ...values,
  ...Object.fromEntries(
    Object.keys(BLANKS).map((field) => [field, (kindHas(values.kind, field) && values[field]) || null]),
  ),
  ...(!isPaidOnEntry(values) && !isPaidInForm(values) && { accountId: null }),
  ...(!isPaidInForm(values) && { paidOn: undefined, reference: undefined, paidCharged: undefined }),
});

const { createdBy, ...ENTERED } = expenses.schema.shape;

function typedFields(values, { locale, today, base }) {
  const { currency, taxInPerCent: inPerCent } = values;
  const amount = typedAmount(locale, currency);
  const charge = (chosen) => optional(typedCharge(locale, chargeCurrency(chosen, { currency, base })));
  const { cents } = parseAmount(values.cents, locale, currency);
  return {
    id: z.string(),
    cents: amount,
    charged: charge(values.chargedCurrency),
    split: optional(
      z.array(share.extend({ cents: amount, toCharter: z.boolean().optional() })).transform(splitInto),
    ),
    taxCents: optional(typedAs((text) => readTax(text, { inPerCent, cents, currency, locale }))),
    paid: optional(amount),
    paidOn: date().optional(),
    paidCharged: currency === base ? z.any().transform(() => undefined) : charge(values.paidChargedCurrency),
    reference: payment.shape.reference,
    date: date().refine((day) => monthOf(day) <= lastOpenMonth(today), 'That is later than next month'),
  };
}

const asTheTableRequires = z.any().superRefine((entry, context) => {
  const { error } = expenses.schema.safeParse({ ...entry, createdBy: 'me' });
  for (const { path, message } of error?.issues ?? []) {
    // A form has no one field for a split, so its last amount takes the error.
    const at = path.join() === 'split' ? ['split', entry.split.cents.length - 1, 'cents'] : path;
    context.addIssue({ code: 'custom', path: at, message });
  }
});

const hidesWage = (entry) => entry?.categoryId === WAGES_CATEGORY && entry.kind !== 'wage';

/**
 * Gives an entry's fields and its `id`, and what has been `paid` on it already, with that payment's `paidOn`,
 * `paidCharged` and `reference`. `context` is `{ locale, today, base, findEntry }`.
 */
export const entryForm = (context) =>
  z.preprocess(
    (values) => forItsKind(withSplitFinished(values, context.locale)),
    dependingOn((values) =>
      z.object({ ...ENTERED, ...typedFields(values, context) }).check(
        checkOn(
          'crewUserId',
          (entry) => entry.kind === 'wage' && !entry.crewUserId && 'Choose a crew member',
        ),
        checkOn('dueDate', (entry) => entry.dueDate < entry.date && 'That is before the entry’s date'),
        checkOn(
          'categoryId',
          (entry) =>
            hidesWage(entry) &&
            !hidesWage(context.findEntry(entry.id)) &&
            'That category is for the type Wage',
        ),
      ),
    ).pipe(asTheTableRequires),
  );
