import { noteError } from '@/src/diagnostics';
import { isFailed } from '@/src/offline/change';
import { mayNowBeAllowed, retried } from '@/src/offline/retryPolicy';
import { createFetchAhead } from './fetchAhead';
import { createLink } from './link';
import { createMonthLoader } from './monthLoader';
import { createReceiver } from './receiver';
import { createSender } from './sender';
import { createUploads } from './uploads';

/**
 * Sending and receiving for one user. Of several tabs, only one runs this.
 * `onActivity` hears `{ link, caughtUp, sent, lackingFiles }`, from which the badge is made.
 */
export function startEngine(stores, { onActivity, onPurge }) {
  const { remote, cache, queue, locals, clock } = stores;
  const link = createLink({ remote, clock, queue, onAnswer, onLoss });
  const parts = { ...stores, link };
  const uploads = createUploads(parts);
  const sender = createSender(parts, { beforeSending: uploads.forgetOldUploads });
  const receiver = createReceiver(parts, { onChange: advance, onPurge });
  const months = createMonthLoader(parts, { scopes: receiver.scopes, onChange: advance });
  const isCaughtUp = () => receiver.isCaughtUp() && months.isDone();
  const fetchAhead = createFetchAhead(parts, { isCaughtUp, onChange: advance });
  let waiting = 0;
  let sent = 0;
  let retrying;

  function report() {
    const left = queue.changes().filter((change) => !isFailed(change)).length;
    sent = left && link.isOnline() ? sent + Math.max(0, waiting - left) : 0;
    waiting = left;
    const caughtUp = isCaughtUp();
    if (caughtUp && !left && locals.get('lastSyncedAt') !== receiver.confirmedAt()) {
      link.proven();
      locals.note('lastSyncedAt', receiver.confirmedAt());
    }
    onActivity({ link: link.state(), caughtUp, sent, lackingFiles: fetchAhead.lacking() });
  }

  function retryForbidden() {
    const due = queue.changes().filter((change) => mayNowBeAllowed(change, cache.user()));
    if (!due.length || retrying) return;
    retrying = queue
      .update(due, retried)
      .catch(noteError)
      .finally(() => (retrying = undefined));
  }

  function advance() {
    if (link.state() === 'stopped') return;
    if (link.isOnline()) retryForbidden();
    sender.wake();
    uploads.wake();
    months.wake();
    fetchAhead.wake();
    report();
  }

  function onAnswer(answer) {
    cache.receive('users', [answer.user]);
    receiver.checkedIn(answer);
  }

  function hangUp() {
    receiver.stop();
    months.stop();
    uploads.stop();
  }

  function onLoss() {
    hangUp();
    report();
  }

  receiver.review();
  link.check();

  return {
    queueChanged: advance,
    preferenceChanged: advance,
    fileArrived: fetchAhead.arrived,
    cacheChanged: receiver.review,
    askForMonths: months.ask,
    /** The network or the app's state has changed, so the link may have too. */
    tryLink: () => link.check(),
    syncNow() {
      link.check();
      sender.hurry();
      uploads.hurry();
      fetchAhead.hurry();
    },
    stop() {
      link.stop();
      sender.stop();
      fetchAhead.stop();
      hangUp();
    },
  };
}
