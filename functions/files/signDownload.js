import { z } from 'zod';
import { denyIf, memberCall } from '../common/callable.js';
import { fileAccess, pathInput } from './access.js';
import { BUCKET_SECRETS, fileUrl } from './bucket.js';

export const signDownload = memberCall(
  { input: z.object({ path: pathInput }), secrets: BUCKET_SECRETS },
  async ({ path }, context) => {
    const { readable } = await fileAccess(path, context);
    denyIf(!readable && 'This file is not available.');
    return { url: await fileUrl(context.user, path, 'GET') };
  },
);
