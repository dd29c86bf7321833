import { clear, delMany, getMany, keys, setMany } from 'idb-keyval';
import { openDatabase } from './database.web';

/** AsyncStorage's calls on AsyncStorage's own databases. Its web module would keep a connection that has died. */
export function openStorage(name) {
  const store = openDatabase(name, 'entries');
  return {
    async getMany(wanted) {
      const values = await getMany(wanted, store);
      return Object.fromEntries(wanted.map((key, index) => [key, values[index] ?? null]));
    },
    setMany: (entries) => setMany(Object.entries(entries), store),
    removeMany: (unwanted) => delMany(unwanted, store),
    getAllKeys: () => keys(store),
    clear: () => clear(store),
  };
}
