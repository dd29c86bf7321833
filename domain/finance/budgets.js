import { formatMoney } from '../money.js';
import { addTally, categoryTallies, emptyTally } from './totals.js';

function addTo(comparisons, key, budget, spent) {
  if (!comparisons.has(key)) comparisons.set(key, { cents: 0, spent: emptyTally() });
  comparisons.get(key).cents += budget.cents;
  if (spent) addTally(comparisons.get(key).spent, spent);
}

/**
 * Budgets against actual, as `{ cents, spent }`. Only spending that has a budget for its vessel, month and
 * category is compared, so a vessel with no budget does not put the fleet's over.
 */
export function againstBudget(budgets, groups, rates) {
  const groupAt = new Map(groups.map((group) => [`${group.vesselId} ${group.month}`, group]));
  const [whole, byVessel, byCategory] = [new Map(), new Map(), new Map()];
  for (const budget of budgets) {
    if (budget.baseCurrency !== rates.base) continue;
    const group = groupAt.get(`${budget.vesselId} ${budget.month}`);
    const spent = group && categoryTallies(group, rates).get(budget.categoryId);
    addTo(whole, 'total', budget, spent);
    addTo(byVessel, budget.vesselId, budget, spent);
    addTo(byCategory, budget.categoryId, budget, spent);
  }
  return { total: whole.get('total'), byVessel, byCategory };
}

/** The part of one month's tally that its comparison, if it has one, does not cover. */
export function unbudgeted(spent = emptyTally(), comparison) {
  const covered = comparison?.spent ?? emptyTally();
  return {
    count: spent.count - covered.count,
    converted: spent.converted - covered.converted,
    gaps: spent.gaps.filter(({ currency }) => spent.counts[currency] > covered.counts[currency]),
  };
}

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
