import { DAY } from './dates.js';

// A day is 48 half-hour cells, as text: 1 for work and 0 for rest.
export const CELLS = 48;
export const ALL_REST = '0'.repeat(CELLS);
const cellsIn = (hours) => hours * 2;

export const REST_RULES = {
  dailyRest: 'Less than 10 h of rest in 24 h',
  weeklyRest: 'Less than 77 h of rest in 7 days',
  longWork: 'More than 14 h of work without rest',
  manyPeriods: 'Rest in more than two periods',
  noLongPeriod: 'No rest period of at least 6 h',
};

function workIn(cells) {
  let work = 0;
  for (let cell = 0; cell < cells.length; cell += 1) if (cells[cell] === '1') work += 1;
  return work;
}

export const restHours = (cells) => (CELLS - workIn(cells)) / 2;

/** Gives `(date) => [that day's cells, the day before's, …]`, eight days in all. A day with no record is rest. */
export function lookBack(days) {
  const byTime = new Map(days.map(({ date, cells }) => [Date.parse(date), cells]));
  return (date) => {
    const time = Date.parse(date);
    return Array.from({ length: 8 }, (_, back) => byTime.get(time - back * DAY) ?? ALL_REST);
  };
}

/** The most work in any 24 h, any 7 days and any one stretch that end at a work cell of the first day. */
function peaks(recent) {
  const [today, yesterday] = recent;
  const most = { day: 0, week: 0, stretch: 0 };
  let day = workIn(yesterday);
  let week = workIn(recent.slice(1).join(''));
  let stretch = CELLS - 1 - yesterday.lastIndexOf('0');
  for (let cell = 0; cell < CELLS; cell += 1) {
    const worked = Number(today[cell]);
    day += worked - Number(yesterday[cell]);
    week += worked - Number(recent[7][cell]);
    stretch = worked && stretch + 1;
    if (!worked) continue;
    most.day = Math.max(most.day, day);
    most.week = Math.max(most.week, week);
    most.stretch = Math.max(most.stretch, stretch);
  }
  return most;
}

/** Rest at the very start and the very end of a day is one period, or every lunch break would be a third. */
function restPeriods(cells) {
  const firstWork = Math.max(0, cells.indexOf('1'));
  return (cells.slice(firstWork) + cells.slice(0, firstWork)).match(/0+/g) ?? [];
}

/** One person's days, in any order, give `[{ date, rule }]` by date. A rule is a key of REST_RULES. */
export function findViolations(days) {
  const recent = lookBack(days);
  return [...new Set(days.map(({ date }) => date))].sort().flatMap((date) => {
    const cells = recent(date);
    const most = peaks(cells);
    const periods = restPeriods(cells[0]);
    const broken = {
      dailyRest: CELLS - most.day < cellsIn(10),
      weeklyRest: 7 * CELLS - most.week < cellsIn(77),
      longWork: most.stretch > cellsIn(14),
      manyPeriods: periods.length > 2,
      noLongPeriod: !periods.some((period) => period.length >= cellsIn(6)),
    };
    return Object.keys(REST_RULES)
      .filter((rule) => broken[rule])
      .map((rule) => ({ date, rule }));
  });
}

export const cellTime = (cell) =>
  `${String(Math.floor(cell / 2)).padStart(2, '0')}:${cell % 2 ? '30' : '00'}`;

/** Gives every cell from `from` to `to`, in either direction, the opposite of what `from` was. */
export function flipCells(cells, from, to = from) {
  const [first, last] = [Math.min(from, to), Math.max(from, to)];
  return (
    cells.slice(0, first) + (cells[from] === '1' ? '0' : '1').repeat(last - first + 1) + cells.slice(last + 1)
  );
}

/** The cells of a day worked in these `[from, to]` hours. */
export const cellsOf = (...spells) =>
  spells.reduce((cells, [from, to]) => flipCells(cells, cellsIn(from), cellsIn(to) - 1), ALL_REST);
