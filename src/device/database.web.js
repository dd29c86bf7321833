import { createStore } from 'idb-keyval';

/**
 * An idb-keyval store that outlasts its connection, which Safari may drop with no `close` event.
 * A transaction that fails is tried once more on a new connection, so each has to be safe to repeat.
 */
export function openDatabase(databaseName, storeName) {
  const connect = () => createStore(databaseName, storeName);
  let connection = connect();

  return function transact(mode, work) {
    const tried = connection;
    return tried(mode, work).catch((error) => {
      if (error?.name === 'QuotaExceededError') throw error;
      if (connection === tried) connection = connect();
      return connection(mode, work);
    });
  };
}
