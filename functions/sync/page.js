import { MINUTE } from '../../domain/dates.js';
import { Refusal } from '../../domain/refusal.js';
import { TABLES } from '../../domain/tables/index.js';

// A commit can land minutes after the `syncedAt` that it was given.
const OVERLAP = 5 * MINUTE;
const PACKS_TO = 1 / 6;
const USUAL_RECORD = 400;
const FIRST_LOOK = 25;
const MOST_AT_ONCE = 2000;
// A device that hears nothing for long takes the link for silent.
const TIME_ALLOWED = 4_000;

const isDated = ({ from, before }) => Boolean(from || before);

/** The query for a read. Its `order` is that of the scope's index. */
function queryFor(read) {
  const { table, id, where = [], since, from, before } = read;
  const range = [
    since && ['syncedAt', '>=', since - OVERLAP],
    from && ['date', '>=', from],
    before && ['date', '<', before],
  ];
  const unequal = where.filter(([, test]) => test === '!=').map(([field]) => field);
  const order = [...unequal, isDated(read) ? 'date' : 'syncedAt', 'id'];
  return { table, id, where: [...where, ...range.filter(Boolean)], order };
}

/**
 * Answers a device's reads in order, until the reply would pack to about `bytes`.
 * `query({ table, id, where, order, after, limit })` gives `{ rows: [{ record, storedAt }], readAt }`.
 *
 * Gives `{ results, at }`, where everything stored before `at` was there to be read. A result is `{ records }`, with
 * `after` if there is more; `{ refused }` or `{ failed }`; or null if the page was full before its turn.
 */
export async function readPage({ reads, bytes }, { query, now, organisation, onError }) {
  let room = bytes / PACKS_TO;
  let at = now;

  async function look(read, after, limit) {
    const { rows, readAt } = await query({ ...queryFor(read), after, limit });
    at = Math.min(at, readAt);
    return { rows, isLast: rows.length < limit };
  }

  // Most scopes have little news or none, so those are all looked at together.
  const firstLooks = reads.map((read) => (isDated(read) ? undefined : look(read, read.after, FIRST_LOOK)));
  await Promise.allSettled(firstLooks);
  const deadline = Date.now() + TIME_ALLOWED;

  function lookOn(read, after) {
    if (room <= 0 || Date.now() > deadline) return undefined;
    const fitting = read.keptOnly ? Infinity : Math.ceil(room / USUAL_RECORD) + FIRST_LOOK;
    return look(read, after, Math.min(fitting, MOST_AT_ONCE));
  }

  async function answer(read, firstLook) {
    const { table, id, since = 0, keptOnly } = read;
    const { order } = queryFor(read);
    const records = [];
    let { after } = read;
    const unfinished = () => (after ? { records, after } : null);
    for (let found = await (firstLook ?? lookOn(read, after)); found; found = await lookOn(read, after)) {
      for (const { record, storedAt } of found.rows) {
        if (storedAt >= since && (!keptOnly || TABLES[table].keptWhile?.(record, { now, organisation }))) {
          if (room <= 0 && !id) return unfinished();
          records.push(record);
          room -= JSON.stringify(record).length;
        }
        after = order.map((field) => record[field]);
      }
      if (found.isLast) return { records };
    }
    return unfinished();
  }

  function explain(error) {
    if (error instanceof Refusal) return { refused: error.message };
    onError(error);
    return { failed: true };
  }

  const results = [];
  for (const [index, read] of reads.entries())
    results.push(await answer(read, firstLooks[index]).catch(explain));
  return { results, at };
}
