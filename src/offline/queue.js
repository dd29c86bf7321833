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
  // While the store is full, how sending stands is known only here: a Map of changes by their order.
  let unstored;

  async function catchUp() {
    const stored = (await store.read(HEAD)) ?? head;
    if (stored.format > FORMAT) throw new StorageFault();
    if (trusted && stored.revision === head.revision) return;
    const found = await store.readAll(PREFIX);
    undeleted = (stored.dropped ?? []).filter((order) => found.delete(keyOf(order)));
    for (const [order, change] of unstored ?? []) {
      if (found.get(keyOf(order))?.id === change.id) found.set(keyOf(order), change);
      else unstored.delete(order);
    }
    index = createQueueIndex([...found.values()].sort((a, b) => a.order - b.order));
    head = stored;
    trusted = true;
    if (head.format < FORMAT) await commit(await upgrade(index.all()));
    onChange({ own: false });
  }

  // Storage cannot write and remove in one step, so the head names what is dropped before that is removed.
  async function commit({ put = [], drop = [] }, evenIfFull) {
    const dropped = [...undeleted, ...drop.map((change) => change.order)];
    const next = { ...head, format: FORMAT, revision: head.revision + 1, dropped };
    const placed = put.map((change) => (change.order ? change : { ...change, order: next.revision++ }));
    const toStore = new Map([...(unstored ?? []), ...placed.map((change) => [change.order, change])]);
    for (const order of dropped) toStore.delete(order);
    trusted = false;
    try {
      const values = [...toStore].map(([order, change]) => [keyOf(order), change]);
      await store.write({ [HEAD]: next, ...Object.fromEntries(values) });
      [head, unstored] = [next, undefined];
    } catch (error) {
      if (!evenIfFull) throw error;
      unstored = toStore;
    }
    undeleted = await store.remove(dropped.map(keyOf)).then(
      () => [],
      () => dropped,
    );

    placed.forEach(index.put);
    drop.forEach(index.drop);
    trusted = true;
    onChange({ own: true, unstored: Boolean(unstored) });
  }

  /**
   * `decide(changes)` sees the stored queue and gives `{ put, drop }`. Resolves once that is stored.
   * What adds no new work may hold `evenIfFull`, since sending and discarding are what free the space.
   */
  const transact = (decide, { evenIfFull } = {}) =>
    exclusive(async () => {
      await catchUp();
      const outcome = (await decide(index.all())) ?? {};
      if (outcome.put?.length || outcome.drop?.length) await commit(outcome, evenIfFull);
      return outcome;
    });

  /** Replaces each change that passes the test with `revise(change)`, or drops it if that gives nothing. */
  function updateWhere(test, revise) {
    function decide(all) {
      const found = all.filter(test);
      const revised = found.map((change) => revise(change));
      return { put: revised.filter(Boolean), drop: found.filter((_, place) => !revised[place]) };
    }
    return transact(decide, { evenIfFull: true });
  }

  await exclusive(async () => {
    await catchUp();
    // So that the device keeps its id. A full store must not stop the app from opening.
    if (head.revision === 0) await commit({}).catch(() => {});
  });

  return {
    changes: () => index.all(),
    changesTo: (table) => index.byRecord(table),
    deviceId: () => head.deviceId,
    /** Takes in what another tab did. If that was `unstored`, the head does not show it. */
    refresh: ({ unstored: isUntold } = {}) =>
      exclusive(() => {
        trusted &&= !isUntold;
        return catchUp();
      }),
    transact,
    updateWhere,
    /** The same for those of these changes that are still queued. */
    update(changes, revise) {
      const ids = new Set(changes.map(({ id }) => id));
      return updateWhere(({ id }) => ids.has(id), revise);
    },
    isFull: () => Boolean(unstored),
    /** Tries again to store what a full store would not take. */
    persist: () => exclusive(() => catchUp().then(() => unstored && commit({}, true))).catch(() => {}),
  };
}
