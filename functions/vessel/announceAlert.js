import { onDocumentCreated } from 'firebase-functions/firestore';
import { formatDate } from '../../domain/dates.js';
import { recordLink } from '../../domain/links.js';
import { canRead } from '../../domain/policy.js';
import { servingOn } from '../../domain/tables/access.js';
import { isCritical } from '../../domain/vessel/alerts.js';
import { APP_URL } from '../settings.js';
import { MAIL_SECRETS, sendMail } from '../common/mail.js';
import { notificationId, sendPush } from '../common/push.js';
import { recordsOf, toRecord, transact } from '../common/store.js';

/** The notification notes the mail, so that a retry for one manager does not mail the others again. */
async function mailOnce({ id: userId, orgId }, key, mail) {
  const { get } = recordsOf(orgId);
  const id = notificationId(key, userId);
  const [details, { mailedAt }] = await Promise.all([
    get('personalDetails', userId),
    get('notifications', id),
  ]);
  if (!details?.email || mailedAt) return;
  await sendMail({ to: details.email, ...mail });
  await transact(orgId, async ({ write }) => write('notifications', id, { mailedAt: Date.now() }));
}

/** Tells everyone on the vessel and the managers of a critical alert. Mail reaches a manager whose app is closed. */
export const announceAlert = onDocumentCreated(
  { document: 'organisations/{orgId}/alerts/{alertId}', secrets: MAIL_SECRETS, retry: true },
  async ({ data, params: { orgId } }) => {
    const alert = toRecord(data);
    if (!isCritical(alert)) return;
    const { get, list } = recordsOf(orgId);
    const [vessel, sender, company, managers] = await Promise.all([
      get('vessels', alert.vesselId),
      get('users', alert.raisedBy),
      list('users', [servingOn(alert.vesselId)]),
      list('users', [['role', '==', 'manager']]),
    ]);
    if (!vessel || !sender) return;

    const people = [...company, ...managers].filter((person) => canRead(person, 'alerts', alert));
    const [key, title, link] = [
      `alert_${alert.id}`,
      `Critical alert on ${vessel.name}`,
      recordLink('alerts', alert.id),
    ];
    await sendPush(
      orgId,
      people.map(({ id }) => id),
      { key, title, body: alert.text, link, critical: true },
    );

    const raised = `Raised by ${sender.displayName} on ${formatDate(alert.raisedAt, 'D MMM YYYY [at] HH:mm')} UTC.`;
    const mail = { subject: title, text: [alert.text, raised, new URL(link, APP_URL.value())].join('\n\n') };
    const mailing = managers
      .filter((manager) => people.includes(manager))
      .map((manager) => mailOnce(manager, key, mail));
    await Promise.allSettled(mailing);
    await Promise.all(mailing);
  },
);
