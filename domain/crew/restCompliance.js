import { addDays, monthOf } from '../dates.js';
import { measureDays, REACH_DAYS, violationsIn } from '../rest.js';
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
 * For each person with hours: their last recorded day, their recent violations, the recent days before today that
 * they have not recorded, and the months that await approval.
 */
export function restComplianceByPerson({ records, assignments, vessels }, today) {
  const since = addDays(today, -RECENT_DAYS);
  const reach = addDays(since, -REACH_DAYS);
  const pastDates = Array.from({ length: RECENT_DAYS - 1 }, (_, index) => addDays(since, index + 1));
  const postsOf = groupBy(assignments, (post) => post.userId);
  const isDue = ([month, days]) =>
    approvalOf(days) === 'partly' || (approvalOf(days) === 'open' && month < monthOf(today));

  function complianceOf(all, posts = []) {
    const days = all.filter(({ date }) => date > reach);
    const clocks = clocksOfPerson({ days, posts, vessels });
    const measured = measureDays(days, clocks);
    return {
      lastRecorded: all.reduce((last, { date }) => (date > last ? date : last), ''),
      violations: violationsIn(measured).filter(({ date }) => date > since),
      unrecorded: pastDates.filter(
        (date) => !measured.has(date) && !whyNoHours(date, posts, clocks.get(date)),
      ),
      monthsDue: [...groupBy(all, (day) => monthOf(day.date))]
        .filter(isDue)
        .map(([month]) => month)
        .sort(),
    };
  }

  const daysOf = groupBy(countedDays(records), (day) => day.userId);
  return new Map([...daysOf].map(([userId, days]) => [userId, complianceOf(days, postsOf.get(userId))]));
}

export const flaggedDates = (violations) => [...new Set(violations.map(({ date }) => date))];
