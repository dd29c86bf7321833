import { isExpected, NoAnswer, StorageFault } from '@/domain/faults';
import { isAdmitted } from '@/domain/policy';
import { noteError } from '@/src/diagnostics';
import { asFailed, isFailed } from '@/src/offline/change';
import { afterServerFault, APP_FAULT, delayAfter } from '@/src/offline/retryPolicy';
import { MAX_WRITES, nextBatch } from './batches';
import { sendCommands } from './commandCalls';
import { createOwnerWrites } from './ownerWrites';
import { createTimer } from './timer';

// A link that keeps dropping gets smaller batches, down to this, so that something gets through.
const SMALLEST_FOR_BAD_LINK = 25;

/** Works through the queue in order while the link is up. */
export function createSender(parts, { beforeSending }) {
  const { queue, cache, clock, link } = parts;
  const sendWrites = createOwnerWrites(parts);
  const backoff = createTimer();
  let limit = MAX_WRITES;
  let running;

  function pick(changes) {
    if (!backoff.isRunning()) return nextBatch(changes, limit);
    return nextBatch(changes, limit, { urgentOnly: true }).filter((change) => !change.attempts);
  }

  /** Halving finds the one change that is at fault, and only that one is revised. */
  async function blame(faulted, revise) {
    limit = Math.ceil(faulted.length / 2);
    if (faulted.length > 1) return;
    const [change] = (await queue.update(faulted, revise)).put;
    if (change && !isFailed(change)) backoff.start(delayAfter(change.attempts), wake);
  }

  async function sendNext() {
    // Stamps are capped at the server's time, which has to be known first.
    if (!clock.isTrusted()) return link.check();
    const batch = pick(queue.changes());
    const { faulted, error } = await (batch[0].command ? sendCommands(parts, batch) : sendWrites(batch)).then(
      (changes) => ({ faulted: changes }),
      (cause) => ({ faulted: batch, error: cause }),
    );
    if (error instanceof NoAnswer && batch.length > SMALLEST_FOR_BAD_LINK)
      limit = Math.ceil(batch.length / 2);
    if (error instanceof NoAnswer || error instanceof StorageFault) throw error;
    if (error && !isExpected(error)) {
      noteError(error);
      return blame(faulted, (change) => asFailed(change, APP_FAULT));
    }
    link.proven();
    if (faulted.length) return blame(faulted, afterServerFault);
    limit = pick(queue.changes()).length ? Math.min(MAX_WRITES, limit * 2) : MAX_WRITES;
    return undefined;
  }

  const hasWork = () => link.isOnline() && isAdmitted(cache.user()) && pick(queue.changes()).length > 0;

  async function drain() {
    try {
      await beforeSending();
      while (hasWork()) await sendNext();
    } catch (error) {
      noteError(error);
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
