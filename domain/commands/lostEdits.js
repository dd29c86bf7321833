import { z } from 'zod';
import { lostEditNotice } from '../lostEdits.js';
import { canRead } from '../policy.js';
import { fieldValues, id } from '../tables/fields.js';
import { TABLES } from '../tables/index.js';

/** Notices for those of the losers who may still read the record. */
export async function tellLosers({ get, now, key }, table, record, lost) {
  const losers = await Promise.all(lost.map(({ userId }) => get('users', userId)));
  return lost
    .filter((_, index) => canRead(losers[index], table, record))
    .map((loss) => lostEditNotice({ table, record, key, now }, loss));
}

const couldBeStored = ({ shape }, fields) =>
  Object.entries(fields).every(
    ([name, value]) =>
      name === 'deletedAt' || (Object.hasOwn(shape, name) && shape[name].safeParse(value).success),
  );

/** An owner's device settles its own conflicts, and then has the server tell those who lost. */
export const reportLostEdits = {
  verb: 'Note of a conflict',
  input: z.object({
    table: z.enum(Object.keys(TABLES).filter((table) => TABLES[table].owner)),
    id: id(),
    lost: z.array(z.object({ userId: id(), fields: fieldValues() })).max(5),
  }),
  async run({ table, id: recordId, lost }, context) {
    const { owner, schema } = TABLES[table];
    const record = await context.get(table, recordId);
    if (record?.[owner] !== context.user.id) return [];
    const real = lost.filter(({ fields }) => couldBeStored(schema, fields));
    return tellLosers(context, table, record, real);
  },
};
