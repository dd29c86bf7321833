import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import { NOT_YOUR_VESSEL, refuseIf } from '../../domain/refusal.js';
import { seesVessel } from '../../domain/roles.js';
import { id } from '../../domain/tables/fields.js';
import { isWeatherStale } from '../../domain/vessel/weather.js';
import { WEATHER_API_KEY, WEATHER_CREDIT, WEATHER_FORECAST_URL, WEATHER_MARINE_URL } from '../settings.js';
import { denyIf, memberCall } from '../common/callable.js';
import { recordsOf, transact } from '../common/store.js';

const PATIENCE_MS = 8_000;
const FORECAST = {
  current: 'temperature_2m,wind_speed_10m,wind_direction_10m',
  wind_speed_unit: 'kn',
  cell_selection: 'sea',
};

/** The `current` values from a server with Open-Meteo's API; none if it is not set, fails or stays silent. */
async function currentValues(host, path, parameters) {
  if (!host) return {};
  const apikey = WEATHER_API_KEY.value();
  const query = new URLSearchParams({ ...parameters, ...(apikey !== 'none' && { apikey }) });
  try {
    const response = await fetch(new URL(`${path}?${query}`, host), {
      signal: AbortSignal.timeout(PATIENCE_MS),
    });
    const { current, reason } = await response.json();
    if (!current) throw new Error(reason);
    return current;
  } catch (error) {
    logger.warn(`The weather source failed on ${path}: ${error.message}`);
    return {};
  }
}

const numberOrNone = (value) => (Number.isFinite(value) ? value : null);

export const refreshWeather = memberCall(
  { input: z.object({ vesselId: id() }), secrets: [WEATHER_API_KEY] },
  async ({ vesselId }, { user, now }) => {
    const { get } = recordsOf(user.orgId);
    const [vessel, last] = await Promise.all([get('vessels', vesselId), get('weather', vesselId)]);
    denyIf(!(vessel && seesVessel(user, vesselId)) && NOT_YOUR_VESSEL);
    if (!vessel.positionAt || !isWeatherStale(last, now)) return;

    // To about half a mile: the source needs no more of a yacht's whereabouts.
    const place = { latitude: vessel.lastLat.toFixed(2), longitude: vessel.lastLon.toFixed(2) };
    const [air, sea] = await Promise.all([
      currentValues(WEATHER_FORECAST_URL.value(), '/v1/forecast', { ...place, ...FORECAST }),
      currentValues(WEATHER_MARINE_URL.value(), '/v1/marine', { ...place, current: 'wave_height' }),
    ]);
    const [tempC, windKn, windDir, waveM] = [
      air.temperature_2m,
      air.wind_speed_10m,
      air.wind_direction_10m,
      sea.wave_height,
    ].map(numberOrNone);
    refuseIf(tempC === null && windKn === null && 'Weather unavailable');

    const snapshot = {
      vesselId,
      fetchedAt: now,
      tempC,
      windKn,
      windDir,
      waveM,
      credit: WEATHER_CREDIT.value() || null,
    };
    await transact(user.orgId, async ({ write }) => write('weather', vesselId, snapshot));
  },
);
