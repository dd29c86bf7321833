import { DAY, localDate } from '../dates.js';
import { isPaidOnEntry, paymentsOf } from '../finance/payments.js';
import { amountIn, signed } from '../finance/value.js';
import { countedCopy } from '../records.js';
import { remembered } from '../remembered.js';

/**
 * What one record did to one money account. Every balance and cash book adds these and nothing else.
 *
 * @typedef {object} Movement
 * @property {string} id
 * @property {string} accountId
 * @property {object} [entry]  With `payment`, if it was one of that entry's payments.
 * @property {object} [transfer]
 * @property {string} date
 * @property {number} movedAt  Its time, which puts it before or after a count on the same day.
 * @property {number} [cents]  In the account's currency, and negative for money out. Without it, there is a `gap`.
 * @property {boolean} [estimated]  It was converted at the month's rate, for want of what was charged.
 * @property {string} [lineId]  The line of a statement that it is matched to.
 */

const NONE = [];

/** What is logged on the day moved just now. What is logged later is taken to have moved before that day's counts. */
export const likelyTime = (date, now) => (date < localDate(now) ? Math.max(1, Date.parse(date) - DAY) : now);

function movement(account, paid, sign, rates, about) {
  // The opening balance already has whatever happened before it.
  if (
    !account ||
    account.vesselId !== (about.entry ?? about.transfer).vesselId ||
    paid.date < account.openedOn
  )
    return NONE;
  const { cents, ...doubts } = amountIn(account.currency, paid, rates);
  const { syncedAt, sync } = about.entry ?? about.transfer;
  const { date, movedAt = 0, closedIn, lineId } = paid;
  return [
    {
      ...about,
      ...doubts,
      accountId: account.id,
      cents: cents && sign * cents,
      date,
      movedAt,
      closedIn,
      lineId,
      syncedAt,
      sync,
    },
  ];
}

function transferMovements(transfer, accounts, rates) {
  const end = (accountId, amount, sign) =>
    movement(accounts.get(accountId), { ...transfer, ...amount }, sign, rates, {
      id: `${transfer.id}_${sign < 0 ? 'out' : 'in'}`,
      transfer,
    });
  return [
    ...end(transfer.fromAccountId, { ...transfer.sent, lineId: transfer.sentLineId }, -1),
    ...end(transfer.toAccountId, { ...transfer.received, lineId: transfer.receivedLineId }, 1),
  ];
}

/** The movements of an entry, its payments included, or of a transfer. `accounts` is a Map by id. */
export function movementsOf(record, accounts, rates) {
  const entry = countedCopy(record);
  if (entry?.sent) return transferMovements(entry, accounts, rates);
  if (!entry?.accountId && !entry?.paidFrom) return NONE;
  if (isPaidOnEntry(entry))
    return movement(accounts.get(entry.accountId), entry, signed(entry, -1), rates, { id: entry.id, entry });
  return paymentsOf(entry)
    .filter(({ voidedBy }) => !voidedBy)
    .flatMap((payment) =>
      movement(
        accounts.get(payment.accountId),
        { movedAt: entry.movedAt, ...payment, currency: entry.currency },
        -1,
        rates,
        {
          id: `${entry.id}_${payment.id}`,
          entry,
          payment,
        },
      ),
    );
}

const byAccount = remembered(({ records }, accounts, rates) => {
  const found = new Map();
  for (const each of records.flatMap((record) => movementsOf(record, accounts, rates))) {
    if (!found.has(each.accountId)) found.set(each.accountId, []);
    found.get(each.accountId).push(each);
  }
  return found;
});

/** One account's movements in some groups of entries and transfers. */
export const movementsIn = (groups, account, accounts, rates) =>
  [].concat(
    ...groups
      .filter(({ vesselId }) => vesselId === account.vesselId)
      .map((group) => byAccount(group, accounts, rates).get(account.id) ?? NONE),
  );

/** Whether a balance still rests on this entry, since no close has stored what it moved. */
export const movesOpenBalance = (entry) =>
  Boolean(entry.accountId && !entry.closedIn) ||
  Boolean(
    entry.paidFrom && paymentsOf(entry).some((each) => each.accountId && !each.closedIn && !each.voidedBy),
  );
