import { z } from 'zod';
import { openCall } from '../common/callable.js';

const limit = { name: 'tellAddress', calls: 120, minutes: 5 };

/** Tells callers which network address their rate limits count against, for `npm run check`. */
export const tellAddress = openCall({ input: z.object({}), limit }, (_, { address }) => ({ address }));
