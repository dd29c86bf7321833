import pMap from 'p-map';
import { dueReminder, expiryInWords } from '../../domain/crew/certificates.js';
import { formatDate, utcDate } from '../../domain/dates.js';
import { recordLink } from '../../domain/links.js';
import { canRead } from '../../domain/policy.js';
import { hasEnded } from '../../domain/reach.js';
import { sendPush } from '../common/push.js';
import { recordsOf } from '../common/store.js';

const AT_ONCE = 10;

/** A leaver's captain can still read their certificates, but needs no reminder. */
async function withoutVesselsLeft(held, { list }, today) {
  if (!held.userId) return held;
  const posts = await list('assignments', [['userId', '==', held.userId]]);
  const open = posts.filter((post) => !post.deletedAt && !hasEnded(post, today));
  return { ...held, vesselIds: open.map(({ vesselId }) => vesselId) };
}

/** Sends the reminder that is due on each of these certificates to its holder, their captains and the managers. */
export async function remind(orgId, table, certificates) {
  const today = utcDate(Date.now());
  const due = certificates.filter((held) => !held.deletedAt && dueReminder(held, today) !== undefined);
  if (!due.length) return;

  const { get, list } = recordsOf(orgId);
  const officers = await list('users', [['role', 'in', ['manager', 'captain']]]);
  async function remindOf(held) {
    const holder = await (held.userId ? get('users', held.userId) : get('vessels', held.vesselId));
    if (!holder || holder.active === false || holder.archived) return;
    const current = await withoutVesselsLeft(held, { list }, today);
    const readers = officers.filter((officer) => canRead(officer, table, current)).map(({ id }) => id);
    await sendPush(orgId, held.userId ? [held.userId, ...readers] : readers, {
      // With the date in it, a renewed certificate is reminded of afresh.
      key: `${held.id}_${held.expiresOn}_${dueReminder(held, today)}`,
      title: `${held.type} ${expiryInWords(held, today)}`,
      body: `${holder.displayName ?? holder.name} · ${formatDate(held.expiresOn)}`,
      link: recordLink(table, held.id),
    });
  }
  await pMap(due, remindOf, { concurrency: AT_ONCE });
}
