import { NoAnswer } from '@/domain/faults';
import { writeRefusal } from '@/domain/policy';
import { changedFields } from '@/domain/records';
import { LATER_EDIT_WON, NOT_AVAILABLE, Refusal } from '@/domain/refusal';
import { TABLES } from '@/domain/tables';
import { afterWrite } from '@/src/offline/view';

/** The server's copy of a record, taken into the cache; undefined if it is missing or out of the user's reach. */
export async function fetchRecord({ remote, cache }, table, id) {
  try {
    const record = await remote.read(table, id);
    if (record) cache.receive(table, [record]);
    return record;
  } catch (error) {
    if (error instanceof Refusal) return undefined;
    throw error;
  }
}

/** Call before failing a change. A deactivated user's work is not at fault, and waits for their return. */
export async function confirmStillActive(parts) {
  const { cache } = parts;
  await fetchRecord(parts, 'users', cache.user().id);
  await cache.persist();
  if (!cache.user().active) throw new NoAnswer();
}

/** The failure to show for an edit that lost, with the values that won; undefined if nothing of it was lost. */
export function lostEdit({ table, fields }, winner) {
  const differing = Object.keys(changedFields(winner, fields)).filter(
    (field) => field !== 'deletedAt' || !fields.deletedAt !== !winner.deletedAt,
  );
  if (!differing.length || TABLES[table].losesQuietly) return undefined;
  const theirs = Object.fromEntries(
    [...differing, 'updatedAt'].map((field) => [field, winner[field] ?? null]),
  );
  return { reason: LATER_EDIT_WON, theirs };
}

/**
 * Rules give no reason, so this works it out from the server's record and User.
 * Gives `{ failure }`, with no failure if the record already says the same, or `{ resend: true }`.
 */
export async function explainRefusal(parts, change, sentAs) {
  const [write] = change.writes;
  const { table, id, creates, fields } = write;
  const [stored] = await Promise.all([fetchRecord(parts, table, id), confirmStillActive(parts)]);
  const user = parts.cache.user();
  if (stored?.deletedAt && fields.deletedAt) return {};

  const before = stored ?? parts.cache.get(table, id);
  if (!before && !creates) return { failure: { reason: NOT_AVAILABLE } };
  const reason = writeRefusal({
    user,
    table,
    before,
    after: afterWrite(before, write),
    now: parts.clock.now(),
  });
  if (reason) return { failure: { reason } };
  if (before?.updatedAt >= change.stamp) return { failure: lostEdit(write, before) };
  if (user !== sentAs || !parts.clock.isTrusted()) return { resend: true };
  return { failure: { reason: 'The server did not accept this change.' } };
}
