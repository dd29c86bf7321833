import { functionsUrlOf } from '../../domain/region.js';

/** Where a deployed project is, from the values in `.env` and `functions/.env.PROJECT`. */
export function projectFrom(settings) {
  function required(name, file) {
    if (!settings[name]) throw new Error(`${name} is not set in ${file}. See docs/release.md.`);
    return settings[name];
  }
  const projectId = required('EXPO_PUBLIC_FIREBASE_PROJECT_ID', '.env');
  return {
    projectId,
    apiKey: required('EXPO_PUBLIC_FIREBASE_API_KEY', '.env'),
    appUrl: required('APP_URL', `functions/.env.${projectId}`),
    authUrl: 'https://identitytoolkit.googleapis.com',
    firestoreUrl: 'https://firestore.googleapis.com',
    functionsUrl: functionsUrlOf(projectId, settings.EXPO_PUBLIC_FUNCTIONS_REGION),
    forecastUrl: settings.WEATHER_FORECAST_URL,
    marineUrl: settings.WEATHER_MARINE_URL,
  };
}
