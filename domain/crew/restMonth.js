import { datesOfMonth, monthOf } from '../dates.js';
import { countedCopy } from '../records.js';
import { findViolations, lookBack, restHours } from '../rest.js';

export const weekRestOn = (recent, date) =>
  recent(date)
    .slice(0, 7)
    .reduce((sum, cells) => sum + restHours(cells), 0);

/** A month is approved only while every recorded day of it is, so a day that changes or comes late reopens it. */
export function approvalOf(days) {
  if (!days.length) return 'empty';
  if (days.every((day) => day.approvedBy)) return 'approved';
  return days.some((day) => day.approvedBy) ? 'partly' : 'open';
}

/** One person's month up to today. `records` includes the week before it, which the rolling rules reach into. */
export function restMonth(records, month, today) {
  const days = records.flatMap((record) => countedCopy(record) ?? []);
  const recent = lookBack(days);
  const violations = findViolations(days).filter(({ date }) => monthOf(date) === month);
  const rows = datesOfMonth(month)
    .map((date) => ({
      date,
      day: days.find((day) => day.date === date),
      sync: records.find((record) => record.date === date)?.sync,
      weekRest: weekRestOn(recent, date),
      rules: violations.filter((violation) => violation.date === date).map(({ rule }) => rule),
    }))
    // A vessel further east may have recorded a day that has not begun here.
    .filter(({ date, day }) => date <= today || day);
  const recorded = rows.flatMap(({ day }) => day ?? []);
  return {
    month,
    rows,
    recorded,
    flagged: rows.filter(({ rules }) => rules.length),
    unrecorded: rows.filter(({ day }) => !day).map(({ date }) => date),
    approval: approvalOf(recorded),
  };
}
