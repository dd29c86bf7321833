import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { CELLS, cellTime, EVERY_CELL, flipCells } from '@/domain/rest';
import { Row, Text, Touchable } from '@/src/components';
import { DragArea } from '@/src/device/DragArea';
import { colours, radius, TOUCH } from '@/src/theme';

// One four-hour watch to a row, which leaves each cell the width of a thumb.
const COLUMNS = 8;
const ROWS = CELLS / COLUMNS;
const upTo = (count) => Array.from({ length: count }, (_, index) => index);
const slot = (position, size, count) =>
  Math.min(count - 1, Math.max(0, Math.floor((position / size) * count)));

/** A tap flips one cell; a drag flips the stretch of time from where it began. `order` is the day's clock's. */
export function DayGrid({ cells, order = EVERY_CELL, flagged, disabled, onChange }) {
  const [width, setWidth] = useState(COLUMNS * TOUCH);
  const drag = useRef();
  const cellAt = ({ x, y }) => slot(y, ROWS * TOUCH, ROWS) * COLUMNS + slot(x, width, COLUMNS);

  function land(place) {
    drag.current = { from: cellAt(place), cells };
  }

  function extend(place) {
    if (disabled || !drag.current) return;
    const { from, cells: before } = drag.current;
    drag.current.to = cellAt(place);
    onChange(flipCells(before, from, drag.current.to));
  }

  // A finger that slid a little has flipped its cell already, so the tap starts from the same day as the drag.
  function tap(cell) {
    const slid = drag.current?.from === cell && drag.current.to === cell;
    onChange(flipCells(slid ? drag.current.cells : cells, cell));
    drag.current = undefined;
  }

  function drawCell(cell) {
    const work = cells[cell] === '1';
    const times = order.filter((lived) => lived === cell).length;
    const note = times !== 1 && (times ? 'twice' : 'skipped');
    return (
      <Touchable
        key={cell}
        role="checkbox"
        label={`Work at ${cellTime(cell)}${note ? `, ${note}` : ''}`}
        aria-checked={work}
        disabled={disabled}
        onPress={() => tap(cell)}
        style={[styles.cell, work && { backgroundColor: flagged ? colours.danger : colours.accent }]}
        hoverStyle={null}
      >
        <Text
          variant="figureSmall"
          tone={work ? 'ground' : 'secondary'}
          allowFontScaling={false}
          style={{ fontSize: width < COLUMNS * 40 ? 9 : 11 }}
        >
          {cellTime(cell)}
        </Text>
        {note && (
          <Text
            variant="small"
            tone={work ? 'ground' : 'accent'}
            allowFontScaling={false}
            style={styles.note}
          >
            {note}
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <DragArea onLand={land} onDrag={extend} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {upTo(ROWS).map((row) => (
        <Row key={row} gap="none">
          {upTo(COLUMNS).map((column) => drawCell(row * COLUMNS + column))}
        </Row>
      ))}
    </DragArea>
  );
}

const styles = StyleSheet.create({
  note: { fontSize: 9, lineHeight: 11 },
  cell: {
    flex: 1,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colours.panel,
    borderRadius: radius.tag,
    backgroundColor: colours.ground,
  },
});
