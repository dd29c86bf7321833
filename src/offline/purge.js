import { readableBy, scopesFor } from '@/domain/policy';
import { PERSONAL_TABLES, TABLES } from '@/domain/tables';
import { scopeKey } from './progress';

/** After a change to the User: forgets what they may no longer read, and how far it had been received. */
export function purgeOutOfScope(cache) {
  const keys = new Set(scopesFor(cache.user()).map(scopeKey));
  const progress = Object.entries(cache.progress());
  if (progress.every(([key]) => keys.has(key))) return false;

  for (const table of Object.keys(TABLES)) {
    const readable = readableBy(cache.user(), table);
    cache.forget(table, (record) => !readable(record));
  }
  cache.setProgress(Object.fromEntries(progress.filter(([key]) => keys.has(key))));
  return true;
}

/** After a scope was listed afresh: forgets the records that have left it. A person takes their records along. */
export function purgeDeparted(cache, scope, departed) {
  const ids = new Set(departed.map((record) => record.id));
  ids.delete(cache.user().id);
  // A copy that was replaced meanwhile came through another scope, where it still belongs.
  cache.forget(scope.table, (record) => ids.has(record.id) && departed.includes(record));
  for (const table of scope.table === 'users' ? PERSONAL_TABLES : []) {
    cache.forget(
      table,
      (record) => ids.has(record.userId) && record.vesselIds.includes(scope.relist.vesselId),
    );
  }
}
