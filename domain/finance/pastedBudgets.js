// Reads cells that were copied from a spreadsheet into a year's plan.
import Papa from 'papaparse';
import { formatMonth } from '../dates.js';
import { countOf } from '../describe.js';
import { parseDecimal } from '../figures.js';
import { sumOf } from '../money.js';
import { nameKey } from '../search.js';
import { categoryNamed } from './categoryNamed.js';
import { cellOf, cellText, readCell } from './yearPlan.js';

export const isBlockOfCells = (text) => /[\t\n]/.test(text);

/** The index of the month that a heading names: "Jan", "January 2027", "Jan-27", "2027-01" or "01/2027". */
function monthNamed(heading, months) {
  const words = nameKey(heading);
  const [, name] = /^([a-z]{3,9})(?:[ ./'-]*\d{2,4})?\.?$/.exec(words) ?? [];
  if (name) return months.findIndex((month) => formatMonth(month, 'MMMM').toLowerCase().startsWith(name));
  const [, after, before] = /^(?:20\d\d[/-](\d\d?)(?:[/-]01)?|(\d\d?)[/-]20\d\d)$/.exec(words) ?? [];
  return months.findIndex((month) => Number(month.slice(5)) === Number(after ?? before));
}

function readPasted(text, context) {
  // A twelfth of a year's figure comes with all its decimals.
  const long = /[.,]\d{4,}$/.test(text) && parseDecimal(text);
  return readCell(long ? long.toFixed(2) : text, context);
}

/** A row without month headings, as its `labels` and the texts of its `amounts`. A code looks like an amount. */
function partRow(cells, context) {
  const { categories, at } = context;
  const isWords = (cell) => /[^\d\s.,'()€$£-]/.test(cell) && readPasted(cell, context).error;
  let count = cells.slice(0, 3).findLastIndex(isWords) + 1 || (at ? 0 : 1);
  const named = count > 0 && categoryNamed(cells[count - 1], categories);
  if (named?.code && named.code === cells[count]) count += 1;
  return { labels: cells.slice(0, count), amounts: cells.slice(count) };
}

/** Gives the texts by month, or a `problem`. A thirteenth that is the sum of the twelve is the row's total. */
function inOrder(amounts, first, context) {
  const { months, at } = context;
  const cents = amounts.map((text) => readPasted(text, context).cents ?? 0);
  const room = months.length - first;
  // Each month may be shown rounded to a whole unit.
  const isTotal = Math.abs(cents[room] - sumOf(cents.slice(0, room))) <= room * 50;
  const isOver = cents.slice(isTotal ? room + 1 : room).some(Boolean);
  if (isOver || (!at && amounts.length < room))
    return { problem: `has ${countOf(amounts.length, 'amount')} for ${countOf(room, 'month')}` };
  return { texts: amounts.slice(0, room).map((text, index) => [months[first + index], text]) };
}

/**
 * Gives the `cells` that the text fills, and a sentence for each row that it has `leftOut`.
 * A row names its category, by name or code. If it was pasted `at` a cell, `{ categoryId, month }`, bare amounts
 * run on from there. `context` also has the grid's `categories` in order, its `months`, and `locale` and `base`.
 */
export function readPastedBudgets(text, context) {
  const { categories, months, at } = context;
  const rows = Papa.parse(text.replace(/[\r\n]+$/, ''), { delimiter: '\t' }).data.map((row) =>
    row.map((cell) => cell.trim()),
  );
  const monthsIn = (row) => row.map((cell) => monthNamed(cell, months));
  const heading = rows.findIndex((row) => monthsIn(row).filter((index) => index >= 0).length > 1);
  const columns = heading >= 0 && monthsIn(rows[heading]);
  const top = categories.findIndex(({ id }) => id === at?.categoryId);

  function readRow(row) {
    if (!columns) {
      const { labels, amounts } = partRow(row, context);
      return { labels, ...inOrder(amounts, at ? months.indexOf(at.month) : 0, context) };
    }
    const firstMonth = columns.findIndex((index) => index >= 0);
    const texts = columns.flatMap((index, column) => (index < 0 ? [] : [[months[index], row[column] ?? '']]));
    return { labels: row.slice(0, firstMonth), texts };
  }

  const [cells, leftOut, filled] = [{}, [], new Set()];
  rows.slice(heading + 1).forEach((row, index) => {
    const { labels, texts, problem } = readRow(row);
    const names = labels.filter(Boolean);
    const isBare = Boolean(at) && names.length === 0;
    if (!isBare && row.slice(labels.length).every((cell) => !cell)) return;
    // A department may stand before the category, and bear the name of another.
    const category = isBare
      ? categories[top + index]
      : names.map((name) => categoryNamed(name, categories)).findLast(Boolean);
    const fault =
      (!category && (isBare ? 'is below the last category' : 'is not the name or code of a category')) ||
      problem ||
      (filled.has(category) && 'is there twice; the first is used');
    if (fault)
      return void leftOut.push(`${names.length ? `“${names.join(' ')}”` : `Row ${index + 1}`} ${fault}.`);
    filled.add(category);
    for (const [month, typed] of texts) {
      const { cents, error } = readPasted(typed, context);
      cells[cellOf({ categoryId: category.id, month })] = error ? typed : cellText(cents);
    }
  });
  return { cells, leftOut };
}
