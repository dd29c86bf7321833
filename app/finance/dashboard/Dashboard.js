import { useDeferredValue } from 'react';
import { DAY, formatAge } from '@/domain/dates';
import { countOf } from '@/domain/describe';
import { describeRate } from '@/domain/finance/rates';
import { emptyTally } from '@/domain/finance/totals';
import { formatMoney } from '@/domain/money';
import { Grid, PageBody, Row, StatTile, Text } from '@/src/components';
import { useNow } from '@/src/hooks/clock';
import { useAgainstBudget, useRates, useSpending } from '@/src/hooks/finance';
import { useOffice } from '@/src/hooks/layout';
import { useNameOf } from '@/src/hooks/records';
import { useVessels } from '@/src/hooks/vessels';
import { useShowEntries } from '../drillDown';
import { noteFor } from '../figures';
import { MissingMonths, PeriodStepper, SpanChips } from '../period';
import { MissingRates } from '../rates/MissingRates';
import { Breakdown } from './Breakdown';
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

function Tiles({ total, period, onOpen }) {
  const { base, foreign, rateFor } = useRates();
  const office = useOffice();
  function currencyTile(currency) {
    const toBase = currency !== base && !period.span && rateFor(period.month, currency);
    const note = [
      countOf(total.counts[currency], 'entry', 'entries'),
      toBase && describeRate(currency, toBase, base),
    ];
    const gaps = total.gaps.filter((gap) => gap.currency === currency);
    return (
      <StatTile
        key={currency}
        label={currency}
        value={formatMoney(total.cents[currency], currency)}
        {...noteFor({ gaps }, note.filter(Boolean).join(office ? ' · ' : '\n'))}
        onPress={() => onOpen({ currency })}
      />
    );
  }
  return (
    <Grid min={office ? 170 : 130} most={4} gap={office ? 'md' : 'sm'}>
      <StatTile
        label={`Total in ${base}`}
        value={formatMoney(total.converted, base)}
        {...noteFor(total, 'All three currencies')}
        onPress={() => onOpen()}
      />
      {[base, ...foreign].map(currencyTile)}
    </Grid>
  );
}

export function Dashboard({ vessel, period }) {
  const office = useOffice();
  const vessels = useVessels();
  const nameOf = useNameOf();
  const showEntries = useShowEntries();
  const { total, byVessel, byCategory, missing } = useSpending(period.months, vessel?.id);
  const budgets = useAgainstBudget(period.months, vessel?.id);
  // The last table is half of what there is to draw, so it follows the top of the page by a frame.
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
  const categoryRows = [...new Set([...byCategory.keys(), ...budgets.byCategory.keys()])]
    .map((id) => ({
      id,
      name: nameOf('categories', id),
      tally: byCategory.get(id) ?? emptyTally(),
      budget: budgets.byCategory.get(id),
      filters: { category: id },
    }))
    .sort((a, b) => b.tally.converted - a.tally.converted);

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
      <Tiles total={total} period={period} onOpen={showEntries} />
      <Grid min={540} most={Math.max(total.converted, ...Object.values(total.cents)) < WIDE_CENTS ? 2 : 1}>
        <MonthChart
          vessel={vessel}
          period={period}
          onOpen={(month) => showEntries({ month, span: undefined })}
        />
        <Breakdown title="By vessel" rows={vesselRows} total={total} onOpen={showEntries} />
      </Grid>
      {topIsDrawn && categoryRows.length > 0 && (
        <Breakdown
          title="By category"
          rows={categoryRows}
          total={total}
          budget={budgets.total}
          onOpen={showEntries}
        />
      )}
    </PageBody>
  );
}
