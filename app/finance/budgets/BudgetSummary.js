import { formatMonth } from '@/domain/dates';
import { emptyComparison } from '@/domain/finance/budgets';
import { periodOf } from '@/domain/finance/periods';
import { RATE_MISSING } from '@/domain/finance/rates';
import { formatMoney } from '@/domain/money';
import { Column, Grid, Row, StatTile, Text } from '@/src/components';
import { useAgainstBudget, useRates } from '@/src/hooks/finance';
import { useOffice } from '@/src/hooks/layout';
import { useParams } from '@/src/hooks/navigation';
import { noteFor } from '../figures';
import { MonthBars } from '../MonthBars';

function Tiles({ label, comparison }) {
  const { base } = useRates();
  const { cents, spent } = comparison;
  const left = cents - spent.converted;
  return (
    <Row gap={useOffice() ? 'md' : 'sm'} style={{ flexGrow: 1 }}>
      <StatTile
        label={label}
        value={formatMoney(cents, base)}
        {...noteFor(spent, `${formatMoney(spent.converted, base)} of it spent`)}
      />
      <StatTile
        label={left < 0 ? 'Over by' : 'Left'}
        value={formatMoney(Math.abs(left), base)}
        tone={left < 0 ? 'danger' : undefined}
        {...noteFor(spent, 'In budgeted categories')}
      />
    </Row>
  );
}

/** The comparisons for a `month` and its `year` so far as amounts, and each month of that year as a bar. */
export function BudgetSummary({ vessel, period, month, year }) {
  const office = useOffice();
  const [, setParams] = useParams();
  const { months, label } = periodOf(period.month, 'calendar');
  const { total, byMonth } = useAgainstBudget(months, vessel?.id);
  if (total.cents === 0) return null;

  const bars = months.map((each) => {
    const { cents: budget, spent } = byMonth.get(each) ?? emptyComparison();
    const doubt = spent.gaps.length > 0 && RATE_MISSING;
    return { month: each, cents: spent.converted, budget, doubt, chosen: each === period.month };
  });
  return (
    <Grid min={420} most={2}>
      <Column gap={office ? 'md' : 'sm'} style={{ flexGrow: 1 }}>
        <Tiles label={`${formatMonth(period.month, 'MMM')} budget`} comparison={month} />
        <Tiles label="Year’s budget so far" comparison={year} />
      </Column>
      <MonthBars
        title={`Spent in ${label}`}
        aside={<Text variant="small">A line is the budget; red is over it</Text>}
        bars={bars}
        onPress={(chosen) => setParams({ month: chosen })}
      />
    </Grid>
  );
}
