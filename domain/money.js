import { plainText } from './typed.js';

export const CURRENCIES = ['EUR', 'USD', 'GBP'];
export const MAX_CENTS = 1_000_000_000;

const SIGNS = { EUR: '€', USD: 'US$', GBP: '£' };
const SPELLINGS = { EUR: /€|euros?|eur/i, USD: /us\s?\$|\$\s?us|usd|\$/i, GBP: /£|gbp/i };
const ANY_CURRENCY = CURRENCIES.map((currency) => SPELLINGS[currency].source).join('|');
const CURRENCY_AT_AN_END = new RegExp(`^(?:${ANY_CURRENCY})\\s*|\\s*(?:${ANY_CURRENCY})$`, 'gi');
const GROUPED = /^[1-9]\d{0,2}([., '])\d{3}(?:\1\d{3})*$/;
const MILLION = 1_000_000;

const NOT_AN_AMOUNT = { error: 'Enter the amount in figures, like 1,250.00' };
const NOT_POSITIVE = { error: 'The amount must be greater than 0' };

const currenciesNamed = (text) => CURRENCIES.filter((currency) => SPELLINGS[currency].test(text));

export function decimalMarkOf(locale) {
  try {
    return (1.5).toLocaleString(locale?.replace('_', '-') || 'en-GB').includes(',') ? ',' : '.';
  } catch {
    return '.';
  }
}

function splitAtDecimalMark(figures, locale) {
  const [, whole, mark, fraction] = /^(.*)([.,])(\d*)$/.exec(figures) ?? [];
  if (!mark) return [figures, ''];
  const isGrouping = GROUPED.test(figures) && (whole.includes(mark) || mark !== decimalMarkOf(locale));
  return isGrouping || whole.includes(mark) ? [figures, ''] : [whole, fraction];
}

/** Reads an amount as people type it: either decimal mark, grouping, a currency sign or code. */
export function parseAmount(text, locale) {
  const typed = plainText(text).replace(/\s+/g, ' ').trim();
  if (!typed) return { error: 'Enter an amount' };
  if (currenciesNamed(typed).length > 1) return { error: 'Enter the amount in one currency' };

  const figures = typed
    .replace(/(\d)€(\d\d)$/, '$1,$2')
    .replace(CURRENCY_AT_AN_END, '')
    .replace(/([.,])--?$/, '$1');
  if (/^[-(]/.test(figures)) return NOT_POSITIVE;
  const [whole, fraction] = splitAtDecimalMark(figures, locale);
  if (!/\d/.test(figures) || !(/^\d*$/.test(whole) || GROUPED.test(whole))) return NOT_AN_AMOUNT;
  if (fraction.length > 2) return { error: 'An amount has at most 2 decimals' };

  const cents = Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0'));
  if (cents === 0) return NOT_POSITIVE;
  return cents > MAX_CENTS ? { error: 'The amount must be at most 10,000,000' } : { cents };
}

/** The currency named in a typed amount such as "€250", if any. */
export const currencyIn = (text) => currenciesNamed(plainText(text))[0];

/** Converts exactly at a rate of up to six decimals and rounds once, half away from zero. */
export function convertCents(cents, toBase) {
  const millionths = Math.round(toBase * MILLION);
  const size = Math.abs(cents);
  // Split so that no product passes the largest exact integer.
  const low = size % MILLION;
  const converted =
    ((size - low) / MILLION) * millionths + Math.floor((low * millionths + MILLION / 2) / MILLION);
  return cents < 0 ? 0 - converted : converted;
}

/** "1659.84": for a form field or a CSV cell. */
export function plainAmount(cents) {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return `${cents < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** "€1,659.84", or "1,659.84" where a column already names the currency. */
export function formatMoney(cents, currency) {
  const figures = plainAmount(Math.abs(cents)).replace(/\B(?=(\d{3})+\.)/g, ',');
  return `${cents < 0 ? '−' : ''}${SIGNS[currency] ?? ''}${figures}`;
}
