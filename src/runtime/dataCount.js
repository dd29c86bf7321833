import { noteDataUsed } from '@/src/offline/airtime';
import { createTimer } from '@/src/sync/timer';

const EVERY = 2_000;

/** Adds what this tab sends and receives to the month's total. Gives the function that stops it. */
export function countDataUsed(meter, stores) {
  const noting = createTimer();
  let unnoted = 0;

  function note() {
    noting.stop();
    if (unnoted) noteDataUsed(stores, unnoted);
    unnoted = 0;
  }

  const stopWatching = meter.watch({
    onBytes(bytes) {
      unnoted += bytes;
      if (!noting.isRunning()) noting.start(EVERY, note);
    },
  });
  return () => {
    stopWatching();
    note();
  };
}
