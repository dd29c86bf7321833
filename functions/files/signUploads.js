import { z } from 'zod';
import { contentTypeOf, sizeRefusal } from '../../domain/files.js';
import { invalid, toReply } from '../../domain/refusal.js';
import { memberCall } from '../common/callable.js';
import { fileAccess, pathInput } from './access.js';
import { BUCKET_SECRETS, fileUrl } from './bucket.js';

const input = z.object({
  files: z
    .array(z.object({ path: z.string().max(400), size: z.int() }))
    .max(100, 'Send at most 100 files at once.'),
});

async function signUpload({ path, size }, context) {
  // Checked here, so that one bad file does not fail those sent with it.
  const fault = pathInput.safeParse(path).error?.issues[0].message ?? sizeRefusal(size);
  if (fault) return { path, ...toReply(invalid(fault)) };

  const { inUse, readable, whyNotWritable } = await fileAccess(path, context);
  if (whyNotWritable && !readable) return { path, ...toReply(whyNotWritable) };
  if (inUse) return { path, stored: true };
  const headers = { 'content-type': contentTypeOf(path), 'content-length': String(size) };
  return { path, url: await fileUrl(context.user, path, 'PUT', headers) };
}

export const signUploads = memberCall({ input, secrets: BUCKET_SECRETS }, async ({ files }, context) => ({
  results: await Promise.all(files.map((each) => signUpload(each, context))),
}));
