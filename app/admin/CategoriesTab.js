import { useMemo, useState } from 'react';
import { categoryIcon, describeCategory } from '@/app/finance/categories';
import { NO_DEPARTMENT } from '@/domain/finance/departments';
import { USUAL_DEPARTMENTS } from '@/domain/usualCategories';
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
import { useDepartments } from '@/src/hooks/finance';
import { useRecords } from '@/src/hooks/records';

const stateOf = ({ archived }) => (archived ? <Tag label="Archived" /> : 'In use');

const COLUMNS = [
  textColumn('Name', (category) => category.name, { variant: 'strong', flex: 1.5 }),
  textColumn('Code', (category) => category.code, { width: 160, variant: 'figureSmall' }),
  textColumn('Department', (category) => category.department, { tone: 'secondary' }),
  textColumn('Status', (category) => category.archived, {
    width: 130,
    tone: 'secondary',
    render: orSyncMark(stateOf),
  }),
];

function CategoryForm({ category, onClose }) {
  const named = useDepartments().filter(({ id }) => id !== NO_DEPARTMENT.id);
  const departments = [...new Set([...named.map(({ name }) => name), ...USUAL_DEPARTMENTS])];
  return (
    <RecordForm
      table="categories"
      noun="category"
      record={category}
      blank={{ name: '', code: '', department: '', archived: false }}
      onClose={onClose}
    >
      <TextField name="name" label="Name" autoFocus={!category} />
      <TextField
        name="code"
        label="Code"
        placeholder="Optional"
        hint="Its number in your chart of accounts, for exports."
        autoCorrect={false}
      />
      <TextField
        name="department"
        label="Department"
        placeholder="Optional"
        hint="Dashboards and budgets add up each department."
        suggestions={departments}
      />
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
          subtitle: describeCategory(category),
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
