import { shareOut, sumOf } from '../money.js';
import { countedCopy } from '../records.js';
import { owedAmount } from './payments.js';
import { charterOfShare, sharesOf } from './split.js';
import { signed, worthOf } from './value.js';

/**
 * What one entry costs one category. Every total, budget and export adds these and nothing else.
 *
 * @typedef {object} Line
 * @property {object} entry
 * @property {number} index  Its place among the entry's lines.
 * @property {string} categoryId
 * @property {string} [charterId]  If it is a guest's cost, and not the vessel's.
 * @property {number} cents  In the entry's currency, and negative for a refund.
 * @property {number} [converted]  In the base currency, unless a rate is missing.
 * @property {number} owed  What is still to pay of `cents`.
 * @property {number} [owedConverted]  The same of `converted`.
 */

const FIGURES = ['cents', 'converted', 'owed', 'owedConverted'];
const NO_LINES = [];

/** A figure of the whole entry, shared out as the entry is. */
function byShare(entry, cents) {
  if (!entry.split) return [cents];
  const weights = entry.split.cents;
  if (cents === entry.cents) return weights;
  return cents ? shareOut(cents, weights) : weights.map(() => cents);
}

function wholeLine(entry, rates) {
  const owed = owedAmount(entry);
  return {
    entry,
    index: 0,
    categoryId: entry.categoryId,
    charterId: entry.charterId,
    cents: signed(entry, entry.cents),
    converted: signed(entry, worthOf(entry, rates)),
    owed,
    owedConverted: owed && worthOf(entry, rates, owed),
  };
}

function sharedOut({ entry, ...whole }) {
  const [cents, converted, owed, owedConverted] = FIGURES.map((figure) => byShare(entry, whole[figure]));
  return entry.split.categoryIds.map((categoryId, index) => ({
    entry,
    index,
    categoryId,
    charterId: charterOfShare(entry, index),
    cents: cents[index],
    converted: converted[index],
    owed: owed[index],
    owedConverted: owedConverted[index],
  }));
}

/** The lines of an entry as it is shown, whether it counts or not. It is converted and rounded once. */
export function linesAsShown(entry, rates, within) {
  const whole = wholeLine(entry, rates);
  const lines = entry.split ? sharedOut(whole) : [whole];
  return within ? lines.filter(within) : lines;
}

/** The lines that a record counts as: none if it is deleted, and none of a change that failed. `within` picks some. */
export function linesOf(record, rates, within) {
  const entry = countedCopy(record);
  return entry ? linesAsShown(entry, rates, within) : NO_LINES;
}

export const isVessels = (line) => !line.charterId;

/** A line's share of another figure of its entry, such as the tax. */
export const lineShare = ({ entry, index }, cents) => signed(entry, byShare(entry, cents)[index]);

/** Some lines of one entry, added into one. */
export function joinLines(lines) {
  if (lines.length < 2) return lines[0];
  const add = (figure) =>
    lines[0][figure] === undefined ? undefined : sumOf(lines.map((line) => line[figure]));
  return { entry: lines[0].entry, ...Object.fromEntries(FIGURES.map((figure) => [figure, add(figure)])) };
}

/** What a list shows as an entry's cost: all of it, or its lines `within` a filter. */
export const costOf = (entry, rates, within) =>
  within && !sharesOf(entry).every(within)
    ? joinLines(linesAsShown(entry, rates, within))
    : wholeLine(entry, rates);

/** The cost of each record that counts. */
export const costsOf = (records, rates, within) =>
  records
    .map(countedCopy)
    .map((entry) => entry && costOf(entry, rates, within))
    .filter(Boolean);
