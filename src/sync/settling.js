import { settleEdit } from '@/domain/conflicts';
import { fieldLabel } from '@/domain/describe';
import { canRead, writeRefusal } from '@/domain/policy';
import { applyFields, valuesOf } from '@/domain/records';
import { gone } from '@/domain/refusal';
import { TABLES } from '@/domain/tables';
import { asFailed, asSent, isSent, referencesOf } from '@/src/offline/change';
import { isReceived } from '@/src/offline/progress';
import { afterWrite } from '@/src/offline/view';

/** The write of a change for whose record the device holds no copy. */
function wholeWrite({ writes: [write], stamp, madeAt }, { cache, clock }) {
  const { table, id, creates } = write;
  // The days in which a manager can restore an entry start when the server hears of the delete.
  const fields = { ...write.fields, ...(write.fields.deletedAt && { deletedAt: clock.now() }) };
  if (!creates) return { table, id, fields: { ...fields, updatedAt: stamp } };

  const entered = valuesOf(fields, Object.keys(TABLES[table].schema.shape));
  const { stamps } = settleEdit(table, undefined, { fields: entered, stamp, madeAt }, cache.user().id);
  const added = TABLES[table].atCreation?.({ ...fields, id }, cache.user());
  return { table, id, creates, fields: applyFields({}, { ...fields, ...added, ...stamps }) };
}

/** `{ write, lost }` for a change made against `current`. There is no write if nothing of the change holds. */
function settle(change, current, { cache, clock }) {
  const [{ table, id, fields: queued }] = change.writes;
  if (current.deletedAt && queued.deletedAt) return { lost: [] };
  const names = Object.keys(queued).filter(
    (name) => name === 'deletedAt' || name in TABLES[table].schema.shape,
  );
  const edit = { ...change, fields: valuesOf(queued, names) };
  const { fields, stamps, lost } = settleEdit(table, current, edit, cache.user().id);
  const write = {
    table,
    id,
    fields: { ...fields, ...(fields.deletedAt && { deletedAt: clock.now() }), ...stamps },
  };
  return { lost, ...(Object.keys(fields).length > 0 && { write }) };
}

export const writeOf = (change, parts) => (change.settled ? change.settled.write : wholeWrite(change, parts));

// The rules cannot afford to look, so it is the device that keeps an entry out of a category that was never made.
function missingReference(change, cache) {
  const missing = referencesOf(change).find(
    ({ table, id }) =>
      !cache.get(table, id) && canRead(cache.user(), table, { id }) && isReceived(cache, table),
  );
  return missing && gone(`Its ${fieldLabel(missing.field).toLowerCase()} does not exist.`);
}

/**
 * Readies an owner's change for a commit: settled against the copy in the cache, and checked as the rules will check
 * it, since they give no reason. Gives it as sent, or as failed.
 */
export function readyToCommit(waiting, parts) {
  if (isSent(waiting)) return waiting;
  const { cache, clock } = parts;
  const [{ table, id, creates }] = waiting.writes;
  const [user, before] = [cache.user(), cache.get(table, id)];
  const stamped = asSent(waiting, parts);
  const change = before ? { ...stamped, settled: settle(stamped, before, parts) } : stamped;

  const write = writeOf(change, parts);
  if (!write || !(before || creates)) return change;
  const reason =
    writeRefusal({
      user,
      table,
      before,
      after: afterWrite(before, write),
      now: clock.now(),
      organisation: cache.organisation(),
    }) ?? missingReference(change, cache);
  return reason ? asFailed(change, reason, user) : change;
}
