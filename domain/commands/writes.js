import { NOT_AVAILABLE, refuseIf } from '../refusal.js';

/** A write that competes with other edits: the later stamp wins. */
export const edit = (table, id, fields) => ({ table, id, fields, stamped: true });

/** A write that competes with none, such as a payment or an approval. It leaves `updatedAt` alone. */
export const mark = (table, id, fields) => ({ table, id, fields });

export async function getLive(get, table, id) {
  const record = await get(table, id);
  refuseIf((!record || record.deletedAt) && NOT_AVAILABLE);
  return record;
}
