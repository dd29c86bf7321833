import { localDate, monthOf, monthsEnding } from '@/domain/dates';
import { NoAnswer } from '@/domain/faults';
import { TABLES } from '@/domain/tables';
import { noteError } from '@/src/diagnostics';
import { holdsMonth, noteProgress, scopeKey } from '@/src/offline/progress';
import { delayAfter } from '@/src/offline/retryPolicy';
import { createTimer } from './timer';

const LANES = 2;
const LARGEST_PAGE = 1000;
const SMALLEST_PAGE = 50;
const LAST_DATE = '2099-12-31';
const BYTES_PER_RECORD = 500;

/**
 * Fetches the past of the monthly tables: this month first, then those that a screen asks for, then the other recent
 * ones, and last the older records that are kept however old.
 */
export function createMonthLoader({ remote, cache, clock, link }, { scopes, onChange }) {
  const underWay = new Set();
  const asked = new Map();
  const backoff = createTimer();
  let pageSize = LARGEST_PAGE;

  function wanted() {
    const thisMonth = monthOf(localDate(clock.now()));
    const jobs = scopes().flatMap((scope) => {
      const { monthsKept, keptWhile } = TABLES[scope.table];
      const progress = monthsKept && cache.progress()[scopeKey(scope)];
      if (!progress) return [];
      if (scope.fetchedWhole) return progress.older ? [] : [{ scope, before: LAST_DATE, rank: monthsKept }];
      // Open-ended, for entries that are dated ahead.
      if (!progress.from) return [{ scope, month: thisMonth, onwards: true, rank: -2 }];
      const onScreen = (asked.get(scope.table) ?? []).map((month) => ({ scope, month, rank: -1 }));
      const recent = monthsEnding(thisMonth, monthsKept).map((month, index) => ({
        scope,
        month,
        rank: monthsKept - index,
      }));
      const months = [...onScreen, ...recent].filter(({ month }) => !holdsMonth(progress, month));
      const older = keptWhile &&
        !progress.older && { scope, before: `${recent[0].month}-01`, rank: monthsKept + 1 };
      return older ? [...months, older] : months;
    });
    return jobs.sort((a, b) => a.rank - b.rank);
  }

  /** Gives `{ records, after }`, with `after` only if there may be another page. */
  async function readPage({ scope, month, onwards, before }, after, limit) {
    if (before) {
      const request = { table: scope.table, where: scope.where, before, after, limit };
      return remote.call('readOlder', request, { replyBytes: limit * BYTES_PER_RECORD });
    }
    const range = { from: `${month}-01`, to: onwards ? undefined : `${month}-31` };
    const records = await remote.readDated(scope, { ...range, after, limit });
    return { records, after: records[limit - 1] };
  }

  function progressAfter({ month, onwards, before }, { months }) {
    if (before) return { older: true };
    return onwards ? { from: month } : { months: [...months, month] };
  }

  async function load(job) {
    const { scope } = job;
    let page = {};
    do {
      page = await readPage(job, page.after, pageSize);
      // The scope may have been purged meanwhile, along with the pages before this one.
      if (!scopes().includes(scope)) return;
      cache.receive(scope.table, page.records);
      pageSize = Math.min(LARGEST_PAGE, pageSize * 2);
    } while (page.after);

    const key = scopeKey(scope);
    noteProgress(cache, key, progressAfter(job, cache.progress()[key]));
    await cache.persist();
  }

  function stumble(error) {
    noteError(error);
    pageSize = Math.max(SMALLEST_PAGE, Math.floor(pageSize / 4));
    if (!link.isOnline()) return;
    if (error instanceof NoAnswer) link.check({ routine: true });
    backoff.start(delayAfter(error instanceof NoAnswer ? 1 : 2), wake);
  }

  function wake() {
    for (const job of backoff.isRunning() ? [] : wanted()) {
      const name = `${scopeKey(job.scope)}/${job.month ?? job.before}`;
      if (underWay.size >= LANES) return;
      if (underWay.has(name)) continue;
      underWay.add(name);
      load(job)
        .catch(stumble)
        .finally(() => {
          underWay.delete(name);
          onChange();
        });
    }
  }

  return {
    wake,
    ask(table, months) {
      asked.set(table, [...new Set([...[...months].reverse(), ...(asked.get(table) ?? [])])]);
      onChange();
    },
    isDone: () => wanted().length === 0,
    stop: backoff.stop,
  };
}
