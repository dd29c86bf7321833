import { DEFAULT_REGION } from '../../domain/region.js';
import { addressOf, LOOPBACK, PORTS, WORK_ACCOUNT_CLIENT_ID } from '../addresses.js';
import { BUCKET } from '../standins/bucket.js';

/** Stops the CLIs and SDKs from probing cloud metadata, sending telemetry or stalling with no internet. */
export const QUIET_TOOLS = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  npm_config_offline: 'true',
};

/** The values of functions/settings.js that lead to the stand-ins. Devices reach those on `host`. */
export const serverSettings = (host) => ({
  APP_URL: addressOf('app', host === LOOPBACK ? 'localhost' : host),
  FUNCTIONS_REGION: DEFAULT_REGION,
  FLEET_FOUNDERS: '*',
  FIRESTORE_URL: addressOf('firestore'),
  MAIL_FROM: 'Middlewatch <middlewatch@example.com>',
  BUCKET_URL: `${addressOf('bucket', host)}/${BUCKET.name}`,
  BUCKET_REGION: BUCKET.region,
  BUCKET_ACCESS_KEY_ID: BUCKET.accessKeyId,
  WORK_ACCOUNT_AUTHORITY: addressOf('issuer', host),
  WORK_ACCOUNT_CLIENT_ID,
  WEATHER_FORECAST_URL: addressOf('weather'),
  WEATHER_MARINE_URL: addressOf('weather'),
  WEATHER_CREDIT: 'Weather data by Open-Meteo.com',
});

export const SERVER_SECRETS = {
  SMTP_URL: `smtp://${LOOPBACK}:${PORTS.smtp}`,
  BUCKET_SECRET_ACCESS_KEY: BUCKET.secretAccessKey,
  WEATHER_API_KEY: 'none',
};
