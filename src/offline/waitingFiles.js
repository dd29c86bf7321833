import { DAY } from '@/domain/dates';
import { StorageFault } from '@/domain/faults';
import { FILE_TYPES, filePath, parseFilePath, sizeRefusal } from '@/domain/files';
import { refuseIf } from '@/domain/refusal';
import { isManager } from '@/domain/roles';
import { filesOf, TABLES } from '@/domain/tables';
import { DRAFT } from './locals';
import { wholeName } from './partialFile';
import { wantedFiles } from './wantedFiles';

const ATTACHED = 'attached/';

const TABLES_WITH_FILES = Object.keys(TABLES).filter((table) => TABLES[table].files);

export const localName = (path) => parseFilePath(path).name;

/** Files on the device: those that wait to be sent, and those that were downloaded and stay for offline use. */
export function createWaitingFiles({ fileStore, cache, queue, locals, clock, newId }) {
  // A manager looks at what was deleted before restoring it.
  const isOpenable = (record) => !record.deletedAt || isManager(cache.user());
  const isStorageFull = () => queue.isFull() || cache.isFull();
  const queuedPaths = () => queue.changes().flatMap((change) => change.files.map((file) => file.path));

  return {
    isStorageFull,

    /** Keeps a picked file durably and gives the path that its record will carry. */
    async attach(table, recordId, { uri, type }) {
      const path = filePath(table, recordId, newId(), FILE_TYPES[type].pathEnding);
      // Until a draft or a change names the file, this note keeps a sweep off it.
      await locals.set(ATTACHED + path, clock.now());
      const size = await fileStore.keep(localName(path), uri).catch((cause) => {
        throw new StorageFault({ cause });
      });
      const refusal = sizeRefusal(size);
      if (refusal) await fileStore.remove(localName(path));
      refuseIf(refusal);
      return path;
    },

    /** The queue's note of each file that a change has to send first. */
    describe: (paths) =>
      Promise.all(
        paths.map(async (path) => {
          const size = await fileStore.size(localName(path));
          refuseIf(!size && 'The attached file is no longer on this device. Attach it again.');
          return { path, size };
        }),
      ),

    release: (files) => files.forEach(({ path }) => locals.note(ATTACHED + path, undefined)),

    /** On a full device, removes the files of those of these changes that the fleet now has. */
    async makeRoom(changes) {
      if (!isStorageFull()) return;
      const needed = [...queuedPaths(), ...wantedFiles({ cache, locals })];
      const spare = changes.flatMap(({ files }) => files).filter(({ path }) => !needed.includes(path));
      await Promise.allSettled(spare.map(({ path }) => fileStore.remove(localName(path))));
    },

    /** Whether the server's copy of a record that the user may open points at this file. */
    isOnRecord(path) {
      const { table, recordId } = parseFilePath(path);
      const holds = (record) => filesOf(table, record).includes(path) && isOpenable(record);
      // A correction has the files of the record that it replaces, which this device may never have held.
      return (
        holds(cache.get(table, recordId)) || cache.all(table).some((each) => each.replaces && holds(each))
      );
    },

    /** Removes the files that no record, change, draft or open form points at. */
    async sweep() {
      const names = await fileStore.list();
      await queue.refresh();
      const notes = locals.entries(ATTACHED);
      for (const [key, at] of notes) if (clock.now() - at > DAY) locals.note(key, undefined);

      const paths = [
        ...notes.map(([key]) => key.slice(ATTACHED.length)),
        ...queuedPaths(),
        ...TABLES_WITH_FILES.flatMap((table) =>
          cache
            .all(table)
            .filter(isOpenable)
            .flatMap((record) => filesOf(table, record)),
        ),
      ];
      const needed = new Set(paths.map((path) => path.slice(path.lastIndexOf('/') + 1)));
      const drafts = JSON.stringify(locals.entries(DRAFT));
      await Promise.all(
        names
          .filter((name) => !needed.has(wholeName(name)) && !drafts.includes(name))
          .map((name) => fileStore.remove(name)),
      );
    },
  };
}
