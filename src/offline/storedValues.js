import { StorageFault } from '@/domain/faults';

// Older Android versions take fewer than 1,000 keys in one call.
const KEYS_PER_CALL = 500;

function* chunksOf(keys) {
  for (let start = 0; start < keys.length; start += KEYS_PER_CALL)
    yield keys.slice(start, start + KEYS_PER_CALL);
}

const guarded =
  (work) =>
  async (...args) => {
    try {
      return await work(...args);
    } catch (cause) {
      throw new StorageFault({ cause });
    }
  };

/** JSON values over an AsyncStorage. Every failure is a StorageFault, never an empty result. */
export function storedValues(storage) {
  const readMany = guarded(async (keys) => {
    const values = new Map();
    for (const chunk of chunksOf(keys)) {
      for (const [key, text] of Object.entries(await storage.getMany(chunk))) {
        if (text !== null) values.set(key, JSON.parse(text));
      }
    }
    return values;
  });
  const keys = guarded(async (prefix) =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(prefix)),
  );

  return {
    keys,
    readMany,
    read: async (key) => (await readMany([key])).get(key),
    readAll: async (prefix) => readMany(await keys(prefix)),
    /** One transaction: all of the values are stored, or none. */
    write: guarded((values) =>
      storage.setMany(
        Object.fromEntries(Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)])),
      ),
    ),
    remove: guarded(async (doomed) => {
      for (const chunk of chunksOf(doomed)) await storage.removeMany(chunk);
    }),
    clear: guarded(() => storage.clear()),
  };
}
