import { connectAuthEmulator } from 'firebase/auth';
import { addressOf, functionsUrl } from './addresses.js';

/** The options of `createBackend` that lead to the emulators. */
export const localBackend = (host) => ({
  functionsUrl: functionsUrl(host),
  firestoreUrl: addressOf('firestore', host),
  configureAuth: (auth) => connectAuthEmulator(auth, addressOf('auth', host), { disableWarnings: true }),
});
