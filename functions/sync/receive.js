import * as logger from 'firebase-functions/logger';
import { projectID } from 'firebase-functions/params';
import { z } from 'zod';
import { date, id, optional } from '../../domain/tables/fields.js';
import { TABLES } from '../../domain/tables/index.js';
import { memberCall } from '../common/callable.js';
import { recordsOf } from '../common/store.js';
import { FIRESTORE_URL } from '../settings.js';
import { deviceInput, noteCheckIn } from './checkIn.js';
import { readPage } from './page.js';
import { OPERATORS, queryAsCaller } from './queryAsCaller.js';

const LARGEST_PAGE = 300_000;

// A scope, with either what was stored in it `since` a time, or its records dated `from` one day and `before` another.
const read = z.object({
  table: z.enum(Object.keys(TABLES)),
  id: optional(id()),
  where: optional(z.array(z.tuple([z.string(), z.enum(Object.keys(OPERATORS)), z.json()])).max(10)),
  since: optional(z.number()),
  from: optional(date()),
  before: optional(date()),
  keptOnly: optional(z.boolean()),
  after: optional(z.array(z.json())),
});

const input = z.object({
  device: optional(deviceInput),
  userSyncedAt: optional(z.number()),
  reads: z.array(read).max(500),
  bytes: z
    .int()
    .positive()
    .default(LARGEST_PAGE)
    .transform((bytes) => Math.min(bytes, LARGEST_PAGE)),
});

/**
 * Gives a device the server's clock, one page of what it asks to read, and its User unless it has that copy.
 * With `device`, it checks in too.
 */
export const receive = memberCall(
  { input, evenIfInactive: true, evenIfTemporary: true, memory: '1GiB' },
  async ({ device, userSyncedAt, ...wanted }, context) => {
    const { user, now } = context;
    if (device) await noteCheckIn(device, context);
    const query = queryAsCaller({ address: FIRESTORE_URL.value(), projectId: projectID.value() }, context);
    const organisation =
      wanted.reads.some(({ keptOnly }) => keptOnly) &&
      (await recordsOf(user.orgId).get('organisations', user.orgId));
    const page = await readPage(wanted, { query, now, organisation, onError: logger.error });
    return { now, ...(user.syncedAt !== userSyncedAt && { user }), ...page };
  },
);
