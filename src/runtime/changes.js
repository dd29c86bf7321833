import { COMMANDS } from '@/domain/commands';
import { wholeParts } from '@/domain/conflicts';
import { applyFields, changedFields } from '@/domain/records';
import { NOT_AVAILABLE, refuseIf } from '@/domain/refusal';
import { TABLES } from '@/domain/tables';
import { isCreation, isFailed, subjectOf } from '@/src/offline/change';
import { editOf, mergeEdits, savesToReplace, splitWithdrawal } from '@/src/offline/collapse';
import { retried } from '@/src/offline/retryPolicy';
import { afterChanges } from '@/src/offline/view';
import { createPlanner } from './planner';

const isEmpty = (fields) => Object.keys(fields).length === 0;

/** The schema's reading of those fields that `values` sets, such as trimmed text, less any that did not change. */
function editedFields(table, values, seen) {
  const { schema } = TABLES[table];
  const parsed = schema.safeParse({ ...seen, ...values });
  refuseIf(parsed.error?.issues[0].message);
  const names = Object.keys(schema.shape).filter((name) => !seen || name in values);
  return changedFields(seen, Object.fromEntries(names.map((name) => [name, parsed.data[name]])));
}

/** Turns what a user does into changes in the queue. Each action resolves only once its change is stored. */
export function createChanges(stores, opened) {
  const { cache, queue, view, clock, files, newId } = stores;
  const planner = createPlanner(stores);
  const queuedFor = (table, id) => queue.changesTo(table).byId.get(id) ?? [];

  async function changesFor(table, id, before, edit, replaced) {
    if (isEmpty(edit.fields)) return [];
    const toSend = await planner.filesToSend(
      table,
      before,
      edit.fields,
      replaced.flatMap((change) => change.files),
    );
    const edits = before && toSend.length ? splitWithdrawal(table, edit) : [edit];
    const changes = await Promise.all(edits.map((each) => planner.edit(table, id, before, each)));
    return changes
      .filter(Boolean)
      .map((change) => (change === changes.at(-1) ? { ...change, files: toSend } : change));
  }

  /** Queues an Edit, in place of the unsent or failed saves of its record. */
  async function queueEdit(table, id, edit) {
    const { owner, idOf, restorable } = TABLES[table];
    const queued = queuedFor(table, id);
    const replaced = savesToReplace(table, queued, queue.changes().at(-1));
    const creation = replaced.find(isCreation);
    const mends = replaced.some(isFailed);
    if (isEmpty(edit.fields) && !mends) return { put: queued.filter(isFailed).map(retried) };

    const erases = edit.fields.deletedAt && !restorable;
    if (erases && creation) return { drop: queued };
    // What is fixed on a record is fixed before it has been sent, too.
    if (owner && creation && !mends) await planner.edit(table, id, view.get(table, id), edit);
    const earlier = erases ? [] : replaced.map(editOf);
    const merged = [...earlier, edit].reduce((first, second) => mergeEdits(table, first, second));

    if (creation) {
      const whole = { fields: applyFields({}, merged.fields), madeAt: idOf && merged.madeAt };
      const [change] = await changesFor(table, id, undefined, whole, replaced);
      return {
        put: [{ ...change, order: creation.order }],
        drop: replaced.filter((other) => other !== creation),
      };
    }
    const staying = queued.filter((change) => !replaced.includes(change) && !isFailed(change));
    const before = afterChanges(table, id, cache.get(table, id), staying);
    return { put: await changesFor(table, id, before, merged, replaced), drop: replaced };
  }

  const withOwner = (table, values) => {
    const { owner } = TABLES[table];
    return { ...(owner && { [owner]: cache.user().id }), ...values };
  };
  const idFor = (table, values) => values.id ?? TABLES[table].idOf?.(withOwner(table, values)) ?? newId();

  // Each gives the `{ put, drop }` that it makes in the queue.
  const actions = {
    /** `original` is the record as the form opened it, so that what others changed meanwhile is left alone. */
    async save(table, values, original) {
      const id = idFor(table, values);
      const current = view.get(table, id);
      refuseIf(original?.updatedAt && !current && NOT_AVAILABLE);
      if (!current) {
        const record = { ...withOwner(table, values), id };
        const added = TABLES[table].atCreation?.(record, cache.user());
        return queueEdit(table, id, { fields: { ...editedFields(table, record), ...added } });
      }
      const seen = original ?? current;
      const changes = { ...editedFields(table, values, seen), ...(current.deletedAt && { deletedAt: null }) };
      return queueEdit(table, id, wholeParts(table, seen, changes));
    },

    async remove(table, id) {
      const current = view.get(table, id);
      return current && !current.deletedAt
        ? queueEdit(table, id, { fields: { deletedAt: clock.now() } })
        : {};
    },

    async command(name, input) {
      const change = await planner.command(name, input);
      if (!change) return {};
      const [{ table, id }] = change.writes;
      const isOutdated = (other) => COMMANDS[name].keepsNewestOnly && subjectOf(other) === subjectOf(change);
      return { put: [change], drop: queuedFor(table, id).filter(isOutdated) };
    },
  };

  /**
   * Stores several actions, each on a different record, all or none: `together(({ save }) => rows.map(…))`.
   * They are planned inside the transaction, so that a second tap or another tab sees the first one's change.
   */
  async function together(act) {
    await opened;
    const { put } = await queue.transact(async () => {
      const outcomes = await Promise.all(act(actions));
      return {
        put: outcomes.flatMap((each) => each.put ?? []),
        drop: outcomes.flatMap((each) => each.drop ?? []),
      };
    });
    files.release(put.flatMap((change) => change.files));
  }

  return {
    together,
    async save(table, values, original) {
      const id = idFor(table, values);
      await together(({ save }) => [save(table, { ...values, id }, original)]);
      return id;
    },
    remove: (table, id) => together(({ remove }) => [remove(table, id)]),
    command: (name, input) => together(({ command }) => [command(name, input)]),
  };
}
