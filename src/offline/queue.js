import { COMMANDS } from '@/domain/commands';
import { StorageFault } from '@/domain/faults';
import { FORMAT_VERSION } from './storedValues';

const HEAD = 'queue';
const PREFIX = 'change/';
const keyOf = (change) => PREFIX + change.order;

/** Changes with the same subject keep their order. A position is its own subject, apart from its vessel. */
export function subjectOf({ command, writes: [{ table, id }] }) {
  return `${COMMANDS[command?.name]?.keepsNewestOnly ? command.name : table}/${id}`;
}

/**
 * The durable list of one user's unsent changes, each under its own key.
 * `exclusive(work)` keeps other tabs out while it is read and changed.
 */
export async function openQueue({ store, exclusive, newId, onChange }) {
  let head = { format: FORMAT_VERSION, deviceId: newId(), revision: 0 };
  let changes = [];
  let trusted = false;

  async function catchUp() {
    const stored = (await store.read(HEAD)) ?? head;
    if (stored.format !== FORMAT_VERSION) throw new StorageFault();
    if (trusted && stored.revision === head.revision) return;
    changes = [...(await store.readAll(PREFIX)).values()].sort((a, b) => a.order - b.order);
    head = stored;
    trusted = true;
    onChange({ own: false });
  }

  async function commit({ put = [], drop = [] }) {
    const next = { ...head, revision: head.revision + 1 };
    const stored = put.map((change) => (change.order ? change : { ...change, order: next.revision++ }));
    trusted = false;
    await store.write({
      [HEAD]: next,
      ...Object.fromEntries(stored.map((change) => [keyOf(change), change])),
    });
    await store.remove(drop.map(keyOf));

    const byOrder = new Map([...changes, ...stored].map((change) => [change.order, change]));
    for (const change of drop) byOrder.delete(change.order);
    changes = [...byOrder.values()];
    head = next;
    trusted = true;
    onChange({ own: true });
  }

  /** `decide(changes)` sees the stored queue and gives `{ put, drop }`. Resolves once that is stored. */
  const transact = (decide) =>
    exclusive(async () => {
      await catchUp();
      const outcome = (await decide(changes)) ?? {};
      if (outcome.put?.length || outcome.drop?.length) await commit(outcome);
      return outcome;
    });

  const withIds = (all, ids) => {
    const wanted = new Set(ids);
    return all.filter((change) => wanted.has(change.id));
  };

  await exclusive(catchUp);

  return {
    changes: () => changes,
    deviceId: () => head.deviceId,
    refresh: () => exclusive(catchUp),
    transact,
    update: (ids, revise) =>
      transact((all) => ({ put: withIds(all, ids).map((change) => ({ ...change, ...revise(change) })) })),
    remove: (ids) => transact((all) => ({ drop: withIds(all, ids) })),
  };
}
