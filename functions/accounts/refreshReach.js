import { isDeepStrictEqual } from 'node:util';
import { FieldValue } from 'firebase-admin/firestore';
import { reachOf } from '../../domain/reach.js';
import { changedFields } from '../../domain/records.js';
import { PERSONAL_TABLES } from '../../domain/tables/index.js';
import { recordsOf, transact } from '../common/store.js';
import { withdrawCaptainsSignIn } from './withdrawCaptainsSignIn.js';

const WRITES_PER_COMMIT = 400;

const inOnlyOne = (a, b) => [...a, ...b].filter((item) => a.includes(item) !== b.includes(item));

// Years of hours do not fit one commit, so the User carries `restampDue` until all of them are done.
async function restampPersonalRecords(orgId, userId) {
  const { get, list } = recordsOf(orgId);
  const { vesselIds } = await get('users', userId);
  const writes = [];
  for (const table of PERSONAL_TABLES) {
    for (const record of await list(table, [['userId', '==', userId]])) {
      if (!isDeepStrictEqual(record.vesselIds, vesselIds)) writes.push([table, record.id, { vesselIds }]);
    }
  }
  writes.push(['users', userId, { restampDue: null }]);

  while (writes.length) {
    const batch = writes.splice(0, WRITES_PER_COMMIT);
    await transact(orgId, async (store) => {
      // If the vessels have changed again, that change's own restamp has the last word.
      if (!isDeepStrictEqual((await store.get('users', userId)).vesselIds, vesselIds)) return;
      for (const write of batch) store.write(...write);
    });
  }
}

/** Brings a person's `vesselIds` and `formerVessels`, and their copies, into line with their assignments. */
export async function refreshReach(orgId, userId) {
  const restampDue = await transact(orgId, async ({ get, list, write }) => {
    const [user, assignments] = await Promise.all([
      get('users', userId),
      list('assignments', [['userId', '==', userId]]),
    ]);
    const reach = reachOf(assignments, Date.now());
    const moved = inOnlyOne(user.vesselIds, reach.vesselIds);
    const due = moved.length > 0 || user.restampDue;
    const changes = changedFields(user, { ...reach, restampDue: due });
    if (Object.keys(changes).length) write('users', userId, changes);
    for (const vesselId of moved) write('vessels', vesselId, { rosterVersion: FieldValue.increment(1) });
    return due;
  });
  if (!restampDue) return;
  await withdrawCaptainsSignIn(orgId, userId);
  await restampPersonalRecords(orgId, userId);
}
