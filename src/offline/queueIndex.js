/** The queue in memory, in order and by record, so that a save costs the same however many changes wait. */
export function createQueueIndex(changes) {
  const byOrder = new Map();
  const tables = new Map();
  let list;

  /** `{ byId }`, a Map from each record's id to its changes. It and each list keep their identity until they change. */
  const byRecord = (table) => tables.get(table) ?? tables.set(table, { byId: new Map() }).get(table);

  function relist(change, revise) {
    for (const { table, id } of change?.writes ?? []) {
      const { byId } = byRecord(table);
      const others = (byId.get(id) ?? []).filter(({ order }) => order !== change.order);
      const revised = revise(others);
      if (revised.length) byId.set(id, revised);
      else byId.delete(id);
      tables.set(table, { byId });
    }
    list = undefined;
  }

  const unlist = (order) => relist(byOrder.get(order), (others) => others);

  function put(change) {
    unlist(change.order);
    byOrder.set(change.order, change);
    relist(change, (others) => [...others, change].sort((a, b) => a.order - b.order));
  }

  changes.forEach(put);
  return {
    all: () => (list ??= [...byOrder.values()]),
    byRecord,
    put,
    drop({ order }) {
      unlist(order);
      byOrder.delete(order);
    },
  };
}
