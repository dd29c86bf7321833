import { useMemo } from 'react';
import { formatDate } from '@/domain/dates';
import { authorName, categoriesOf, entryTitle, pagesOf, payeeOf } from '@/domain/finance/entries';
import { costOf } from '@/domain/finance/lines';
import { paymentLabel } from '@/domain/finance/payments';
import { formatMoney, MAX_CENTS } from '@/domain/money';
import { EXPENSE_KINDS } from '@/domain/tables/finance';
import { Icon, SyncMark, Table, Tag, Text } from '@/src/components';
import { useToday } from '@/src/hooks/clock';
import { useRates } from '@/src/hooks/finance';
import { useNameOf } from '@/src/hooks/records';
import { RateMissing, PaymentTag, shareWords } from '../figures';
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

/** A column of amounts is wider while it has one in rupiahs or the like. */
export const useAmountWidth = (entries) =>
  useMemo(() => (entries.some(({ cents }) => cents >= MAX_CENTS) ? 176 : 132), [entries]);

function columnsOf({ nameOf, rates, today, within, showVessel, showAuthor, amountWidth }) {
  const cost = (entry) => costOf(entry, rates, within);
  const remark = (entry) => (within && shareWords(cost(entry))) || (payeeOf(entry, nameOf) && entry.note);
  const description = (entry) => (
    <>
      <Text lines={1} shrink>
        {entryTitle(entry, nameOf)}
        {remark(entry) && <Text tone="muted"> · {remark(entry)}</Text>}
      </Text>
      {entry.charterId && <Tag label="Charter" tone="accent" />}
      {pagesOf(entry).length > 0 && <Icon name="attach" size={16} tone="muted" />}
    </>
  );
  const converted = (entry) =>
    cost(entry).converted === undefined ? <RateMissing /> : formatMoney(cost(entry).converted);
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
      ...words((entry) => categoriesOf(entry, nameOf, within)),
    },
    {
      key: 'kind',
      title: 'Type',
      width: 56,
      from: showVessel && showAuthor ? 1280 : 1000,
      ...words((entry) => EXPENSE_KINDS[entry.kind]),
    },
    showAuthor && {
      key: 'author',
      title: 'Logged by',
      flex: 1.1,
      from: 1000,
      ...words((entry) => authorName(entry, nameOf)),
    },
    showAuthor && {
      key: 'due',
      title: 'Due',
      width: 46,
      from: 1000,
      variant: 'figureSmall',
      render: ({ dueDate }) => dueDate && formatDate(dueDate, 'DD MMM'),
      sortBy: ({ dueDate }) => dueDate ?? 'never',
    },
    paymentColumn(today),
    {
      key: 'amount',
      title: 'Amount',
      width: amountWidth,
      ...figure,
      render: (entry) => formatMoney(cost(entry).cents, entry.currency),
      sortBy: (entry) => cost(entry).cents,
    },
    {
      key: 'converted',
      title: `In ${rates.base}`,
      width: 108,
      from: 900,
      ...figure,
      render: converted,
      sortBy: (entry) => cost(entry).converted ?? 0,
    },
  ];
}

export function EntryTable({
  entries,
  within,
  showVessel,
  showAuthor,
  selection,
  openId,
  onOpen,
  header,
  empty,
}) {
  const today = useToday();
  const rates = useRates();
  const nameOf = useNameOf();
  const ticks = useTickColumn(selection);
  const amountWidth = useAmountWidth(entries);
  const columns = useMemo(
    () =>
      [ticks, ...columnsOf({ nameOf, rates, today, within, showVessel, showAuthor, amountWidth })].filter(
        Boolean,
      ),
    [ticks, nameOf, rates, today, within, showVessel, showAuthor, amountWidth],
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
