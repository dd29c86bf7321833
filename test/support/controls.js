export const button = (within, name) => within.getByRole('button', { name, exact: true });

export const heading = (within, name) => within.getByRole('heading', { name, exact: true });

/** Types into the fields with these labels. */
export async function fill(within, values) {
  for (const [label, value] of Object.entries(values))
    await within.getByLabel(label, { exact: true }).fill(value);
}

/** Every key and value in the page's IndexedDB, as one text to search. */
export const storedOn = (page) =>
  page.evaluate(async () => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const found = [];
    for (const { name } of await indexedDB.databases()) {
      const database = await done(indexedDB.open(name));
      for (const storeName of database.objectStoreNames) {
        const store = database.transaction(storeName).objectStore(storeName);
        found.push(await Promise.all([done(store.getAllKeys()), done(store.getAll())]));
      }
      database.close();
    }
    return JSON.stringify(found);
  });
