import { entryTitle } from '../finance/entries.js';
import { creditorName } from '../finance/debts.js';
import { RATE_MISSING } from '../finance/rates.js';
import { formatMoney } from '../money.js';
import { endsOf, TRANSFER_KINDS } from './transfers.js';

export const describeShortfall = (difference, currency) =>
  difference
    ? `${formatMoney(Math.abs(difference), currency)} ${difference < 0 ? 'short' : 'over'}`
    : 'No difference';

function countWords({ count, balance }, nameOf) {
  const { cents, currency, toUserId, confirmedAt, lapsed, createdBy } = count;
  const handover =
    toUserId &&
    `Handover to ${nameOf('users', toUserId)}${confirmedAt ? '' : `, not confirmed${lapsed ? '' : ' yet'}`}`;
  return [
    `Counted ${formatMoney(cents, currency)}`,
    describeShortfall(cents - balance, currency),
    handover || nameOf('users', createdBy),
  ];
}

function transferWords({ transfer, cents }, nameOf) {
  const [from, to] = endsOf(transfer, nameOf);
  const other = cents < 0 ? transfer.received : transfer.sent;
  return [
    TRANSFER_KINDS[transfer.kind].label,
    cents < 0 ? `To ${to}` : `From ${from}`,
    transfer.sent.currency !== transfer.received.currency && formatMoney(other.cents, other.currency),
    transfer.note,
  ];
}

function entryWords({ entry, payment, cents, estimated, gap }, nameOf) {
  const amount = (payment ?? entry).cents;
  return [
    payment ? `Paid ${creditorName(entry, nameOf)}` : entryTitle(entry, nameOf),
    entry.split ? 'Split' : nameOf('categories', entry.categoryId),
    Math.abs(cents) !== amount && formatMoney(amount, entry.currency),
    estimated && 'estimate',
    gap && RATE_MISSING,
    payment?.reference,
  ];
}

/** A row of a cash book as `{ title, details }`. */
export function describeRow(row, nameOf) {
  const wordsOf = (row.count && countWords) || (row.transfer ? transferWords : entryWords);
  const [title, ...details] = wordsOf(row, nameOf);
  return { title, details: details.filter((words) => words && words !== title).join(' · ') };
}
