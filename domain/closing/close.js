// Closing and reopening need every record of the vessel, so only the server plans them.
import { z } from 'zod';
import { plainWrite } from '../commands/writes.js';
import { formatMonth, latestDate, monthOf, monthsEnding } from '../dates.js';
import { paymentsOf } from '../finance/payments.js';
import { distinctGaps } from '../finance/rates.js';
import { spendingOf } from '../finance/totals.js';
import { notify } from '../notices.js';
import { refuseIf } from '../refusal.js';
import { managersOnly } from '../tables/access.js';
import { id, month as monthField } from '../tables/fields.js';
import { monthFigures, readBooks } from './figures.js';
import { closeId, countedMonth, isClosed, reopenForm } from './months.js';
import { isOwedTo, otherManagers } from './review.js';

export const closeInput = z.object({ vesselId: id(), month: monthField() });
export const reopenInput = closeInput.extend(reopenForm.shape);

const standingPayments = (entry) => paymentsOf(entry).filter(({ voidedBy }) => !voidedBy);

/**
 * The first month up to `last` in which something counts that is not closed yet. An empty month of the last year gets
 * a close too, which keeps its report as it was. Older ones do not, since one slip in a year would make hundreds.
 */
function nextToClose({ expenses, transfers, closed }, last) {
  const next = monthsEnding(last, 12).find((month) => month > closed?.month) ?? last;
  return [...expenses, ...expenses.flatMap(standingPayments), ...transfers]
    .filter(({ closedIn }) => !closedIn)
    .map((record) => countedMonth(record, closed))
    .reduce((first, month) => (month < first ? month : first), next);
}

/** Sets `closedIn` on each transfer, entry and payment that `isPicked`. Such an entry gets `moreFor(entry)` too. */
function stamps({ expenses, transfers }, isPicked, closedIn, moreFor) {
  const fieldsOf = (entry) => ({
    ...(isPicked(entry) && { closedIn, ...moreFor(entry) }),
    ...Object.fromEntries(
      standingPayments(entry)
        .filter(isPicked)
        .map((payment) => [`payments.${payment.id}.closedIn`, closedIn]),
    ),
  });
  return [
    ...transfers.filter(isPicked).map((transfer) => plainWrite('transfers', transfer.id, { closedIn })),
    ...expenses
      .map((entry) => plainWrite('expenses', entry.id, fieldsOf(entry)))
      .filter(({ fields }) => Object.keys(fields).length > 0),
  ];
}

/** Tells every device which close is the vessel's last, and each account its balance then. */
function asLastClose({ organisation, vessel, moneyAccounts }, close) {
  const closed = close ? { month: close.month, at: close.at } : null;
  return [
    plainWrite('organisations', organisation.id, { [`closed.${vessel.id}`]: closed }),
    ...moneyAccounts.map((account) => {
      const balance = close?.balances.find((each) => each.id === account.id);
      return plainWrite('moneyAccounts', account.id, {
        closed: balance ? { ...closed, cents: balance.cents } : null,
      });
    }),
  ];
}

/**
 * Closes the first open month up to `month`, and gives `{ writes, closed }`. Call it until `closed` is that month.
 * While a rate is missing it closes nothing, and gives the `gaps`.
 */
export async function planClose({ vesselId, month: last }, context) {
  const { user, now } = context;
  refuseIf(managersOnly('close a month')(context));
  refuseIf(last >= monthOf(latestDate(now)) && `${formatMonth(last)} has not ended yet.`);
  const books = await readBooks(context, vesselId);
  if (isClosed(last, books.closed)) return { writes: [], closed: last };

  const month = nextToClose(books, last);
  const { settings, spending, balances, ratesUsed, ...figures } = monthFigures(books, month);
  // Those of the later months too, so that one form can set them all.
  const waiting = books.expenses.filter((entry) => !entry.closedIn && monthOf(entry.date) <= last);
  const { total, chartered } = spendingOf([{ records: waiting }], figures.rates);
  const gaps = distinctGaps([figures, total, chartered].flatMap((each) => each.gaps));
  if (gaps.length > 0) return { writes: [], gaps };

  const mayApproveOwn = (await otherManagers(context)).length === 0;
  const approval = (entry) =>
    !entry.approvedBy &&
    (mayApproveOwn || !isOwedTo(entry, user.id)) && { approvedBy: user.id, approvedAt: now };
  const close = {
    vesselId,
    month,
    at: now,
    byName: user.displayName,
    base: settings.base,
    cents: spending.total.converted,
    balances,
    ratesUsed,
  };
  const isInIt = (record) => !record.closedIn && countedMonth(record, books.closed) === month;
  return {
    closed: month,
    writes: [
      plainWrite('closes', closeId(vesselId, month), { ...close, deletedAt: null }),
      plainWrite('closeSettings', closeId(vesselId, month), settings),
      ...asLastClose(books, close),
      ...stamps(books, isInIt, month, approval),
    ],
  };
}

/** Undoes the vessel's last close, with the approvals that it gave. */
export async function planReopening({ vesselId, month, reason }, context) {
  const { user, now } = context;
  refuseIf(managersOnly('reopen a month')(context));
  const books = await readBooks(context, vesselId);
  if (!isClosed(month, books.closed)) return { writes: [] };
  refuseIf(books.closed.month !== month && `Reopen ${formatMonth(books.closed.month)} first.`);

  const [close, before] = [...books.closes].sort((a, b) => b.month.localeCompare(a.month));
  const withdrawal = ({ approvedAt }) => approvedAt === close.at && { approvedBy: null, approvedAt: null };
  const signed = { at: now, by: user.id, byName: user.displayName, byRole: user.role };
  const key = `reopened_${close.id}_${close.at}`;
  return {
    writes: [
      plainWrite('closes', close.id, {
        deletedAt: now,
        reopened: { at: now, byName: user.displayName, reason },
      }),
      ...asLastClose(books, before),
      ...stamps(books, ({ closedIn }) => closedIn === month, null, withdrawal),
      plainWrite('accessLog', key, {
        ...signed,
        userId: user.id,
        personName: user.displayName,
        what: 'reopened',
        to: { vesselId, month, reason },
      }),
      ...notify(await otherManagers(context), key, now, {
        title: `${user.displayName} reopened ${books.vessel.name}’s ${formatMonth(month)}`,
        body: reason,
        link: `/finance?tab=close&month=${month}`,
      }),
    ],
  };
}
