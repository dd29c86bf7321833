import { addMonths, localDate, monthOf, monthsEnding } from '@/domain/dates';
import { scopesFor } from '@/domain/policy';
import { applyFields } from '@/domain/records';
import { TABLES } from '@/domain/tables';
import { holdsMonth, isReceived, noteProgress, scopeKey } from '@/src/offline/progress';
import { purgeDeparted } from '@/src/offline/purge';

/**
 * One thing to read of a scope, which may take many pages.
 *
 * @typedef {object} Listing
 * @property {object} scope
 * @property {string} key  The scope's.
 * @property {string} name  `changes`, a month, or `older`.
 * @property {{ since?, from?, before?, keptOnly? }} range  With none of these, it is the whole scope.
 * @property {number} rank  The lowest is read first.
 * @property {number} [epoch]  The vessel's counter, for a scope that records can leave.
 * @property {object} [progress]  The scope's, when the listing was planned.
 * @property {{ after, at, epoch, ids }} [begun]  Where its last page ended, and when its first was read.
 */

const NEVER = Date.UTC(2100, 0);
const LAST_DATE = '2099-12-31';
const [FIRST, THIS_MONTH, ON_SCREEN] = [-3, -2, -1];

/** What has changed since the cursor. A scope without one, or whose vessel's counter has moved, is listed whole. */
function changesIn({ table, relist }, { cursor, epoch: listedAt } = {}, cache) {
  const epoch = relist && (cache.get('vessels', relist.vesselId)?.[relist.counter] ?? 0);
  // A monthly table gets its past month by month, and old pulses mean nothing.
  const start = TABLES[table].monthsKept || table === 'pulses' ? NEVER : undefined;
  return {
    name: 'changes',
    range: { since: cursor && listedAt === epoch ? cursor : start },
    rank: FIRST,
    epoch,
  };
}

/** This month, then those that a screen asks for, the other recent ones, and the records that are kept however old. */
function pastOf(scope, progress, { thisMonth, asked }) {
  const { monthsKept, keptWhile } = TABLES[scope.table];
  if (!monthsKept || !progress?.cursor) return [];
  const older = (range) => (progress.older ? [] : [{ name: 'older', range, rank: monthsKept }]);
  if (scope.fetchedWhole) return older({ before: LAST_DATE });
  // Open-ended, for entries that are dated ahead.
  if (!progress.from) return [{ name: thisMonth, range: { from: `${thisMonth}-01` }, rank: THIS_MONTH }];

  const recent = monthsEnding(thisMonth, monthsKept).reverse();
  const months = [...new Set([...asked, ...recent])]
    .filter((month) => !holdsMonth(progress, month))
    .map((month) => ({
      name: month,
      range: { from: `${month}-01`, before: `${addMonths(month, 1)}-01` },
      rank: asked.includes(month) ? ON_SCREEN : recent.indexOf(month),
    }));
  return keptWhile ? [...months, ...older({ before: `${recent.at(-1)}-01`, keptOnly: true })] : months;
}

/** Each scope's changes, and all of its past that the device still lacks. `asked` maps tables to months. */
export function listingsFor({ cache, clock }, asked) {
  const thisMonth = monthOf(localDate(clock.now()));
  const hasCounters = isReceived(cache, 'vessels');
  return scopesFor(cache.user())
    .filter((scope) => hasCounters || !scope.relist)
    .flatMap((scope) => {
      const key = scopeKey(scope);
      const progress = cache.progress()[key];
      const past = pastOf(scope, progress, { thisMonth, asked: asked.get(scope.table) ?? [] });
      return [changesIn(scope, progress, cache), ...past].map(({ name, range, rank, epoch }) => {
        const begun = progress?.begun?.[name];
        return {
          name,
          range,
          rank,
          epoch,
          scope,
          key,
          progress,
          begun: begun?.epoch === epoch ? begun : undefined,
        };
      });
    })
    .sort((a, b) => a.rank - b.rank);
}

export const isOfChanges = ({ name }) => name === 'changes';

/** What to ask the server for a listing's next page. */
export const readOf = ({ scope: { table, id, where }, range, begun }) => ({
  table,
  id,
  where,
  ...range,
  after: begun?.after,
});

function progressWhenWhole({ name, range, epoch }, at, { months = [] } = {}) {
  if (name === 'changes') return { cursor: at, epoch };
  if (name === 'older') return { older: true };
  return range.before ? { months: [...months, name] } : { from: name, months };
}

/** Notes how far a page that was read `at` that time took its listing. True if that showed records to have left. */
export function notePage(cache, { listing, records, after }, at) {
  const { scope, key, name, range, epoch, begun = { at, epoch } } = listing;
  const progress = cache.progress()[key];
  const ids =
    scope.relist && !range.since ? [...(begun.ids ?? []), ...records.map(({ id }) => id)] : undefined;
  noteProgress(cache, key, {
    begun: applyFields(progress?.begun, { [name]: after ? { ...begun, after, ids } : null }),
    ...(!after && progressWhenWhole(listing, begun.at, progress)),
  });
  return Boolean(ids && !after) && purgeDeparted(cache, scope, { ids, at: begun.at });
}
