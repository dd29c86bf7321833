// Schemas that turn what is typed in a form into a record's values.
import { z } from 'zod';
import { CURRENCIES, MAIN_CURRENCIES } from '../currencies.js';
import { parseDecimal } from '../figures.js';
import { currencyIn, parseAmount, scaleCents } from '../money.js';

/** A schema that depends on the values that it checks. */
export const dependingOn = (schemaFor) =>
  z.any().transform((values, context) => {
    const { data, error } = schemaFor(values).safeParse(values);
    for (const { path, message } of error?.issues ?? []) context.addIssue({ code: 'custom', path, message });
    return data;
  });

/** Text to the `cents` that `read(text)` gives, unless that gives an `error`. */
export const typedAs = (read) =>
  z.string().transform((text, context) => {
    const { cents, error } = read(text);
    if (error) context.addIssue({ code: 'custom', message: error });
    return cents;
  });

/** Text that names another currency than `currency` is refused. */
export const readAmount = (text, locale, currency) =>
  (currencyIn(text, currency) ?? currency) === currency
    ? parseAmount(text, locale, currency)
    : { error: `Enter the amount in ${currency}` };

export const typedAmount = (locale, currency) => typedAs((text) => readAmount(text, locale, currency));

/** The currency of a charge for an amount in `currency`: the `chosen` one, or else the fleet's own. */
export const chargeCurrency = (chosen, { currency, base }) =>
  [chosen, base, ...MAIN_CURRENCIES].find((code) => code && code !== currency);

export const typedCharge = (locale, currency) =>
  typedAmount(locale, currency).transform((cents) => ({ cents, currency }));

const PER_CENT = /[%％٪]/;

export const isPerCent = (text) => PER_CENT.test(text);

/** The tax that is part of an amount, typed as an amount or, with `inPerCent`, as its rate: 20% of 120.00 is 20.00. */
export function readTax(text, { inPerCent, cents = 0, currency, locale }) {
  if (/^[\s0.,%]*$/.test(text)) return {};
  if (!inPerCent && !isPerCent(text)) return readAmount(text, locale, currency);
  const rate = parseDecimal(text.replace(PER_CENT, ''));
  if (!rate || rate > 100) return { error: 'Enter the rate in figures, like 20 or 5.5' };
  const thousandths = Math.round(rate * 1000);
  const coin = CURRENCIES[currency].decimals === 0 ? 100 : 1;
  return { cents: scaleCents(cents, thousandths, (100_000 + thousandths) * coin) * coin || undefined };
}
