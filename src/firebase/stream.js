import {
  collection,
  disableNetwork,
  enableNetwork,
  initializeFirestore,
  onSnapshot,
  query,
  setLogLevel,
  Timestamp,
  where,
} from 'firebase/firestore';
import { MINUTE } from '@/domain/dates';
import { syncedMillis } from '@/domain/records';
import { tablePath } from '@/domain/tables';

// The SDK does not tell what it sends, so the meter is given these figures from the bench.
const BYTES = { toDial: 4000, perListener: 1500, perRecord: 1000, perMinute: 1200 };
// Just short of when the SDK calls itself offline, though its first request may still be on its way.
const SDK_PATIENCE = 9_000;

function recordOf({ doc }) {
  const fields = doc.data();
  return { ...fields, id: doc.id, syncedAt: syncedMillis(fields.syncedAt) };
}

/**
 * Gives `listen(orgId, scopes, since, { onRecords, onLive, onDrop })`, which gives the function that hangs up.
 * This is all that the Firestore SDK is used for.
 */
export function createStream(app, address, meter) {
  const { host, protocol } = new URL(address);
  const database = initializeFirestore(app, { host, ssl: protocol === 'https:' });
  // At sea a broken stream is routine, and each one is handled.
  setLogLevel('silent');

  return function listen(orgId, scopes, since, { onRecords, onLive, onDrop }) {
    const [starting, dialledAt] = [new Set(scopes), performance.now()];

    function hear(scope, snapshot) {
      const changes = snapshot.docChanges().filter(({ type }) => type !== 'removed');
      meter.count(changes.length * BYTES.perRecord);
      if (changes.length) onRecords(scope.table, changes.map(recordOf));
      const isOnlySlow = starting.has(scope) && performance.now() - dialledAt > SDK_PATIENCE;
      if (!snapshot.metadata.fromCache) return starting.delete(scope) && !starting.size && onLive();
      return isOnlySlow || onDrop();
    }

    function watch(scope) {
      const filters = [...scope.where, ['syncedAt', '>=', Timestamp.fromMillis(since)]];
      const records = collection(database, tablePath(orgId, scope.table));
      return onSnapshot(
        query(records, ...filters.map((filter) => where(...filter))),
        { includeMetadataChanges: true },
        (snapshot) => hear(scope, snapshot),
        onDrop,
      );
    }

    enableNetwork(database);
    const stops = scopes.map(watch);
    meter.count(BYTES.toDial + scopes.length * BYTES.perListener);
    const counting = setInterval(() => meter.count(BYTES.perMinute), MINUTE);

    return function hangUp() {
      clearInterval(counting);
      // First, or the end of each listener would be sent. It also clears the SDK's own back-off.
      disableNetwork(database);
      stops.forEach((stop) => stop());
    };
  };
}
