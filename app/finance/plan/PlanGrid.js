import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { formatMonth } from '@/domain/dates';
import { isBlockOfCells } from '@/domain/finance/pastedBudgets';
import { cellOf } from '@/domain/finance/yearPlan';
import { sumOf } from '@/domain/money';
import { Row, Text, Touchable } from '@/src/components';
import { useOffice } from '@/src/hooks/layout';
import { TOUCH, colours, outlined, radius, ruled, space } from '@/src/theme';
import { Figure, figureOf, PlanCell } from './PlanCell';

const FIGURE_ADVANCE = 7.3;
const widthFor = (amounts) =>
  Math.max(6, ...amounts.map((cents) => figureOf(cents).length)) * FIGURE_ADVANCE + 16;

function RowHead({ row, onFill }) {
  const name = (
    <Text
      variant={row.categoryIds ? 'strong' : 'body'}
      tone={onFill && 'accent'}
      lines={2}
      maxFontSizeMultiplier={1.2}
      style={styles.name}
    >
      {row.name}
    </Text>
  );
  const style = [styles.row, styles.head, row.categoryIds && styles.sum];
  if (!onFill) return <View style={style}>{name}</View>;
  return (
    <Touchable label={`Fill ${row.name}`} onPress={() => onFill(row)} style={style}>
      {name}
    </Touchable>
  );
}

/**
 * Categories by months. A row with `categoryIds` adds those up. Its cells can be typed in if it has `onFillRow`.
 * The names and the months stay in view as the figures scroll.
 */
export function PlanGrid({ rows, months, plan: { stored, typed, changes, fill }, onFillRow, onPaste }) {
  const names = { width: useOffice() ? 184 : 120, flexShrink: 0 };
  const [room, setRoom] = useState(0);
  const heads = useRef();
  const changed = new Map(changes.map((change) => [cellOf(change), change]));
  const centsAt = (cell) => changed.get(cell)?.cents ?? stored.get(cell) ?? 0;
  const figures = rows.map(({ id, categoryIds = [id] }) =>
    months.map((month) => sumOf(categoryIds.map((categoryId) => centsAt(cellOf({ categoryId, month }))))),
  );
  const year = { width: widthFor(figures.map(sumOf)) + space.sm, paddingRight: space.sm };
  const column = {
    width: Math.max(widthFor(figures.flat()), Math.floor((room - year.width) / months.length)),
  };
  const monthNames = months.map((month) => formatMonth(month, 'MMMM'));

  // Handed on in a ref, so that typing draws only its own cell again.
  const actions = useRef({ inputs: new Map() });
  useEffect(() => {
    const ids = rows.filter((row) => !row.categoryIds).map(({ id }) => id);
    Object.assign(actions.current, {
      change: (text, at) => (isBlockOfCells(text) ? onPaste(text, at) : fill({ [cellOf(at)]: text })),
      moveDown: ({ categoryId, month }) =>
        actions.current.inputs.get(cellOf({ categoryId: ids[ids.indexOf(categoryId) + 1], month }))?.focus(),
    });
  });

  function drawCell(row, cents, index) {
    if (row.categoryIds || !onFillRow) return <Figure cents={cents} strong={row.categoryIds} />;
    const at = { categoryId: row.id, month: months[index] };
    return (
      <PlanCell
        {...at}
        label={`${row.name}, ${monthNames[index]}`}
        cents={cents}
        typed={typed[cellOf(at)]}
        isChanged={changed.has(cellOf(at))}
        error={changed.get(cellOf(at))?.error}
        actions={actions}
      />
    );
  }
  const heading = (words, style) => (
    <Text key={words} variant="overline" align="right" style={[styles.heading, style]}>
      {words}
    </Text>
  );

  return (
    <View style={styles.frame}>
      <Row gap="none" style={ruled}>
        <Text variant="overline" style={[styles.head, names]}>
          Category
        </Text>
        <ScrollView
          ref={heads}
          aria-hidden
          horizontal
          scrollEnabled={false}
          onLayout={(event) => setRoom(event.nativeEvent.layout.width)}
        >
          {monthNames.map((name) => heading(name.slice(0, 3), column))}
          {heading('Year', [year, { paddingRight: space.md }])}
        </ScrollView>
      </Row>
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" automaticallyAdjustKeyboardInsets>
        <Row gap="none" align="flex-start">
          <View style={names}>
            {rows.map((row) => (
              <RowHead key={row.id} row={row} onFill={row.categoryIds ? undefined : onFillRow} />
            ))}
          </View>
          <ScrollView
            horizontal
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={16}
            onScroll={(event) =>
              heads.current.scrollTo({ x: event.nativeEvent.contentOffset.x, animated: false })
            }
          >
            <View>
              {rows.map((row, place) => (
                <Row
                  key={row.id}
                  gap="none"
                  role="group"
                  aria-label={row.name}
                  style={[styles.row, row.categoryIds && styles.sum]}
                >
                  {figures[place].map((cents, index) => (
                    <View key={months[index]} role="group" aria-label={monthNames[index]} style={column}>
                      {drawCell(row, cents, index)}
                    </View>
                  ))}
                  <View style={year}>
                    <Figure strong cents={sumOf(figures[place])} />
                  </View>
                </Row>
              ))}
            </View>
          </ScrollView>
        </Row>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...outlined, flex: 1, borderRadius: radius.panel, overflow: 'hidden' },
  row: { ...ruled, height: TOUCH + 1 },
  sum: { backgroundColor: colours.raised },
  head: { justifyContent: 'center', paddingLeft: space.md, paddingRight: space.xs },
  name: { fontSize: 13, lineHeight: 16 },
  heading: { paddingVertical: 10, paddingRight: 5 },
});
