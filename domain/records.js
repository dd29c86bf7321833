import { dequal } from 'dequal/lite';

function withField(target, [name, ...rest], value) {
  const { [name]: current, ...others } = target ?? {};
  if (rest.length) return { ...others, [name]: withField(current, rest, value) };
  return value === null ? others : { ...others, [name]: value };
}

/** A copy of the record with the fields laid over it. `null` removes a field; `a.b` names a nested one. */
export const applyFields = (record, fields) =>
  Object.entries(fields).reduce((next, [name, value]) => withField(next, name.split('.'), value), record);

const orNull = (value) => (value === undefined || value === '' ? null : value);

/** Those of `values` that differ from the record, with `null` for a field that was emptied. */
export const changedFields = (record, values) =>
  Object.fromEntries(
    Object.entries(values)
      .map(([name, value]) => [name, orNull(value)])
      .filter(([name, value]) => !dequal(orNull(record?.[name]), value)),
  );

export const valuesOf = (record, names) =>
  Object.fromEntries(names.map((name) => [name, record?.[name] ?? null]));

const itemsOf = (list) => [list ?? []].flat();

export const without = (list, unwanted) =>
  itemsOf(list).filter((item) => !itemsOf(unwanted).some((other) => dequal(item, other)));

/** Makes in `list` the additions and removals that turned `from` into `to`. */
export function mergeList(list, from, to) {
  // If nobody else has changed the list, an item that took another's place stays in it.
  if (dequal(itemsOf(list), itemsOf(from))) return itemsOf(to);
  const kept = without(list, without(from, to));
  return [...kept, ...without(without(to, from), kept)];
}

/** Keeps any microseconds. Live Firestore gives them for a commit's own time, but not for a `syncedAt`. */
export const syncedMillis = ({ seconds, nanoseconds }) =>
  seconds * 1000 + Math.round(nanoseconds / 1000) / 1000;

/** The version of a record that totals count: without its failed changes, and not if it is deleted. */
export function countedCopy(record) {
  const copy = record.sync === 'failed' ? record.accepted : record;
  return copy?.deletedAt ? undefined : copy;
}

/** A record and then each that has replaced it, as far as `get(table, id)` finds them. */
export async function successionOf(get, table, id) {
  const record = await get(table, id);
  if (!record) return [];
  return [record, ...(record.replacedBy ? await successionOf(get, table, record.replacedBy) : [])];
}
