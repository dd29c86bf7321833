import { HOUR, MINUTE } from '../dates.js';

export const isFixDue = ({ positionAt = 0 }, now) => now - positionAt >= 15 * MINUTE;

export const isPositionOld = ({ positionAt }, now) => now - positionAt > 6 * HOUR;

function angle(value, digits, [positive, negative]) {
  const tenthsOfMinutes = Math.round(Math.abs(value) * 600);
  const degrees = String(Math.floor(tenthsOfMinutes / 600)).padStart(digits, '0');
  const minutes = ((tenthsOfMinutes % 600) / 10).toFixed(1).padStart(4, '0');
  return `${degrees}°${minutes}′${value < 0 ? negative : positive}`;
}

export const formatPosition = ({ lastLat, lastLon }) =>
  `${angle(lastLat, 2, 'NS')} ${angle(lastLon, 3, 'EW')}`;

/** The vessel that a person last said they were aboard, from their presence records. */
export const vesselAboard = (tiles) =>
  tiles.filter((tile) => tile?.state === 'aboard').sort((a, b) => b.changedAt - a.changedAt)[0]?.vesselId;
