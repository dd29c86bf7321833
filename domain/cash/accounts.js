// Who may use which money account.
import { latestDate } from '../dates.js';
import { isPaidOnEntry, paymentsOf } from '../finance/payments.js';
import { forbidden, gone, invalid, locked } from '../refusal.js';
import { isCrew, isViewer, seesVessel } from '../roles.js';

export const ACCOUNT_KINDS = { cash: 'Cash box', card: 'Card', bank: 'Bank account' };

const FOR_GOOD = '2099-12-31';

/** Someone who has handed an account on can still send what they spent from it until that day. */
export const heldOn = (user, accountId, date) => !isCrew(user) || date <= user.heldUntil?.[accountId];

export const NOT_YOUR_ACCOUNT = forbidden('You did not hold that account on this date.');

/** Whether a count is a handover that its next holder has still to confirm. */
export const awaitsConfirmation = ({ toUserId, confirmedAt, lapsed }) =>
  Boolean(toUserId) && !confirmedAt && !lapsed;

/** Whether a handover has arrived after its account changed hands, as one made at sea can. It then lapses. */
export async function isOvertaken(count, { get, list }) {
  if (!awaitsConfirmation(count)) return false;
  const account = await get('moneyAccounts', count.accountId);
  if (!account || [count.fromUserId, count.toUserId].includes(account.holderId)) return false;
  // The giver's own confirmation may be just behind it in their queue.
  const others = await list('counts', [['accountId', '==', account.id]]);
  return !others.some(
    (other) => other.toUserId === count.fromUserId && awaitsConfirmation(other) && !other.deletedAt,
  );
}

/**
 * The server notes on each User what they hold, since the rules and their device's queries go by that.
 * Every handover from the last holder lapses, but for the one with the `countId` that has brought this about.
 */
export async function holderWrites(account, [from, to], { get, list, now }, countId) {
  if (from === to) return [];
  const people = await Promise.all([from, to].map((userId) => userId && get('users', userId)));
  const notes = people.filter(Boolean).map(({ id }) => ({
    table: 'users',
    id,
    fields: {
      [`heldAccounts.${account.id}`]: id === to ? account.vesselId : null,
      [`heldUntil.${account.id}`]: id === to ? FOR_GOOD : latestDate(now),
    },
  }));
  const lapses = (await list('counts', [['accountId', '==', account.id]]))
    .filter((count) => count.id !== countId && count.fromUserId === from && awaitsConfirmation(count))
    .map(({ id }) => ({ table: 'counts', id, fields: { lapsed: true } }));
  return [...notes, ...lapses];
}

/** A holder sees the balance, from which crew could work out a wage that it has paid. */
export async function holderRefusal(account, holderId, { get, list }) {
  const holder = await get('users', holderId);
  if (!holder?.active || isViewer(holder) || !seesVessel(holder, account.vesselId))
    return invalid('Choose a holder who serves on this vessel.');
  const wages = [
    ['paidFrom', 'array-contains', account.id],
    ['kind', '==', 'wage'],
  ];
  const isPaidFromIt = ({ payments }) =>
    Object.values(payments).some(({ accountId, voidedBy }) => accountId === account.id && !voidedBy);
  return (
    isCrew(holder) &&
    (await list('expenses', wages)).some(isPaidFromIt) &&
    locked('Wages have been paid from this account, so crew cannot hold it. Give them a float of their own.')
  );
}

/** Why an entry, or a payment of it, cannot name this account. */
export async function payingRefusal(entry, accountId, get) {
  const account = await get('moneyAccounts', accountId);
  if (account?.vesselId !== entry.vesselId) return gone('That account is not one of this vessel’s.');
  const holder = entry.kind === 'wage' && account.holderId && (await get('users', account.holderId));
  return holder && isCrew(holder) && forbidden('Wages cannot be paid from an account that crew hold.');
}

/** The entry itself, if it was paid at the till, or else its payments. */
const timesPaid = (entry) =>
  isPaidOnEntry(entry) ? [entry] : paymentsOf(entry).filter(({ voidedBy }) => !voidedBy);

/** Those that do not say which account they came from, and still could. */
export const unplacedIn = (entry) =>
  timesPaid(entry).filter(({ accountId, closedIn }) => !accountId && !closedIn);

export const isUnplaced = (entry) => unplacedIn(entry).length > 0;

/** The ids of the accounts that have paid an entry. */
export const accountsOf = (entry) => [
  ...new Set(timesPaid(entry).flatMap(({ accountId }) => accountId ?? [])),
];

/** Who paid at the till, if the entry says. */
export const payerName = (entry, nameOf) =>
  entry.ownPocket
    ? 'Own pocket'
    : isPaidOnEntry(entry) && entry.accountId && nameOf('moneyAccounts', entry.accountId);
