import { formatAge, HOUR, MINUTE } from '../dates.js';

const POINTS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');

export const WEATHER_RETRY = 10 * MINUTE;

export const isWeatherStale = (snapshot, now) => !snapshot || now - snapshot.fetchedAt > HOUR;

/** `wavesAt` is there only while the marine source is failing. It is when that last answered, or 0 if it never has. */
const hasOldWaves = ({ wavesAt }) => wavesAt !== undefined;

// Further than a vessel goes in the hour, so its position has been corrected.
const FAR_DEGREES = 1;
export const isForElsewhere = ({ lat, lon }, { lastLat, lastLon }) =>
  Math.hypot(lat - lastLat, lon - lastLon) > FAR_DEGREES;

export const isWeatherDue = (snapshot, vessel, now) =>
  Boolean(vessel.positionAt) &&
  (isWeatherStale(snapshot, now) ||
    isForElsewhere(snapshot, vessel) ||
    (hasOldWaves(snapshot) && now - snapshot.fetchedAt > WEATHER_RETRY));

const ADDRESS = /https?:\/\/[^\s)]+/;
const SITE_NAME = /([a-z\d-]+\.)+[a-z]{2,}/i;

/** A credit's `words`, and the `url` of the address or site that it names, as in "Weather data by Open-Meteo.com". */
export function readCredit(credit) {
  const [[address], [site]] = [ADDRESS, SITE_NAME].map((pattern) => pattern.exec(credit) ?? []);
  const words = credit.replace(ADDRESS, '').replace('()', '').trim();
  return { words: words || site, url: address ?? (site && `https://${site.toLowerCase()}`) };
}

/** The age of each part that is older than the rest of its snapshot. */
export const olderParts = ({ waveM, wavesAt }, now) =>
  wavesAt && waveM !== undefined ? { waves: formatAge(wavesAt, now) } : {};

const orDash = (value, inWords) => (value === undefined ? '–' : inWords(value));

export const weatherInWords = ({ windKn, windDir, waveM, tempC }) => ({
  wind: orDash(windKn, (knots) =>
    `${POINTS[Math.round(windDir / 22.5) % 16] ?? ''} ${Math.round(knots)} kn`.trim(),
  ),
  waves: orDash(waveM, (metres) => `${metres.toFixed(1)} m`),
  air: orDash(tempC, (degrees) => `${Math.round(degrees)} °C`),
});
