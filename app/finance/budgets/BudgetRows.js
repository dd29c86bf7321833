import { unbudgeted } from '@/domain/finance/budgets';
import { formatMoney } from '@/domain/money';
import { List, ListRow, Row, Table, Text } from '@/src/components';
import { useRates } from '@/src/hooks/finance';
import { useOffice } from '@/src/hooks/layout';
import { BudgetBar, ConvertedSum } from '../figures';

const leftOf = ({ budget }) => budget && budget.cents - budget.spent.converted;
const outsideOf = ({ spent, budget }) => unbudgeted(spent, budget);

const amounts = (read) => ({
  align: 'right',
  variant: 'figure',
  sortBy: (row) => read(row) ?? 0,
  render: (row) => (read(row) === undefined ? '–' : formatMoney(read(row))),
});

const tallies = (read) => ({
  ...amounts((row) => read(row)?.converted),
  render: (row) => (read(row) ? <ConvertedSum tally={read(row)} /> : '–'),
});

/** Budget against actual for `rows` of `{ id, name, spent, budget }`. */
export function BudgetRows({ subject, rows, header, onPress }) {
  const { base } = useRates();
  if (useOffice()) {
    const columns = [
      { key: 'name', title: subject, flex: 1.5, sortBy: ({ name }) => name },
      { key: 'budget', title: 'Budget', ...amounts(({ budget }) => budget?.cents) },
      { key: 'actual', title: 'Actual', ...tallies(({ budget }) => budget?.spent) },
      { key: 'left', title: 'Left', ...amounts(leftOf) },
      rows.some((row) => outsideOf(row).count) && {
        key: 'outside',
        title: 'Unbudgeted',
        ...tallies(outsideOf),
      },
      {
        key: 'use',
        title: 'Against budget',
        flex: 2,
        align: 'right',
        variant: 'small',
        sortBy: ({ budget }) => (budget ? budget.spent.converted / budget.cents : -1),
        render: ({ budget }) => (budget ? <BudgetBar inTable comparison={budget} /> : 'No budget'),
      },
    ];
    return (
      <Table
        label="Budgets"
        columns={columns.filter(Boolean)}
        rows={rows}
        header={header}
        onPress={onPress}
      />
    );
  }

  const draw = (row) => (
    <ListRow
      onPress={onPress && (() => onPress(row))}
      title={
        <Row>
          <Text variant="strong" lines={1} grow>
            {row.name}
          </Text>
          <ConvertedSum tally={row.budget?.spent ?? row.spent} currency={base} />
        </Row>
      }
      subtitle={
        <>
          <Text variant="small">
            {row.budget ? `Budget ${formatMoney(row.budget.cents, base)}` : 'No budget'}
            {row.budget &&
              outsideOf(row).converted !== 0 &&
              ` · ${formatMoney(outsideOf(row).converted, base)} more unbudgeted`}
          </Text>
          {row.budget && <BudgetBar comparison={row.budget} />}
        </>
      }
    />
  );
  return <List items={rows} renderItem={draw} header={header} />;
}
