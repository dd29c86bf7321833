import { randomUUID } from 'node:crypto';
import { describeAccessChange } from '../../domain/accessLog.js';
import { reachesBeyondCaptain, waysToWithdraw } from '../../domain/signInByCaptain.js';
import { sendPush } from '../common/push.js';
import { recordsOf, transact } from '../common/store.js';
import { logAccess } from './logAccess.js';
import { endSessions } from './passwords.js';
import { writeSignIn } from './signIns.js';
import { linksOf, setWorkAccount } from './workAccounts.js';

const THE_SERVER = { displayName: 'Middlewatch' };

async function tell(person, change) {
  const { id, orgId, displayName } = person;
  const managers = await recordsOf(orgId).list('users', [['role', '==', 'manager']]);
  const key = randomUUID();
  await sendPush(orgId, [id], {
    key,
    title: 'Your sign-in needs renewing',
    body: 'Your role or vessel has changed. Ask your manager for a new invitation.',
    link: '/account',
  });
  await sendPush(
    orgId,
    managers.map((manager) => manager.id),
    {
      key,
      body: describeAccessChange(change),
      title: `${displayName} needs a new invitation`,
      link: `/admin?tab=people&person=${id}`,
    },
  );
}

async function waysSetByCaptain(person) {
  const { get, list } = recordsOf(person.orgId);
  const [lines, details, links] = await Promise.all([
    list('accessLog', [['userId', '==', person.id]]),
    get('personalDetails', person.id),
    linksOf(person.id).get(),
  ]);
  const authors = await Promise.all(
    lines.flatMap(({ by, byRole }) => (by && !byRole ? get('users', by) : [])),
  );
  const roleOf = (userId) => authors.find(({ id }) => id === userId)?.role;
  return waysToWithdraw({ ...person, email: details?.email, hasWorkAccount: !links.empty }, lines, roleOf);
}

/** Closes the ways into an account that a captain chose, once the account reaches further than that captain did. */
export async function withdrawCaptainsSignIn(orgId, userId) {
  const person = await recordsOf(orgId).get('users', userId);
  if (!reachesBeyondCaptain(person)) return;

  const { email, workAccount, password } = await waysSetByCaptain(person);
  const change = (email || workAccount || password) && {
    what: 'keysWithdrawn',
    from: { email, workAccount, password },
  };

  if (password) await writeSignIn(person, randomUUID());
  if (workAccount) await transact(orgId, (store) => setWorkAccount(store, userId));
  if (password || workAccount) await endSessions(person);
  await transact(orgId, async ({ write }) => {
    write('users', userId, { keysGoodFor: null, ...(email && { invitedAt: null }) });
    if (email) write('personalDetails', userId, { email: null });
    if (change) logAccess(write, { user: THE_SERVER, person, now: Date.now() }, change);
  });
  if (change) await tell(person, change);
}
