// What is allowed, but more likely a slip of the finger. Each function gives the sentences to ask about.
import { isMainCurrency } from '../currencies.js';
import { daysBetween, formatDate, formatMonth, monthOf } from '../dates.js';
import { countOf } from '../describe.js';
import { formatMoney } from '../money.js';
import { owedAmount } from './payments.js';
import { describeCharge, describeRate, rateExample } from './rates.js';

const YEAR_DAYS = 365;
// The euro, the dollar and the pound have never been this many times each other's worth.
const WIDEST_RATE = 2.5;
// No currency is worth this many of one of those.
const DEAREST = 4;
// More than they move in a month, and less than the error of a rate typed the wrong way round.
const WIDEST_MOVE = 1.15;
// A charge may also hold the bank's fee, and a tip.
const WIDEST_CHARGE = 1.3;

/** A date between its entry's own and today is plausible, however long ago. */
function dateDoubt(name, date, today, entryDate = today) {
  if (!date || (entryDate <= date && date <= today)) return undefined;
  const years = Math.abs(daysBetween(today, date)) / YEAR_DAYS;
  const distance = `${countOf(Math.round(years), 'year')} ${date < today ? 'ago' : 'from now'}`;
  return years >= 1 && `The ${name}, ${formatDate(date)}, is about ${distance}.`;
}

function excessDoubt(cents, owed, currency) {
  const [paying, excess, due] = [cents, cents - owed, owed].map((amount) => formatMoney(amount, currency));
  return cents > owed && `${paying} is ${excess} more than the ${due} that is owed.`;
}

const timesApart = (a, b) => Math.max(a / b, b / a);

/** Whether one unit of `currency` can be worth this much of a main currency. */
const isPossible = (currency, rate) =>
  isMainCurrency(currency) ? timesApart(rate, 1) <= WIDEST_RATE : rate <= DEAREST;

export function chargeDoubts({ cents, currency, charged, date }, { rateFor, latestBefore }) {
  if (!charged) return [];
  const rate = charged.cents / cents;
  const known = (code) => rateFor(monthOf(date), code) ?? latestBefore(monthOf(date), code)?.toBase;
  const usual = known(currency) / known(charged.currency);
  const isLikely = usual
    ? timesApart(rate, usual) <= WIDEST_CHARGE
    : !isMainCurrency(charged.currency) || isPossible(currency, rate);
  const [amount, charge] = [formatMoney(cents, currency), formatMoney(charged.cents, charged.currency)];
  return isLikely
    ? []
    : [`${charge} for ${amount} is an unlikely rate: ${describeCharge({ cents, currency }, charged)}.`];
}

/** What is the same in `known` has been accepted before. */
export function entryDoubts(entry, { today, known, rates }) {
  const { date, dueDate, paid, paidOn, paidCharged, cents, currency, charged } = entry;
  const isNewCharge = charged && (cents !== known?.cents || charged.cents !== known?.charged?.cents);
  return [
    date !== known?.date && dateDoubt('date', date, today),
    dueDate !== known?.dueDate && dateDoubt('due date', dueDate, today, date),
    isNewCharge && chargeDoubts(entry, rates),
    paid && excessDoubt(paid, cents, currency),
    paid && dateDoubt('payment’s date', paidOn, today, date),
    paidCharged && chargeDoubts({ cents: paid, currency, charged: paidCharged, date: paidOn }, rates),
  ]
    .flat()
    .filter(Boolean);
}

export function paymentDateDoubts(date, entries, today) {
  const latest = entries
    .map((entry) => entry.date)
    .sort()
    .at(-1);
  return [dateDoubt('payment’s date', date, today, latest)].filter(Boolean);
}

export const paymentDoubts = ({ cents, date }, entry, today) =>
  [excessDoubt(cents, owedAmount(entry), entry.currency), ...paymentDateDoubts(date, [entry], today)].filter(
    Boolean,
  );

/** `likely` is what `suggestRate` gives. */
export function rateDoubts({ currency, toBase }, base, likely) {
  const effect = `At this rate, ${rateExample(currency, toBase, base)}.`;
  if (!isPossible(currency, toBase))
    return [`${effect} That is far from what ${currency} has ever been worth.`];
  if (!likely || !isPossible(currency, likely.toBase) || timesApart(toBase, likely.toBase) <= WIDEST_MOVE)
    return [];
  const source = likely.month ? `In ${formatMonth(likely.month)}` : 'By that month’s charges';
  return [`${effect} ${source}, ${describeRate(currency, likely.toBase, base)}.`];
}

/** `replaced` are the budgets of later months that a save would set to another amount. */
export function budgetDoubts(replaced) {
  const each = ({ month, cents, baseCurrency }) =>
    `${formatMonth(month, 'MMM YYYY')} ${formatMoney(cents, baseCurrency)}`;
  const list = [...replaced].sort((a, b) => a.month.localeCompare(b.month)).map(each);
  return list.length > 0
    ? [`This replaces ${countOf(list.length, 'later budget')}: ${list.join(', ')}.`]
    : [];
}
