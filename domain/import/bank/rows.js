import { isBlank, partsOf } from '../amounts.js';
import { isDate } from '../dates.js';
import { SUM, wordsOf } from '../headings.js';
import { ask, quoted } from '../questions.js';
import { hasDate, headingsIn } from '../table.js';
import { countIf } from '../tally.js';
import { isHeading } from './columns.js';
import { BOOKED, CLOSING, OPENING, UNBOOKED } from './words.js';

const SEVERAL_TABLES = 'starts another table. Save each table as a file of its own';

/** A statement with a line missing would mislead, so one row that cannot be read stops it. */
export const stopAt = (row, fault) => ask('columns', `Row ${row.number} ${fault}.`, { examples: [row] });

export const says = ({ cells }, words) =>
  cells.some((cell) => /^\D.{3,60}$/.test(cell) && words.test(wordsOf(cell)));

const hasMoney = ({ cells }) => cells.some((cell) => /[.,]\d\d?\D*$/.test(cell) && partsOf(cell));

function refuseOtherTables({ titles, headings, rows }, isDated) {
  const above = titles.filter(
    (row) => countIf(row.cells, Boolean) > 3 && hasDate(row) && hasMoney(row) && !says(row, SUM),
  );
  if (above.length > 1) stopAt(above[0], SEVERAL_TABLES);
  const last = rows.findLastIndex(isDated);
  const other = rows
    .slice(0, Math.max(last, 0))
    .find(
      (row) => !isDated(row) && headingsIn(row, isHeading) > 2 && row.cells.join('') !== headings.join(''),
    );
  if (other && rows.findIndex(isDated) < rows.indexOf(other)) stopAt(other, SEVERAL_TABLES);
}

/** Where some rows are marked as booked, any other mark is taken to mean that a row is not. */
function unbookedStates({ rows }, index) {
  const states = [...new Set(rows.map(({ cells }) => cells[index]))].filter(Boolean);
  const isBooked = (state) => BOOKED.test(wordsOf(state)) && !UNBOOKED.test(wordsOf(state));
  const marksBooked = states.some(isBooked);
  return new Set(states.filter((state) => (marksBooked ? !isBooked(state) : UNBOOKED.test(wordsOf(state)))));
}

/** Gives a table's `booked` rows, with the `pending` and `blank` of a Statement. Titles, sums and balances are none of those. */
export function sortRows(table, columns) {
  const money = [columns.amount, columns.debit, columns.credit];
  const dated = new Set(table.rows.filter(({ cells }) => isDate(cells[columns.date], true)));
  const isDated = (row) => dated.has(row);
  refuseOtherTables(table, isDated);
  const [first, last] = [table.rows.find(isDated), table.rows.findLast(isDated)];
  const unbooked = unbookedStates(table, columns.status);
  const sorted = { booked: [], pending: 0, blank: [] };
  const isPendingTitle = ({ cells }) => cells.join('').length < 40 && UNBOOKED.test(wordsOf(cells.join('')));
  const isTitle = (row) => row && !isDated(row) && countIf(row.cells, Boolean) === 1 && Boolean(row.cells[0]);
  let isUnderPending = isTitle(table.titles.at(-1)) && isPendingTitle(table.titles.at(-1));

  for (const row of table.rows) {
    const { cells } = row;
    const date = cells[columns.date] ?? '';
    if (isTitle(row)) isUnderPending = isPendingTitle(row);
    const hasAmount = money.some((index) => (isDated(row) ? !isBlank(cells[index]) : partsOf(cells[index])));
    const isCutShort = row === last && money.every((index) => !(index < cells.length)) && cells.length > 1;
    if (says(row, OPENING) || says(row, CLOSING)) continue;
    if (isCutShort) stopAt(row, 'ends before its amount');
    if (!hasAmount && isDated(row)) sorted.blank.push(row.number);
    if (!hasAmount) continue;

    if (
      isUnderPending ||
      unbooked.has(cells[columns.status]) ||
      (!isDated(row) && UNBOOKED.test(wordsOf(date)))
    )
      sorted.pending += 1;
    else if (isDated(row)) sorted.booked.push(row);
    // Its purchase has a date, but its booking has none yet.
    else if (isBlank(date) && hasDate(row)) sorted.pending += 1;
    else if (says(row, SUM)) continue;
    else if (row.number > first?.number && row.number < last.number)
      stopAt(row, date ? `has ${quoted(date)} for a date` : 'has no date');
    else if (/^\d/.test(date) && table.headings.length + date.split(/\D+/).length > 2)
      stopAt(row, `has ${quoted(date)} for a date`);
    else if (isBlank(date) && columns.description?.some((index) => cells[index])) sorted.pending += 1;
  }
  return sorted;
}
