import Papa from 'papaparse';
import { refuseIf } from '../refusal.js';
import { isDate } from './dates.js';
import { MOST_COLUMNS, MOST_ROWS, MOST_TITLES, TOO_LONG, TOO_WIDE } from './limits.js';
import { commonest } from './tally.js';

const SEPARATORS = ['\t', ';', '|', ','];
// A spreadsheet may save all its empty rows too.
const MOST_LINES = 2 ** 20;

/** Without what keeps a spreadsheet from taking it for a number or a formula. */
const bare = (cell) =>
  cell
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[=+\-@\d])/, '');

function parse(text, delimiter, settings) {
  const spaceBeforeQuote = new RegExp(`[${delimiter}] +(?="(?!"[^${delimiter}\\n]))`, 'g');
  return Papa.parse(text.replace(spaceBeforeQuote, delimiter), { delimiter, newline: '\n', ...settings });
}

/** Titles and decimal commas mislead a plain count. The right separator sets dates apart, and gives even rows. */
function separatorOf(text) {
  const tried = SEPARATORS.map((separator) => {
    const rows = parse(text.slice(0, 100_000), separator, { preview: 300 }).data.filter(
      (row) => row.length > 1,
    );
    const width = commonest(rows.map((row) => row.length));
    return {
      separator,
      dated: rows.filter((row) => row.some((cell) => isDate(bare(cell)))).length,
      even: rows.filter((row) => row.length === width).length,
    };
  });
  return tried.sort((a, b) => b.dated - a.dated || b.even - a.even)[0].separator;
}

function rowsOf(text) {
  const rows = [];
  let number = 0;
  parse(text, separatorOf(text), {
    step({ data, errors }) {
      number += 1;
      refuseIf((rows.length > MOST_ROWS + MOST_TITLES || number > MOST_LINES + 1) && TOO_LONG);
      const swallows = errors.length > 0 && data.some((cell) => cell.includes('\n'));
      refuseIf(swallows && `Row ${number} opens a quotation mark and does not close it.`);
      refuseIf(data.slice(MOST_COLUMNS).some(Boolean) && TOO_WIDE);
      const cells = data.slice(0, MOST_COLUMNS).map(bare);
      if (cells.some(Boolean)) rows.push({ number, cells });
    },
  });
  return rows;
}

/** A spreadsheet that expected another separator has put each whole row in one cell. */
export function partedAgain(rows) {
  if (rows.some(({ cells }) => cells.slice(1).some(Boolean))) return rows;
  const parted = rowsOf(rows.map(({ cells }) => cells[0]).join('\n'));
  return parted.some(({ cells }) => cells.some((cell) => isDate(cell))) ? parted : rows;
}

export const splitRows = (text) => partedAgain(rowsOf(text.replace(/\r\n?/g, '\n')));
