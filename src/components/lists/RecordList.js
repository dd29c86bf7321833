import { useMemo } from 'react';
import { useOffice } from '@/src/hooks/layout';
import { useReceived } from '@/src/hooks/records';
import { Avatar } from '../Avatar';
import { SyncMark } from '../Tag';
import { Text } from '../Text';
import { List } from './List';
import { ListRow } from './ListRow';
import { Table } from './Table';

const ROOM_FOR_ALL = 560;

/** Beside an open record on a small laptop, there is room only for the widest column and the last. */
function givingWay(columns) {
  const [widest] = [...columns].sort((a, b) => (b.flex ?? 0) - (a.flex ?? 0));
  const stays = (column) => column === widest || column === columns.at(-1);
  return columns.map((column) => (stays(column) ? column : { from: ROOM_FOR_ALL, ...column }));
}

/** The `records` of a `table`: under `columns` in the office, and as a ListRow of `rowOf(record)` on a phone. */
export function RecordList({
  table,
  label,
  records,
  columns,
  rowOf,
  sectionOf,
  selectedId,
  onPress,
  header,
  empty,
}) {
  const states = { header, empty, loading: !useReceived(table) };
  const fitted = useMemo(() => givingWay(columns), [columns]);
  if (useOffice()) {
    return (
      <Table
        label={label}
        columns={fitted}
        rows={records}
        selectedKey={selectedId}
        onPress={onPress}
        {...states}
      />
    );
  }
  const draw = (record) => (
    <ListRow sync={record.sync} onPress={onPress && (() => onPress(record))} {...rowOf(record)} />
  );
  return <List items={records} renderItem={draw} sectionOf={sectionOf} {...states} />;
}

/** A column that shows and sorts by the same words. */
export const textColumn = (title, textOf, look) => ({
  key: title,
  title,
  render: textOf,
  sortBy: textOf,
  ...look,
});

export const PERSON_COLUMN = textColumn('Name', (person) => person.displayName, {
  flex: 1.5,
  render: ({ displayName, photoPath }) => (
    <>
      <Avatar name={displayName} photoPath={photoPath} size={28} />
      <Text variant="strong" lines={1} shrink>
        {displayName}
      </Text>
    </>
  ),
});

/** A cell that gives way to the record's pending or failed mark. */
export const orSyncMark = (render) =>
  function markedCell(record) {
    return record.sync ? <SyncMark sync={record.sync} /> : render(record);
  };
