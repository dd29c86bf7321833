import { stopTaps, tapOf } from '@/src/device/taps';

const WITHIN_MS = 500;
const WITHIN_POINTS = 30;

let first;

const isSecondHalf = (tap, repeat) =>
  Boolean(tap && first) &&
  !tap.single &&
  !(repeat && repeat === first.repeat) &&
  tap.at - first.at < WITHIN_MS &&
  Math.hypot(tap.x - first.x, tap.y - first.y) < WITHIN_POINTS;

stopTaps(isSecondHalf);

/**
 * False for the second half of a double tap, since the first may have changed what lies under the finger.
 * Two quick taps both count if their controls give the same `repeat`.
 */
export function acceptPress(event, repeat) {
  const tap = tapOf(event?.nativeEvent ?? {});
  if (isSecondHalf(tap, repeat)) return false;
  if (tap) first = { ...tap, repeat };
  return true;
}
