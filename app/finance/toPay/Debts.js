import { useMemo } from 'react';
import { formatDate } from '@/domain/dates';
import { creditorName, urgencyOn } from '@/domain/finance/debts';
import { categoriesOf } from '@/domain/finance/entries';
import { isOverdue, owedAmount } from '@/domain/finance/payments';
import { formatMoney } from '@/domain/money';
import { Table, textColumn } from '@/src/components';
import { useToday } from '@/src/hooks/clock';
import { useOffice } from '@/src/hooks/layout';
import { useNameOf } from '@/src/hooks/records';
import { categoryIcon } from '../categories';
import { PaymentTag } from '../figures';
import { paymentColumn, useAmountWidth } from '../transactions/EntryTable';
import { SelectableList, useTickColumn } from '../transactions/ticks';

const owedOn = (debt) => formatMoney(owedAmount(debt), debt.currency);

const purposeOf = (debt, nameOf) =>
  [
    debt.note ?? categoriesOf(debt, nameOf),
    debt.ownPocket ? 'own pocket' : [debt.kind, debt.invoiceNumber].join(' ').trim(),
  ].join(' · ');

export const dateColumn = (title, dateOf) => ({
  key: title,
  title,
  width: 88,
  from: 440,
  variant: 'figureSmall',
  render: (row) => (dateOf(row) ? formatDate(dateOf(row), 'DD MMM YYYY') : '–'),
  sortBy: (row) => dateOf(row) ?? 'never',
});

const columnsOf = ({ nameOf, today, showVessel, amountWidth }) => [
  dateColumn('Due', (debt) => debt.dueDate),
  textColumn('Owed to', (debt) => creditorName(debt, nameOf), { flex: 1.6 }),
  textColumn('For', (debt) => purposeOf(debt, nameOf), { flex: 2, from: 720, tone: 'secondary' }),
  showVessel &&
    textColumn('Vessel', (debt) => nameOf('vessels', debt.vesselId), { from: 900, tone: 'secondary' }),
  { ...dateColumn('Dated', (debt) => debt.date), from: 1000 },
  paymentColumn(today),
  {
    key: 'owed',
    title: 'To pay',
    width: amountWidth,
    align: 'right',
    variant: 'figure',
    render: owedOn,
    sortBy: owedAmount,
  },
];

function DebtTable({ debts, showVessel, selection, openId, onOpen, ...states }) {
  const today = useToday();
  const nameOf = useNameOf();
  const ticks = useTickColumn(selection);
  const amountWidth = useAmountWidth(debts);
  const columns = useMemo(
    () => [ticks, ...columnsOf({ nameOf, today, showVessel, amountWidth })].filter(Boolean),
    [ticks, nameOf, today, showVessel, amountWidth],
  );
  return (
    <Table label="To pay" columns={columns} rows={debts} selectedKey={openId} onPress={onOpen} {...states} />
  );
}

function DebtList({ debts, own, showVessel, ...list }) {
  const today = useToday();
  const nameOf = useNameOf();
  const titleOf = own ? purposeOf : creditorName;
  const sectionOf = useMemo(() => urgencyOn(today), [today]);
  const rowOf = (debt) => ({
    icon: categoryIcon(nameOf('categories', debt.categoryId)),
    title: titleOf(debt, nameOf),
    subtitle: [
      debt.dueDate ? `Due ${formatDate(debt.dueDate)}` : formatDate(debt.date),
      showVessel && nameOf('vessels', debt.vesselId),
      titleOf !== purposeOf && purposeOf(debt, nameOf),
    ]
      .filter(Boolean)
      .join(' · '),
    value: owedOn(debt),
    status: (isOverdue(debt, today) || owedAmount(debt) < debt.cents) && (
      <PaymentTag entry={debt} today={today} />
    ),
  });
  return <SelectableList entries={debts} sectionOf={sectionOf} rowOf={rowOf} {...list} />;
}

export const Debts = ({ own, ...props }) =>
  useOffice() ? <DebtTable {...props} /> : <DebtList own={own} {...props} />;
