import { monthOf } from '../../dates.js';
import { excessOf } from '../../money.js';
import { countedCopy } from '../../records.js';
import { refuseIf } from '../../refusal.js';
import { monthNamed } from '../../scan/dates.js';
import { nameKey } from '../../search.js';
import { budgets } from '../../tables/planning.js';
import { amountReader, isBlank } from '../amounts.js';
import { currencyMeant, signInHeading } from '../currency.js';
import { dateReader, isDate } from '../dates.js';
import { AMOUNT, CURRENCY, DATE, exactly, holding, SUM, wordsOf } from '../headings.js';
import { ask, quoted, untilAsked } from '../questions.js';
import { findTable, isCutAtComma } from '../table.js';
import { mostly } from '../tally.js';
import { CATEGORY, CODE, LEDGER, VESSEL } from './entryColumns.js';
import { nameFinder, recordNamed } from './names.js';
import { columnsByHeading, headingAmong, readRows } from './rows.js';

const ROLES = [
  ['vessel', VESSEL],
  ['code', CODE],
  ['category', CATEGORY],
  ['category', LEDGER],
  ['year', exactly('year annee anno ano jahr jaar')],
  ['month', holding('month period mois mese mes monat maand'), ({ words }) => !/^per /.test(words)],
  ['month', DATE],
  ['currency', CURRENCY],
  ['amount', holding('budget presupuesto begroting'), ({ isOfAmounts }) => isOfAmounts],
  ['amount', AMOUNT],
];

