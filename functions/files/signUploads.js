import { z } from 'zod';
import { contentTypeOf, sizeRefusal } from '../../domain/files.js';
import { invalid, toReply } from '../../domain/refusal.js';
import { memberCall } from '../common/callable.js';
import { fileAccess, pathInput } from './access.js';
import { withinAllowance } from './allowance.js';
import { BUCKET_SECRETS, fileUrl } from './bucket.js';

const input = z.object({
  files: z
    .array(z.object({ path: z.string().max(400), size: z.int() }))
    .max(100, 'Send at most 100 files at once.'),
});

const SPENT = invalid('You have sent as many files as one day allows. Retry this tomorrow.');

/** The answer for a file that is not to be sent; undefined for one that is. */
async function answerWithoutUrl({ path, size }, context) {
  // Checked here, so that one bad file does not fail those sent with it.
  const fault = pathInput.safeParse(path).error?.issues[0].message ?? sizeRefusal(size);
  if (fault) return { path, ...toReply(invalid(fault)) };

  const { inUse, readable, whyNotWritable } = await fileAccess(path, context);
  if (whyNotWritable && !readable) return { path, ...toReply(whyNotWritable) };
  return inUse ? { path, stored: true } : undefined;
}

async function answerWithUrl({ path, size }, { user }) {
  const headers = { 'content-type': contentTypeOf(path), 'content-length': String(size) };
  return { path, url: await fileUrl(user, path, 'PUT', headers) };
}

export const signUploads = memberCall({ input, secrets: BUCKET_SECRETS }, async ({ files }, context) => {
  const answers = await Promise.all(files.map((file) => answerWithoutUrl(file, context)));
  const allowed = await withinAllowance(
    context,
    files.filter((_, index) => !answers[index]),
  );
  const answer = (file, index) =>
    answers[index] ??
    (allowed.includes(file) ? answerWithUrl(file, context) : { path: file.path, ...toReply(SPENT) });
  return { results: await Promise.all(files.map(answer)) };
});
