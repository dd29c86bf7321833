import { randomUUID } from 'node:crypto';
import { workAccountSignIn } from '../../domain/accounts.js';
import { NOT_ACTIVE, refuseIf } from '../../domain/refusal.js';
import { auth } from '../common/admin.js';
import { denyIf, openCall } from '../common/callable.js';
import { readUser, transact } from '../common/store.js';
import { logAccess } from './logAccess.js';
import { findAddressees, redeemMemberCode } from './members.js';
import { replacePassword } from './passwords.js';
import { verifyWorkToken } from './verifyWorkToken.js';
import { setWorkAccount, workAccountLink } from './workAccounts.js';

const limit = { name: 'signInWithWorkAccount', calls: 120, minutes: 5 };

async function acceptInvitation(invitation, { link, holder, now }) {
  const isInvitee = ({ person }) => person.id === holder.id;
  const heldByAnother = holder?.active && !(await findAddressees('invitation', invitation)).some(isInvitee);
  refuseIf(heldByAnother && 'This work account is already linked to someone else.');

  const user = await redeemMemberCode('invitation', invitation, link.id);
  await transact(user.orgId, async (store) => {
    await setWorkAccount(store, user.id, link);
    if (holder && holder.id !== user.id) store.write('users', holder.id, { hasWorkAccount: null });
    store.write('users', user.id, { invitedAt: null });
    logAccess(store.write, { user, person: user, now }, { what: 'workAccount' });
  });
  // Whoever set a temporary password must not keep a way in.
  if (user.mustChangePassword) await replacePassword(user, randomUUID(), { byCode: 'invitation' });
  return user;
}

/** Gives a custom token for the member linked to a work account. Only an invitation makes that link. */
export const signInWithWorkAccount = openCall(
  { input: workAccountSignIn, limit },
  async ({ idToken, invitation }, { now }) => {
    const link = workAccountLink(await verifyWorkToken(idToken));
    const holderId = (await link.get()).get('userId');
    const holder = holderId && (await readUser(holderId));

    const user = invitation ? await acceptInvitation(invitation, { link, holder, now }) : holder;
    denyIf(!user && 'This work account is not linked to a fleet. Ask your manager for an invitation.');
    denyIf(!user.active && NOT_ACTIVE);
    return { token: await auth.createCustomToken(user.id) };
  },
);
