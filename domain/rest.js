import { DAY } from './dates.js';

// A day is 48 half-hour cells, as text: 1 for work and 0 for rest.
export const CELLS = 48;
export const ALL_REST = '0'.repeat(CELLS);
export const EVERY_CELL = Array.from({ length: CELLS }, (_, cell) => cell);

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
  spells.reduce((cells, [from, to]) => flipCells(cells, from * 2, to * 2 - 1), ALL_REST);

export const REST_RULES = {
  dailyRest: 'Less than 10 h of rest in 24 h',
  weeklyRest: 'Less than 77 h of rest in 7 days',
  longWork: 'More than 14 h of work without rest',
  manyPeriods: 'Rest in more than two periods',
  noLongPeriod: 'No rest period of at least 6 h',
};

const HALF_HOUR = DAY / CELLS;
const WEEK = 7 * CELLS;
/** How far from a day the rules can look: a week, and more where days or hours were skipped. */
export const REACH_DAYS = 10;
const UNCHANGED = { times: 1, order: EVERY_CELL };
const NOT_RECORDED = { cells: ALL_REST };

const dayNumber = (date) => Math.round(Date.parse(date) / DAY);

/**
 * Lays the days end to end as they were lived, in `marks` of one real half-hour each. A day with no record is rest.
 * Each of `spans` is one date's place in the marks.
 */
function liveThrough(days, clocks) {
  const recorded = new Map();
  for (const day of days) recorded.set(dayNumber(day.date), day);
  const changed = new Map();
  clocks.forEach((clock, date) => changed.set(dayNumber(date), clock));

  const last = Math.max(...recorded.keys()) + REACH_DAYS;
  const spans = [];
  let marks = '';
  for (let number = Math.min(...recorded.keys()) - REACH_DAYS; number <= last; number += 1) {
    const { date, cells } = recorded.get(number) ?? NOT_RECORDED;
    const { times, order } = changed.get(number) ?? UNCHANGED;
    const lived = order === EVERY_CELL ? cells : order.map((cell) => cells[cell]).join('');
    const start = marks.length;
    // Work that was put under a skipped date was still done.
    marks += lived.repeat(times || Number(cells !== ALL_REST));
    if (marks.length > start) spans.push({ date, number, order, start, end: marks.length });
  }
  return { marks, spans, workBefore: runningWork(marks) };
}

function runningWork(marks) {
  const sums = new Int32Array(marks.length + 1);
  for (let at = 0; at < marks.length; at += 1) sums[at + 1] = sums[at] + (marks[at] === '1' ? 1 : 0);
  return sums;
}

const restIn = ({ workBefore }, start, end) => end - start - workBefore[end] + workBefore[Math.max(start, 0)];

/** A stretch of the marks in ship's time, which is held as if it were UTC. */
function windowOf({ spans }, { start, end }) {
  function timeAt(at) {
    const span = spans.find((each) => at < each.end);
    return span.number * DAY + span.order[(at - span.start) % span.order.length] * HALF_HOUR;
  }
  return { from: timeAt(Math.max(start, 0)), to: timeAt(end - 1) + HALF_HOUR };
}

// A measure is a `count`, of half-hours or of periods, in the marks from `start` to `end`.
const lesser = (known, count, start, end) => (known?.count <= count ? known : { count, start, end });
const greater = (known, count, start, end) => (known?.count >= count ? known : { count, start, end });

/** Goes through one day, spell by spell, and keeps in `worst` the worst measure for each rule. */
function keepWorst(worst, line, start, end) {
  const { marks } = line;
  let longestRest = { count: 0, start, end };
  let rests = 0;
  for (let at = start; at < end;) {
    const other = marks[at] === '1' ? '0' : '1';
    const from = marks.lastIndexOf(other, at) + 1;
    const next = marks.indexOf(other, at);
    at = next < 0 ? marks.length : next;
    if (other === '1') {
      rests += 1;
      longestRest = greater(longestRest, at - from, from, at);
      continue;
    }
    // A window gains no rest while it moves through work, so its worst place is the end of a spell.
    const to = Math.min(at, end);
    worst.dailyRest = lesser(worst.dailyRest, restIn(line, to - CELLS, to), to - CELLS, to);
    worst.weeklyRest = lesser(worst.weeklyRest, restIn(line, to - WEEK, to), to - WEEK, to);
    worst.longWork = greater(worst.longWork, to - from, from, to);
  }
  // Were the first and the last not taken as one, every lunch break would make a third period.
  const restsAtBothEnds = rests > 1 && marks[start] === '0' && marks[end - 1] === '0';
  if (restsAtBothEnds && (marks[start - 1] === '0' || marks[end] === '0')) rests -= 1;
  worst.manyPeriods = greater(worst.manyPeriods, rests, start, end);
  worst.noLongPeriod = lesser(worst.noLongPeriod, longestRest.count, longestRest.start, longestRest.end);
}

const LIMITS = [
  { rule: 'dailyRest', isBroken: (hours) => hours < 10 },
  { rule: 'weeklyRest', isBroken: (hours) => hours < 77 },
  { rule: 'longWork', isBroken: (hours) => hours > 14 },
  { rule: 'manyPeriods', isBroken: (periods) => periods > 2 },
  { rule: 'noLongPeriod', isBroken: (hours) => hours < 6 },
];

function measureDate(line, { date, order: { length }, start, end }) {
  const worst = {};
  // A date that was repeated at the date line is judged by the worse of its two days.
  for (let from = start; from < end; from += length) keepWorst(worst, line, from, from + length);

  const violations = [];
  for (const { rule, isBroken } of LIMITS) {
    const figure = worst[rule] && worst[rule].count / (rule === 'manyPeriods' ? 1 : 2);
    if (isBroken(figure)) violations.push({ date, rule, figure, ...windowOf(line, worst[rule]) });
  }
  const rest = restIn(line, end - length, end);
  const weekRest = restIn(line, end - WEEK, end);
  return {
    work: (length - rest) / 2,
    rest: rest / 2,
    weekRest: weekRest / 2,
    leastInDay: (worst.dailyRest?.count ?? restIn(line, end - CELLS, end)) / 2,
    leastInWeek: (worst.weeklyRest?.count ?? weekRest) / 2,
    violations,
  };
}

/**
 * One person's `{ date, cells }`, in any order, give a Map by date of real hours: `work`, `rest`, `weekRest` to the
 * day's end, the rest `leastInDay` and `leastInWeek` of its rolling windows, and its `violations`, each
 * `{ date, rule, figure, from, to }`. `clocks` holds the dates on which the ship's clocks changed; see crew/clocks.js.
 */
export function measureDays(days, clocks = new Map()) {
  const line = liveThrough(days, clocks);
  const measured = new Map();
  for (const span of line.spans) if (span.date) measured.set(span.date, measureDate(line, span));
  return measured;
}

export const violationsIn = (measured) => [...measured.values()].flatMap(({ violations }) => violations);

/** The violations alone, as `[{ date, rule }]` by date. A rule is a key of REST_RULES. */
export const findViolations = (days, clocks) =>
  violationsIn(measureDays(days, clocks)).map(({ date, rule }) => ({ date, rule }));
