import { expect, test } from 'vitest';
import { reachOf } from '../reach.js';
import { assignedOn, crewAmong, describePlace, placePeople } from './people.js';

// At 22:00 in New York the next day has begun in UTC, by which access goes.
const [today, now] = ['2027-01-09', Date.parse('2027-01-09T22:00-05:00')];
const assignments = [
  { userId: 'lastDay', endDate: today },
  { userId: 'joiner', startDate: '2027-01-10' },
  { userId: 'leaver', endDate: '2027-01-08' },
  { userId: 'signedOff', endDate: today, signedOff: true },
  { userId: 'longGone', endDate: '2026-06-01' },
].map((post) => ({ vesselId: 'halcyon', startDate: '2026-01-01', ...post }));
const users = assignments.map((post) => ({
  id: post.userId,
  displayName: post.userId,
  role: 'crew',
  active: true,
  ...reachOf([post], now),
}));

test('the crew are placed by the ship’s own date', () => {
  const crew = crewAmong(placePeople({ users, assignments }, { today, vesselId: 'halcyon' }), 'halcyon');
  expect(crew.map((person) => `${person.id}: ${describePlace(person, () => 'Halcyon')}`)).toEqual([
    'lastDay: Halcyon',
    'joiner: Joins Halcyon 10 Jan',
    'leaver: Left Halcyon 8 Jan',
    'signedOff: Left Halcyon 9 Jan',
  ]);
});

test.each([
  ['2027-01-08', ['lastDay', 'leaver', 'signedOff']],
  [today, ['lastDay', 'signedOff']],
  ['2027-01-10', ['joiner']],
])('the crew list for %s has %j', (date, ids) => {
  const usersById = new Map(users.map((user) => [user.id, user]));
  expect(assignedOn({ usersById, assignments }, 'halcyon', date).map(({ id }) => id)).toEqual(ids);
});
