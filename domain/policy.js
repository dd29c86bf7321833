import { parseFilePath } from './files.js';
import { changedFields } from './records.js';
import { NOT_ACTIVE, NOT_AVAILABLE } from './refusal.js';
import { inScope } from './tables/access.js';
import { filesOf, TABLES } from './tables/index.js';

function scopesOf(user, table) {
  if (user?.active) return TABLES[table].reads(user);
  // Their own User is how a deactivated person's device finds out.
  return user && table === 'users' ? [{ id: user.id }] : [];
}

/** Every query that the user's device makes. */
export const scopesFor = (user, tables = Object.keys(TABLES)) =>
  tables.flatMap((table) => scopesOf(user, table).map((scope) => ({ table, ...scope })));

export function readableBy(user, table) {
  const scopes = scopesOf(user, table);
  return (record) => scopes.some((scope) => inScope(record, scope));
}

/** For a record of the user's own organisation. */
export const canRead = (user, table, record) => readableBy(user, table)(record);

function writerRefusal({ user, table, before, after }) {
  const { schema, owner, createdByServer, idOf } = TABLES[table];
  if (!user?.active) return NOT_ACTIVE;
  if (!schema || (createdByServer && !before)) return NOT_AVAILABLE;
  if (owner && [before ?? after, after].some((copy) => copy[owner] !== user.id)) {
    return 'Only the person who entered this can change it.';
  }
  // A record whose id follows from its fields has no other way to be entered again.
  return before?.deletedAt && !idOf && 'This record has been deleted.';
}

function fieldRefusal({ table, before, after, changed }) {
  const { schema, fixed = [], deletable, personal, idOf } = TABLES[table];
  const writable = (field) => {
    if (field === 'deletedAt') return deletable;
    if (field === 'vesselIds') return personal && !before;
    return Object.hasOwn(schema.shape, field) && !(before && fixed.includes(field));
  };
  if (!changed.every(writable) || (idOf && idOf(after) !== after.id)) {
    return 'That part of the record cannot be changed.';
  }
  const isOwn = (file) => file?.table === table && file.recordId === after.id;
  return (
    schema.safeParse(after).error?.issues[0].message ??
    (!filesOf(table, after).map(parseFilePath).every(isOwn) && 'That file belongs to another record.')
  );
}

const STAMPS = ['id', 'updatedAt', 'basedOn', 'syncedAt'];

function changedNames(before, after) {
  const cleared = Object.fromEntries(Object.keys(before ?? {}).map((field) => [field, null]));
  return Object.keys(changedFields(before, { ...cleared, ...after })).filter(
    (field) => !STAMPS.includes(field),
  );
}

/**
 * Why the user may not turn `before` (undefined for a new record) into `after`; undefined if they may.
 * For tables with an owner, firestore.rules states the same.
 */
export function writeRefusal({ user, table, before, after, now }) {
  const write = { user, table, before, after, now, changed: changedNames(before, after) };
  return writerRefusal(write) || TABLES[table].refusal?.(write) || fieldRefusal(write) || undefined;
}
