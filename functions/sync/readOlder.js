import { dequal } from 'dequal/lite';
import { FieldPath } from 'firebase-admin/firestore';
import { z } from 'zod';
import { scopesFor } from '../../domain/policy.js';
import { NOT_YOUR_VESSEL } from '../../domain/refusal.js';
import { date, id, optional } from '../../domain/tables/fields.js';
import { TABLES } from '../../domain/tables/index.js';
import { denyIf, memberCall } from '../common/callable.js';
import { queryOf, toRecord } from '../common/store.js';

const SEARCHED_AT_ONCE = 2000;

const input = z.object({
  table: z.enum(Object.keys(TABLES).filter((table) => TABLES[table].keptWhile)),
  where: z.array(z.json()),
  before: date(),
  after: optional(z.object({ date: date(), id: id() })),
  limit: z.int().min(1),
});

/**
 * Finds the records of one scope that a device keeps however old they are, such as unpaid entries, so that it need
 * not fetch the years around them. While there is more to search, the reply has the `after` to go on from.
 */
export const readOlder = memberCall(
  { input },
  async ({ table, where, before, after, limit }, { user, now }) => {
    const scope = scopesFor(user, [table]).find((each) => dequal(each.where, where));
    denyIf(!scope && NOT_YOUR_VESSEL);
    const older = queryOf(user.orgId, table, [...where, ['date', '<', before]])
      .orderBy('date')
      .orderBy(FieldPath.documentId())
      .limit(SEARCHED_AT_ONCE);
    const searched = (await (after ? older.startAfter(after.date, after.id) : older).get()).docs.map(
      toRecord,
    );
    const records = searched
      .filter((record) => scope.fetchedWhole || TABLES[table].keptWhile(record, now))
      .slice(0, limit);
    const last = records[limit - 1] ?? searched[SEARCHED_AT_ONCE - 1];
    return { records, ...(last && { after: { date: last.date, id: last.id } }) };
  },
);
