import { del, get, keys, set } from 'idb-keyval';
import { openDatabase } from './database.web';

/** Files by name, as bytes in IndexedDB: the `blob:` address that a picker gives dies on reload. */
export function openFileStore(databaseName) {
  const store = openDatabase(databaseName, 'files');
  const addresses = new Map();

  return {
    async keep(name, uri) {
      const blob = await (await fetch(uri)).blob();
      await set(name, blob, store);
      return blob.size;
    },
    write: (name, bytes, type) => set(name, new Blob([bytes], { type }), store),
    async read(name, from, to) {
      const blob = await get(name, store);
      return blob && new Uint8Array(await blob.slice(from, to).arrayBuffer());
    },
    size: async (name) => (await get(name, store))?.size,
    async uri(name) {
      if (!addresses.has(name)) addresses.set(name, URL.createObjectURL(await get(name, store)));
      return addresses.get(name);
    },
    list: () => keys(store),
    async remove(name) {
      URL.revokeObjectURL(addresses.get(name));
      addresses.delete(name);
      await del(name, store);
    },
  };
}
