import { isClosed } from '../../closing/months.js';
import { countOf } from '../../describe.js';
import { isPaidOnEntry } from '../../finance/payments.js';
import { refuseIf } from '../../refusal.js';
import { nameKey } from '../../search.js';
import { isDate } from '../dates.js';
import { SUM, wordsOf } from '../headings.js';
import { ask, untilAsked } from '../questions.js';
import { findTable } from '../table.js';
import { countIf } from '../tally.js';
import { findEntryColumns, isEntryHeading } from './entryColumns.js';
import { lineReader } from './entryRows.js';
import { entryOf } from './entryValues.js';
import { nameFinder } from './names.js';
import { idFor, readRows } from './rows.js';

/** Titles, repeated headings and sums are not. */
function isMeantAsEntry({ cells }, { date, amount }) {
  if (isDate(cells[date], true)) return true;
  const isSum =
    cells.some((cell) => SUM.test(wordsOf(cell))) && countIf(cells, (cell) => /[a-z]{4}/i.test(cell)) < 3;
  return !isSum && countIf(cells, Boolean) > 1 && /\d/.test([cells[date], cells[amount]].join());
}

/** Each entry's rows, as `{ number, rows, exportedAs }`. Only our own export has several for one. */
function byEntry(rows, columns) {
  const entries = new Map();
  for (const row of rows) {
    const [reference, exportedAs] =
      (columns.split !== undefined && /^([\w-]+)\/\d$/.exec(row.cells[columns.reference])) || [];
    // A row that was copied to make another entry still has the reference of the first.
    const isCopy = entries.get(exportedAs)?.rows.some(({ cells }) => cells[columns.reference] === reference);
    const key = (!isCopy && exportedAs) || row;
    if (!entries.has(key))
      entries.set(key, { number: row.number, rows: [], exportedAs: key === row ? undefined : key });
    entries.get(key).rows.push(row);
  }
  return [...entries.values()];
}

const contentOf = ({ vesselId, date, kind, cents, currency, categoryKey, supplier, note, invoiceNumber }) => [
  ...[vesselId, date, kind === 'refund', cents, currency, categoryKey],
  nameKey([supplier, note, invoiceNumber].join(' ')),
];

/**
 * Reads a file of entries. It gives a Question, or `{ drafts, bad, unknown, newCategories }`.
 * `fleet` has the `user`, `today`, and by table the records that a row can name.
 */
export const readEntries = (file, options, fleet) =>
  untilAsked((found) => {
    const table = findTable(file, { isHeading: isEntryHeading, sheet: options.sheet });
    const columns = options.columns ?? findEntryColumns(table, fleet);
    Object.assign(found, { table, columns });
    const lacking = ['date', 'amount'].find((role) => columns[role] === undefined);
    if (lacking) ask('columns', `Which column holds the ${lacking}?`, { examples: table.rows.slice(0, 3) });

    const rows = table.rows.filter((row) => isMeantAsEntry(row, columns));
    const names = nameFinder(fleet, options.names);
    const readLine = lineReader(rows, { table, columns, options, names });
    const occurrences = new Map();
    const { good, bad } = readRows(byEntry(rows, columns), ({ number, exportedAs, ...entry }) => {
      const lines = entry.rows.map(readLine);
      const differs = (field) => lines.some((line) => line[field] !== lines[0][field]);
      refuseIf(
        ['date', 'vesselId', 'kind', 'currency'].some(differs) &&
          'The lines of its split differ in date, vessel, type or currency',
      );
      const draft = entryOf(lines, fleet, names);
      const content = idFor(...(exportedAs ? [exportedAs] : contentOf(lines[0])));
      occurrences.set(content, (occurrences.get(content) ?? 0) + 1);
      return { ...draft, number, exportedAs, stem: `${content}_${occurrences.get(content)}` };
    });
    return { drafts: good, bad, unknown: names.unknown(), newCategories: names.newCategories };
  });

/** Undefined if the fleet has the entry, or has deleted it by hand. One that an undo removed takes a new id. */
function freeId({ stem, exportedAs }, find) {
  const exported = exportedAs && find(exportedAs);
  if (exported && !exported.undone) return undefined;
  for (let turn = 1; ; turn += 1) {
    const earlier = find(`${stem}_${turn}`);
    if (!earlier?.undone) return earlier ? undefined : `${stem}_${turn}`;
  }
}

/** The `saves` for the drafts that the fleet lacks, each `{ values }`, and how many are `known`. `get(table, id)` gives a record. */
export function planEntries(drafts, get) {
  const saves = drafts.flatMap(({ values, payment, ...draft }) => {
    const id = freeId(draft, (each) => get('expenses', each));
    return id ? { values: { ...values, id, ...(payment && { payments: { [id]: payment } }) } } : [];
  });
  return { saves, known: drafts.length - saves.length };
}

const likeness = ({ vesselId, date, cents, currency }) => [vesselId, date, cents, currency].join();

/** What someone should know before they import these entries. `logged` are those that the fleet has. */
export function remarksOn(entries, { closed = {}, logged }) {
  const existing = new Set(logged.map(likeness));
  const isUnpaid = (entry) => !isPaidOnEntry(entry) && !(entry.payments?.[entry.id].cents >= entry.cents);
  return [
    [
      ({ date, vesselId }) => isClosed(date, closed[vesselId]),
      'dated in a closed month, and will count in the first open one',
    ],
    [isUnpaid, 'not paid in full, and will be listed in To pay'],
    [
      (entry) => existing.has(likeness(entry)),
      'of the same vessel, date and amount as one that is logged already',
    ],
  ].flatMap(([test, words]) => {
    const count = countIf(entries, test);
    return count > 0 ? `${countOf(count, 'entry is', 'entries are')} ${words}.` : [];
  });
}
