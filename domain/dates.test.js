import { expect, test } from 'vitest';
import { datesOfMonth, formatDays } from './dates.js';

test('neighbouring days read as a range', () => {
  const dates = datesOfMonth('2026-12');
  expect(formatDays([...dates.slice(0, 24), dates[26], dates[29], dates[30]])).toBe('1–24, 27, 30–31');
});
