import fc from 'fast-check';
import { expect, test } from 'vitest';
import { clockChangeKey, clocksOfVessel, storedClockChange } from './crew/clocks.js';
import { addDays } from './dates.js';
import { ALL_REST, cellsOf, cellTime, findViolations, measureDays, violationsIn } from './rest.js';

// Every run of days crosses the end of January.
const daysOf = (list) => list.map((cells, index) => ({ date: addDays('2027-01-28', index), cells }));
const fortnightOf = (...spells) => daysOf(Array(14).fill(cellsOf(...spells)));

test.each([
  [
    'day work with a lunch break',
    [
      [8, 12],
      [13, 18],
    ],
  ],
  [
    'the 4-to-8 watch',
    [
      [4, 8],
      [16, 20],
    ],
  ],
  [
    '6 on 6 off',
    [
      [0, 6],
      [12, 18],
    ],
  ],
  ['exactly 77 h a week', [[7, 20]]],
])('%s passes', (_, spells) => {
  expect(findViolations(fortnightOf(...spells))).toEqual([]);
});

test.each([
  ['exactly 14 h of work', [[6, 20]], []],
  ['14.5 h of work', [[6, 20.5]], ['dailyRest', 'longWork']],
  [
    'rest split 6+4+2',
    [
      [6, 10],
      [14, 18],
      [20, 24],
    ],
    ['manyPeriods'],
  ],
])('one day with %s', (_, spells, rules) => {
  expect(findViolations(daysOf([cellsOf(...spells)])).map(({ rule }) => rule)).toEqual(rules);
});

const rulesOn = (index, days, clocks) =>
  findViolations(days, clocks).flatMap(({ date, rule }) => (date === days[index].date ? rule : []));

test('three rests of 4 h are three periods, and none of them is 6 h', () => {
  const days = daysOf([cellsOf([22, 24]), cellsOf([4, 10], [14, 20]), cellsOf([0, 2])]);
  expect(findViolations(days)).toStrictEqual(
    ['manyPeriods', 'noLongPeriod'].map((rule) => ({ date: '2027-01-29', rule })),
  );
});

test('a rest has the part of it that lies beyond midnight, and two rests are never added', () => {
  const split = cellsOf([5.5, 12], [17.5, 24]);
  expect(rulesOn(1, daysOf([cellsOf([23, 24]), split]))).toEqual(['noLongPeriod']);
  expect(rulesOn(1, daysOf([cellsOf([23, 23.5]), split]))).toEqual([]);
  const threeRests = cellsOf([4, 10], [14, 20]);
  expect(rulesOn(1, daysOf([cellsOf([22, 23]), threeRests, cellsOf([1, 2])]))).toEqual(['noLongPeriod']);
  expect(rulesOn(1, daysOf([cellsOf([22, 24]), threeRests]))).toEqual([]);
});

const clocksOf = (...changes) =>
  clocksOfVessel({
    clockChanges: Object.fromEntries(
      changes.map((change) => [clockChangeKey(change), storedClockChange(change)]),
    ),
  });

test('10 h of rest by clocks that went forward are 9 real hours, and 9 h by clocks that went back are 10', () => {
  const change = { date: '2027-01-29', time: '02:00', minutes: 60 };
  const days = daysOf([cellsOf([6, 20]), cellsOf([6, 20])]);
  expect(findViolations(days)).toEqual([]);
  expect(measureDays(days, clocksOf(change)).get(change.date)).toMatchObject({
    rest: 9,
    violations: [{ rule: 'dailyRest', figure: 9 }],
  });
  const early = daysOf([cellsOf([6, 20]), cellsOf([5, 19])]);
  expect(rulesOn(1, early)).toEqual(['dailyRest']);
  expect(rulesOn(1, early, clocksOf({ ...change, minutes: -60 }))).toEqual([]);
});

test('a day skipped at the date line is no rest', () => {
  const days = [
    { date: '2027-01-28', cells: cellsOf([12, 24]) },
    { date: '2027-01-30', cells: cellsOf([0, 4]) },
  ];
  expect(findViolations(days)).toEqual([]);
  expect(rulesOn(1, days, clocksOf({ date: '2027-01-29', minutes: 1440 }))).toEqual([
    'dailyRest',
    'longWork',
  ]);
});

test('a day repeated at the date line is worked twice, and a window can start in its second run', () => {
  const days = daysOf([cellsOf([0, 8], [17, 24]), cellsOf([0, 8.5])]);
  const measured = measureDays(days, clocksOf({ date: '2027-01-28', minutes: -1440 }));
  expect(violationsIn(measured).filter(({ rule }) => rule === 'longWork')).toMatchObject([
    { date: '2027-01-28', figure: 15 },
    { figure: 15.5, from: Date.parse('2027-01-28T17:00Z'), to: Date.parse('2027-01-29T08:30Z') },
  ]);
});

test('76.5 h a week is flagged on the day that completes it, across a month’s end', () => {
  const week = daysOf([...Array(6).fill(cellsOf([7, 20])), cellsOf([7, 20.5])]);
  expect(findViolations(week.reverse())).toEqual([{ date: '2027-02-03', rule: 'weeklyRest' }]);
});

