// The lite SDK makes one request per call. The full one would keep a second, hidden queue of writes.
import {
  collection,
  deleteField,
  doc,
  documentId,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  startAfter,
  where,
  writeBatch,
} from 'firebase/firestore/lite';
import { tablePath } from '@/domain/tables';
import { rethrowFirestore, withinTime } from './answers';
import { recordOf } from './snapshots';

const BYTES_PER_RECORD = 1000;

const answered = (request, records = 1) =>
  withinTime(request.catch(rethrowFirestore), records * BYTES_PER_RECORD);

export function createRequests(database, { id: userId, orgId }) {
  const refOf = (table, id) => doc(database, tablePath(orgId, table), id);
  const lastCommitRef = (deviceId) => refOf('devices', `${userId}_${deviceId}`);

  return {
    async commit(writes, { deviceId, sequence, changeIds }) {
      const batch = writeBatch(database);
      const syncedAt = serverTimestamp();
      for (const { table, id, fields, creates } of writes) {
        const values = Object.entries(fields).map(([name, value]) => [name, value ?? deleteField()]);
        batch[creates ? 'set' : 'update'](refOf(table, id), { ...Object.fromEntries(values), syncedAt });
      }
      batch.set(lastCommitRef(deviceId), { userId, sequence, changeIds: changeIds.join(' '), syncedAt });
      await answered(batch.commit(), writes.length);
    },

    async readLastCommit(deviceId) {
      const lastCommit = (await answered(getDoc(lastCommitRef(deviceId)))).data();
      return lastCommit && { sequence: lastCommit.sequence, changeIds: lastCommit.changeIds.split(' ') };
    },

    read: async (table, id) => recordOf(await answered(getDoc(refOf(table, id)))),

    /** One page of a scope's records in order of `date`, starting after the record `after`. */
    async readDated(scope, { from, to, after, limit: size }) {
      const page = query(
        collection(database, tablePath(orgId, scope.table)),
        ...scope.where.map((filter) => where(...filter)),
        where('date', '>=', from),
        ...(to ? [where('date', '<=', to)] : []),
        orderBy('date'),
        orderBy(documentId()),
        ...(after ? [startAfter(after.date, after.id)] : []),
        limit(size),
      );
      return (await answered(getDocs(page), size)).docs.map(recordOf);
    },
  };
}
