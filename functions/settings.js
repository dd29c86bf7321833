import { defineSecret, defineString } from 'firebase-functions/params';
import { DEFAULT_REGION } from '../domain/region.js';

// `firebase deploy` asks for each value that is missing. docs/release.md explains them.

const required = (name, description) =>
  defineString(name, { description, input: { text: { nonEmpty: true } } });
const optional = (name, description, fallback = '') => defineString(name, { description, default: fallback });

export const APP_URL = required('APP_URL', 'Address of the web app, for links in e-mail');

export const FUNCTIONS_REGION = optional(
  'FUNCTIONS_REGION',
  'Region to run the functions in, beside the database',
  DEFAULT_REGION,
);

export const FLEET_FOUNDERS = optional(
  'FLEET_FOUNDERS',
  'Who may set up a fleet: addresses or @domains, or * for anyone; empty for nobody',
);

export const FIRESTORE_URL = optional(
  'FIRESTORE_URL',
  "Address of Firestore's REST API",
  'https://firestore.googleapis.com',
);

export const MAIL_FROM = required('MAIL_FROM', 'Sender of e-mail, as Name <address>');
export const SMTP_URL = defineSecret('SMTP_URL');

export const BUCKET_URL = required('BUCKET_URL', "Address of the S3-protocol bucket, with the bucket's name");
export const BUCKET_REGION = required('BUCKET_REGION', 'Region that the bucket signs for');
export const BUCKET_ACCESS_KEY_ID = required('BUCKET_ACCESS_KEY_ID', 'Access key id for the bucket');
export const BUCKET_SECRET_ACCESS_KEY = defineSecret('BUCKET_SECRET_ACCESS_KEY');

export const WORK_ACCOUNT_CLIENT_ID = optional(
  'WORK_ACCOUNT_CLIENT_ID',
  'Client id of the Microsoft registration; empty turns work accounts off',
);
export const WORK_ACCOUNT_AUTHORITY = optional(
  'WORK_ACCOUNT_AUTHORITY',
  'Host that issues work-account tokens',
  'https://login.microsoftonline.com',
);

export const WEATHER_FORECAST_URL = optional(
  'WEATHER_FORECAST_URL',
  "Host with Open-Meteo's /v1/forecast; empty turns weather off",
);
export const WEATHER_MARINE_URL = optional('WEATHER_MARINE_URL', "Host with Open-Meteo's /v1/marine");
export const WEATHER_CREDIT = optional('WEATHER_CREDIT', 'Credit shown under the weather');
/** A secret cannot be empty, so "none" stands for a source that takes no key. */
export const WEATHER_API_KEY = defineSecret('WEATHER_API_KEY');
