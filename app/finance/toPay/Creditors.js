import { useMemo } from 'react';
import { byCreditor } from '@/domain/finance/debts';
import { currenciesIn, describeTally } from '@/domain/finance/totals';
import { formatMoney } from '@/domain/money';
import { List, ListRow, Table, Tag, Text, textColumn } from '@/src/components';
import { useToday } from '@/src/hooks/clock';
import { useRates } from '@/src/hooks/finance';
import { useOffice } from '@/src/hooks/layout';
import { useNameOf } from '@/src/hooks/records';
import { ConvertedSum, entriesIn } from '../figures';
import { dateColumn } from './Debts';

const overdueTag = ({ overdue }) => overdue > 0 && <Tag tone="danger" label={`${overdue} overdue`} />;

const columnsIn = (base) => [
  textColumn('Owed to', ({ name }) => name, { flex: 1.4 }),
  textColumn('Entries', ({ owed }) => owed.count, { width: 76, from: 720, tone: 'secondary' }),
  dateColumn('First due', ({ debts }) => debts[0].dueDate),
  textColumn('Overdue', ({ overdue }) => overdue, { width: 112, from: 720, render: overdueTag }),
  {
    key: 'owed',
    title: 'To pay',
    flex: 2.2,
    from: 900,
    align: 'right',
    variant: 'figureSmall',
    render: ({ owed }) => describeTally(owed),
  },
  textColumn(`In ${base}`, ({ owed }) => owed.converted, {
    width: 132,
    align: 'right',
    render: ({ owed }) => <ConvertedSum tally={owed} />,
  }),
];

/** The debts added up for each supplier or person. */
export function Creditors({ debts, onOpen, ...states }) {
  const today = useToday();
  const rates = useRates();
  const nameOf = useNameOf();
  const creditors = useMemo(() => byCreditor(debts, { rates, today, nameOf }), [debts, rates, today, nameOf]);
  const columns = useMemo(() => columnsIn(rates.base), [rates.base]);
  if (useOffice())
    return (
      <Table
        label="To pay, by supplier or person"
        columns={columns}
        rows={creditors}
        onPress={onOpen}
        {...states}
      />
    );

  const draw = (creditor) => (
    <ListRow
      icon={creditor.isPerson ? 'person-outline' : 'storefront-outline'}
      title={creditor.name}
      subtitle={entriesIn(creditor.owed)}
      value={currenciesIn(creditor.owed).map((currency) => (
        <Text key={currency} variant="figure">
          {formatMoney(creditor.owed.cents[currency], currency)}
        </Text>
      ))}
      status={overdueTag(creditor)}
      onPress={() => onOpen(creditor)}
    />
  );
  return <List items={creditors} renderItem={draw} {...states} />;
}
