import { datesOfMonth, monthOf } from '../dates.js';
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

/** The months, oldest first, in which some of these days are not approved. */
export const unapprovedMonthsOf = (days) =>
  [...new Set(days.filter((day) => !day.approvedBy).map((day) => monthOf(day.date)))].sort();

function rowsOf({ records, posts, vessels }, month) {
  const days = countedDays(records);
  const clocks = clocksOfPerson({ days, posts, vessels });
  const measured = measureDays(days, clocks);
  return datesOfMonth(month).map((date) => ({
    date,
    day: days.find((day) => day.date === date),
    sync: records.find((record) => record.date === date)?.sync,
    clock: clocks.get(date),
    violations: [],
    ...measured.get(date),
  }));
}

function summaryOf(rows) {
  const recorded = rows.flatMap(({ day }) => day ?? []);
  return {
    rows,
    recorded,
    flagged: rows.filter(({ violations }) => violations.length),
    unrecorded: rows.filter(({ day, clock }) => !day && !isSkipped(clock)).map(({ date }) => date),
    approval: approvalOf(recorded),
  };
}

/**
 * One person's month up to today, as a record for each vessel that `isShown`, the earliest first. A record has the
 * `posts` held there, and a row for each day recorded there or spent there with no record.
 * The sources' `records` include the days on either side and on other vessels, which the rules reach into.
 */
export function restMonth(sources, month, today, isShown = () => true) {
  const rows = rowsOf(sources, month);

  function recordFor(vesselId) {
    const posts = sources.posts
      .filter((post) => post.vesselId === vesselId && rows.some(({ date }) => coversDate(post, date)))
      .sort((a, b) => a.startDate.localeCompare(b.startDate));
    // A vessel further east may have recorded a day that has not begun here.
    const isHers = ({ date, day }) =>
      day ? day.vesselId === vesselId : date <= today && posts.some((post) => coversDate(post, date));
    return {
      month,
      vesselId,
      vessel: sources.vessels.get(vesselId),
      posts,
      ...summaryOf(rows.filter(isHers)),
    };
  }

  const records = [...new Set([...sources.records, ...sources.posts].map(({ vesselId }) => vesselId))]
    .filter(isShown)
    .map(recordFor);
  // Someone who is assigned to two vessels at once need not keep hours on both.
  const kept = records.flatMap((record) => (record.recorded.length ? record.rows : []));
  return records
    .filter((record) => record.recorded.length || record.rows.some((row) => !kept.includes(row)))
    .sort((a, b) => a.rows[0].date.localeCompare(b.rows[0].date));
}

export const ranksIn = ({ posts }) => [...new Set(posts.map(({ rank }) => rank))].join(', ');
