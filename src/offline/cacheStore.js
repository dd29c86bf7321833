import { TABLES } from '@/domain/tables';
import { parseShard, splitIntoParts } from './shards';

const FORMAT = 1;
const HEAD = 'cache';
const PREFIX = 'records/';
const shardOfKey = (key) => key.slice(PREFIX.length, key.lastIndexOf('#'));

/** How the cache is laid out in storage: one head, and each shard in as many parts as its size needs. */
export function createCacheStore(store) {
  const partCounts = new Map();

  return {
    async readHead() {
      const head = (await store.read(HEAD)) ?? { format: FORMAT, progress: {} };
      if (head.format !== FORMAT) throw new Error('The cache was written by a newer version.');
      return head;
    },

    async readShards(isWanted) {
      // Version 1.0 kept a table that this one has no use for.
      const isRead = (shard) => parseShard(shard).table in TABLES && isWanted(shard);
      const keys = (await store.keys(PREFIX)).filter((key) => isRead(shardOfKey(key)));
      const parts = new Map();
      for (const [key, records] of await store.readMany(keys)) {
        const shard = shardOfKey(key);
        parts.set(shard, [...(parts.get(shard) ?? []), records]);
      }
      for (const [shard, found] of parts) partCounts.set(shard, found.length);
      return [...parts].map(([shard, found]) => [shard, [].concat(...found)]);
    },

    /** Records and progress share a transaction, so a cursor never runs ahead of what is stored. */
    write(shards, progress) {
      const values = { [HEAD]: { format: FORMAT, progress } };
      for (const [shard, records] of shards) {
        const parts = splitIntoParts(records);
        const count = Math.max(parts.length, partCounts.get(shard) ?? 0);
        for (let part = 0; part < count; part += 1) values[`${PREFIX}${shard}#${part}`] = parts[part] ?? [];
        partCounts.set(shard, count);
      }
      return store.write(values);
    },

    clear: store.clear,
  };
}
