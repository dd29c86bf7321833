import { localDate, monthOf, monthsEnding } from '@/domain/dates';
import { NoAnswer } from '@/domain/faults';
import { TABLES } from '@/domain/tables';
import { holdsMonth, noteProgress, scopeKey } from '@/src/offline/progress';
import { delayAfter } from '@/src/offline/retryPolicy';
import { createTimer } from './timer';

const LANES = 2;
const LARGEST_PAGE = 1000;
const SMALLEST_PAGE = 50;

/** Fetches the past of the monthly tables: this month first, then those that a screen asks for, then the rest. */
export function createMonthLoader({ remote, cache, clock, link }, { scopes, onChange }) {
  const underWay = new Set();
  const asked = new Map();
  const rest = createTimer();
  let pageSize = LARGEST_PAGE;

  function wanted() {
    const thisMonth = monthOf(localDate(clock.now()));
    const jobs = scopes().flatMap((scope) => {
      const { monthsKept } = TABLES[scope.table];
      const progress = monthsKept && cache.progress()[scopeKey(scope)];
      if (!progress) return [];
      // Open-ended, for entries that are dated ahead.
      if (!progress.from) return [{ scope, month: thisMonth, onwards: true, rank: -2 }];
      const onScreen = (asked.get(scope.table) ?? []).map((month) => ({ scope, month, rank: -1 }));
      const recent = monthsEnding(thisMonth, monthsKept).map((month, index) => ({
        scope,
        month,
        rank: monthsKept - index,
      }));
      return [...onScreen, ...recent].filter(({ month }) => !holdsMonth(progress, month));
    });
    return jobs.sort((a, b) => a.rank - b.rank);
  }

  async function load({ scope, month, onwards }) {
    const range = { from: `${month}-01`, to: onwards ? undefined : `${month}-31` };
    let after;
    do {
      const limit = pageSize;
      const records = await remote.readDated(scope, { ...range, after, limit });
      // The scope may have been purged meanwhile, along with the pages before this one.
      if (!scopes().includes(scope)) return;
      cache.receive(scope.table, records);
      after = records.length === limit ? records.at(-1) : undefined;
      pageSize = Math.min(LARGEST_PAGE, pageSize * 2);
    } while (after);

    const key = scopeKey(scope);
    noteProgress(
      cache,
      key,
      onwards ? { from: month } : { months: [...cache.progress()[key].months, month] },
    );
    await cache.persist();
  }

  function stumble(error) {
    pageSize = Math.max(SMALLEST_PAGE, Math.floor(pageSize / 4));
    if (!link.isOnline()) return;
    if (error instanceof NoAnswer) link.check({ routine: true });
    rest.start(delayAfter(error instanceof NoAnswer ? 1 : 2), wake);
  }

  function wake() {
    for (const job of rest.isRunning() ? [] : wanted()) {
      const name = `${scopeKey(job.scope)}/${job.month}`;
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
    stop: rest.stop,
  };
}
