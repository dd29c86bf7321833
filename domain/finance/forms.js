// The smaller forms of Finance. An entry's is in entryForm.js.
import { z } from 'zod';
import { checkOn, date, month, optional, time } from '../tables/fields.js';
import { payment } from '../tables/finance.js';
import { fxRates } from '../tables/planning.js';
import { rangeFault } from './periods.js';
import { parseInverse, parseRate } from './rates.js';
import { chargeCurrency, dependingOn, typedAmount, typedCharge } from './typedValues.js';

const withCharge = (schema, { locale, ...currencies }) =>
  dependingOn(({ chargedCurrency }) =>
    schema.extend({
      movedAt: optional(time()),
      charged: optional(typedCharge(locale, chargeCurrency(chargedCurrency, currencies))),
    }),
  );

/** For payments in full. `context` is `{ locale, currency, base }`. */
export const paymentDetailsForm = (context) => withCharge(payment.omit({ cents: true }), context);

export const paymentForm = (context) =>
  withCharge(payment.extend({ cents: typedAmount(context.locale, context.currency) }), context);

export const budgetForm = ({ locale, currency }) =>
  z.object({ cents: typedAmount(locale, currency), months: z.int() });

export const budgetRowForm = ({ locale, currency }) =>
  z
    .object({ cents: typedAmount(locale, currency), spread: z.boolean(), first: month(), last: month() })
    .check(checkOn('last', ({ first, last }) => last < first && 'That is before the first month'));

/** A rate is typed either way round: as `toBase`, or, if it `isInverse`, as `fromBase`. */
export const typedRate = ({ isInverse, toBase, fromBase, currency }, locale) =>
  isInverse ? parseInverse(fromBase, currency, locale) : parseRate(toBase);

const rateIn = (locale, mayBeEmpty) =>
  z.any().transform((typed, context) => {
    const field = typed.isInverse ? 'fromBase' : 'toBase';
    if (mayBeEmpty && !typed[field].trim()) return undefined;
    const toBase = typedRate(typed, locale);
    const message = toBase
      ? fxRates.schema.shape.toBase.safeParse(toBase).error?.issues[0].message
      : 'Enter the rate in figures, like 0.92';
    if (message) context.addIssue({ code: 'custom', path: [field], message });
    return { month: typed.month, currency: typed.currency, toBase };
  });

/** Gives `rates`, each `{ month, currency, toBase }`. Of several, those left empty are left out. */
export const ratesForm = (locale) =>
  dependingOn(({ rates }) =>
    z.object({
      rates: z
        .array(
          rateIn(
            locale,
            rates.some(({ toBase, fromBase }) => toBase || fromBase),
          ),
        )
        .transform((all) => all.filter(Boolean)),
    }),
  );

export const rangeForm = z
  .object({ start: date(), end: date(), due: z.boolean() })
  .check(checkOn('end', rangeFault));

/** Gives `wages`, in the order of their drafts: the `cents` of each one that is ticked. */
export const wagesForm = (locale) =>
  z.object({
    wages: z.array(
      dependingOn(({ ticked, currency }) => z.object(ticked ? { cents: typedAmount(locale, currency) } : {})),
    ),
  });
