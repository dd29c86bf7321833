import { useSyncExternalStore } from 'react';
import { localDate } from '@/domain/dates';

const TICK = 15_000;

function onTick(listener) {
  const timer = setInterval(listener, TICK);
  return () => clearInterval(timer);
}

/** The time, closely enough for ages such as "12 min ago". */
export const useNow = () => useSyncExternalStore(onTick, () => Math.ceil(Date.now() / TICK) * TICK);

/** Today's date, which moves on at midnight while a screen stays open. */
export const useToday = () => useSyncExternalStore(onTick, () => localDate(Date.now()));
