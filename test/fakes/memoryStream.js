/** Listeners as Firestore runs them: one ordered stream of snapshots, each of a single moment, a little behind. */
export function createMemoryStream(server, link, userId, hasSessionEnded) {
  const listeners = new Set();
  let planned = false;

  function snapshotFor(listener) {
    const { scope, since = 0, seen } = listener;
    if (hasSessionEnded() || !server.mayQuery(userId, scope))
      return () => listeners.delete(listener) && listener.error();
    const matching = server.query(userId, scope).filter((record) => scope.id || record.syncedAt >= since);
    const records = matching.filter((record) => !seen?.has(record));
    if (seen && !records.length) return undefined;
    listener.seen = new Set(matching);
    const copies = JSON.parse(JSON.stringify(records));
    return () =>
      listeners.has(listener) &&
      listener.next({ current: true, records: copies, ids: () => new Set(matching.map(({ id }) => id)) });
  }

  function plan() {
    if (planned || !listeners.size) return;
    planned = true;
    setTimeout(() => {
      planned = false;
      const deliveries = link.mode === 'up' && !link.streamStalled ? [...listeners].map(snapshotFor) : [];
      setTimeout(() => deliveries.forEach((deliver) => deliver?.()), 4 * link.latency);
    }, link.latency);
  }

  server.watch(plan);
  link.watch(() => {
    for (const listener of link.mode === 'down' ? [...listeners] : []) {
      listener.seen = undefined;
      listener.next({ current: false, records: [] });
    }
    plan();
  });

  return {
    listen(scope, since, handlers) {
      const listener = { scope, since, ...handlers };
      listeners.add(listener);
      plan();
      return () => listeners.delete(listener);
    },
    hangUp() {
      link.streamStalled = false;
    },
  };
}
