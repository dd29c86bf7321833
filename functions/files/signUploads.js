import { z } from 'zod';
import { DAY } from '../../domain/dates.js';
import { contentTypeOf } from '../../domain/files.js';
import { toReply } from '../../domain/refusal.js';
import { memberCall } from '../common/callable.js';
import { fileInput, whyNotToSend } from './access.js';
import { ALLOWANCE_SPENT, withinAllowance } from './allowance.js';
import { BUCKET_SECRETS, describeFile, fileUrl } from './bucket.js';
import { openUpload } from './pieces.js';

const input = z.object({ files: z.array(fileInput).max(100, 'Send at most 100 files at once.') });

// An older copy is sent again, so that it is not tidied away while its record waits.
const RECENT = 7 * DAY;

async function stateOf(file, context) {
  const answer = await whyNotToSend(file, context);
  if (answer) return answer;
  const [found, upload] = await Promise.all([
    describeFile(context.user.orgId, file.path),
    openUpload(file, context),
  ]);
  // The device never heard that it had arrived.
  if (found?.size === file.size && context.now - found.storedAt < RECENT) return { stored: true };
  return { ...(await upload.finish()), isCounted: upload.hasBegun };
}

/** For each file: a refusal; that it is `stored`; or what is `missing` of it, and a `url` that takes it whole. */
export const signUploads = memberCall(
  { input, secrets: BUCKET_SECRETS, memory: '512MiB', timeoutSeconds: 300 },
  async ({ files }, context) => {
    const states = await Promise.all(files.map((file) => stateOf(file, context)));
    const uncounted = files.filter((_, index) => states[index].missing && !states[index].isCounted);
    const allowed = await withinAllowance(context, uncounted);

    async function answer(file, index) {
      const { path, size } = file;
      const { isCounted, ...state } = states[index];
      if (!state.missing) return { path, ...state };
      if (!isCounted && !allowed.includes(file)) return { path, ...toReply(ALLOWANCE_SPENT) };
      const headers = { 'content-type': contentTypeOf(path), 'content-length': String(size) };
      return { path, ...state, url: await fileUrl(context.user, path, 'PUT', headers) };
    }
    return { results: await Promise.all(files.map(answer)) };
  },
);
