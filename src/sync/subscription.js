import { MINUTE } from '@/domain/dates';
import { TABLES } from '@/domain/tables';
import { inScope } from '@/domain/tables/access';
import { noteProgress, scopeKey } from '@/src/offline/progress';
import { purgeDeparted } from '@/src/offline/purge';

// Commits can become visible out of the order of their `syncedAt`.
const OVERLAP = 5 * MINUTE;

/**
 * Listens to one scope from its cursor. A scope without one, or whose vessel's counter has moved, is listed whole.
 * `serverTime` is a reading of the server's clock from before now, and becomes the cursor once all has arrived.
 */
export function subscribe({ remote, cache }, { scope, epoch, serverTime, onEvent }) {
  const key = scopeKey(scope);
  // A monthly table gets its past month by month; its listener brings only what is new.
  if (!cache.progress()[key])
    noteProgress(cache, key, TABLES[scope.table].monthsKept ? { cursor: serverTime, months: [] } : {});
  const progress = cache.progress()[key];
  const whole = !progress.cursor || progress.epoch !== epoch;
  let heldBefore =
    whole && scope.relist ? cache.all(scope.table).filter((record) => inScope(record, scope)) : [];

  const subscription = { scope, epoch, state: 'starting' };

  subscription.stop = remote.listen(scope, whole ? undefined : progress.cursor - OVERLAP, {
    next({ records, current, ids }) {
      cache.receive(scope.table, records);
      const departed =
        current && heldBefore.length ? heldBefore.filter((record) => !ids().has(record.id)) : [];
      if (departed.length) purgeDeparted(cache, scope, departed);
      if (current && subscription.state === 'starting') {
        heldBefore = [];
        noteProgress(cache, key, { cursor: serverTime, epoch });
      }
      const dropped = !current && subscription.state === 'live';
      if (current || dropped) subscription.state = current ? 'live' : 'behind';
      onEvent({ dropped, purged: departed.length > 0 || records.some((record) => record.deletedAt) });
    },
    error() {
      subscription.state = 'refused';
      onEvent({ refused: true });
    },
  });

  return subscription;
}
