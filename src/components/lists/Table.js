import { isValidElement, memo, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View, useWindowDimensions } from 'react-native';
import { fold } from '@/domain/search';
import { TOUCH, colours, outlined, radius, ruled, space } from '@/src/theme';
import { Icon } from '../Icon';
import { Column } from '../layout';
import { usePagePadding } from '../Page';
import { Loading } from '../states';
import { asText, Text } from '../Text';
import { Touchable } from '../Touchable';
import { byId } from './List';

const widthOf = ({ width, flex = 1 }) => (width ? { width, flexShrink: 0 } : { flex });
const sizeOf = (column) => [styles.cell, widthOf(column), column.align === 'right' && styles.right];

function sortRows(rows, sortBy, descending) {
  const direction = descending ? -1 : 1;
  return rows
    .map((row) => {
      const key = sortBy(row) ?? '';
      return { row, key: typeof key === 'string' ? fold(key) : key };
    })
    .sort((a, b) => direction * (Number(a.key > b.key) - Number(a.key < b.key)))
    .map(({ row }) => row);
}

function ColumnHead({ column, sort, onSort }) {
  const sorted = sort?.key === column.key;
  const title = asText(column.title, {
    variant: 'overline',
    lines: 1,
    shrink: true,
    tone: sorted ? 'text' : 'muted',
  });
  const order = sort?.descending ? 'descending' : 'ascending';
  return (
    <View role="columnheader" aria-sort={sorted ? order : undefined} style={sizeOf(column)}>
      {column.sortBy ? (
        <Touchable
          label={`Sort by ${column.title}`}
          onPress={() => onSort({ key: column.key, descending: sorted && !sort.descending })}
          style={styles.sorter}
          hoverStyle={null}
        >
          {title}
          {sorted && <Icon name={sort.descending ? 'arrow-down' : 'arrow-up'} size={12} tone="accent" />}
        </Touchable>
      ) : (
        title
      )}
    </View>
  );
}

// Plain words are their own cell: a table's speed goes by how many elements it draws.
function drawCell(row, column) {
  const { key, render, variant, tone, align, lines = 1 } = column;
  const content = render ? render(row) : row[key];
  if (isValidElement(content)) {
    return (
      <View key={key} role="cell" style={sizeOf(column)}>
        {content}
      </View>
    );
  }
  return (
    <Text
      key={key}
      role="cell"
      variant={variant}
      tone={tone}
      align={align}
      lines={lines}
      style={widthOf(column)}
    >
      {content}
    </Text>
  );
}

const TableRow = memo(function TableRow({ row, columns, onPress, selected, height, style }) {
  const Frame = onPress ? Touchable : View;
  return (
    <Frame
      role="row"
      onPress={onPress && (() => onPress(row))}
      style={[styles.row, style, selected && styles.selected, height && { height }]}
    >
      {columns.map((column) => drawCell(row, column))}
    </Frame>
  );
});

/**
 * The office's list. A column is `{ key, title, width | flex, align, variant, tone, render(row), sortBy(row) }`.
 * A column with `from` shows only from that width of the table. Its words may take 2 `lines`.
 * It fills a page and draws only the rows in view; `inline` draws a few rows inside a Panel instead.
 */
export function Table({
  label,
  columns: allColumns,
  rows,
  keyOf = byId,
  onPress,
  selectedKey,
  initialSort,
  header,
  loading,
  empty,
  inline,
}) {
  const [sort, setSort] = useState(initialSort);
  const height = Math.ceil(TOUCH * Math.max(1, useWindowDimensions().fontScale)) + 1;
  const padding = usePagePadding();
  const [width, setWidth] = useState(Infinity);
  const measure = (event) => setWidth(event.nativeEvent.layout.width);
  const room = Math.max(0, ...allColumns.map(({ from = 0 }) => (from <= width ? from : 0)));
  const columns = useMemo(() => allColumns.filter(({ from = 0 }) => room >= from), [allColumns, room]);
  const sortBy = allColumns.find((column) => column.key === sort?.key)?.sortBy;
  const sorted = useMemo(
    () => (sortBy ? sortRows(rows, sortBy, sort.descending) : rows),
    [rows, sortBy, sort],
  );

  const inset = !inline && styles.inset;
  const draw = (row, style) => (
    <TableRow
      row={row}
      columns={columns}
      onPress={onPress}
      selected={keyOf(row) === selectedKey}
      height={inline ? undefined : height}
      style={style}
    />
  );
  const head = (
    <View role="row" style={[styles.row, inset, inline && styles.short]}>
      {columns.map((column) => (
        <ColumnHead key={column.key} column={column} sort={sort} onSort={setSort} />
      ))}
    </View>
  );

  if (inline) {
    return (
      <View role="table" aria-label={label} onLayout={measure}>
        {head}
        {sorted.map((row, index) => (
          <View key={keyOf(row)}>{draw(row, index === sorted.length - 1 && styles.last)}</View>
        ))}
      </View>
    );
  }
  return (
    <Column grow style={padding}>
      {header}
      <View style={styles.frame} onLayout={measure}>
        {rows.length === 0 && (loading ? <Loading /> : empty)}
        {rows.length > 0 && (
          <View role="table" aria-label={label} aria-rowcount={rows.length + 1} style={styles.fill}>
            {head}
            {/* Not FlashList: its recycled rows fall out of order for the Tab key and screen readers. */}
            <FlatList
              data={sorted}
              keyExtractor={keyOf}
              renderItem={({ item }) => draw(item, inset)}
              getItemLayout={(_, index) => ({ index, length: height, offset: height * index })}
              initialNumToRender={12}
              maxToRenderPerBatch={3}
              updateCellsBatchingPeriod={16}
              windowSize={2}
              role="rowgroup"
              tabIndex={0}
            />
          </View>
        )}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { ...outlined, flex: 1, borderRadius: radius.panel, overflow: 'hidden' },
  row: { ...ruled, minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: space.md },
  inset: { paddingHorizontal: space.lg },
  short: { minHeight: 28 },
  last: { borderBottomWidth: 0 },
  selected: { backgroundColor: colours.selected },
  cell: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  right: { justifyContent: 'flex-end' },
  sorter: { minHeight: TOUCH, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
