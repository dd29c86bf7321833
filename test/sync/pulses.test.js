import { expect, test } from 'vitest';
import { buildSampleFleet } from '../../dev/sample/index.js';
import { readableBy } from '../../domain/policy.js';
import { hasPulses, pulsesFor } from '../../domain/pulses.js';
import { PERMISSIONS } from '../../domain/roles.js';
import { liveScopes } from '../../src/sync/live.js';

const { records } = buildSampleFleet({ size: { expenses: 200, restDays: 3 } });
const readers = records.users.flatMap((user) => [
  user,
  ...Object.keys(PERMISSIONS).map((permission) => ({ ...user, [permission]: true })),
]);

test.each(Object.keys(records).filter(hasPulses))(
  'whoever can read one of the %s hears its pulse',
  (table) => {
    for (const user of readers) {
      const hears = readableBy(user, 'pulses');
      const readable = records[table].filter(readableBy(user, table));
      expect(readable.filter((record) => !pulsesFor([[table, record]]).some(hears))).toEqual([]);
    }
  },
);

test('a captain has three listeners, and more only past the 30 values that a filter takes', () => {
  const filtersWith = (length) =>
    liveScopes({ id: 'me', role: 'captain', active: true, vesselIds: Array.from({ length }, String) }).map(
      ({ where: [[, , values]] }) => values.length,
    );
  expect([filtersWith(3), filtersWith(29)]).toEqual([
    [3, 3, 5],
    [29, 29, 30, 1],
  ]);
});
