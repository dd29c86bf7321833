import { countedMonth, LANDING } from '../../domain/closing/months.js';
import { isInPeriod } from '../../domain/finance/periods.js';
import { rateBook } from '../../domain/finance/rates.js';
import { NAMED_TABLES, namesFrom } from '../../domain/names.js';
import { readableBy } from '../../domain/policy.js';
import { NOT_YOUR_VESSEL } from '../../domain/refusal.js';
import { seesWages } from '../../domain/roles.js';
import { onVessel } from '../../domain/tables/access.js';
import { TABLES } from '../../domain/tables/index.js';
import { denyIf } from '../common/callable.js';
import { recordsOf } from '../common/store.js';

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

/** What is dated in the months, and what may have arrived late: taken by their closes, or stored since the last. */
function scopesOf(months, vesselId, closed) {
  const dated = [
    ['date', '>=', `${months[0]}-01`],
    ['date', '<=', `${months.at(-1)}-31`],
  ];
  const late = closed
    ? [...months.map((month) => ['closedIn', '==', month]), ['syncedAt', '>=', new Date(closed.at - LANDING)]]
    : [];
  return [dated, ...late.map((filter) => [filter])].map((filters) => ({
    where: [onVessel(vesselId), ...filters],
  }));
}

/** The `entries` that count in a period, on one vessel or all of the user's, with what it takes to name and value them. */
export async function readPeriod(user, vesselId, period) {
  const read = readerFor(user);
  const tables = [...NAMED_TABLES, 'organisations', 'fxRates'];
  const records = Object.fromEntries(
    await Promise.all(tables.map(async (table) => [table, await read(table)])),
  );
  const vessels = records.vessels.filter((vessel) => !vesselId || vessel.id === vesselId);
  denyIf(vessels.length === 0 && NOT_YOUR_VESSEL);

  const [{ name, baseCurrency, closed = {} }] = records.organisations;
  const found = await read(
    'expenses',
    vessels.flatMap(({ id }) => scopesOf(period.months, id, closed[id])),
  );
  return {
    entries: found.filter((entry) => isInPeriod(entry, period, countedMonth(entry, closed[entry.vesselId]))),
    vessels,
    categories: records.categories,
    rates: rateBook(records.fxRates, baseCurrency),
    nameOf: namesFrom(records),
    titleFor: (what) =>
      `${vessels.length === 1 ? vessels[0].name : name} ${what}, ${period.label}${seesWages(user) ? '' : ', without wages'}`,
  };
}
