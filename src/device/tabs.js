import pLimit from 'p-limit';

/** What a browser gives its tabs, for copies of the app that share one JavaScript engine. */
export function createTabs() {
  const rooms = new Map();

  return function open(name, onMessage) {
    if (!rooms.has(name)) rooms.set(name, { members: new Set(), line: [], exclusive: pLimit(1) });
    const room = rooms.get(name);
    const me = { onMessage };
    const others = () => room.line.filter((member) => member !== me);
    room.members.add(me);

    function lineUp(line) {
      const [before] = room.line;
      room.line = line;
      if (line[0] === before) return;
      if (room.members.has(before)) before.onLeading(false);
      line[0]?.onLeading(true);
    }

    return {
      exclusive: room.exclusive,
      claimLead: async (onLeading) => room.line.push(Object.assign(me, { onLeading })) === 1,
      takeLead: () => lineUp([me, ...others()]),
      post(message) {
        for (const other of room.members) {
          if (other !== me) setTimeout(() => room.members.has(other) && other.onMessage(message));
        }
      },
      close() {
        room.members.delete(me);
        lineUp(others());
      },
    };
  };
}

/** A phone's two "tabs" are the app and its background task. */
export const openTabs = createTabs();
