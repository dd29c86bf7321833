import { isExpected, NoAnswer } from '@/domain/faults';
import { invalid, NOT_AVAILABLE, Refusal } from '@/domain/refusal';
import { asFailed, asWaiting, isCreation, isSent, needsLatestCopy } from '@/src/offline/change';
import { lostEditReport } from '@/src/offline/lostEditReport';
import { afterWrite } from '@/src/offline/view';
import { fetchCopies } from './fetching';
import { readyToCommit, writeOf } from './settling';

const SEQUENCE = 'commitSequence';
const NO_COMMIT = { sequence: 0, changeIds: [] };
const UNEXPLAINED_REFUSALS = 3;
const NOT_ACCEPTED = invalid('The server did not accept this change.');

/**
 * Commits the changes that their owner writes straight to Firestore.
 * Each commit replaces the device's note of its last commit, which lists its change ids under the next sequence
 * number. Rules accept each number once, so a commit that was given up for lost cannot land behind a later one.
 * What is `urgent` has a note of its own, so that it need not wait to learn what became of another commit.
 */
export function createOwnerWrites(parts, { urgent = false } = {}) {
  const { remote, cache, queue, locals } = parts;
  const lane = urgent ? '-urgent' : '';
  const noteId = () => queue.deviceId() + lane;
  const sequence = () => locals.get(SEQUENCE + lane) ?? 0;
  const heldCopy = ({ writes: [{ table, id }] }) => cache.get(table, id);
  let inDoubt = queue
    .changes()
    .some((change) => isSent(change) && !change.command && Boolean(change.urgent) === urgent);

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
  async function readLastCommit(signal) {
    const lastCommit = (await remote.readLastCommit(noteId(), { signal })) ?? NO_COMMIT;
    const listed = new Set(lastCommit.changeIds);
    const stored = queue.changes().filter((change) => listed.has(change.id));
    const news = stored.length > 0 || lastCommit.sequence !== sequence();
    await acknowledge(stored);
    locals.note(SEQUENCE + lane, lastCommit.sequence);
    inDoubt = false;
    return news;
  }

  /**
   * A change is usually refused because its record, the User or the time has moved on. So it is settled afresh,
   * which either mends it or finds the reason.
   */
  async function reconsider(change, signal) {
    const [stored] = await fetchCopies(parts, [change], signal);
    const wasEdited = stored && (stored.updatedAt ?? 0) !== writeOf(change, parts).fields.basedOn;
    const attempts = (change.attempts ?? 0) + (wasEdited ? 0 : 1);
    const reason = stored || isCreation(change) ? NOT_ACCEPTED : NOT_AVAILABLE;
    await queue.update([change], (queued) =>
      attempts < UNEXPLAINED_REFUSALS ? { ...asWaiting(queued), attempts } : asFailed(queued, reason),
    );
  }

  /** Gives the changes that are still suspected. They will be settled afresh, which often finds the one at fault. */
  async function afterRefusal(batch, signal) {
    if (batch.length === 1) return reconsider(batch[0], signal).then(() => []);
    await fetchCopies(parts, batch.filter(needsLatestCopy), signal);
    return (await queue.update(batch, asWaiting)).put;
  }

  async function commit(batch, signal) {
    const lastCommit = {
      deviceId: noteId(),
      sequence: sequence() + 1,
      changeIds: batch.map(({ id }) => id),
    };
    inDoubt = true;
    try {
      await remote.commit(
        batch.map((change) => writeOf(change, parts)),
        lastCommit,
        { signal },
      );
    } catch (error) {
      if (!isExpected(error) || error instanceof NoAnswer) throw error;
      if (await readLastCommit(signal)) return [];
      return error instanceof Refusal ? afterRefusal(batch, signal) : batch;
    }
    await acknowledge(batch);
    locals.note(SEQUENCE + lane, lastCommit.sequence);
    inDoubt = false;
    return [];
  }

  /** Gives the changes that the server failed on. Throws NoAnswer on a dead link. */
  return async function send(picked, signal) {
    // First find out what became of a commit whose reply never came.
    if (inDoubt && (await readLastCommit(signal))) return [];
    const lackingCopies = picked.filter((change) => !isCreation(change) && !heldCopy(change));
    if (lackingCopies.length) await fetchCopies(parts, lackingCopies, signal);
    const sent = (await queue.update(picked, (change) => readyToCommit(change, parts))).put.filter(isSent);
    const hasWrite = (change) => !change.settled || change.settled.write;
    await acknowledge(sent.filter((change) => !hasWrite(change)));
    return sent.some(hasWrite) ? commit(sent.filter(hasWrite), signal) : [];
  };
}
