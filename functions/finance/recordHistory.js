import { isDeepStrictEqual } from 'node:util';
import { onDocumentUpdated } from 'firebase-functions/firestore';
import { departureNotes } from '../../domain/finance/departures.js';
import { changesBetween } from '../../domain/finance/history.js';
import { syncedMillis } from '../../domain/records.js';
import { toRecord, transact } from '../common/store.js';

/** Writes who changed which values of an expense, and when. Owners write directly, hence a trigger. */
export const recordHistory = onDocumentUpdated(
  { document: 'organisations/{orgId}/expenses/{expenseId}', retry: true },
  async ({ data, params: { orgId, expenseId } }) => {
    const [before, after] = [data.before, data.after].map(toRecord);
    const changes = changesBetween(before, after);
    if (!changes.length) return;

    // Every command leaves a new `changedBy`; any other write is the owner's.
    const by =
      (!isDeepStrictEqual(before.changedBy, after.changedBy) && after.changedBy?.id) || after.createdBy;
    const at = Math.floor(after.syncedAt);
    // An event can be delivered twice, so the line takes its id from the commit. Two may share a `syncedAt`.
    const lineId = `${expenseId}_${Math.round(syncedMillis(data.after.updateTime) * 1000)}`;

    await transact(orgId, async ({ get, list, write }) => {
      const [author, { vesselId, date }] = await Promise.all([get('users', by), get('expenses', expenseId)]);
      const moved = before.date === after.date ? [] : await list('history', [['expenseId', '==', expenseId]]);
      for (const { table, id, fields } of departureNotes(before, after)) write(table, id, fields);
      for (const line of moved) write('history', line.id, { date });
      write('history', lineId, { expenseId, vesselId, date, at, by, byName: author?.displayName, changes });
    });
  },
);
