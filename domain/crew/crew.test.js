import { describe, expect, test } from 'vitest';
import { addDays, formatDateRange } from '../dates.js';
import { writeRefusal } from '../policy.js';
import { crewListPage } from '../print/crewList.js';
import { restRecordPage } from '../print/restRecord.js';
import { cellsOf } from '../rest.js';
import { calendarEvents, overlappingTrip } from './calendar.js';
import { certificateStatus, dueReminder, renewableBy } from './certificates.js';
import { flaggedDates, restComplianceByPerson } from './restCompliance.js';
import { ranksIn, restMonth } from './restMonth.js';
import { describeViolation, restNeededAfter, violationsCaused } from './violations.js';

const TODAY = '2027-02-03';
const day = (date, fields) => ({
  userId: 'anna',
  vesselId: 'halcyon',
  date,
  cells: cellsOf([8, 17]),
  ...fields,
});
const post = (startDate = '2020-01-01') => ({ userId: 'anna', vesselId: 'halcyon', startDate });
const halcyonWith = (clockChanges) => new Map([['halcyon', { clockChanges }]]);
const recordsOf = (records, { posts = [post()], vessels = halcyonWith(), isShown } = {}) =>
  restMonth({ records, posts, vessels }, '2027-02', TODAY, isShown);
const february = (...given) => recordsOf(...given)[0];
const complianceOf = (records, { posts = [post()], vessels = halcyonWith(), isShown } = {}) =>
  restComplianceByPerson({ records, assignments: posts, vessels }, TODAY, isShown).get('anna');
const wordsOf = ({ html }) => html.replace(/(<[^>]+>|\s)+/g, ' ');

test.each([
  [31, 'valid', undefined],
  [30, 'expiring', 30],
  [8, 'expiring', 30],
  [7, 'expiring', 7],
  [1, 'expiring', 7],
  [0, 'expiring', 0],
  [-1, 'expired', 0],
  [undefined, 'valid', undefined],
])('a certificate with %s days left is %s, with reminder %s due', (left, status, reminder) => {
  const certificate = { remindDays: 30, expiresOn: left === undefined ? undefined : addDays(TODAY, left) };
  expect([certificateStatus(certificate, TODAY), dueReminder(certificate, TODAY)]).toEqual([
    status,
    reminder,
  ]);
});

describe('a month of hours', () => {
  test('counts work on another vessel in the month before, and names the days not recorded', () => {
    const days = [
      day('2027-01-31', { vesselId: 'tern', cells: cellsOf([16, 24]) }),
      day('2027-02-01', { cells: cellsOf([0, 7]) }),
    ];
    const { flagged, unrecorded, rows } = february(days);
    expect([flagged.map(({ date }) => date), unrecorded, rows[0].weekRest]).toEqual([
      ['2027-02-01'],
      ['2027-02-02', TODAY],
      153,
    ]);
  });

  test('is up for approval again when a day arrives late', () => {
    const approved = [day('2027-01-04', { approvedBy: 'carl' }), day('2027-02-01')];
    const due = (days) => complianceOf(days).monthsDue.map(({ month }) => month);
    expect([due(approved), due([...approved, day('2027-01-05')])]).toEqual([[], ['2027-01']]);
  });

  test('one recorded day in 30 leaves 29 not recorded, less those before joining', () => {
    expect(complianceOf([day(TODAY)]).unrecorded).toHaveLength(29);
    const joiner = { posts: [post('2027-02-02')] };
    expect(complianceOf([day(TODAY)], joiner).unrecorded).toEqual(['2027-02-02']);
    expect(complianceOf([day('2027-02-02')], joiner).unrecorded).toEqual([]);
    expect(february([], joiner).unrecorded).toEqual(['2027-02-02', TODAY]);
  });

  test('a cleared day is not recorded, and a skipped one is not asked for', () => {
    const records = [day('2027-02-01', { cells: cellsOf([0, 24]), deletedAt: 1 }), day(TODAY)];
    const aboard = { posts: [post('2027-02-01')], vessels: halcyonWith({ '2027-02-02_line': '00:00 1440' }) };
    expect(february(records, aboard)).toMatchObject({ flagged: [], unrecorded: ['2027-02-01'] });
    expect(complianceOf(records, aboard)).toMatchObject({ violations: [], unrecorded: ['2027-02-01'] });
  });

  test('follows the clocks of the vessel on which each day was worked', () => {
    const vessels = halcyonWith({
      '2027-02-01': '02:00 60',
      '2027-02-02': '02:00 60',
      '2027-02-04': '00:00 -30',
    });
    const days = [day('2027-02-01', { vesselId: 'tern' }), day('2027-02-02'), day(TODAY)];
    const rows = recordsOf(days, { vessels }).flatMap((record) => record.rows);
    expect(rows.map(({ rest }) => rest)).toEqual([15, 14, 15.5]);
  });

  test('prints the watchkeeper, the rest in any 24 h and 7 days, clock changes and the declaration', () => {
    const records = [
      day('2027-02-01', { cells: cellsOf([12, 24]) }),
      day('2027-02-02', { cells: cellsOf([6, 14]) }),
    ];
    const record = february(records, { vessels: halcyonWith({ '2027-02-02': '02:00 60' }) });
    const printed = (watchkeeper) => wordsOf(restRecordPage('Anna', { ...record, posts: [{ watchkeeper }] }));
    expect(printed(true)).toContain('Tue 2 × × 15 5 148 Violation. Clocks forward 1 h at 02:00');
    expect(printed(true)).toContain('I agree that this record is an accurate reflection');
    expect(
      [true, false, undefined].map((answer) => /Watchkeeper (.*?) Date/.exec(printed(answer))[1]),
    ).toEqual(['Yes', 'No', '☐ Yes ☐ No']);
  });
});