test('work through the last midnight of a month flags the day it ends on', () => {
  const days = [
    { date: '2027-01-31', cells: cellsOf([16, 24]) },
    { date: '2027-02-01', cells: cellsOf([0, 6.5]) },
  ];
  expect(findViolations(days)).toEqual(
    ['dailyRest', 'longWork'].map((rule) => ({ date: '2027-02-01', rule })),
  );
});

/** Every real half-hour in turn, from well before the first day to well after the last. `turn` tells days apart. */
function halfHoursLived(days, changes) {
  const lived = [];
  for (let index = -12; index < 20; index += 1) {
    const date = addDays('2027-01-28', index);
    const cells = days.find((day) => day.date === date)?.cells;
    const has = (minutes) => changes.some((change) => change.index === index && change.minutes === minutes);
    if (has(1440) && !cells?.includes('1')) continue;
    for (const pass of has(-1440) ? [1, 2] : [1]) {
      for (let cell = 0; cell < 48; cell += 1) {
        let times = 1;
        for (const { index: on, cell: at, minutes } of changes.filter(
          (each) => Math.abs(each.minutes) < 1440,
        )) {
          const since = ((index - on) * 48 + cell - at) * 30;
          if (since >= 0 && since < minutes) times = 0;
          if (since < 0 && since >= minutes) times *= 2;
        }
        const halfHour = {
          date,
          turn: `${date} ${pass}`,
          recorded: Boolean(cells),
          work: cells?.[cell] === '1',
        };
        lived.push(...Array(times).fill(halfHour));
      }
    }
  }
  return lived;
}

function violationsByCounting(days, changes) {
  const lived = halfHoursLived(days, changes);
  const restBefore = (at, length) =>
    lived.slice(at + 1 - length, at + 1).filter(({ work }) => !work).length / 2;
  function runAround(at) {
    let [first, last] = [at, at];
    while (lived[first - 1]?.work === lived[at].work) first -= 1;
    while (lived[last + 1]?.work === lived[at].work) last += 1;
    return { first, last };
  }

  const found = {};
  for (const turn of new Set(lived.filter(({ recorded }) => recorded).map((each) => each.turn))) {
    const places = lived.flatMap((each, at) => (each.turn === turn ? at : []));
    const [first, last] = [places[0], places.at(-1)];
    const worked = places.filter((at) => lived[at].work);
    const rests = places
      .filter((at) => !lived[at].work && (at === first || lived[at - 1].work))
      .map(runAround);
    const joined =
      worked.length > 0 &&
      !lived[first].work &&
      !lived[last].work &&
      !(lived[first - 1].work && lived[last + 1].work);
    function flag(rule, worst, figures) {
      const key = `${lived[first].date} ${rule}`;
      if (figures.length) found[key] = worst(found[key] ?? figures[0], ...figures);
    }
    flag(
      'dailyRest',
      Math.min,
      worked.map((at) => restBefore(at, 48)).filter((hours) => hours < 10),
    );
    flag(
      'weeklyRest',
      Math.min,
      worked.map((at) => restBefore(at, 336)).filter((hours) => hours < 77),
    );
    flag(
      'longWork',
      Math.max,
      worked.map((at) => (at + 1 - runAround(at).first) / 2).filter((hours) => hours > 14),
    );
    flag(
      'manyPeriods',
      Math.max,
      [rests.length - Number(joined)].filter((count) => count > 2),
    );
    const longest = Math.max(0, ...rests.map((rest) => (rest.last + 1 - rest.first) / 2));
    flag('noLongPeriod', Math.min, longest < 6 ? [longest] : []);
  }
  return found;
}

test('every rule and figure agrees with counting real half-hours one by one', () => {
  const longDay = fc
    .tuple(fc.nat(14), fc.integer({ min: 38, max: 48 }))
    .map(([from, to]) => cellsOf([from / 2, to / 2]));
  const brokenDay = fc
    .tuple(fc.nat(1), fc.array(fc.integer({ min: 3, max: 14 }), { minLength: 16, maxLength: 16 }))
    .map(([start, runs]) =>
      runs
        .map((length, index) => String((start + index) % 2).repeat(length))
        .join('')
        .slice(0, 48),
    );
  const day = fc.oneof(longDay, longDay, longDay, brokenDay, brokenDay, fc.constantFrom(ALL_REST, undefined));
  const change = fc
    .record({
      index: fc.nat(12),
      cell: fc.nat(47),
      minutes: fc.constantFrom(30, 60, 180, 1440, -30, -60, -180, -1440),
    })
    .map((each) => ({ ...each, date: addDays('2027-01-28', each.index), time: cellTime(each.cell) }));
  const seen = new Set();
  fc.assert(
    fc.property(
      fc.array(day, { maxLength: 13, size: 'max' }),
      fc.uniqueArray(change, { maxLength: 3, selector: clockChangeKey }),
      (list, changes) => {
        const days = daysOf(list).filter(({ cells }) => cells);
        const found = violationsIn(measureDays(days, clocksOf(...changes)));
        for (const { rule } of found) seen.add(rule);
        expect(found.filter(({ from, to }) => Number.isNaN(to - from))).toEqual([]);
        expect(
          Object.fromEntries(found.map(({ date, rule, figure }) => [`${date} ${rule}`, figure])),
        ).toEqual(violationsByCounting(days, changes));
      },
    ),
    { seed: 77, numRuns: 400 },
  );
  expect(seen.size).toBe(5);
});
