import { sumOf } from '../../money.js';
import { isDate } from '../dates.js';
import { says } from './rows.js';
import { CLOSING, OPENING } from './words.js';

/** `sign` is -1 if the balance is what is owed. With `isBefore`, each is printed before its line has moved it. */
function follow(lines, { sign, isBefore }) {
  const run = { sign, links: 0, breaks: [], cents: undefined, date: lines.at(-1).date };
  for (const { cents, balance, row } of lines) {
    const expected = run.cents + cents;
    const printed = balance * sign + (isBefore ? cents : 0);
    if (expected === printed) run.links += cents ? 1 : 0;
    else if (!Number.isNaN(expected + printed)) run.breaks.push(row.number);
    run.cents = Number.isNaN(printed) ? expected : printed;
  }
  return run;
}

/** The way of reading a running balance that most of the lines bear out, as `{ sign, links, breaks, cents, date }`. */
export function runningBalance(lines) {
  if (!lines.some(({ balance }) => balance !== undefined)) return undefined;
  const [first, last] = [lines[0].date, lines.at(-1).date];
  const orders = [first <= last && lines, first >= last && [...lines].reverse()].filter(Boolean);
  return [1, -1]
    .flatMap((sign) =>
      [false, true].flatMap((isBefore) => orders.map((each) => follow(each, { sign, isBefore }))),
    )
    .sort((a, b) => b.links - a.links)[0];
}

/** From the rows that state an opening and a closing balance. */
function statedBalances(lines, others, readAmount) {
  const centsIn = (row) =>
    row?.cells
      .filter((cell) => /[.,]\d/.test(cell) && !isDate(cell))
      .map(readAmount)
      .findLast(Boolean)?.cents;
  const [opening, closing] = [
    others.find((row) => says(row, OPENING)),
    others.findLast((row) => says(row, CLOSING)),
  ].map(centsIn);
  if (opening === undefined || closing === undefined) return {};
  const moved = sumOf(lines.map(({ cents }) => cents));
  const sign = [1, -1].find((each) => each * (closing - opening) === moved);
  const date = lines.reduce((latest, line) => (line.date > latest ? line.date : latest), '');
  return { check: { agrees: Boolean(sign) }, closing: sign && { date, cents: sign * closing + 0 } };
}

/** The `closing` and `check` of a Statement. `others` are the file's rows that are not lines. */
export function checkBalances(lines, others, readAmount) {
  if (lines.length === 0) return {};
  const run = runningBalance(lines);
  if (!run) return statedBalances(lines, others, readAmount);
  const { date, cents, links, breaks } = run;
  return {
    closing: { date, cents },
    check: links + breaks.length > 0 ? { agrees: breaks.length === 0, row: breaks[0] } : undefined,
  };
}
