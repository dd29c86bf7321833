import { createStore } from 'zustand/vanilla';
import { NoAnswer } from '@/domain/faults';
import { refuseIf } from '@/domain/refusal';
import { dataUsed } from '@/src/offline/airtime';
import { hasOlder, isReceived, missingMonths } from '@/src/offline/progress';
import { discardedWith, isSureToFail, retried } from '@/src/offline/retryPolicy';
import { syncStatus } from '@/src/sync/status';
import { createChanges } from './changes';
import { countDataUsed } from './dataCount';
import { createReminder } from './reminder';
import { openSharedSync } from './sharedSync';

const ON_HOLD = 'Some of this is on hold to save airtime. Send it from the sync badge first.';

/** Everything that a signed-in user's screens read and do. It opens from the device and waits for no server. */
export async function openRuntime({ device, profile, remote, mediaStore }) {
  const signal = createStore(() => ({}));
  const sync = await openSharedSync({
    device,
    profile,
    remote,
    mediaStore,
    onChange: () => signal.setState({}),
  });
  const { stores } = sync;
  const { cache, queue, view, locals, clock, files } = stores;
  const stopHints = device.onLinkHint(sync.tryLink);
  const stopCounting = countDataUsed(remote.meter, stores);
  const remind = createReminder(device, stores);
  signal.subscribe(remind);
  remind();
  let shown = {};

  function status() {
    if (shown.activity !== sync.activity() || shown.changes !== queue.changes()) {
      shown = { activity: sync.activity(), changes: queue.changes() };
      shown.status = syncStatus(shown.activity, shown.changes);
    }
    return shown.status;
  }

  const allSent = () =>
    new Promise((resolve, reject) => {
      const look = () => {
        const { moving, offline } = status();
        if (moving && !offline) return;
        stop();
        if (moving) reject(new NoAnswer());
        else resolve();
      };
      const stop = signal.subscribe(look);
      if (status().moving) sync.syncNow();
      look();
    });

  return {
    /** A zustand store that changes whenever anything below may have. */
    signal,
    user: cache.user,
    now: clock.now,
    ...view,
    ...createChanges(stores, sync.whole),
    locals,
    call: remote.call,

    /** The notifications that the device held before it began to sync; undefined on a new device. */
    feedAtOpening: isReceived(cache, 'notifications') ? view.all('notifications') : undefined,
    isReceived: (table) => isReceived(cache, table),
    missingMonths: (table, months) => missingMonths(cache, table, months),
    hasOlder: (table) => hasOlder(cache, table),
    askForMonths: sync.askForMonths,

    attach: files.attach,
    openFile: sync.downloads.open,
    isFileHere: sync.downloads.isHere,
    fileTypeOf: sync.downloads.typeOf,
    bytesToFetch: sync.downloads.bytesLeft,
    /** Rises when any tab has stored a download. */
    downloadCount: sync.downloadCount,

    status,
    dataUsed: () => dataUsed(stores),
    changes: queue.changes,
    /** True in one tab only, for work that must not run once per tab. */
    isLeading: sync.isLeading,
    tryLink: sync.tryLink,
    syncNow: sync.syncNow,
    changesTo: (table, id) => queue.changesTo(table).byId.get(id),
    retry: (...changes) =>
      queue.update(changes, (change) => (isSureToFail(change, cache) ? change : retried(change))),
    async discard({ id }) {
      const { drop } = await queue.transact((changes) => ({ drop: discardedWith(changes, id) }), {
        evenIfFull: true,
      });
      const orphans = drop.flatMap((change) => change.files).filter((file) => file.uploaded);
      // Only tidying: a file that no record points at cannot be read by anyone.
      Promise.allSettled(orphans.map(({ path }) => mediaStore.remove(path)));
    },

    /** Resolves once all that can be sent has been. Rejects if the link is down, or a change to `table` is on hold. */
    async flush(table) {
      refuseIf([...status().onHold].some(({ writes }) => writes[0].table === table) && ON_HOLD);
      await allSent();
    },

    close() {
      stopHints();
      stopCounting();
      return sync.close();
    },
  };
}
