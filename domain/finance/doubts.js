// What is allowed, but more likely a slip of the finger. Each function gives the sentences to ask about.
import { daysBetween, formatDate, formatMonth } from '../dates.js';
import { countOf } from '../describe.js';
import { formatMoney } from '../money.js';
import { owedAmount } from './payments.js';
import { describeRate, rateExample } from './rates.js';

const YEAR_DAYS = 365;
// The euro, the dollar and the pound have never been this many times each other's worth.
const WIDEST_RATE = 2.5;
// More than they move in a month, and less than the error of a rate typed the wrong way round.
const WIDEST_MOVE = 1.15;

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

/** A date that is the same in `known` has been accepted before. */
export const entryDoubts = ({ date, dueDate, paid, paidOn, cents, currency }, { today, known }) =>
  [
    date !== known?.date && dateDoubt('date', date, today),
    dueDate !== known?.dueDate && dateDoubt('due date', dueDate, today, date),
    paid && excessDoubt(paid, cents, currency),
    paid && dateDoubt('payment’s date', paidOn, today, date),
  ].filter(Boolean);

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

const timesApart = (a, b) => Math.max(a / b, b / a);
const isPossible = (toBase) => timesApart(toBase, 1) <= WIDEST_RATE;

export function rateDoubts({ month, currency, toBase }, { base, latestBefore }) {
  const effect = `At this rate, ${rateExample(currency, toBase, base)}.`;
  if (!isPossible(toBase)) return [`${effect} That is far from what ${currency} has ever been worth.`];
  const earlier = latestBefore(month, currency);
  if (!earlier || !isPossible(earlier.toBase) || timesApart(toBase, earlier.toBase) <= WIDEST_MOVE) return [];
  return [`${effect} In ${formatMonth(earlier.month)}, ${describeRate(currency, earlier.toBase, base)}.`];
}
