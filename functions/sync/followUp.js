import { refreshReach } from '../accounts/refreshReach.js';
import { writeSignIn } from '../accounts/signIns.js';
import { withdrawCaptainsSignIn } from '../accounts/withdrawCaptainsSignIn.js';
import { transact } from '../common/store.js';

const renameOnAssignments = ({ id, orgId, displayName }) =>
  transact(orgId, async ({ list, write }) => {
    for (const assignment of await list('assignments', [['userId', '==', id]])) {
      if (assignment.personName !== displayName)
        write('assignments', assignment.id, { personName: displayName });
    }
  });

/** What follows from a record that a command wrote. It is safe to repeat, and a resent command does so. */
export async function followUp(orgId, table, record) {
  if (table === 'assignments') await refreshReach(orgId, record.userId);
  if (table !== 'users') return;
  await withdrawCaptainsSignIn(orgId, record.id);
  await Promise.all([writeSignIn(record), renameOnAssignments(record)]);
}
