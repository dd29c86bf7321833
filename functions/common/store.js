import { FieldValue } from 'firebase-admin/firestore';
import { pulseOf, pulsesFor } from '../../domain/pulses.js';
import { applyFields, syncedMillis } from '../../domain/records.js';
import { tablePath } from '../../domain/tables/index.js';
import { OFFICE } from '../../domain/tables/pulses.js';
import { db, runTransaction } from './admin.js';

export const collectionOf = (orgId, table) => db.collection(tablePath(orgId, table));

const queryOf = (orgId, table, where) =>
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

function writePulse(batch, orgId, { id, ...pulse }) {
  batch.set(collectionOf(orgId, 'pulses').doc(id), { ...pulse, syncedAt: FieldValue.serverTimestamp() });
}

/** Adds to a batch or transaction the pulses that tell devices of these `[table, record]`. */
export const writePulses = (batch, orgId, changed, fields) =>
  pulsesFor(changed).forEach((pulse) => writePulse(batch, orgId, { ...pulse, ...fields }));

/**
 * Runs `job({ get, list, write, writeQuietly, transaction })` in a transaction, in which reads come before writes.
 * `write(table, id, fields)` creates or changes a record: null removes a field and undefined leaves it.
 * `writeQuietly` does the same for what is worth no airtime, and tells only the office at once.
 */
export const transact = (orgId, job) =>
  runTransaction(async (transaction) => {
    const documents = new Map();
    const seen = new Map();
    const changed = [];

    async function fetch(target) {
      const found = await transaction.get(target);
      for (const document of found.docs ?? [found]) seen.set(document.ref.path, document);
      return found;
    }

    function read(target) {
      if (target.where) return fetch(target);
      if (!documents.has(target.path)) documents.set(target.path, fetch(target));
      return documents.get(target.path);
    }

    function store(table, id, fields) {
      const target = collectionOf(orgId, table).doc(id);
      const given = Object.entries({ ...fields, syncedAt: FieldValue.serverTimestamp() })
        .filter(([, value]) => value !== undefined)
        .map(([name, value]) => [name, value ?? FieldValue.delete()]);
      transaction.set(target, applyFields({}, Object.fromEntries(given)), {
        mergeFields: given.map(([name]) => name),
      });
      return { ...seen.get(target.path)?.data(), ...fields, id };
    }

    const write = (table, ...record) => void changed.push([table, store(table, ...record)]);

    function writeQuietly(table, ...record) {
      store(table, ...record);
      writePulse(transaction, orgId, pulseOf(table, OFFICE));
    }

    const result = await job({ ...recordsOf(orgId, read), write, writeQuietly, transaction });
    writePulses(transaction, orgId, changed);
    return result;
  });
