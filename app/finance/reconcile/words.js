import { describeRow } from '@/domain/cash/cashBookWords';
import { formatDate } from '@/domain/dates';
import { formatMoney } from '@/domain/money';
import { planMatch } from '@/domain/reconciling/match';

export const reconcileLink = ({ id }) => `/reconcile?account=${id}`;

export const lineTitle = ({ description }) => description || 'No description';

export const signedMoney = (cents, currency) =>
  cents === undefined ? undefined : `${cents > 0 ? '+' : ''}${formatMoney(cents, currency)}`;

/** A movement as the `{ title, subtitle, value }` of a row. */
export function movementRow(movement, currency, nameOf) {
  const { title, details } = describeRow(movement, nameOf);
  const about = [formatDate(movement.date, 'D MMM'), details, movement.isUnplaced && 'names no account'];
  return { title, subtitle: about.filter(Boolean).join(' · '), value: signedMoney(movement.cents, currency) };
}

/** What matching these would do besides, as `{ words }`, or the `fault` that stops it. */
export function outcomeOf(line, movements) {
  const plan = planMatch(line, movements);
  const money = (cents) => formatMoney(Math.abs(cents), line.currency);
  if (plan.rest !== 0) {
    return movements.some(({ entry }) => entry)
      ? {
          words: `The other ${money(plan.rest)} is logged as ${plan.rest < 0 ? 'a tip or difference' : 'a refund'}.`,
        }
      : { fault: `${money(plan.rest)} apart` };
  }
  const charges = plan.movements.filter(
    ({ cents }, index) => movements[index].estimated || cents !== movements[index].cents,
  );
  return charges.length > 0
    ? { words: `Charged ${charges.map(({ cents }) => money(cents)).join(' and ')}.` }
    : {};
}
