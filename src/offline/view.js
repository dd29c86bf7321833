import { dequal } from 'dequal/lite';
import { settleEdit } from '@/domain/conflicts';
import { NAMED_TABLES, namesFrom } from '@/domain/names';
import { applyFields } from '@/domain/records';
import { TABLES } from '@/domain/tables';
import { isUnderstood } from '@/domain/versions';
import { isFailed } from './change';
import { parseShard, shardOf } from './shards';

const sameItems = (a, b) => a?.length === b.length && a.every((item, index) => item === b[index]);

/** The record once this write is made; undefined for an edit to a record that is not on the device. */
export const afterWrite = (record, { id, fields, creates }) =>
  record || creates ? { ...applyFields(record, fields), id } : undefined;

/** The record once the server has taken these changes. A part that has lost to a later edit shows the winner. */
export function afterChanges(table, id, record, changes) {
  return changes.reduce((before, change) => {
    const write = change.writes.find((each) => each.table === table && each.id === id);
    if (!write.stamped) return afterWrite(before, write);
    const { fields, stamps } = settleEdit(table, before, { ...change, fields: write.fields });
    return afterWrite(before, { ...write, fields: { ...fields, updatedAt: stamps.updatedAt } });
  }, record);
}

function layOver(table, id, base, changes) {
  const accepted = afterChanges(
    table,
    id,
    base,
    changes.filter((change) => !isFailed(change)),
  );
  if (!changes.some(isFailed)) return accepted && { ...accepted, sync: 'pending' };
  const row = afterChanges(table, id, base, changes);
  // A delete that failed has to stay in view.
  return row && { ...applyFields(row, { deletedAt: accepted?.deletedAt ?? null }), sync: 'failed', accepted };
}

const understoodLists = new WeakMap();

function understoodOf(table, list) {
  if (!understoodLists.has(list)) {
    const understood = list.filter((record) => isUnderstood(table, record));
    understoodLists.set(list, understood.length === list.length ? list : understood);
  }
  return understoodLists.get(list);
}

function groupsByShard(table, lists, rows, previous) {
  const laid = new Map();
  const covered = new Map();
  const add = (map, shard, item) => (map.has(shard) ? map.get(shard).push(item) : map.set(shard, [item]));
  for (const { row, base } of rows.values()) {
    // A failed change of date leaves the row in the month whose total counts it.
    if (row) add(laid, shardOf(table, row.accepted ?? row), row);
    if (base) add(covered, shardOf(table, base), base);
  }

  return new Map(
    [...new Set([...lists.keys(), ...laid.keys()])].map((shard) => {
      const sources = [lists.get(shard), ...(laid.get(shard) ?? []), ...(covered.get(shard) ?? [])];
      const known = previous?.get(shard);
      if (sameItems(known?.sources, sources)) return [shard, known];
      const stored = understoodOf(table, lists.get(shard) ?? []);
      const records =
        sources.length > 1
          ? [...stored.filter(({ id }) => !rows.has(id)), ...(laid.get(shard) ?? [])]
          : stored;
      const { vesselId, month } = parseShard(shard);
      return [shard, { sources, group: { vesselId, month, records } }];
    }),
  );
}

/**
 * What screens show: the server's copy with the queue laid over it, less the records that only a later version
 * understands. Results keep their identity until they change.
 */
export function createView(cache, queue) {
  const tables = Object.fromEntries(Object.keys(TABLES).map((table) => [table, { rows: new Map() }]));
  let named;

  const ifUnderstood = (table, record) => (record && isUnderstood(table, record) ? record : undefined);

  function pendingRow(table, id, changes) {
    const { rows } = tables[table];
    const [known, base] = [rows.get(id), cache.get(table, id)];
    if (known?.changes === changes && known.base === base) return known;
    const row = base === ifUnderstood(table, base) ? layOver(table, id, base, changes) : undefined;
    return rows.set(id, { base, changes, row: dequal(known?.row, row) ? known?.row : row }).get(id);
  }

  function get(table, id) {
    const changes = queue.changesTo(table).byId.get(id);
    return changes ? pendingRow(table, id, changes).row : ifUnderstood(table, cache.get(table, id));
  }

  function current(table) {
    const known = tables[table];
    const sources = [cache.lists(table), queue.changesTo(table)];
    if (sameItems(known.sources, sources)) return known;

    const rows = new Map([...sources[1].byId].map(([id, changes]) => [id, pendingRow(table, id, changes)]));
    const shards = groupsByShard(table, sources[0], rows, known.shards);
    const groups = [...shards.values()].map((shard) => shard.group);
    tables[table] = { ...(sameItems(known.groups, groups) ? known : { groups }), sources, rows, shards };
    return tables[table];
  }

  function all(table) {
    const state = current(table);
    return (state.all ??= state.groups.flatMap(({ records }) =>
      records.filter((record) => !record.deletedAt),
    ));
  }

  /** Gives `nameOf(table, id)`. */
  function names() {
    const sources = NAMED_TABLES.map(all);
    if (!sameItems(named?.sources, sources)) {
      named = {
        sources,
        nameOf: namesFrom(Object.fromEntries(NAMED_TABLES.map((table) => [table, all(table)]))),
      };
    }
    return named.nameOf;
  }

  const skipsRecords = (table) =>
    [...cache.lists(table).values()].some((list) => understoodOf(table, list) !== list);

  return {
    get,
    all,
    names,
    groups: (table) => current(table).groups,
    needsUpdate: () => Object.keys(TABLES).some(skipsRecords),
  };
}
