import { addDays, DAY, utcDate } from './dates.js';

export const DELIVERY_DAYS = 60;

export const coversDate = ({ startDate, endDate }, date) =>
  startDate <= date && (!endDate || date <= endDate);

/**
 * The vessels that a person's assignments reach at `now`, and those to which they may still deliver records.
 * A day starts and ends in UTC, since a fleet has no one time zone.
 */
export function reachOf(assignments, now) {
  const today = utcDate(now);
  const live = assignments
    .filter(({ deletedAt }) => !deletedAt)
    .sort((a, b) => a.startDate.localeCompare(b.startDate));
  const current = live.filter((assignment) => coversDate(assignment, today));
  const vesselIds = [...new Set(current.map(({ vesselId }) => vesselId))].sort();

  const spells = new Map();
  for (const { vesselId, startDate, endDate } of live) {
    if (!endDate || endDate >= today || vesselIds.includes(vesselId)) continue;
    // Assignments that adjoin, as after a promotion, are one spell aboard.
    const earlier = spells.get(vesselId);
    const from = earlier && startDate <= addDays(earlier.to, 1) ? earlier.from : startDate;
    const to = earlier?.to > endDate ? earlier.to : endDate;
    spells.set(vesselId, { from, to, until: Date.parse(to) + (DELIVERY_DAYS + 1) * DAY });
  }
  return {
    vesselIds,
    formerVessels: Object.fromEntries([...spells].filter(([, { until }]) => now <= until)),
  };
}
