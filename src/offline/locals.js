const PREFIX = 'local/';

export const DRAFT = 'draft/';
export const PREFERENCE = 'preference/';

/** Small values that never leave the device: drafts, preferences, the clock's offset. Read without waiting. */
export async function openLocals({ store, onChange }) {
  const values = await store.readAll(PREFIX);

  const hold = (key, value) =>
    value === undefined ? values.delete(PREFIX + key) : values.set(PREFIX + key, value);

  async function set(key, value) {
    hold(key, value);
    onChange({});
    await (value === undefined ? store.remove([PREFIX + key]) : store.write({ [PREFIX + key]: value }));
    onChange({ stored: key });
  }

  return {
    get: (key) => values.get(PREFIX + key),
    entries: (prefix) =>
      [...values]
        .filter(([key]) => key.startsWith(PREFIX + prefix))
        .map(([key, value]) => [key.slice(PREFIX.length), value]),
    set,
    /** For a value that can be learnt again: a full store leaves it in memory only. */
    note: (key, value) => set(key, value).catch(() => {}),
    async reload(key) {
      hold(key, await store.read(PREFIX + key));
      onChange({});
    },
  };
}
