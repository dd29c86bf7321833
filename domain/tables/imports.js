import { formatMoney } from '../money.js';
import { seesWholeFleet } from '../roles.js';
import { wholeFleet } from './access.js';
import { expenses } from './finance.js';

/** One command takes this many of a file's rows. */
export const CHUNK = 200;

/**
 * What one chunk of a file brought in, so that any manager can undo it:
 * `{ importId, fileName, table, at, by, byName, count, items: [{ id, set?, was? }] }`.
 * That of a statement adds `statement: { accountId, from, to, closing?, choices? }`.
 * Undoing adds `undoneAt`, and leaves only the items that stayed, each with `why`.
 */
export const imports = {
  reads: (user) => (seesWholeFleet(user) ? wholeFleet() : []),
  title: ({ fileName }) => fileName,
};

/**
 * One line of a bank's statement: `{ vesselId, accountId, date, cents, currency, description }`.
 * A match adds `matched: [{ table, id, paymentId?, set?, was?, isRest? }]`, and undoing that adds `byHand`.
 * Asking for its receipt adds `askedOf`, and lists that person in `sentTo` for good.
 * A line may be a wage, and a ship has no use for the rest, so outside the office people get only what they were sent.
 */
export const statementLines = {
  monthsKept: expenses.monthsKept,
  keptWhile: (line) => !line.matched && !line.deletedAt,
  reads: (user) =>
    seesWholeFleet(user)
      ? wholeFleet()
      : [{ where: [['sentTo', 'array-contains', user.id]], fetchedWhole: true }],
  title: ({ cents, currency }) => `Statement line · ${formatMoney(cents, currency)}`,
};
