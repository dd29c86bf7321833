const PACKET = 1460;

/** One direction of a link that all connections share. They take turns, a packet each. */
export function createChannel(shape, direction) {
  const flows = new Set();
  let freeAt = 0;
  let timer;

  function pump() {
    clearTimeout(timer);
    while (flows.size && !shape.stalled) {
      const now = performance.now();
      // A packet is booked just before the line falls free, so that a late timer wastes no bandwidth.
      if (freeAt > now + 20) {
        timer = setTimeout(pump, freeAt - now - 20);
        return;
      }
      const [flow] = flows;
      const packet = flow.packets.shift();
      flows.delete(flow);
      if (flow.socket.destroyed) continue;
      if (flow.packets.length) flows.add(flow);

      const size = packet?.length ?? 0;
      channel.bytes += size;
      freeAt = Math.max(freeAt, now) + (size * 8) / shape[direction];
      deliver(flow, packet, freeAt - now + shape.roundTrip / 2);
    }
  }

  function deliver(flow, packet, delay) {
    const due = delay > 0 && new Promise((resolve) => setTimeout(resolve, delay));
    flow.delivered = Promise.all([flow.delivered, due]).then(() =>
      packet ? flow.socket.write(packet) : flow.socket.end(),
    );
  }

  const channel = {
    bytes: 0,
    pump,
    carry(from, to) {
      const flow = { socket: to, packets: [] };
      const enqueue = (...packets) => {
        flow.packets.push(...packets);
        flows.add(flow);
        pump();
      };
      from.on('data', (chunk) =>
        enqueue(
          ...Array.from({ length: Math.ceil(chunk.length / PACKET) }, (_, index) =>
            chunk.subarray(index * PACKET, (index + 1) * PACKET),
          ),
        ),
      );
      from.on('close', () => enqueue(null));
    },
  };
  return channel;
}
