import { randomUUID } from 'node:crypto';
import { describeAccessChange } from '../../domain/accessLog.js';
import { reachesBeyondCaptain } from '../../domain/signInByCaptain.js';
import { auth } from '../common/admin.js';
import { sendPush } from '../common/push.js';
import { recordsOf, transact } from '../common/store.js';
import { logAccess } from './logAccess.js';
import { writeSignIn } from './signIns.js';
import { linksOf, unlinkWorkAccount } from './workAccounts.js';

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

/** Closes the ways into an account that a captain chose, once the account reaches further than that captain did. */
export async function withdrawCaptainsSignIn(orgId, userId) {
  const { get } = recordsOf(orgId);
  const person = await get('users', userId);
  if (!reachesBeyondCaptain(person)) return;

  const email = (await get('personalDetails', userId))?.email ?? false;
  const workAccount = !(await linksOf(userId).get()).empty;
  const password = Boolean(person.mustChangePassword);
  const change = (email || workAccount || password) && {
    what: 'keysWithdrawn',
    from: { email, workAccount, password },
  };

  if (password) await writeSignIn(person, randomUUID());
  if (workAccount) await auth.revokeRefreshTokens(userId);
  await transact(orgId, async ({ write, transaction }) => {
    const now = Date.now();
    await unlinkWorkAccount(transaction, userId);
    write('users', userId, { keysGoodFor: null });
    if (email) write('personalDetails', userId, { email: null });
    if (change) logAccess(write, { user: THE_SERVER, person, now }, change);
  });
  if (change) await tell(person, change);
}
