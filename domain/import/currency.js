import { CURRENCIES, currenciesWritten, usualMeaning } from '../currencies.js';

/** The currency that a code or sign means. One that several share means the `expected`. */
export function currencyMeant(sign, expected) {
  const codes = sign ? currenciesWritten(sign) : [];
  if (codes.includes(expected)) return expected;
  return codes.length > 1 ? usualMeaning(sign) : codes[0];
}

export const isCurrency = (cell) =>
  /^([a-z]{3}|euros?|[€$£])$/i.test(cell) && currenciesWritten(cell).length > 0;

/** The code or sign in a heading such as "Amount (EUR)". */
export const signInHeading = (heading = '') =>
  heading
    .match(/\b[A-Z]{3}\b|\b(eur|usd|gbp|chf|[Ee]uros?|EUROS?)\b|[€$£]/g)
    ?.find((word) => word !== 'ALL' && (!/^[A-Z]{3}$/.test(word) || word in CURRENCIES));