describe('the hours of someone who moved on 2 February', () => {
  const posts = [
    {
      ...post(),
      rank: 'Deckhand',
      endDate: '2027-02-01',
      unapprovedMonths: ['2026-08', '2027-01', '2027-02'],
    },
    { ...post('2027-02-02'), vesselId: 'tern', rank: 'Bosun' },
  ];
  const days = [
    day('2027-01-31', { approvedBy: 'carl' }),
    day('2027-02-01', { cells: cellsOf([8, 24]) }),
    day('2027-02-02', { vesselId: 'tern', cells: cellsOf([2, 9]) }),
  ];
  const seenFrom = (vesselId) => ({ posts, isShown: (id) => id === vesselId });

  test('make a record for each vessel, with the rank held there', () => {
    const brief = (record) => [record.vesselId, ranksIn(record), record.rows.map(({ date }) => date)];
    const onTern = ['tern', 'Bosun', ['2027-02-02', TODAY]];
    expect(recordsOf(days, { posts }).map(brief)).toEqual([['halcyon', 'Deckhand', ['2027-02-01']], onTern]);
    expect(recordsOf(days, seenFrom('tern')).map(brief)).toEqual([onTern]);
  });

  test('count on the new vessel only for the rolling limits', () => {
    const { violations, ...others } = complianceOf(days, seenFrom('tern'));
    expect(flaggedDates(violations)).toEqual(['2027-02-02']);
    expect(others).toEqual({ lastRecorded: '2027-02-02', unrecorded: [], monthsDue: [] });
    expect(complianceOf(days.slice(0, 2), seenFrom('tern'))).toBeUndefined();
  });

  test('are due on the old vessel at once, with the months that are too old to be on the device', () => {
    const due = (records) => complianceOf(records, seenFrom('halcyon')).monthsDue.map(({ month }) => month);
    expect([due(days), due([])]).toEqual([['2026-08', '2027-02'], ['2026-08']]);
  });
});

test('a captain of two vessels who keeps hours on one has one record', () => {
  const posts = [post(), { ...post(), vesselId: 'tern' }];
  expect(recordsOf([day(TODAY)], { posts })).toMatchObject([{ vesselId: 'halcyon' }]);
});

