import { dequal } from 'dequal/lite';
import { FieldValue } from 'firebase-admin/firestore';
import { linkedRecords } from '../../domain/links.js';
import { canRead } from '../../domain/policy.js';
import { vesselsConcernedWith } from '../../domain/reach.js';
import { applyFields, valuesOf } from '../../domain/records.js';
import { isViewer, listedOn } from '../../domain/roles.js';
import { PERSONAL_TABLES } from '../../domain/tables/index.js';
import { recordsOf } from '../common/store.js';

// What has to follow when a person's vessels, role or permissions change.
// Each gives the writes that are still needed, as `[table, id, fields]`.

const ofPerson = (person) => [['userId', '==', person.id]];

async function showRecordsToCaptains(person, assignments, { list }) {
  const writes = [];
  for (const table of PERSONAL_TABLES) {
    for (const record of await list(table, ofPerson(person))) {
      const vesselIds = table === 'restDays' ? vesselsConcernedWith(record, assignments) : listedOn(person);
      if (!dequal(record.vesselIds, vesselIds)) writes.push([table, record.id, { vesselIds }]);
    }
  }
  return writes;
}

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

const STEPS = [takeOffDocuments, endPresence, clearFeed, describeOtherVessels, showRecordsToCaptains];

export async function writesThatFollow(person) {
  const records = recordsOf(person.orgId);
  const assignments = (await records.list('assignments', ofPerson(person))).filter(
    ({ deletedAt }) => !deletedAt,
  );
  return (await Promise.all(STEPS.map((step) => step(person, assignments, records)))).flat();
}
