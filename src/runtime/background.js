import { MINUTE } from '@/domain/dates';
import { storedValues } from '@/src/offline/storedValues';
import { movingChanges } from '@/src/sync/batches';
import { PROBE_DELAYS } from '@/src/sync/link';
import { createTimer } from '@/src/sync/timer';
import { joinTabs } from './lead';
import { createSession } from './session';
import { openStores } from './stores';

// Android stops a background task after ten minutes.
const LONGEST = 9 * MINUTE;
const RIDES_OUT = PROBE_DELAYS.at(-1);

/** It looks without a session, since even opening one spends airtime. */
async function hasWorkToSend(device) {
  const { profile } = (await storedValues(device.openStorage('middlewatch')).read('session')) ?? {};
  if (!profile) return false;
  const tabs = joinTabs(device, profile.id);
  const stores = await openStores({ device, profile, tabs }).finally(tabs.close);
  return movingChanges(stores).length > 0;
}

const opened = ({ state }) =>
  new Promise((resolve) => state.subscribe((now) => now.state !== 'opening' && resolve(now.runtime)));

/** Resolves when all that can go has gone, the link has stayed down, or time is up. */
function sending(runtime) {
  const [time, outage] = [createTimer(), createTimer()];
  return new Promise((resolve) => {
    function look() {
      const { moving, offline } = runtime.status();
      if (!moving) resolve();
      else if (!offline) outage.stop();
      else if (!outage.isRunning()) outage.start(RIDES_OUT, resolve);
    }
    time.start(LONGEST, resolve);
    runtime.signal.subscribe(look);
    runtime.tryLink();
    look();
  }).finally(() => [time, outage].forEach((timer) => timer.stop()));
}

/** A phone's background task: sends the queue with no screens, as one more tab beside the app if that is alive. */
export async function sendInBackground(services) {
  if (!(await hasWorkToSend(services.device))) return;
  const session = createSession(services);
  const opening = opened(session);
  const close = session.open();
  const runtime = await opening;
  if (runtime) await sending(runtime);
  close();
}
