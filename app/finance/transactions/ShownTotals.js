import { budgetUse, describeComparison } from '@/domain/finance/budgets';
import { formatMoney } from '@/domain/money';
import { Row, StatTile } from '@/src/components';
import { useAgainstBudget, useRates } from '@/src/hooks/finance';
import { useLowOffice, useOffice } from '@/src/hooks/layout';
import { useShowDebts } from '../drillDown';
import { entriesIn, noteFor } from '../figures';
import { DebtTile } from '../toPay/DebtTile';

function budgetNote(comparison, base) {
  const { over, label } = budgetUse(comparison);
  return [
    `${label} ${over ? '' : 'of '}budget: ${describeComparison(comparison, base)}`,
    over ? 'danger' : undefined,
  ];
}

/** `sums` are of the entries in view. `owed` is everything unpaid, whatever the month and the filters. */
export function ShownTotals({
  sums: { total, paid },
  owed: { unpaid, overdue, complete },
  period,
  vessel,
  own,
  filtered,
}) {
  const { base } = useRates();
  const office = useOffice();
  const compact = useLowOffice() || !office;
  const showDebts = useShowDebts();
  const budget = useAgainstBudget(period.months, vessel?.id).total;
  const spentNote =
    budget.cents > 0 && !filtered && !own && period.span !== 'range'
      ? budgetNote(budget, base)
      : [entriesIn(total)];
  const howMany = overdue.count ? `${overdue.count} overdue` : entriesIn(unpaid);
  return (
    <Row gap={office ? 'md' : 'sm'}>
      <StatTile
        compact={compact}
        label="Spent"
        value={formatMoney(total.converted, base)}
        {...noteFor(total, ...spentNote)}
      />
      {office && (
        <StatTile
          compact={compact}
          label="Paid"
          value={formatMoney(paid.converted, base)}
          {...noteFor(paid, entriesIn(paid))}
        />
      )}
      <DebtTile
        compact={compact}
        tally={unpaid}
        own={own}
        complete={complete}
        note={`${howMany} · ${filtered ? 'unfiltered' : 'all months'}`}
        noteTone={overdue.count ? 'danger' : undefined}
        onPress={showDebts}
      />
    </Row>
  );
}
