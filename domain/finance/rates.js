import { formatMonth } from '../dates.js';
import { CURRENCIES, convertCents, formatMoney } from '../money.js';
import { plainText } from '../typed.js';

export const RATE_MISSING = 'rate missing';
const EXAMPLE_CENTS = 100_000;

/** The rates that apply under a base currency. Those set under another base are not in it. */
export function rateBook(fxRates, base) {
  const applying = fxRates.filter((rate) => rate.baseCurrency === base && !rate.deletedAt);
  const byCurrency = Object.fromEntries(CURRENCIES.map((currency) => [currency, new Map()]));
  for (const rate of applying) byCurrency[rate.currency]?.set(rate.month, rate.toBase);

  return {
    base,
    foreign: CURRENCIES.filter((currency) => currency !== base),
    rateFor: (month, currency) => (currency === base ? 1 : byCurrency[currency].get(month)),
    latestBefore(month, currency) {
      const earlier = [...byCurrency[currency].keys()]
        .filter((other) => other < month)
        .sort()
        .at(-1);
      return earlier && { month: earlier, toBase: byCurrency[currency].get(earlier) };
    },
  };
}

/** A rate has no grouping, so either mark is its decimal mark. */
export function parseRate(text) {
  const figures = plainText(text).trim().replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(figures) ? Number(figures) : undefined;
}

export const formatRate = (toBase) => toBase.toFixed(6).replace(/0{1,4}$/, '');

export const describeRate = (currency, toBase, base) => `1 ${currency} = ${formatRate(toBase)} ${base}`;

export const rateExample = (currency, toBase, base) =>
  `${formatMoney(EXAMPLE_CENTS, currency)} counts as ${formatMoney(convertCents(EXAMPLE_CENTS, toBase), base)}`;

export const describeGap = ({ month, currency }) => `${currency} ${RATE_MISSING} for ${formatMonth(month)}`;
