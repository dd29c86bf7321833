import { formatMoney } from '@/domain/money';
import { Column, Panel, Row, Table, Text, Touchable } from '@/src/components';
import { useRates } from '@/src/hooks/finance';
import { useOffice } from '@/src/hooks/layout';
import { space } from '@/src/theme';
import { BudgetBar, ConvertedSum, figuresRow, setIn } from '../figures';
import { RowName } from '../RowName';

const leftOf = ({ cents, spent }) => cents - spent.converted;
const shareUsed = ({ cents, spent }) => (cents ? spent.converted / cents : -1);

const amounts = (title, read) => ({
  key: title,
  title,
  align: 'right',
  variant: 'figure',
  sortBy: ({ month }) => read(month),
  render: ({ month }) => (month.cents ? formatMoney(read(month)) : '–'),
});

const tallies = (title, side, isShown) => ({
  ...amounts(title, (month) => month[side].converted),
  render: ({ month }) => (isShown(month) ? <ConvertedSum tally={month[side]} /> : '–'),
});

const bars = (title, span, look) => ({
  key: span,
  title,
  flex: look.currency ? 2.5 : 1.7,
  align: 'right',
  variant: 'small',
  sortBy: (row) => shareUsed(row[span]),
  render: (row) => (row[span].cents ? <BudgetBar inTable comparison={row[span]} {...look} /> : 'No budget'),
});

const hasUnbudgeted = ({ unbudgeted }) => unbudgeted.count > 0;

function BudgetTable({ subject, rows, onPress }) {
  const { base } = useRates();
  const columns = [
    {
      key: 'name',
      title: subject,
      flex: 1.8,
      sortBy: ({ name }) => name,
      render: (row) => <RowName row={row} />,
    },
    amounts('Budget', ({ cents }) => cents),
    tallies('Actual', 'spent', ({ cents }) => cents > 0),
    amounts('Left', leftOf),
    rows.some(({ month }) => hasUnbudgeted(month)) && tallies('Unbudgeted', 'unbudgeted', hasUnbudgeted),
    { ...bars('The month', 'month', {}), from: 960 },
    bars('Year so far', 'year', { currency: base }),
  ].filter(Boolean);
  // Sorting would part the categories from their departments.
  const isGrouped = rows.some((row) => row.isDepartment);
  return (
    <Panel style={{ paddingTop: space.xs, paddingBottom: space.xs }}>
      <Table
        inline
        label="Budgets"
        columns={isGrouped ? columns.map(({ sortBy, ...column }) => column) : columns}
        rows={rows}
        onPress={onPress}
      />
    </Panel>
  );
}

const Span = ({ label, comparison }) => (
  <Row align="flex-start">
    <Text variant="small" style={{ minWidth: 40 }}>
      {label}
    </Text>
    <Column grow>
      <BudgetBar comparison={comparison} currency={useRates().base} />
    </Column>
  </Row>
);

function BudgetList({ subject, rows, onPress }) {
  const { base } = useRates();
  return (
    <Panel title={`By ${subject.toLowerCase()}`}>
      <Column gap="none">
        {rows.map(({ month, year, ...row }) => (
          <Touchable key={row.id} onPress={() => onPress(row)} style={[figuresRow, setIn(row)]}>
            <Row>
              <RowName row={row} />
              <ConvertedSum tally={month.cents ? month.spent : month.unbudgeted} currency={base} />
            </Row>
            {month.cents > 0 ? (
              <Span label="Month" comparison={month} />
            ) : (
              <Text variant="small">No budget</Text>
            )}
            {year.cents > month.cents && <Span label="Year" comparison={year} />}
            {month.cents > 0 && hasUnbudgeted(month) && (
              <Text variant="small">{formatMoney(month.unbudgeted.converted, base)} more unbudgeted</Text>
            )}
          </Touchable>
        ))}
      </Column>
    </Panel>
  );
}

/** Budget against actual for `rows` of `{ id, name, month, year }`, the last two being comparisons. */
export const BudgetRows = (props) => (useOffice() ? <BudgetTable {...props} /> : <BudgetList {...props} />);
