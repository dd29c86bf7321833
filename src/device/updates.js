/** A phone takes new versions from its app store, so there is nothing to watch. */
export function watchForUpdate() {}
