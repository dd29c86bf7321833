import { useState } from 'react';
import { formatMonth, monthOf, monthsEnding } from '@/domain/dates';
import { lastOpenMonth } from '@/domain/finance/periods';
import { RATE_MISSING, describeRate } from '@/domain/finance/rates';
import { isManager } from '@/domain/roles';
import { expenses, fxRates } from '@/domain/tables/finance';
import { Icon, List, ListRow, SyncMark, Table, Text, Touchable } from '@/src/components';
import { useToday } from '@/src/hooks/clock';
import { useDebts, useRates, useSpending } from '@/src/hooks/finance';
import { useOffice } from '@/src/hooks/layout';
import { useRecordsById, useUser } from '@/src/hooks/records';
import { TOUCH, space } from '@/src/theme';
import { RateForm } from './RateForm';

const cellStyle = {
  minHeight: TOUCH,
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.sm,
  paddingRight: space.sm,
};

/** For each month, latest first, a cell for each foreign currency. */
function useRateRows(chosenMonth) {
  const today = useToday();
  const { base, foreign, rateFor } = useRates();
  const records = useRecordsById('fxRates');
  const recent = monthsEnding(monthOf(today), expenses.monthsKept);
  const { byMonth } = useSpending([...recent, chosenMonth]);
  // An unpaid entry needs its month's rate, however old it is.
  const { gaps } = useDebts().unpaid;
  const withRates = [...records.values()]
    .filter((rate) => rate.baseCurrency === base)
    .map((rate) => rate.month);

  function cell(month, currency) {
    const id = fxRates.idOf({ month, currency, baseCurrency: base });
    const toBase = rateFor(month, currency);
    const isNeeded =
      byMonth.get(month)?.counts[currency] ||
      gaps.some((gap) => gap.month === month && gap.currency === currency);
    const unset = isNeeded
      ? { text: `${currency} ${RATE_MISSING}`, tone: 'caution' }
      : { text: `${currency} not set`, tone: 'muted' };
    return {
      id,
      month,
      currency,
      sync: records.get(id)?.sync,
      ...(toBase ? { text: describeRate(currency, toBase, base) } : unset),
    };
  }
  const months = [
    ...new Set([lastOpenMonth(today), chosenMonth, ...recent, ...withRates, ...gaps.map((gap) => gap.month)]),
  ]
    .sort()
    .reverse();
  return months.map((month) => ({ id: month, cells: foreign.map((currency) => cell(month, currency)) }));
}

const RateText = ({ cell }) => (
  <Text variant="figure" tone={cell.tone}>
    {cell.text}
  </Text>
);

export function Rates({ period }) {
  const office = useOffice();
  const manager = isManager(useUser());
  const { base, foreign } = useRates();
  const rows = useRateRows(period.month);
  const [setting, setSetting] = useState();
  const pencil = manager && <Icon name="create-outline" size={16} tone="muted" />;
  const opens = (cell) =>
    manager && { label: `${formatMonth(cell.month)}: ${cell.text}`, onPress: () => setSetting(cell) };

  function tableCell(cell) {
    if (!manager) return <RateText cell={cell} />;
    return (
      <Touchable style={cellStyle} {...opens(cell)}>
        <RateText cell={cell} />
        {pencil}
        <SyncMark sync={cell.sync} />
      </Touchable>
    );
  }
  const columns = [
    { key: 'month', title: 'Month', render: ({ id }) => formatMonth(id), sortBy: ({ id }) => id },
    ...foreign.map((currency, index) => ({
      key: currency,
      title: `${currency} to ${base}`,
      render: ({ cells }) => tableCell(cells[index]),
    })),
  ];
  const header = (
    <Text tone="secondary">
      Each entry is converted to {base} at the rate of its month.{' '}
      {manager ? 'Choose a rate to set it.' : 'A manager sets them.'}
    </Text>
  );

  return (
    <>
      {office ? (
        <Table label="Rates by month" columns={columns} rows={rows} header={header} />
      ) : (
        <List
          items={rows.flatMap((row) => row.cells)}
          sectionOf={({ month }) => formatMonth(month)}
          header={header}
          renderItem={(cell) => (
            <ListRow title={<RateText cell={cell} />} sync={cell.sync} trailing={pencil} {...opens(cell)} />
          )}
        />
      )}
      {setting && (
        <RateForm month={setting.month} currency={setting.currency} onClose={() => setSetting(undefined)} />
      )}
    </>
  );
}
