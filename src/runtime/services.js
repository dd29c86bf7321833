import { openFileStore, putFile } from '@/src/device/files';
import { newId } from '@/src/device/ids';
import { onLinkHint } from '@/src/device/network';
import { systemNotifier } from '@/src/device/notifier';
import { openStorage } from '@/src/device/storage';
import { openTabs } from '@/src/device/tabs';
import { createBackend } from '@/src/firebase/backend';
import { createWorkAccount } from '@/src/firebase/workAccount';
import { createMediaStore } from '@/src/services/mediaStore';

/** The real services, which an entry point hands to the app. */
export const createServices = (settings, configureFirebase) => ({
  settings,
  backend: createBackend(settings.firebase, configureFirebase),
  mediaStoreFor: ({ call }) => createMediaStore({ call, putFile }),
  workAccount: settings.workAccountClientId ? createWorkAccount(settings) : undefined,
  notifier: systemNotifier,
  device: {
    openStorage,
    openFileStore,
    openTabs,
    onLinkHint,
    newId,
    now: () => Date.now(),
    uptime: () => performance.now(),
  },
});
