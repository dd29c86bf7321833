import { z } from 'zod';
import { refuseIf } from '../../domain/refusal.js';
import { denyIf, memberCall } from '../common/callable.js';
import { fileAccess, pathInput } from './access.js';
import { BUCKET_SECRETS, fileUrl } from './bucket.js';

export const removeFile = memberCall(
  { input: z.object({ path: pathInput }), secrets: BUCKET_SECRETS },
  async ({ path }, context) => {
    const { inUse, whyNotWritable } = await fileAccess(path, context);
    denyIf(whyNotWritable);
    refuseIf(inUse && 'A record still uses this file.');
    const url = await fileUrl(context.user, path, 'DELETE');
    const { ok, status } = await fetch(url, { method: 'DELETE', signal: AbortSignal.timeout(20_000) });
    if (!ok && status !== 404) throw new Error(`The bucket answered ${status} to a delete.`);
  },
);
