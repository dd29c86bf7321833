import { settleEdit } from '../conflicts.js';
import { NOT_AVAILABLE, refuseIf } from '../refusal.js';

/** A write of values that someone else may have changed too. Its `fields` are those that hold against `current`. */
export const competingWrite = ({ user, edit }, { table, id, current }, fields) => ({
  table,
  id,
  ...settleEdit(table, current, { ...edit, fields }, user.id),
});

/** A write that conflicts with no edit, such as a payment or an approval. It leaves `updatedAt` alone. */
export const plainWrite = (table, id, fields) => ({ table, id, fields });

/** The writes, with those to one record made into one. */
export function joinWrites(writes) {
  const byRecord = new Map();
  for (const write of writes) {
    const key = `${write.table}/${write.id}`;
    byRecord.set(key, { ...write, fields: { ...byRecord.get(key)?.fields, ...write.fields } });
  }
  return [...byRecord.values()];
}

export async function getLive(get, table, id) {
  const record = await get(table, id);
  refuseIf((!record || record.deletedAt) && NOT_AVAILABLE);
  return record;
}
