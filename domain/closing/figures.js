// One vessel's month as it stood at its end. The close and the owner's report both take their figures from here.
import { accountsById, balanceOf } from '../cash/balances.js';
import { movementsOf } from '../cash/movements.js';
import { againstBudget } from '../finance/budgets.js';
import { owedAmount } from '../finance/payments.js';
import { periodOf } from '../finance/periods.js';
import { describeGaps, distinctGaps, ratesIn } from '../finance/rates.js';
import { exchangeTally, owedTally, spendingOf, taxTally } from '../finance/totals.js';
import { convertCents } from '../money.js';
import { NOT_AVAILABLE, refuseIf } from '../refusal.js';
import { onVessel } from '../tables/access.js';
import { countedMonth, isClosed } from './months.js';

const OF_VESSEL = ['expenses', 'transfers', 'moneyAccounts', 'charters', 'budgets', 'closes'];
const OF_FLEET = ['fxRates', 'categories'];

/** The `vessel`, the `organisation`, and by table all the records that her figures rest on. */
export async function readBooks({ user, get, list }, vesselId) {
  const [vessel, organisation, ...lists] = await Promise.all([
    get('vessels', vesselId),
    get('organisations', user.orgId),
    ...OF_VESSEL.map((table) => list(table, [onVessel(vesselId)])),
    ...OF_FLEET.map((table) => list(table, [])),
  ]);
  refuseIf(!vessel && NOT_AVAILABLE);
  const tables = [...OF_VESSEL, ...OF_FLEET].map((table, index) => [
    table,
    lists[index].filter(({ deletedAt }) => !deletedAt),
  ]);
  // The server's copies are never behind a close, so only their stamps count.
  const closed = organisation.closed?.[vesselId] && { month: organisation.closed[vesselId].month };
  return { ...Object.fromEntries(tables), vessel, organisation, closed };
}

const withPayments = (entry, stays) =>
  entry.payments
    ? {
        ...entry,
        payments: Object.fromEntries(Object.entries(entry.payments).filter(([, each]) => stays(each))),
      }
    : entry;

function balancesAt(month, { moneyAccounts, expenses, transfers, closed }, rates) {
  const accounts = accountsById(moneyAccounts);
  const movements = [...expenses, ...transfers]
    .flatMap((record) => movementsOf(record, accounts, rates))
    .filter((movement) => countedMonth(movement, closed) <= month);
  return moneyAccounts
    .filter(({ openedOn }) => openedOn <= `${month}-31`)
    .sort((a, b) => a.name.localeCompare(b.name))
    .map((account) => {
      const { id, name, kind, currency, archived = false } = account;
      const { at, ...stored } = account.closed ?? {};
      const from = { ...account, closed: stored.month <= month ? stored : undefined };
      const its = movements.filter(({ accountId }) => accountId === id);
      return { id, name, kind, currency, archived, ...balanceOf(from, its) };
    });
}

/** The year's budgets in the currency of `rates`, with the `gaps` for which some were left out. */
function budgetsIn(budgets, rates) {
  const rateOf = ({ month, baseCurrency }) => rates.rateFor(month, baseCurrency);
  return {
    budgets: budgets.filter(rateOf).map((budget) => ({
      ...budget,
      baseCurrency: rates.base,
      cents: convertCents(budget.cents, rateOf(budget)),
    })),
    gaps: budgets
      .filter((each) => !rateOf(each))
      .map(({ month, baseCurrency }) => ({ month, currency: baseCurrency })),
  };
}

/** What the fleet may change later, and so what a close keeps a copy of. */
function settingsFor({ organisation, categories, budgets, charters }, month) {
  const base = organisation.baseCurrency;
  const { months } = periodOf(month, 'year');
  return {
    base,
    categories: categories.map(({ id, name, code = '', department = '' }) => ({
      id,
      name,
      code,
      department,
    })),
    charters: charters.map(({ id, guest }) => ({ id, guest })),
    budgets: budgets
      .filter((budget) => budget.baseCurrency === base && months.includes(budget.month))
      .map((budget) => ({ month: budget.month, categoryId: budget.categoryId, cents: budget.cents })),
  };
}

/**
 * The month's figures, in any of the main currencies. For a closed month, `settings` must be the copy that its close
 * kept in the table `closeSettings`. `ratesUsed` names each rate that they rest on, as "month currency".
 */
export function monthFigures(
  books,
  month,
  { settings = settingsFor(books, month), currency = settings.base } = {},
) {
  const { vessel, closed } = books;
  const used = new Set();
  const book = ratesIn(currency, books.fxRates, settings.base, books.organisation.baseCurrency);
  const rates = { ...book, rateFor: (...key) => used.add(key.join(' ')) && book.rateFor(...key) };
  const close = books.closes.find((each) => each.month === month);

  const monthOfRecord = (record) => countedMonth(record, closed);
  const soFar = books.expenses
    .filter((entry) => monthOfRecord(entry) <= month)
    .map((entry) => withPayments(entry, (payment) => monthOfRecord(payment) <= month))
    .sort((a, b) => a.date.localeCompare(b.date) || a.id.localeCompare(b.id));
  const groups = periodOf(month, 'year').months.map((each) => ({
    vesselId: vessel.id,
    month: each,
    records: soFar.filter((entry) => monthOfRecord(entry) === each),
  }));
  const entries = groups.at(-1).records;
  const debts = soFar.filter((entry) => owedAmount(entry) > 0);
  const planned = budgetsIn(
    settings.budgets.map((budget) => ({ ...budget, vesselId: vessel.id, baseCurrency: settings.base })),
    rates,
  );

  const spending = spendingOf(groups.slice(-1), rates);
  const year = spendingOf(groups, rates);
  const unpaid = owedTally(debts, rates);
  // A deposit's difference is known only once its bill is in the books.
  const exchange = exchangeTally(soFar, rates, (entry, payment) =>
    [entry, payment].map(monthOfRecord).includes(month),
  );
  const balances = close?.balances ?? balancesAt(month, books, rates);
  const lacking = [year.total, spending.chartered, unpaid, exchange, planned, ...balances];
  return {
    vessel,
    month,
    isClosed: isClosed(month, closed),
    close,
    settings,
    rates,
    entries,
    debts,
    spending,
    year,
    budget: againstBudget(
      planned.budgets.filter((budget) => budget.month === month),
      groups.slice(-1),
      rates,
    ),
    yearBudget: againstBudget(planned.budgets, groups, rates),
    unpaid,
    exchange,
    tax: taxTally(entries, rates),
    balances,
    gaps: distinctGaps(lacking.flatMap(({ gaps }) => gaps)),
    ratesUsed: [...used].sort(),
  };
}

/** Why a month's `figures` cannot be given in the currency that was asked for, if so. */
export function currencyRefusal({ gaps, rates, settings: { base } }, { baseCurrency }) {
  const currency = rates.base === baseCurrency ? base : rates.base;
  const lacking = gaps
    .filter(({ month }) => !rates.rateFor(month, base))
    .map(({ month }) => ({ month, currency }));
  const remedy = [base, rates.base].includes(baseCurrency) ? 'Have it set under Rates, or choose' : 'Choose';
  return lacking.length > 0 && `${describeGaps(distinctGaps(lacking))}. ${remedy} ${base}.`;
}
