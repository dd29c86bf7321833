// A phone never evicts an app's documents, so there is nothing to ask.

export function askToKeepStorage() {}
export const useMayBeErased = () => false;
