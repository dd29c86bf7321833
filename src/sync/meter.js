import { isExpected, NoAnswer } from '@/domain/faults';
import { createGate } from './gate';
import { createPace, STRETCH } from './pace';
import { createTimer } from './timer';

// A satellite link can stall for 70 s and then carry on.
const STALL = 80_000;
export const SILENCE = 18_000;
// A request may have to share the link.
const SLACK = 3;
const LONGEST_ROUND_TRIP = 2_000;
const SMALL_REQUEST = 1_000;
export const HEADERS = { up: 1_300, down: 400 };

/** Every request goes through this. It measures the link, aborts what takes too long, and counts the bytes. */
export function createMeter(uptime) {
  const [up, down] = [createPace(2, uptime), createPace(4, uptime)];
  const through = createGate(() => (1 + STRETCH) * up.size() + 2 * HEADERS.up);
  const watchers = new Set();
  const quiet = createTimer();
  let underWay = 0;
  let roundTrip = 0;
  let lastShare = 1;
  let silent = false;

  const tell = (event, value) => watchers.forEach((watcher) => watcher[event]?.(value));
  const count = (bytes) => tell('onBytes', Math.round(bytes));

  function setSilent(next) {
    if (silent !== next) tell('onSilence', (silent = next));
  }

  function listenAfresh() {
    if (underWay) quiet.start(SILENCE, () => setSilent(true));
    else quiet.stop();
    setSilent(false);
  }

  async function measure({ bytes = 0, signal }, request, share) {
    const [abort, deadline, startedAt] = [new AbortController(), createTimer(), uptime()];
    const sent = bytes + HEADERS.up;
    let received = HEADERS.down;
    let answeredIn;

    const giveUp = () => abort.abort();
    function heard(more) {
      if (abort.signal.aborted) return;
      count(answeredIn === undefined ? sent + received + more : more);
      answeredIn ??= uptime() - startedAt;
      received += more;
      deadline.start(STALL, giveUp);
      listenAfresh();
    }

    function noteBreak() {
      up.broke(answeredIn === undefined ? sent : 0);
      down.broke(received);
      if (answeredIn === undefined && bytes > SMALL_REQUEST)
        count(Math.min(sent, (uptime() - startedAt) * up.rate()));
    }

    if (signal?.aborted) throw new NoAnswer();
    signal?.addEventListener('abort', giveUp);
    deadline.start(STALL + SLACK * up.timeFor(sent), giveUp);
    if (!underWay++) listenAfresh();
    try {
      const result = await new Promise((resolve, reject) => {
        abort.signal.addEventListener('abort', () => reject(new NoAnswer()));
        request({ signal: abort.signal, heard }).then(resolve, reject);
      });
      up.carried(sent, answeredIn, roundTrip);
      down.carried(received, uptime() - startedAt, answeredIn);
      if (share) lastShare = share();
      else roundTrip = Math.min(answeredIn, LONGEST_ROUND_TRIP);
      return result;
    } catch (cause) {
      const error = isExpected(cause) ? cause : new NoAnswer({ cause });
      if (error instanceof NoAnswer) noteBreak();
      giveUp();
      throw error;
    } finally {
      signal?.removeEventListener('abort', giveUp);
      deadline.stop();
      if (!--underWay) listenAfresh();
    }
  }

  return {
    up,
    down,
    /**
     * Runs `request({ signal, heard })`, which sends about `bytes` and calls `heard(bytes)` as its reply comes in.
     * Any failure of the request that has no sentence of its own is a NoAnswer.
     */
    carry: (load, request) =>
      load.bytes >= SMALL_REQUEST
        ? through(load.bytes + HEADERS.up, (share) => measure(load, request, share))
        : measure(load, request),
    /** The whole link's last speed, in bytes a millisecond. */
    rates: () => ({ up: up.rate() / lastShare, down: down.rate() }),
    /** For bytes that cross the link by another way. */
    count,
    /** True while requests are under way and nothing has come back for a while. */
    isSilent: () => silent,
    /** Takes `{ onBytes, onSilence }`, and gives the function that stops watching. */
    watch: (watcher) => watchers.add(watcher) && (() => watchers.delete(watcher)),
  };
}
