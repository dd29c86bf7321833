import { countOf } from '@/domain/describe';
import { budgetUse } from '@/domain/finance/budgets';
import { formatMoney } from '@/domain/money';
import { isCrew } from '@/domain/roles';
import { Row, StatTile } from '@/src/components';
import { useAgainstBudget, useRates } from '@/src/hooks/finance';
import { useOffice } from '@/src/hooks/layout';
import { useParams } from '@/src/hooks/navigation';
import { useUser } from '@/src/hooks/records';
import { noteFor } from '../figures';

const entriesIn = (tally) => countOf(tally.count, 'entry', 'entries');

function budgetNote(comparison) {
  const { over, label } = budgetUse(comparison);
  return over ? [`${label} budget`, 'danger'] : [`${label} of budget`];
}

export function ShownTotals({ sums: { total, paid, unpaid, overdue }, period, vessel, filtered }) {
  const { base } = useRates();
  const office = useOffice();
  const crew = isCrew(useUser());
  const [, setParams] = useParams();
  const budget = useAgainstBudget(period.months, vessel?.id).total;
  const spentNote = budget && !filtered ? budgetNote(budget) : [entriesIn(total)];
  const unpaidNote = overdue ? [`${overdue} overdue`, 'danger'] : [entriesIn(unpaid)];
  return (
    <Row gap={office ? 'md' : 'sm'}>
      <StatTile label="Spent" value={formatMoney(total.converted, base)} {...noteFor(total, ...spentNote)} />
      {office && (
        <StatTile
          label="Paid"
          value={formatMoney(paid.converted, base)}
          {...noteFor(paid, entriesIn(paid))}
        />
      )}
      <StatTile
        label={crew ? 'Owed to you' : 'Unpaid'}
        value={formatMoney(unpaid.converted, base)}
        {...noteFor(unpaid, ...unpaidNote)}
        onPress={() => setParams({ payment: 'owed' })}
      />
    </Row>
  );
}
