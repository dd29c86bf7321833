import { isDeepStrictEqual } from 'node:util';
import { onDocumentUpdated } from 'firebase-functions/firestore';
import { expenses } from '../../domain/tables/finance.js';
import { toRecord, transact } from '../common/store.js';

const change = (field, from, to) => ({
  field,
  ...(from !== undefined && { from }),
  ...(to !== undefined && { to }),
});

function changesBetween(before, after) {
  const changes = Object.keys(expenses.schema.shape)
    .filter((field) => before[field] !== after[field])
    .map((field) => change(field, before[field], after[field]));
  if (!before.deletedAt !== !after.deletedAt)
    changes.push(change('deletedAt', before.deletedAt, after.deletedAt));

  const countedCents = (payment) => (payment && !payment.voidedBy ? payment.cents : undefined);
  for (const [id, payment] of Object.entries(after.payments ?? {})) {
    const [from, to] = [before.payments?.[id], payment].map(countedCents);
    const { reference } = payment;
    if (from !== to) changes.push({ ...change('payment', from, to), ...(reference && { reference }) });
  }
  return changes;
}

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
    // An event can be delivered twice, so the line takes its id from the commit.
    const lineId = `${expenseId}_${Math.round(after.syncedAt * 1000)}`;

    await transact(orgId, async ({ get, list, write }) => {
      const [author, { vesselId, date }] = await Promise.all([get('users', by), get('expenses', expenseId)]);
      const moved = before.date === after.date ? [] : await list('history', [['expenseId', '==', expenseId]]);
      // It has left the scope of those who keep the books, whose devices would otherwise never hear.
      if (after.kind === 'wage' && before.kind !== 'wage')
        write('vessels', vesselId, { [`becameWages.${expenseId}`]: after.syncedAt });
      for (const line of moved) write('history', line.id, { date });
      write('history', lineId, { expenseId, vesselId, date, at, by, byName: author?.displayName, changes });
    });
  },
);
