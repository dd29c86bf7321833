import { registerRootComponent } from 'expo';
import { App } from '@/app/App';
import { whileClosed } from '@/src/device/background';
import { sendInBackground } from '@/src/runtime/background';
import { createServices } from '@/src/runtime/services';
import accounts from './accounts.json';
import { LOOPBACK, PROJECT_ID, WORK_ACCOUNT_CLIENT_ID } from './addresses.js';
import { localBackend } from './localBackend.js';
import { toastNotifier } from './toastNotifier.js';
import { localWorkAccount } from './workAccount.js';

const host = process.env.EXPO_PUBLIC_DEV_HOST || LOOPBACK;

const settings = {
  firebase: { projectId: PROJECT_ID, apiKey: 'local', authDomain: host },
  workAccountClientId: WORK_ACCOUNT_CLIENT_ID,
};
const services = {
  ...createServices(settings, localBackend(host)),
  fleetCode: accounts.fleetCode,
  // A browser test sets this to try the web's own notifier and pop-up.
  ...(!globalThis.withoutStandIns && { notifier: toastNotifier, workAccount: localWorkAccount(host) }),
};

whileClosed(() => sendInBackground(services));
registerRootComponent(() => <App services={services} />);
