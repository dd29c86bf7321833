import { fromReply, Refusal, toReply } from '@/domain/refusal';
import { asFailed, asSent } from '@/src/offline/change';
import { confirmStillActive } from './fetching';

async function callServer(remote, batch, signal) {
  const commands = batch.map(({ id, stamp, was, madeAt, command }) => ({
    id,
    stamp,
    was,
    madeAt,
    ...command,
  }));
  try {
    return (await remote.call('runCommands', { commands }, { signal })).results;
  } catch (error) {
    if (error instanceof Refusal && batch.length === 1)
      return [{ id: batch[0].id, ...toReply(error.reason) }];
    throw error;
  }
}

/**
 * Sends commands in one call. The server remembers each id, so one whose reply was lost is simply sent again.
 * Gives the changes that the server failed on. Throws NoAnswer on a dead link.
 */
export async function sendCommands(parts, picked, signal) {
  const { remote, cache, queue } = parts;
  const { put: batch } = await queue.update(picked, (change) => asSent(change, parts));
  if (!batch.length) return [];
  const sentAs = cache.user();
  const results = new Map((await callServer(remote, batch, signal)).map((result) => [result.id, result]));
  if ([...results.values()].some(fromReply)) await confirmStillActive(parts, signal);

  for (const { records = [] } of results.values())
    for (const { table, record } of records) cache.receive(table, [record]);
  await cache.persist();

  const answered = batch.filter(({ id }) => results.has(id) && !results.get(id).error);
  await queue.update(answered, (change) => {
    const reason = fromReply(results.get(change.id));
    return reason && asFailed(change, reason, sentAs);
  });
  return batch.filter(({ id }) => results.get(id)?.error);
}
