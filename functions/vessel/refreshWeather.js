import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import { NOT_YOUR_VESSEL, refuseIf } from '../../domain/refusal.js';
import { seesVessel } from '../../domain/roles.js';
import { id } from '../../domain/tables/fields.js';
import { isForElsewhere, isWeatherDue } from '../../domain/vessel/weather.js';
import { WEATHER_API_KEY, WEATHER_CREDIT, WEATHER_FORECAST_URL, WEATHER_MARINE_URL } from '../settings.js';
import { denyIf, memberCall } from '../common/callable.js';
import { recordsOf, transact } from '../common/store.js';

const PATIENCE_MS = 8_000;
const FORECAST = {
  current: 'temperature_2m,wind_speed_10m,wind_direction_10m',
  wind_speed_unit: 'kn',
  cell_selection: 'sea',
};

/** The `current` values from a server with Open-Meteo's API; undefined if it fails or stays silent. */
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
    return undefined;
  }
}

const numberOrNone = (value) => (Number.isFinite(value) ? value : null);

/** While the marine source fails, the last wave height stays with its own time, if it was for these waters. */
function wavesFrom(sea, last, vessel) {
  if (sea) return { waveM: numberOrNone(sea.wave_height), wavesAt: null };
  if (!last || isForElsewhere(last, vessel)) return { waveM: null, wavesAt: 0 };
  return { wavesAt: last.wavesAt ?? last.fetchedAt };
}

export const refreshWeather = memberCall(
  { input: z.object({ vesselId: id() }), secrets: [WEATHER_API_KEY] },
  async ({ vesselId }, { user, now }) => {
    const { get } = recordsOf(user.orgId);
    const [vessel, last] = await Promise.all([get('vessels', vesselId), get('weather', vesselId)]);
    denyIf(!(vessel && seesVessel(user, vesselId)) && NOT_YOUR_VESSEL);
    if (!isWeatherDue(last, vessel, now)) return;

    // To about half a mile: the source needs no more of a yacht's whereabouts.
    const place = { latitude: vessel.lastLat.toFixed(2), longitude: vessel.lastLon.toFixed(2) };
    const [air = {}, sea] = await Promise.all([
      currentValues(WEATHER_FORECAST_URL.value(), '/v1/forecast', { ...place, ...FORECAST }),
      currentValues(WEATHER_MARINE_URL.value(), '/v1/marine', { ...place, current: 'wave_height' }),
    ]);
    const [tempC, windKn, windDir] = [air.temperature_2m, air.wind_speed_10m, air.wind_direction_10m].map(
      numberOrNone,
    );
    refuseIf(tempC === null && windKn === null && 'Weather unavailable');

    const snapshot = {
      vesselId,
      fetchedAt: now,
      lat: vessel.lastLat,
      lon: vessel.lastLon,
      tempC,
      windKn,
      windDir,
      ...wavesFrom(sea, last, vessel),
      credit: WEATHER_CREDIT.value() || null,
    };
    await transact(user.orgId, async ({ write }) => write('weather', vesselId, snapshot));
  },
);
