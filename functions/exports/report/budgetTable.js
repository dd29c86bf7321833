import { formatMonth } from '../../../domain/dates.js';
import { emptyComparison, leftOf } from '../../../domain/finance/budgets.js';
import { departmentsOf, withSubtotals } from '../../../domain/finance/departments.js';
import { formatMoney, sumOf } from '../../../domain/money.js';
import { inBold, INK, small, table } from './parts.js';

const MOST_ON_FIRST_PAGE = 7;
const ONLY_BUDGETED = '“Left” counts only the spending that had a budget for its category and month.';

// A row's `amounts` are the month's spending, its budget and what is left of that, and then the same for the year.
const added = (rows) => ({
  amounts: [0, 1, 2, 3, 4, 5].map((index) => sumOf(rows.map(({ amounts }) => amounts[index]))),
});

function categoryRows({ spending, budget, year, yearBudget, settings }, nameOf) {
  const codes = new Map(settings.categories.map(({ id, code }) => [id, code]));
  return [...yearBudget.byCategory.keys()]
    .map((id) => ({
      id,
      name: [codes.get(id), nameOf('categories', id)].filter(Boolean).join(' '),
      amounts: [
        [spending, budget],
        [year, yearBudget],
      ].flatMap(([spent, planned]) => {
        const comparison = planned.byCategory.get(id) ?? emptyComparison();
        return [spent.byCategory.get(id)?.converted ?? 0, comparison.cents, leftOf(comparison)];
      }),
    }))
    .sort((a, b) => a.name.localeCompare(b.name));
}

function budgetTable(title, rows, all, { month, yearBudget }) {
  const hasBudgets = yearBudget.total.cents > 0;
  const compared = (spent, planned, left) =>
    [
      formatMoney(spent),
      { text: planned ? formatMoney(planned) : '–', color: INK.grey },
      planned ? { text: formatMoney(left), color: left < 0 ? INK.red : INK.green } : '–',
    ].slice(0, hasBudgets ? 3 : 1);
  function cellsOf({ name, amounts, isDepartment, inDepartment }) {
    const cells = [
      { text: name, marginLeft: inDepartment ? 8 : 0 },
      ...compared(...amounts.slice(0, 3)),
      ...compared(...amounts.slice(3)),
    ];
    return isDepartment ? inBold(cells) : cells;
  }
  const heads = [formatMonth(month, 'MMMM'), 'Year so far'].flatMap((span) =>
    hasBudgets ? [span, 'Budget', 'Left'] : span,
  );
  const compares = table({
    heads: [title, ...heads],
    widths: ['*', ...heads.map(() => (hasBudgets ? 57 : 90))],
    rows: [...rows, { name: 'Total', isDepartment: true, ...added(all) }].map(cellsOf),
  });
  const isPartial = hasBudgets && yearBudget.total.unbudgeted.count > 0;
  return isPartial ? { stack: [compares, small(ONLY_BUDGETED, { marginTop: 4 })] } : compares;
}

/** For the first page: each department or, in a fleet that has none, the largest categories. */
export function summaryTable(figures, nameOf) {
  const all = categoryRows(figures, nameOf);
  const departments = withSubtotals(all, departmentsOf(figures.settings.categories), added).filter(
    (row) => row.isDepartment,
  );
  const rows = (departments.length ? departments : all)
    .map(({ name, amounts }) => ({ name, amounts }))
    .sort((a, b) => b.amounts[3] - a.amounts[3]);
  const others =
    rows.length > MOST_ON_FIRST_PAGE
      ? [{ name: 'All others', ...added(rows.splice(MOST_ON_FIRST_PAGE - 1)) }]
      : [];
  return budgetTable(
    `${departments.length ? 'Department' : 'Category'}, ${figures.rates.base}`,
    [...rows, ...others],
    all,
    figures,
  );
}

export function categoryTable(figures, nameOf) {
  const all = categoryRows(figures, nameOf);
  const rows = withSubtotals(all, departmentsOf(figures.settings.categories), added);
  return budgetTable(`Category, ${figures.rates.base}`, rows, all, figures);
}
