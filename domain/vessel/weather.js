import { HOUR } from '../dates.js';

const POINTS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');

export const isWeatherStale = (snapshot, now) => !snapshot || now - snapshot.fetchedAt > HOUR;

const orDash = (value, inWords) => (value === undefined ? '–' : inWords(value));

export const weatherInWords = ({ windKn, windDir, waveM, tempC }) => ({
  wind: orDash(windKn, (knots) =>
    `${POINTS[Math.round(windDir / 22.5) % 16] ?? ''} ${Math.round(knots)} kn`.trim(),
  ),
  waves: orDash(waveM, (metres) => `${metres.toFixed(1)} m`),
  air: orDash(tempC, (degrees) => `${Math.round(degrees)} °C`),
});
