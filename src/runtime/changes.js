import { COMMANDS, runCommand } from '@/domain/commands';
import { writeRefusal } from '@/domain/policy';
import { applyFields, changedFields } from '@/domain/records';
import { NOT_AVAILABLE, refuseIf } from '@/domain/refusal';
import { filesOf, TABLES } from '@/domain/tables';
import { inScope } from '@/domain/tables/access';
import { collapseInto } from '@/src/offline/collapse';
import { stampFor } from '@/src/offline/stamps';
import { afterWrite } from '@/src/offline/view';

/** The schema's reading of those fields that `values` sets, such as trimmed text, less any that did not change. */
function editedFields(table, values, original) {
  const { schema } = TABLES[table];
  const parsed = schema.safeParse({ ...original, ...values });
  refuseIf(parsed.error?.issues[0].message);
  const names = Object.keys(schema.shape).filter((name) => !original || name in values);
  return changedFields(original, Object.fromEntries(names.map((name) => [name, parsed.data[name]])));
}

/** Turns what a user does into entries of the queue. Each action resolves only once its entry is stored. */
export function createChanges({ cache, queue, view, clock, files, newId }) {
  function planOwnerWrite(table, id, fields) {
    const before = view.get(table, id);
    const after = { ...applyFields(before, fields), id };
    refuseIf(writeRefusal({ user: cache.user(), table, before, after, now: clock.now() }));
    return { writes: [{ table, id, fields, stamped: true }] };
  }

  async function planCommand(name, input) {
    const writes = await runCommand(
      { name, input, stamp: Infinity },
      {
        user: cache.user(),
        now: clock.now(),
        get: async (table, id) => view.get(table, id),
        list: async (table, where) => view.all(table).filter((record) => inScope(record, { where })),
      },
    );
    return {
      command: { name, input },
      writes: writes.map(({ fields: { updatedAt, ...fields }, ...write }) => ({
        ...write,
        fields,
        stamped: Boolean(updatedAt),
      })),
    };
  }

  const planSave = (table, id, fields) =>
    TABLES[table].owner ? planOwnerWrite(table, id, fields) : planCommand('save', { table, id, fields });

  async function entryFor({ command, writes }) {
    const befores = writes.map(({ table, id }) => view.get(table, id));
    const planned = writes.map((write, index) => (befores[index] ? write : { ...write, creates: true }));
    const [{ table, fields }] = planned;
    const record = afterWrite(befores[0], planned[0]);
    const verb = COMMANDS[command?.name]?.verb ?? (fields.deletedAt && 'Delete');
    const title = TABLES[table].title(record, { nameOf: view.names(), changed: Object.keys(fields) });
    const known = filesOf(table, befores[0]);
    return {
      // Short, since a commit's receipt lists up to 500 of them.
      id: newId().slice(-12),
      savedAt: clock.now(),
      ...stampFor(clock.now(), befores[0]?.updatedAt ?? 0),
      title: verb ? `${verb} · ${title}` : title,
      vesselName: view.get('vessels', record.vesselId ?? record.id)?.name,
      urgent: TABLES[table].urgent?.(record),
      command,
      writes: planned,
      files: await files.describe(filesOf(table, record).filter((path) => !known.includes(path))),
    };
  }

  // Planned inside the transaction, so that a second tap or another tab sees the first one's entry.
  async function enqueue(plan) {
    const { put = [] } = await queue.transact(async (changes) => {
      const planned = await plan();
      return planned?.writes.length ? collapseInto(changes, await entryFor(planned)) : undefined;
    });
    files.release(put.flatMap((change) => change.files));
  }

  return {
    /** `original` is the record as the form opened it, so that what others changed meanwhile is left alone. */
    async save(table, values, original) {
      const { owner, idOf } = TABLES[table];
      const owned = { ...(owner && { [owner]: cache.user().id }), ...values };
      const id = values.id ?? idOf?.(owned) ?? newId();
      await enqueue(() => {
        const current = view.get(table, id);
        refuseIf(original?.updatedAt && !current && NOT_AVAILABLE);
        const fields = current
          ? editedFields(table, values, { ...(original ?? current) })
          : editedFields(table, owned);
        if (current?.deletedAt) fields.deletedAt = null;
        return Object.keys(fields).length ? planSave(table, id, fields) : undefined;
      });
      return id;
    },

    remove: (table, id) =>
      enqueue(() => {
        const current = view.get(table, id);
        return current && !current.deletedAt ? planSave(table, id, { deletedAt: clock.now() }) : undefined;
      }),

    command: (name, input) => enqueue(() => planCommand(name, input)),
  };
}
