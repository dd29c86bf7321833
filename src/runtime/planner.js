import { COMMANDS, hasEffect, planCommand } from '@/domain/commands';
import { lostFields } from '@/domain/lostEdits';
import { writeRefusal } from '@/domain/policy';
import { applyFields, valuesOf } from '@/domain/records';
import { refuseIf } from '@/domain/refusal';
import { filesOf, TABLES } from '@/domain/tables';
import { inScope } from '@/domain/tables/access';
import { newChange } from '@/src/offline/change';
import { afterWrite } from '@/src/offline/view';

// What a command tells other people is not this device's to show.
const isShownHere = (write) => hasEffect(write) && write.table !== 'notifications';

/** Checks an edit or a command as the server will, and makes its Change; undefined if it would change nothing. */
export function createPlanner(stores) {
  const { cache, view, clock, files } = stores;

  async function commandWrites(command, get = view.get) {
    const writes = await planCommand(
      { ...command, stamp: Infinity },
      {
        user: cache.user(),
        now: clock.now(),
        get: async (table, id) => get(table, id),
        list: async (table, where) => view.all(table).filter((record) => inScope(record, { where })),
      },
    );
    return writes.filter(isShownHere).map(({ table, id, fields, stamps }) => ({
      table,
      id,
      fields,
      ...(stamps && { stamped: true }),
      ...(!get(table, id) && { creates: true }),
    }));
  }

  function changeFor(before, { command, writes, ...content }) {
    if (!writes.length) return undefined;
    const [{ table, fields }] = writes;
    const record = afterWrite(before, writes[0]);
    const verb = COMMANDS[command?.name]?.verb ?? (fields.deletedAt && 'Delete');
    const title = TABLES[table].title(record, { nameOf: view.names(), changed: Object.keys(fields) });
    return newChange(stores, {
      after: view.get(table, record.id)?.updatedAt,
      title: verb ? `${verb} · ${title}` : title,
      vesselName: view.get('vessels', record.vesselId ?? record.id)?.name,
      urgent: TABLES[table].urgent?.(record),
      command,
      writes,
      ...content,
    });
  }

  // The file of an edit that lost went up before the edit did.
  const filesOfLostEdits = () =>
    view
      .all('notifications')
      .flatMap(({ lostEdit }) => (lostEdit ? filesOf(lostEdit.table, lostFields(lostEdit)) : []));

  return {
    /** The files that have to go before these fields can. `queued` are those that earlier changes had in hand. */
    async filesToSend(table, before, fields, queued) {
      const paths = filesOf(table, fields).filter((path) => !filesOf(table, before).includes(path));
      if (!paths.length) return [];
      const kept = queued.filter(({ path }) => paths.includes(path));
      const known = [...kept.map(({ path }) => path), ...filesOfLostEdits()];
      return [...kept, ...(await files.describe(paths.filter((path) => !known.includes(path))))];
    },

    async edit(table, id, before, { fields, was, madeAt = {} }) {
      const edit = { was: applyFields({}, was ?? {}), ...(Object.keys(madeAt).length > 0 && { madeAt }) };
      if (!TABLES[table].owner) {
        const command = { name: 'save', input: { table, id, fields } };
        const get = (...key) => (key[0] === table && key[1] === id ? before : view.get(...key));
        const [first, ...others] = await commandWrites({ ...command, was: edit.was }, get);
        // A list is queued as the user left it, since `was` tells from that which items they changed.
        const lists = valuesOf(
          fields,
          (TABLES[table].lists ?? []).filter((name) => fields[name]),
        );
        const writes = first ? [{ ...first, fields: { ...first.fields, ...lists } }, ...others] : [];
        return changeFor(before, { command, writes, ...edit });
      }
      const write = { table, id, fields, stamped: true, ...(!before && { creates: true }) };
      const after = afterWrite(before, write);
      refuseIf(
        writeRefusal({
          user: cache.user(),
          table,
          before,
          after,
          now: clock.now(),
          organisation: cache.organisation(),
        }),
      );
      return changeFor(before, { writes: [write], ...edit });
    },

    async command(name, input) {
      // The server has not taken a failed change, so a command acts on the record without it.
      const get = (table, id) => view.get(table, id)?.accepted ?? view.get(table, id);
      const writes = await commandWrites({ name, input }, get);
      const before = writes[0] && get(writes[0].table, writes[0].id);
      const was = writes[0]?.stamped && applyFields({}, valuesOf(before, Object.keys(writes[0].fields)));
      const toSend = await files.describe(COMMANDS[name].files?.(input) ?? []);
      return changeFor(before, { command: { name, input }, writes, was, files: toSend });
    },
  };
}
