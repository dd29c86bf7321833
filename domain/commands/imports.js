import { z } from 'zod';
import { formatDate } from '../dates.js';
import { pagesOf } from '../finance/entries.js';
import { locksOn } from '../finance/locks.js';
import { formatMoney } from '../money.js';
import { applyFields, changedFields, valuesOf } from '../records.js';
import { refuseIf } from '../refusal.js';
import { managersOnly } from '../tables/access.js';
import { fieldValues, id, text } from '../tables/fields.js';
import { IMPORTED } from '../tables/finance.js';
import { CHUNK } from '../tables/imports.js';
import { unmatchWrites } from './matches.js';
import { save } from './save.js';
import { getLive, joinWrites, plainWrite } from './writes.js';

const mayImport = managersOnly('import a file, or undo that');

export const chunkInput = z.object({ id: id(), importId: id(), fileName: text(200) });

export const chunkWrite = ({ id: chunkId, ...chunk }, { user, now, edit }) =>
  plainWrite('imports', chunkId, {
    ...chunk,
    count: chunk.items.length,
    at: Math.min(edit.stamp, now),
    by: user.id,
    byName: user.displayName,
  });

/** Notes which records a file brought in. They are saved as any others are. */
export const noteImport = {
  verb: 'Import',
  input: chunkInput.extend({
    table: z.enum(['expenses', 'categories', 'budgets']),
    items: z
      .array(z.object({ id: id(), set: fieldValues().optional(), was: fieldValues().optional() }))
      .max(CHUNK),
  }),
  async run(chunk, context) {
    refuseIf(mayImport(context));
    return (await context.get('imports', chunk.id)) ? [] : [chunkWrite(chunk, context)];
  },
};

function whyItStays(entry) {
  if (entry.replacedBy) return 'has been corrected';
  // A payment under the entry's own id came with it.
  const since = entry.payments?.[entry.id];
  const isUntouched = since && !since.lineId && !since.closedIn;
  const [lock] = locksOn(isUntouched ? applyFields(entry, { [`payments.${entry.id}`]: null }) : entry);
  return lock ? `is fixed by ${lock.by}` : pagesOf(entry).length > 0 && 'has been given a receipt';
}

/** Puts back what a record had, unless someone has changed it since. A new one gets the `ending`. */
const restoring = (table, ending, nameOf) =>
  async function restore(record, { set = {}, was }, context) {
    if (record.deletedAt) return {};
    if (Object.keys(changedFields(record, set)).length > 0)
      return { why: `${nameOf(record)} has been changed` };
    const fields = was ? valuesOf(was, Object.keys(set)) : ending(context);
    return { writes: await save.run({ table, id: record.id, fields }, context) };
  };

// Each gives the `writes` that undo one item, or `why` it stays.
const UNDOING = {
  expenses(entry, _, { now, chunk }) {
    const isItsOwn = entry.id.startsWith(IMPORTED) && entry.createdBy === chunk.by;
    if (!isItsOwn || (entry.deletedAt && !entry.replacedBy)) return {};
    const why = whyItStays(entry);
    if (why)
      return { why: `${formatMoney(entry.cents, entry.currency)} of ${formatDate(entry.date)} ${why}` };
    return { writes: [plainWrite('expenses', entry.id, { deletedAt: now, undone: true })] };
  },
  // A device at sea may have used a new category, so that is archived and not removed.
  categories: restoring(
    'categories',
    () => ({ archived: true }),
    ({ name }) => name,
  ),
  budgets: restoring(
    'budgets',
    ({ now }) => ({ deletedAt: now }),
    (budget) => `A budget for ${formatDate(budget.month, 'MMMM YYYY')}`,
  ),
  statementLines: async (line, _, context) => ({
    writes: [
      ...(await unmatchWrites(line, context)),
      plainWrite('statementLines', line.id, {
        deletedAt: context.now,
        matched: null,
        byHand: null,
        askedOf: null,
      }),
    ],
  }),
};

/** Undoes one chunk of an import. It can be repeated, for what has been freed or has arrived since. */
export const undoImport = {
  verb: 'Undo import',
  input: z.object({ id: id() }),
  async run({ id: chunkId }, context) {
    refuseIf(mayImport(context));
    const chunk = await getLive(context.get, 'imports', chunkId);
    async function undo({ why: earlier, ...item }) {
      const record = await context.get(chunk.table, item.id);
      if (!record) return { item };
      const { writes, why } = await UNDOING[chunk.table](record, item, { ...context, chunk });
      return { writes, item: why && { ...item, why } };
    }
    const outcomes = await Promise.all(chunk.items.map(undo));
    return joinWrites([
      plainWrite('imports', chunkId, {
        undoneAt: context.now,
        items: outcomes.flatMap(({ item }) => item || []),
      }),
      ...outcomes.flatMap(({ writes = [] }) => writes),
    ]);
  },
};
