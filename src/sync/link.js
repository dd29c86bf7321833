import { MINUTE } from '@/domain/dates';
import { CHECK_IN_MINUTES } from '@/domain/tables/people';
import { noteError } from '@/src/diagnostics';
import { SILENCE } from './meter';
import { createTimer } from './timer';

// Most drops last a few seconds, and a try on a dead link costs nothing.
export const PROBE_DELAYS = [1_000, 1_000, 1_000, 1_000, 2_000, 5_000, 10_000, 20_000];
// Seldom, since airtime is dear and the stream itself reports a broken link.
const HEARTBEAT = CHECK_IN_MINUTES * MINUTE;

/** Whether our back end answers a `checkIn`, which is all that "online" means here. */
export function createLink({ checkIn, onChange }) {
  const nextCheck = createTimer();
  const patience = createTimer();
  let state = 'connecting';
  let misses = 0;
  let checking;

  function become(next) {
    state = next;
    patience.stop();
    onChange();
  }

  function stopChecking() {
    checking?.abort.abort();
    checking = undefined;
    nextCheck.stop();
  }

  function lost() {
    if (state === 'stopped') return;
    stopChecking();
    nextCheck.start(PROBE_DELAYS[Math.min(misses++, PROBE_DELAYS.length - 1)], check);
    if (state !== 'offline') become('offline');
  }

  function answered() {
    checking = undefined;
    nextCheck.start(HEARTBEAT, check);
    become('online');
  }

  function check() {
    if (checking || state === 'stopped') return checking?.done;
    const abort = new AbortController();
    const done = checkIn({ signal: abort.signal, isLongShot: misses > PROBE_DELAYS.length })
      .then(() => true, noteError)
      .then((isAnswered) => abort.signal.aborted || (isAnswered ? answered() : lost()));
    nextCheck.stop();
    checking = { abort, done };
    return done;
  }

  // Auth can take a minute to give up on a silent link, and the badge should not claim to sync meanwhile.
  patience.start(SILENCE, () => become('offline'));

  return {
    state: () => state,
    isOnline: () => state === 'online',
    check,
    /** For when a check-in that is under way may have gone out on a network that is no longer there. */
    checkAfresh() {
      stopChecking();
      check();
    },
    lost,
    /** Probes start afresh only once real work got through, so a half-working link is not hammered. */
    proven() {
      misses = 0;
    },
    stop() {
      state = 'stopped';
      stopChecking();
      patience.stop();
    },
  };
}
