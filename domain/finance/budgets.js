import { formatMoney, sumOf } from '../money.js';
import { addTally, emptyTally, sumOfTallies, talliesOf } from './totals.js';

/** The `cents` of some budgets, the tally of what is `spent` against them, and that of what is `unbudgeted`. */
export const emptyComparison = () => ({ cents: 0, spent: emptyTally(), unbudgeted: emptyTally() });

export const sumOfComparisons = (comparisons) => ({
  cents: sumOf(comparisons.map(({ cents }) => cents)),
  spent: sumOfTallies(comparisons.map(({ spent }) => spent)),
  unbudgeted: sumOfTallies(comparisons.map(({ unbudgeted }) => unbudgeted)),
});

function comparisonAt(comparisons, key) {
  if (!comparisons.has(key)) comparisons.set(key, emptyComparison());
  return comparisons.get(key);
}

/**
 * Budgets against actual: a `total`, and Maps of comparisons. Only spending that has a budget for its vessel, month
 * and category is compared, so a vessel with no budget does not put the fleet's over.
 */
export function againstBudget(budgets, groups, rates) {
  const [byVessel, byCategory, byMonth] = [new Map(), new Map(), new Map()];
  const comparisonsOf = ({ vesselId, month }) => [
    comparisonAt(byVessel, vesselId),
    comparisonAt(byMonth, month),
  ];
  const keyOf = ({ vesselId, month }, categoryId) => `${vesselId} ${month} ${categoryId}`;

  const applying = budgets.filter((budget) => budget.baseCurrency === rates.base);
  const covered = new Set(applying.map((budget) => keyOf(budget, budget.categoryId)));
  for (const budget of applying) {
    for (const comparison of [...comparisonsOf(budget), comparisonAt(byCategory, budget.categoryId)])
      comparison.cents += budget.cents;
  }
  for (const group of groups) {
    const sums = { spent: emptyTally(), unbudgeted: emptyTally() };
    for (const [categoryId, tally] of talliesOf(group, rates).byCategory) {
      const side = covered.has(keyOf(group, categoryId)) ? 'spent' : 'unbudgeted';
      addTally(comparisonAt(byCategory, categoryId)[side], tally);
      addTally(sums[side], tally);
    }
    for (const comparison of comparisonsOf(group)) {
      addTally(comparison.spent, sums.spent);
      addTally(comparison.unbudgeted, sums.unbudgeted);
    }
  }
  return { total: sumOfComparisons([...byMonth.values()]), byVessel, byCategory, byMonth };
}

/** What remains of a comparison's budgets. It is negative if they are overspent. */
export const leftOf = ({ cents, spent }) => cents - spent.converted;

/** The two amounts that a budget's percentage compares. */
export const describeComparison = ({ cents, spent }, currency) =>
  `${formatMoney(spent.converted, currency)} of ${formatMoney(cents, currency)}`;

export function budgetUse({ cents, spent }) {
  const over = spent.converted > cents;
  const percent = Math.max(0, (spent.converted * 100) / cents);
  return {
    share: percent / 100,
    over,
    label: over ? `${Math.ceil(percent - 100)}% over` : `${Math.floor(percent)}%`,
  };
}
