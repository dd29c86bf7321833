import { readableBy } from '@/domain/policy';
import { TABLES } from '@/domain/tables';
import { createCacheStore } from './cacheStore';
import { createShardedTable, parseShard } from './shards';

// `updatedAt` comes first: it only ever rises on the server, while an acknowledged write has no `syncedAt` yet
// and a commit that waited for a lock can land with an earlier one.
const supersedes = (incoming, held) =>
  !held ||
  ((incoming.updatedAt ?? 0) - (held.updatedAt ?? 0) || incoming.syncedAt - (held.syncedAt ?? 0)) > 0;

const emptyTables = () =>
  Object.fromEntries(Object.keys(TABLES).map((table) => [table, createShardedTable(table)]));

/**
 * The device's copy of the server's records, with how far each scope has been received.
 * It takes only what its user may read. Changes are made in memory, and `persist` stores them together.
 */
export async function openCache({ store, profile, leads, onChange }) {
  const disk = createCacheStore(store);
  let tables = emptyTables();
  let progress = {};
  let inStep = false;
  let unsaved;
  let unannounced = false;
  let writing = Promise.resolve();

  const user = () => tables.users.get(profile.id) ?? profile;

  function touch(shards = []) {
    unannounced = true;
    unsaved ??= new Set();
    for (const shard of shards) unsaved.add(shard);
  }

  /** Reads the shards that another tab has stored. After a read that failed, it reads them all. */
  async function load(changed) {
    const names = inStep ? changed : undefined;
    inStep = false;
    const head = await disk.readHead();
    const shards = await disk.readShards(names);
    if (!names) tables = emptyTables();
    for (const [shard, records] of shards) tables[parseShard(shard).table].replaceShard(shard, records);
    progress = head.progress;
    inStep = true;
    onChange({});
  }

  /** Only for the tab that writes the cache. All of it can be fetched again, and the queue is in another store. */
  const loadOrReset = () => load().catch(() => disk.clear().then(() => load()));

  async function write() {
    if (!unsaved) return;
    const shards = [...unsaved];
    unsaved = undefined;
    try {
      await disk.write(
        shards.map((shard) => [shard, tables[parseShard(shard).table].list(shard)]),
        progress,
      );
    } catch (error) {
      touch(shards);
      throw error;
    }
    onChange({ stored: shards });
  }

  function put(table, records) {
    for (const record of records.filter(readableBy(user(), table))) touch(tables[table].put(record));
  }

  await (leads ? loadOrReset() : load());

  return {
    user,
    load,
    loadOrReset,
    put,
    get: (table, id) => tables[table].get(id),
    all: (table) => tables[table].values(),
    lists: (table) => tables[table].lists(),
    receive(table, records) {
      // A later version of the server may answer with records of a table that this one lacks.
      if (table in tables)
        put(
          table,
          records.filter((record) => supersedes(record, tables[table].get(record.id))),
        );
    },
    forget(table, isGone) {
      for (const record of tables[table].values().filter(isGone)) touch(tables[table].remove(record.id));
    },

    progress: () => progress,
    setProgress(next) {
      progress = next;
      touch();
    },

    persist() {
      if (unannounced) onChange({});
      unannounced = false;
      writing = writing.then(write, write);
      return writing;
    },
    idle: () => writing.catch(() => {}),
  };
}
