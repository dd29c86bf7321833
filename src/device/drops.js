/** Files are dropped and pasted only in a browser. */
export function useDroppedFiles() {}
