import { fieldLabel, fieldText } from '@/domain/describe';
import { recordLink } from '@/domain/links';
import { lostFields, stillLost } from '@/domain/lostEdits';
import { applyFields } from '@/domain/records';
import { askForFiles, saveAirtime } from '@/src/offline/airtime';
import { isFailed, isSave } from '@/src/offline/change';
import { discardedWith } from '@/src/offline/retryPolicy';

/** The user's notices of edits that lost, but for those whose record has come to say the same. */
export const lostEditNotices = (runtime) =>
  runtime.all('notifications').filter(({ lostEdit }) => {
    const record = lostEdit && runtime.get(lostEdit.table, lostEdit.id);
    return record && stillLost(lostEdit, record).length > 0;
  });

/** The action that makes a lost edit again. Those on someone else's entry, and a restore, are commands. */
function redo({ save, remove, command }, { table, id, ...lostEdit }, isOwn) {
  const { deletedAt, ...values } = lostFields(lostEdit);
  if (table === 'expenses' && deletedAt === null) return command('restoreExpense', { expenseId: id });
  if (table === 'expenses' && !isOwn) {
    const name = (deletedAt && 'deleteExpense') || (values.accountId ? 'placeEntry' : 'recategorise');
    return command(name, { expenseId: id, ...values });
  }
  if (table === 'transfers' && !isOwn) return command('deleteCashRecord', { table, id });
  return deletedAt ? remove(table, id) : save(table, { id, ...values });
}

// Headers, and the pauses between requests.
const OVERHEAD = 1.25;

/** What is left to send and fetch, the time that will take at the link's last speed, and this month's bytes. */
export function airtimeOf(runtime) {
  const { bytesToSend, rates, online } = runtime.status();
  const [toSend, toFetch] = [bytesToSend(), runtime.bytesToFetch()];
  const timeLeft = online ? (toSend / rates.up + toFetch / rates.down) * OVERHEAD : undefined;
  return { toSend, toFetch, timeLeft, used: runtime.dataUsed() };
}

export const syncActions = (runtime) => ({
  syncNow: runtime.syncNow,
  saveAirtime: (saving) => saveAirtime(runtime.locals, saving),
  /** Lets go the files that are on hold now, but not those that come later. */
  releaseFiles() {
    const { unsentFiles, lackingFiles } = runtime.status();
    return askForFiles(
      runtime.locals,
      [...unsentFiles, ...lackingFiles].map(({ path }) => path),
    );
  },
  retry: runtime.retry,
  retryAll: () => runtime.retry(...runtime.changes().filter(isFailed)),
  discard: runtime.discard,
  /** The changes that discarding this one removes. */
  discardedWith: ({ id }) => discardedWith(runtime.changes(), id),

  /** Where a failed change can be corrected. A deletion, an alert or a command such as a payment has no form. */
  editLink(change) {
    const [{ table, id, fields }] = change.writes;
    const [link, record] = [recordLink(table, id), runtime.get(table, id)];
    const hasForm = link && isSave(change) && !fields.deletedAt && table !== 'alerts';
    return hasForm && record && !record.deletedAt ? `${link}&edit=1` : undefined;
  },

  /** Each field of a lost edit, with the user's value beside the one that the record has now. */
  compare({ lostEdit }) {
    const { table, id } = lostEdit;
    const record = runtime.get(table, id);
    const words = (copy, field) => fieldText(table, copy, field, runtime.names());
    return stillLost(lostEdit, record).map((field) => ({
      label: fieldLabel(field),
      mine: words(applyFields(record, lostFields(lostEdit)), field),
      theirs: words(record, field),
    }));
  },

  dismiss: ({ id }) => runtime.remove('notifications', id),

  putBack({ id, lostEdit }) {
    const isOwn = runtime.get(lostEdit.table, lostEdit.id).createdBy === runtime.user().id;
    return runtime.together((actions) => [
      redo(actions, lostEdit, isOwn),
      actions.remove('notifications', id),
    ]);
  },
});
