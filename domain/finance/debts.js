// A debt is an entry with something still to pay.
import { addDays } from '../dates.js';
import { countedCopy } from '../records.js';
import { remembered } from '../remembered.js';
import { nameKey } from '../search.js';
import { authorName, authorOf, payeeOf } from './entries.js';
import { isOverdue, owedAmount } from './payments.js';
import { addTally, emptyTally, owedTally } from './totals.js';

/** A change that failed alters no debt, so such an entry is given as the server has it, with its mark. */
const debtsIn = remembered((group, claimsOnly) =>
  group.records
    .filter((record) => {
      const entry = countedCopy(record);
      return entry && owedAmount(entry) > 0 && (!claimsOnly || entry.ownPocket);
    })
    .map((record) =>
      record.accepted ? { ...record.accepted, sync: record.sync, accepted: record.accepted } : record,
    ),
);

const talliesIn = remembered((group, rates, today, claimsOnly) => {
  const debts = debtsIn(group, claimsOnly);
  const overdue = debts.filter((debt) => isOverdue(debt, today));
  return { unpaid: owedTally(debts, rates), overdue: owedTally(overdue, rates) };
});

/** The groups' `debts`, and tallies of what is `unpaid` and `overdue`. A claim is for money from one's own pocket. */
export function debtsOf(groups, { rates, today, claimsOnly }) {
  const [unpaid, overdue] = [emptyTally(), emptyTally()];
  for (const group of groups) {
    const tallies = talliesIn(group, rates, today, claimsOnly);
    addTally(unpaid, tallies.unpaid);
    addTally(overdue, tallies.overdue);
  }
  return { debts: [].concat(...groups.map((group) => debtsIn(group, claimsOnly))), unpaid, overdue };
}

const NO_DUE_DATE = '9999';
const compare = (a, b) => Number(a > b) - Number(a < b);

/** The longest overdue first. Those with no due date come last, oldest first. */
export const soonestDueFirst = (debts) =>
  [...debts].sort(
    (a, b) =>
      compare(a.dueDate ?? NO_DUE_DATE, b.dueDate ?? NO_DUE_DATE) ||
      compare(a.date, b.date) ||
      compare(a.id, b.id),
  );

/** Gives the function that words how soon a debt is due. */
export function urgencyOn(today) {
  const inAWeek = addDays(today, 7);
  return ({ dueDate }) => {
    if (!dueDate) return 'No due date';
    if (dueDate < today) return 'Overdue';
    return dueDate <= inAWeek ? 'Due within 7 days' : 'Due later';
  };
}

const personOwed = (debt) => (debt.ownPocket ? authorOf(debt) : debt.crewUserId);

/** Who is owed: whoever paid from their own pocket, the crew member of a wage, or the supplier. */
export function creditorName(debt, nameOf) {
  return debt.ownPocket ? authorName(debt, nameOf) : (payeeOf(debt, nameOf) ?? 'No supplier named');
}

export const creditorId = (debt) => personOwed(debt) ?? `supplier ${nameKey(debt.supplier)}`.trim();

/** For each supplier or person, in the order of their first debt: `{ id, name, isPerson, debts, owed, overdue }`. */
export function byCreditor(debts, { rates, today, nameOf }) {
  const owedTo = new Map();
  for (const debt of debts) {
    const id = creditorId(debt);
    if (owedTo.has(id)) owedTo.get(id).push(debt);
    else owedTo.set(id, [debt]);
  }
  return [...owedTo].map(([id, theirs]) => ({
    id,
    name: creditorName(theirs[0], nameOf),
    isPerson: Boolean(personOwed(theirs[0])),
    debts: theirs,
    owed: owedTally(theirs, rates),
    overdue: theirs.filter((debt) => isOverdue(debt, today)).length,
  }));
}
