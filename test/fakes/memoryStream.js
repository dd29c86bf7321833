const BYTES_TO_DIAL = 8_000;

/** Listeners as Firestore runs them: one ordered stream, a little behind. Stands in for src/firebase/stream.js. */
export const createMemoryStream =
  (server, link, userId, hasSessionEnded) =>
  (scopes, since, { onRecords, onLive, onDrop }) => {
    const seen = new Set();
    let state = 'dialling';
    let planned = false;

    const deliver = (news) => setTimeout(() => state === 'closed' || news(), 2 * link.latency);

    function look() {
      planned = false;
      if (state === 'closed' || link.mode !== 'up' || link.streamStalled) return;
      if (state === 'dialling' && link.spend(BYTES_TO_DIAL) < BYTES_TO_DIAL) return;
      if (hasSessionEnded() || !scopes.every((scope) => server.mayQuery(userId, scope))) {
        deliver(onDrop);
        return;
      }
      for (const scope of scopes) {
        const news = server.query(userId, scope).filter((each) => each.syncedAt >= since && !seen.has(each));
        for (const record of news) seen.add(record);
        if (news.length) deliver(() => onRecords(scope.table, JSON.parse(JSON.stringify(news))));
      }
      if (state === 'dialling') deliver(onLive);
      state = 'live';
    }

    function plan() {
      if (!planned) setTimeout(look, link.latency);
      planned = true;
    }

    const stops = [server.watch(plan), link.watch(() => (link.mode === 'down' ? onDrop() : plan()))];
    plan();
    return function hangUp() {
      state = 'closed';
      link.streamStalled = false;
      stops.forEach((stop) => stop());
    };
  };
