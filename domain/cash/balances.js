import { closedMonthOf } from '../closing/months.js';
import { distinctGaps } from '../finance/rates.js';
import { sumOf } from '../money.js';
import { countedCopy } from '../records.js';
import { remembered } from '../remembered.js';

/** The accounts as the server has them, or will have. It keeps its identity, since movements are remembered by it. */
export const accountsById = remembered((accounts) => {
  const counted = accounts.map(countedCopy).filter(Boolean);
  return new Map(counted.map((account) => [account.id, account]));
});

const totalOf = (movements) => sumOf(movements.map(({ cents = 0 }) => cents));

/**
 * `{ cents, estimates, gaps }`: the last close's balance, or else the opening one, with every movement since.
 * Those that a close has stored need not be among `movements`.
 */
export function balanceOf({ closed, openingCents }, movements) {
  const open = closed
    ? movements.filter((each) => !(closedMonthOf(each, closed) <= closed.month))
    : movements;
  return {
    cents: (closed?.cents ?? openingCents) + totalOf(open),
    estimates: open.filter(({ estimated }) => estimated).length,
    gaps: distinctGaps(open.flatMap(({ gap }) => gap ?? [])),
  };
}

const isAfter = (movement, count) =>
  movement.date > count.date || (movement.date === count.date && movement.movedAt > count.countedAt);

export const WRITE_OFF = 'writeOff_';

const writeOffId = (count, number) => `${WRITE_OFF}${count.id}_${number}`;

/** What should have been in the account at a count, and the `difference` that was found. */
export function checkCount(count, account, movements) {
  const expected =
    balanceOf(account, movements).cents - totalOf(movements.filter((each) => isAfter(each, count)));
  const writtenOff = totalOf(movements.filter(({ id }) => id.startsWith(writeOffId(count, ''))));
  return { expected, difference: count.cents - expected, writtenOff };
}

/** The `{ id, values }` of the entry that writes a difference off. Two devices that both do so make one entry. */
export function writeOffFor(count, { difference }, isTaken) {
  const freeId = (number) =>
    isTaken(writeOffId(count, number)) ? freeId(number + 1) : writeOffId(count, number);
  const values = {
    kind: difference < 0 ? 'expense' : 'refund',
    cents: Math.abs(difference),
    currency: count.currency,
    date: count.date,
    accountId: count.accountId,
    ownPocket: false,
    movedAt: count.countedAt,
    note: `${count.accountName} ${difference < 0 ? 'short' : 'over'} at a count`,
  };
  return { id: freeId(1), values };
}

const compare = (a, b) => Number(a > b) - Number(a < b);
const timeOf = (row) => (row.count ? row.count.countedAt + 0.5 : row.movedAt);

/**
 * The movements and counts from `start` to `end`, oldest first, each with the `balance` after it. It works back from
 * today's balance, so it needs every movement since `start` and none before.
 */
export function cashBookOf(account, movements, counts, { start, end }) {
  const since = movements.filter(({ date }) => date >= start);
  const opening = balanceOf(account, movements).cents - totalOf(since);
  let balance = opening;
  const rows = [
    ...since,
    ...counts.map((count) => ({ id: count.id, date: count.date, sync: count.sync, count })),
  ]
    .filter(({ date }) => start <= date && date <= end)
    .sort((a, b) => compare(a.date, b.date) || timeOf(a) - timeOf(b) || compare(a.id, b.id))
    .map((row) => ({ ...row, balance: (balance += row.cents ?? 0) }));
  const moneyIn = totalOf(rows.filter(({ cents }) => cents > 0));
  return { start, end, opening, rows, moneyIn, moneyOut: opening + moneyIn - balance, closing: balance };
}
