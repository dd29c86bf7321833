import { useMemo } from 'react';
import { countOf } from '@/domain/describe';
import { RECAP_COLUMNS, recapOf } from '@/domain/finance/recap';
import { formatMoney } from '@/domain/money';
import {
  Button,
  Column,
  EmptyState,
  Grid,
  PageBody,
  Panel,
  Row,
  StatTile,
  Table,
  Tag,
  Text,
} from '@/src/components';
import { shareFile } from '@/src/device/share';
import { useToday } from '@/src/hooks/clock';
import { useFinanceActions, useRates } from '@/src/hooks/finance';
import { useOffice } from '@/src/hooks/layout';
import { useMonths } from '@/src/hooks/records';
import { useSyncState } from '@/src/hooks/sync';
import { RateMissing, noteFor } from './figures';
import { MissingMonths, PeriodStepper } from './period';
import { MissingRates } from './rates/MissingRates';
import { useShowEntries } from './transactions/Filters';

function ExportButton({ request }) {
  const { online } = useSyncState();
  const { exportRecap } = useFinanceActions();
  const save = async () => shareFile({ mimeType: 'application/pdf', ...(await exportRecap(request)) });
  return (
    <Button
      label="Export PDF"
      icon={online ? 'download-outline' : 'cloud-offline-outline'}
      disabled={!online && 'Connect to export'}
      onPress={save}
    />
  );
}

function Section({ section: { kind, title, entries, sums, overpaid, rows } }) {
  const office = useOffice();
  const showEntries = useShowEntries();
  const figure = (row, column) => (
    <Text variant={office ? 'figure' : 'figureSmall'} tone={row.converted ? 'text' : 'secondary'}>
      {formatMoney(row[column])}
    </Text>
  );
  const columns = [
    {
      key: 'label',
      title: office ? 'Currency' : 'Cur.',
      width: office ? 90 : 48,
      render: (row) => <Text variant={row.converted ? 'strong' : 'body'}>{row.label}</Text>,
    },
    ...Object.entries(RECAP_COLUMNS).map(([key, heading]) => ({
      key,
      title: heading,
      align: 'right',
      render: (row) => figure(row, key),
    })),
  ];
  const aside = (
    <Row>
      {sums.total.gaps.length > 0 && <RateMissing />}
      {sums.overdue > 0 && <Tag tone="danger" label={`${sums.overdue} overdue`} />}
      {overpaid > 0 && <Tag tone="danger" label={`${overpaid} overpaid`} />}
      <Text variant="small">{countOf(entries.length, 'entry', 'entries')}</Text>
    </Row>
  );
  return (
    <Panel title={title} aside={aside} style={{ flexGrow: 1 }}>
      {entries.length > 0 && (
        <Table
          inline
          label={title}
          columns={columns}
          rows={rows}
          keyOf={({ label }) => label}
          onPress={(row) =>
            showEntries({ kind, span: undefined, currency: row.converted ? undefined : row.currency })
          }
        />
      )}
    </Panel>
  );
}

export function Recap({ vessel, period: { month, months, label } }) {
  const office = useOffice();
  const today = useToday();
  const rates = useRates();
  const { groups, missing } = useMonths('expenses', months, vessel?.id);
  const { whole, sections, ratesUsed } = useMemo(
    () =>
      recapOf(
        groups.flatMap((group) => group.records),
        { month, rates, today },
      ),
    [groups, month, rates, today],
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
        <ExportButton request={{ month, today, ...(vessel && { vesselId: vessel.id }) }} />
      </Row>
      <MissingMonths months={missing} />
      <MissingRates gaps={whole.sums.total.gaps} />
      {whole.entries.length === 0 ? (
        missing.length === 0 && (
          <EmptyState
            icon="document-text-outline"
            title={`Nothing to recap for ${label}`}
            text="Add an invoice, wage or fee, or choose another month."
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
          <Grid min={440} most={2}>
            {[...sections, whole].map((section) => (
              <Section key={section.title} section={section} />
            ))}
          </Grid>
          {!office && ratesLine}
        </>
      )}
    </PageBody>
  );
}
