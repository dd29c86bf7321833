import { z } from 'zod';
import { denyIf, memberCall } from '../common/callable.js';
import { fileAccess, pathInput } from './access.js';
import { BUCKET_SECRETS, describeFile, fileUrl } from './bucket.js';

/** Gives a file's `url`, and the `size` by which the device tells that what it receives is that file. */
export const signDownload = memberCall(
  { input: z.object({ path: pathInput }), secrets: BUCKET_SECRETS },
  async ({ path }, context) => {
    const { user } = context;
    const { readable } = await fileAccess(path, context);
    denyIf(!readable && 'This file is not available.');
    return { url: await fileUrl(user, path, 'GET'), size: (await describeFile(user.orgId, path))?.size };
  },
);
