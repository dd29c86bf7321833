import { NoAnswer } from '@/domain/faults';
import { applyFields } from '@/domain/records';
import { Refusal } from '@/domain/refusal';
import { TABLES } from '@/domain/tables';
import { afterWrite } from '@/src/offline/view';
import { explainRefusal } from './refusals';
import { watchDelivered } from './replacedEdits';

const SEQUENCE = 'commitSequence';

/**
 * Commits the changes that their owner writes straight to Firestore.
 * Each commit replaces the device's receipt, which lists its change ids under the next sequence number. Rules
 * accept each number once, so a commit that was given up for lost cannot land behind a later one unnoticed.
 */
export function createOwnerWrites(parts) {
  const { remote, cache, queue, locals, clock } = parts;
  const sequence = () => locals.get(SEQUENCE) ?? 0;
  let inDoubt = queue.changes().some((change) => change.sent && !change.command);

  function onTheWire({ writes: [write], stamp, basedOn }) {
    const fields = {
      ...write.fields,
      updatedAt: stamp,
      // The days in which a manager can restore an entry start when the server hears of the delete.
      ...(write.fields.deletedAt && { deletedAt: clock.now() }),
      ...(write.creates && TABLES[write.table].personal && { vesselIds: cache.user().vesselIds }),
    };
    return { ...write, fields: write.creates ? applyFields({}, fields) : { ...fields, basedOn } };
  }

  async function acknowledge(changes) {
    for (const change of changes) {
      const write = onTheWire(change);
      const held = cache.get(write.table, write.id);
      // A copy with this stamp or a later one has the change already, and maybe someone else's on top.
      const record = !(held?.updatedAt >= change.stamp) && afterWrite(held, write, change.stamp);
      if (record) cache.put(write.table, [record]);
    }
    await cache.persist();
    watchDelivered(parts, changes);
    await queue.remove(changes.map((change) => change.id));
  }

  /** Reads the receipt and acknowledges what it lists. True if it told of a commit that we did not know had landed. */
  async function readReceipt() {
    const receipt = (await remote.readReceipt(queue.deviceId())) ?? { sequence: 0, changeIds: [] };
    const listed = new Set(receipt.changeIds);
    const stored = queue.changes().filter((change) => listed.has(change.id));
    const news = stored.length > 0 || receipt.sequence !== sequence();
    await acknowledge(stored);
    locals.note(SEQUENCE, receipt.sequence);
    inDoubt = false;
    return news;
  }

  async function settleRefusal(change, sentAs) {
    const { failure, resend } = await explainRefusal(parts, change, sentAs);
    await cache.persist();
    if (failure) await queue.update([change.id], () => ({ failure }));
    else if (!resend) await queue.remove([change.id]);
  }

  return {
    /** Finds out what became of a commit whose reply never came, before anything is sent again. */
    resolveDoubt: () => inDoubt && readReceipt(),

    /** Gives the changes that the server failed on. Throws NoAnswer on a dead link. */
    async send(batch) {
      const sentAs = cache.user();
      const receipt = {
        deviceId: queue.deviceId(),
        sequence: sequence() + 1,
        changeIds: batch.map(({ id }) => id),
      };
      inDoubt = true;
      try {
        await remote.commit(batch.map(onTheWire), receipt);
      } catch (error) {
        if (error instanceof NoAnswer && error.silent) throw error;
        if (await readReceipt()) return [];
        if (batch.length > 1 || !(error instanceof Refusal)) return batch;
        await settleRefusal(batch[0], sentAs);
        return [];
      }
      await acknowledge(batch);
      locals.note(SEQUENCE, receipt.sequence);
      inDoubt = false;
      return [];
    },
  };
}
