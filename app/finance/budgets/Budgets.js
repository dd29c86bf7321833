import { useState } from 'react';
import { addMonths, formatMonth } from '@/domain/dates';
import { emptyComparison, sumOfComparisons } from '@/domain/finance/budgets';
import { withSubtotals } from '@/domain/finance/departments';
import { periodOf } from '@/domain/finance/periods';
import { isManager } from '@/domain/roles';
import { Button, Notice, PageBody, Row, Text, showToast } from '@/src/components';
import {
  useAgainstBudget,
  useBudgets,
  useDepartments,
  useFinanceActions,
  useRates,
} from '@/src/hooks/finance';
import { useOffice } from '@/src/hooks/layout';
import { useParams } from '@/src/hooks/navigation';
import { useUser } from '@/src/hooks/records';
import { useVesselScope } from '@/src/hooks/vessels';
import { useShowEntries } from '../drillDown';
import { MissingMonths, PeriodStepper } from '../period';
import { BudgetForm } from './BudgetForm';
import { BudgetRows } from './BudgetRows';
import { BudgetSummary } from './BudgetSummary';
import { useBudgetCategories } from './useBudgetCategories';

function NoBudgets({ vessel, month }) {
  const manager = isManager(useUser());
  const { base } = useRates();
  const { setBudgets } = useFinanceActions();
  const previous = addMonths(month, -1);
  const earlier = useBudgets([previous], vessel?.id);
  async function copy() {
    await setBudgets(
      earlier.map(({ vesselId, categoryId, cents }) => ({
        vesselId,
        categoryId,
        cents,
        month,
        baseCurrency: base,
      })),
    );
    showToast('Budgets saved');
  }
  return (
    <Notice
      tone="accent"
      action={
        manager &&
        earlier.length > 0 && (
          <Button kind="quiet" label={`Copy ${formatMonth(previous, 'MMMM')}’s`} onPress={copy} />
        )
      }
    >
      No budgets in {base} for {formatMonth(month)}.{!manager && ' A manager sets them.'}
    </Notice>
  );
}

const subtotal = (rows) => ({
  month: sumOfComparisons(rows.map(({ month }) => month)),
  year: sumOfComparisons(rows.map(({ year }) => year)),
});

export function Budgets({ vessel, period }) {
  const office = useOffice();
  const manager = isManager(useUser());
  const { vessels, select } = useVesselScope();
  const departments = useDepartments();
  const showEntries = useShowEntries();
  const [, setParams] = useParams();
  const [categoryId, setCategoryId] = useState();
  const month = useAgainstBudget(period.months, vessel?.id);
  const year = useAgainstBudget(periodOf(period.month, 'year').months, vessel?.id);
  const categories = useBudgetCategories((id) => year.byCategory.has(id));

  const by = vessel ? 'byCategory' : 'byVessel';
  const rowOf = ({ id, name }) => ({
    id,
    name,
    month: month[by].get(id) ?? emptyComparison(),
    year: year[by].get(id) ?? emptyComparison(),
  });
  const rows = vessel
    ? withSubtotals(categories.map(rowOf), departments, subtotal)
    : vessels.filter(({ id, archived }) => !archived || year.byVessel.has(id)).map(rowOf);

  function open({ id, isDepartment }) {
    if (!vessel) select(id);
    else if (manager && !isDepartment) setCategoryId(id);
    else showEntries({ [isDepartment ? 'department' : 'category']: id, span: undefined });
  }
  const hint = (
    <Text tone="secondary" grow={office}>
      {vessel
        ? `Choose a category to ${manager ? 'set its budget' : 'see its entries'}.`
        : 'Choose a vessel for its budgets by category.'}
    </Text>
  );

  return (
    <PageBody>
      <Row between wrap>
        {office ? hint : <PeriodStepper />}
        {manager && (
          <Button label="Plan the year" icon="grid-outline" onPress={() => setParams({ tab: 'plan' })} />
        )}
      </Row>
      <MissingMonths months={year.missing} />
      {month.total.cents === 0 && <NoBudgets vessel={vessel} month={period.month} />}
      <BudgetSummary vessel={vessel} period={period} month={month.total} year={year.total} />
      {!office && hint}
      <BudgetRows subject={vessel ? 'Category' : 'Vessel'} rows={rows} onPress={open} />
      {vessel && categoryId && (
        <BudgetForm
          vessel={vessel}
          month={period.month}
          categoryId={categoryId}
          onClose={() => setCategoryId(undefined)}
        />
      )}
    </PageBody>
  );
}
