import { changedFields } from '@/domain/records';
import { CHUNK } from '@/domain/tables/imports';
import { newId } from '@/src/device/ids';

const chunksOf = (items) =>
  Array.from({ length: Math.ceil(items.length / CHUNK) }, (_, index) =>
    items.slice(index * CHUNK, (index + 1) * CHUNK),
  );

/** Gives the function that names each chunk of one file. */
function chunkNamer(name) {
  const about = { importId: newId(), fileName: name.slice(-200) };
  return () => ({ ...about, id: newId() });
}

export const importActions = (runtime) => ({
  /** `savesByTable` has lists of `{ values, set, was }`. The notes go first, so that whatever has arrived can be undone. */
  importRecords(fileName, savesByTable) {
    const newChunk = chunkNamer(fileName);
    const itemOf = ({ values: { id }, set, was }) => changedFields({}, { id, set, was });
    const tables = Object.entries(savesByTable);
    return runtime.together(({ save, command }) => [
      ...tables.flatMap(([table, saves]) =>
        chunksOf(saves.map(itemOf)).map((items) => command('noteImport', { ...newChunk(), table, items })),
      ),
      ...tables.flatMap(([table, saves]) => saves.map(({ values }) => save(table, values))),
    ]);
  },

  /** A statement with no new line may still bring a later balance. */
  importStatement(fileName, statement, all) {
    const newChunk = chunkNamer(fileName);
    return runtime.together(({ command }) =>
      (all.length > 0 ? chunksOf(all) : [[]]).map((lines) =>
        command('importLines', { ...newChunk(), statement: changedFields({}, statement), lines }),
      ),
    );
  },

  undoImport: (chunks) =>
    runtime.together(({ command }) => chunks.map(({ id }) => command('undoImport', { id }))),
});
