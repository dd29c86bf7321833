import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { PORTS } from '../addresses.js';
import { contentTypeFor } from '../contentTypes.js';
import { serve } from './http.js';
import { signatureFault } from './signature.js';

export const BUCKET = {
  name: 'middlewatch',
  region: 'local',
  accessKeyId: 'local-bucket',
  secretAccessKey: 'local-bucket-secret',
};

const failure = (status, code) => ({
  status,
  headers: { 'content-type': 'application/xml' },
  body: `<?xml version="1.0" encoding="UTF-8"?><Error><Code>${code}</Code></Error>`,
});

/** An S3-protocol bucket for presigned URLs, which keeps its objects in `folder`. */
export async function startBucket({ bind, folder }) {
  await mkdir(folder, { recursive: true });
  return serve({ bind, port: PORTS.bucket }, async (request, url) => {
    const fault = signatureFault(request, url, BUCKET);
    if (fault) return failure(403, fault);

    const file = join(folder, encodeURIComponent(url.pathname));
    if (request.method === 'PUT') {
      await writeFile(file, await buffer(request));
      return { status: 200 };
    }
    if (request.method === 'DELETE') {
      await rm(file, { force: true });
      return { status: 204 };
    }
    const body = await readFile(file).catch(() => undefined);
    if (!body) return failure(404, 'NoSuchKey');
    return { headers: { 'content-type': contentTypeFor(file), 'content-length': body.length }, body };
  });
}
