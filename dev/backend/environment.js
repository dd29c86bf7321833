import { LOOPBACK, PORTS, PROJECT_ID } from '../addresses.js';

// Points firebase-admin at the emulators. It has to be imported first.
Object.assign(process.env, {
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${PORTS.auth}`,
  METADATA_SERVER_DETECTION: 'none',
});
