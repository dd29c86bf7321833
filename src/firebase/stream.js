import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  getFirestore,
  onSnapshot,
  onSnapshotsInSync,
  query,
  Timestamp,
  where,
} from 'firebase/firestore';
import { tablePath } from '@/domain/tables';
import { recordOf } from './snapshots';

function describe(snapshot) {
  const current = !snapshot.metadata.fromCache;
  if (!snapshot.query) return { current, records: snapshot.exists() ? [recordOf(snapshot)] : [] };
  const changes = snapshot.docChanges().filter((change) => change.type !== 'removed');
  return {
    current,
    records: changes.map((change) => recordOf(change.doc)),
    ids: () => new Set(snapshot.docs.map(({ id }) => id)),
  };
}

/** The listeners, which are all that the full SDK is used for. */
export function createStream(app, configure) {
  const database = getFirestore(app);
  configure?.(database);
  let hungUp = false;

  // Snapshots of one moment are handed over together, so that a cursor is never stored without its records.
  const held = [];
  onSnapshotsInSync(database, () => held.splice(0).forEach((deliver) => deliver()));

  function targetOf(orgId, scope, since) {
    const path = tablePath(orgId, scope.table);
    if (scope.id) return doc(database, path, scope.id);
    const filters = since ? [...scope.where, ['syncedAt', '>=', Timestamp.fromMillis(since)]] : scope.where;
    return query(collection(database, path), ...filters.map((filter) => where(...filter)));
  }

  return {
    listen(orgId, scope, since, { next, error }) {
      if (hungUp) enableNetwork(database);
      hungUp = false;
      let listening = true;
      const stop = onSnapshot(
        targetOf(orgId, scope, since),
        { includeMetadataChanges: true },
        {
          next: (snapshot) => held.push(() => listening && next(describe(snapshot))),
          error,
        },
      );
      return () => {
        listening = false;
        stop();
      };
    },

    /** Drops the connection and the SDK's own back-off, so that the next listener dials at once. */
    hangUp() {
      hungUp = true;
      disableNetwork(database);
    },
  };
}
