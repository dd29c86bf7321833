import { monthOf } from '../dates.js';
import { CURRENCIES, convertCents, formatMoney } from '../money.js';
import { countedCopy } from '../records.js';
import { perGroup } from './groups.js';
import { isOverdue, owedAmount } from './payments.js';

export const signedCents = ({ kind, cents }) => (kind === 'refund' ? -cents : cents);

/** An entry, or `cents` of it, in the base currency; undefined while its month has no rate. */
export function inBase(entry, rates, cents = signedCents(entry)) {
  if (entry.currency === rates.base) return cents;
  const rate = rates.rateFor(monthOf(entry.date), entry.currency);
  return rate && convertCents(cents, rate);
}

const perCurrency = () => ({ EUR: 0, USD: 0, GBP: 0 });

/** A tally adds lines in each currency and converted. `gaps` are the rates for want of which lines were left out. */
export const emptyTally = () => ({
  count: 0,
  counts: perCurrency(),
  cents: perCurrency(),
  converted: 0,
  gaps: [],
});

function noteGap(tally, month, currency) {
  if (!tally.gaps.some((gap) => gap.month === month && gap.currency === currency))
    tally.gaps.push({ month, currency });
}

function addLine(tally, { currency, date }, cents, converted) {
  tally.count += 1;
  tally.counts[currency] += 1;
  tally.cents[currency] += cents;
  if (converted === undefined) noteGap(tally, monthOf(date), currency);
  else tally.converted += converted;
}

export function addTally(tally, other) {
  tally.count += other.count;
  tally.converted += other.converted;
  for (const currency of CURRENCIES) {
    tally.counts[currency] += other.counts[currency];
    tally.cents[currency] += other.cents[currency];
  }
  for (const { month, currency } of other.gaps) noteGap(tally, month, currency);
}

function tallyAt(tallies, key) {
  if (!tallies.has(key)) tallies.set(key, emptyTally());
  return tallies.get(key);
}

export const currenciesIn = (tally) => CURRENCIES.filter((currency) => tally.counts[currency] > 0);

export const describeTally = (tally, between = ' · ') =>
  currenciesIn(tally)
    .map((currency) => formatMoney(tally.cents[currency], currency))
    .join(between);

/** What is still to pay on the entries. */
export function owedTally(entries, rates) {
  const tally = emptyTally();
  for (const entry of entries) {
    const owed = owedAmount(entry);
    addLine(tally, entry, owed, inBase(entry, rates, owed));
  }
  return tally;
}

/** Tallies of what entries come to, and of how much of that is paid and unpaid. The two always add up to it. */
export function settlementOf(records, rates, today) {
  const sums = { total: emptyTally(), paid: emptyTally(), unpaid: emptyTally(), overdue: 0 };
  for (const record of records) {
    const entry = countedCopy(record);
    if (!entry) continue;
    const cents = signedCents(entry);
    const converted = inBase(entry, rates);
    const owed = owedAmount(entry);
    const owedConverted = owed && inBase(entry, rates, owed);
    addLine(sums.total, entry, cents, converted);
    if (owed) addLine(sums.unpaid, entry, owed, owedConverted);
    if (owed !== cents) addLine(sums.paid, entry, cents - owed, converted && converted - owedConverted);
    if (owed && isOverdue(entry, today)) sums.overdue += 1;
  }
  return sums;
}

export const categoryTallies = perGroup((group, rates) => {
  const tallies = new Map();
  for (const record of group.records) {
    const entry = countedCopy(record);
    if (entry) addLine(tallyAt(tallies, entry.categoryId), entry, signedCents(entry), inBase(entry, rates));
  }
  return tallies;
});

/** Adds groups into a total and Maps of tallies. */
export function spendingOf(groups, rates) {
  const spending = { total: emptyTally(), byVessel: new Map(), byCategory: new Map(), byMonth: new Map() };
  for (const group of groups) {
    const whole = emptyTally();
    for (const [categoryId, tally] of categoryTallies(group, rates)) {
      addTally(tallyAt(spending.byCategory, categoryId), tally);
      addTally(whole, tally);
    }
    addTally(tallyAt(spending.byVessel, group.vesselId), whole);
    addTally(tallyAt(spending.byMonth, group.month), whole);
    addTally(spending.total, whole);
  }
  return spending;
}
