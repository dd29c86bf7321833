import { FieldValue } from 'firebase-admin/firestore';
import { reachOf } from '../../domain/reach.js';
import { changedFields } from '../../domain/records.js';
import { recordsOf, transact } from '../common/store.js';
import { writesThatFollow } from './followPerson.js';
import { withdrawCaptainsSignIn } from './withdrawCaptainsSignIn.js';

const WRITES_PER_COMMIT = 400;

const inOnlyOne = (a = [], b) => [...a, ...b].filter((item) => a.includes(item) !== b.includes(item));

// Years of hours do not fit one commit, so the User carries `restampDue` until all of them are done.
async function updateRecords(orgId, userId, turn) {
  const writes = await writesThatFollow(await recordsOf(orgId).get('users', userId));
  if (turn) writes.push(['users', userId, { restampDue: null }]);

  while (writes.length) {
    const batch = writes.splice(0, WRITES_PER_COMMIT);
    await transact(orgId, async (store) => {
      // If the vessels have changed again, that change's own turn has the last word.
      if ((await store.get('users', userId)).restampDue !== turn) return;
      for (const write of batch) store.write(...write);
    });
  }
}

/** Brings a person's vessels, and all that follows from those, into line with their assignments. */
export async function refreshReach(orgId, userId) {
  const turn = await transact(orgId, async ({ get, list, write }) => {
    const [user, assignments] = await Promise.all([
      get('users', userId),
      list('assignments', [['userId', '==', userId]]),
    ]);
    const now = Date.now();
    const reach = reachOf(assignments, now);
    const changes = changedFields(user, reach);
    if (!Object.keys(changes).length) return user.restampDue;
    write('users', userId, { ...changes, restampDue: now });
    const moved = ['vesselIds', 'alsoListedOn'].flatMap((field) => inOnlyOne(user[field], reach[field]));
    for (const vesselId of new Set(moved))
      write('vessels', vesselId, { rosterVersion: FieldValue.increment(1) });
    return now;
  });
  await withdrawCaptainsSignIn(orgId, userId);
  await updateRecords(orgId, userId, turn);
}
