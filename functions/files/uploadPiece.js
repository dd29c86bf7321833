import { z } from 'zod';
import { LARGEST_PIECE } from '../../domain/pieces.js';
import { refuseIf, toReply } from '../../domain/refusal.js';
import { memberCall } from '../common/callable.js';
import { fileInput, whyNotToSend } from './access.js';
import { ALLOWANCE_SPENT, withinAllowance } from './allowance.js';
import { BUCKET_SECRETS } from './bucket.js';
import { openUpload } from './pieces.js';

const input = fileInput.extend({ from: z.int().min(0), base64: z.string().min(1) });

/** Takes one piece of a file, and joins the pieces once it has them all. It answers as `signUploads` does for a file. */
export const uploadPiece = memberCall(
  { input, secrets: BUCKET_SECRETS, memory: '1GiB', timeoutSeconds: 300 },
  async ({ from, base64, ...file }, context) => {
    const answer = await whyNotToSend(file, context);
    if (answer) return answer;
    const bytes = Buffer.from(base64, 'base64');
    refuseIf(bytes.length > Math.min(LARGEST_PIECE, file.size - from) && 'That piece is too long.');

    const upload = await openUpload(file, context);
    if (!upload.hasBegun && !(await withinAllowance(context, [file])).length) return toReply(ALLOWANCE_SPENT);
    await upload.add(from, bytes);
    return upload.finish();
  },
);