describe('a day being marked', () => {
  const late = day('2027-02-01', { cells: cellsOf([10, 24]) });

  test('names the violation that it causes on the next day, with its figure and window', () => {
    const caused = (...spell) =>
      violationsCaused(late, [day('2027-02-02', { cells: cellsOf(spell) })], new Map());
    expect(caused(6, 10).map(describeViolation)).toEqual([
      'Less than 10 h of rest in 24 h: 6 h, 1 Feb 10:00 to 2 Feb 10:00',
    ]);
    expect(caused(10, 18)).toEqual([]);
  });

  test('says how long the rest must last when the next day is still to come', () => {
    expect(restNeededAfter(late, [], new Map())).toEqual({ date: '2027-02-02', time: '10:00' });
    expect(restNeededAfter(day('2027-02-01'), [], new Map())).toBeUndefined();
  });
});

test('a certificate can renew its holder’s earlier one of that type, however the type is typed', () => {
  const old = { userId: 'anna', type: 'ENG1 medical', issuedOn: '2025-01-01' };
  const held = [
    old,
    { ...old, userId: 'ben' },
    { ...old, type: 'GMDSS' },
    { ...old, issuedOn: '2027-02-01' },
  ];
  expect(renewableBy({ userId: 'anna', type: ' eng 1 Medical', issuedOn: '2027-01-01' }, held)).toEqual([
    old,
  ]);
});

test.each([
  ['certificates', 'issuedOn', { userId: 'anna', type: 'ENG1', remindDays: 30 }],
  ['vesselCertificates', 'issuedOn', { vesselId: 'halcyon', type: 'Class', remindDays: 30 }],
  ['personalDetails', 'birthDate', { userId: 'anna' }],
])('in %s, %s cannot be set in the future', (table, field, fields) => {
  const user = { id: 'anna', role: 'manager', active: true, vesselIds: [] };
  const on = (date) => ({ id: 'anna', ...fields, [field]: date });
  const refusal = (after, before) => writeRefusal({ user, table, before, after, now: Date.parse(TODAY) });
  expect(refusal(on('2027-02-04')).message).toMatch(/cannot be in the future/);
  expect(refusal(on(TODAY))).toBeUndefined();
  expect(refusal(on('2027-02-04'), on('2027-02-04'))).toBeUndefined();
});

test('a trip over New Year shows both years', () => {
  expect(formatDateRange('2026-12-20', '2027-01-10')).toBe('20 Dec 2026 – 10 Jan 2027');
  expect(formatDateRange('2027-01-02', '2027-01-10')).toBe('2 Jan – 10 Jan 2027');
});

test('only the same person’s other trips overlap', () => {
  const trip = { id: 'a', userId: 'anna', entryDate: '2027-02-01', exitDate: '2027-02-10' };
  const later = { ...trip, id: 'b', entryDate: '2027-02-10', exitDate: '2027-02-12' };
  expect(
    overlappingTrip(trip, [trip, { ...later, userId: 'ben' }, { ...later, entryDate: '2027-02-11' }]),
  ).toBeUndefined();
  expect(overlappingTrip(trip, [trip, later])).toBe(later);
});

test('a month shows the trips that span it, its expiries and its crew changes', () => {
  const sources = {
    trips: [{ id: 't', country: 'Spain', entryDate: '2027-01-20', exitDate: '2027-03-02' }],
    certificates: [
      { id: 'c', type: 'ENG1', expiresOn: '2027-02-28' },
      { id: 'd', type: 'Diploma' },
    ],
    assignments: [{ id: 'a', startDate: '2026-06-01', endDate: '2027-02-14' }],
    nameOf: () => 'Halcyon',
  };
  expect(calendarEvents(sources, '2027-02').map(({ title }) => title)).toEqual([
    'Spain',
    'Leaves Halcyon',
    'ENG1 expires',
  ]);
});

test('names stay text on the printed pages', () => {
  const name = '<img src=x> & "Łukasz"';
  const vessel = { name, imo: name, flag: name, callSign: name };
  const pages = [
    crewListPage({
      vessel,
      voyage: { movement: 'arrival', port: name, lastPort: name, voyageNumber: name, date: TODAY },
      crew: [{ displayName: name, rank: name, birthPlace: name }],
    }),
    restRecordPage(name, {
      ...february([day(TODAY, { approvedBy: 'c', approverName: name, approvedAt: 1 })]),
      posts: [{ rank: name }],
      vessel,
    }),
  ];
  for (const { html } of pages) {
    expect(html).not.toContain('<img');
    expect(html).toContain('&lt;img src=x&gt; &amp; &quot;Łukasz&quot;');
  }
});
