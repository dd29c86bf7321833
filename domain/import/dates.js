import { formatDate } from '../dates.js';
import { monthNamed } from '../scan/dates.js';
import { nameKey } from '../search.js';
import { ask, quoted } from './questions.js';

const ORDERS = ['dmy', 'mdy', 'ymd'];

const WEEKDAY =
  /^(mon|tue|wed|thu|fri|sat|sun|lun|mar(?=di|te)|mer|mie|jeu|jue|gio|ven|vie|sam|sab|dim|dom|die|mit|don|fre|son|maan|din|woe|vri|zat|zon)[a-z]*\.?,? /;
const TIME = String.raw`[ t,_:-]+(?:at )?\d\d?[:.h]\d\d[\d:.]*(?: ?[a-z.]{1,5}){0,2}`;
const spelt = (pattern) => new RegExp(String.raw`^${pattern.source}\.?(?:${TIME})?(?:z| ?[+-]\d\d:?\d\d)?$`);

const IN_FIGURES = spelt(/(\d{4}|\d\d?)(?: ?[./-] ?| )(\d\d?)(?: ?[./-] ?| )(\d{4}|\d\d?)/);
const DAY_AND_NAME = spelt(
  /(\d\d?)(?:st|nd|rd|th|er|[°º])?[ ./-]*(?:de |of )?([a-z]{3,10})[ .,'/-]*(?:del? )?(\d{4}|\d\d)/,
);
const NAME_AND_DAY = spelt(/([a-z]{3,10})[ ./-]*(\d\d?)(?:st|nd|rd|th)?[ .,'/-]+(\d{4}|\d\d)/);
const YEAR_AND_NAME = spelt(/(\d{4})[ ./-]+([a-z]{3,10})[ ./-]+(\d\d?)/);
const RUN_TOGETHER = spelt(/((?:19|20)\d\d)(\d\d)(\d\d)(?:t?\d{6}(?:\.\d+)?(?:\[.*\])?)?/);

export function dateOf(year, month, day) {
  const century = { 2: year < 70 ? '20' : '19', 4: '' }[year.length];
  const date = `${century}${year}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return /^(19|20)\d\d-\d\d-\d\d$/.test(date) && new Date(date).toJSON()?.startsWith(date) ? date : undefined;
}

const inAnyOrder = (date) => date && { dmy: date, mdy: date, ymd: date };

function inFigures(a, b, c, isDotted) {
  if (a.length === 4) return inAnyOrder(dateOf(a, b, c));
  const readings = { dmy: dateOf(c, b, a), mdy: dateOf(c, a, b), ymd: dateOf(a, b, c) };
  return ORDERS.some((order) => readings[order]) ? { ...readings, isDotted } : undefined;
}

/** A number is a date only where one is expected: a spreadsheet's count of days, or figures that are run together. */
function asNumber(text) {
  if (/^[345]\d{4}([.,]\d+)?$/.test(text))
    return inAnyOrder(new Date(Date.UTC(1899, 11, 30 + parseInt(text, 10))).toJSON().slice(0, 10));
  const [, ...figures] = /^(\d\d)(\d\d)(\d{4}|\d\d)$/.exec(text) ?? [];
  return figures.length > 0 ? inFigures(...figures) : undefined;
}

const SPELLINGS = [
  [IN_FIGURES, ([text, a, b, c]) => inFigures(a, b, c, /^\d+\./.test(text))],
  [DAY_AND_NAME, ([, day, name, year]) => inAnyOrder(dateOf(year, monthNamed(name), day))],
  [NAME_AND_DAY, ([, name, day, year]) => inAnyOrder(dateOf(year, monthNamed(name), day))],
  [YEAR_AND_NAME, ([, year, name, day]) => inAnyOrder(dateOf(year, monthNamed(name), day))],
  [RUN_TOGETHER, ([, ...figures]) => inAnyOrder(dateOf(...figures))],
];

/** The date that a cell gives in each order, as `{ dmy, mdy, ymd }`; undefined if it is no date in any. */
function readingsOf(cell, isExpected) {
  if (!cell || cell.length > 60 || !/\d/.test(cell)) return undefined;
  const text = nameKey(cell).replace(WEEKDAY, '');
  const [pattern, read] = SPELLINGS.find(([each]) => each.test(text)) ?? [];
  return read?.(pattern.exec(text)) ?? (isExpected ? asNumber(text) : undefined);
}

export const isDate = (cell, isExpected) => Boolean(readingsOf(cell, isExpected));

function spanOf(readings, order) {
  const dates = readings.map((each) => each[order]).sort();
  return Date.parse(dates.at(-1)) - Date.parse(dates[0]);
}

/** Nobody puts the month first with dots. A short year comes first only if that brings the dates closer together. */
function likelyOrders(readings, possible) {
  const usual = possible.filter(
    (order) =>
      order !== 'mdy' || !possible.includes('dmy') || !readings.every(({ isDotted }) => isDotted ?? true),
  );
  const isWider =
    usual.includes('ymd') && usual.some((order) => spanOf(readings, order) < spanOf(readings, 'ymd'));
  return isWider ? usual.slice(0, -1) : usual;
}

/**
 * Gives the function that reads a cell of the first of these `columns` as a date. The others may show the order of
 * day and month. If nothing does, it asks.
 */
export function dateReader(rows, columns, dateOrder) {
  const cellsIn = (indexes) => [
    ...new Set(rows.flatMap(({ cells }) => indexes.map((index) => cells[index]))),
  ];
  const known = new Map(cellsIn(columns).map((cell) => [cell, readingsOf(cell, true)]));
  const [own, all] = [columns.slice(0, 1), columns].map((each) =>
    cellsIn(each).flatMap((cell) => known.get(cell) ?? []),
  );
  const fitting = (readings) => ORDERS.filter((order) => readings.every((each) => each[order]));
  const possible = [fitting(all), fitting(own), ORDERS.slice(0, 2)].find((orders) => orders.length > 0);
  const likely = possible.includes(dateOrder) ? [dateOrder] : likelyOrders(own, possible);

  const readingsIn = (row) => known.get(row.cells[columns[0]]);
  const doubtful = rows.filter((row) => new Set(likely.map((order) => readingsIn(row)?.[order])).size > 1);
  if (doubtful.length === 0) return (cell) => known.get(cell)?.[likely[0]];
  const example = doubtful.find((row) => likely.every((order) => readingsIn(row)[order])) ?? doubtful[0];
  const choiceOf = (value) => ({
    value,
    label: readingsIn(example)[value]
      ? formatDate(readingsIn(example)[value], 'D MMMM YYYY')
      : 'It is a slip',
  });
  return ask('dateOrder', `Which date is ${quoted(example.cells[columns[0]])}?`, {
    examples: [...new Set([example, ...doubtful.slice(0, 3)])],
    choices: likely.map(choiceOf),
  });
}