/** "Jan", "janvier 2027", "Jan-27", "2027-01" or "01/2027" as `{ number, year }`. */
function monthIn(cell = '') {
  const text = nameKey(cell);
  const [, name, after] = /^([a-z]{3,10})\.?(?:[ /'-]*(?:20)?(\d\d))?$/.exec(text) ?? [];
  if (name) return monthNamed(name) ? { number: monthNamed(name), year: after && `20${after}` } : undefined;
  const [, first, second] = /^(20\d\d|\d\d?)[./-](20\d\d|\d\d?)$/.exec(text) ?? [];
  const [year, number] = first?.length === 4 ? [first, second] : [second, first];
  return year?.length === 4 && number >= 1 && number <= 12 ? { number: Number(number), year } : undefined;
}

const isMonth = (cell) => Boolean(monthIn(cell)) || isDate(cell);

const isHeading = (cell, isFigure) => isMonth(cell) || headingAmong(ROLES)(cell, isFigure);

function findColumns({ columns }, fleet) {
  const chosen = columnsByHeading(columns, ROLES);
  const holds = (test) =>
    columns.find(
      ({ index, heading, sample }) =>
        !Object.values(chosen).includes(index) && !isMonth(heading) && mostly(sample.slice(0, 30), test),
    )?.index;
  chosen.vessel ??= holds((cell) => recordNamed(fleet, 'vessels', cell));
  chosen.month ??= holds(isMonth);
  chosen.category ??=
    holds((cell) => recordNamed(fleet, 'categories', cell)) ??
    chosen.code ??
    holds((cell) => /[a-z]{3}/i.test(cell));
  chosen.amount ??= holds((cell) => /\d/.test(cell));
  return chosen.month === undefined ? { ...chosen, amount: undefined } : chosen;
}

/** Gives the function that reads a cell as a month. One without a year takes its row's, or that of the title. */
function monthReader(cells, { table, columns, options, today }) {
  const asRows = cells.map((cell) => ({ cells: [cell] })).filter((row) => isDate(row.cells[0], true));
  // A spreadsheet turns a month into its first day.
  const isFirst = (pattern) => asRows.every((row) => pattern.test(row.cells[0]));
  const readDate = dateReader(
    asRows,
    [0],
    options.dateOrder ?? ((isFirst(/^0?1\D/) && 'dmy') || (isFirst(/^\d+\D0?1\D/) && 'mdy')),
  );
  const inTitles = new Set(
    [table.name, ...table.titles.map((row) => row.cells)].join(' ').match(/(?<![\d./-])20\d\d(?![\d./-])/g),
  );
  const askForYear = (row) =>
    ask('year', 'Which year are these budgets for?', {
      examples: [row],
      choices: [-2, -1, 0, 1]
        .map((ahead) => String(Number(today.slice(0, 4)) + ahead))
        .map((value) => ({ value, label: value })),
    });
  return (cell, row) => {
    const named = /^(0?[1-9]|1[0-2])$/.test(cell) ? { number: cell } : monthIn(cell);
    if (!named) return readDate(cell) && monthOf(readDate(cell));
    const year =
      named.year ||
      row.cells[columns.year] ||
      options.year ||
      (inTitles.size === 1 ? [...inTitles][0] : askForYear(row));
    return `${year}-${String(named.number).padStart(2, '0')}`;
  };
}

/**
 * Reads budgets with a column for each month, or a row for each. It gives a Question, or
 * `{ drafts, bad, unknown, newCategories }`.
 */
export const readBudgets = (file, options, fleet) =>
  untilAsked((found) => {
    const table = findTable(file, { isHeading, sheet: options.sheet });
    const columns = options.columns ?? findColumns(table, fleet);
    Object.assign(found, { table, columns });
    const isWide = columns.month === undefined;
    const amounts = table.columns.filter(({ index, heading }) =>
      isWide ? isMonth(heading) : index === columns.amount,
    );
    const askForColumns = (question) => ask('columns', question, { examples: table.rows.slice(0, 3) });
    if (amounts.length === 0 || columns.category === undefined)
      askForColumns('Which columns hold the category, the month and the amount?');
    const bare = amounts.map(({ heading }) => monthIn(heading)).filter((month) => month && !month.year);
    if (bare.some(({ number }, index) => number <= bare[index - 1]?.number))
      askForColumns('These months run into another year. Give each heading its year, as in “Jan 2027”.');

    const names = nameFinder(fleet, options.names);
    const isSum = ({ cells }) =>
      !names.known('categories', cells[columns.category] ?? '') &&
      cells.some((cell) => SUM.test(wordsOf(cell)));
    const hasAmount = ({ cells }) =>
      amounts.some(({ index, heading }) => !isBlank(cells[index]) && cells[index] !== heading);
    const rows = table.rows.filter((row) => hasAmount(row) && !isSum(row));
    const monthCell = (row, { heading }) => (isWide ? heading : (row.cells[columns.month] ?? ''));
    const monthCells = [...new Set(rows.flatMap((row) => amounts.map((column) => monthCell(row, column))))];
    const readMonth = monthReader(monthCells, { table, columns, options, today: fleet.today });
    const readAmount = amountReader(
      rows,
      amounts.map(({ index }) => index),
      options,
    );

    function budgetIn(row, column) {
      const [cell = '', month] = [row.cells[column.index], readMonth(monthCell(row, column), row)];
      refuseIf(
        !budgets.schema.shape.month.safeParse(month).success &&
          `${quoted(monthCell(row, column))} is not a month`,
      );
      refuseIf(isCutAtComma(table, row, column.index) && 'A comma has cut an amount in two');
      const { cents, sign } = readAmount(cell) ?? {};
      refuseIf(!(cents >= 0) && `${quoted(cell)} is not an amount for a budget`);
      const written = row.cells[columns.currency] || sign || (!isWide && signInHeading(column.heading));
      refuseIf(
        written &&
          currencyMeant(written, fleet.base) !== fleet.base &&
          `It is in ${written}, and the fleet’s budgets are in ${fleet.base}`,
      );
      refuseIf(excessOf(cents, fleet.base));
      return cents > 0 ? { month, cents, baseCurrency: fleet.base } : [];
    }
    const { good, bad } = readRows(rows, (row) => {
      const months = amounts.flatMap((column) => budgetIn(row, column));
      const [vesselId, categoryId] = names.idsOf(
        ['vessels', row.cells[columns.vessel] ?? ''],
        ['categories', row.cells[columns.category] ?? ''],
      );
      return months.map((budget) => ({ values: { ...budget, vesselId, categoryId } }));
    });
    return { drafts: good.flat(), bad, unknown: names.unknown(), newCategories: names.newCategories };
  });

/** The `saves` as `{ values, set, was }`, and how many are `known`. Rows for the same budget are added up. */
export function planBudgets(drafts, get) {
  const wanted = new Map();
  for (const { values } of drafts) {
    const id = budgets.idOf(values);
    wanted.set(id, { ...values, id, cents: values.cents + (wanted.get(id)?.cents ?? 0) });
  }
  const saves = [...wanted.values()].flatMap((values) => {
    const known = get('budgets', values.id) && countedCopy(get('budgets', values.id));
    return known?.cents === values.cents
      ? []
      : { values, set: { cents: values.cents }, was: known && { cents: known.cents } };
  });
  return { saves, known: wanted.size - saves.length };
}
