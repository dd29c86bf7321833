import { NoAnswer } from '../../domain/faults.js';
import { timeFor } from '../../src/firebase/answers.js';

const pause = (ms) => (ms ? new Promise((resolve) => setTimeout(resolve, ms)) : Promise.resolve());
const overTheWire = (value) => (value === undefined ? value : JSON.parse(JSON.stringify(value)));

/**
 * A device's link. Its mode is one of:
 * up; down (requests fail at once); silent (they vanish); deaf (they arrive, but the reply is lost);
 * mute (the same, but the device waits for it in vain); late (they arrive only after the device has given up on them).
 */
export function createMemoryLink({ latency = 0 } = {}) {
  const watchers = new Set();
  const link = {
    mode: 'up',
    latency,
    /** `(name, …args)` may throw in the server's place, or give the mode for this one request. */
    intercept: undefined,
    requests: [],
    watch: (watcher) => watchers.add(watcher),
    set(mode) {
      link.mode = mode;
      watchers.forEach((watcher) => watcher());
    },

    async carry(name, args, serve) {
      const sent = overTheWire(args);
      link.requests.push({ name, at: Date.now(), args: sent });
      await pause(link.latency);
      const mode = (link.mode === 'up' && link.intercept?.(name, ...sent)) || link.mode;
      const unheard = async () => Promise.allSettled([(async () => serve(...sent))()]);
      if (mode === 'deaf' || mode === 'mute') await unheard();
      if (mode === 'late') setTimeout(unheard, timeFor() + 1_000 + 5 * link.latency);
      const silent = ['silent', 'mute', 'late'].includes(mode);
      if (silent) await pause(timeFor());
      if (mode !== 'up') throw new NoAnswer({ silent });

      const reply = overTheWire(await serve(...sent));
      await pause(link.latency);
      if (link.mode !== 'up') throw new NoAnswer();
      return reply;
    },
  };
  return link;
}
