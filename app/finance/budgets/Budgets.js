import { useState } from 'react';
import { addMonths, formatMonth } from '@/domain/dates';
import { formatMoney } from '@/domain/money';
import { isManager, seesWages } from '@/domain/roles';
import { WAGES_CATEGORY } from '@/domain/tables/finance';
import { Button, Notice, Row, StatTile, Text } from '@/src/components';
import { useAgainstBudget, useBudgets, useFinanceActions, useRates, useSpending } from '@/src/hooks/finance';
import { useOffice } from '@/src/hooks/layout';
import { useUser } from '@/src/hooks/records';
import { useVesselScope } from '@/src/hooks/vessels';
import { useCategoryOptions } from '../categories';
import { noteFor } from '../figures';
import { MissingMonths, PeriodStepper } from '../period';
import { BudgetForm } from './BudgetForm';
import { BudgetRows } from './BudgetRows';

function BudgetTiles({ comparison: { cents, spent } }) {
  const { base } = useRates();
  const left = cents - spent.converted;
  return (
    <Row gap={useOffice() ? 'md' : 'sm'}>
      <StatTile
        label="Budget"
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

function NoBudgets({ vessel, month }) {
  const manager = isManager(useUser());
  const { base } = useRates();
  const { setBudgets } = useFinanceActions();
  const previous = addMonths(month, -1);
  const earlier = useBudgets([previous], vessel?.id);
  const copy = () =>
    setBudgets(
      earlier.map(({ vesselId, categoryId, baseCurrency, cents }) => ({
        vesselId,
        categoryId,
        baseCurrency,
        cents,
        month,
      })),
    );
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

export function Budgets({ vessel, period }) {
  const office = useOffice();
  const user = useUser();
  const { vessels, select } = useVesselScope();
  const [categoryId, setCategoryId] = useState();
  const spending = useSpending(period.months, vessel?.id);
  const budgets = useAgainstBudget(period.months, vessel?.id);
  const categories = useCategoryOptions(
    ({ id }) => spending.byCategory.has(id) || budgets.byCategory.has(id),
  );

  const by = vessel ? 'byCategory' : 'byVessel';
  const subjects = vessel ? categories.map(({ value, label }) => ({ id: value, name: label })) : vessels;
  // These have a row only if it holds a figure.
  const isOptional = ({ id, archived }) => archived || (id === WAGES_CATEGORY && !seesWages(user));
  const hasFigure = ({ id }) => spending[by].has(id) || budgets[by].has(id);
  const rows = subjects
    .filter((subject) => !isOptional(subject) || hasFigure(subject))
    .map(({ id, name }) => ({
      id,
      name,
      spent: spending[by].get(id),
      budget: budgets[by].get(id),
    }));
  const open = vessel ? isManager(user) && setCategoryId : select;

  return (
    <>
      <BudgetRows
        subject={vessel ? 'Category' : 'Vessel'}
        rows={rows}
        onPress={open ? ({ id }) => open(id) : undefined}
        header={
          <>
            {!office && <PeriodStepper />}
            <MissingMonths months={spending.missing} />
            {budgets.total ? (
              <BudgetTiles comparison={budgets.total} />
            ) : (
              <NoBudgets vessel={vessel} month={period.month} />
            )}
            {open && (
              <Text tone="secondary">
                {vessel
                  ? 'Choose a category to set its budget.'
                  : 'Choose a vessel for its budgets by category.'}
              </Text>
            )}
          </>
        }
      />
      {vessel && categoryId && (
        <BudgetForm
          vessel={vessel}
          month={period.month}
          categoryId={categoryId}
          cents={budgets.byCategory.get(categoryId)?.cents}
          onClose={() => setCategoryId(undefined)}
        />
      )}
    </>
  );
}
