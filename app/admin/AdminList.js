import { List, ListRow, Table } from '@/src/components';
import { useOffice } from '@/src/hooks/layout';
import { useReceived } from '@/src/hooks/records';

/** The `records` of a `table`: under `columns` in the office, and as a ListRow of `rowOf(record)` on a phone. */
export function AdminList({ table, label, records, columns, rowOf, selectedId, onPress, header, empty }) {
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
  return (
    <List
      items={records}
      renderItem={(record) => (
        <ListRow sync={record.sync} onPress={onPress && (() => onPress(record))} {...rowOf(record)} />
      )}
      {...states}
    />
  );
}

/** A column that shows and sorts by the same words. */
export const textColumn = (title, textOf, look) => ({
  key: title,
  title,
  render: textOf,
  sortBy: textOf,
  ...look,
});
