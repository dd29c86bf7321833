import { partsIn } from '@/domain/conflicts';
import { changedFields, mergeList, valuesOf, without } from '@/domain/records';
import { TABLES } from '@/domain/tables';
import { isFailed, isSave, isSent, isWaiting, waitsForFile } from './change';

/** Of a record's queued changes, the saves that a new save takes the place of. `last` is the whole queue's last. */
export function savesToReplace(table, changes, last) {
  // The save of another record may write to this one too.
  const isItsSave = (change) => isSave(change) && change.writes[0].table === table;
  const firstFailed = changes.findIndex((change) => isItsSave(change) && isFailed(change));
  if (firstFailed >= 0)
    return changes.slice(firstFailed).filter((change) => isItsSave(change) && !isSent(change));

  // Where a table is checked against other records, what was queued since may rely on the earlier save.
  const mayMove = (change) => !TABLES[table].check || change === last || waitsForFile(change);
  const isOpen = (change) => isItsSave(change) && isWaiting(change) && mayMove(change);
  return changes.slice(changes.findLastIndex((change) => !isOpen(change)) + 1);
}

/** The Edit that a queued save makes, with the time of each part. */
export function editOf({ command, writes: [{ table, fields: written }], was, stamp, madeAt, state }) {
  const { deletedAt, ...values } = command?.input.fields ?? written;
  // A delete that failed leaves its record in view, and whoever then edits it means to keep it.
  const fields =
    deletedAt === undefined || (deletedAt && state === 'failed') ? values : { ...values, deletedAt };
  const times = partsIn(table, fields).map(([name]) => [name, madeAt?.[name] ?? stamp]);
  return { fields, was, madeAt: Object.fromEntries(times) };
}

/** One Edit that does what two do in turn. */
export function mergeEdits(table, earlier, later) {
  const fields = { ...earlier.fields, ...later.fields };
  const was = { ...later.was, ...valuesOf(earlier.was, Object.keys(earlier.fields)) };
  for (const list of (TABLES[table].lists ?? []).filter(
    (name) => earlier.fields[name] && later.fields[name],
  )) {
    fields[list] = mergeList(earlier.fields[list], later.was?.[list], later.fields[list]);
    was[list] = mergeList(earlier.was?.[list], [], without(later.was?.[list], later.fields[list]));
  }
  const untouched = Object.entries(earlier.madeAt ?? {}).filter(([name]) => !(name in later.fields));
  return { fields, was, madeAt: { ...Object.fromEntries(untouched), ...later.madeAt } };
}

/** Parts an Edit that has files to send into what takes access away, which can go at once, and the remainder. */
export function splitWithdrawal(table, edit) {
  const fields = TABLES[table].withdrawal?.(edit) ?? {};
  const names = Object.keys(fields);
  if (!names.length) return [edit];
  const left = Object.keys(edit.fields).filter(
    (name) => !(name in fields) || name in changedFields(fields, edit.fields),
  );
  return [
    { ...edit, fields, was: valuesOf(edit.was, names) },
    { ...edit, fields: valuesOf(edit.fields, left), was: valuesOf({ ...edit.was, ...fields }, left) },
  ];
}
