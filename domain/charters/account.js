// What a charterer has paid in advance, what was spent from that, and what is left.
import { z } from 'zod';
import { afterCorrections, pagesOf } from '../finance/entries.js';
import { lineShare, linesOf } from '../finance/lines.js';
import { RATE_MISSING } from '../finance/rates.js';
import { amountIn, chargeOn } from '../finance/value.js';
import { formatMoney, sumOf } from '../money.js';
import { countedCopy } from '../records.js';
import { currency, date, id, text } from '../tables/fields.js';

/** Below this share of what was received, the allowance is running low. */
const LOW = 0.2;
const MOST_ROWS = 1500;
/** Stores are bought before a charter, and bills come after it. */
export const DAYS_AROUND = 90;

/** One row of a statement: `cents` of `currency` as it was paid, and its `worth` in the charter's currency. */
const row = z.object({
  id: id(),
  date: date(),
  title: text(120),
  cents: z.int(),
  currency: currency(),
  worth: z.int(),
});

/** What a settlement keeps, so that the statement prints the same ever after. */
export const statementRows = z.object({
  money: z.array(row).max(MOST_ROWS),
  lines: z
    .array(row.extend({ category: text(60) }))
    .max(MOST_ROWS, 'That is too many lines for one statement.'),
});

export const coversDay = (charter, day) => charter.startDate <= day && day <= charter.endDate;

export const isRunning = (charter) => !charter.settledOn && !charter.archived;

const inOrder = (a, b) => a.date.localeCompare(b.date) || a.id.localeCompare(b.id);
const worthOfAll = (rows) => sumOf(rows.map(({ worth = 0 }) => worth));

export function moneyRow(charter, transfer, rates) {
  const [sign, amount] = transfer.toAccountId ? [1, transfer.received] : [-1, transfer.sent];
  const { cents, ...doubts } = amountIn(
    charter.currency,
    { ...amount, date: transfer.date },
    rates,
    charter.rates,
  );
  return {
    id: transfer.id,
    date: transfer.date,
    title: [sign > 0 ? 'Received' : 'Returned', transfer.note].filter(Boolean).join(': ').slice(0, 120),
    cents: sign * amount.cents,
    currency: amount.currency,
    ...doubts,
    ...(!doubts.gap && { worth: sign * cents }),
  };
}

function lineRow(charter, line, { rates, nameOf }) {
  const { entry } = line;
  const { cents, ...doubts } = amountIn(
    charter.currency,
    { ...entry, charged: undefined, ...chargeOn(entry) },
    rates,
    charter.rates,
  );
  return {
    id: entry.id,
    date: entry.date,
    title: (entry.supplier ?? entry.note ?? nameOf('categories', line.categoryId)).slice(0, 120),
    category: nameOf('categories', line.categoryId),
    cents: line.cents,
    currency: entry.currency,
    ...doubts,
    ...(!doubts.gap && { worth: lineShare(line, cents) }),
  };
}

/** The rows that a statement would have now, as `{ money, lines }`. */
export function rowsOf(charter, { entries, transfers, ...context }) {
  const isIts = ({ charterId }) => charterId === charter.id;
  return {
    money: transfers
      .map(countedCopy)
      .filter((transfer) => transfer && isIts(transfer))
      .map((transfer) => moneyRow(charter, transfer, context.rates))
      .sort(inOrder),
    lines: entries
      .filter((record) => isIts(record.accepted ?? record))
      .flatMap((record) => linesOf(record, context.rates, isIts))
      .map((line) => lineRow(charter, line, context))
      .sort(inOrder),
  };
}

/**
 * The rows that were not in the settled ones, and those that have gone since, reversed. A new rate changes no row, but
 * what a card turns out to have been charged does.
 */
export function changesSince(settled, present, findEntry) {
  const keyOf = (each) =>
    [afterCorrections(each.id, findEntry)?.id ?? each.id, each.cents, each.currency].join();
  const isSame = (now, then) =>
    keyOf(now) === keyOf(then) && (now.estimated || now.gap || now.worth === then.worth);
  const gone = [...settled];
  const added = present.filter((each) => {
    const index = gone.findIndex((other) => isSame(each, other));
    return index < 0 || !gone.splice(index, 1);
  });
  const reversed = (each) => ({
    ...each,
    title: `Taken back: ${each.title}`,
    cents: -each.cents,
    worth: -each.worth,
  });
  return [...added, ...gone.map(reversed)].sort(inOrder);
}

function totalsBy(lines, field) {
  const totals = new Map();
  for (const line of lines) totals.set(line[field], (totals.get(line[field]) ?? 0) + (line.worth ?? 0));
  return [...totals];
}

/** The totals of some rows. `missing` are the currencies for want of whose rates some are left out. */
export function totalsOf({ money, lines }) {
  const [received, spent] = [worthOfAll(money.filter(({ cents }) => cents > 0)), worthOfAll(lines)];
  const left = worthOfAll(money) - spent;
  return {
    received,
    spent,
    returned: received - spent - left,
    left,
    isLow: spent > 0 && left < received * LOW,
    byCategory: totalsBy(lines, 'category').sort(([, a], [, b]) => b - a),
    byDay: totalsBy(lines, 'date'),
    missing: [...new Set([...money, ...lines].flatMap((each) => (each.gap ? each.gap.from : [])))],
  };
}

/** The rows of a statement that came `later` than its settlement, and what is `left` with those, if all have a rate. */
export function afterSettlement({ rows, since }) {
  const { money = [], lines = [] } = since || {};
  const { left, missing } = totalsOf({ money: [...rows.money, ...money], lines: [...rows.lines, ...lines] });
  return { later: [...money, ...lines], left: missing.length > 0 ? undefined : left };
}

/** Who owes whom what is `left`, as `[label, amount]`. */
export function describeOutcome(left, code) {
  const label =
    (left < 0 && 'To be paid by the guest') || (left > 0 && 'To be returned to the guest') || 'Left';
  return [label, left === undefined ? RATE_MISSING : formatMoney(Math.abs(left), code)];
}

/** Each entry's pages, once, under the number of its first line: `[{ number, line, paths }]`. */
export const receiptsOf = (lines, findEntry) =>
  lines.flatMap((line, index) =>
    lines.findIndex((other) => other.id === line.id) === index
      ? { number: index + 1, line, paths: pagesOf(afterCorrections(line.id, findEntry) ?? {}) }
      : [],
  );
