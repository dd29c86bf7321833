const held = new Set();

/** Resolves to the function that frees the lock, or to undefined if it is held already. */
export async function tryLock(name) {
  if (held.has(name)) return undefined;
  held.add(name);
  return () => held.delete(name);
}
