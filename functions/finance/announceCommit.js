import { isOvertaken } from '../../domain/cash/accounts.js';
import { newsOfCommit } from '../../domain/closing/news.js';
import { sendPush } from '../common/push.js';
import { recordsOf, transact } from '../common/store.js';

const lapseIfOvertaken = (orgId, count) =>
  transact(orgId, async (store) => {
    if (await isOvertaken(count, store)) store.write('counts', count.id, { lapsed: true });
  });

/** Tells people of the questions, handovers and late entries among the `[table, record]` that a user has committed. */
export async function announceCommit(orgId, userId, changed) {
  const records = recordsOf(orgId);
  const written = {};
  for (const [table, record] of changed) (written[table] ??= []).push(record);
  const news = await newsOfCommit(written, { ...records, user: await records.get('users', userId) });
  for (const { userIds, ...message } of news) await sendPush(orgId, userIds, message);
  for (const count of written.counts ?? []) await lapseIfOvertaken(orgId, count);
}
