import { useMemo, useState } from 'react';
import { closeFixing } from '@/domain/closing/fixedRates';
import { CURRENCIES, inCurrencyOrder, MAIN_CURRENCIES } from '@/domain/currencies';
import { formatMonth, monthOf, monthsEnding } from '@/domain/dates';
import { lastOpenMonth } from '@/domain/finance/periods';
import { RATE_MISSING, describeInverse, describeRate } from '@/domain/finance/rates';
import { gapsIn } from '@/domain/finance/totals';
import { isManager } from '@/domain/roles';
import { expenses } from '@/domain/tables/finance';
import { fxRates } from '@/domain/tables/planning';
import { Button, Icon, inform, orSyncMark, RecordList, Row, Text, textColumn } from '@/src/components';
import { useToday } from '@/src/hooks/clock';
import { useEntryGroups, useRates } from '@/src/hooks/finance';
import { useRecords, useRecordsById, useUser } from '@/src/hooks/records';
import { CurrencySheet } from '../CurrencySheet';
import { MissingRates } from './MissingRates';
import { RateForm } from './RateForm';

/** Latest month first: the main currencies, and any other that has a rate or needs one. */
function useRateRows(chosenMonth, gaps) {
  const today = useToday();
  const { base, rateFor } = useRates();
  const records = useRecordsById('fxRates');
  const closes = useRecords('closes');
  const named = [...[...records.values()].filter((rate) => rate.baseCurrency === base), ...gaps];
  const recent = monthsEnding(lastOpenMonth(today), expenses.monthsKept + 1);

  function row(month, currency) {
    const id = fxRates.idOf({ month, currency, baseCurrency: base });
    const toBase = rateFor(month, currency);
    const isFixed = Boolean(toBase && closeFixing({ month, currency }, closes));
    const unset = gaps.some((gap) => gap.month === month && gap.currency === currency)
      ? { text: `${currency} ${RATE_MISSING}`, tone: 'caution' }
      : { text: `${currency} not set`, tone: 'muted' };
    const words = toBase
      ? { text: describeRate(currency, toBase, base), inverse: describeInverse(currency, toBase, base) }
      : unset;
    return { id, month, currency, sync: records.get(id)?.sync, isFixed, ...words };
  }
  return [...new Set([chosenMonth, ...recent, ...named.map(({ month }) => month)])]
    .sort()
    .reverse()
    .flatMap((month) =>
      inCurrencyOrder([
        ...MAIN_CURRENCIES,
        ...named.flatMap((rate) => (rate.month === month ? rate.currency : [])),
      ])
        .filter((currency) => currency !== base)
        .map((currency) => row(month, currency)),
    );
}

const rateText = ({ text, tone }) => (
  <Text variant="figure" tone={tone}>
    {text}
  </Text>
);

const PENCIL = <Icon name="create-outline" size={16} tone="muted" />;

const LOCK = <Icon name="lock-closed-outline" size={16} tone="muted" />;
const markOf = ({ isFixed }) => (isFixed ? LOCK : PENCIL);

const explainFixed = ({ month }) =>
  inform({
    title: 'This rate is fixed',
    message: `${formatMonth(month)} has been closed with it. Reopen that under Month end to change it.`,
  });

const COLUMNS = [
  textColumn('Month', ({ month }) => month, { render: ({ month }) => formatMonth(month) }),
  textColumn('Currency', ({ currency }) => CURRENCIES[currency].name, { tone: 'secondary' }),
  { key: 'rate', title: 'Rate', flex: 1.6, render: rateText },
  { key: 'inverse', title: 'The other way round', flex: 1.4, variant: 'figureSmall' },
];
const WITH_PENCIL = [
  ...COLUMNS,
  { key: 'set', title: 'Set', width: 72, align: 'right', render: orSyncMark(markOf) },
];

export function Rates({ period }) {
  const manager = isManager(useUser());
  const rates = useRates();
  const groups = useEntryGroups();
  const gaps = useMemo(() => gapsIn(groups, rates), [groups, rates]);
  const rows = useRateRows(period.month, gaps);
  const thisMonth = monthOf(useToday());
  const [setting, setSetting] = useState();
  const [adding, setAdding] = useState(false);

  const header = (
    <>
      <Row wrap>
        <Text tone="secondary" grow style={{ minWidth: 240 }}>
          An entry is converted to {rates.base} at the rate of its month, unless it says what was charged.{' '}
          {manager ? 'Choose a rate to set it.' : 'A manager sets the rates.'}
        </Text>
        {manager && <Button label="Another currency" icon="add" onPress={() => setAdding(true)} />}
      </Row>
      <MissingRates gaps={gaps} />
    </>
  );
  return (
    <>
      <RecordList
        table="fxRates"
        label="Rates by month"
        records={rows}
        columns={manager ? WITH_PENCIL : COLUMNS}
        sectionOf={({ month }) => formatMonth(month)}
        rowOf={(row) => ({
          title: rateText(row),
          subtitle: row.inverse && <Text variant="figureSmall">{row.inverse}</Text>,
          ...(manager && { label: `${formatMonth(row.month)}: ${row.text}`, trailing: markOf(row) }),
        })}
        header={header}
        onPress={manager ? (row) => (row.isFixed ? explainFixed(row) : setSetting(row)) : undefined}
      />
      {adding && (
        <CurrencySheet
          except={MAIN_CURRENCIES}
          onChange={(currency) => setSetting({ month: thisMonth, currency })}
          onClose={() => setAdding(false)}
        />
      )}
      {setting && <RateForm wanted={[setting]} onClose={() => setSetting(undefined)} />}
    </>
  );
}
