// How far an account's books and its statements agree.
import { balanceOf } from '../cash/balances.js';
import { daysBetween } from '../dates.js';
import { sumOf } from '../money.js';
import { countedCopy } from '../records.js';
import { dateOfLine } from './ids.js';

/** A statement shows only the dates of its lines, and its first and last days may have had none. */
export const QUIET_DAYS = 7;

const totalOf = (items) => sumOf(items.map(({ cents = 0 }) => cents));

/**
 * An account's statements as one, `{ from, to, closing, choices }`, with the latest closing balance and the choices
 * with which the last file was read. It is undefined if none has been imported.
 */
export function statementOf(accountId, imports) {
  const all = imports
    .map(countedCopy)
    .filter((chunk) => chunk?.statement && chunk.statement.accountId === accountId && !chunk.undoneAt)
    .sort((a, b) => a.at - b.at)
    .map(({ statement }) => statement);
  const dates = all.flatMap(({ from, to }) => [from, to]).sort();
  const closings = all.flatMap(({ closing }) => closing ?? []).sort((a, b) => a.date.localeCompare(b.date));
  return all.length > 0
    ? { from: dates[0], to: dates.at(-1), closing: closings.at(-1), choices: all.at(-1).choices }
    : undefined;
}

/**
 * The lines that are `unlogged`, and the movements of the statements' dates that are `unseen` on them. With a closing
 * balance, also the `books` on its date, the bank's `difference` from those, and what of that is `unexplained` by the two lists.
 */
export function standingOf({ account, movements }, lines, { from, to, closing }) {
  const byDate = (a, b) => a.date.localeCompare(b.date) || a.id.localeCompare(b.id);
  const unlogged = lines.filter(({ matched }) => !matched).sort(byDate);
  const start = daysBetween(account.openedOn, from) <= QUIET_DAYS ? account.openedOn : from;
  const unseen = movements.filter(({ lineId, date }) => !lineId && start <= date && date <= to).sort(byDate);
  if (!closing) return { unlogged, unseen };

  const soFar = (items) => totalOf(items.filter(({ date }) => date <= closing.date));
  // What is matched counts when the bank booked it.
  const later = movements.filter(({ lineId, date }) => (lineId ? dateOfLine(lineId) : date) > closing.date);
  const books = balanceOf(account, movements).cents - totalOf(later);
  const difference = closing.cents - books;
  return { unlogged, unseen, books, difference, unexplained: difference - soFar(unlogged) + soFar(unseen) };
}
