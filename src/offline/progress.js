import { scopesFor } from '@/domain/policy';

// The cache notes for each scope: `cursor`, the server's time up to which all changes are in; `epoch`, the
// vessel's counter when it was last listed; and `begun`, how far each unfinished listing has come. For a monthly
// table it adds `from`, the month from which on it is whole, with the earlier `months` that are whole too, and
// `older` once it has the records that are kept however old.

const keys = new WeakMap();

export function scopeKey(scope) {
  if (!keys.has(scope)) keys.set(scope, `${scope.table}:${scope.id ?? scope.where.join(' ')}`);
  return keys.get(scope);
}

export const noteProgress = (cache, key, fields) =>
  cache.setProgress({ ...cache.progress(), [key]: { ...cache.progress()[key], ...fields } });

export const holdsMonth = (progress, month) =>
  Boolean(progress?.from && (month >= progress.from || progress.months.includes(month)));

const progressOf = (cache, table, counts = (scope) => !scope.fetchedWhole) =>
  scopesFor(cache.user(), [table])
    .filter(counts)
    .map((scope) => cache.progress()[scopeKey(scope)]);

export const isReceived = (cache, table) =>
  !cache.isOpening(table) && progressOf(cache, table).every((progress) => progress?.cursor);

/** The server's time up to which the table's changes are all in. */
export const receivedUpTo = (cache, table) =>
  Math.min(...progressOf(cache, table).map((progress) => progress?.cursor ?? 0));

export function missingMonths(cache, table, months) {
  const all = progressOf(cache, table);
  return months.filter(
    (month) => cache.isUnread(month) || !all.every((progress) => holdsMonth(progress, month)),
  );
}

export const hasOlder = (cache, table) =>
  !cache.isOpening(table) && progressOf(cache, table, () => true).every((progress) => progress?.older);
