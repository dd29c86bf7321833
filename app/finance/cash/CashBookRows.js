import { useCallback, useMemo } from 'react';
import { describeRow } from '@/domain/cash/cashBookWords';
import { formatDate } from '@/domain/dates';
import { formatFigure, formatMoney } from '@/domain/money';
import { EmptyState, RecordList, SyncMark, Text } from '@/src/components';
import { useParams } from '@/src/hooks/navigation';
import { useNameOf } from '@/src/hooks/records';

const isOff = ({ count, balance }) => Boolean(count) && count.cents !== balance;

function columnsOf(currency, nameOf) {
  const figure = (title, centsOf, tone) => ({
    key: title,
    title,
    width: 112,
    align: 'right',
    variant: 'figure',
    tone,
    render: (row) => (centsOf(row) === undefined ? null : formatFigure(centsOf(row), currency)),
  });
  function what(row) {
    const { title, details } = describeRow(row, nameOf);
    return (
      <>
        <Text lines={1} shrink variant={row.count ? 'strong' : 'body'}>
          {title}
          <Text tone={isOff(row) ? 'danger' : 'muted'}> · {details}</Text>
        </Text>
        <SyncMark sync={row.sync} />
      </>
    );
  }
  return [
    {
      key: 'date',
      title: 'Date',
      width: 68,
      variant: 'figureSmall',
      render: ({ date }) => formatDate(date, 'DD MMM YY'),
    },
    { key: 'what', title: 'What', flex: 3, render: what },
    figure('In', ({ cents }) => (cents > 0 ? cents : undefined), 'good'),
    figure('Out', ({ cents }) => (cents < 0 ? -cents : undefined)),
    figure('Balance', ({ balance }) => balance, 'secondary'),
  ];
}

/** A cash book's rows, the latest first. */
export function CashBookRows({ book, currency, header }) {
  const nameOf = useNameOf();
  const [, setParams] = useParams();
  const rows = useMemo(() => [...book.rows].reverse(), [book]);
  const columns = useMemo(() => columnsOf(currency, nameOf), [currency, nameOf]);
  const open = useCallback(
    ({ entry, transfer, count }) => setParams({ entry: entry?.id, transfer: transfer?.id, count: count?.id }),
    [setParams],
  );

  function rowOf(row) {
    const { title, details } = describeRow(row, nameOf);
    return {
      icon: (row.count && 'calculator-outline') || (row.transfer ? 'swap-horizontal' : 'receipt-outline'),
      iconTone: isOff(row) ? 'danger' : undefined,
      title,
      subtitle: details,
      value: row.cents ? `${row.cents > 0 ? '+' : ''}${formatMoney(row.cents, currency)}` : undefined,
      // A row's mark would otherwise take the balance's place, and at sea every new row has one.
      sync: undefined,
      status: (
        <Text variant="figureSmall" tone={row.sync ? 'caution' : undefined}>
          {row.sync && 'Pending · '}
          {formatFigure(row.balance, currency)}
        </Text>
      ),
    };
  }
  return (
    <RecordList
      table="transfers"
      label="Cash book"
      records={rows}
      columns={columns}
      rowOf={rowOf}
      sectionOf={dayOf}
      onPress={open}
      header={header}
      empty={
        <EmptyState
          icon="cash-outline"
          title="Nothing moved in these dates"
          text="Choose other dates to see more."
        />
      }
    />
  );
}

const dayOf = ({ date }) => formatDate(date, 'ddd D MMM YYYY');
