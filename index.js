import { registerRootComponent } from 'expo';
import { App } from '@/app/App';
import { MissingSettings } from '@/app/shell/MissingSettings';
import { whileClosed } from '@/src/device/background';
import { sendInBackground } from '@/src/runtime/background';
import { createServices } from '@/src/runtime/services';
import { readSettings } from '@/src/runtime/settings';

// Expo fills in a setting only where its whole name is written out.
const settings = readSettings({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN: process.env.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN,
  EXPO_PUBLIC_FUNCTIONS_REGION: process.env.EXPO_PUBLIC_FUNCTIONS_REGION,
  EXPO_PUBLIC_WORK_ACCOUNT_CLIENT_ID: process.env.EXPO_PUBLIC_WORK_ACCOUNT_CLIENT_ID,
});
const services = settings.missing.length ? undefined : createServices(settings);

if (services) whileClosed(() => sendInBackground(services));
registerRootComponent(() =>
  services ? <App services={services} /> : <MissingSettings names={settings.missing} />,
);
