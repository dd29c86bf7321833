import { StyleSheet } from 'react-native';
import { isMainCurrency, MAIN_CURRENCIES } from '@/domain/currencies';
import { currenciesIn, describeTally, isAllInBase } from '@/domain/finance/totals';
import { formatMoney, sumOf } from '@/domain/money';
import { Column, Panel, Row, Table, Text, Touchable } from '@/src/components';
import { useRates } from '@/src/hooks/finance';
import { useOffice } from '@/src/hooks/layout';
import { TOUCH, space } from '@/src/theme';
import { BudgetBar, ConvertedSum, figuresRow, setIn } from '../figures';
import { RowName } from '../RowName';

export const otherCurrenciesIn = (tally) => currenciesIn(tally).filter((code) => !isMainCurrency(code));

export const baseFirst = (base) => [...new Set([base, ...MAIN_CURRENCIES])];

function BreakdownTable({ title, rows, onOpen }) {
  const { base } = useRates();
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
  const hasBudgets = rows.some(({ budget }) => budget?.cents);
  const columns = [
    { key: 'name', title, flex: 1.6, render: (row) => <RowName row={row} /> },
    ...baseFirst(base).map((currency) => ({
      key: currency,
      title: currency,
      align: 'right',
      tone: 'muted',
      render: (row) => figure(row, currency),
    })),
    rows.some(({ tally }) => otherCurrenciesIn(tally).length > 0) && {
      key: 'others',
      title: `Others in ${base}`,
      flex: 1.15,
      from: hasBudgets ? 900 : 0,
      align: 'right',
      variant: 'figureSmall',
      render({ tally }) {
        const worths = otherCurrenciesIn(tally).map((currency) => tally.worth[currency]);
        return worths.length > 0 ? formatMoney(sumOf(worths)) : '–';
      },
    },
    {
      key: 'converted',
      title: `In ${base}`,
      flex: 1.15,
      align: 'right',
      render: ({ tally }) => <ConvertedSum tally={tally} />,
    },
    hasBudgets && {
      key: 'budget',
      title: 'Against budget',
      flex: 2.6,
      align: 'right',
      variant: 'small',
      render: ({ budget }) =>
        budget?.cents ? <BudgetBar inTable comparison={budget} currency={base} /> : 'No budget',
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

const MOST_NAMED = 3;

/** The largest of a tally's currencies. Its entries, a tap away, have them all. */
function inBrief(tally) {
  const currencies = currenciesIn(tally).sort((a, b) => tally.worth[b] - tally.worth[a]);
  if (currencies.length <= MOST_NAMED + 1) return describeTally(tally);
  return `${describeTally(tally, ' · ', currencies.slice(0, MOST_NAMED))} · ${currencies.length - MOST_NAMED} more`;
}

function BreakdownList({ rows, onOpen }) {
  const { base } = useRates();
  return (
    <Column gap="none">
      {rows.map((row) => (
        <Touchable key={row.id} onPress={() => onOpen(row.filters)} style={[figuresRow, setIn(row)]}>
          <Row>
            <RowName row={row} />
            <ConvertedSum tally={row.tally} currency={base} />
          </Row>
          {!isAllInBase(row.tally, base) && !row.isDepartment && !row.isTotal && (
            <Text variant="figureSmall">{inBrief(row.tally)}</Text>
          )}
          {row.budget?.cents > 0 && <BudgetBar comparison={row.budget} currency={base} />}
        </Touchable>
      ))}
    </Column>
  );
}

/** `rows` are `{ id, name, remark?, tally, budget?, filters }`. Each figure opens the entries behind it. */
export function Breakdown({ title, rows, total, budget, onOpen }) {
  const office = useOffice();
  const all =
    rows.length === 1 ? rows : [...rows, { id: 'total', name: 'Total', isTotal: true, tally: total, budget }];
  const Rows = office ? BreakdownTable : BreakdownList;
  return (
    <Panel title={!office && title} style={office && styles.panel}>
      <Rows title={title} rows={all} onOpen={onOpen} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, paddingTop: space.md, paddingBottom: space.xs },
  figure: { minHeight: TOUCH, justifyContent: 'center' },
});
