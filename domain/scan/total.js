import { ranked, withClues } from './lines.js';
import { WEIGHTS } from './pricedRows.js';
import { BESIDE_THE_BILL, BY_CARD, CASH, CHANGE, EARLIER, SUBTOTAL, TAX } from './words.js';

const PERCENT = /(?<![\d.,])(\d\d?(?:[.,]\d+)?) ?%/g;

const SURE_ENOUGH = 3;
const SURE = 4.5;
const CLEAR_LEAD = 1.5;
// As a share of the best score.
const WORTH_OFFERING = 0.35;
const MOST_OTHERS = 3;

export const ratesIn = (lines) =>
  [...lines.join('\n').matchAll(PERCENT)].map(([, rate]) => Number(rate.replace(',', '.')));

export const taxWithin = (cents, rate) => Math.round((cents * rate) / (100 + rate));

/** What was handed over, less the change. With their labels lost, they are a round sum and what that leaves. */
function paidInCash(rows) {
  const isChange = ({ label, cents }, index) => {
    const [total, handed] = [rows[index - 2], rows[index - 1]];
    if (!handed || handed.cents <= cents) return false;
    if (CHANGE.test(label) && CASH.test(handed.label)) return true;
    return (
      handed.cents % 500 === 0 && !(handed.weight >= WEIGHTS.payment) && handed.cents - cents === total?.cents
    );
  };
  const change = rows.findIndex(isChange);
  return change > 0 ? rows[change - 1].cents - rows[change].cents : 0;
}

/** The subtotal with the taxes that follow it. */
function subtotalWithTax(rows) {
  const [subtotal, ...after] = rows.slice(rows.findIndex(({ label }) => SUBTOTAL.test(label)));
  const taxes = after.slice(
    0,
    [...after, { label: '' }].findIndex(({ label }) => !TAX.test(label)),
  );
  return taxes.length > 0 ? taxes.reduce((sum, { cents }) => sum + cents, subtotal.cents) : 0;
}

function sumsRowsAbove(rows, index) {
  let left = rows[index].cents;
  let count = 0;
  while (left > 0 && count < index) left -= rows[index - ++count].cents;
  return left === 0 && count > 1;
}

const isPayment = ({ label }) => (BY_CARD.test(label) || CASH.test(label)) && !BESIDE_THE_BILL.test(label);

/** The index of the row that pays a total above it in full. What comes later is no part of the bill. */
const settledAt = (rows, cash) =>
  rows.findIndex(
    (row, index) =>
      isPayment(row) &&
      rows
        .slice(0, index)
        .some(({ weight, cents }) => weight >= WEIGHTS.total && [row.cents, cash].includes(cents)),
  );

/**
 * The total as `{ cents, otherCents, isDoubted }`, from priced rows. A figure scores by its label, and more for being the
 * largest so labelled, for being repeated or paid, and for each sum that bears it out, which is what finds it when its
 * label is garbled.
 */
export function findTotal(rows, taxRates) {
  const all = new Set(rows.flatMap(({ figures }) => figures));
  const [cash, worked] = [paidInCash(rows), subtotalWithTax(rows)];
  const end = settledAt(rows, cash);
  const onTheBill = new Set(rows.slice(0, end + 1 || undefined).flatMap(({ figures }) => figures));
  const withLabel = (pattern) => rows.filter(({ label }) => pattern.test(label)).map(({ cents }) => cents);
  const [earlier, tips] = [withLabel(EARLIER), withLabel(/\btip\b|gratuity|trinkgeld|pourboire/)];
  const isTotal = (cents) => rows.some((row) => row.cents === cents && row.weight >= WEIGHTS.total);
  const isApart = (cents) =>
    earlier.some((owed) => isTotal(cents - owed)) || ![0, ...tips].some((tip) => onTheBill.has(cents - tip));

  // Cash that was handed over to the cent says as much as a card's line does.
  const isExactCash = ({ label, cents }) =>
    !cash && CASH.test(label) && rows.some((row) => row.cents === cents && !CASH.test(row.label));
  const weightOf = (row) => (isExactCash(row) ? WEIGHTS.payment : row.weight);

  const candidates = rows.map((row, index) => ({
    cents: row.cents,
    weight: weightOf(row) >= 0 && !isApart(row.cents) ? weightOf(row) : -SURE_ENOUGH,
    sumsAbove: sumsRowsAbove(rows, index),
  }));
  candidates.push(
    ...[cash, !rows.some(({ weight }) => weight >= WEIGHTS.total) && worked]
      .filter(Boolean)
      .map((cents) => ({ cents, weight: 0, isWorkedOut: true })),
  );
  const most = (least) =>
    Math.max(
      0,
      ...candidates.filter((each) => each.weight >= least && !each.isWorkedOut).map(({ cents }) => cents),
    );
  const largest = most(WEIGHTS.payment) || most(0);

  const scored = candidates.map(({ cents, weight, sumsAbove }) => {
    const holders = rows.filter(({ figures }) => figures.includes(cents));
    const clues = [
      [holders.length > 1, Math.min(holders.length - 1, 3) * 0.7],
      [holders.length > 1 && holders.some(isPayment), 0.75],
      [cents === largest, 1.5],
      [[...all].some((part) => part < cents / 2 && all.has(cents - part)), 0.75],
      [sumsAbove || cents === worked || taxRates.some((rate) => all.has(taxWithin(cents, rate))), 1.25],
      [cents === cash, SURE_ENOUGH],
    ];
    return { value: cents, score: withClues(weight, clues) };
  });

  const [first, ...others] = ranked(scored);
  if (!first) return {};
  const isFound = first.score >= SURE_ENOUGH;
  const isDoubted = first.score < SURE || first.score - others[0]?.score <= CLEAR_LEAD;
  const offered = (isFound ? others : [first, ...others]).filter(
    ({ score }) => isDoubted || score >= first.score * WORTH_OFFERING,
  );
  const otherCents = offered.slice(0, MOST_OTHERS).map(({ value }) => value);
  return { cents: isFound ? first.value : undefined, otherCents, isDoubted };
}
