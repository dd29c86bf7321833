import { afterSettlement, describeOutcome } from '@/domain/charters/account';
import { formatDate } from '@/domain/dates';
import { formatMoney } from '@/domain/money';
import { Column, Grid, ListRow, Panel, ProgressBar, Row, Text } from '@/src/components';
import { useParams } from '@/src/hooks/navigation';
import { RateMissing } from '../figures';

function Bars({ title, totals, currency }) {
  const largest = Math.max(1, ...totals.map(([, cents]) => cents));
  return (
    <Panel title={title} style={{ flexGrow: 1 }}>
      {totals.map(([name, cents]) => (
        <Column key={name} gap="xs">
          <Row between>
            <Text grow>{name}</Text>
            <Text variant="figure">{formatMoney(cents, currency)}</Text>
          </Row>
          <ProgressBar label={name} value={cents / largest} />
        </Column>
      ))}
    </Panel>
  );
}

function Rows({ title, aside, rows, currency, numbered, empty, tone }) {
  const [, setParams] = useParams();
  const open = ({ id, category }) =>
    setParams(category ? { entry: id, transfer: undefined } : { transfer: id, entry: undefined });
  return (
    <Panel title={title} aside={aside} tone={tone}>
      <Column gap="none">
        {rows.length === 0 && <Text tone="muted">{empty}</Text>}
        {rows.map((row, index) => (
          <ListRow
            key={index}
            title={numbered ? `${index + 1}. ${row.title}` : row.title}
            subtitle={[formatDate(row.date, 'D MMM'), row.category].filter(Boolean).join(' · ')}
            value={row.gap ? <RateMissing /> : formatMoney(row.worth, currency)}
            status={
              row.currency !== currency && (
                <Text variant="figureSmall">{formatMoney(row.cents, row.currency)}</Text>
              )
            }
            onPress={() => open(row)}
          />
        ))}
      </Column>
    </Panel>
  );
}

export function StatementPanels({ currency, statement }) {
  const { rows, totals } = statement;
  const { later, left } = afterSettlement(statement);
  return (
    <>
      {later.length > 0 && (
        <Rows
          title="After settlement"
          tone="caution"
          aside={<Text variant="small">{describeOutcome(left, currency).join(': ')}</Text>}
          rows={later}
          currency={currency}
        />
      )}
      {rows.lines.length > 0 && (
        <Grid min={320} most={2}>
          <Bars title="By category" totals={totals.byCategory} currency={currency} />
          <Bars
            title="By day"
            totals={totals.byDay.map(([date, cents]) => [formatDate(date, 'ddd D MMM'), cents])}
            currency={currency}
          />
        </Grid>
      )}
      <Rows
        title="Money received"
        rows={rows.money}
        currency={currency}
        empty="No allowance has been received yet."
      />
      <Rows
        title="Spending"
        numbered
        rows={rows.lines}
        currency={currency}
        empty="Tick “Charge to the charter” on an expense, and it is listed here."
      />
    </>
  );
}
