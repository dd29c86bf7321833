import { MINUTE } from '@/domain/dates';
import { LIVE_TABLES } from '@/domain/pulses';
import { noteError } from '@/src/diagnostics';
import { isSavingAirtime } from '@/src/offline/airtime';
import {
  hasLostScopes,
  purgeDrafts,
  purgeDepartedEntries,
  purgeOutOfScope,
  purgeUnlistedPeople,
} from '@/src/offline/purge';
import { delayAfter } from '@/src/offline/retryPolicy';
import { isPressing, movingChanges, nextBatch } from './batches';
import { createFetchAhead } from './fetchAhead';
import { createLink } from './link';
import { createLive } from './live';
import { createReceiver } from './receiver';
import { createSender } from './sender';
import { createTimer } from './timer';
import { createUploads } from './uploads';
import { createVetting } from './vetting';

// How long a device that saves airtime listens after Sync now, or for the answer to its critical alert.
const ATTENTIVE_FOR = 5 * MINUTE;

/**
 * Sending and receiving for one user. Of several tabs, only one runs this.
 * `onActivity` hears the Activity from which status.js makes the badge.
 */
export function startEngine(stores, { onActivity, onPurge }) {
  const { remote, cache, queue, locals, files } = stores;
  const { meter } = remote;
  const link = createLink({ checkIn, onChange: linkChanged });
  const parts = { ...stores, link };
  const vet = createVetting(parts, advance);
  const maySend = () => link.isOnline() && vet();
  const receiver = createReceiver(parts, { onChange: review, onRecords: pageArrived, onPurge });
  const live = createLive(parts, { onChange: advance, onRecords: streamed });
  const uploads = createUploads(parts, { maySend, onChange: advance });
  const sender = createSender(parts, {
    maySend,
    expects: receiver.expects,
    beforeSending: uploads.forgetOldUploads,
  });
  const fetchAhead = createFetchAhead(parts, { isCaughtUp: receiver.isCaughtUp, onChange: advance });
  const [attention, storingAgain] = [createTimer(), createTimer()];
  const stopWatching = meter.watch({ onSilence: advance });
  let checkedInAt;
  let waiting = 0;
  let sent = 0;

  async function checkIn({ signal, isLongShot }) {
    if (!live.isLive()) receiver.doubt();
    // A check-in changes its vessel, with no pulse for those aboard.
    receiver.stir([...LIVE_TABLES, 'vessels']);
    // What is ready to be sent does not wait for a page.
    const bare = isLongShot || nextBatch(queue.changes(), { limit: 1 }).length > 0;
    await receiver.checkIn({ signal, bare });
    checkedInAt = receiver.answeredAt();
  }

  function linkChanged() {
    // It was the link that failed them.
    if (!link.isOnline()) for (const part of [uploads, live]) part.endBackoffs();
    review();
  }

  function pageArrived(table, records) {
    live.compare(table, records);
    if (records.length) link.proven();
    if (records.some(({ deletedAt }) => deletedAt)) onPurge();
  }

  function streamed(table, records) {
    // The server's copies of what this device is sending can wait until it has finished.
    const isEcho = ({ deviceId }) => deviceId === queue.deviceId() && movingChanges(parts).length > 0;
    receiver.takeRecords(
      table,
      records.filter((record) => !isEcho(record)),
    );
    review();
  }

  /** Removes what the records that have just arrived put out of the user's reach. */
  function review() {
    if (link.state() === 'stopped') return;
    if (hasLostScopes(cache)) {
      // While the records that the queue is about are still here to judge by.
      vet();
      purgeOutOfScope(cache);
      onPurge();
    }
    if (purgeDepartedEntries(cache)) onPurge();
    if (receiver.isCaughtUp()) {
      if (purgeUnlistedPeople(cache)) onPurge();
      purgeDrafts(parts).catch(noteError);
    }
    cache.persist();
    advance();
  }

  function wakeAll() {
    if (queue.changes().some(isPressing)) attention.start(ATTENTIVE_FOR, advance);
    for (const part of [sender, uploads, receiver]) part.wake();
    live.wake({
      wanted: link.isOnline() && (!isSavingAirtime(locals) || attention.isRunning()),
      busy: movingChanges(parts).length > 0 || !receiver.isCaughtUp(),
      checkedInAt,
    });
  }

  function advance() {
    if (link.state() === 'stopped') return;
    wakeAll();
    fetchAhead.wake();
    if (files.isStorageFull() && !storingAgain.isRunning())
      storingAgain.start(delayAfter(2), () => Promise.all([cache.persist(), queue.persist()]).then(advance));
    report();
  }

  function report() {
    const left = movingChanges(parts).length;
    sent = left && link.isOnline() ? sent + Math.max(0, waiting - left) : 0;
    waiting = left;
    const caughtUp = receiver.isCaughtUp();
    if (caughtUp && !left && locals.get('lastSyncedAt') !== receiver.answeredAt()) {
      link.proven();
      locals.note('lastSyncedAt', receiver.answeredAt());
    }
    onActivity({
      link: link.isOnline() && meter.isSilent() ? 'silent' : link.state(),
      caughtUp,
      sent,
      unsentFiles: uploads.unsent(),
      lackingFiles: fetchAhead.lacking(),
      rates: meter.rates(),
      storageFull: files.isStorageFull(),
    });
  }

  /** The network or the app's state has changed, so the link may have too. */
  function tryLink() {
    if (link.isOnline() && meter.isSilent()) link.lost();
    link.checkAfresh();
  }

  const reviewSoon = () => Promise.resolve().then(review);
  reviewSoon();
  link.check();

  return {
    queueChanged: advance,
    preferenceChanged: advance,
    fileArrived: fetchAhead.arrived,
    cacheChanged: reviewSoon,
    askForMonths: receiver.askForMonths,
    tryLink,
    syncNow() {
      attention.start(ATTENTIVE_FOR, advance);
      receiver.doubt();
      for (const part of [receiver, sender, uploads, fetchAhead]) part.endBackoffs();
      tryLink();
      advance();
    },
    stop() {
      link.stop();
      // With no link, each part gives up what it has under way.
      wakeAll();
      for (const part of [receiver, live, sender, uploads, fetchAhead]) part.endBackoffs();
      for (const timer of [attention, storingAgain]) timer.stop();
      stopWatching();
    },
  };
}
