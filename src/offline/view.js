import { dequal } from 'dequal/lite';
import { NAMED_TABLES, namesFrom } from '@/domain/names';
import { applyFields } from '@/domain/records';
import { parseShard, shardOf } from './shards';

const sameItems = (a, b) => a?.length === b.length && a.every((item, index) => item === b[index]);

/** The record once this write is made; undefined for an edit to a record that is not on the device. */
export function afterWrite(record, { id, fields, creates, stamped }, stamp) {
  if (!record && !creates) return undefined;
  return { ...applyFields(record, fields), id, ...(stamped && { updatedAt: stamp }) };
}

function layOver(base, steps) {
  let row = base;
  let accepted = base;
  let failed = false;
  for (const { change, write } of steps) {
    failed ||= Boolean(change.failure);
    // A delete that failed has to stay in view.
    if (!(failed && write.fields.deletedAt)) row = afterWrite(row, write, change.stamp);
    if (!failed) accepted = row;
  }
  return row && (failed ? { ...row, sync: 'failed', accepted } : { ...row, sync: 'pending' });
}

function pendingRows(table, cache, changes, previous) {
  const steps = new Map();
  for (const change of changes) {
    for (const write of change.writes) {
      if (write.table === table) steps.set(write.id, [...(steps.get(write.id) ?? []), { change, write }]);
    }
  }
  const rows = new Map();
  for (const [id, own] of steps) {
    const sources = [cache.get(table, id), ...own.map((step) => step.change)];
    const known = previous?.get(id);
    const row = sameItems(known?.sources, sources) ? known.row : layOver(sources[0], own);
    if (row) rows.set(id, { sources, row: dequal(known?.row, row) ? known.row : row });
  }
  return rows;
}

function groupsByShard(table, cache, rows, previous) {
  const lists = cache.lists(table);
  const laid = new Map();
  const covered = new Map();
  const add = (map, shard, item) => (map.has(shard) ? map.get(shard).push(item) : map.set(shard, [item]));
  for (const {
    row,
    sources: [base],
  } of rows.values()) {
    // A failed change of date leaves the row in the month whose total counts it.
    add(laid, shardOf(table, row.accepted ?? row), row);
    if (base) add(covered, shardOf(table, base), base);
  }

  return new Map(
    [...new Set([...lists.keys(), ...laid.keys()])].map((shard) => {
      const sources = [lists.get(shard), ...(laid.get(shard) ?? []), ...(covered.get(shard) ?? [])];
      const known = previous?.get(shard);
      if (sameItems(known?.sources, sources)) return [shard, known];
      const stored = lists.get(shard) ?? [];
      const records =
        sources.length > 1
          ? [...stored.filter(({ id }) => !rows.has(id)), ...(laid.get(shard) ?? [])]
          : stored;
      const { vesselId, month } = parseShard(shard);
      return [shard, { sources, group: { vesselId, month, records } }];
    }),
  );
}

/** What screens show: the server's copy with the queue laid over it. Results keep their identity until they change. */
export function createView(cache, queue) {
  const tables = new Map();
  let named;

  function current(table) {
    const known = tables.get(table);
    const sources = [cache.lists(table), queue.changes()];
    if (sameItems(known?.sources, sources)) return known;

    const rows = pendingRows(table, cache, queue.changes(), known?.rows);
    const shards = groupsByShard(table, cache, rows, known?.shards);
    const groups = [...shards.values()].map((shard) => shard.group);
    const next = { ...(sameItems(known?.groups, groups) ? known : { groups }), sources, rows, shards };
    tables.set(table, next);
    return next;
  }

  const get = (table, id) => current(table).rows.get(id)?.row ?? cache.get(table, id);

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

  return { get, all, names, groups: (table) => current(table).groups };
}
