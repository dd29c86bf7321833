import { invitation } from '../../domain/accounts.js';
import { refuseIf } from '../../domain/refusal.js';
import { memberCall } from '../common/callable.js';
import { MAIL_SECRETS } from '../common/mail.js';
import { transact } from '../common/store.js';
import { managedPerson } from './members.js';
import { sendInvitation } from './sendInvitation.js';

/** Invites an existing member at `email`, which becomes their address once the mail has gone. */
export const inviteUser = memberCall(
  { input: invitation, secrets: MAIL_SECRETS },
  async ({ userId, email }, context) => {
    const person = await managedPerson(context.user, userId);
    refuseIf(!person.active && 'Reactivate this person first.');
    await sendInvitation(context, person, email);
    await transact(person.orgId, async ({ get, write }) => {
      const [{ vesselIds }, details] = await Promise.all([
        get('users', userId),
        get('personalDetails', userId),
      ]);
      if (details?.email !== email)
        write('personalDetails', userId, { userId, email, vesselIds, updatedAt: context.now });
    });
  },
);
