import { onSchedule } from 'firebase-functions/scheduler';
import { reachOf } from '../../domain/reach.js';
import { changedFields } from '../../domain/records.js';
import { forEachFleet } from '../common/forEachFleet.js';
import { recordsOf, transact } from '../common/store.js';
import { refreshReach } from './refreshReach.js';
import { refreshRosters } from './rosters.js';
import { linksOf } from './workAccounts.js';

/** A User of format 1 does not say whether a work account is linked. */
async function noteWorkAccount({ id, orgId }) {
  if (!(await linksOf(id).get()).empty)
    await transact(orgId, async ({ write }) => write('users', id, { hasWorkAccount: true }));
}

async function refreshFleet(orgId) {
  const { list } = recordsOf(orgId);
  const [users, assignments] = await Promise.all([list('users'), list('assignments')]);
  const byUser = new Map(users.map((user) => [user.id, []]));
  for (const assignment of assignments) byUser.get(assignment.userId)?.push(assignment);

  for (const user of users) {
    const changes = changedFields(user, reachOf(byUser.get(user.id), Date.now()));
    // A leaver's last records may still be arriving.
    const isLeaver = Object.keys(user.formerVessels ?? {}).length > 0;
    if (!user.alsoListedOn) await noteWorkAccount(user);
    if (user.restampDue || isLeaver || Object.keys(changes).length) await refreshReach(orgId, user.id);
  }
  await refreshRosters(
    orgId,
    assignments.map(({ vesselId }) => vesselId),
  );
}

/** Starts and ends access as each UTC day begins. It compares states, so a missed day is made up. */
export const applyAssignmentDates = onSchedule(
  { schedule: '1 0 * * *', timeZone: 'Etc/UTC', retryCount: 3, timeoutSeconds: 1800 },
  () => forEachFleet(refreshFleet),
);
