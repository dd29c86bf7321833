import { addDays, formatWindow } from '../dates.js';
import {
  ALL_REST,
  CELLS,
  cellTime,
  EVERY_CELL,
  findViolations,
  flipCells,
  measureDays,
  REACH_DAYS,
  REST_RULES,
  violationsIn,
} from '../rest.js';
import { isSkipped } from './clocks.js';

function formatFigure({ rule, figure }) {
  if (rule === 'manyPeriods') return `${figure} periods`;
  return rule === 'noLongPeriod' ? `longest ${figure} h` : `${figure} h`;
}

export const describeViolation = (violation) =>
  `${REST_RULES[violation.rule]}: ${formatFigure(violation)}, ${formatWindow(violation)}`;

/** The violations on a person's `others` days that would not be there without the work of this `day`. */
export function violationsCaused(day, others, clocks) {
  const anyway = findViolations(others, clocks);
  return violationsIn(measureDays([...others, day], clocks)).filter(
    ({ date, rule }) =>
      date !== day.date && !anyway.some((other) => other.date === date && other.rule === rule),
  );
}

/** If the day after this one is still to be recorded and any early work would flag it: its `date`, and until what `time`. */
export function restNeededAfter(day, others, clocks) {
  const date = [1, 2].map((ahead) => addDays(day.date, ahead)).find((next) => !isSkipped(clocks.get(next)));
  if (!date || others.some((other) => other.date === date)) return undefined;
  const since = addDays(date, -REACH_DAYS);
  const recent = others.filter((other) => other.date >= since && other.date < date);
  const isFree = (cell) =>
    !findViolations([...recent, day, { date, cells: flipCells(ALL_REST, cell) }], clocks).some(
      (violation) => violation.date === date,
    );
  const order = clocks.get(date)?.order ?? EVERY_CELL;
  const free = order.find(isFree) ?? CELLS;
  return free === order[0] ? undefined : { date, time: cellTime(free) };
}
