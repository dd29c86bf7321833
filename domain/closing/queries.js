// A query is a question on an entry, or a request for its receipt, that still waits for an answer.
import { afterCorrections, pagesOf } from '../finance/entries.js';
import { canRead } from '../policy.js';

/** Someone who has left may no longer have an account, or the entry. */
export const canAnswer = (person, entry) => canRead(person, 'expenses', entry);

function openQueryIn(comments, entry) {
  if (entry?.deletedAt) return undefined;
  const sinceAnswered = comments.slice(comments.findLastIndex(({ kind }) => kind === 'answer') + 1);
  return sinceAnswered.findLast(({ kind }) => !(kind === 'request' && entry && pagesOf(entry).length > 0));
}

/**
 * A Map from each entry's id to `{ id, entry, comments, query }`, the oldest comment first. An answer ends a query, and
 * so does the receipt that it asks for. The `entry` is missing if it is too old to be on the device.
 */
export function threadsOf(comments, find) {
  const threads = new Map();
  for (const comment of [...comments].sort((a, b) => a.createdAt - b.createdAt)) {
    const entry = afterCorrections(comment.expenseId, find);
    const id = entry?.id ?? comment.expenseId;
    if (!threads.has(id)) threads.set(id, { id, entry, comments: [] });
    threads.get(id).comments.push(comment);
  }
  for (const thread of threads.values()) {
    const sent = thread.comments.filter(({ sync }) => sync !== 'failed');
    thread.query = openQueryIn(sent, thread.entry);
  }
  return threads;
}
