import { appendFile, mkdir, mkdtemp, readdir, readFile, rm, stat, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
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

// Short, so that every caller meets a second page.
const PAGE = 4;

async function listing(folder, { pathname, searchParams }) {
  const keyOf = (name) => decodeURIComponent(name).slice(pathname.length);
  const names = (await readdir(folder))
    .filter((name) => keyOf(name).startsWith(searchParams.get('prefix')))
    .filter((name) => name > (searchParams.get('continuation-token') ?? ''))
    .sort();
  const describe = async (name) =>
    `<Contents><Key>${keyOf(name)}</Key><LastModified>${(await stat(join(folder, name))).mtime.toISOString()}</LastModified></Contents>`;
  const contents = await Promise.all(names.slice(0, PAGE).map(describe));
  const more = names.length > PAGE ? `<NextContinuationToken>${names[PAGE - 1]}</NextContinuationToken>` : '';
  return {
    body: `<ListBucketResult><IsTruncated>${Boolean(more)}</IsTruncated>${contents.join('')}${more}</ListBucketResult>`,
  };
}

/** A multipart upload. Its parts wait in a folder of their own. */
async function upload(file, request, query) {
  if (query.has('uploads')) {
    const folder = await mkdtemp(join(tmpdir(), 'upload-'));
    return {
      body: `<InitiateMultipartUploadResult><UploadId>${basename(folder)}</UploadId></InitiateMultipartUploadResult>`,
    };
  }
  const folder = join(tmpdir(), basename(query.get('uploadId')));
  const [body, number] = [await buffer(request), Number(query.get('partNumber'))];
  if (request.method === 'PUT')
    return writeFile(join(folder, String(number)), body).then(() => ({ headers: { etag: `"${number}"` } }));
  for (const [, tag] of String(body).matchAll(/<ETag>"(\d+)"</g))
    await appendFile(file, await readFile(join(folder, tag)));
  await rm(folder, { recursive: true });
  return { body: '<CompleteMultipartUploadResult/>' };
}

async function download(file, range, disposition) {
  const whole = await readFile(file).catch(() => undefined);
  if (!whole) return failure(404, 'NoSuchKey');
  const [, from = 0, last] = /^bytes=(\d+)-(\d+)?$/.exec(range) ?? [];
  const body = whole.subarray(Number(from), last && Number(last) + 1);
  if (range && !body.length) return failure(416, 'InvalidRange');
  const headers = {
    'content-type': contentTypeFor(file),
    'content-length': body.length,
    'last-modified': (await stat(file)).mtime.toUTCString(),
    ...(disposition && { 'content-disposition': disposition }),
    ...(range && { 'content-range': `bytes ${from}-${Number(from) + body.length - 1}/${whole.length}` }),
  };
  return { status: range ? 206 : 200, headers, body };
}

/** An S3-protocol bucket for presigned URLs, which keeps its objects in `folder`. */
export async function startBucket({ bind, folder }) {
  await mkdir(folder, { recursive: true });
  return serve({ bind, port: PORTS.bucket }, async (request, url) => {
    const fault = signatureFault(request, url, BUCKET);
    if (fault) return failure(403, fault);

    if (url.searchParams.has('list-type')) return listing(folder, url);
    const file = join(folder, encodeURIComponent(url.pathname));
    if (['uploads', 'uploadId'].some((name) => url.searchParams.has(name)))
      return upload(file, request, url.searchParams);
    if (request.method === 'PUT') {
      await writeFile(file, await buffer(request));
      // Not in the protocol: it lets a test store an old file.
      const storedAt = new Date(request.headers['last-modified'] ?? Date.now());
      await utimes(file, storedAt, storedAt);
      return { status: 200 };
    }
    if (request.method === 'DELETE') {
      await rm(file, { force: true });
      return { status: 204 };
    }
    return download(file, request.headers.range, url.searchParams.get('response-content-disposition'));
  });
}
