import { expect, it } from 'vitest';
import { reachOf } from './reach.js';

const post = { vesselId: 'a', startDate: '2027-01-10', endDate: '2027-01-20' };
const at = (time, ...assignments) => reachOf(assignments, Date.parse(`${time}Z`));

it('reaches a vessel from the start of the first day to the end of the last', () => {
  const times = ['2027-01-09T23:59', '2027-01-10T00:00', '2027-01-20T23:59', '2027-01-21T00:00'];
  expect(times.map((time) => at(time, post).vesselIds)).toEqual([[], ['a'], ['a'], []]);
});

it('allows delivery for 60 days after that', () => {
  expect(at('2027-03-21T23:59', post).formerVessels).toMatchObject({
    a: { from: '2027-01-10', to: '2027-01-20' },
  });
  expect(at('2027-03-22T00:01', post).formerVessels).toEqual({});
});

it('joins assignments that adjoin, and not those with leave between', () => {
  const after = (startDate) => at('2027-02-01T00:00', { ...post, startDate, endDate: '2027-01-30' }, post);
  expect(after('2027-01-21').formerVessels.a.from).toBe('2027-01-10');
  expect(after('2027-01-22').formerVessels.a.from).toBe('2027-01-22');
});

it('gives nothing for an assignment that was removed', () => {
  expect(at('2027-01-15T00:00', { ...post, deletedAt: 1 })).toEqual({
    vesselIds: [],
    formerVessels: {},
    alsoListedOn: [],
  });
});

it('lists a joiner from the start, and a leaver for 60 days', () => {
  const times = ['2026-06-01T00:00', '2027-01-15T00:00', '2027-03-21T23:59', '2027-03-22T00:01'];
  expect(times.map((time) => at(time, post).alsoListedOn)).toEqual([['a'], [], ['a'], []]);
});

it('stops access at a sign-off, and still takes that day’s work, on a first day too', () => {
  const signedOff = { ...post, endDate: post.startDate, signedOff: true };
  expect(at('2027-01-10T09:00', signedOff)).toMatchObject({
    vesselIds: [],
    formerVessels: { a: { to: '2027-01-10' } },
  });
});
