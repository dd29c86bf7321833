import { useMemo, useState } from 'react';
import { categoryIcon } from '@/app/finance/categories';
import {
  EmptyState,
  orSyncMark,
  RecordForm,
  RecordList,
  Tag,
  textColumn,
  TextField,
  ToggleField,
} from '@/src/components';
import { useRecords } from '@/src/hooks/records';

const stateOf = ({ archived }) => (archived ? <Tag label="Archived" /> : 'In use');

const COLUMNS = [
  textColumn('Name', (category) => category.name, { variant: 'strong' }),
  textColumn('Status', (category) => category.archived, {
    width: 130,
    tone: 'secondary',
    render: orSyncMark(stateOf),
  }),
];

function CategoryForm({ category, onClose }) {
  return (
    <RecordForm
      table="categories"
      noun="category"
      record={category}
      blank={{ name: '', archived: false }}
      onClose={onClose}
    >
      <TextField name="name" label="Name" autoFocus={!category} />
      {category && (
        <ToggleField
          name="archived"
          label="Archived"
          hint="Not offered for new entries. Earlier entries keep it."
        />
      )}
    </RecordForm>
  );
}

export function CategoriesTab({ adding, onAddClose }) {
  const all = useRecords('categories');
  const sorted = useMemo(
    () => [...all].sort((a, b) => a.archived - b.archived || a.name.localeCompare(b.name)),
    [all],
  );
  const [editing, setEditing] = useState();
  return (
    <>
      <RecordList
        table="categories"
        label="Categories"
        records={sorted}
        columns={COLUMNS}
        rowOf={(category) => ({
          icon: categoryIcon(category.name),
          title: category.name,
          status: stateOf(category),
        })}
        onPress={setEditing}
        empty={
          <EmptyState
            icon="pricetag-outline"
            title="No categories"
            text="Add one, so that spending can be logged."
          />
        }
      />
      {editing && <CategoryForm category={editing} onClose={() => setEditing(undefined)} />}
      {adding && <CategoryForm onClose={onAddClose} />}
    </>
  );
}
