// A person's own expenses, which follow them from vessel to vessel.
import { utcDate } from '../dates.js';
import { coversDate, hasEnded } from '../reach.js';
import { remembered } from '../remembered.js';
import { isCrew, isViewer, maySendRecord, seesSpending, seesVessel, seesWholeFleet } from '../roles.js';
import { expenses, mayLogExpenses } from '../tables/finance.js';
import { authorOf } from './entries.js';

const RECEIPTS = ['expense', 'refund'];

/** Whether the user has no vessel's spending to see. */
export const hasOnlyOwnExpenses = (user) =>
  !seesSpending(user) || !(seesWholeFleet(user) || isViewer(user) || user.vesselIds.length > 0);

/** Someone who has lately left their only vessel can still send her a receipt. */
export const mayAddEntry = (user) =>
  mayLogExpenses(user) &&
  (seesWholeFleet(user) || [...user.vesselIds, ...Object.keys(user.formerVessels ?? {})].length > 0);

/** All that a crew member logged. What a captain logs is the vessel's, unless they paid it themselves. */
export const isOwnExpense = (entry, user) => authorOf(entry) === user.id && (isCrew(user) || entry.ownPocket);

export const ownPartOf = remembered((group, user) => {
  const records = group.records.filter((entry) => isOwnExpense(entry, user));
  return records.length === group.records.length ? group : { ...group, records };
});

/**
 * For a receipt dated aboard a vessel that the user has since left: her `vesselId`, whether she `takes` it still, and
 * whether she was their `only` vessel that day. `posts` are the user's assignments.
 */
export function vesselLeftOn({ kind, date }, { user, posts, now }) {
  const aboard = posts.filter((post) => coversDate(post, date));
  const left = aboard.find((post) => hasEnded(post, utcDate(now)) && !seesVessel(user, post.vesselId));
  if (!left || !RECEIPTS.includes(kind)) return undefined;
  return {
    vesselId: left.vesselId,
    takes: maySendRecord(user, { vesselId: left.vesselId, date }, now),
    only: !aboard.some((post) => seesVessel(user, post.vesselId)),
  };
}

/** Not once its owner has lost the permission, or has long left the vessel. */
export const mayEditEntry = (user, entry, now) =>
  entry.createdBy === user.id && !expenses.refusal({ user, before: entry, after: entry, now });
