import { fieldLabel, fieldText } from '@/domain/describe';
import { recordLink } from '@/domain/links';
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

  /** Where a failed change can be corrected. A deletion, an alert or a command such as a payment has no form. */
  editLink({ command = { name: 'save' }, writes: [{ table, id, fields }] }) {
    const link = recordLink(table, id);
    const hasForm = link && command.name === 'save' && !fields.deletedAt && table !== 'alerts';
    return hasForm ? `${link}&edit=1` : undefined;
  },

  /** For an edit that lost: each field with the user's value beside the one that won. */
  compare({ failure, writes: [{ table, id, fields }] }) {
    const { updatedAt: _stamp, ...theirs } = failure.theirs ?? {};
    const words = (values, field) =>
      fieldText(table, applyFields(runtime.get(table, id), values), field, runtime.names());
    return Object.keys(theirs).map((field) => ({
      label: fieldLabel(field),
      mine: words(fields, field),
      theirs: words(theirs, field),
    }));
  },
});
