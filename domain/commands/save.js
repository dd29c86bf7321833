import { z } from 'zod';
import { writeRefusal } from '../policy.js';
import { applyFields, changedFields, valuesOf } from '../records.js';
import { NOT_AVAILABLE, refuseIf } from '../refusal.js';
import { listedOn } from '../roles.js';
import { fieldValues, id } from '../tables/fields.js';
import { TABLES } from '../tables/index.js';
import { competingWrite, getLive } from './writes.js';

const writtenByCommand = Object.keys(TABLES).filter((table) => TABLES[table].schema && !TABLES[table].owner);

/** Creates, edits or deletes a record of any table that belongs to a vessel or the fleet. */
export const save = {
  input: z.object({ table: z.enum(writtenByCommand), id: id(), fields: fieldValues() }),
  async run({ table, id: recordId, fields: given }, context) {
    const { user, now, get } = context;
    const { schema, check, derive, alsoWrites, personal } = TABLES[table];
    const before = await get(table, recordId);
    refuseIf(!before && given.deletedAt && NOT_AVAILABLE);
    if (before?.deletedAt && given.deletedAt) return [];

    const settled = competingWrite(context, { table, id: recordId, current: before }, given);
    const { fields } = settled;
    const after = { ...applyFields(before, fields), id: recordId };
    const edited = Object.keys(fields).filter((name) => before && Object.hasOwn(schema.shape, name));
    refuseIf(writeRefusal({ user, table, before, after, now, edited }));

    const parsed = { ...schema.parse(after), deletedAt: after.deletedAt && (before.deletedAt ?? now) };
    const clean = { ...changedFields(before, parsed), ...valuesOf(parsed, edited) };
    const write = { ...context, before, after: { ...applyFields(before, clean), id: recordId } };
    if (!before && after.vesselId) await getLive(get, 'vessels', after.vesselId);
    refuseIf(await check?.(write));

    const reach = personal && { vesselIds: listedOn(await get('users', after.userId)) };
    const added = changedFields(before, { ...reach, ...(await derive?.(write)) });
    return [{ ...settled, fields: { ...clean, ...added } }, ...((await alsoWrites?.(write)) ?? [])];
  },
};
