// An export can outlast a request and outgrow a reply. So a device starts one, a trigger writes it to the bucket, and the
// device asks how far it has come until it is given a link.
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { DAY, MINUTE } from '../../domain/dates.js';
import { rangeFault } from '../../domain/finance/periods.js';
import { NOT_AVAILABLE, NOT_YOUR_VESSEL, refuseIf } from '../../domain/refusal.js';
import { isManager, seesSpending, seesVessel, seesWages } from '../../domain/roles.js';
import { baseCurrency, checkOn, date, id, month, optional, text } from '../../domain/tables/fields.js';
import { db } from '../common/admin.js';
import { denyIf, memberCall } from '../common/callable.js';
import { limitRate } from '../common/rateLimit.js';
import { BUCKET_SECRETS, downloadUrl } from '../files/bucket.js';

export const EXPORTS = 'exports/';
export const EXPORT_LIFE = DAY;
// The longest that a trigger may run.
export const EXPORT_SECONDS = 540;
const PER_PERSON = { name: 'exports', calls: 60, minutes: 60 };

const request = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('report'),
    today: date(),
    vesselId: id(),
    month: month(),
    currency: baseCurrency(),
    withReceipts: z.boolean(),
  }),
  z
    .object({
      kind: z.literal('receipts'),
      today: date(),
      vesselId: optional(id()),
      month: month(),
      span: optional(z.enum(['year', 'twelve'])),
      start: optional(date()),
      end: optional(date()),
      locale: text(35),
    })
    .check(checkOn('end', (asked) => asked.start && (asked.end ? rangeFault(asked) : 'Choose a date'))),
  z.object({ kind: z.literal('fleet'), today: date() }),
]);

const IS_FOR = { report: seesWages, receipts: seesSpending, fleet: isManager };

const exportRefusal = (user, { kind, vesselId }) =>
  (!IS_FOR[kind](user) && 'Your role does not allow this export.') ||
  (vesselId && !seesVessel(user, vesselId) && NOT_YOUR_VESSEL);

export const startExport = memberCall({ input: request }, async (asked, { user, now }) => {
  denyIf(exportRefusal(user, asked));
  await limitRate(PER_PERSON, user.id);
  const job = db.collection('exports').doc(randomUUID());
  const progress = { stage: 'Waiting for the server to begin' };
  await job.set({
    userId: user.id,
    asked: JSON.stringify(asked),
    progress,
    startedAt: now,
    expiresAt: new Date(now + EXPORT_LIFE),
  });
  return { id: job.id };
});

/** Gives `{ progress }` while the caller's export is being made, and then `{ file: { name, size, url } }`. */
export const followExport = memberCall(
  { input: z.object({ id: z.uuid(), cancel: optional(z.boolean()) }), secrets: BUCKET_SECRETS },
  async ({ id: jobId, cancel }, { user, now }) => {
    const job = db.collection('exports').doc(jobId);
    const { userId, asked, progress, file, failure, startedAt } = (await job.get()).data() ?? {};
    denyIf(userId === user.id ? exportRefusal(user, JSON.parse(asked)) : NOT_AVAILABLE);
    if (cancel) return void (await job.update({ failure: 'This export was cancelled.' }));
    refuseIf(failure);
    if (file) return { file: { ...file, url: await downloadUrl(user.orgId, EXPORTS + jobId, file.name) } };
    refuseIf(now - startedAt > EXPORT_SECONDS * 1000 + MINUTE && 'This export took the server too long.');
    return { progress };
  },
);
