import { onSchedule } from 'firebase-functions/scheduler';
import { reachOf } from '../../domain/reach.js';
import { changedFields } from '../../domain/records.js';
import { forEachFleet } from '../common/forEachFleet.js';
import { recordsOf } from '../common/store.js';
import { refreshReach } from './refreshReach.js';

async function refreshFleet(orgId) {
  const { list } = recordsOf(orgId);
  const [users, assignments] = await Promise.all([list('users'), list('assignments')]);
  const byUser = new Map(users.map((user) => [user.id, []]));
  for (const assignment of assignments) byUser.get(assignment.userId)?.push(assignment);

  for (const user of users) {
    const changes = changedFields(user, reachOf(byUser.get(user.id), Date.now()));
    if (user.restampDue || Object.keys(changes).length) await refreshReach(orgId, user.id);
  }
}

/** Starts and ends access as each UTC day begins. It compares states, so a missed day is made up. */
export const applyAssignmentDates = onSchedule(
  { schedule: '1 0 * * *', timeZone: 'Etc/UTC', retryCount: 3, timeoutSeconds: 1800 },
  () => forEachFleet(refreshFleet),
);
