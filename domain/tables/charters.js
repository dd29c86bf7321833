import { z } from 'zod';
import { locked } from '../refusal.js';
import { seesSpending } from '../roles.js';
import { officersOnly, ownVesselsIf } from './access.js';
import { checkOn, currency, date, id, optional, text } from './fields.js';
import { mayLogExpenses } from './finance.js';

const SETTLED = locked('This charter is settled. Undo the settlement to change it.');

// Crew who log expenses read this too, so it holds no amount. Settling adds `settledOn` and `settledByName`.
export const charters = {
  schema: z
    .object({
      vesselId: id('Choose a vessel'),
      guest: text(80, 'Enter the guest’s name'),
      startDate: date(),
      endDate: date(),
      currency: currency(),
      /** What one unit of each currency is worth in the charter's, where the captain has said. */
      rates: optional(z.partialRecord(currency(), z.number().positive().max(1e8))),
      archived: optional(z.boolean()),
    })
    .check(
      checkOn('endDate', ({ startDate, endDate }) => endDate < startDate && 'That is before the first day'),
    ),
  fixed: ['vesselId', 'currency'],
  together: [['startDate', 'endDate']],
  reads: ownVesselsIf((user) => seesSpending(user) || mayLogExpenses(user)),
  refusal: (write) => officersOnly('add or edit a charter')(write) || (write.before?.settledOn && SETTLED),
  title: ({ guest }) => `Charter · ${guest}`,
};

/** A settled charter's statement, under the charter's id: `{ vesselId, date, money, lines }`. */
export const settlements = { monthsKept: 2, reads: ownVesselsIf(seesSpending) };
