import { readableBy, scopesFor } from '@/domain/policy';
import { without } from '@/domain/records';
import { isManager, keepsBooks } from '@/domain/roles';
import { PERSONAL_TABLES, TABLES } from '@/domain/tables';
import { DRAFT } from './locals';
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

/** After a scope was listed afresh: forgets the records that have left it. */
export function purgeDeparted(cache, scope, departed) {
  const ids = new Set(departed.map((record) => record.id));
  ids.delete(cache.user().id);
  // A copy that was replaced meanwhile came through another scope, where it still belongs.
  cache.forget(scope.table, (record) => ids.has(record.id) && departed.includes(record));
}

/** Once every list of people is whole: forgets the records of those on none. Hours stay with their vessel. */
export function purgeUnlistedPeople(cache) {
  if (isManager(cache.user())) return false;
  const isUnlisted = ({ userId }) => userId !== cache.user().id && !cache.get('users', userId);
  const tables = without(PERSONAL_TABLES, ['restDays']).filter((table) => cache.all(table).some(isUnlisted));
  for (const table of tables) cache.forget(table, isUnlisted);
  return tables.length > 0;
}

/** Forgets the entries that have been turned into wages since the device received them. */
export function purgeNewWages(cache) {
  if (!keepsBooks(cache.user())) return false;
  const noted = cache.all('vessels').flatMap(({ becameWages = {} }) => Object.entries(becameWages));
  const stale = noted.filter(([id, at]) => cache.get('expenses', id)?.syncedAt < at).map(([id]) => id);
  if (stale.length) cache.forget('expenses', ({ id }) => stale.includes(id));
  return stale.length > 0;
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
