import { currenciesWritten } from '../currencies.js';
import { MAX_CENTS_IN_ANY } from '../money.js';

// A space groups thousands only in continental amounts: "2 150.00" is a quantity and a price.
const FIGURES = String.raw`\d\d?(?:,\d\d)+,\d{3}|\d{1,3}(?:[.,']\d{3})+|\d{1,3}(?: \d{3})+(?!\.\d\d(?! ?(?:€|eur)))|\d+`;
const AMOUNT = new RegExp(
  String.raw`(?<![\d/]|\d[.,])(${FIGURES})(?:[.,] ?| [.,]|:(?=-))(\d\d|-)(?!\d|[.,/]\d| ?%)`,
  'g',
);
// At the end of its line, with whatever stands on either side of it.
const WHOLE_AMOUNT = new RegExp(
  String.raw`([^\s\d:(-]*)[ :)-]*(?<![\d.,/#]|\d[ :-])(${FIGURES}) ?([^\s\d]*)$`,
);
// After a currency's code or sign, a space can only be grouping thousands.
const SPACED_AFTER_SIGN = /(?<=(?:[€$£]|\b(?:eur|usd|gbp|chf|[sn][eo]k|dkk)) {0,2}\d{1,3}) (?=\d{3}\.\d\d)/g;

const inRange = (cents) => (cents <= MAX_CENTS_IN_ANY ? cents : 0);
const unitsIn = (figures) => Number(figures.replace(/\D/g, ''));

/** The amounts with decimals on a plain line, in cents. */
export const amountsOn = (line) =>
  [...line.replace(SPACED_AFTER_SIGN, '').matchAll(AMOUNT)].map(([, whole, decimals]) =>
    inRange(unitsIn(whole) * 100 + unitsIn(decimals)),
  );

// A single letter beside a price is its class of tax.
export const isCurrencyMark = (word) => !/^[a-z]?\.?$/i.test(word) && currenciesWritten(word).length > 0;

/** The number with no decimals that ends a plain line, as `{ cents, hasMark }`. */
export function wholeAmountOn(line) {
  const [, before, figures, after] = WHOLE_AMOUNT.exec(line) ?? [];
  if (!figures || /^0/.test(figures) || (after && !isCurrencyMark(after))) return undefined;
  return { cents: inRange(unitsIn(figures) * 100), hasMark: [before, after].some(isCurrencyMark) };
}
