import { countOf } from '@/domain/describe';
import { RECAP_COLUMNS } from '@/domain/finance/recap';
import { formatFigure } from '@/domain/money';
import { Column, Panel, Row, Table, Tag, Text, Touchable } from '@/src/components';
import { useOffice } from '@/src/hooks/layout';
import { useShowEntries } from './drillDown';
import { RateMissing, figuresRow } from './figures';

const rowLabel = (row) => <Text variant={row.converted ? 'strong' : 'body'}>{row.label}</Text>;

const figure = (row, column) => (
  <Text variant="figure" tone={row.converted ? 'text' : 'secondary'}>
    {formatFigure(row[column], row.currency)}
  </Text>
);

const COLUMNS = [
  { key: 'label', title: 'Currency', width: 80, render: rowLabel },
  ...Object.entries(RECAP_COLUMNS).map(([key, title]) => ({
    key,
    title,
    align: 'right',
    render: (row) => figure(row, key),
  })),
];

const Figures = ({ label, rows, onPress }) =>
  useOffice() ? (
    <Table inline label={label} columns={COLUMNS} rows={rows} keyOf={(row) => row.label} onPress={onPress} />
  ) : (
    <Column gap="none">
      {rows.map((row) => (
        <Touchable key={row.label} onPress={() => onPress(row)} style={figuresRow}>
          <Row between>
            {rowLabel(row)}
            {figure(row, 'total')}
          </Row>
          <Text variant="figureSmall">
            {formatFigure(row.paid, row.currency)} paid · {formatFigure(row.unpaid, row.currency)} unpaid
          </Text>
        </Touchable>
      ))}
    </Column>
  );

export function RecapSection({ section: { kind, title, entries, sums, overpaid, rows } }) {
  const showEntries = useShowEntries();
  const open = (row) =>
    showEntries({ kind, span: undefined, currency: row.converted ? undefined : row.currency });
  const aside = (
    <Row wrap style={{ flexShrink: 1 }}>
      {sums.total.gaps.length > 0 && <RateMissing />}
      {sums.overdue > 0 && <Tag tone="danger" label={`${sums.overdue} overdue`} />}
      {overpaid > 0 && <Tag tone="danger" label={`${overpaid} overpaid`} />}
      <Text variant="small">{countOf(entries.length, 'entry', 'entries')}</Text>
    </Row>
  );
  return (
    <Panel title={title} aside={aside} style={{ flexGrow: 1 }}>
      {entries.length > 0 ? (
        <Figures label={title} rows={rows} onPress={open} />
      ) : (
        <Text tone="muted">None in this month.</Text>
      )}
    </Panel>
  );
}
