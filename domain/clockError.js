import { DAY, HOUR, MINUTE } from './dates.js';
import { countOf } from './describe.js';

const WORTH_TELLING = 5 * MINUTE;

/** A clock that is `ahead` by so many milliseconds, as "1 day 3 h fast". Undefined if it is near enough. */
export function describeClockError(ahead) {
  if (Math.abs(ahead) < WORTH_TELLING) return undefined;
  const step = Math.abs(ahead) < DAY ? MINUTE : HOUR;
  const size = Math.round(Math.abs(ahead) / step) * step;
  const [days, hours, minutes] = [size / DAY, (size % DAY) / HOUR, (size % HOUR) / MINUTE].map(Math.floor);
  return [
    days && countOf(days, 'day'),
    hours && `${hours} h`,
    minutes && `${minutes} min`,
    ahead > 0 ? 'fast' : 'slow',
  ]
    .filter(Boolean)
    .join(' ');
}
