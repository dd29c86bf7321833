import { FieldValue } from 'firebase-admin/firestore';
import { applyFields, syncedMillis } from '../../domain/records.js';
import { tablePath } from '../../domain/tables/index.js';
import { db, runTransaction } from './admin.js';

export const collectionOf = (orgId, table) => db.collection(tablePath(orgId, table));

export const queryOf = (orgId, table, where) =>
  where.reduce((narrowed, filter) => narrowed.where(...filter), collectionOf(orgId, table));

export function toRecord(snapshot) {
  if (!snapshot.exists) return undefined;
  const fields = snapshot.data();
  return { ...fields, id: snapshot.id, syncedAt: fields.syncedAt ? syncedMillis(fields.syncedAt) : 0 };
}

export const readUser = async (id) => toRecord(await db.collection('users').doc(id).get());

/** One organisation's records and no other's: `get(table, id)` and `list(table, where)`. */
export function recordsOf(orgId, read = (target) => target.get()) {
  return {
    async get(table, id) {
      if (table === 'organisations' && id !== orgId) return undefined;
      const record = toRecord(await read(collectionOf(orgId, table).doc(id)));
      return table === 'users' && record?.orgId !== orgId ? undefined : record;
    },
    async list(table, where = []) {
      const filters = table === 'users' ? [['orgId', '==', orgId], ...where] : where;
      return (await read(queryOf(orgId, table, filters))).docs.map(toRecord);
    },
  };
}

/**
 * Runs `job({ get, list, write, transaction })` in a transaction, in which reads come before writes.
 * `write(table, id, fields)` creates or changes a record: null removes a field and undefined leaves it.
 */
export const transact = (orgId, job) =>
  runTransaction((transaction) => {
    const documents = new Map();
    function read(target) {
      if (target.where) return transaction.get(target);
      if (!documents.has(target.path)) documents.set(target.path, transaction.get(target));
      return documents.get(target.path);
    }

    function write(table, id, fields) {
      const given = Object.entries({ ...fields, syncedAt: FieldValue.serverTimestamp() })
        .filter(([, value]) => value !== undefined)
        .map(([name, value]) => [name, value ?? FieldValue.delete()]);
      transaction.set(collectionOf(orgId, table).doc(id), applyFields({}, Object.fromEntries(given)), {
        mergeFields: given.map(([name]) => name),
      });
    }

    return job({ ...recordsOf(orgId, read), write, transaction });
  });
