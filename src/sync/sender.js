import { isExpected, NoAnswer, StorageFault } from '@/domain/faults';
import { noteError } from '@/src/diagnostics';
import { asFailed, isFailed, needsLatestCopy } from '@/src/offline/change';
import { afterServerFault, APP_FAULT, delayAfter } from '@/src/offline/retryPolicy';
import { isPressing, nextBatch } from './batches';
import { createBatchLimit } from './batchLimit';
import { sendCommands } from './commandCalls';
import { createOwnerWrites } from './ownerWrites';
import { createTimer } from './timer';

/** Works through the queue while `maySend()`. `expects(table)` says that newer copies may be on their way. */
export function createSender(parts, { maySend, expects, beforeSending }) {
  const { remote, queue, clock, link, files } = parts;
  const [sendWrites, sendUrgent] = [createOwnerWrites(parts), createOwnerWrites(parts, { urgent: true })];
  const backoff = createTimer();
  const limit = createBatchLimit();
  let running = false;
  let underWay;

  function pick() {
    const urgentOnly = backoff.isRunning();
    const batch = nextBatch(queue.changes(), {
      limit: limit.value(),
      bytes: remote.meter.up.size(),
      urgentOnly,
    });
    const tables = new Set(batch.filter(needsLatestCopy).map(({ writes }) => writes[0].table));
    if ([...tables].some(expects)) return [];
    return urgentOnly ? batch.filter(isPressing) : batch;
  }

  /** Smaller batches find the one change that is at fault, and only that one is revised. */
  async function blame(faulted, revise) {
    limit.failed(faulted.length);
    if (faulted.length > 1) return;
    const [change] = (await queue.update(faulted, revise)).put;
    if (change && !isFailed(change)) backoff.start(delayAfter(change.attempts), wake);
  }

  function send(batch, signal) {
    if (batch[0].command) return sendCommands(parts, batch, signal);
    return (batch[0].urgent ? sendUrgent : sendWrites)(batch, signal);
  }

  async function sendNext() {
    // Stamps are capped at the server's time, which has to be known first.
    if (!clock.isTrusted()) return link.check();
    const [batch, abort] = [pick(), new AbortController()];
    underWay = { batch, abort };
    const { faulted, error } = await send(batch, abort.signal).then(
      (changes) => ({ faulted: changes }),
      (cause) => ({ faulted: batch, error: cause }),
    );
    underWay = undefined;
    await files.makeRoom(batch);
    if (abort.signal.aborted) return undefined;
    if (error instanceof NoAnswer || error instanceof StorageFault) throw error;
    if (error && !isExpected(error)) {
      if (faulted.length === 1) noteError(error);
      return blame(faulted, (change) => asFailed(change, APP_FAULT));
    }
    link.proven();
    if (faulted.length) return blame(faulted, afterServerFault);
    return pick().length ? limit.succeeded() : limit.reset();
  }

  const hasWork = () => maySend() && pick().length > 0;

  async function drain() {
    running = true;
    try {
      await beforeSending();
      while (hasWork()) await sendNext();
    } catch (error) {
      noteError(error);
      if (error instanceof NoAnswer) link.lost();
      else backoff.start(delayAfter(1), wake);
    }
    running = false;
  }

  function wake() {
    const givesWay = () => !underWay.batch[0].urgent && pick().some(isPressing);
    if (underWay && (!link.isOnline() || givesWay())) underWay.abort.abort();
    if (!running && hasWork()) drain();
  }

  return { wake, endBackoffs: backoff.stop };
}
