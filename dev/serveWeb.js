import { readFile } from 'node:fs/promises';
import { extname, join, normalize } from 'node:path';
import { LOOPBACK } from './addresses.js';
import { contentTypeFor } from './contentTypes.js';
import { serve } from './standins/http.js';

/** Serves a web export as a static host would: a path that names no file gets the app. */
export const serveWeb = (folder, port) =>
  serve({ bind: LOOPBACK, port }, async (request, url) => {
    const path = normalize(decodeURIComponent(url.pathname));
    const file = join(folder, extname(path) ? path : 'index.html');
    const body = await readFile(file).catch(() => undefined);
    if (!body) return { status: 404 };
    return { headers: { 'content-type': contentTypeFor(file), 'cache-control': 'no-cache' }, body };
  });
