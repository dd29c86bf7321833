// What an entry is worth in the base currency. Each function gives undefined while a rate that it needs is missing.
import { monthOf } from '../dates.js';
import { convertCents, scaleCents } from '../money.js';
import { paymentsOf } from './payments.js';

export const signed = ({ kind }, cents) => (kind === 'refund' && cents ? -cents : cents);

/** What is bought at a till is worth what the bank charged. A bill is not: its payments are charged instead. */
export const mayBeCharged = (kind) => kind === 'expense' || kind === 'refund';

export const chargeOn = (entry) => (entry.charged && mayBeCharged(entry.kind) ? entry.charged : undefined);

/** The `month` and `currency` of the rate that an entry is converted at. */
export const rateNeededBy = (entry) => ({
  month: monthOf(entry.date),
  currency: (chargeOn(entry) ?? entry).currency,
});

function inBase({ cents, currency }, date, rates) {
  if (currency === rates.base) return cents;
  const toBase = rates.rateFor(monthOf(date), currency);
  return toBase && convertCents(cents, toBase);
}

/** What the entry is worth, or `cents` of its amount, such as its tax or what is still owed. */
export function worthOf(entry, rates, cents = entry.cents) {
  const charged = chargeOn(entry);
  if (!charged) return inBase({ cents, currency: entry.currency }, entry.date, rates);
  const whole = inBase(charged, entry.date, rates);
  return whole && cents !== entry.cents ? scaleCents(cents, whole, entry.cents) : whole;
}

/**
 * An amount in any other currency, as `{ cents }`: what was paid or charged in that, or else `estimated` at a `given`
 * rate or the month's. Without a rate it gives the `gap`, and the currency that it is `from`.
 */
export function amountIn(wanted, { cents, currency, charged, date }, rates, given = {}) {
  const known = [{ cents, currency }, charged].filter(Boolean);
  const exact = known.find((each) => each.currency === wanted);
  if (exact) return { cents: exact.cents };
  const [from, month] = [known.at(-1), monthOf(date)];
  const [fromRate, toRate] = [from.currency, wanted].map((code) => rates.rateFor(month, code));
  const rate = given[from.currency] ?? fromRate / toRate;
  if (rate) return { cents: convertCents(from.cents, rate), estimated: true };
  return { gap: { month, currency: fromRate ? wanted : from.currency, from: from.currency } };
}

/**
 * For each payment that says what it was charged: the `cents` in the base currency that it cost more than what it
 * paid off was worth, or the `gap` in the rates that hides that.
 */
export function exchangeDifferences(entry, rates) {
  const differences = [];
  let owed = entry.cents;
  for (const { id, cents, charged, date, voidedBy } of paymentsOf(entry)) {
    if (voidedBy) continue;
    owed -= cents;
    if (!charged) continue;
    const [before, after] = [owed + cents, owed].map((left) => worthOf(entry, rates, left));
    const cost = inBase(charged, date, rates);
    if (before === undefined) differences.push({ id, gap: rateNeededBy(entry) });
    else if (cost === undefined) differences.push({ id, gap: rateNeededBy({ ...charged, date }) });
    else differences.push({ id, cents: cost - (before - after) });
  }
  return differences;
}
