import { z } from 'zod';
import { refuseIf } from '../../domain/refusal.js';
import { denyIf, memberCall } from '../common/callable.js';
import { fileAccess, pathInput } from './access.js';
import { BUCKET_SECRETS, deleteFile } from './bucket.js';

export const removeFile = memberCall(
  { input: z.object({ path: pathInput }), secrets: BUCKET_SECRETS },
  async ({ path }, context) => {
    const { inUse, whyNotWritable } = await fileAccess(path, context);
    denyIf(whyNotWritable);
    refuseIf(inUse && 'A record still uses this file.');
    await deleteFile(context.user.orgId, path);
  },
);
