import { changedFields, mergeList, valuesOf } from './records.js';
import { TABLES } from './tables/index.js';

/**
 * What one person did to one record. It is settled part by part: a part is a field, or the fields that a table
 * keeps `together`, and goes by the name of its first field.
 *
 * @typedef {object} Edit
 * @property {object} fields  The new values of whole parts. `null` empties a field.
 * @property {object} [was]  The values of those parts that the person saw.
 * @property {number} stamp  When it was made.
 * @property {object} [madeAt]  The time of each part that was changed earlier than that.
 */

const partOf = (table, field) => TABLES[table].together?.find((part) => part.includes(field)) ?? [field];

export const partsIn = (table, fields) => [
  ...new Set(Object.keys(fields).map((field) => partOf(table, field))),
];

/** The `fields` and `was` of an Edit that makes these changes to the copy that the person saw. */
export function wholeParts(table, seen, changes) {
  const names = partsIn(table, changes).flat();
  return { fields: { ...valuesOf(seen, names), ...changes }, was: valuesOf(seen, names) };
}

const differs = (record, values) => Object.keys(changedFields(record, values)).length > 0;

/**
 * When a part was last changed, and by whom. A record's `edits` notes that as "time" for its owner or
 * "time userId". A write that left no note is taken to be the record's latest.
 */
function lastEdit(table, current, name, changedWithoutNote) {
  const note = current.edits?.[name];
  const [at, by = current[TABLES[table].owner]] = String(note ?? (changedWithoutNote ? Infinity : 0)).split(
    ' ',
  );
  return { at: Math.min(Number(at) || 0, current.updatedAt ?? 0), by };
}

/** Gives the `values` to write, if any, and the values that lose: this edit's as `mine`, or `theirs` with `by`. */
function settlePart(table, current, part, { fields, was }, at) {
  const [name] = part;
  const values = valuesOf({ ...current, ...fields }, part);
  if (!current) return { values };
  const clash = differs(current, values);
  // Deleting a record, or bringing it back, conflicts with a later change to any part of it.
  if (name === 'deletedAt' || (current.deletedAt && fields.deletedAt === null))
    return current.updatedAt >= at ? { mine: clash && values } : { values };
  if (was && TABLES[table].lists?.includes(name))
    return { values: { [name]: mergeList(current[name], was[name], fields[name]) } };

  const crossed = was && differs(current, valuesOf(was, part));
  const last = lastEdit(table, current, name, was ? crossed : !current.edits);
  if (last.at >= at) return { mine: clash && values };
  return { values, theirs: clash && crossed && valuesOf(current, part), by: last.by };
}

/**
 * Settles an Edit by `userId` against the record as it is now. The later change to each part wins.
 * Gives the `fields` that hold, the `stamps` to write with them, and what is `lost`, as `[{ userId, fields }]`.
 */
export function settleEdit(table, current, edit, userId) {
  const { owner, idOf, fixed = [], losesQuietly } = TABLES[table];
  // A record whose id follows from its fields has no other way to be entered again.
  const given = {
    ...edit,
    fields: { ...(idOf && current?.deletedAt && { deletedAt: null }), ...edit.fields },
  };
  const isOwner = owner && (current ?? edit.fields)[owner] === userId;
  const [fields, stamps, lost] = [{}, {}, new Map()];
  const lose = (loser, values) => loser && values && lost.set(loser, { ...lost.get(loser), ...values });

  for (const part of partsIn(table, given.fields)) {
    const [name] = part;
    const at = Math.min(edit.stamp, edit.madeAt?.[name] ?? Infinity);
    if (name === owner || fixed.includes(name)) {
      Object.assign(fields, changedFields(current, valuesOf(given.fields, part)));
      continue;
    }
    const { values, mine, theirs, by } = settlePart(table, current, part, given, at);
    Object.assign(fields, values);
    // Only where its id follows from its fields can two devices each make the same new record.
    if (values && (current || idOf)) stamps[`edits.${name}`] = isOwner ? String(at) : `${at} ${userId}`;
    lose(userId, mine);
    lose(by, theirs);
  }

  stamps.updatedAt = Math.max(edit.stamp, (current?.updatedAt ?? 0) + 1);
  if (current) stamps.basedOn = current.updatedAt ?? 0;
  return {
    fields,
    stamps,
    lost: losesQuietly ? [] : [...lost].map(([loser, values]) => ({ userId: loser, fields: values })),
  };
}
