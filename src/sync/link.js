import { MINUTE } from '@/domain/dates';
import { CHECK_IN_MINUTES } from '@/domain/tables/people';
import { APP_VERSION } from '@/domain/versions';
import { noteError } from '@/src/diagnostics';
import { createTimer } from './timer';

const PROBE_DELAYS = [1_000, 2_000, 5_000, 10_000, 20_000];
// Seldom, since airtime is dear and the stream itself reports a broken link.
const HEARTBEAT = CHECK_IN_MINUTES * MINUTE;
const PATIENCE = 6_000;

/**
 * Whether our back end answers, which is all that "online" means here.
 * A check-in states the app's version, and brings the server's time and the current User.
 */
export function createLink({ remote, clock, queue, onAnswer, onLoss }) {
  const nextCheck = createTimer();
  const patience = createTimer();
  let state = 'connecting';
  let misses = 0;
  let latest = 0;

  function lose() {
    if (state === 'stopped' || state === 'offline') return;
    state = 'offline';
    onLoss();
  }

  function lost() {
    if (state === 'stopped') return;
    lose();
    nextCheck.start(PROBE_DELAYS[Math.min(misses++, PROBE_DELAYS.length - 1)], check);
  }

  async function check({ routine = false } = {}) {
    if (state === 'stopped') return;
    const turn = ++latest;
    const startedAt = clock.uptime();
    nextCheck.stop();
    const reply = await remote
      .call('checkIn', { version: APP_VERSION, deviceId: queue.deviceId() })
      .catch(noteError);
    if (state === 'stopped') return;
    if (!reply) {
      if (turn === latest) lost();
      return;
    }
    clock.correct(reply.now, clock.uptime() - startedAt);
    patience.stop();
    nextCheck.start(HEARTBEAT, () => check({ routine: true }));
    state = 'online';
    onAnswer({ ...reply, routine });
  }

  // Auth can take a minute to give up on a silent link, and the badge should not claim to sync meanwhile.
  patience.start(PATIENCE, lose);

  return {
    state: () => state,
    isOnline: () => state === 'online',
    check,
    lost,
    /** Probes start afresh only once real work got through, so a half-working link is not hammered. */
    proven() {
      misses = 0;
    },
    stop() {
      state = 'stopped';
      nextCheck.stop();
      patience.stop();
    },
  };
}
