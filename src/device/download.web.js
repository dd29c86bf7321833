/** GETs a file, and gives the Response. The browser keeps no copy in its own cache. */
export const getFile = (url, signal) => fetch(url, { cache: 'no-store', signal });
