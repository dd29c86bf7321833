import { invitation } from '../../domain/accounts.js';
import { OWN_ADDRESS, refuseIf } from '../../domain/refusal.js';
import { memberCall } from '../common/callable.js';
import { MAIL_SECRETS } from '../common/mail.js';
import { recordsOf } from '../common/store.js';
import { managedPerson } from './members.js';
import { sendInvitation } from './sendInvitation.js';

export const inviteUser = memberCall(
  { input: invitation, secrets: MAIL_SECRETS },
  async ({ userId, email }, context) => {
    const person = await managedPerson(context.user, userId);
    refuseIf(!person.active && 'Reactivate this person first.');
    const isOwn = person.id === context.user.id;
    const details = isOwn && (await recordsOf(person.orgId).get('personalDetails', userId));
    refuseIf(isOwn && details?.email !== email && OWN_ADDRESS);
    await sendInvitation(context, person, email);
  },
);
