import { z } from 'zod';
import { periodOf } from '../../domain/finance/periods.js';
import { recapOf } from '../../domain/finance/recap.js';
import { seesSpending } from '../../domain/roles.js';
import { date, id, month, optional } from '../../domain/tables/fields.js';
import { kindsSeenBy } from '../../domain/tables/finance.js';
import { denyIf, memberCall } from '../common/callable.js';
import { readPeriod } from './readPeriod.js';

// `today` is the caller's, so that what is overdue on their screen is overdue on paper.
const input = z.object({ month: month(), today: date(), vesselId: optional(id()) });

/** The month's recap, for one vessel or all that the caller runs, as `{ name, base64 }`. */
export const exportRecap = memberCall(
  { input, memory: '1GiB', concurrency: 2, timeoutSeconds: 120 },
  async ({ month, today, vesselId }, { user }) => {
    denyIf(!seesSpending(user) && 'Only a captain or manager can export a recap.');
    const [{ recapPdf }, { entries, titleFor, ...context }] = await Promise.all([
      import('./recapPdf.js'),
      readPeriod(user, vesselId, periodOf(month)),
    ]);
    const recap = recapOf(entries, { month, rates: context.rates, today, kinds: kindsSeenBy(user) });
    const title = titleFor('recap');
    const pdf = await recapPdf(recap, { ...context, title, today });
    return { name: `${title}.pdf`, base64: pdf.toString('base64') };
  },
);
