import { addDays, monthOf } from '../dates.js';
import { countedCopy } from '../records.js';
import { findViolations } from '../rest.js';
import { approvalOf } from './restMonth.js';

export const RECENT_DAYS = 30;

function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items)
    (groups.get(keyOf(item)) ?? groups.set(keyOf(item), []).get(keyOf(item))).push(item);
  return groups;
}

/** For each person with hours: their last recorded day, recent violations, and the months that await approval. */
export function restComplianceByPerson(records, today) {
  const since = addDays(today, -RECENT_DAYS);
  const weekBefore = addDays(since, -7);
  const counted = records.flatMap((record) => countedCopy(record) ?? []);
  const isDue = ([month, days]) =>
    approvalOf(days) === 'partly' || (approvalOf(days) === 'open' && month < monthOf(today));
  return new Map(
    [...groupBy(counted, (day) => day.userId)].map(([userId, days]) => [
      userId,
      {
        lastRecorded: days.reduce((last, { date }) => (date > last ? date : last), ''),
        violations: findViolations(days.filter(({ date }) => date > weekBefore)).filter(
          ({ date }) => date > since,
        ),
        monthsDue: [...groupBy(days, (day) => monthOf(day.date))]
          .filter(isDue)
          .map(([month]) => month)
          .sort(),
      },
    ]),
  );
}

export const flaggedDates = (violations) => [...new Set(violations.map(({ date }) => date))];
