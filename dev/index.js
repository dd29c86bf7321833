import { registerRootComponent } from 'expo';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator as connectLiteEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import { App } from '@/app/App';
import { createServices } from '@/src/runtime/services';
import accounts from './accounts.json';
import { addressOf, LOOPBACK, PORTS, PROJECT_ID } from './addresses.js';
import { toastNotifier } from './toastNotifier.js';
import { localWorkAccount } from './workAccount.js';

const host = process.env.EXPO_PUBLIC_DEV_HOST || LOOPBACK;

const services = {
  ...createServices(
    { firebase: { projectId: PROJECT_ID, apiKey: 'local' } },
    {
      auth: (auth) => connectAuthEmulator(auth, addressOf('auth', host), { disableWarnings: true }),
      functions: (functions) => connectFunctionsEmulator(functions, host, PORTS.functions),
      requests: (database) => connectLiteEmulator(database, host, PORTS.firestore),
      stream: (database) => connectFirestoreEmulator(database, host, PORTS.firestore),
    },
  ),
  fleetCode: accounts.fleetCode,
  notifier: toastNotifier,
  workAccount: localWorkAccount(host),
};

registerRootComponent(() => <App services={services} />);
