import { sumOf } from '../../domain/money.js';
import { BUCKET_ACCESS_KEY_ID, BUCKET_REGION, BUCKET_SECRET_ACCESS_KEY, BUCKET_URL } from '../settings.js';
import { presign } from './presign.js';

export const BUCKET_SECRETS = [BUCKET_SECRET_ACCESS_KEY];

const signed = (request) =>
  presign(
    {
      url: BUCKET_URL.value(),
      region: BUCKET_REGION.value(),
      accessKeyId: BUCKET_ACCESS_KEY_ID.value(),
      secretAccessKey: BUCKET_SECRET_ACCESS_KEY.value(),
    },
    request,
  );

/** Gives the bucket's response, or nothing if its status is one of those that mean a `lacking` file. */
async function ask({ body, lacking = [], ...request }) {
  const { method, headers } = request;
  const response = await fetch(await signed(request), {
    method,
    headers: { ...headers, 'accept-encoding': 'identity' },
    body,
    signal: AbortSignal.timeout(40_000),
  });
  if (lacking.includes(response.status)) return undefined;
  if (!response.ok) throw new Error(`The bucket answered ${response.status} to a ${method}.`);
  return response;
}

const askAbout = (orgId, path, request) => ask({ ...request, key: `${orgId}/${path}` });

/** The key starts with the caller's own organisation, so no path can lead to another's file. */
export const fileUrl = (user, path, method, headers) =>
  signed({ method, key: `${user.orgId}/${path}`, headers });

/** A link at which a browser saves the file under this name. */
export function downloadUrl(orgId, path, name) {
  const encoded = encodeURIComponent(name).replace(
    /['()*]/g,
    (mark) => `%${mark.charCodeAt(0).toString(16)}`,
  );
  const query = { 'response-content-disposition': `attachment;filename*=UTF-8''${encoded}` };
  return signed({ method: 'GET', key: `${orgId}/${path}`, query });
}

/** Gives `{ size, storedAt }`, or nothing if the bucket lacks the file. */
export async function describeFile(orgId, path) {
  // To a key that may not list the bucket, S3 answers 403 for a file that it lacks.
  const { headers } = (await askAbout(orgId, path, { method: 'HEAD', lacking: [403, 404] })) ?? {};
  return (
    headers && {
      size: Number(headers.get('content-length')),
      storedAt: Date.parse(headers.get('last-modified')),
    }
  );
}

export async function readFile(orgId, path) {
  const response = await askAbout(orgId, path, { method: 'GET', lacking: [404] });
  return response && new Uint8Array(await response.arrayBuffer());
}

export const writeFile = (orgId, path, body, type = 'application/octet-stream') =>
  askAbout(orgId, path, { method: 'PUT', body, headers: { 'content-type': type } });

export const deleteFile = (orgId, path) => askAbout(orgId, path, { method: 'DELETE', lacking: [404] });

async function readXml(response) {
  const { XMLParser } = await import('fast-xml-parser');
  return new XMLParser({ parseTagValue: false, isArray: (tag) => tag === 'Contents' }).parse(
    await response.text(),
  );
}

// S3 wants parts of at least 5 MB, and some buckets want them all of one size.
const PART_BYTES = 8 * 2 ** 20;

async function* inParts(chunks) {
  let [held, size] = [[], 0];
  for await (const chunk of chunks) {
    held.push(chunk);
    size += chunk.length;
    for (; size > PART_BYTES; size -= PART_BYTES) {
      const all = held.length > 1 ? Buffer.concat(held) : held[0];
      held = [all.subarray(PART_BYTES)];
      yield all.subarray(0, PART_BYTES);
    }
  }
  yield Buffer.concat(held);
}

/** Stores a stream of any length with only one part of it in memory, and gives its size. */
export async function writeInParts(orgId, path, chunks, type) {
  const begun = await askAbout(orgId, path, {
    method: 'POST',
    query: { uploads: '' },
    headers: { 'content-type': type },
  });
  const { UploadId: uploadId } = (await readXml(begun)).InitiateMultipartUploadResult;
  const [parts, sizes] = [[], []];
  try {
    for await (const body of inParts(chunks)) {
      const partNumber = sizes.push(body.length);
      const { headers } = await askAbout(orgId, path, {
        method: 'PUT',
        query: { partNumber, uploadId },
        body,
      });
      parts.push(`<Part><PartNumber>${partNumber}</PartNumber><ETag>${headers.get('etag')}</ETag></Part>`);
    }
    const body = `<CompleteMultipartUpload>${parts.join('')}</CompleteMultipartUpload>`;
    // This request can fail after it has answered 200.
    const { Error: fault } = await readXml(
      await askAbout(orgId, path, { method: 'POST', query: { uploadId }, body }),
    );
    if (fault) throw new Error(`The bucket could not join a file’s parts: ${fault.Code}`);
    return sumOf(sizes);
  } catch (error) {
    await askAbout(orgId, path, { method: 'DELETE', query: { uploadId }, lacking: [403, 404] });
    throw error;
  }
}

/** One organisation's files, a page of `{ path, storedAt }` at a time. */
export async function* listFiles(orgId) {
  const prefix = `${orgId}/`;
  let token;
  do {
    const query = { 'list-type': 2, prefix, ...(token && { 'continuation-token': token }) };
    const { ListBucketResult: page } = await readXml(await ask({ method: 'GET', key: '', query }));
    yield (page.Contents ?? []).map(({ Key, LastModified }) => ({
      path: Key.slice(prefix.length),
      storedAt: Date.parse(LastModified),
    }));
    token = page.NextContinuationToken;
  } while (token);
}
