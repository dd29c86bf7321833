import { StyleSheet } from 'react-native';
import { describeTally } from '@/domain/finance/totals';
import { formatMoney } from '@/domain/money';
import { Column, Panel, Row, Table, Text, Touchable } from '@/src/components';
import { useRates } from '@/src/hooks/finance';
import { useOffice } from '@/src/hooks/layout';
import { TOUCH, space } from '@/src/theme';
import { BudgetBar, ConvertedSum, figuresRow } from '../figures';

const RowName = ({ row }) => (
  <Column grow gap="none">
    <Text variant={row.filters ? 'body' : 'strong'} lines={1}>
      {row.name}
    </Text>
    {row.remark}
  </Column>
);

function BreakdownTable({ title, rows, onOpen }) {
  const { base, foreign } = useRates();
  function figure({ name, tally, filters }, currency) {
    if (tally.counts[currency] === 0) return '–';
    return (
      <Touchable
        label={`${name}, ${formatMoney(tally.cents[currency], currency)}`}
        onPress={() => onOpen({ ...filters, currency })}
        style={styles.figure}
      >
        <Text variant="figureSmall">{formatMoney(tally.cents[currency])}</Text>
      </Touchable>
    );
  }
  const columns = [
    { key: 'name', title, flex: 1.35, render: (row) => <RowName row={row} /> },
    ...[base, ...foreign].map((currency) => ({
      key: currency,
      title: currency,
      align: 'right',
      tone: 'muted',
      render: (row) => figure(row, currency),
    })),
    {
      key: 'converted',
      title: `In ${base}`,
      flex: 1.15,
      align: 'right',
      render: ({ tally }) => <ConvertedSum tally={tally} />,
    },
    rows.some((row) => row.budget) && {
      key: 'budget',
      title: 'Against budget',
      width: 280,
      align: 'right',
      variant: 'small',
      render: ({ budget }) =>
        budget ? <BudgetBar inTable comparison={budget} currency={base} /> : 'No budget',
    },
  ];
  return (
    <Table
      inline
      label={title}
      columns={columns.filter(Boolean)}
      rows={rows}
      onPress={(row) => onOpen(row.filters)}
    />
  );
}

function BreakdownList({ rows, onOpen }) {
  const { base } = useRates();
  return (
    <Column gap="none">
      {rows.map((row) => (
        <Touchable key={row.id} onPress={() => onOpen(row.filters)} style={figuresRow}>
          <Row>
            <RowName row={row} />
            <ConvertedSum tally={row.tally} currency={base} />
          </Row>
          {row.tally.count > row.tally.counts[base] && (
            <Text variant="figureSmall">{describeTally(row.tally)}</Text>
          )}
          {row.budget && <BudgetBar comparison={row.budget} currency={base} />}
        </Touchable>
      ))}
    </Column>
  );
}

/** `rows` are `{ id, name, remark?, tally, budget?, filters }`. Each figure opens the entries behind it. */
export function Breakdown({ title, rows, total, budget, onOpen }) {
  const office = useOffice();
  const all = rows.length === 1 ? rows : [...rows, { id: 'total', name: 'Total', tally: total, budget }];
  return (
    <Panel title={!office && title} style={office && styles.panel}>
      {office ? (
        <BreakdownTable title={title} rows={all} onOpen={onOpen} />
      ) : (
        <BreakdownList rows={all} onOpen={onOpen} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, paddingTop: space.md, paddingBottom: space.xs },
  figure: { minHeight: TOUCH, justifyContent: 'center' },
});
