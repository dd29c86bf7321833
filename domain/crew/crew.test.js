import { describe, expect, test } from 'vitest';
import { addDays } from '../dates.js';
import { crewListPage } from '../print/crewList.js';
import { restRecordPage } from '../print/restRecord.js';
import { cellsOf } from '../rest.js';
import { calendarEvents, overlappingTrip } from './calendar.js';
import { certificateStatus, dueReminder } from './certificates.js';
import { restComplianceByPerson } from './restCompliance.js';
import { restMonth } from './restMonth.js';

const TODAY = '2027-02-03';
const day = (date, fields) => ({
  userId: 'anna',
  vesselId: 'halcyon',
  date,
  cells: cellsOf([8, 17]),
  ...fields,
});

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
    const { flagged, unrecorded, rows } = restMonth(days, '2027-02', TODAY);
    expect([flagged.map(({ date }) => date), unrecorded, rows[0].weekRest]).toEqual([
      ['2027-02-01'],
      ['2027-02-02', TODAY],
      153,
    ]);
  });

  test('is up for approval again when a day arrives late', () => {
    const approved = [day('2027-01-04', { approvedBy: 'carl' }), day('2027-02-01')];
    const due = (days) => restComplianceByPerson(days, TODAY).get('anna').monthsDue;
    expect([due(approved), due([...approved, day('2027-01-05')])]).toEqual([[], ['2027-01']]);
  });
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
      voyage: { movement: 'arrival', port: name, lastPort: name, date: TODAY },
      crew: [{ displayName: name, rank: name, birthPlace: name }],
    }),
    restRecordPage({
      name,
      rank: name,
      vessels: [vessel],
      record: restMonth(
        [day(TODAY, { approvedBy: 'c', approverName: name, approvedAt: 1 })],
        '2027-02',
        TODAY,
      ),
    }),
  ];
  for (const { html } of pages) {
    expect(html).not.toContain('<img');
    expect(html).toContain('&lt;img src=x&gt; &amp; &quot;Łukasz&quot;');
  }
});
