import { useHoldings } from '@/app/finance/cash/holdings';
import { formatMonth } from '@/domain/dates';
import { creditorId } from '@/domain/finance/debts';
import { describeTally, owedTally } from '@/domain/finance/totals';
import { formatMoney } from '@/domain/money';
import { useMonthsNotApproved } from '@/src/hooks/crew';
import { useDebts, useRates } from '@/src/hooks/finance';

/** What a person holds or is still owed, and which of their months are not approved, in words for whoever sees them off. */
export function useLooseEnds(userId) {
  const money = useDebts();
  const hours = useMonthsNotApproved(userId);
  const owed = owedTally(
    money.debts.filter((debt) => creditorId(debt) === userId),
    useRates(),
  );
  const { ledgers } = useHoldings(userId);
  const months = hours.months.map((month) => formatMonth(month)).join(', ');
  return [
    ...ledgers.map(
      ({ account, balance }) =>
        `They still hold ${account.name}, with ${formatMoney(balance.cents, account.currency)}. Count it and hand it over.`,
    ),
    owed.count
      ? `Still owed to them: ${describeTally(owed, ' and ')}.`
      : money.complete && 'Nothing is owed to them.',
    months ? `Hours not approved: ${months}.` : hours.complete && 'No recent hours await approval.',
    !(money.complete && hours.complete) && 'This device does not yet have all their entries and hours.',
  ]
    .filter(Boolean)
    .join('\n');
}
