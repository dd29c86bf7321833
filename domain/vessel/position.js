import { HOUR, MINUTE } from '../dates.js';

// Satellites do better than this. A place guessed from an IP address, a mast or Wi-Fi seldom does.
const ROUGHEST_METRES = 50;

export const isRough = ({ accuracy }) => (accuracy ?? Infinity) > ROUGHEST_METRES;

/** Every 15 minutes, and as soon as the captain's `tile` says that they are aboard. */
export const isFixDue = ({ positionAt = 0 }, tile, now) =>
  now - positionAt >= 15 * MINUTE || (positionAt < tile.changedAt && tile.changedAt <= now);

export const isPositionOld = ({ positionAt }, now) => now - positionAt > 6 * HOUR;

function angle(value, digits, [positive, negative]) {
  const tenthsOfMinutes = Math.round(Math.abs(value) * 600);
  const degrees = String(Math.floor(tenthsOfMinutes / 600)).padStart(digits, '0');
  const minutes = ((tenthsOfMinutes % 600) / 10).toFixed(1).padStart(4, '0');
  return `${degrees}°${minutes}′${value < 0 ? negative : positive}`;
}

export const formatPosition = ({ lastLat, lastLon }) =>
  `${angle(lastLat, 2, 'NS')} ${angle(lastLon, 3, 'EW')}`;
