import { useCallback, useSyncExternalStore } from 'react';
import { describeClockError } from '@/domain/clockError';
import { localDate } from '@/domain/dates';
import { useRuntime, useServices } from './session';

const TICK = 15_000;

/** Reads the corrected clock, again as time passes and as soon as the server corrects it. */
function useClock(read) {
  const { now, signal } = useRuntime();
  const subscribe = useCallback(
    (listener) => {
      const timer = setInterval(listener, TICK);
      const stop = signal.subscribe(listener);
      return () => {
        clearInterval(timer);
        stop();
      };
    },
    [signal],
  );
  return useSyncExternalStore(subscribe, () => read(now()));
}

/** The time, closely enough for ages such as "12 min ago". */
export const useNow = () => useClock((now) => Math.ceil(now / TICK) * TICK);

/** Today's date, which moves on at midnight while a screen stays open. */
export const useToday = () => useClock(localDate);

/** How wrong the device's own clock is, in words; undefined if it is near enough. */
export function useClockError() {
  const { device } = useServices();
  return useClock((now) => describeClockError(device.now() - now));
}
