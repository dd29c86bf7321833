import { monthOf } from '@/domain/dates';
import { TABLES } from '@/domain/tables';

// A character takes up to three bytes, which keeps every stored value under 1 MB.
const MAX_PART_LENGTH = 330_000;

/** Records are kept per vessel, and those of a monthly table per vessel and month. */
export const shardOf = (table, record) =>
  `${table}/${record.vesselId ?? ''}/${TABLES[table].monthsKept ? monthOf(record.date) : ''}`;

export function parseShard(shard) {
  const [table, vesselId, month] = shard.split('/');
  return { table, vesselId, month };
}

export function splitIntoParts(records) {
  if (records.length < 2 || JSON.stringify(records).length <= MAX_PART_LENGTH) return [records];
  const half = Math.ceil(records.length / 2);
  return [...splitIntoParts(records.slice(0, half)), ...splitIntoParts(records.slice(half))];
}

/** One table's records in memory. Its lists keep their identity until they change, so screens can memoise. */
export function createShardedTable(table) {
  const byId = new Map();
  const shards = new Map();
  const lists = new Map();
  let snapshot;

  function change(shard) {
    if (!shards.has(shard)) shards.set(shard, new Set());
    lists.delete(shard);
    snapshot = undefined;
    return shards.get(shard);
  }

  function list(shard) {
    if (!lists.has(shard)) lists.set(shard, [...(shards.get(shard) ?? [])]);
    return lists.get(shard);
  }

  function remove(id) {
    const record = byId.get(id);
    if (!record) return [];
    const shard = shardOf(table, record);
    change(shard).delete(record);
    byId.delete(id);
    return [shard];
  }

  return {
    get: (id) => byId.get(id),
    values: () => [...byId.values()],
    list,
    lists: () => (snapshot ??= new Map([...shards.keys()].map((shard) => [shard, list(shard)]))),
    /** `put` and `remove` give the shards that they changed. */
    remove,
    put(record) {
      const left = remove(record.id);
      const shard = shardOf(table, record);
      change(shard).add(record);
      byId.set(record.id, record);
      return [...left, shard];
    },
    replaceShard(shard, records) {
      for (const record of list(shard)) byId.delete(record.id);
      const members = change(shard);
      members.clear();
      for (const record of records) {
        if (byId.has(record.id)) remove(record.id);
        members.add(record);
        byId.set(record.id, record);
      }
    },
  };
}
