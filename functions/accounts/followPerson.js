import { dequal } from 'dequal/lite';
import { FieldValue } from 'firebase-admin/firestore';
import { countedDays, unapprovedMonthsOf } from '../../domain/crew/restMonth.js';
import { utcDate } from '../../domain/dates.js';
import { linkedRecords } from '../../domain/links.js';
import { canRead } from '../../domain/policy.js';
import { hasEnded, isWorkedUnder, vesselsConcernedWith } from '../../domain/reach.js';
import { applyFields, changedFields, valuesOf, without } from '../../domain/records.js';
import { isViewer, listedOn } from '../../domain/roles.js';
import { PERSONAL_TABLES } from '../../domain/tables/index.js';
import { recordsOf } from '../common/store.js';

// What has to follow when a person's vessels, role or permissions change.
// Each gives the writes that are still needed, as `[table, id, fields]`.

const ofPerson = (person) => [['userId', '==', person.id]];

/** The writes that give each of the records its `fieldsFor(record)`. */
const bringIntoLine = (table, records, fieldsFor) =>
  records
    .map((record) => [table, record.id, changedFields(record, fieldsFor(record))])
    .filter(([, , fields]) => Object.keys(fields).length > 0);

async function showRecordsToCaptains(person, _, { list }) {
  const writes = [];
  for (const table of without(PERSONAL_TABLES, 'restDays'))
    writes.push(
      ...bringIntoLine(table, await list(table, ofPerson(person)), () => ({ vesselIds: listedOn(person) })),
    );
  return writes;
}

/** Devices hold only recent hours, so an assignment that has ended lists the months that are still to approve. */
async function leaveHoursWithVessels(person, assignments, { list }) {
  const days = await list('restDays', ofPerson(person));
  const ended = assignments.filter((post) => hasEnded(post, utcDate(Date.now())));
  return [
    ...bringIntoLine('assignments', ended, (post) => ({
      unapprovedMonths: unapprovedMonthsOf(countedDays(days).filter((day) => isWorkedUnder(post, day))),
    })),
    ...bringIntoLine('restDays', days, (day) => ({ vesselIds: vesselsConcernedWith(day, assignments) })),
  ];
}

/** A vessel that a person left long ago cannot read their User, but has to know who approves their hours. */
const describeLeaver = (person, assignments) =>
  bringIntoLine(
    'assignments',
    assignments.filter(({ vesselId }) => !listedOn(person).includes(vesselId)),
    () => ({ person: { role: person.role, viewOnly: isViewer(person) } }),
  );

/** A person cannot read a vessel that they are not on, so their assignment carries what their own records need of it. */
async function describeOtherVessels(person, assignments, { get }) {
  const writes = [];
  for (const { id, vesselId, vessel: described } of assignments) {
    if (person.vesselIds.includes(vesselId) || (described && !listedOn(person).includes(vesselId))) continue;
    const vessel = applyFields(
      {},
      valuesOf(await get('vessels', vesselId), ['name', 'imo', 'flag', 'clockChanges']),
    );
    if (!dequal(vessel, described)) writes.push(['assignments', id, { vessel }]);
  }
  return writes;
}

async function takeOffDocuments(person, _, { list }) {
  const papers = await list('documents', [['allowedUserIds', 'array-contains', person.id]]);
  return papers
    .filter(({ vesselId }) => !person.vesselIds.includes(vesselId))
    .map(({ id }) => ['documents', id, { allowedUserIds: FieldValue.arrayRemove(person.id) }]);
}

async function endPresence(person, _, { list }) {
  const isOver = ({ vesselId, state }) =>
    state !== 'ashore' && (isViewer(person) || !person.vesselIds.includes(vesselId));
  const now = Date.now();
  const tiles = (await list('presence', ofPerson(person))).filter(isOver);
  return tiles.map(({ id }) => ['presence', id, { state: 'ashore', changedAt: now }]);
}

async function clearFeed(person, _, { get, list }) {
  const writes = [];
  for (const { id, link, lostEdit, deletedAt } of await list('notifications', ofPerson(person))) {
    for (const { table, id: recordId } of lostEdit ? [lostEdit] : linkedRecords(link)) {
      const record = await get(table, recordId);
      if (!record || canRead({ ...person, active: true }, table, record)) continue;
      const blank = { title: 'Removed', body: null, link: null, lostEdit: null };
      writes.push(['notifications', id, { ...blank, deletedAt: deletedAt ?? Date.now() }]);
    }
  }
  return writes;
}

const STEPS = [
  takeOffDocuments,
  endPresence,
  clearFeed,
  describeOtherVessels,
  describeLeaver,
  showRecordsToCaptains,
  leaveHoursWithVessels,
];

export async function writesThatFollow(person) {
  const records = recordsOf(person.orgId);
  const assignments = (await records.list('assignments', ofPerson(person))).filter(
    ({ deletedAt }) => !deletedAt,
  );
  return (await Promise.all(STEPS.map((step) => step(person, assignments, records)))).flat();
}
