import { CURRENCIES, currenciesWritten } from '../currencies.js';
import { isGrouped, plainFigures } from '../figures.js';
import { ask, quoted } from './questions.js';

const SHAPE = /^(\D*?)([.,]?\d(?:[\d.,' ]*\d)?)(\D*)$/;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const SIDES = new Map([
  ...['dr', 'db', 'd', 's', 'af', 'od'].map((word) => [word, -1]),
  ...['cr', 'c', 'h', 'bij'].map((word) => [word, 1]),
]);

const otherMark = (mark) => (mark === '.' ? ',' : '.');

/** The decimal mark that some figures show by themselves, if they do. */
function markShownBy(figures) {
  const marks = THOUSANDS_OR_DECIMALS.test(figures) ? null : figures.match(/[.,]/g);
  return marks && (marks.at(-2) === marks.at(-1) ? otherMark(marks.at(-1)) : marks.at(-1));
}

function centsIn(figures, mark) {
  const [whole, fraction = '', more] = figures.split(mark);
  if (more || /\D/.test(fraction) || (/\D/.test(whole) && !isGrouped(whole))) return undefined;
  const cents =
    Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0').slice(0, 2)) + Number(fraction[2] >= 5);
  return Number.isSafeInteger(cents) ? cents : undefined;
}

/** How spreadsheets and banks write nothing. */
export const isBlank = (cell = '') => /^[\s\-–—€$£]*$|^n\/?a$/i.test(cell);

/**
 * A cell as `{ figures, isNegative, side, sign }`, if it is an amount. `side` is -1 or 1 if it says debit or credit,
 * and `sign` is that of its currency.
 */
export function partsOf(cell) {
  if (!cell || cell.length > 40) return undefined;
  const text = plainFigures(cell)
    .replace(/\d[.,]\d+e[+-]\d\d?$/i, (power) => Number(power.replace(',', '.')).toFixed(4))
    .replace(/([a-z])\.(?=\d)/i, '$1 ')
    .replace(/(\d)[.,]-{0,2}(?=$| \D)/, '$1');
  const [, before, figures, after] = SHAPE.exec(text) ?? [];
  if (!figures || centsIn(figures, markShownBy(figures) ?? '.') === undefined) return undefined;
  const parts = { figures, isNegative: /[-(]/.test(before + after) };
  for (const word of `${before} ${after}`.match(/[^-+()'*.| ]+/g) ?? []) {
    if (SIDES.has(word.toLowerCase())) parts.side = SIDES.get(word.toLowerCase());
    else if (currenciesWritten(word).length > 0 && !/^[km]$/i.test(word)) parts.sign = word;
    // A currency's sign that was saved in a code page which lacks it.
    else if (!/^[?¤\u0080\ufffd]$/.test(word)) return undefined;
  }
  return parts;
}

/** The signed cents of a figure that has no thousands marks, as in OFX and CAMT. */
export function plainCents(text) {
  const { figures, isNegative } = partsOf(text) ?? {};
  const cents = figures && centsIn(figures, markShownBy(figures) ?? (figures.includes(',') ? ',' : '.'));
  return isNegative ? 0 - cents : cents;
}

function decimalMarkIn(found, { decimalMark, currency }) {
  const doubtful = found.filter(({ figures }) => THOUSANDS_OR_DECIMALS.test(figures));
  const shown = new Set(found.flatMap(({ figures }) => markShownBy(figures) ?? []));
  if (doubtful.length === 0 || shown.size === 1) return [...shown, '.'][0];
  if (decimalMark) return decimalMark;
  const [{ figures, row }] = doubtful;
  const mark = figures.at(-4);
  // Whatever writes 500 with no decimals would not write 1.25 as 1.250.
  const areWhole =
    found.some((each) => /^[1-9]\d*$/.test(each.figures)) &&
    doubtful.some((each) => each.figures.endsWith('0'));
  if (shown.size === 0 && (areWhole || CURRENCIES[currency]?.decimals === 0)) return otherMark(mark);
  return ask('decimalMark', `How much is ${quoted(figures)}?`, {
    examples: [row],
    choices: [
      { value: otherMark(mark), label: figures.replace(mark, '') },
      { value: mark, label: `About ${Math.round(figures.replace(mark, '.'))}` },
    ],
  });
}

/**
 * Gives the function that reads a cell of these `columns` as `{ cents, side, sign }`, or as undefined if it is no
 * amount. A blank is 0. If nothing shows whether "1.234" is over a thousand, it asks.
 */
export function amountReader(rows, columns, options) {
  const known = new Map();
  for (const row of rows) {
    for (const cell of columns.map((index) => row.cells[index]))
      if (!known.has(cell)) known.set(cell, { ...partsOf(cell), row });
  }
  const usual = decimalMarkIn(
    [...known.values()].filter(({ figures }) => figures),
    options,
  );
  const hasTwoDecimals = [...known.values()].some(({ figures = '' }) => /[.,]\d\d$/.test(figures));
  // Among amounts with two decimals, one with three is more likely a thousand that someone else typed.
  const isStray = (figures) =>
    THOUSANDS_OR_DECIMALS.test(figures) &&
    figures.includes(usual) &&
    !options.decimalMark &&
    CURRENCIES[options.currency]?.decimals !== 3 &&
    hasTwoDecimals;

  return (cell) => {
    const { figures, isNegative, side, sign } = known.get(cell) ?? partsOf(cell) ?? {};
    if (!figures) return isBlank(cell) ? { cents: 0 } : undefined;
    if (isStray(figures)) return undefined;
    const cents = centsIn(figures, markShownBy(figures) ?? usual);
    return { cents: isNegative ? 0 - cents : cents, side, sign };
  };
}
