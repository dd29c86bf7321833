import { useState } from 'react';
import { formatMonth } from '@/domain/dates';
import { countOf } from '@/domain/describe';
import { withSubtotals } from '@/domain/finance/departments';
import { readPastedBudgets } from '@/domain/finance/pastedBudgets';
import { cellOf } from '@/domain/finance/yearPlan';
import { isManager } from '@/domain/roles';
import { Button, Chip, ChipBar, Column, Row, Text, confirm, inform, showToast } from '@/src/components';
import { deviceLocale } from '@/src/device/locale';
import { useDepartments, useRates } from '@/src/hooks/finance';
import { useGutter, useOffice } from '@/src/hooks/layout';
import { useNameOf, useUser } from '@/src/hooks/records';
import { useVesselScope } from '@/src/hooks/vessels';
import { space } from '@/src/theme';
import { useBudgetCategories } from '../budgets/useBudgetCategories';
import { PeriodStepper } from '../period';
import { PlanGrid } from './PlanGrid';
import { LastYearChips, PasteChip, RowForm } from './PlanTools';
import { usePlan } from './usePlan';

function SaveBar({ plan: { changes, save, discard } }) {
  const nameOf = useNameOf();
  const fault = changes.find(({ error }) => error);
  const replaced = changes.filter(({ was, cents }) => was && cents).length;
  const removed = changes.filter(({ was, cents }) => was && cents === 0).length;
  const counts = { new: changes.length - replaced - removed, replaced, removed };
  const summary = Object.entries(counts).flatMap(([word, count]) => (count ? `${count} ${word}` : []));

  async function askToDiscard() {
    const message = 'The plan goes back to the budgets that are saved.';
    if (await confirm({ title: 'Discard your changes?', message, confirmLabel: 'Discard', danger: true }))
      discard();
  }
  return (
    <Row>
      <Text variant="small" tone={fault ? 'danger' : 'caution'} role="status" grow>
        {fault
          ? `${nameOf('categories', fault.categoryId)}, ${formatMonth(fault.month, 'MMMM')}: ${fault.error}`
          : `Not saved yet: ${summary.join(', ')}`}
      </Text>
      <Button kind="quiet" label="Discard" onPress={askToDiscard} />
      <Button
        kind="primary"
        label="Save budgets"
        disabled={Boolean(fault)}
        onPress={() => save().then(() => showToast(`${countOf(changes.length, 'change')} saved`))}
      />
    </Row>
  );
}

function Plan({ vessel, period: { months, label: year } }) {
  const office = useOffice();
  const { base } = useRates();
  const { vessels, select } = useVesselScope();
  const mayEdit = isManager(useUser()) && Boolean(vessel);
  const plan = usePlan({ vesselId: vessel?.id, months, mayEdit });
  const [filling, setFilling] = useState();
  const categories = useBudgetCategories((categoryId) =>
    months.some((month) => plan.stored.has(cellOf({ categoryId, month }))),
  );
  const idsOf = (some) => ({ categoryIds: some.map(({ id }) => id) });
  const rows = withSubtotals(categories, useDepartments(), idsOf);

  const readPasted = (text, at) =>
    readPastedBudgets(text, {
      categories: rows.filter((row) => !row.isDepartment),
      months,
      at,
      base,
      locale: deviceLocale(),
    });
  function pasteAt(text, at) {
    const { cells, leftOut } = readPasted(text, at);
    plan.fill(cells);
    if (leftOut.length > 0)
      inform({ title: `${countOf(leftOut.length, 'row')} left out`, message: leftOut.join('\n') });
  }

  return (
    <Column grow style={{ paddingHorizontal: useGutter(), paddingVertical: space.md }}>
      <ChipBar>
        {!office && <PeriodStepper />}
        {mayEdit && <LastYearChips vessel={vessel} year={year} onFill={plan.fill} />}
        {mayEdit && <PasteChip read={readPasted} onFill={plan.fill} />}
        {!vessel &&
          vessels
            .filter(({ archived }) => !archived)
            .map(({ id, name }) => <Chip key={id} label={name} onPress={() => select(id)} />)}
      </ChipBar>
      <Text variant="small">
        {mayEdit &&
          `In ${base}. Type in a month, or choose a category to fill its row or spread a yearly figure.`}
        {!vessel && `The vessels’ budgets added up, in ${base}. Choose a vessel for her own.`}
        {vessel && !mayEdit && `In ${base}. A manager sets them.`}
      </Text>
      <PlanGrid
        rows={[{ ...idsOf(categories), id: 'total', name: 'Total' }, ...rows]}
        months={months}
        plan={plan}
        onFillRow={mayEdit ? setFilling : undefined}
        onPaste={pasteAt}
      />
      {plan.changes.length > 0 && <SaveBar plan={plan} />}
      {filling && (
        <RowForm
          category={filling}
          months={months}
          onFill={plan.fill}
          onClose={() => setFilling(undefined)}
        />
      )}
    </Column>
  );
}

export const YearPlan = ({ vessel, period }) => (
  <Plan key={[vessel?.id, period.label, useRates().base].join()} vessel={vessel} period={period} />
);
