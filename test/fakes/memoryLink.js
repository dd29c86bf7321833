import { NoAnswer } from '../../domain/faults.js';
import { HEADERS } from '../../src/sync/meter.js';

const SHORT_DROP = 3_000;

const pause = (ms) => (ms ? new Promise((resolve) => setTimeout(resolve, ms)) : Promise.resolve());
const overTheWire = (value) => (value === undefined ? value : JSON.parse(JSON.stringify(value)));
const givenUp = (signal) => new Promise((resolve) => signal.addEventListener('abort', resolve));

/** About what the real request or reply would weigh. Commits are wordier than their JSON, and calls are packed. */
export function weigh(name, content) {
  if (name === 'upload') return content?.[1]?.size ?? 0;
  return Math.round((JSON.stringify(content)?.length ?? 0) * (name === 'commit' ? 2.5 : 1 / 6));
}

/**
 * A device's link. Its mode is one of:
 * up; down (requests fail at once); silent (they vanish); deaf (they arrive, but the reply is lost);
 * mute (the same, but the device waits for it in vain); late (they arrive only after the device has given up on them).
 */
export function createMemoryLink({ latency = 0 } = {}) {
  const watchers = new Set();
  let sinceDrop = 0;

  const link = {
    mode: 'up',
    latency,
    /** Bytes a millisecond, for each request. */
    speed: Infinity,
    /** It drops for a few seconds each time that it has carried this much. */
    bytesBetweenDrops: Infinity,
    bytes: 0,
    /** `(name, …args)` may throw in the server's place, or give the mode for this one request. */
    intercept: undefined,
    requests: [],
    watch: (watcher) => watchers.add(watcher) && (() => watchers.delete(watcher)),
    set(mode) {
      link.mode = mode;
      [...watchers].forEach((watcher) => watcher());
    },

    /** Gives how many of these bytes cross before the link drops. */
    spend(bytes) {
      if (link.mode !== 'up') return 0;
      const crossing = Math.max(0, Math.min(bytes, link.bytesBetweenDrops - sinceDrop));
      link.bytes += crossing;
      sinceDrop = crossing < bytes || link.bytesBetweenDrops === Infinity ? 0 : sinceDrop + crossing;
      if (crossing < bytes) {
        link.set('down');
        setTimeout(() => link.mode === 'down' && link.set('up'), SHORT_DROP);
      }
      return crossing;
    },

    /** The last argument is what the meter gives a request. */
    async carry(name, args, serve, { signal = new AbortController().signal, heard } = {}) {
      const sent = overTheWire(args);
      const bytes = HEADERS.up + weigh(name, sent);
      link.requests.push({ name, at: Date.now(), args: sent, signal });
      await pause(link.latency + bytes / link.speed);
      if (signal.aborted) throw new NoAnswer();
      link.spend(bytes);
      const mode = (link.mode === 'up' && link.intercept?.(name, ...sent)) || link.mode;
      const unheard = async () => Promise.allSettled([(async () => serve(...sent))()]);
      if (mode === 'deaf' || mode === 'mute') await unheard();
      if (['silent', 'mute', 'late'].includes(mode)) await givenUp(signal);
      if (mode === 'late') setTimeout(unheard, 1_000 + 5 * link.latency);
      if (mode !== 'up') throw new NoAnswer();

      const reply = overTheWire(await serve(...sent));
      const replyBytes = weigh('reply', reply);
      await pause(link.latency + replyBytes / link.speed);
      // A reply starts by saying how long it is.
      if (link.spend(HEADERS.down + replyBytes) >= HEADERS.down) heard?.(replyBytes);
      if (link.mode !== 'up') throw new NoAnswer();
      return reply;
    },
  };
  return link;
}
