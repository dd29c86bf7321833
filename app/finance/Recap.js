import { useMemo } from 'react';
import { countedMonth } from '@/domain/closing/months';
import { RECAP_COLUMNS, recapOf } from '@/domain/finance/recap';
import { describeTally, owedTally } from '@/domain/finance/totals';
import { formatMoney } from '@/domain/money';
import { seesWages } from '@/domain/roles';
import { kindsSeenBy } from '@/domain/tables/finance';
import { Button, Column, EmptyState, Grid, Notice, PageBody, Row, StatTile, Text } from '@/src/components';
import { useToday } from '@/src/hooks/clock';
import { useExportActions } from '@/src/hooks/exports';
import { useDebts, useEntryMonths, useRates } from '@/src/hooks/finance';
import { useOffice } from '@/src/hooks/layout';
import { useOrganisation, useUser } from '@/src/hooks/records';
import { useShowDebts } from './drillDown';
import { ExportButton } from './exports/ExportButton';
import { ReportButton } from './exports/ReportButton';
import { noteFor } from './figures';
import { MissingMonths, PeriodStepper } from './period';
import { MissingRates } from './rates/MissingRates';
import { RecapSection } from './RecapSection';

/** A recap's "unpaid" is its own month's, which must not pass for all that is owed. */
function OtherDebts({ vessel, month }) {
  const rates = useRates();
  const showDebts = useShowDebts();
  const { debts, complete } = useDebts(vessel?.id);
  const { closed } = useOrganisation();
  const others = useMemo(
    () =>
      owedTally(
        debts.filter((debt) => countedMonth(debt, closed?.[debt.vesselId]) !== month),
        rates,
      ),
    [debts, month, rates, closed],
  );
  return (
    others.count > 0 && (
      <Notice tone="accent" action={<Button kind="quiet" label="See all to pay" onPress={showDebts} />}>
        Also unpaid, from other months: {!complete && 'at least '}
        {describeTally(others)}.
      </Notice>
    )
  );
}

export function Recap({ vessel, period: { month, months, label } }) {
  const office = useOffice();
  const today = useToday();
  const rates = useRates();
  const { groups, missing } = useEntryMonths(months, vessel?.id);
  const user = useUser();
  const { recap } = useExportActions();
  const { whole, sections, besides, gaps, ratesUsed } = useMemo(
    () =>
      recapOf(
        groups.flatMap((group) => group.records),
        { month, rates, today, kinds: kindsSeenBy(user) },
      ),
    [groups, month, rates, today, user],
  );
  const tile = (column) => (
    <StatTile
      label={`${RECAP_COLUMNS[column]} in ${rates.base}`}
      value={formatMoney(whole.sums[column].converted, rates.base)}
      {...noteFor(whole.sums[column])}
    />
  );
  const ratesLine = (
    <Text variant="small" grow={office}>
      {ratesUsed.length > 0 && `Rates used: ${ratesUsed.join(' · ')}`}
    </Text>
  );

  return (
    <PageBody>
      <Row between wrap>
        {office ? ratesLine : <PeriodStepper />}
        <Row wrap style={{ flexShrink: 1 }}>
          {vessel && seesWages(user) && <ReportButton vessel={vessel} month={month} />}
          <ExportButton
            label="Export PDF"
            title="Recap"
            make={(watcher) => recap({ month, today, vesselId: vessel?.id }, watcher)}
          />
        </Row>
      </Row>
      <MissingMonths months={missing} />
      <MissingRates gaps={gaps} />
      <OtherDebts vessel={vessel} month={month} />
      {whole.entries.length === 0 ? (
        missing.length === 0 && (
          <EmptyState
            icon="document-text-outline"
            title={`Nothing to recap for ${label}`}
            text="No entry is dated in it. Choose another month."
          />
        )
      ) : (
        <>
          <Column gap="sm">
            {!office && <Row>{tile('total')}</Row>}
            <Row gap={office ? 'md' : 'sm'}>
              {office && tile('total')}
              {tile('paid')}
              {tile('unpaid')}
            </Row>
          </Column>
          {besides.length > 0 && (
            <Row gap={office ? 'md' : 'sm'}>
              {besides.map(({ label: name, words, tally, note }) => (
                <StatTile key={name} label={name} value={words} {...noteFor(tally, note)} />
              ))}
            </Row>
          )}
          <Grid min={440} most={2}>
            {[...sections, whole].map((section) => (
              <RecapSection key={section.title} section={section} />
            ))}
          </Grid>
          {!office && ratesLine}
        </>
      )}
    </PageBody>
  );
}
