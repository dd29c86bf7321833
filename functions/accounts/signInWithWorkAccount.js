import { randomUUID } from 'node:crypto';
import { workAccountSignIn } from '../../domain/accounts.js';
import { NOT_ACTIVE, refuseIf } from '../../domain/refusal.js';
import { auth } from '../common/admin.js';
import { denyIf, openCall, readUser } from '../common/callable.js';
import { transact } from '../common/store.js';
import { logAccess } from './logAccess.js';
import { findMailbox, redeemMemberCode } from './members.js';
import { replacePassword } from './signIns.js';
import { verifyWorkToken } from './verifyWorkToken.js';
import { unlinkWorkAccount, workAccountLink } from './workAccounts.js';

const limit = { name: 'signInWithWorkAccount', calls: 120, minutes: 5 };

async function acceptInvitation(invitation, { link, holder, now }) {
  const heldByAnother = holder?.active && holder.id !== (await findMailbox(invitation))?.person.id;
  refuseIf(heldByAnother && 'This work account is already linked to someone else.');

  const user = await redeemMemberCode('invitation', invitation);
  await transact(user.orgId, async ({ write, transaction }) => {
    await unlinkWorkAccount(transaction, user.id);
    transaction.set(link, { userId: user.id });
    logAccess(write, { user, person: user, now }, { what: 'workAccount' });
  });
  // Whoever set a temporary password must not keep a way in.
  if (user.mustChangePassword) await replacePassword(user, randomUUID());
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
