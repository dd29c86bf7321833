import { z } from 'zod';
import { denyIf, memberCall } from '../common/callable.js';
import { fileAccess, pathInput } from './access.js';
import { BUCKET_SECRETS, fileUrl } from './bucket.js';

// To a key that may not list the bucket, S3 answers 403 for a file that it lacks.
const LACKING = [403, 404];

async function sizeInBucket(user, path) {
  const { ok, status, headers } = await fetch(await fileUrl(user, path, 'HEAD'), {
    method: 'HEAD',
    headers: { 'accept-encoding': 'identity' },
    signal: AbortSignal.timeout(20_000),
  });
  if (LACKING.includes(status)) return undefined;
  if (!ok) throw new Error(`The bucket answered ${status} when asked for a file’s size.`);
  return Number(headers.get('content-length'));
}

/** Gives a file's `url`, and the `size` by which the device tells that what it receives is that file. */
export const signDownload = memberCall(
  { input: z.object({ path: pathInput }), secrets: BUCKET_SECRETS },
  async ({ path }, context) => {
    const { readable } = await fileAccess(path, context);
    denyIf(!readable && 'This file is not available.');
    return { url: await fileUrl(context.user, path, 'GET'), size: await sizeInBucket(context.user, path) };
  },
);
