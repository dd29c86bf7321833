import { StyleSheet, View } from 'react-native';
import { formatMonth } from '@/domain/dates';
import { formatMoney } from '@/domain/money';
import { Panel, Row, Text, Touchable } from '@/src/components';
import { useRates } from '@/src/hooks/finance';
import { useOffice } from '@/src/hooks/layout';
import { colours, space } from '@/src/theme';

// Each unit serves while the tallest bar's label has at most three figures.
const UNITS = [
  { cents: 100, name: '' },
  { cents: 100_000, name: 'thousand ' },
  { cents: 100_000_000, name: 'million ' },
];

function Bar({ bar: { month, cents, budget = 0, doubt, chosen }, tallest, unit, onPress }) {
  const { base } = useRates();
  const small = !useOffice() && styles.small;
  const heightOf = (amount) => `${(Math.max(0, amount) / tallest) * 100}%`;
  const isOver = budget > 0 && cents > budget;
  const units = cents / unit.cents;
  const words = [
    formatMonth(month),
    `${formatMoney(cents, base)}${budget ? ` of ${formatMoney(budget, base)}` : ''}`,
    isOver && 'over budget',
    doubt,
  ];
  return (
    <Touchable label={words.filter(Boolean).join(', ')} onPress={() => onPress(month)} style={styles.column}>
      <View style={styles.plot}>
        <View
          style={[styles.bar, { height: heightOf(cents) }, chosen && styles.chosen, doubt && styles.open]}
        />
        {isOver && (
          <View style={[styles.over, { bottom: heightOf(budget), height: heightOf(cents - budget) }]} />
        )}
        {budget > 0 && <View style={[styles.budget, { bottom: heightOf(budget) }]} />}
        <Text
          variant="figureSmall"
          tone={doubt ? 'caution' : 'secondary'}
          align="center"
          allowFontScaling={false}
          style={[styles.label, small, { bottom: heightOf(Math.max(cents, budget)) }]}
        >
          {units.toFixed(units !== 0 && Math.abs(units) < 9.95 ? 1 : 0)}
          {doubt && '+'}
        </Text>
      </View>
      <Text variant="small" align="center" allowFontScaling={false} style={small}>
        {formatMonth(month, 'MMM')}
      </Text>
    </Touchable>
  );
}

/** Each of the `bars` is `{ month, cents, budget?, chosen?, doubt? }`, where a doubt says why it may be more. */
export function MonthBars({ title, aside, bars, onPress }) {
  const { base } = useRates();
  const tallest = Math.max(1, ...bars.flatMap(({ cents, budget = 0 }) => [cents, budget]));
  const unit = UNITS.find(({ cents }) => tallest / cents < 999.5) ?? UNITS.at(-1);
  return (
    <Panel title={`${title} · ${unit.name}${base}`} aside={aside} style={styles.panel}>
      <Row align="stretch" style={[styles.chart, { gap: useOffice() ? space.sm : 2 }]}>
        {bars.map((bar) => (
          <Bar key={bar.month} bar={bar} tallest={tallest} unit={unit} onPress={onPress} />
        ))}
      </Row>
    </Panel>
  );
}

const across = { position: 'absolute', left: 0, right: 0 };
const rounded = { borderTopLeftRadius: 3, borderTopRightRadius: 3 };

const styles = StyleSheet.create({
  panel: { flexGrow: 1 },
  chart: { flexGrow: 1, minHeight: 170 },
  column: { flex: 1, gap: space.xs },
  plot: { flex: 1, marginTop: 22 },
  bar: { ...across, ...rounded, bottom: 0, minHeight: 2, backgroundColor: colours.bar },
  chosen: { backgroundColor: colours.accent },
  open: { borderTopWidth: 2, borderTopColor: colours.caution },
  over: { ...across, ...rounded, backgroundColor: colours.danger },
  budget: { ...across, height: 2, backgroundColor: colours.secondary },
  label: { ...across, marginBottom: space.xs },
  small: { fontSize: 10 },
});
