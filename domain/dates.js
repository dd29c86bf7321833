import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// Dates are YYYY-MM-DD text. Arithmetic on them runs in UTC, where no day is short or skipped.
const ISO = 'YYYY-MM-DD';

/** The date on the device's own calendar. */
export const localDate = (time) => dayjs(time).format(ISO);
export const utcDate = (time) => dayjs.utc(time).format(ISO);
/** The latest date that it is anywhere on Earth, for checks that cannot know the ship's time zone. */
export const latestDate = (time) => utcDate(time + 14 * HOUR);

/** How far the device's clock is ahead of UTC, in minutes. */
export const localOffset = (time) => dayjs(time).utcOffset();

export const monthOf = (date) => date.slice(0, 7);
export const addDays = (date, days) => dayjs.utc(date).add(days, 'day').format(ISO);
export const monthsAfter = (date, months) => dayjs.utc(date).add(months, 'month').format(ISO);
export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY;

// Plain arithmetic, since sync and totals ask for this constantly.
export function addMonths(month, months) {
  const count = Number(month.slice(0, 4)) * 12 + Number(month.slice(5, 7)) - 1 + months;
  return `${Math.floor(count / 12)}-${String((count % 12) + 1).padStart(2, '0')}`;
}

/** `count` months ending with `last`, oldest first. */
export const monthsEnding = (last, count) =>
  Array.from({ length: count }, (_, index) => addMonths(last, index + 1 - count));

export const datesOfMonth = (month) =>
  Array.from(
    { length: dayjs.utc(month).daysInMonth() },
    (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`,
  );

export const formatDate = (date, pattern = 'D MMM YYYY') => dayjs.utc(date).format(pattern);
export const formatMonth = (month, pattern = 'MMMM YYYY') => formatDate(month, pattern);
export const formatTime = (time, pattern = 'D MMM YYYY, HH:mm') => dayjs(time).format(pattern);

/** The first date leaves its year out only if both share it. */
export const formatDateRange = (from, to) =>
  `${formatDate(from, from.slice(0, 4) === to.slice(0, 4) ? 'D MMM' : undefined)} – ${formatDate(to)}`;

/** Two ship's times, held as if in UTC, as "4 Jan 22:00 to 5 Jan 22:00", or "5 Jan 06:00 to 24:00" within one day. */
export function formatWindow({ from, to }) {
  const [firstDay, lastDay] = [from, to - 1].map((time) => formatDate(time, 'D MMM'));
  const end = formatDate(to, 'HH:mm').replace('00:00', '24:00');
  return `${firstDay} ${formatDate(from, 'HH:mm')} to ${lastDay === firstDay ? end : `${lastDay} ${end}`}`;
}

/** One month's dates, in order, as "1–24, 27". */
export function formatDays(dates) {
  const runs = [];
  for (const day of dates.map((date) => Number(date.slice(8)))) {
    if (runs.at(-1)?.last === day - 1) runs.at(-1).last = day;
    else runs.push({ first: day, last: day });
  }
  return runs.map(({ first, last }) => (first === last ? first : `${first}–${last}`)).join(', ');
}

export function formatAge(time, now) {
  const age = now - time;
  if (age < MINUTE) return 'just now';
  if (age < HOUR) return `${Math.floor(age / MINUTE)} min ago`;
  if (age < 2 * DAY) return `${Math.floor(age / HOUR)} h ago`;
  return `${Math.floor(age / DAY)} days ago`;
}
