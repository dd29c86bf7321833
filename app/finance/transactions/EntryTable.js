import { useMemo } from 'react';
import { formatDate } from '@/domain/dates';
import { entryTitle, payeeOf } from '@/domain/finance/entries';
import { paymentLabel } from '@/domain/finance/payments';
import { inBase, signedCents } from '@/domain/finance/totals';
import { formatMoney } from '@/domain/money';
import { EXPENSE_KINDS } from '@/domain/tables/finance';
import { Icon, SyncMark, Table, Text } from '@/src/components';
import { useToday } from '@/src/hooks/clock';
import { useRates } from '@/src/hooks/finance';
import { useNameOf } from '@/src/hooks/records';
import { RateMissing, PaymentTag } from '../figures';
import { useTickColumn } from './ticks';

const words = (read) => ({ render: read, sortBy: read, tone: 'secondary' });

export const paymentColumn = (today) => ({
  key: 'payment',
  title: 'Payment',
  width: 84,
  from: 560,
  render: (entry) =>
    entry.sync ? <SyncMark sync={entry.sync} /> : <PaymentTag entry={entry} today={today} />,
  sortBy: (entry) => paymentLabel(entry, today),
});

function columnsOf({ nameOf, rates, today, showVessel }) {
  const description = (entry) => (
    <>
      <Text lines={1} shrink>
        {entryTitle(entry, nameOf)}
        {entry.note && payeeOf(entry, nameOf) && <Text tone="muted"> · {entry.note}</Text>}
      </Text>
      {entry.receiptPath && <Icon name="attach" size={16} tone="muted" />}
    </>
  );
  const converted = (entry) =>
    inBase(entry, rates) === undefined ? <RateMissing /> : formatMoney(inBase(entry, rates));
  const figure = { align: 'right', variant: 'figure' };

  return [
    {
      key: 'date',
      from: 440,
      title: 'Date',
      width: 68,
      variant: 'figureSmall',
      render: ({ date }) => formatDate(date, 'DD MMM YY'),
      sortBy: ({ date }) => date,
    },
    {
      key: 'title',
      title: 'Description',
      flex: 2.4,
      render: description,
      sortBy: (entry) => entryTitle(entry, nameOf),
    },
    showVessel && {
      key: 'vessel',
      title: 'Vessel',
      from: 720,
      ...words((entry) => nameOf('vessels', entry.vesselId)),
    },
    {
      key: 'category',
      title: 'Category',
      flex: 1.3,
      from: showVessel ? 900 : 720,
      ...words((entry) => nameOf('categories', entry.categoryId)),
    },
    { key: 'kind', title: 'Type', width: 60, from: 1000, ...words((entry) => EXPENSE_KINDS[entry.kind]) },
    paymentColumn(today),
    {
      key: 'amount',
      title: 'Amount',
      width: 132,
      ...figure,
      render: (entry) => formatMoney(signedCents(entry), entry.currency),
      sortBy: signedCents,
    },
    {
      key: 'converted',
      title: `In ${rates.base}`,
      width: 108,
      from: 900,
      ...figure,
      render: converted,
      sortBy: (entry) => inBase(entry, rates) ?? 0,
    },
  ];
}

export function EntryTable({ entries, showVessel, selection, openId, onOpen, header, empty }) {
  const today = useToday();
  const rates = useRates();
  const nameOf = useNameOf();
  const ticks = useTickColumn(selection);
  const columns = useMemo(
    () => [ticks, ...columnsOf({ nameOf, rates, today, showVessel })].filter(Boolean),
    [ticks, nameOf, rates, today, showVessel],
  );
  return (
    <Table
      label="Transactions"
      columns={columns}
      rows={entries}
      selectedKey={openId}
      onPress={onOpen}
      header={header}
      empty={empty}
    />
  );
}
