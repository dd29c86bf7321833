import { useState } from 'react';
import { TABLES } from '@/domain/tables';
import { newId } from '@/src/device/ids';
import { useRecordActions } from '@/src/hooks/actions';
import { RecordNotices } from '../changes/RecordNotices';
import { Notice } from '../Notice';
import { useZodForm } from './Form';
import { FormSheet } from './FormSheet';
import { showSaved } from './saved';
import { useDraft } from './useDraft';

/**
 * Edits `record`, or makes one from `blank`. `children` may be a function of the id, which a file's path holds.
 * If the app stops while it is open, the same form takes up what was typed when it is next opened.
 */
export function RecordForm({
  table,
  noun,
  record,
  blank = {},
  unsaved,
  onSaved,
  onClose,
  children,
  ...sheet
}) {
  const { save, isSaved } = useRecordActions();
  const [context] = useState(() => ({ id: record?.id ?? blank.id ?? newId(), opened: record }));
  const form = useZodForm(TABLES[table].schema, { ...blank, ...context.opened });
  const draft = useDraft([table, record?.id, blank.vesselId, blank.userId].join('/'), form, {
    context,
    filled: unsaved,
    // A fresh scan comes first.
    only: unsaved && 'new',
    isSaved: ({ id }) => !record && isSaved(table, id),
  });
  const { id, opened, typed } = draft.resumed?.typed ? draft.resumed : context;

  async function submit(values) {
    await save(table, { ...values, id }, opened);
    showSaved(noun, table, { ...opened, ...values, id });
    onSaved?.(id);
  }

  function close() {
    draft.clear();
    onClose();
  }

  if (!draft.ready) return null;
  return (
    <FormSheet
      form={form}
      title={`${opened ? 'Edit' : 'New'} ${noun}`}
      submitLabel={`Save ${noun}`}
      done={false}
      unsaved={unsaved || Boolean(typed)}
      resumed={Boolean(draft.resumed)}
      onSubmit={submit}
      onClose={close}
      {...sheet}
    >
      <RecordNotices table={table} id={id} />
      {typed && <Notice tone="accent">This is what you had entered, and not yet saved.</Notice>}
      {typeof children === 'function' ? children(id) : children}
    </FormSheet>
  );
}
