import { NoAnswer, ServerFault } from '@/domain/faults';

/**
 * Takes into the cache the User and the server's copy of each change's record. Gives those copies, with undefined
 * for one that is missing or out of the user's reach.
 */
export async function fetchCopies({ remote, cache }, changes, signal) {
  const reads = changes.map(({ writes: [{ table, id }] }) => ({ table, id }));
  const { user, results } = await remote.call('receive', { reads }, { signal });
  if (results.some(({ failed }) => failed)) throw new ServerFault();
  cache.receive('users', [user]);
  results.forEach(({ records = [] }, index) => cache.receive(reads[index].table, records));
  await cache.persist();
  // A deactivated user's work is not at fault, and waits for their return.
  if (!user.active) throw new NoAnswer();
  return results.map(({ records }) => records?.[0]);
}

/** Call before failing a change. */
export const confirmStillActive = (parts, signal) => fetchCopies(parts, [], signal);
