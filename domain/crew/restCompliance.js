import { addDays, monthOf, monthsEnding } from '../dates.js';
import { givesAccess } from '../reach.js';
import { measureDays, REACH_DAYS } from '../rest.js';
import { restDays } from '../tables/crew.js';
import { clocksOfPerson } from './clocks.js';
import { approvalOf, countedDays, whyNoHours } from './restMonth.js';

export const RECENT_DAYS = 30;

function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items)
    (groups.get(keyOf(item)) ?? groups.set(keyOf(item), []).get(keyOf(item))).push(item);
  return groups;
}

/**
 * One person's `{ month, vesselId, approval }` for each month with days to approve, oldest first. Before the month
 * `from`, which is as far back as their `days` go, an assignment that has ended says which those are.
 */
export function monthsNotApproved({ days, posts }, from) {
  const older = posts.flatMap(({ vesselId, unapprovedMonths = [] }) =>
    unapprovedMonths.filter((month) => month < from).map((month) => ({ vesselId, date: `${month}-01` })),
  );
  return [...groupBy([...older, ...days], (day) => `${monthOf(day.date)} ${day.vesselId}`).values()]
    .map((group) => ({
      month: monthOf(group[0].date),
      vesselId: group[0].vesselId,
      approval: approvalOf(group),
    }))
    .filter(({ approval }) => approval !== 'approved')
    .sort((a, b) => a.month.localeCompare(b.month));
}

/** The months whose hours every device holds. */
export const recentMonths = (today) => monthsEnding(monthOf(today), restDays.monthsKept);

/**
 * For each person with hours on a vessel that `isShown`: their last recorded day there, their recent violations, the
 * recent days before today that they have not recorded, and the months that await approval.
 */
export function restComplianceByPerson({ records, assignments, vessels }, today, isShown = () => true) {
  const since = addDays(today, -RECENT_DAYS);
  const reach = addDays(since, -REACH_DAYS);
  const pastDates = Array.from({ length: RECENT_DAYS - 1 }, (_, index) => addDays(since, index + 1));
  const [firstMonth] = recentMonths(today);
  const shown = (list) => list.filter(({ vesselId }) => isShown(vesselId));

  function complianceOf(allDays = [], allPosts = []) {
    const [days, posts] = [shown(allDays), shown(allPosts)];
    const recent = allDays.filter(({ date }) => date > reach);
    const clocks = clocksOfPerson({ days: recent, posts: allPosts, vessels });
    const measured = measureDays(recent, clocks);
    const hasLeft = (vesselId) =>
      posts.every((post) => post.vesselId !== vesselId || !givesAccess(post, today));
    return {
      lastRecorded: days.reduce((last, { date }) => (date > last ? date : last), ''),
      violations: days
        .filter(({ date }) => date > since)
        .sort((a, b) => a.date.localeCompare(b.date))
        .flatMap(({ date, vesselId }) =>
          (measured.get(date)?.violations ?? []).map((violation) => ({ ...violation, vesselId })),
        ),
      unrecorded: pastDates.filter(
        (date) => !measured.has(date) && !whyNoHours(date, posts, clocks.get(date)),
      ),
      monthsDue: monthsNotApproved({ days, posts }, firstMonth).filter(
        ({ month, vesselId, approval }) =>
          approval === 'partly' || month < monthOf(today) || hasLeft(vesselId),
      ),
    };
  }

  const days = countedDays(records);
  const [daysOf, postsOf] = [days, assignments].map((list) => groupBy(list, ({ userId }) => userId));
  const withHours = shown([...days, ...assignments.filter((post) => post.unapprovedMonths?.length)]);
  return new Map(
    [...new Set(withHours.map(({ userId }) => userId))].map((id) => [
      id,
      complianceOf(daysOf.get(id), postsOf.get(id)),
    ]),
  );
}

export const flaggedDates = (violations) => [...new Set(violations.map(({ date }) => date))];
