/** `fetch`, for a file. The browser keeps no copy in its own cache. */
export const fetchFile = (url, init) => fetch(url, { ...init, cache: 'no-store' });
