/** A phone has a back button instead. */
export function useEscapeKey() {}

export function useKeys() {}
