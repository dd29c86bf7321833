import { isExpected, NoAnswer } from '@/domain/faults';
import { invalid, NOT_AVAILABLE, Refusal } from '@/domain/refusal';
import { asFailed, asWaiting, isCreation, isSent } from '@/src/offline/change';
import { lostEditReport } from '@/src/offline/lostEditReport';
import { afterWrite } from '@/src/offline/view';
import { confirmStillActive, fetchRecord } from './fetching';
import { readyToCommit, writeOf } from './settling';

const SEQUENCE = 'commitSequence';
const UNEXPLAINED_REFUSALS = 3;
const NOT_ACCEPTED = invalid('The server did not accept this change.');

/**
 * Commits the changes that their owner writes straight to Firestore.
 * Each commit replaces the device's note of its last commit, which lists its change ids under the next sequence
 * number. Rules accept each number once, so a commit that was given up for lost cannot land behind a later one.
 */
export function createOwnerWrites(parts) {
  const { remote, cache, queue, locals } = parts;
  const sequence = () => locals.get(SEQUENCE) ?? 0;
  const heldCopy = ({ writes: [{ table, id }] }) => cache.get(table, id);
  const fetchCopy = ({ writes: [{ table, id }] }) => fetchRecord(parts, table, id);
  let inDoubt = queue.changes().some((change) => isSent(change) && !change.command);

  async function acknowledge(changes) {
    for (const write of changes.flatMap((change) => writeOf(change, parts) ?? [])) {
      const held = cache.get(write.table, write.id);
      // A copy with this stamp or a later one has the change already, and maybe someone else's on top.
      const record = !(held?.updatedAt >= write.fields.updatedAt) && afterWrite(held, write);
      if (record) cache.put(write.table, [record]);
    }
    await cache.persist();
    await queue.update(
      changes,
      (change) => change.settled?.lost.length && lostEditReport(change, change.settled.lost, parts),
    );
  }

  /** Acknowledges what the last commit lists. True if that was a commit that we did not know had landed. */
  async function readLastCommit() {
    const lastCommit = (await remote.readLastCommit(queue.deviceId())) ?? { sequence: 0, changeIds: [] };
    const listed = new Set(lastCommit.changeIds);
    const stored = queue.changes().filter((change) => listed.has(change.id));
    const news = stored.length > 0 || lastCommit.sequence !== sequence();
    await acknowledge(stored);
    locals.note(SEQUENCE, lastCommit.sequence);
    inDoubt = false;
    return news;
  }

  /**
   * A change is usually refused because its record, the User or the time has moved on. So it is settled afresh,
   * which either mends it or finds the reason.
   */
  async function reconsider(change) {
    const [stored] = await Promise.all([fetchCopy(change), confirmStillActive(parts)]);
    const wasEdited = stored && (stored.updatedAt ?? 0) !== writeOf(change, parts).fields.basedOn;
    const attempts = (change.attempts ?? 0) + (wasEdited ? 0 : 1);
    const reason = stored || isCreation(change) ? NOT_ACCEPTED : NOT_AVAILABLE;
    await queue.update([change], (queued) =>
      attempts < UNEXPLAINED_REFUSALS ? { ...asWaiting(queued), attempts } : asFailed(queued, reason),
    );
  }

  async function commit(batch) {
    const lastCommit = {
      deviceId: queue.deviceId(),
      sequence: sequence() + 1,
      changeIds: batch.map(({ id }) => id),
    };
    inDoubt = true;
    try {
      await remote.commit(
        batch.map((change) => writeOf(change, parts)),
        lastCommit,
      );
    } catch (error) {
      if (!isExpected(error) || (error instanceof NoAnswer && error.silent)) throw error;
      if (await readLastCommit()) return [];
      if (batch.length > 1 || !(error instanceof Refusal)) return batch;
      await reconsider(batch[0]);
      return [];
    }
    await acknowledge(batch);
    locals.note(SEQUENCE, lastCommit.sequence);
    inDoubt = false;
    return [];
  }

  /** Gives the changes that the server failed on. Throws NoAnswer on a dead link. */
  return async function send(picked) {
    // First find out what became of a commit whose reply never came.
    if (inDoubt && (await readLastCommit())) return [];
    await Promise.all(picked.filter((change) => !isCreation(change) && !heldCopy(change)).map(fetchCopy));
    const sent = (await queue.update(picked, (change) => readyToCommit(change, parts))).put.filter(isSent);
    const hasWrite = (change) => !change.settled || change.settled.write;
    await acknowledge(sent.filter((change) => !hasWrite(change)));
    return sent.some(hasWrite) ? commit(sent.filter(hasWrite)) : [];
  };
}
