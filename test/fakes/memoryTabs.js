import pLimit from 'p-limit';

/** A browser's channels and locks. Stands in for src/device/tabs.web.js. */
export function createMemoryTabs() {
  const rooms = new Map();

  return function openTabs(name, onMessage) {
    if (!rooms.has(name)) rooms.set(name, { members: new Set(), line: [], exclusive: pLimit(1) });
    const room = rooms.get(name);
    const me = { onMessage };
    room.members.add(me);
    return {
      exclusive: room.exclusive,
      claimLead: async (onLeadLater) => room.line.push(Object.assign(me, { onLeadLater })) === 1,
      post(message) {
        for (const other of room.members) {
          if (other !== me) setTimeout(() => room.members.has(other) && other.onMessage(message));
        }
      },
      close() {
        const led = room.line[0] === me;
        room.members.delete(me);
        room.line = room.line.filter((member) => member !== me);
        if (led) room.line[0]?.onLeadLater();
      },
    };
  };
}
