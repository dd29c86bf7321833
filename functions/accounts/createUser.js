import { randomUUID } from 'node:crypto';
import { accessChanges } from '../../domain/accessLog.js';
import { newUser } from '../../domain/accounts.js';
import { getLive } from '../../domain/commands/writes.js';
import { refuseIf } from '../../domain/refusal.js';
import { isManager, permissionsOf } from '../../domain/roles.js';
import { ARCHIVED_VESSEL } from '../../domain/tables/fleet.js';
import {
  accountRefusal,
  GIVEN_BY_MANAGER,
  MANAGER_GIVES,
  USERNAME_TAKEN,
} from '../../domain/tables/people.js';
import { denyIf, memberCall } from '../common/callable.js';
import { MAIL_SECRETS } from '../common/mail.js';
import { transact } from '../common/store.js';
import { logAccess } from './logAccess.js';
import { writeNewMember } from './members.js';
import { noteTemporaryPassword } from './passwords.js';
import { refreshReach } from './refreshReach.js';
import { refreshRostersOf } from './rosters.js';
import { sendInvitation } from './sendInvitation.js';
import { writeSignIn } from './signIns.js';

/** Adds a member with a first assignment, and a temporary password, an invitation or both. */
export const createUser = memberCall(
  { input: newUser, secrets: MAIL_SECRETS },
  async ({ password, vesselId, rank, watchkeeper, startDate, ...fields }, { user, now }) => {
    denyIf(accountRefusal(user, { role: fields.role, vesselIds: vesselId ? [vesselId] : [] }));
    denyIf(!isManager(user) && GIVEN_BY_MANAGER.some((name) => fields[name]) && MANAGER_GIVES);
    const person = {
      ...fields,
      id: randomUUID(),
      orgId: user.orgId,
      ...(password && { mustChangePassword: true }),
    };

    await transact(user.orgId, async ({ get, list, write }) => {
      refuseIf((await list('users', [['username', '==', person.username]])).length && USERNAME_TAKEN);
      const changes = [
        { what: 'created', to: person.role },
        ...permissionsOf(person).map((what) => ({ what, to: true })),
      ];
      if (vesselId) {
        refuseIf((await getLive(get, 'vessels', vesselId)).archived && ARCHIVED_VESSEL);
        const assignment = { userId: person.id, personName: person.displayName, vesselId, rank, startDate };
        write('assignments', randomUUID(), { ...assignment, watchkeeper, updatedAt: now });
        changes.push(...accessChanges('assignments', undefined, assignment));
      }
      writeNewMember(write, person, now);
      for (const change of changes) logAccess(write, { user, person, now }, change);
    });
    if (password) await noteTemporaryPassword(person, password);
    await Promise.all([
      writeSignIn(person, password),
      refreshReach(user.orgId, person.id),
      refreshRostersOf(person),
    ]);

    // The member stands even if the mail does not go, and the caller is told which it was.
    const invited =
      person.email &&
      (await sendInvitation({ user, now }, person, person.email).then(
        () => true,
        () => false,
      ));
    return { userId: person.id, invited: Boolean(invited) };
  },
);
