// iOS is asked to keep no copy in its own cache, and Android to leave the length of a range as it is.
const HEADERS = { 'Cache-Control': 'no-store', 'Accept-Encoding': 'identity' };

/** `fetch`, for a file. It has no time limit of its own, where expo-file-system's transfers give up in a stall. */
export const fetchFile = (url, init) => fetch(url, { ...init, headers: { ...HEADERS, ...init.headers } });
