import { localDate, monthOf } from '@/domain/dates';
import { StorageFault } from '@/domain/faults';
import { openCache } from '@/src/offline/cache';
import { createClock } from '@/src/offline/clock';
import { openLocals } from '@/src/offline/locals';
import { purgeDrafts } from '@/src/offline/purge';
import { openQueue } from '@/src/offline/queue';
import { storedValues } from '@/src/offline/storedValues';
import { FORMAT_1_NOTES, upgradeQueue } from '@/src/offline/upgradeQueue';
import { createView } from '@/src/offline/view';
import { createWaitingFiles } from '@/src/offline/waitingFiles';

const ignore = () => {};

/**
 * Opens what the device holds for one user. Their work (queue and drafts) and their cache are separate stores,
 * so that nothing that empties the cache can touch the work.
 */
export async function openStores({
  device,
  profile,
  tabs,
  onQueue = ignore,
  onCache = ignore,
  onLocals = ignore,
}) {
  const { newId } = device;
  const work = storedValues(device.openStorage(`middlewatch-work-${profile.id}`));
  const copies = storedValues(device.openStorage(`middlewatch-cache-${profile.id}`));
  const fileStore = device.openFileStore(`middlewatch-files-${profile.id}`);
  const firstMonth = monthOf(localDate(device.now()));
  let sealed = false;
  // A late reply must not refill a cache that sign-out has wiped, or write over that of the tab that now leads.
  const guardedCopies = {
    ...copies,
    write: (values) => (sealed || !tabs.leads() ? Promise.reject(new StorageFault()) : copies.write(values)),
  };

  const opening = Promise.all([
    openLocals({ store: work, onChange: onLocals }),
    openCache({ store: guardedCopies, profile, leads: tabs.leads(), firstMonth, onChange: onCache }),
  ]).then(([locals, cache]) => ({
    locals,
    cache,
    clock: createClock({ locals, deviceTime: device.now, uptime: device.uptime }),
  }));
  const upgrade = async (changes) => upgradeQueue(changes, await opening);
  const [queue, { locals, cache, clock }] = await Promise.all([
    openQueue({ store: work, exclusive: tabs.exclusive, newId, upgrade, onChange: onQueue }),
    opening,
  ]);
  for (const [key] of Object.values(FORMAT_1_NOTES).flatMap(locals.entries)) locals.note(key, undefined);
  const files = createWaitingFiles({ fileStore, cache, queue, locals, clock, newId });

  return {
    queue,
    locals,
    cache,
    clock,
    files,
    fileStore,
    newId,
    view: createView(cache, queue),
    seal() {
      sealed = true;
      return cache.idle();
    },
    /** Leaves only unsent work and its files. */
    async wipeCache() {
      await copies.clear();
      await cache.load();
      await purgeDrafts({ cache, locals });
      await files.sweep();
    },
  };
}
