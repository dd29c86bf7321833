import { createStore, del, get, keys, set } from 'idb-keyval';

/** Files by name, as bytes in IndexedDB: the `blob:` address that a picker gives dies on reload. */
export function openFileStore(databaseName) {
  const store = createStore(databaseName, 'files');
  const addresses = new Map();

  async function keep(name, uri) {
    const response = await fetch(uri, { cache: 'no-store' });
    if (!response.ok) throw new Error(`The file could not be fetched (${response.status}).`);
    const blob = await response.blob();
    await set(name, blob, store);
    return blob.size;
  }

  return {
    keep,
    download: keep,
    read: (name) => get(name, store),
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

/** PUTs what `read` gave, and gives the HTTP status. */
export const putFile = async (url, body, { headers, signal }) =>
  (await fetch(url, { method: 'PUT', body, headers, signal })).status;
