// Which month a record counts in. An entry, a payment and a transfer each get `closedIn` from the close that takes them.
// `closed` is `{ month, at }`: the last month that a vessel has closed, and when. It is undefined until her first close.
import { z } from 'zod';
import { addMonths, formatMonth, MINUTE, monthOf } from '../dates.js';
import { locked } from '../refusal.js';
import { remembered } from '../remembered.js';
import { text } from '../tables/fields.js';

/** A commit can land this long after the `syncedAt` that it was given. */
export const LANDING = 5 * MINUTE;

export const closeId = (vesselId, month) => `${vesselId}_${month}`;

export const reopenForm = z.object({ reason: text(300, 'Say why') });

export const isClosed = (date, closed) => monthOf(date) <= closed?.month;

/** A copy from before the close has no stamp, and may be all that a device on a thin link has yet. */
export const closedMonthOf = ({ closedIn, date, syncedAt, sync }, closed) =>
  closedIn ?? (!sync && isClosed(date, closed) && syncedAt < closed.at - LANDING ? monthOf(date) : undefined);

/** What arrives after its own month was closed counts in the first open one. */
export const countedMonth = (record, closed) =>
  closedMonthOf(record, closed) ??
  (isClosed(record.date, closed) ? addMonths(closed.month, 1) : monthOf(record.date));

export const isLate = (record, closed) => countedMonth(record, closed) !== monthOf(record.date);

/** For a `date` in a closed month. */
export const describeLateness = (date, closed, what) =>
  `${formatMonth(date, 'MMMM')} is closed, so ${what} will count in ${formatMonth(countedMonth({ date }, closed))}.`;

export const monthIsClosed = (month, consequence) =>
  locked(`${formatMonth(month)} is closed, so ${consequence} until a manager reopens it.`);

/** A new record may be dated in a closed month, but none may be moved into one. */
export const closedDateRefusal = ({ after, changed = [], organisation }) =>
  changed.includes('date') &&
  isClosed(after.date, organisation?.closed?.[after.vesselId]) &&
  monthIsClosed(after.date, 'nothing can be moved into it');

const parted = remembered((group, closed) => {
  const late = group.records.filter((record) => isLate(record.accepted ?? record, closed));
  const records = late.length > 0 && group.records.filter((record) => !late.includes(record));
  return { late, onTime: records ? { ...group, records } : group };
});

const joined = remembered((group, count, ...late) => ({ ...group, records: [...group.records, ...late] }));

/** Groups of entries by date, as groups by the month that they count in. `closedByVessel` is the organisation's. */
export function asCounted(groups, closedByVessel) {
  if (!closedByVessel) return groups;
  const [byKey, arrivals] = [new Map(), new Map()];
  for (const group of groups) {
    const { vesselId } = group;
    const closed = closedByVessel[vesselId];
    const { late = [], onTime = group } = isClosed(group.month, closed) ? parted(group, closed) : {};
    byKey.set(`${vesselId} ${group.month}`, onTime);
    for (const record of late) {
      const month = countedMonth(record.accepted ?? record, closed);
      const key = `${vesselId} ${month}`;
      if (!arrivals.has(key)) arrivals.set(key, { vesselId, month, records: [] });
      arrivals.get(key).records.push(record);
    }
  }
  for (const [key, late] of arrivals)
    byKey.set(key, byKey.has(key) ? joined(byKey.get(key), late.records.length, ...late.records) : late);
  return [...byKey.values()];
}
