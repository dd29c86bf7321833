// What a manager looks at before a month is closed.
import { authorOf, pagesOf } from '../finance/entries.js';
import { paymentsOf } from '../finance/payments.js';
import { remembered } from '../remembered.js';
import { isManager } from '../roles.js';
import { isClosed, isLate } from './months.js';

/** The gravest first. */
export const CONCERNS = {
  selfPaid: 'Paid by the person it is owed to',
  deleted: 'Deleted',
  late: 'Arrived late',
  duplicate: 'Likely duplicate',
  noReceipt: 'No receipt',
};

export const isOwedTo = (entry, userId) => (entry.ownPocket ? authorOf(entry) : entry.crewUserId) === userId;

export const activeManagers = (people) => people.filter((person) => isManager(person) && person.active);

export const otherManagers = async ({ user, list }) =>
  activeManagers(await list('users', [['role', '==', 'manager']])).filter(({ id }) => id !== user.id);

export const lacksReceipt = (entry) => entry.kind !== 'wage' && pagesOf(entry).length === 0;

const twinKey = ({ date, cents, currency, kind, crewUserId }) =>
  [date, cents, currency, kind === 'refund', crewUserId].join();

/** A group's entries as `[{ id, entry, concerns }]`, with those that were deleted while their month was open. */
const reviewsIn = remembered(({ records }, closed) => {
  const entries = records
    .map((record) => (record.sync === 'failed' ? record.accepted : record))
    .filter(
      (entry) =>
        entry &&
        !entry.replacedBy &&
        !entry.undone &&
        !(isClosed(entry.date, closed) && entry.deletedAt < closed.at),
    );
  const alike = new Map();
  for (const entry of entries)
    if (!entry.deletedAt) alike.set(twinKey(entry), (alike.get(twinKey(entry)) ?? 0) + 1);
  return entries.map((entry) => {
    const found = entry.deletedAt
      ? { deleted: true }
      : {
          selfPaid: paymentsOf(entry).some(({ by, voidedBy }) => !voidedBy && isOwedTo(entry, by)),
          late: isLate(entry, closed),
          duplicate: alike.get(twinKey(entry)) > 1,
          noReceipt: lacksReceipt(entry),
        };
    return { id: entry.id, entry, concerns: Object.keys(CONCERNS).filter((name) => found[name]) };
  });
});

const gravity = ({ concerns }) => (concerns.length ? Object.keys(CONCERNS).indexOf(concerns[0]) : Infinity);

/**
 * The groups' entries, with what deserves a look first. A late entry may repeat one of the month that it is dated in,
 * so `allGroups` are searched for that.
 */
export function toReview(groups, closedByVessel = {}, allGroups = groups) {
  function withEarlierTwin(review) {
    const { entry, concerns } = review;
    if (!concerns.includes('late') || concerns.includes('duplicate')) return review;
    const own = allGroups.find(
      ({ vesselId, month }) => vesselId === entry.vesselId && entry.date.startsWith(month),
    );
    const hasTwin = own?.records.some((other) => !other.deletedAt && twinKey(other) === twinKey(entry));
    return hasTwin ? { ...review, concerns: [...concerns, 'duplicate'] } : review;
  }
  return groups
    .flatMap((group) => reviewsIn(group, closedByVessel[group.vesselId]))
    .map(withEarlierTwin)
    .sort(
      (a, b) =>
        gravity(a) - gravity(b) || a.entry.date.localeCompare(b.entry.date) || a.id.localeCompare(b.id),
    );
}
