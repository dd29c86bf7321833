import { randomUUID } from 'node:crypto';
import { filePath, parseFilePath } from '../../domain/files.js';

/** A new expense as the queue stores it (docs/sync.md). `photo` is the bytes of its receipt. */
export function queuedExpense({ id = randomUUID(), photo, type = 'jpg', ...fields }) {
  const now = Date.now();
  const receiptPath = photo && filePath('expenses', id, randomUUID(), type);
  return {
    change: {
      id: randomUUID().slice(-12),
      savedAt: now,
      stamp: now,
      after: 0,
      state: 'waiting',
      title: `Expense · ${fields.note}`,
      writes: [{ table: 'expenses', id, fields: { ...fields, receiptPath }, stamped: true, creates: true }],
      files: photo ? [{ path: receiptPath, size: photo.length }] : [],
    },
    file: photo && { name: parseFilePath(receiptPath).name, base64: photo.toString('base64') },
  };
}

/** Adds to a signed-in browser's queue as another tab would. Typing hundreds of entries takes too long. */
export const addToQueue = (page, userId, entries) =>
  page.evaluate(
    async ([user, additions]) => {
      const done = (request) =>
        new Promise((resolve, reject) =>
          Object.assign(request, { onsuccess: () => resolve(request.result), onerror: reject }),
        );
      async function storeOf(area, name) {
        const opening = indexedDB.open(`middlewatch-${area}-${user}`);
        opening.onupgradeneeded = () => opening.result.createObjectStore(name);
        return (await done(opening)).transaction(name, 'readwrite').objectStore(name);
      }

      await navigator.locks.request(`middlewatch-${user}-queue`, async () => {
        for (const { file } of additions.filter((addition) => addition.file)) {
          const blob = await (await fetch(`data:image/jpeg;base64,${file.base64}`)).blob();
          await done((await storeOf('files', 'files')).put(blob, file.name));
        }
        const work = await storeOf('work', 'entries');
        const head = JSON.parse((await done(work.get('queue'))) ?? 'null') ?? {
          format: 1,
          deviceId: crypto.randomUUID(),
          revision: 0,
        };
        for (const { change } of additions) {
          head.revision += 1;
          work.put(JSON.stringify({ ...change, order: head.revision }), `change/${head.revision}`);
        }
        await done(work.put(JSON.stringify(head), 'queue'));
      });
      new BroadcastChannel(`middlewatch-${user}`).postMessage({ type: 'queue' });
    },
    [userId, entries],
  );
