import { refuseIf } from '../refusal.js';
import { isBlank, partsOf } from './amounts.js';
import { isDate } from './dates.js';
import { DATE, wordsOf } from './headings.js';
import { MOST_ROWS, MOST_TITLES, TOO_LONG } from './limits.js';
import { ask } from './questions.js';
import { countIf, mostly } from './tally.js';

const SAMPLE = 200;

const isFigure = (cell) => isDate(cell) || Boolean(partsOf(cell));

export const hasDate = ({ cells }) => cells.some((cell) => isDate(cell));

/** How many of a row's cells are headings. A row that has figures besides has none. */
export const headingsIn = ({ cells }, isHeading) =>
  cells.some((cell) => isFigure(cell) && !isHeading(cell, true)) ? 0 : countIf(cells, isHeading);

function headingIndex(rows, isHeading) {
  const top = rows.slice(0, MOST_TITLES);
  const counts = top.map((row) => headingsIn(row, isHeading));
  const most = Math.max(...counts);
  if (most > 1) return counts.indexOf(most);
  // Headings in a language that we lack still stand just above the first date.
  const firstDated = top.findIndex((row) => hasDate(row) && countIf(row.cells, Boolean) > 2);
  const above = top[firstDated - 1]?.cells ?? [];
  if (countIf(above, Boolean) > 2 && !above.some(isFigure)) return firstDated - 1;
  return most > 0 && firstDated < 0 ? counts.indexOf(most) : -1;
}

function columnOf(rows, index, heading = '') {
  const filled = rows.map(({ cells }) => cells[index]).filter((cell) => !isBlank(cell) && cell !== heading);
  const step = Math.ceil(filled.length / SAMPLE);
  const sample = filled.filter((_, place) => place % step === 0);
  const words = wordsOf(heading);
  const isOfDates = mostly(sample, (cell) => isDate(cell, DATE.test(words)));
  return {
    index,
    heading,
    words,
    sample,
    filled: filled.length,
    isOfDates,
    isOfAmounts: !isOfDates && mostly(sample, partsOf),
  };
}

function tableOf({ name, rows: all }, isHeading) {
  const at = headingIndex(all, isHeading);
  const [headings, rows] = [all[at]?.cells ?? [], all.slice(at + 1)];
  const width = rows.reduce((widest, { cells }) => Math.max(widest, cells.length), headings.length);
  // In a short table, titles and footers could outnumber the rows.
  const dated = rows.length < SAMPLE ? rows.filter(hasDate) : [];
  return {
    name,
    titles: all.slice(0, Math.max(at, 0)),
    headings,
    rows,
    columns: Array.from({ length: width }, (_, index) =>
      columnOf(dated.length > 0 ? dated : rows, index, headings[index]),
    ),
  };
}

/**
 * A file's table, as `{ name, titles, headings, rows, columns }`. `isHeading(cell, isFigure)` knows the headings that it
 * may have. If several sheets could be meant, it asks.
 */
export function findTable({ sheets }, { isHeading, suits = ({ headings }) => headings.length > 0, sheet }) {
  refuseIf(!sheets && 'This is a bank’s statement. Import it under Statement.');
  const tables = sheets.filter(({ rows }) => rows.length > 0).map((each) => tableOf(each, isHeading));
  refuseIf(tables.length === 0 && 'This file is empty.');
  const likely = tables.some(suits) ? tables.filter(suits) : tables;
  const table =
    likely.find(({ name }) => name === sheet || likely.length === 1) ??
    ask('sheet', 'Which sheet do you want to import?', {
      choices: likely.map(({ name }) => ({ value: name, label: name })),
    });
  refuseIf(table.rows.length > MOST_ROWS && TOO_LONG);
  return table;
}

/** Two files with the same layout can be read with the same choices. */
export const layoutOf = ({ columns }) =>
  columns
    .map(({ words }) => words)
    .join('|')
    .slice(0, 2000);

/** True if an amount's comma has been taken for a separator, which leaves its row too long. */
export const isCutAtComma = ({ headings }, { cells }, index) =>
  headings.length > 0 &&
  cells.length > headings.length &&
  /^\D*\d+(\.\d{3})*$/.test(cells[index]) &&
  /^(\d\d?|\d{3}(\.\d\d?)?)$/.test(cells[index + 1]);
