import { useOffice } from '@/src/hooks/layout';
import { useReceived } from '@/src/hooks/records';
import { SyncMark } from '../Tag';
import { List } from './List';
import { ListRow } from './ListRow';
import { Table } from './Table';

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
  if (useOffice()) {
    return (
      <Table
        label={label}
        columns={columns}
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

/** A cell that gives way to the record's pending or failed mark. */
export const orSyncMark = (render) =>
  function markedCell(record) {
    return record.sync ? <SyncMark sync={record.sync} /> : render(record);
  };
