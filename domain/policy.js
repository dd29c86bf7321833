import { parseFilePath } from './files.js';
import { changedFields, without } from './records.js';
import { forbidden, gone, invalid, NOT_ACTIVE, NOT_AVAILABLE, schemaRefusal } from './refusal.js';
import { isViewer } from './roles.js';
import { inScope } from './tables/access.js';
import { filesOf, TABLES } from './tables/index.js';

function scopesOf(user, table) {
  if (user?.active) return TABLES[table].reads(user);
  // Their own User is how a deactivated person's device finds out.
  return user && table === 'users' ? [{ id: user.id }] : [];
}

/** A temporary password is good only for choosing a new one. */
export const isAdmitted = (user) => user.active && !user.mustChangePassword;

// Sync asks for these at every turn, and a User is never changed in place.
const knownScopes = new WeakMap();

/** Every query that the user's device makes. */
export function scopesFor(user, tables = Object.keys(TABLES)) {
  if (!knownScopes.has(user)) knownScopes.set(user, {});
  const known = knownScopes.get(user);
  const workOut = (table) =>
    scopesOf({ ...user, active: isAdmitted(user) }, table).map((scope) => ({ table, ...scope }));
  return [].concat(...tables.map((table) => (known[table] ??= workOut(table))));
}

export function readableBy(user, table) {
  const scopes = scopesOf(user, table);
  return (record) => scopes.some((scope) => inScope(record, scope));
}

/** For a record of the user's own organisation. */
export const canRead = (user, table, record) => readableBy(user, table)(record);

function writerRefusal({ user, table, before, after }) {
  const { schema, owner, createdByServer, idOf, overtaken, openToViewers } = TABLES[table];
  if (!user?.active) return NOT_ACTIVE;
  if (!schema || (createdByServer && !before)) return NOT_AVAILABLE;
  if (owner && isViewer(user) && !openToViewers) return forbidden('Your account is for viewing only.');
  const reason = before && overtaken?.({ before, after });
  if (reason) return reason;
  if (owner && [before ?? after, after].some((copy) => copy[owner] !== user.id)) {
    return forbidden('Only the person who entered this can change it.');
  }
  // A record whose id follows from its fields has no other way to be entered again.
  return before?.deletedAt && !idOf && gone('This record has been deleted.');
}

function fieldRefusal({ user, table, before, after, changed }) {
  const { schema, fixed = [], deletable, atCreation, idOf } = TABLES[table];
  const writable = (field) => {
    if (field === 'deletedAt') return deletable;
    if (!before && atCreation?.(after, user)?.[field]) return true;
    return Object.hasOwn(schema.shape, field) && !(before && fixed.includes(field));
  };
  if (!changed.every(writable) || (idOf && idOf(after) !== after.id)) {
    return invalid('That part of the record cannot be changed.');
  }
  const newFiles = without(filesOf(table, after), filesOf(table, before));
  const isOwn = (file) => file?.table === table && file.recordId === after.id;
  return (
    schemaRefusal(schema, after) ??
    (!newFiles.map(parseFilePath).every(isOwn) && invalid('That file belongs to another record.'))
  );
}

const STAMPS = ['id', 'updatedAt', 'basedOn', 'edits', 'syncedAt'];

function changedNames(before, after) {
  const cleared = Object.fromEntries(Object.keys(before ?? {}).map((field) => [field, null]));
  return Object.keys(changedFields(before, { ...cleared, ...after })).filter(
    (field) => !STAMPS.includes(field),
  );
}

/**
 * The Reason why the user may not turn `before` (undefined for a new record) into `after`; undefined if they may.
 * The `edited` fields count as changed even if they keep their values, since they will then beat earlier edits.
 * For tables with an owner, firestore.rules states the same.
 */
export function writeRefusal({ user, table, before, after, now, organisation, edited = [] }) {
  const changed = [...new Set([...changedNames(before, after), ...edited])];
  const write = { user, table, before, after, now, organisation, changed };
  return writerRefusal(write) || TABLES[table].refusal?.(write) || fieldRefusal(write) || undefined;
}
