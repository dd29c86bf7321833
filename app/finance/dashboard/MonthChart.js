import { StyleSheet, View } from 'react-native';
import { formatMonth, monthsEnding } from '@/domain/dates';
import { countOf } from '@/domain/describe';
import { RATE_MISSING } from '@/domain/finance/rates';
import { emptyTally } from '@/domain/finance/totals';
import { formatMoney } from '@/domain/money';
import { Panel, Row, Tag, Text, Touchable } from '@/src/components';
import { useRates, useSpending } from '@/src/hooks/finance';
import { useOffice } from '@/src/hooks/layout';
import { colours, space } from '@/src/theme';

// Each unit serves while the tallest bar's label has at most three figures.
const UNITS = [
  { cents: 100, name: '' },
  { cents: 100_000, name: 'thousand ' },
  { cents: 100_000_000, name: 'million ' },
];

function gapTag(gaps) {
  if (gaps.length === 0) return null;
  const months = new Set(gaps.map((gap) => gap.month));
  const which =
    months.size === 1
      ? `${formatMonth(gaps[0].month, 'MMM')}: ${gaps.map((gap) => gap.currency).join(', ')}`
      : `${countOf(months.size, 'month')}:`;
  return <Tag tone="caution" label={`${which} ${RATE_MISSING}`} />;
}

export function MonthChart({ vessel, period, onOpen }) {
  const office = useOffice();
  const { base } = useRates();
  const months = monthsEnding(period.month, 12);
  const { byMonth, total, missing } = useSpending(months, vessel?.id);
  const tallest = Math.max(1, ...[...byMonth.values()].map((tally) => tally.converted));
  const unit = UNITS.find(({ cents }) => tallest / cents < 999.5) ?? UNITS.at(-1);
  const small = !office && styles.small;

  function bar(month) {
    const { converted, gaps } = byMonth.get(month) ?? emptyTally();
    const doubt = (gaps.length > 0 && RATE_MISSING) || (missing.includes(month) && 'not all received');
    const share = Math.max(0, converted) / tallest;
    const units = converted / unit.cents;
    return (
      <Touchable
        key={month}
        label={[formatMonth(month), formatMoney(converted, base), doubt].filter(Boolean).join(', ')}
        onPress={() => onOpen(month)}
        style={styles.column}
      >
        <View style={{ flexGrow: 100 * (1 - share) }} />
        <Text
          variant="figureSmall"
          tone={doubt ? 'caution' : 'secondary'}
          align="center"
          allowFontScaling={false}
          style={small}
        >
          {units.toFixed(units !== 0 && Math.abs(units) < 9.95 ? 1 : 0)}
          {doubt && '+'}
        </Text>
        <View
          style={[
            styles.bar,
            { flexGrow: 100 * share },
            period.months.includes(month) && styles.inPeriod,
            doubt && styles.open,
          ]}
        />
        <Text variant="small" align="center" allowFontScaling={false} style={small}>
          {formatMonth(month, 'MMM')}
        </Text>
      </Touchable>
    );
  }

  return (
    <Panel title={`By month · ${unit.name}${base}`} aside={gapTag(total.gaps)} style={styles.panel}>
      <Row align="stretch" style={[styles.chart, { gap: office ? space.sm : 2 }]}>
        {months.map(bar)}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1 },
  chart: { flexGrow: 1, minHeight: 170 },
  column: { flex: 1, gap: space.xs },
  bar: { minHeight: 2, borderTopLeftRadius: 3, borderTopRightRadius: 3, backgroundColor: colours.bar },
  inPeriod: { backgroundColor: colours.accent },
  open: { borderTopWidth: 2, borderTopColor: colours.caution },
  small: { fontSize: 10 },
});
