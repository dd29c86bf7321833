import { amountsOn, isCurrencyMark, wholeAmountOn } from './amounts.js';
import * as words from './words.js';

// Where one label's figures end and the next label begins, as in "Total 12.00 Cash 20.00".
const NEXT_LABEL = /(?<=\d[.,]\d\d[^a-z\d]{1,6})(?!euro)(?=[a-z]{4}.*\d[.,]\d\d)/;
const SUGGESTED_TIP = /\d ?%.*\b(tip|gratuity)\b.*total|^\W*\d\d ?%\W+\d.*total/;
const NO_TOTAL = [words.PART, words.CASH, words.CHANGE, words.BESIDE_THE_BILL];

export const WEIGHTS = { grand: 4, total: 3, payment: 2, currency: 0.3 };

/** How strongly a label says "this is the total"; undefined where it says that it is not. */
function weightOf(label) {
  const isTax = words.TAX.test(label) && !words.WITH_TAX.test(label);
  if (isTax || NO_TOTAL.some((each) => each.test(label))) return undefined;
  const isTotal = words.TOTAL.test(label) || words.TOTAL.test(label.replace(/(?<=^\W*[a-z]{1,4}) /, ''));
  // "Incl." makes a total grander, but does not make one.
  if (words.GRAND_TOTAL.test(label) && (isTotal || !/\bin[ck]/.test(label))) return WEIGHTS.grand;
  if (isTotal) return WEIGHTS.total;
  if (words.BY_CARD.test(label) || words.BALANCE.test(label)) return WEIGHTS.payment;
  return label.split(/[\s\d.,:()]+/).some(isCurrencyMark) ? WEIGHTS.currency : 0;
}

/** On a bill that prints decimals, a number without them has most often lost its decimal mark. */
function withWholeAmounts(rows) {
  const exact = new Set(rows.flatMap(({ amounts }) => amounts));
  const wholes = rows.map(({ text, amounts }) => amounts.length === 0 && wholeAmountOn(text));
  const printsDecimals = exact.size > wholes.filter((whole) => whole?.hasMark).length / 2;
  return rows.map((row, index) => {
    const { cents, hasMark } = wholes[index] || {};
    const isLabelled = [words.TOTAL, words.CASH, words.CHANGE].some((each) => each.test(row.text));
    if (!cents || !(hasMark || (isLabelled && !words.A_COUNT.test(row.text)))) return row;
    if (!printsDecimals || exact.has(cents)) return { ...row, amounts: [cents] };
    if (exact.has(cents / 100)) return { ...row, amounts: [cents / 100] };
    return hasMark && cents < 10 * Math.max(...exact) ? { ...row, amounts: [cents] } : row;
  });
}

/** Each label's figure, from plain lines, as `{ text, label, figures, cents, weight }`. */
export function pricedRows(lines) {
  const rows = withWholeAmounts(
    lines
      .filter((line) => !SUGGESTED_TIP.test(line))
      .flatMap((line) => line.split(NEXT_LABEL))
      .map((text) => ({ text, amounts: amountsOn(text) })),
  );
  return rows.flatMap(({ text, amounts }, index) => {
    const figures = amounts.filter(Boolean);
    const heading = rows[index - 1]?.amounts.length === 0 && !/[a-z]{4}|%/.test(text) && rows[index - 1].text;
    const isHeaded = heading && weightOf(text) < WEIGHTS.payment;
    // The last figure of a row stands under the last words of its heading.
    const label = isHeaded ? `${heading.slice(-18)} ${text}` : text;
    const weight = weightOf(label) * (isHeaded ? 0.75 : 1);
    // Beside a total may stand its tax, or what it comes to in another currency.
    const cents = !isHeaded && weight >= WEIGHTS.total ? Math.max(0, ...figures) : figures.at(-1);
    const addsUp = figures.at(-3) + figures.at(-2) === cents;
    return cents ? { text, label, figures, cents, weight: addsUp ? weight || 1 : weight } : [];
  });
}
