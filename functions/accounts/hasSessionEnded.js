import { z } from 'zod';
import { id } from '../../domain/tables/fields.js';
import { openCall } from '../common/callable.js';
import { readUser } from '../common/store.js';

const input = z.object({ userId: id(), signInsFrom: z.int() });
const limit = { name: 'hasSessionEnded', calls: 120, minutes: 5 };

/**
 * Auth drops a device's user both when their session is ended and when Auth itself errs, so a device with no valid
 * token asks here which it was. `signInsFrom` is that of the last User that the device was allowed to read.
 */
export const hasSessionEnded = openCall({ input, limit }, async ({ userId, signInsFrom }) => {
  const user = await readUser(userId);
  return { ended: Boolean(user) && (!user.active || user.signInsFrom > signInsFrom) };
});
