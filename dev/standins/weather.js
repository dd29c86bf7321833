import { json as readJson } from 'node:stream/consumers';
import { LOOPBACK, PORTS } from '../addresses.js';
import { json, serve } from './http.js';

const refusal = (reason, status = 400) => json({ error: true, reason }, status);
const placeKey = (latitude, longitude) => `${latitude.toFixed(2)},${longitude.toFixed(2)}`;
const tenths = (value) => Math.round(value * 10) / 10;

/** Believable weather that follows the latitude and drifts with the hours. */
function conditions(latitude, longitude, unit) {
  const swing = Math.sin(latitude * 3 + longitude + Date.now() / 4e7);
  const knots = 13 + 8 * swing;
  return {
    '/v1/forecast': {
      temperature_2m: tenths(30 - latitude ** 2 / 125 + 2 * swing),
      wind_speed_10m: tenths(unit === 'kn' ? knots : knots * 1.852),
      wind_direction_10m: Math.round(180 + 170 * Math.sin(latitude + longitude + swing)),
    },
    '/v1/marine': { wave_height: tenths(knots / 11) },
  };
}

/**
 * A weather source in Open-Meteo's format. `POST /faults` with `{ latitude, longitude, fault }` makes one
 * position answer with an 'error', with 'silence' or with 'noWaves', or fail for waves alone with 'marineError'.
 * Leaving `fault` out mends it.
 */
export function startWeather() {
  const faults = new Map();
  return serve({ bind: LOOPBACK, port: PORTS.weather }, async (request, { pathname, searchParams }) => {
    if (pathname === '/faults') {
      const { latitude, longitude, fault } = await readJson(request);
      faults.set(placeKey(latitude, longitude), fault);
      return { status: 204 };
    }

    const latitude = parseFloat(searchParams.get('latitude'));
    const longitude = parseFloat(searchParams.get('longitude'));
    if (!(Math.abs(latitude) <= 90)) return refusal('Latitude must be in range of -90 to 90°.');
    if (!(Math.abs(longitude) <= 180)) return refusal('Longitude must be in range of -180 to 180°.');
    const values = conditions(latitude, longitude, searchParams.get('wind_speed_unit'))[pathname];
    if (!values) return refusal('Not Found', 404);

    const fault = faults.get(placeKey(latitude, longitude));
    if (fault === 'silence') return undefined;
    if (fault === 'error' || (fault === 'marineError' && 'wave_height' in values))
      return refusal('The service is overloaded', 503);
    if (fault === 'noWaves' && 'wave_height' in values) values.wave_height = null;

    const wanted = (searchParams.get('current') ?? '').split(',');
    const unknown = wanted.find((name) => !(name in values));
    if (unknown !== undefined) return refusal(`Invalid value "${unknown}" for key current`);
    return json({
      latitude,
      longitude,
      current: {
        time: new Date().toISOString().slice(0, 16),
        interval: 900,
        ...Object.fromEntries(wanted.map((name) => [name, values[name]])),
      },
    });
  });
}
