import { countOf } from '@/domain/describe';
import { NoAnswer } from '@/domain/faults';
import { noteError } from '@/src/diagnostics';

const ASKS_EVERY = 700;

// Each action takes `{ signal, onProgress }`. A progress is `{ stage, done?, total? }`, where the stage is a sentence.
export function exportActions(runtime) {
  /** So that the file matches the screen. */
  async function sendChanges({ signal, onProgress }) {
    const tell = () => {
      const { length } = runtime.changes();
      if (length && !signal.aborted)
        onProgress({ stage: `Sending ${countOf(length, 'change')} from this device first` });
    };
    tell();
    await runtime.flush('expenses').finally(runtime.signal.subscribe(tell));
  }

  async function follow(id, { signal, onProgress }) {
    // The server carries on through a break in the link.
    const patiently = (error) =>
      error instanceof NoAnswer
        ? { progress: { stage: 'Waiting for the link to return' } }
        : Promise.reject(error);
    while (!signal.aborted) {
      const { file, progress } = await runtime.call('followExport', { id }, { signal }).catch(patiently);
      if (file) return { ...file, renew: async () => (await runtime.call('followExport', { id })).file };
      onProgress(progress);
      await new Promise((resolve) => setTimeout(resolve, ASKS_EVERY));
    }
    return runtime.call('followExport', { id, cancel: true }).then(() => undefined, noteError);
  }

  return {
    /** Gives `{ name, base64 }`. */
    async recap(request, watcher) {
      await sendChanges(watcher);
      watcher.onProgress({ stage: 'The server is making the PDF' });
      return runtime.call('exportRecap', request, { signal: watcher.signal });
    },

    /** Has the server write a report or an archive to the bucket. Gives `{ name, size, url }`, and `renew` for a new link. */
    async make(request, watcher) {
      await sendChanges(watcher);
      if (watcher.signal.aborted) return undefined;
      return follow((await runtime.call('startExport', request)).id, watcher);
    },
  };
}
