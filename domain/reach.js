import { addDays, DAY, utcDate } from './dates.js';
import { without } from './records.js';

/** For how long after leaving a person is still listed, and can still send their records. */
export const DELIVERY_DAYS = 60;

export const coversDate = ({ startDate, endDate }, date) =>
  startDate <= date && (!endDate || date <= endDate);

export const isWorkedUnder = (assignment, day) =>
  day.vesselId === assignment.vesselId && coversDate(assignment, day.date);

/** An assignment gives access to the end of its last day, unless the person was `signedOff` during that day. */
export const givesAccess = (assignment, today) => coversDate(assignment, today) && !assignment.signedOff;

export const hasEnded = ({ endDate, signedOff }, today) => Boolean(signedOff) || endDate < today;

/** Where an assignment puts its person today: `aboard`, `joining` or `left`. */
export function stageOf(assignment, today) {
  if (hasEnded(assignment, today)) return 'left';
  return assignment.startDate > today ? 'joining' : 'aboard';
}

/**
 * The vessels that a person's assignments reach at `now`, those to which they may still send records, and those
 * on which they are also listed, as a joiner or a leaver.
 * A day starts and ends in UTC, since a fleet has no one time zone.
 */
export function reachOf(assignments, now) {
  const today = utcDate(now);
  const live = assignments
    .filter(({ deletedAt }) => !deletedAt)
    .sort((a, b) => a.startDate.localeCompare(b.startDate));
  const current = live.filter((assignment) => givesAccess(assignment, today));
  const vesselIds = [...new Set(current.map(({ vesselId }) => vesselId))].sort();

  const spells = new Map();
  for (const { vesselId, startDate, endDate, signedOff } of live) {
    if (!endDate || (endDate >= today && !signedOff) || vesselIds.includes(vesselId)) continue;
    // Assignments that adjoin, as after a promotion, are one spell aboard.
    const earlier = spells.get(vesselId);
    const from = earlier && startDate <= addDays(earlier.to, 1) ? earlier.from : startDate;
    const to = earlier?.to > endDate ? earlier.to : endDate;
    spells.set(vesselId, { from, to, until: Date.parse(to) + (DELIVERY_DAYS + 1) * DAY });
  }
  const formerVessels = Object.fromEntries([...spells].filter(([, { until }]) => now <= until));
  const joining = live.filter(({ startDate }) => startDate > today).map(({ vesselId }) => vesselId);
  const alsoListedOn = [...new Set([...Object.keys(formerVessels), ...without(joining, vesselIds)])].sort();
  return { vesselIds, formerVessels, alsoListedOn };
}

/** A day of hours belongs to its own vessel. Another needs it too, if its rolling week reaches the person's time there. */
export function vesselsConcernedWith({ vesselId, date }, assignments) {
  const [dayBefore, weekAfter] = [addDays(date, -1), addDays(date, 7)];
  const near = assignments.filter(
    ({ startDate, endDate }) => startDate <= weekAfter && !(endDate < dayBefore),
  );
  return [...new Set([vesselId, ...near.map((assignment) => assignment.vesselId)])].sort();
}

/** `{ [userId]: { name, rank } }` for all who may have made a vessel's records. Those aboard today have a rank. */
export function rosterOf(assignments, managers, now) {
  const today = utcDate(now);
  const started = assignments.filter(({ startDate }) => startDate <= today);
  const current = started.filter((assignment) => !assignment.deletedAt && givesAccess(assignment, today));
  return Object.fromEntries([
    ...managers.map(({ id, displayName: name }) => [id, { name }]),
    ...started.map(({ userId, personName: name }) => [userId, { name }]),
    ...current.map(({ userId, personName: name, rank }) => [userId, { name, rank }]),
  ]);
}
