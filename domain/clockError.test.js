import { expect, it } from 'vitest';
import { describeClockError } from './clockError.js';
import { DAY, HOUR, MINUTE } from './dates.js';

it.each([
  [-4 * MINUTE, undefined],
  [12 * MINUTE, '12 min fast'],
  [-90 * MINUTE, '1 h 30 min slow'],
  [DAY - 400, '1 day fast'],
  [-(2 * DAY + 3 * HOUR + 10 * MINUTE), '2 days 3 h slow'],
])('words a clock that is %d ms ahead as %s', (ahead, words) => {
  expect(describeClockError(ahead)).toBe(words);
});
