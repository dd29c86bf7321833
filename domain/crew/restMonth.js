import { datesOfMonth } from '../dates.js';
import { coversDate } from '../reach.js';
import { countedCopy } from '../records.js';
import { measureDays } from '../rest.js';
import { clocksOfPerson, isSkipped } from './clocks.js';

/** Why no hours are taken for a date from someone with these assignments; undefined if they are. */
export function whyNoHours(date, posts, clock) {
  if (!posts.some((post) => coversDate(post, date))) return 'You were not assigned to a vessel on this day.';
  return isSkipped(clock) ? 'No hours are taken for a skipped day.' : undefined;
}

/** A month is approved only while every recorded day of it is, so a day that changes or comes late reopens it. */
export function approvalOf(days) {
  if (!days.length) return 'empty';
  if (days.every((day) => day.approvedBy)) return 'approved';
  return days.some((day) => day.approvedBy) ? 'partly' : 'open';
}

export const countedDays = (records) => records.map(countedCopy).filter(Boolean);

/**
 * One person's month up to today: a row for each day that is recorded, or on which they were assigned. `records`
 * includes the days on either side, which the rules reach into. `posts` are their assignments; `vessels` is by id.
 */
export function restMonth({ records, posts, vessels }, month, today) {
  const days = countedDays(records);
  const clocks = clocksOfPerson({ days, posts, vessels });
  const measured = measureDays(days, clocks);
  const rows = datesOfMonth(month)
    .map((date) => ({
      date,
      day: days.find((day) => day.date === date),
      sync: records.find((record) => record.date === date)?.sync,
      clock: clocks.get(date),
      violations: [],
      ...measured.get(date),
    }))
    // A vessel further east may have recorded a day that has not begun here.
    .filter(({ date, day }) => day || (date <= today && posts.some((post) => coversDate(post, date))));
  const recorded = rows.flatMap(({ day }) => day ?? []);
  return {
    month,
    rows,
    recorded,
    flagged: rows.filter(({ violations }) => violations.length),
    unrecorded: rows.filter(({ day, clock }) => !day && !isSkipped(clock)).map(({ date }) => date),
    approval: approvalOf(recorded),
  };
}
