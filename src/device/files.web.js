import { createStore, del, get, keys, set } from 'idb-keyval';

/** Files by name, as bytes in IndexedDB: the `blob:` address that a picker gives dies on reload. */
export function openFileStore(databaseName) {
  const store = createStore(databaseName, 'files');
  const addresses = new Map();

  return {
    async keep(name, uri) {
      const blob = await (await fetch(uri)).blob();
      await set(name, blob, store);
      return blob.size;
    },
    write: (name, bytes, type) => set(name, new Blob([bytes], { type }), store),
    read: (name) => get(name, store),
    async readStart(name, count) {
      const blob = await get(name, store);
      return blob && new Uint8Array(await blob.slice(0, count).arrayBuffer());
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

/** PUTs what `read` gave, and gives the reply's `{ status, body }`. */
export async function putFile(url, body, { headers, signal }) {
  const response = await fetch(url, { method: 'PUT', body, headers, signal });
  return { status: response.status, body: await response.text() };
}
