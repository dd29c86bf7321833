import { z } from 'zod';
import { countedMonth, LANDING } from '../../domain/closing/months.js';
import { formatMonth } from '../../domain/dates.js';
import { rateBook } from '../../domain/finance/rates.js';
import { recapOf } from '../../domain/finance/recap.js';
import { namesFrom } from '../../domain/names.js';
import { readableBy } from '../../domain/policy.js';
import { NOT_YOUR_VESSEL } from '../../domain/refusal.js';
import { seesSpending, seesWages } from '../../domain/roles.js';
import { onVessel } from '../../domain/tables/access.js';
import { date, id, month, optional } from '../../domain/tables/fields.js';
import { kindsSeenBy } from '../../domain/tables/finance.js';
import { TABLES } from '../../domain/tables/index.js';
import { denyIf, memberCall } from '../common/callable.js';
import { recordsOf } from '../common/store.js';

// `today` is the caller's, so that what is overdue on their screen is overdue on paper.
const input = z.object({ month: month(), today: date(), vesselId: optional(id()) });

/** Reads a table with the queries that the user's own device makes, or with other `scopes`. */
function readerFor(user) {
  const { get, list } = recordsOf(user.orgId);
  return async (table, scopes = TABLES[table].reads(user)) => {
    const found = await Promise.all(
      scopes.map((scope) => (scope.id ? get(table, scope.id) : list(table, scope.where))),
    );
    const live = found.flat().filter((record) => record && !record.deletedAt);
    // Scopes may overlap.
    return [...new Map(live.filter(readableBy(user, table)).map((record) => [record.id, record])).values()];
  };
}

/** Those dated in the month and those that arrived late for an earlier one, less those that arrived late for this. */
async function entriesCountedIn(month, vessels, { closed = {} }, read) {
  const scopes = vessels.flatMap(({ id }) =>
    [
      [
        ['date', '>=', `${month}-01`],
        ['date', '<=', `${month}-31`],
      ],
      ...(closed[id]
        ? [[['closedIn', '==', month]], [['syncedAt', '>=', new Date(closed[id].at - LANDING)]]]
        : []),
    ].map((filters) => ({ where: [onVessel(id), ...filters] })),
  );
  const found = await read('expenses', scopes);
  return found.filter((entry) => countedMonth(entry, closed[entry.vesselId]) === month);
}

/** The month's recap, for one vessel or all that the caller runs, as `{ name, base64 }`. */
export const exportRecap = memberCall(
  { input, memory: '1GiB', concurrency: 2, timeoutSeconds: 120 },
  async ({ month, today, vesselId }, { user }) => {
    denyIf(!seesSpending(user) && 'Only a captain or manager can export a recap.');
    const read = readerFor(user);
    const reached = await read('vessels');
    const vessels = reached.filter((vessel) => !vesselId || vessel.id === vesselId);
    denyIf(vessels.length === 0 && NOT_YOUR_VESSEL);

    const [organisation] = await read('organisations');
    const [{ recapPdf }, entries, fxRates, categories, users, assignments, rosters] = await Promise.all([
      import('./recapPdf.js'),
      entriesCountedIn(month, vessels, organisation, read),
      read('fxRates'),
      read('categories'),
      read('users'),
      read('assignments'),
      read('rosters'),
    ]);

    const rates = rateBook(fxRates, organisation.baseCurrency);
    const title = `${vessels.length === 1 ? vessels[0].name : organisation.name} recap, ${formatMonth(month)}${seesWages(user) ? '' : ', without wages'}`;
    const nameOf = namesFrom({ vessels, categories, users, assignments, rosters });
    const pdf = await recapPdf(recapOf(entries, { month, rates, today, kinds: kindsSeenBy(user) }), {
      title,
      vessels,
      categories,
      rates,
      today,
      nameOf,
    });
    return { name: `${title}.pdf`, base64: pdf.toString('base64') };
  },
);
