import { inCurrencyOrder } from '../currencies.js';
import { formatMoney, sumOf } from '../money.js';
import { remembered } from '../remembered.js';
import { costsOf, isVessels, joinLines, lineShare, linesOf } from './lines.js';
import { hasChargedPayment, isOverdue } from './payments.js';
import { exchangeDifferences, rateNeededBy, worthOf } from './value.js';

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

function tallyAt(tallies, key) {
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

/** The tax that some entries, which count, say is part of what they cost the vessel. */
export function taxTally(entries, rates) {
  const tally = emptyTally();
  for (const entry of entries.filter(({ taxCents }) => taxCents)) {
    const lines = linesOf(entry, rates, isVessels);
    const ofVessel = (cents) => cents && sumOf(lines.map((line) => lineShare(line, cents)));
    if (lines.length > 0)
      addLine(tally, entry, ofVessel(entry.taxCents), ofVessel(worthOf(entry, rates, entry.taxCents)));
  }
  return tally;
}

/** What the entries' payments cost more than they paid off. It is in the base currency alone, and is no spending. */
export function exchangeTally(records, rates, counts = () => true) {
  const tally = emptyTally();
  for (const { entry } of costsOf(records.filter(hasChargedPayment), rates)) {
    for (const { id, cents = 0, gap } of exchangeDifferences(entry, rates)) {
      if (!counts(entry, entry.payments[id])) continue;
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

/** The same for what the entries cost their vessels, with a tally of what they cost guests as `chartered`. */
export function vesselsSettlementOf(records, rates, today, within) {
  const charged = records.filter((record) => (record.accepted ?? record).charterId);
  if (charged.length === 0) return settlementOf(records, rates, today, within);
  const side = (isWanted) => (line) => isVessels(line) === isWanted && (within?.(line) ?? true);
  return {
    ...settlementOf(records, rates, today, side(true)),
    chartered: settlementOf(charged, rates, today, side(false)).total,
  };
}

/**
 * What a group cost its vessel: a `total`, which counts entries, and tallies `byCategory`, which count lines.
 * What it cost her guests is apart, `byCharter`.
 */
export const talliesOf = remembered((group, rates) => {
  const [total, byCategory, byCharter] = [emptyTally(), new Map(), new Map()];
  const add = (tally, line) => line && addLine(tally, line.entry, line.cents, line.converted);
  for (const record of group.records) {
    const all = linesOf(record, rates);
    const charterId = all[0]?.entry.charterId;
    const lines = charterId ? all.filter(isVessels) : all;
    for (const line of lines) add(tallyAt(byCategory, line.categoryId), line);
    add(total, joinLines(lines));
    if (lines.length < all.length)
      add(tallyAt(byCharter, charterId), joinLines(all.filter((line) => line.charterId)));
  }
  return { total, byCategory, byCharter };
});

/** Adds groups into a total and Maps of tallies. What was `chartered` is in none of the others. */
export function spendingOf(groups, rates) {
  const [byVessel, byCategory, byMonth, byCharter] = [new Map(), new Map(), new Map(), new Map()];
  const total = emptyTally();
  for (const group of groups) {
    const its = talliesOf(group, rates);
    for (const [categoryId, tally] of its.byCategory) addTally(tallyAt(byCategory, categoryId), tally);
    for (const [charterId, tally] of its.byCharter) addTally(tallyAt(byCharter, charterId), tally);
    for (const sum of [tallyAt(byVessel, group.vesselId), tallyAt(byMonth, group.month), total])
      addTally(sum, its.total);
  }
  return {
    total,
    byVessel,
    byCategory,
    byMonth,
    byCharter,
    chartered: sumOfTallies([...byCharter.values()]),
  };
}

const exchangeOf = remembered(({ records }, rates) => exchangeTally(records, rates));

/** Every rate that the groups lack, for their spending or their exchange differences. */
export const gapsIn = (groups, rates) =>
  sumOfTallies(
    groups.flatMap((group) => [
      talliesOf(group, rates).total,
      ...talliesOf(group, rates).byCharter.values(),
      exchangeOf(group, rates),
    ]),
  ).gaps;
