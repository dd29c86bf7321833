import { z } from 'zod';
import { writeRefusal } from '../policy.js';
import { applyFields, changedFields } from '../records.js';
import { NOT_AVAILABLE, refuseIf } from '../refusal.js';
import { id } from '../tables/fields.js';
import { TABLES } from '../tables/index.js';
import { edit, getLive, mark } from './writes.js';

const writtenByCommand = Object.keys(TABLES).filter((table) => TABLES[table].schema && !TABLES[table].owner);

/** Creates, edits or deletes a record of any table that belongs to a vessel or the fleet. */
export const save = {
  input: z.object({
    table: z.enum(writtenByCommand),
    id: id(),
    fields: z.record(z.string().regex(/^[A-Za-z]+$/), z.json()),
  }),
  async run({ table, id: recordId, fields }, context) {
    const { user, now, get } = context;
    const { schema, check, derive, personal, uncontested = [] } = TABLES[table];
    const before = await get(table, recordId);
    const after = { ...applyFields(before, fields), id: recordId };
    refuseIf(!before && fields.deletedAt && NOT_AVAILABLE);
    refuseIf(writeRefusal({ user, table, before, after, now }));

    const emptied = Object.fromEntries(
      Object.entries(fields).filter(([name, value]) => value === null && name in schema.shape),
    );
    const clean = { ...emptied, ...schema.parse(after), deletedAt: fields.deletedAt ? now : null };
    const write = { ...context, before, after: applyFields(after, changedFields(after, clean)) };
    if (!before && after.vesselId) await getLive(get, 'vessels', after.vesselId);
    refuseIf(await check?.(write));

    const reach = personal && { vesselIds: (await get('users', after.userId)).vesselIds };
    const changes = changedFields(before, { ...clean, ...reach, ...(await derive?.(write)) });
    const competes = Object.keys(changes).some((field) => !uncontested.includes(field));
    return [(competes ? edit : mark)(table, recordId, changes)];
  },
};
