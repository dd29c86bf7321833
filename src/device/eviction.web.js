/** A browser that is short of space evicts a site's storage, unsent work included, unless it grants this. */
export function askToKeepStorage() {
  navigator.storage?.persist?.();
}
