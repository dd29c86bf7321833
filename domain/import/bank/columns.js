import { isCurrency, signInHeading } from '../currency.js';
import {
  AMOUNT,
  BALANCE,
  CREDIT,
  CURRENCY,
  DATE,
  DEBIT,
  FOREIGN,
  holding,
  IDENTIFIER,
  NOTE,
  PARTY,
  STATUS,
  wordsOf,
} from '../headings.js';
import { hasDate } from '../table.js';
import { mostly } from '../tally.js';
import { findMoneyColumns } from './moneyColumns.js';
import { BOOKED, sideIn, UNBOOKED } from './words.js';

const BOOKING = holding(
  'post* book* complet* settle* clear* process* compta* fin contab* registr* finaliz* buchung* abschluss* boek* verwerk* bo[gk]f* ksieg* konyvel*',
);
const NOT_OF_THE_LINE = holding(
  'valu* valeur valor wert* rente* interest due echeance statement from to period export* abrechnung* invoice',
);
const DIRECTION = holding('direction sign indicator sens segno signo kennzeichen d-c c-d d-k dc cdt');
const ABOUT_THE_PLACE = holding('city state zip country category address');
const REFERENCE = holding('reference referenz');

export const isHeading = (cell, isFigure) =>
  !isFigure &&
  cell.length < 60 &&
  [DATE, AMOUNT, DEBIT, CREDIT, BALANCE, CURRENCY, PARTY, NOTE].some((words) => words.test(wordsOf(cell)));

/** The date of booking before that of the purchase, and either before the date for interest. */
function dateColumn(columns) {
  const dates = columns.filter(({ isOfDates }) => isOfDates);
  const most = Math.max(...dates.map(({ filled }) => filled));
  const rank = ({ words, filled, sample }) =>
    (BOOKING.test(words) ? 4 : -4 * NOT_OF_THE_LINE.test(words)) -
    8 * (IDENTIFIER.test(words) && !DATE.test(words)) -
    10 * (filled * 2 < most) +
    (new Set(sample).size > 1);
  return dates.sort((a, b) => rank(b) - rank(a))[0];
}

const namesDirection = ({ words }) => DIRECTION.test(words) || (DEBIT.test(words) && CREDIT.test(words));

/** A column that says "credit" in every row may as well be the kind of card. */
function directionColumn(columns, rows) {
  function saysWhich(column) {
    const cells = [...new Set(rows.map((row) => row.cells[column.index] ?? ''))];
    if (cells.length > 8) return false;
    const sides = cells.filter(Boolean).map((cell) => sideIn(cell, wordsOf(cell)));
    if (sides.length === 0 || !sides.every(Boolean)) return false;
    if (namesDirection(column) || new Set(sides).size > 1) return true;
    return cells.includes('')
      ? cells.some((cell) => /^[cd]r$/i.test(cell))
      : cells.every((cell) => /^(d|af)/i.test(cell));
  }
  return columns.find(saysWhich);
}

/** It looks like one that says which way the money went, but in words that we do not know. */
export function unknownDirection({ columns }, chosen) {
  return columns.find((column) => {
    const values = [...new Set(column.sample)];
    const sides = new Set(values.flatMap((cell) => sideIn(cell, wordsOf(cell)) ?? []));
    const isFlag =
      values.length === 2 && (namesDirection(column) || values.every((cell) => /^[a-z]$/i.test(cell)));
    return !Object.values(chosen).flat().includes(column.index) && (isFlag || sides.size > 1);
  });
}

function statusColumn(texts) {
  const isState = (cell) => cell.length < 30 && [BOOKED, UNBOOKED].some((words) => words.test(wordsOf(cell)));
  return (
    texts.find(({ words, sample }) => STATUS.test(words) && sample.some(isState)) ??
    texts.find(({ words, sample }) => !NOTE.test(words) && !PARTY.test(words) && sample.every(isState))
  );
}

/** Not the currency of a purchase abroad, which is given beside an amount of its own or only in some rows. */
function currencyColumn(columns, money, rows) {
  const at = money.amount ?? money.debit;
  if (at === undefined || signInHeading(columns[at].heading)) return undefined;
  const all = columns.filter(({ sample }) => mostly(sample, isCurrency));
  const isMixed = ({ sample }) => new Set(sample).size > 1;
  const hasOtherAmount = columns.some(
    ({ index, words, isOfAmounts }) =>
      isOfAmounts && !Object.values(money).includes(index) && (FOREIGN.test(words) || CURRENCY.test(words)),
  );
  const distance = ({ index }) => Math.abs(index - at - 0.1);
  return all
    .filter(({ words, filled }) => !FOREIGN.test(words) && filled >= rows.length * 0.9)
    .filter(() => all.length > 1 || !hasOtherAmount)
    .sort(
      (a, b) =>
        Math.round(distance(a)) - Math.round(distance(b)) ||
        isMixed(a) - isMixed(b) ||
        distance(a) - distance(b),
    )[0];
}

function descriptionColumns(texts) {
  const named = (words) =>
    texts.filter(
      (each) => words.test(each.words) && !IDENTIFIER.test(each.words) && !ABOUT_THE_PLACE.test(each.words),
    );
  const found = [...new Set([...named(PARTY), ...named(NOTE)])];
  if (found.length > 0) return [...new Set([...found, ...named(REFERENCE)])];
  const letters = ({ sample }) => [...new Set(sample)].join(' ').replace(/\S*\d\S*|\s/g, '').length;
  return texts
    .filter(letters)
    .sort((a, b) => letters(b) - letters(a))
    .slice(0, 2)
    .sort((a, b) => a.index - b.index);
}

/**
 * The index of each column of a statement, by its heading and by what it holds: `date`, `amount` or `debit` and
 * `credit`, and any `direction`, `fee`, `balance`, `currency` and `status`. `description` is a list of them.
 */
export function findColumns(table, currency) {
  const { columns } = table;
  const date = dateColumn(columns);
  const rows = table.rows
    .slice(0, 2000)
    .filter((row) => hasDate(row) || /^\d+$/.test(row.cells[date?.index]));
  const money = findMoneyColumns(columns, rows, currency);
  const texts = columns.filter(
    ({ filled, isOfDates, isOfAmounts }) => filled > 0 && !isOfDates && !isOfAmounts,
  );
  const found = {
    date,
    direction: money.amount === undefined ? undefined : directionColumn(columns, rows),
    status: statusColumn(texts),
    currency: currencyColumn(columns, money, rows),
  };
  return {
    ...money,
    ...Object.fromEntries(
      Object.entries(found).flatMap(([role, column]) => (column ? [[role, column.index]] : [])),
    ),
    description: descriptionColumns(texts.filter((each) => !Object.values(found).includes(each))).map(
      ({ index }) => index,
    ),
  };
}
