import { dequal } from 'dequal/lite';
import { readableBy } from '@/domain/policy';
import { TABLES } from '@/domain/tables';
import { createCacheStore } from './cacheStore';
import { createShardedTable, parseShard } from './shards';

// `updatedAt` comes first: it only ever rises on the server, while an acknowledged write has no `syncedAt` yet
// and a commit that waited for a lock can land with an earlier one.
function supersedes(incoming, held, inOrder) {
  if (!held) return true;
  const lead = (incoming.updatedAt ?? 0) - (held.updatedAt ?? 0) || incoming.syncedAt - (held.syncedAt ?? 0);
  // Two commits in one millisecond get the same `syncedAt`.
  return lead > 0 || (lead === 0 && inOrder && !dequal(incoming, held));
}

const emptyTables = () =>
  Object.fromEntries(Object.keys(TABLES).map((table) => [table, createShardedTable(table)]));

/**
 * The device's copy of the server's records, with how far each scope has been received.
 * It takes only what its user may read. Changes are made in memory, and `persist` stores them together.
 * Of a monthly table it opens with only what is dated from `firstMonth` on, so that the first screen comes sooner.
 */
export async function openCache({ store, profile, leads, firstMonth, onChange }) {
  const disk = createCacheStore(store);
  let tables = emptyTables();
  let progress = {};
  let inStep = false;
  let unsaved;
  let isFull = false;
  let unannounced = false;
  let writing = Promise.resolve();

  const user = () => tables.users.get(profile.id) ?? profile;

  function touch(shards = []) {
    unannounced = true;
    unsaved ??= new Set();
    for (const shard of shards) unsaved.add(shard);
  }

  const isUnread = (month) => Boolean(month) && month < firstMonth;

  function takeShards(shards) {
    for (const [shard, records] of shards) tables[parseShard(shard).table].replaceShard(shard, records);
  }

  /** Reads the shards that another tab has stored. After a read that failed, it reads them all. */
  async function load(changed) {
    const names = inStep ? changed : undefined;
    inStep = false;
    const head = await disk.readHead();
    const shards = await disk.readShards(
      (shard) => names?.includes(shard) ?? !isUnread(parseShard(shard).month),
    );
    if (!names) [tables, unsaved, isFull] = [emptyTables(), undefined, false];
    takeShards(shards);
    progress = head.progress;
    inStep = true;
    onChange({});
  }

  async function loadEarlierMonths() {
    try {
      takeShards(await disk.readShards((shard) => isUnread(parseShard(shard).month)));
    } catch (error) {
      inStep = false;
      throw error;
    }
    firstMonth = undefined;
    onChange({});
  }

  /** Only for the tab that writes the cache. All of it can be fetched again, and the queue is in another store. */
  async function reset() {
    await disk.clear();
    firstMonth = undefined;
    await load();
  }

  async function write() {
    if (!unsaved) return;
    const shards = [...unsaved];
    unsaved = undefined;
    const lists = shards.map((shard) => [shard, tables[parseShard(shard).table].list(shard)]);
    isFull = await disk.write(lists, progress).then(
      () => false,
      () => true,
    );
    if (isFull) unsaved = new Set([...shards, ...(unsaved ?? [])]);
    else onChange({ stored: shards });
  }

  function put(table, records) {
    for (const record of records.filter(readableBy(user(), table))) touch(tables[table].put(record));
  }

  await (leads ? load().catch(reset) : load());

  return {
    user,
    organisation: () => tables.organisations.get(user().orgId),
    load,
    loadEarlierMonths,
    reset,
    isUnread,
    /** True until `loadEarlierMonths` has run. */
    isOpening: (table) => Boolean(firstMonth && TABLES[table].monthsKept),
    put,
    get: (table, id) => tables[table].get(id),
    all: (table) => tables[table].values(),
    lists: (table) => tables[table].lists(),
    /** Pages and the stream bring a record's copies `inOrder`. A reply to a call may have been overtaken. */
    receive(table, records, { inOrder = false } = {}) {
      // A later version of the server may answer with records of a table that this one lacks.
      if (table in tables)
        put(
          table,
          records.filter((record) => supersedes(record, tables[table].get(record.id), inOrder)),
        );
    },
    /** True if there were any such records. */
    forget(table, isGone) {
      const gone = tables[table].values().filter(isGone);
      for (const { id } of gone) touch(tables[table].remove(id));
      return gone.length > 0;
    },

    progress: () => progress,
    setProgress(next) {
      progress = next;
      touch();
    },

    /** Has these shards stored again, over what another tab wrote. */
    touch,

    /** With the store full, what has changed stays in memory, and is asked for again after a restart. */
    persist() {
      if (unannounced) onChange({});
      unannounced = false;
      writing = writing.then(write);
      return writing;
    },
    isFull: () => isFull,
    idle: () => writing,
  };
}
