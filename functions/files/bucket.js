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

async function ask(request) {
  const response = await fetch(await signed(request), {
    method: request.method,
    signal: AbortSignal.timeout(20_000),
  });
  const isGone = request.method === 'DELETE' && response.status === 404;
  if (!response.ok && !isGone)
    throw new Error(`The bucket answered ${response.status} to a ${request.method}.`);
  return response;
}

/** The key starts with the caller's own organisation, so no path can lead to another's file. */
export const fileUrl = (user, path, method, headers) =>
  signed({ method, key: `${user.orgId}/${path}`, headers });

export const deleteFile = (orgId, path) => ask({ method: 'DELETE', key: `${orgId}/${path}` });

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
