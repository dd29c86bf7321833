import { applyFields, changedFields, valuesOf } from './records.js';
import { TABLES } from './tables/index.js';

/** The write that tells someone of values of theirs that a later edit replaced. `key` names the occasion. */
export function lostEditNotice({ table, record, key, now }, { userId, fields }) {
  const title = TABLES[table].title(record, { nameOf: () => '', changed: [] });
  return {
    table: 'notifications',
    id: `lost_${key}_${userId}`,
    fields: {
      userId,
      title: 'A later edit replaced yours',
      body: title.replace(/[ ·]+$/, ''),
      link: '/feed?changes=1',
      lostEdit: { table, id: record.id, names: Object.keys(fields), values: applyFields({}, fields) },
      createdAt: now,
      updatedAt: now,
    },
  };
}

export const lostFields = ({ names, values }) => valuesOf(values, names);

/** Those of the lost fields in which the record still differs. */
export function stillLost(lostEdit, record) {
  const fields = lostFields(lostEdit);
  return Object.keys(changedFields(record, fields)).filter(
    (name) => name !== 'deletedAt' || !fields.deletedAt !== !record?.deletedAt,
  );
}
