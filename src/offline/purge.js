import { TABLES_WITH_DEPARTURES } from '@/domain/finance/departures';
import { readableBy, scopesFor } from '@/domain/policy';
import { without } from '@/domain/records';
import { isCrew, isManager } from '@/domain/roles';
import { PERSONAL_TABLES, TABLES } from '@/domain/tables';
import { inScope } from '@/domain/tables/access';
import { DRAFT } from './locals';
import { receivedUpTo, scopeKey } from './progress';

function progressInScope(cache) {
  const keys = new Set(scopesFor(cache.user()).map(scopeKey));
  return Object.entries(cache.progress()).filter(([key]) => keys.has(key));
}

export const hasLostScopes = (cache) => progressInScope(cache).length < Object.keys(cache.progress()).length;

/** After a change to the User: forgets what they may no longer read, and how far it had been received. */
export function purgeOutOfScope(cache) {
  for (const table of Object.keys(TABLES)) {
    const readable = readableBy(cache.user(), table);
    cache.forget(table, (record) => !readable(record));
  }
  cache.setProgress(Object.fromEntries(progressInScope(cache)));
}

/** After a scope was found `at` some time to hold just these `ids`: forgets the records that had left it. */
export function purgeDeparted(cache, scope, { ids, at }) {
  const staying = new Set([...ids, cache.user().id]);
  const hasLeft = (record) => inScope(record, scope) && !staying.has(record.id) && record.syncedAt < at;
  return cache.forget(scope.table, hasLeft);
}

/** Once every list of people is whole: forgets the records of those on none. Hours stay with their vessel. */
export function purgeUnlistedPeople(cache) {
  if (isManager(cache.user())) return false;
  // A newer record may be that of someone who joined after the lists were read.
  const listedAt = receivedUpTo(cache, 'users');
  const isUnlisted = ({ userId, syncedAt }) =>
    userId !== cache.user().id && !cache.get('users', userId) && syncedAt < listedAt;
  return without(PERSONAL_TABLES, ['restDays'])
    .map((table) => cache.forget(table, isUnlisted))
    .includes(true);
}

/** Forgets the entries that have become wages, or left the user's money account, since the device received them. */
export function purgeDepartedEntries(cache) {
  if (!isCrew(cache.user())) return false;
  const noted = TABLES_WITH_DEPARTURES.flatMap(cache.all).flatMap(({ departed = {} }) =>
    Object.entries(departed),
  );
  const stale = noted.filter(([id, at]) => cache.get('expenses', id)?.syncedAt < at).map(([id]) => id);
  return (
    stale.length > 0 &&
    cache.forget('expenses', ({ id, createdBy }) => stale.includes(id) && createdBy !== cache.user().id)
  );
}

/** The record of someone else's that a draft holds a copy of, as `[table, id]`. */
function copiedIn(key, { opened, typed, entry }, user) {
  const [table] = key.slice(DRAFT.length).split('/');
  if (entry && (entry.kind === 'wage' || entry.createdBy !== user.id)) return ['expenses', entry.id];
  const isOfPerson = ['users', 'personalDetails', 'assignments'].includes(table);
  const userId = isOfPerson && (opened?.userId ?? typed?.userId ?? opened?.id);
  return userId && userId !== user.id ? ['users', userId] : undefined;
}

/** Other people's details leave the drafts when they leave the cache. */
export async function purgeDrafts({ cache, locals }) {
  for (const [key, draft] of locals.entries(DRAFT)) {
    const copied = copiedIn(key, draft, cache.user());
    if (copied && !cache.get(...copied)) await locals.set(key, undefined);
  }
}
