import { syncedMillis } from './records.js';

// Records as Firestore's REST API writes them, in which each value names its type.

export const documentsOf = (projectId) => `projects/${projectId}/databases/(default)/documents`;

const mapValues = (entries, convert) =>
  Object.fromEntries(entries.map(([name, value]) => [name, convert(value)]));

export function toValue(value) {
  if (value === null) return { nullValue: null };
  if (Array.isArray(value)) return { arrayValue: { values: value.map(toValue) } };
  if (typeof value === 'object') return { mapValue: { fields: toFields(value) } };
  if (typeof value === 'boolean') return { booleanValue: value };
  if (typeof value === 'string') return { stringValue: value };
  return Number.isInteger(value) ? { integerValue: String(value) } : { doubleValue: value };
}

export const toFields = (record) => mapValues(Object.entries(record), toValue);

export function toTimestamp(millis) {
  const micros = String(Math.round((millis % 1) * 1000)).padStart(3, '0');
  return new Date(Math.floor(millis)).toISOString().replace('Z', `${micros}Z`);
}

export function fromTimestamp(text) {
  const [whole, fraction = ''] = text.slice(0, -1).split('.');
  const seconds = Date.parse(`${whole}Z`) / 1000;
  return syncedMillis({ seconds, nanoseconds: Number(fraction.padEnd(9, '0')) });
}

const READERS = {
  arrayValue: ({ values = [] }) => values.map(fromValue),
  mapValue: ({ fields }) => fromFields(fields),
  integerValue: Number,
  timestampValue: fromTimestamp,
};

function fromValue(value) {
  const [[type, content]] = Object.entries(value);
  return READERS[type] ? READERS[type](content) : content;
}

// Firestore gives fields in any order, and records pack better when theirs is the same.
const byName = ([a], [b]) => (a < b ? -1 : 1);
const fromFields = (fields = {}) => mapValues(Object.entries(fields).sort(byName), fromValue);

export const fromDocument = ({ name, fields }) => ({ ...fromFields(fields), id: name.split('/').at(-1) });
