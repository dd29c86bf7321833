import { noteWaitingWork } from '@/src/device/background';
import { openFileStore } from '@/src/device/files';
import { newId } from '@/src/device/ids';
import { onLinkHint } from '@/src/device/network';
import { systemNotifier } from '@/src/device/notifier';
import { afterPaint } from '@/src/device/paint';
import { openStorage } from '@/src/device/storage';
import { openTabs } from '@/src/device/tabs';
import { createBackend } from '@/src/firebase/backend';
import { createWorkAccount } from '@/src/firebase/workAccount';
import { createMediaStore } from '@/src/services/mediaStore';
import { createMeter } from '@/src/sync/meter';

const uptime = () => performance.now();

/** The real services, which an entry point hands to the app. */
export const createServices = (settings, backendOptions) => ({
  settings,
  backend: createBackend(settings.firebase, { ...backendOptions, meter: createMeter(uptime) }),
  mediaStoreFor: createMediaStore,
  workAccount: settings.workAccountClientId ? createWorkAccount(settings, backendOptions) : undefined,
  notifier: systemNotifier,
  device: {
    openStorage,
    openFileStore,
    openTabs,
    onLinkHint,
    noteWaitingWork,
    afterPaint,
    newId,
    now: () => Date.now(),
    uptime,
  },
});
