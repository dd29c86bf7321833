/** GETs a file, and gives the Response. The header asks iOS to keep no copy in its own cache. */
export const getFile = (url, signal) => fetch(url, { headers: { 'Cache-Control': 'no-store' }, signal });
