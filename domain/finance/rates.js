import { inCurrencyOrder, isMainCurrency } from '../currencies.js';
import { formatMonth, monthOf } from '../dates.js';
import { decimalMarkOf, parseDecimal, parseNumber } from '../figures.js';
import { convertCents, formatMoney, sumOf } from '../money.js';
import { countedCopy } from '../records.js';
import { remembered } from '../remembered.js';
import { hasChargedPayment, paymentsOf } from './payments.js';
import { chargeOn } from './value.js';

export const RATE_MISSING = 'rate missing';

const DIGITS = 6;

/** The rates that apply under a base currency. Those set under another base are not in it. */
export function rateBook(fxRates, base) {
  const byCurrency = new Map();
  for (const rate of fxRates.map(countedCopy).filter((each) => each?.baseCurrency === base)) {
    if (!byCurrency.has(rate.currency)) byCurrency.set(rate.currency, new Map());
    byCurrency.get(rate.currency).set(rate.month, rate.toBase);
  }
  const rateFor = (month, currency) => (currency === base ? 1 : byCurrency.get(currency)?.get(month));

  return {
    base,
    rateFor,
    latestBefore(month, currency) {
      const earlier = [...(byCurrency.get(currency)?.keys() ?? [])]
        .filter((other) => other < month)
        .sort()
        .at(-1);
      return earlier && { month: earlier, toBase: rateFor(earlier, currency) };
    },
  };
}

const rounded = (rate, digits = DIGITS) => Number(rate.toPrecision(digits));

/** A rate keeps six significant digits, or six decimals if those are more. */
export const keptRate = (rate) => (Number(rate.toFixed(DIGITS)) === rate ? rate : rounded(rate));

/** The rates under the base `from`, worked out for the base `to`, in each month that has a rate for that. */
export function crossRates(fxRates, from, to) {
  const { rateFor } = rateBook(fxRates, from);
  return fxRates
    .filter((rate) => rate.baseCurrency === from && !rate.deletedAt && rateFor(rate.month, to))
    .map(({ month, currency, toBase }) => ({
      month,
      currency: currency === to ? from : currency,
      baseCurrency: to,
      toBase: keptRate((currency === to ? 1 : toBase) / rateFor(month, to)),
    }));
}

/**
 * A rate book for showing, in another of the main currencies, figures that are kept in `base`. If that currency has
 * since become the fleet's `presentBase`, a missing rate can be set only under it, so those fill the gaps.
 */
export function ratesIn(currency, fxRates, base, presentBase) {
  if (currency === base) return rateBook(fxRates, base);
  const setSince = currency === presentBase ? fxRates : [];
  return rateBook([...setSince, ...crossRates(fxRates, base, currency)], currency);
}

/** The rate at which `from` cents came to `to` cents. */
export const rateBetween = (from, to) => rounded(to / from);

/** The rate the other way round, in the fewest digits that lead back to it: 36.95 rather than 36.9501. */
export function inverseOf(toBase) {
  const choices = Array.from({ length: DIGITS }, (_, index) => rounded(1 / toBase, index + 1));
  return choices.find((inverse) => rounded(1 / inverse) === toBase) ?? choices.at(-1);
}

/** What one unit of a currency is worth in the base, as typed. */
export function parseRate(text) {
  const rate = parseDecimal(text);
  return rate && keptRate(rate);
}

/** The same, typed as what one unit of the base buys. That can be thousands of rupiahs, and so be grouped. */
export function parseInverse(text, currency, locale) {
  const inverse = isMainCurrency(currency) ? parseDecimal(text) : parseNumber(text, locale);
  return inverse && rounded(1 / inverse);
}

export function formatRate(rate, locale) {
  const decimals = DIGITS - 1 - Number(rate.toExponential().split('e')[1]);
  const figures = rate.toFixed(Math.max(DIGITS, decimals)).replace(/(\.\d\d\d*?)0+$/, '$1');
  return locale ? figures.replace('.', decimalMarkOf(locale)) : figures;
}

export const describeRate = (currency, toBase, base) => `1 ${currency} = ${formatRate(toBase)} ${base}`;

export const describeInverse = (currency, toBase, base) => describeRate(base, inverseOf(toBase), currency);

/** The rate between an amount and what was charged for it, the way round that a bank would quote it. */
export function describeCharge(amount, charged) {
  const [one, other] = charged.cents * 2 < amount.cents ? [charged, amount] : [amount, charged];
  return describeRate(one.currency, rateBetween(one.cents, other.cents), other.currency);
}

export function rateExample(currency, toBase, base) {
  const cents = toBase < 0.001 ? 100_000_000 : 100_000;
  return `${formatMoney(cents, currency)} counts as ${formatMoney(convertCents(cents, toBase), base)}`;
}

export const describeGap = ({ month, currency }) => `${currency} ${RATE_MISSING} for ${formatMonth(month)}`;

export function describeGaps(gaps) {
  if (gaps.length === 1) return describeGap(gaps[0]);
  const months = [...new Set(gaps.map(({ month }) => month))];
  const when = months.length === 1 ? formatMonth(months[0]) : `${months.length} months`;
  return `${inCurrencyOrder(gaps.map(({ currency }) => currency)).join(', ')}: ${RATE_MISSING} for ${when}`;
}

export const distinctGaps = (gaps) => [
  ...new Map(gaps.map((gap) => [gap.month + gap.currency, gap])).values(),
];

export const latestGapsFirst = (gaps) =>
  [...gaps].sort((a, b) => b.month.localeCompare(a.month) || a.currency.localeCompare(b.currency));

/** Each charge on a group's entries and their payments, as its `month` and its `cents` by currency. */
const chargesIn = remembered(({ records }) =>
  records
    .map(countedCopy)
    .filter((entry) => entry && (entry.charged || hasChargedPayment(entry)))
    .flatMap((entry) =>
      [{ ...entry, charged: chargeOn(entry) }, ...paymentsOf(entry)]
        .filter(({ charged, voidedBy }) => charged && !voidedBy)
        .map(({ date, cents, charged }) => ({
          month: monthOf(date),
          cents: { [entry.currency]: cents, [charged.currency]: charged.cents },
        })),
    ),
);

/**
 * A rate to offer: `{ toBase, charges }` from what the bank charged in that month, or else `{ toBase, month }` from
 * the last month that has one.
 */
export function suggestRate({ month, currency }, groups, { base, latestBefore }) {
  const charges = groups
    .flatMap((group) => chargesIn(group))
    .filter((charge) => charge.month === month && charge.cents[currency] && charge.cents[base]);
  if (charges.length === 0) return latestBefore(month, currency);
  const [from, to] = [currency, base].map((side) => sumOf(charges.map(({ cents }) => cents[side])));
  return { toBase: rateBetween(from, to), charges: charges.length };
}
