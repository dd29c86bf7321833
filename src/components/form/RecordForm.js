import { useState } from 'react';
import { TABLES } from '@/domain/tables';
import { newId } from '@/src/device/ids';
import { useRecordActions } from '@/src/hooks/actions';
import { useDraft } from '@/src/hooks/local';
import { RecordNotices } from '../changes/RecordNotices';
import { Notice } from '../Notice';
import { useKeeping, useZodForm } from './Form';
import { FormSheet } from './FormSheet';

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
  const drafts = useDraft([table, record?.id, blank.vesselId, blank.userId].join('/'));
  const [{ id, opened, typed, resumed }] = useState(() => {
    const { draft } = drafts;
    // A fresh scan comes first. And the app may have stopped between saving a record and clearing its draft.
    if (!draft || unsaved || (!record && isSaved(table, draft.id)))
      return { id: record?.id ?? blank.id ?? newId(), opened: record };
    return { opened: record, ...draft, resumed: true };
  });
  const form = useZodForm(TABLES[table].schema, typed ?? { ...blank, ...opened });
  useKeeping(form, (values, changed) =>
    drafts.keep({ id, ...((changed || typed || unsaved) && { opened, typed: values }) }),
  );

  function close() {
    drafts.clear();
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title={`${opened ? 'Edit' : 'New'} ${noun}`}
      submitLabel={`Save ${noun}`}
      unsaved={unsaved || Boolean(typed)}
      resumed={resumed}
      onSubmit={(values) => save(table, { ...values, id }, opened).then(onSaved)}
      onClose={close}
      {...sheet}
    >
      <RecordNotices table={table} id={id} />
      {typed && <Notice tone="accent">This is what you had entered, and not yet saved.</Notice>}
      {typeof children === 'function' ? children(id) : children}
    </FormSheet>
  );
}
