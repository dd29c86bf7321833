import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from './dates.js';
import { ALL_REST, cellsOf, findViolations } from './rest.js';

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
  [
    'rest split 5.5+5.5',
    [
      [5.5, 12],
      [17.5, 24],
    ],
    ['noLongPeriod'],
  ],
])('one day with %s', (_, spells, rules) => {
  expect(findViolations(daysOf([cellsOf(...spells)])).map(({ rule }) => rule)).toEqual(rules);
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

test('the rolling rules agree with counting every window cell by cell', () => {
  const day = fc
    .tuple(fc.nat(14), fc.integer({ min: 30, max: 48 }))
    .map(([from, to]) => cellsOf([from / 2, to / 2]));
  const record = fc.array(fc.option(day, { freq: 12, nil: ALL_REST }), { maxLength: 16, size: 'max' });
  fc.assert(
    fc.property(record, (list) => {
      const days = daysOf(list);
      const line = ALL_REST.repeat(7) + list.join('');
      const restBefore = (end, length) =>
        line.slice(end + 1 - length, end + 1).replaceAll('1', '').length / 2;
      const expected = days.flatMap(({ date, cells }, index) => {
        const ends = [...cells].flatMap((cell, at) => (cell === '1' ? [(index + 7) * 48 + at] : []));
        const limits = { dailyRest: [48, 10], weeklyRest: [336, 77], longWork: [29, 0.5] };
        return Object.entries(limits)
          .filter(([, [length, least]]) => ends.some((end) => restBefore(end, length) < least))
          .map(([rule]) => ({ date, rule }));
      });
      const found = findViolations(days.filter(({ cells }) => cells !== ALL_REST));
      expect(found.filter(({ rule }) => rule !== 'noLongPeriod')).toEqual(expected);
    }),
    { seed: 77, numRuns: 200 },
  );
});
