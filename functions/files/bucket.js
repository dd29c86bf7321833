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

/** One organisation's files, a page of `{ path, storedAt }` at a time. */
export async function* listFiles(orgId) {
  const { XMLParser } = await import('fast-xml-parser');
  const parser = new XMLParser({ parseTagValue: false, isArray: (tag) => tag === 'Contents' });
  const prefix = `${orgId}/`;
  let token;
  do {
    const query = { 'list-type': 2, prefix, ...(token && { 'continuation-token': token }) };
    const { ListBucketResult: page } = parser.parse(
      await (await ask({ method: 'GET', key: '', query })).text(),
    );
    yield (page.Contents ?? []).map(({ Key, LastModified }) => ({
      path: Key.slice(prefix.length),
      storedAt: Date.parse(LastModified),
    }));
    token = page.NextContinuationToken;
  } while (token);
}
