import { fieldLabel, fieldText } from '@/domain/describe';
import { applyFields } from '@/domain/records';
import { REPLACED } from '@/src/offline/locals';

export const replacedEdits = (runtime) => runtime.locals.entries(REPLACED).map(([, edit]) => edit);

export const syncActions = (runtime) => ({
  syncNow: runtime.syncNow,
  retry: runtime.retry,
  discard: runtime.discard,
  dismiss: (editId) => runtime.locals.set(REPLACED + editId, undefined),

  async retryAll() {
    // An edit that lost overrules someone, so that is decided one at a time.
    const failed = runtime.changes().filter(({ failure }) => failure && !failure.theirs);
    for (const change of failed) await runtime.retry(change.id);
  },

  /** For an edit that lost: each field with the user's value beside the one that won. */
  compare({ failure, writes: [{ table, id, fields }] }) {
    const { updatedAt: _stamp, ...theirs } = failure.theirs ?? {};
    const words = (values, field) =>
      fieldText(table, applyFields(runtime.get(table, id), values), field, runtime.nameOf);
    return Object.keys(theirs).map((field) => ({
      label: fieldLabel(field),
      mine: words(fields, field),
      theirs: words(theirs, field),
    }));
  },
});
