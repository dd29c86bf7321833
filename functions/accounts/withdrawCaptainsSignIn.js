import { randomUUID } from 'node:crypto';
import { describeAccessChange } from '../../domain/accessLog.js';
import { reachesBeyondCaptain, setByCaptain } from '../../domain/signInByCaptain.js';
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

async function accessLogOf({ id, orgId }) {
  const { get, list } = recordsOf(orgId);
  const lines = (await list('accessLog', [['userId', '==', id]])).sort((a, b) => a.at - b.at);
  // A line of format 1 does not say what role its author had.
  const withRole = async (line) => ({
    ...line,
    byRole: line.byRole ?? (line.by && (await get('users', line.by)).role),
  });
  return Promise.all(lines.map(withRole));
}

/** Closes the ways into an account that a captain chose, once the account reaches further than that captain did. */
export async function withdrawCaptainsSignIn(orgId, userId) {
  const { get } = recordsOf(orgId);
  const person = await get('users', userId);
  if (!reachesBeyondCaptain(person)) return;

  const chosen = setByCaptain(await accessLogOf(person));
  const email = chosen.email && ((await get('personalDetails', userId))?.email ?? false);
  const workAccount = chosen.workAccount && !(await linksOf(userId).get()).empty;
  const password = chosen.password && Boolean(person.mustChangePassword);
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
