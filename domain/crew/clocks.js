import { dequal } from 'dequal/lite';
import { z } from 'zod';
import { DAY, formatDate, formatWindow, MINUTE, utcDate } from '../dates.js';
import { coversDate } from '../reach.js';
import { countedCopy } from '../records.js';
import { remembered } from '../remembered.js';
import { CELLS, EVERY_CELL } from '../rest.js';
import { date } from '../tables/fields.js';

// A clock change is `{ date, time, minutes }`: at that ship's time, the clocks went forward by `minutes`, or back if
// that is negative. A whole day forward skips the date, and a whole day back repeats it.

export const WHOLE_DAY = DAY / MINUTE;
export const STEP = WHOLE_DAY / CELLS;
export const LONGEST_SHIFT = WHOLE_DAY / 2;

const isAtDateLine = ({ minutes }) => Math.abs(minutes) === WHOLE_DAY;

export const clockChange = z.object({
  date: date(),
  time: z.string().regex(/^([01]\d|2[0-3]):[03]0$/, 'Choose a time on the hour or the half-hour'),
  minutes: z
    .int()
    .refine(
      (minutes) =>
        isAtDateLine({ minutes }) || (minutes && minutes % STEP === 0 && Math.abs(minutes) <= LONGEST_SHIFT),
      'Clocks change by half-hours, up to 12 h, or by a whole day',
    ),
});

/** A date has at most one change of the hour and one at the date line, however many people record them. */
export const clockChangeKey = (change) => (isAtDateLine(change) ? `${change.date}_line` : change.date);

// Short text, since the vessel's record crosses the satellite link with every position.
export const storedClockChange = (change) =>
  `${isAtDateLine(change) ? '00:00' : change.time} ${change.minutes}`;

/** Oldest first. */
export const clockChangesOf = (vessel) =>
  Object.entries(countedCopy(vessel)?.clockChanges ?? {})
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([key, stored]) => ({
      date: key.slice(0, 10),
      time: stored.slice(0, 5),
      minutes: Number(stored.slice(6)),
    }));

export const formatShift = (minutes) => `${minutes > 0 ? 'forward' : 'back'} ${Math.abs(minutes) / 60} h`;

export function describeClockChange(change) {
  if (isAtDateLine(change)) return `Day ${change.minutes > 0 ? 'skipped' : 'repeated'} at the date line`;
  return `Clocks ${formatShift(change.minutes)} at ${change.time === '00:00' ? 'midnight' : change.time}`;
}

/** The ship's time that a change skips or repeats. It may lie on either side of midnight. */
function windowOf({ date: day, time, minutes }) {
  const from = Date.parse(`${day}T${time}:00Z`) + Math.min(minutes, 0) * MINUTE;
  return { from, to: from + Math.abs(minutes) * MINUTE };
}

export function effectOf(change) {
  const what = isAtDateLine(change) ? formatDate(change.date, 'D MMM') : formatWindow(windowOf(change));
  return `${what} ${change.minutes > 0 ? 'counts as neither work nor rest' : 'counts twice'}.`;
}

/** The `[date, cell]` of each half-hour in a change's window. */
function cellsChanged(change) {
  const { from } = windowOf(change);
  return Array.from({ length: Math.abs(change.minutes) / STEP }, (_, index) => {
    const time = from + index * STEP * MINUTE;
    return [utcDate(time), (time % DAY) / (STEP * MINUTE)];
  });
}

function workOutClocks(vessel) {
  const clocks = new Map();
  function alter(day, change, fieldsFrom) {
    const clock = clocks.get(day) ?? { changes: [], times: 1, order: EVERY_CELL };
    clocks.set(day, { ...clock, ...fieldsFrom(clock), changes: [...new Set([...clock.changes, change])] });
  }
  for (const change of clockChangesOf(vessel)) {
    const times = change.minutes > 0 ? 0 : 2;
    if (isAtDateLine(change)) alter(change.date, change, () => ({ times }));
    else
      for (const [day, changed] of cellsChanged(change))
        alter(day, change, ({ order }) => ({
          order: order.flatMap((cell) => (cell === changed ? Array(times).fill(cell) : cell)),
        }));
  }
  return clocks;
}

/**
 * A Map of each date that a vessel's clock changes touch to its clock, `{ changes, times, order }`. The day was lived
 * `times` times, through the cells in `order`, which leaves out a skipped cell and holds a repeated one twice.
 */
export const clocksOfVessel = remembered(workOutClocks);

/** The dates whose hours count differently once a vessel's changes are no longer those `before`. */
export function datesAltered(before, after) {
  const [was, is] = [clocksOfVessel(before), clocksOfVessel(after)];
  return [...new Set([...was.keys(), ...is.keys()])].filter((day) => !dequal(was.get(day), is.get(day)));
}

/** The clocks by which one person lived: of the vessel where a day was recorded, or else where they were assigned. */
export function clocksOfPerson({ days, posts, vessels }) {
  const clocks = new Map();
  const clocksOn = (vesselId) => (vessels.has(vesselId) ? clocksOfVessel(vessels.get(vesselId)) : undefined);
  for (const post of posts) {
    clocksOn(post.vesselId)?.forEach((clock, day) => coversDate(post, day) && clocks.set(day, clock));
  }
  for (const day of days) {
    const clock = clocksOn(day.vesselId)?.get(day.date);
    if (clock) clocks.set(day.date, clock);
    else clocks.delete(day.date);
  }
  return clocks;
}

export const isSkipped = (clock) => clock?.times === 0;

export const describeClock = (clock) => clock?.changes.map(describeClockChange).join('. ');

/** How far all of a vessel's recorded changes have moved her clocks, in minutes. */
export const totalShift = (vessel) => clockChangesOf(vessel).reduce((sum, { minutes }) => sum + minutes, 0);

/** The one change that comes nearest to moving the clocks by this much. */
export function nearestShift(minutes) {
  const size = Math.max(STEP, Math.round(Math.abs(minutes) / STEP) * STEP);
  return Math.sign(minutes) * (size > LONGEST_SHIFT ? WHOLE_DAY : size);
}
