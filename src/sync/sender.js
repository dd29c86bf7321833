import { NoAnswer, StorageFault } from '@/domain/faults';
import { afterServerFault, delayAfter } from '@/src/offline/retryPolicy';
import { sealForSending } from '@/src/offline/stamps';
import { MAX_WRITES, nextBatch } from './batches';
import { sendCommands } from './commandCalls';
import { createOwnerWrites } from './ownerWrites';
import { createTimer } from './timer';

// A link that keeps dropping gets smaller batches, down to this, so that something gets through.
const SMALLEST_FOR_BAD_LINK = 25;

/** Works through the queue in order while the link is up. */
export function createSender(parts) {
  const { queue, cache, clock, link } = parts;
  const ownerWrites = createOwnerWrites(parts);
  const backoff = createTimer();
  let limit = MAX_WRITES;
  let running;

  function pick(changes) {
    if (!backoff.isRunning()) return nextBatch(changes, limit);
    return nextBatch(changes, limit, { urgentOnly: true }).filter((change) => !change.attempts);
  }

  /** Halving finds the one change that the server cannot take; only that one uses up attempts. */
  async function blame(faulted) {
    limit = Math.ceil(faulted.length / 2);
    if (faulted.length > 1) return;
    const {
      put: [change],
    } = await queue.update([faulted[0].id], afterServerFault);
    if (change && !change.failure) backoff.start(delayAfter(change.attempts), wake);
  }

  async function deliver(batch) {
    try {
      if (batch[0].command) return await sendCommands(parts, batch);
      return (await ownerWrites.resolveDoubt()) ? [] : await ownerWrites.send(batch);
    } catch (error) {
      if (error instanceof NoAnswer && batch.length > SMALLEST_FOR_BAD_LINK)
        limit = Math.ceil(batch.length / 2);
      if (error instanceof NoAnswer || error instanceof StorageFault) throw error;
      return batch;
    }
  }

  async function sendNext() {
    // Stamps are capped at the server's time, which has to be known first.
    if (!clock.isTrusted()) return link.check();
    const { put: batch } = await queue.transact((changes) => ({
      put: pick(changes).map((change) => sealForSending(change, clock.now(), cache)),
    }));
    if (!batch.length) return undefined;
    const faulted = await deliver(batch);
    link.proven();
    if (faulted.length) return blame(faulted);
    limit = pick(queue.changes()).length ? Math.min(MAX_WRITES, limit * 2) : MAX_WRITES;
    return undefined;
  }

  const hasWork = () => link.isOnline() && pick(queue.changes()).length > 0;

  async function drain() {
    try {
      do await sendNext();
      while (hasWork());
    } catch (error) {
      if (error instanceof NoAnswer) link.lost();
      else backoff.start(delayAfter(1), wake);
    }
    running = undefined;
  }

  function wake() {
    if (!running && hasWork()) running = drain();
  }

  return {
    wake,
    hurry() {
      backoff.stop();
      wake();
    },
    stop: backoff.stop,
  };
}
