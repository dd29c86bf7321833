import { inCurrencyOrder } from '../currencies.js';
import { formatMoney } from '../money.js';
import { perGroup } from './groups.js';
import { costsOf, joinLines, linesOf } from './lines.js';
import { hasChargedPayment, isOverdue } from './payments.js';
import { exchangeDifferences, rateNeededBy, signed, worthOf } from './value.js';

const perCurrency = () => ({ EUR: 0, USD: 0, GBP: 0 });

/**
 * A tally adds lines. For each currency it has their `counts`, their `cents` and what those are `worth` in the base.
 * `gaps` are the rates for want of which lines were left out of `converted`.
 */
export const emptyTally = () => ({
  count: 0,
  counts: perCurrency(),
  cents: perCurrency(),
  worth: perCurrency(),
  converted: 0,
  gaps: [],
});

function noteGap(tally, gap) {
  if (!tally.gaps.some(({ month, currency }) => gap.month === month && gap.currency === currency))
    tally.gaps.push(gap);
}

function addIn(tally, currency, count, cents, converted) {
  tally.count += count;
  tally.converted += converted;
  tally.counts[currency] = (tally.counts[currency] ?? 0) + count;
  tally.cents[currency] = (tally.cents[currency] ?? 0) + cents;
  tally.worth[currency] = (tally.worth[currency] ?? 0) + converted;
}

function addLine(tally, entry, cents, converted) {
  addIn(tally, entry.currency, 1, cents, converted ?? 0);
  if (converted === undefined) noteGap(tally, rateNeededBy(entry));
}

export function addTally(tally, other) {
  for (const [currency, count] of Object.entries(other.counts)) {
    if (count > 0) addIn(tally, currency, count, other.cents[currency], other.worth[currency]);
  }
  for (const gap of other.gaps) noteGap(tally, gap);
  return tally;
}

export const sumOfTallies = (tallies) => tallies.filter(Boolean).reduce(addTally, emptyTally());

export function tallyAt(tallies, key) {
  if (!tallies.has(key)) tallies.set(key, emptyTally());
  return tallies.get(key);
}

export const currenciesIn = ({ counts }) =>
  inCurrencyOrder(Object.keys(counts).filter((currency) => counts[currency] > 0));

export const isAllInBase = (tally, base) =>
  tally.count === tally.counts[base] && tally.converted === tally.cents[base];

export const describeTally = (tally, between = ' · ', currencies = currenciesIn(tally)) =>
  currencies.map((currency) => formatMoney(tally.cents[currency], currency)).join(between);

/** What is still to pay on the entries. */
export function owedTally(records, rates) {
  const tally = emptyTally();
  for (const { entry, owed, owedConverted } of costsOf(records, rates))
    addLine(tally, entry, owed, owedConverted);
  return tally;
}

/** The tax that some entries, which count, say is part of their amounts. */
export function taxTally(entries, rates) {
  const tally = emptyTally();
  for (const entry of entries.filter(({ taxCents }) => taxCents))
    addLine(
      tally,
      entry,
      signed(entry, entry.taxCents),
      signed(entry, worthOf(entry, rates, entry.taxCents)),
    );
  return tally;
}

/** What the entries' payments cost more than they paid off. It is in the base currency alone, and is no spending. */
export function exchangeTally(records, rates) {
  const tally = emptyTally();
  for (const { entry } of costsOf(records.filter(hasChargedPayment), rates)) {
    for (const { cents = 0, gap } of exchangeDifferences(entry, rates)) {
      addIn(tally, rates.base, 1, cents, cents);
      if (gap) noteGap(tally, gap);
    }
  }
  return tally;
}

export const describeDifference = (cents, base) =>
  cents ? `${formatMoney(Math.abs(cents), base)} ${cents > 0 ? 'lost' : 'gained'}` : 'None';

/** Tallies of what entries come to, and of how much of that is paid and unpaid. The two always add up to it. */
export function settlementOf(records, rates, today, within) {
  const sums = { total: emptyTally(), paid: emptyTally(), unpaid: emptyTally(), overdue: 0 };
  for (const { entry, cents, converted, owed, owedConverted } of costsOf(records, rates, within)) {
    const paidConverted = converted === undefined ? undefined : converted - owedConverted;
    addLine(sums.total, entry, cents, converted);
    if (owed || owedConverted) addLine(sums.unpaid, entry, owed, owedConverted);
    if (owed !== cents || paidConverted) addLine(sums.paid, entry, cents - owed, paidConverted);
    if (owed && isOverdue(entry, today)) sums.overdue += 1;
  }
  return sums;
}

/** A group's `total`, which counts entries, and its tallies `byCategory`, which count lines. */
export const talliesOf = perGroup((group, rates) => {
  const [total, byCategory] = [emptyTally(), new Map()];
  for (const record of group.records) {
    const lines = linesOf(record, rates);
    for (const { entry, categoryId, cents, converted } of lines)
      addLine(tallyAt(byCategory, categoryId), entry, cents, converted);
    const whole = joinLines(lines);
    if (whole) addLine(total, whole.entry, whole.cents, whole.converted);
  }
  return { total, byCategory };
});

/** Adds groups into a total and Maps of tallies. */
export function spendingOf(groups, rates) {
  const spending = { total: emptyTally(), byVessel: new Map(), byCategory: new Map(), byMonth: new Map() };
  for (const group of groups) {
    const { total, byCategory } = talliesOf(group, rates);
    for (const [categoryId, tally] of byCategory) addTally(tallyAt(spending.byCategory, categoryId), tally);
    addTally(tallyAt(spending.byVessel, group.vesselId), total);
    addTally(tallyAt(spending.byMonth, group.month), total);
    addTally(spending.total, total);
  }
  return spending;
}

const exchangeOf = perGroup(({ records }, rates) => exchangeTally(records, rates));

/** Every rate that the groups lack, for their spending or their exchange differences. */
export const gapsIn = (groups, rates) =>
  sumOfTallies(groups.flatMap((group) => [talliesOf(group, rates).total, exchangeOf(group, rates)])).gaps;
