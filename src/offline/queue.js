import { StorageFault } from '@/domain/faults';
import { createQueueIndex } from './queueIndex';

const FORMAT = 2;
const HEAD = 'queue';
const PREFIX = 'change/';
const keyOf = (order) => PREFIX + order;

/**
 * The durable list of one user's unsent changes, each under its own key.
 * `exclusive(work)` keeps other tabs out while it is read and changed.
 * `upgrade(changes)` gives the `{ put, drop }` that turns a queue of format 1 into this one.
 */
export async function openQueue({ store, exclusive, newId, upgrade, onChange }) {
  let head = { format: FORMAT, deviceId: newId(), revision: 0 };
  let index = createQueueIndex([]);
  let undeleted = [];
  let trusted = false;

  async function catchUp() {
    const stored = (await store.read(HEAD)) ?? head;
    if (stored.format > FORMAT) throw new StorageFault();
    if (trusted && stored.revision === head.revision) return;
    const found = await store.readAll(PREFIX);
    undeleted = (stored.dropped ?? []).filter((order) => found.delete(keyOf(order)));
    index = createQueueIndex([...found.values()].sort((a, b) => a.order - b.order));
    head = stored;
    trusted = true;
    if (head.format < FORMAT) await commit(await upgrade(index.all()));
    onChange({ own: false });
  }

  // Storage cannot write and remove in one step, so the head names what is dropped before that is removed.
  async function commit({ put = [], drop = [] }) {
    const dropped = [...undeleted, ...drop.map((change) => change.order)];
    const next = { ...head, format: FORMAT, revision: head.revision + 1, dropped };
    const stored = put.map((change) => (change.order ? change : { ...change, order: next.revision++ }));
    trusted = false;
    await store.write({
      [HEAD]: next,
      ...Object.fromEntries(stored.map((change) => [keyOf(change.order), change])),
    });
    undeleted = await store.remove(dropped.map(keyOf)).then(
      () => [],
      () => dropped,
    );

    stored.forEach(index.put);
    drop.forEach(index.drop);
    head = next;
    trusted = true;
    onChange({ own: true });
  }

  /** `decide(changes)` sees the stored queue and gives `{ put, drop }`. Resolves once that is stored. */
  const transact = (decide) =>
    exclusive(async () => {
      await catchUp();
      const outcome = (await decide(index.all())) ?? {};
      if (outcome.put?.length || outcome.drop?.length) await commit(outcome);
      return outcome;
    });

  await exclusive(async () => {
    await catchUp();
    // So that the device keeps its id. A full store must not stop the app from opening.
    if (head.revision === 0) await commit({}).catch(() => {});
  });

  return {
    changes: () => index.all(),
    changesTo: (table) => index.byRecord(table),
    deviceId: () => head.deviceId,
    refresh: () => exclusive(catchUp),
    transact,
    /** Replaces each of these changes that is still queued with `revise(change)`, or drops it if that gives nothing. */
    update(changes, revise) {
      const ids = new Set(changes.map(({ id }) => id));
      return transact((all) => {
        const found = all.filter(({ id }) => ids.has(id));
        const revised = found.map((change) => revise(change));
        return { put: revised.filter(Boolean), drop: found.filter((_, place) => !revised[place]) };
      });
    },
  };
}
