// A vessel's budgets for a year, as a grid. What has been typed and not yet saved is `{ [cell]: text }`.
import { plainAmount, shareOut } from '../money.js';
import { talliesOf } from './totals.js';
import { readAmount } from './typedValues.js';

export const cellOf = ({ categoryId, month }) => `${categoryId} ${month}`;

/** A budget as its cell shows it. Twelve columns leave no room for empty decimals. */
export const cellText = (cents) => (cents > 0 ? plainAmount(cents).replace(/\.00$/, '') : '');

/** How spreadsheets write nothing: "", "-", "0.00" or "€ -". */
const meansNothing = (text) => /^[\s0.,\-–—€$£]*$/.test(text);

export const readCell = (text, { locale, base }) =>
  meansNothing(text) ? { cents: 0 } : readAmount(text, locale, base);

/** The cells that give each of the months these `cents`, or with `spread` an even share of them in whole units. */
export function filledRow(categoryId, months, { cents, spread }) {
  const evenly = months.map(() => 1);
  const units = shareOut(Math.floor(cents / 100), evenly);
  const shareAt = (index) => units[index] * 100 + (index === months.length - 1 ? cents % 100 : 0);
  return Object.fromEntries(
    months.map((month, index) => [cellOf({ categoryId, month }), cellText(spread ? shareAt(index) : cents)]),
  );
}

/** The cells that repeat some budgets, each `{ categoryId, month, cents }`, in the same months of `year`. */
export const repeatedIn = (year, budgets) =>
  Object.fromEntries(
    budgets.map(({ categoryId, month, cents }) => [
      cellOf({ categoryId, month: year + month.slice(4) }),
      cellText(cents),
    ]),
  );

/** What one vessel's groups spent, as budgets that would just have covered it. */
export const spendingAsBudgets = (groups, rates) =>
  groups.flatMap((group) =>
    [...talliesOf(group, rates).byCategory]
      .filter(([, { converted }]) => converted > 0)
      .map(([categoryId, { converted }]) => ({
        categoryId,
        month: group.month,
        cents: Math.ceil(converted / 100) * 100,
      })),
  );

/**
 * What saving the `typed` cells would do to the `stored` ones, a Map of cents by cell.
 * Gives `[{ categoryId, month, was }]`, each with its new `cents`, 0 to remove it, or an `error`.
 */
export const planChanges = (typed, stored, context) =>
  Object.entries(typed)
    .map(([cell, text]) => {
      const [categoryId, month] = cell.split(' ');
      return { categoryId, month, was: stored.get(cell) ?? 0, ...readCell(text, context) };
    })
    .filter(({ cents, was }) => cents !== was);
