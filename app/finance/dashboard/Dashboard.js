import { useDeferredValue } from 'react';
import { DAY, formatAge } from '@/domain/dates';
import { sumOfComparisons } from '@/domain/finance/budgets';
import { withSubtotals } from '@/domain/finance/departments';
import { emptyTally, sumOfTallies } from '@/domain/finance/totals';
import { Grid, PageBody, Row, Text } from '@/src/components';
import { useNow } from '@/src/hooks/clock';
import { useAgainstBudget, useDepartments, useSpending } from '@/src/hooks/finance';
import { useOffice } from '@/src/hooks/layout';
import { useNameOf } from '@/src/hooks/records';
import { useVessels } from '@/src/hooks/vessels';
import { useShowEntries } from '../drillDown';
import { CharteredNote } from '../figures';
import { MissingMonths, PeriodStepper, SpanChips } from '../period';
import { MissingRates } from '../rates/MissingRates';
import { Breakdown, otherCurrenciesIn } from './Breakdown';
import { CurrencyTiles, OtherCurrencies } from './Currencies';
import { MonthChart } from './MonthChart';

// From ten million, four columns of figures no longer fit beside the chart.
const WIDE_CENTS = 1_000_000_000;

/** A yacht at sea looks cheap until it syncs. */
function LastHeard({ vessel: { lastHeardAt } }) {
  const now = useNow();
  return (
    <Text variant="small" tone={now - lastHeardAt < DAY ? 'muted' : 'caution'} lines={1}>
      {lastHeardAt ? `Heard ${formatAge(lastHeardAt, now)}` : 'Not heard from yet'}
    </Text>
  );
}

const subtotal = (rows, department) => ({
  tally: sumOfTallies(rows.map(({ tally }) => tally)),
  budget: sumOfComparisons(rows.map(({ budget }) => budget)),
  filters: { department },
});

export function Dashboard({ vessel, period }) {
  const office = useOffice();
  const vessels = useVessels();
  const nameOf = useNameOf();
  const departments = useDepartments();
  const showEntries = useShowEntries();
  const { total, byVessel, byCategory, chartered, missing } = useSpending(period.months, vessel?.id);
  const budgets = useAgainstBudget(period.months, vessel?.id);
  // The tables below are half of what there is to draw, so they follow the top of the page by a frame.
  const topIsDrawn = useDeferredValue(true, false);

  const vesselRows = (
    vessel ? [vessel] : vessels.filter(({ id, archived }) => !archived || byVessel.has(id))
  ).map((each) => ({
    id: each.id,
    name: each.name,
    remark: each.archived ? <Text variant="small">Archived</Text> : <LastHeard vessel={each} />,
    tally: byVessel.get(each.id) ?? emptyTally(),
    filters: { vessel: vessel ? undefined : each.id },
  }));
  const categoryRows = [...budgets.byCategory.keys()]
    .map((id) => ({
      id,
      name: nameOf('categories', id),
      tally: byCategory.get(id) ?? emptyTally(),
      budget: budgets.byCategory.get(id),
      filters: { category: id },
    }))
    .sort((a, b) => b.tally.converted - a.tally.converted);
  const hasOthers = otherCurrenciesIn(total).length > 0;
  const fitsBesideChart = hasOthers || Math.max(total.converted, ...Object.values(total.cents)) < WIDE_CENTS;
  const vesselTable = <Breakdown title="By vessel" rows={vesselRows} total={total} onOpen={showEntries} />;

  return (
    <PageBody>
      {!office && (
        <Row between wrap>
          <PeriodStepper />
          <SpanChips />
        </Row>
      )}
      <MissingMonths months={missing} />
      <MissingRates gaps={total.gaps} />
      <CurrencyTiles total={total} period={period} onOpen={showEntries} />
      <CharteredNote tally={chartered} />
      <Grid min={540} most={fitsBesideChart ? 2 : 1}>
        <MonthChart
          vessel={vessel}
          period={period}
          onOpen={(month) => showEntries({ month, span: undefined })}
        />
        {hasOthers ? <OtherCurrencies total={total} onOpen={showEntries} /> : vesselTable}
      </Grid>
      {topIsDrawn && hasOthers && vesselTable}
      {topIsDrawn && categoryRows.length > 0 && (
        <Breakdown
          title="By category"
          rows={withSubtotals(categoryRows, departments, subtotal)}
          total={total}
          budget={budgets.total}
          onOpen={showEntries}
        />
      )}
    </PageBody>
  );
}
