import { NoAnswer } from '@/domain/faults';
import { Refusal } from '@/domain/refusal';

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
