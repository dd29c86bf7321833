// An amount is a whole number of hundredths, called cents in every currency.
import { CURRENCIES, currenciesWritten, isMainCurrency, usualMeaning } from './currencies.js';
import { decimalMarkOf, isGrouped, plainFigures, splitAtDecimalMark } from './figures.js';

export const MAX_CENTS = 1_000_000_000;
// Ten million euros are about this many hundredths of a rupiah.
export const MAX_CENTS_IN_ANY = 10_000_000_000_000;

const NOT_AN_AMOUNT = { error: 'Enter the amount in figures, like 1,250.00' };
const NOT_POSITIVE = { error: 'The amount must be greater than 0' };

const SIGNS_AND_FIGURES = /^(\D*?) ?([.,]?\d(?:.*\d)?[.,]?) ?(\D*)$/;
// The dot of "Rs.500" or "kr.95" ends the sign.
const DOT_OF_A_SIGN = /^(?!euros?\.|[a-z]{3}\.)(\D*[^\d\s$€£(-])\.(?=\d)/i;

const withCommas = (figures) => figures.replace(/\B(?=(\d{3})+(\.|$))/g, ',');

/** Why an amount is too large for its currency, if it is. */
export function excessOf(cents, currency) {
  const most = !currency || isMainCurrency(currency) ? MAX_CENTS : MAX_CENTS_IN_ANY;
  return cents > most && `The amount must be at most ${withCommas(String(most / 100))}`;
}

function takeApart(text, locale) {
  const typed = plainFigures(text, locale)
    .replace(/(\d)€(\d\d)$/, '$1,$2€')
    .replace(/([.,])--?(?=\D*$)|\/-$/, '$1')
    .replace(DOT_OF_A_SIGN, '$1 ');
  const [, before = typed, figures, after] = SIGNS_AND_FIGURES.exec(typed) ?? [];
  return { typed, figures, isNegative: /[-(]/.test(before), signs: [before, after].filter(Boolean) };
}

/** The `currency` that some signs name between them, or an `error`. One that is shared means the `expected`. */
function readSigns(signs, expected) {
  const meanings = signs.map(currenciesWritten);
  if (meanings.every((codes) => codes.includes(expected))) return { currency: expected };
  // "5k" is more likely five thousand than five kyats.
  if (meanings.some((codes) => codes.length === 0) || signs.every((sign) => /^[a-z]$/i.test(sign)))
    return NOT_AN_AMOUNT;
  const named = meanings[0].filter((code) => meanings.at(-1).includes(code));
  if (named.length === 0) return { error: 'Enter the amount in one currency' };
  const currency = named.length === 1 ? named[0] : usualMeaning(signs[0]);
  return currency
    ? { currency }
    : { error: `“${signs[0]}” may be ${named.join(' or ')}. Choose the currency` };
}

/** The currency named in a typed amount such as "€250" or "4850 TRY", if any. "$" may be the `expected` one. */
export function currencyIn(text, expected) {
  const { signs } = takeApart(text);
  return signs.length > 0 ? readSigns(signs, expected).currency : undefined;
}

function readFigures(figures, locale, currency) {
  const decimals = CURRENCIES[currency]?.decimals ?? 2;
  const [whole, typedFraction] =
    decimals === 0 && isGrouped(figures) ? [figures, ''] : splitAtDecimalMark(figures, locale);
  if (!/^\d*$/.test(whole) && !isGrouped(whole)) return NOT_AN_AMOUNT;
  const digits = whole.replace(/\D/g, '');
  // A dinar has a thousand parts, so its receipts print 12.5 as "12,500".
  if (decimals === 3 && !typedFraction && /^\d+[.,]\d{3}$/.test(figures)) {
    const small = figures.replace(/[.,]/, decimalMarkOf(locale)).slice(0, -1);
    return { error: `In ${currency} that may be ${small} or ${digits}. Type one of those` };
  }
  const fraction = decimals === 3 ? typedFraction.replace(/^(\d\d)0$/, '$1') : typedFraction;
  if (fraction.length > 2) return { error: 'An amount has at most 2 decimals' };
  if (decimals === 0 && Number(fraction)) return { error: `An amount in ${currency} has no decimals` };

  const cents = Number(digits + fraction.padEnd(2, '0'));
  if (cents === 0) return NOT_POSITIVE;
  return excessOf(cents, currency) ? { error: excessOf(cents, currency) } : { cents };
}

/**
 * Reads an amount as people type it: either decimal mark, grouping, a currency sign or code.
 * Its decimals and its limit are those of the currency that it names, or else of the `expected` one.
 */
export function parseAmount(text, locale, expected) {
  const { typed, figures, isNegative, signs } = takeApart(text, locale);
  if (!typed) return { error: 'Enter an amount' };
  if (!figures) return NOT_AN_AMOUNT;
  if (isNegative) return NOT_POSITIVE;
  const { currency, error } = readSigns(signs, expected);
  return error ? { error } : readFigures(figures, locale, currency);
}

/** `cents` times a fraction, exactly, rounded once, half away from zero. */
export function scaleCents(cents, numerator, denominator) {
  const divisor = BigInt(denominator);
  const size = Number((BigInt(Math.abs(cents)) * BigInt(numerator) * 2n + divisor) / (divisor * 2n));
  return cents < 0 ? 0 - size : size;
}

const fractions = new Map();

/** A rate as the decimal that was meant: 1.005 is 1005 / 1000, though no float holds that. */
function fractionOf(rate) {
  if (!fractions.has(rate)) {
    const [mantissa, exponent] = rate.toExponential(14).split('e');
    const digits = mantissa.replace('.', '').padEnd(Number(exponent) + 1, '0');
    fractions.set(rate, [BigInt(digits), BigInt('1'.padEnd(15 - Number(exponent), '0'))]);
  }
  return fractions.get(rate);
}

/** Converts exactly, at a rate of any size, and rounds once, half away from zero. */
export const convertCents = (cents, toBase) => scaleCents(cents, ...fractionOf(toBase));

export const sumOf = (amounts) => amounts.reduce((sum, cents) => sum + cents, 0);

/** Shares `cents` out in proportion to the `weights`. The odd cents go to the largest remainders, the first first. */
export function shareOut(cents, weights) {
  const [size, whole] = [Math.abs(cents), BigInt(sumOf(weights))];
  const products = weights.map((weight) => BigInt(size) * BigInt(weight));
  const shares = products.map((product) => Number(product / whole));
  const byRemainder = products
    .map((product, index) => ({ index, remainder: Number(product % whole) }))
    .sort((a, b) => b.remainder - a.remainder || a.index - b.index);
  for (const { index } of byRemainder.slice(0, size - sumOf(shares))) shares[index] += 1;
  return cents < 0 ? shares.map((share) => 0 - share) : shares;
}

/** "1659.84": for a form field or a CSV cell. An amount in yen has no decimals. */
export function plainAmount(cents, currency) {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  const isWhole = CURRENCIES[currency]?.decimals === 0 && digits.endsWith('00');
  return `${cents < 0 ? '-' : ''}${digits.slice(0, -2)}${isWhole ? '' : `.${digits.slice(-2)}`}`;
}

const formatted = (cents, currency, sign) =>
  `${cents < 0 ? '−' : ''}${sign}${withCommas(plainAmount(Math.abs(cents), currency))}`;

/** "1,659.84", where a column or row already names the currency. */
export const formatFigure = (cents, currency) => formatted(cents, currency, '');

/** "€1,659.84" or "TRY 4,850.00". With no currency, the figure alone. */
export const formatMoney = (cents, currency) =>
  formatted(cents, currency, currency ? (CURRENCIES[currency]?.ownSigns[0] ?? `${currency}\u00a0`) : '');
