import { PERMISSIONS } from '../../domain/roles.js';
import { refreshReach } from '../accounts/refreshReach.js';
import { refreshRosters, refreshRostersOf } from '../accounts/rosters.js';
import { writeSignIn } from '../accounts/signIns.js';
import { transact } from '../common/store.js';

const renameOnAssignments = ({ id, orgId, displayName }) =>
  transact(orgId, async ({ list, write }) => {
    for (const assignment of await list('assignments', [['userId', '==', id]])) {
      if (assignment.personName !== displayName)
        write('assignments', assignment.id, { personName: displayName });
    }
  });

/** What follows from a record that a command wrote. It is safe to repeat, and a resent command does so. */
export async function followUp(orgId, { table, record, fields = [] }) {
  if (table === 'assignments') {
    // In turn, so that a change of access never waits for the roster's locks.
    await refreshReach(orgId, record.userId);
    await refreshRosters(orgId, [record.vesselId]);
  }
  if (table !== 'users') return;
  await Promise.all([writeSignIn(record), renameOnAssignments(record)]);
  if (fields.some((field) => field === 'role' || field in PERMISSIONS)) await refreshReach(orgId, record.id);
  if (fields.some((field) => ['role', 'displayName'].includes(field))) await refreshRostersOf(record);
}
