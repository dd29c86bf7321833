import { Refusal } from '@/domain/refusal';
import { confirmStillActive, fetchRecord, lostEdit } from './refusals';
import { watchDelivered } from './replacedEdits';

async function failureOf(parts, change, { refused, conflict }) {
  const [write] = change.writes;
  const winner = conflict && (await fetchRecord(parts, write.table, write.id));
  return winner ? lostEdit(write, winner) : { reason: refused };
}

async function callServer(remote, batch) {
  const commands = batch.map(({ id, stamp, basedOn, command }) => ({ id, stamp, basedOn, ...command }));
  try {
    return (await remote.call('runCommands', { commands })).results;
  } catch (error) {
    if (error instanceof Refusal && batch.length === 1) return [{ id: batch[0].id, refused: error.message }];
    throw error;
  }
}

/**
 * Sends commands in one call. The server remembers each id, so one whose reply was lost is simply sent again.
 * Gives the changes that the server failed on. Throws NoAnswer on a dead link.
 */
export async function sendCommands(parts, batch) {
  const { remote, cache, queue } = parts;
  const results = await callServer(remote, batch);
  if (results.some((result) => result.refused)) await confirmStillActive(parts);
  const done = [];
  const failures = new Map();
  const faulted = [];

  for (const result of results) {
    const change = batch.find(({ id }) => id === result.id);
    const failure = result.refused && (await failureOf(parts, change, result));
    if (result.error) faulted.push(change);
    else if (failure) failures.set(change.id, failure);
    else done.push(change);
    for (const { table, record } of result.records ?? []) cache.receive(table, [record]);
  }

  await cache.persist();
  await queue.update([...failures.keys()], ({ id }) => ({ failure: failures.get(id) }));
  watchDelivered(parts, done);
  await queue.remove(done.map((change) => change.id));
  return faulted;
}
