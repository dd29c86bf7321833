// What one match does, for the command and for the screens that offer it.
import { shareOut, sumOf } from '../money.js';

const MOST_TIP = 0.26;

export const isTip = (cents, onTopOf) => cents / onTopOf > 0 && cents / onTopOf <= MOST_TIP;

/**
 * Whether the bank's figure can become what was charged for a movement. It never changes a closed month, nor a charge
 * that a manager has approved.
 */
export const takesCharge = ({ entry, payment }, currency) =>
  Boolean(entry) &&
  entry.currency !== currency &&
  !(payment ?? entry).closedIn &&
  Boolean(payment || !entry.approvedBy || !entry.charged);

/** A movement's amount as its record states it. */
export function amountOf({ entry, payment, transfer }, accountId) {
  if (transfer) return transfer.fromAccountId === accountId ? transfer.sent : transfer.received;
  return { cents: (payment ?? entry).cents, currency: entry.currency };
}

/**
 * Shares a line out between movements. Those in another currency take up any difference, the estimates first.
 * Gives the `movements` of the command `matchLine`, and the `rest` that none of them accounts for.
 */
export function planMatch(line, movements) {
  const open = movements.filter((each) => takesCharge(each, line.currency));
  const estimates = open.filter(({ estimated, gap }) => estimated || gap);
  const takers = estimates.length > 0 ? estimates : open;
  const left = line.cents - sumOf(movements.map((each) => (takers.includes(each) ? 0 : (each.cents ?? 0))));
  const weightOf = (each) =>
    takers.some(({ gap }) => gap) ? amountOf(each).cents : Math.abs(each.cents) || 1;
  const shares = takers.length > 0 ? shareOut(left, takers.map(weightOf)) : [];
  const fit = takers.every(
    ({ entry }, index) => Math.sign(shares[index]) === (entry.kind === 'refund' ? 1 : -1),
  );
  const named = movements.map((each) => ({
    table: each.transfer ? 'transfers' : 'expenses',
    id: (each.transfer ?? each.entry).id,
    ...(each.payment && { paymentId: each.payment.id }),
    seen: amountOf(each, line.accountId),
    cents: (fit ? shares[takers.indexOf(each)] : undefined) ?? each.cents ?? 0,
  }));
  return { movements: named, rest: line.cents - sumOf(named.map(({ cents }) => cents)) };
}

/** What a new entry's form starts with. */
export const entryValuesOf = ({ accountId, date, cents, currency, description }) => ({
  kind: cents < 0 ? 'expense' : 'refund',
  cents: Math.abs(cents),
  currency,
  date,
  accountId,
  ownPocket: false,
  note: description,
});
