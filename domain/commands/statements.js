import { z } from 'zod';
import { formatDate } from '../dates.js';
import { excessOf, formatMoney } from '../money.js';
import { notify } from '../notices.js';
import { lineIdOf } from '../reconciling/ids.js';
import { refuseIf } from '../refusal.js';
import { reachesVessel } from '../roles.js';
import { date, id } from '../tables/fields.js';
import { mayLogExpenses } from '../tables/finance.js';
import { CHUNK } from '../tables/imports.js';
import { chunkInput, chunkWrite } from './imports.js';
import { mayReconcile } from './matches.js';
import { getLive, plainWrite } from './writes.js';

/** Adds those of a statement's lines that the account does not have yet. `choices` say how the file was read. */
export const importLines = {
  verb: 'Import',
  input: chunkInput.extend({
    statement: z.object({
      accountId: id(),
      from: date(),
      to: date(),
      closing: z.object({ date: date(), cents: z.int() }).optional(),
      choices: z.string().max(4000).optional(),
    }),
    lines: z
      .array(
        z.object({
          number: z.int().min(1).max(99_999),
          date: date(),
          cents: z.int(),
          description: z.string().max(400),
        }),
      )
      .max(CHUNK),
  }),
  async run({ lines, ...chunk }, context) {
    const { get } = context;
    refuseIf(mayReconcile(context));
    const {
      id: accountId,
      vesselId,
      currency,
    } = await getLive(get, 'moneyAccounts', chunk.statement.accountId);
    if (await get('imports', chunk.id)) return [];
    async function add({ number, ...line }) {
      refuseIf(excessOf(Math.abs(line.cents), currency));
      const lineId = lineIdOf({ ...line, accountId, number });
      const known = await get('statementLines', lineId);
      const fields = { ...line, vesselId, accountId, currency, ...(known && { deletedAt: null }) };
      return known && !known.deletedAt ? [] : plainWrite('statementLines', lineId, fields);
    }
    const added = (await Promise.all(lines.map(add))).flat();
    const items = added.map((write) => ({ id: write.id }));
    return [chunkWrite({ ...chunk, table: 'statementLines', items }, context), ...added];
  },
};

/** Sends a line to the account's holder, who can then read it and log it. */
export const askForReceipt = {
  verb: 'Receipt needed',
  input: z.object({ lineId: id() }),
  async run({ lineId }, context) {
    const { get, now } = context;
    refuseIf(mayReconcile(context));
    const line = await getLive(get, 'statementLines', lineId);
    const { name, holderId } = await getLive(get, 'moneyAccounts', line.accountId);
    const holder = holderId && (await get('users', holderId));
    refuseIf(
      !(holder?.active && reachesVessel(holder, line.vesselId)) &&
        `Nobody aboard holds ${name}. Give it a holder first.`,
    );
    refuseIf(
      !mayLogExpenses(holder) &&
        `${holder.displayName} may not log expenses. Give them that permission first.`,
    );
    if (line.matched || line.askedOf === holderId) return [];
    return [
      plainWrite('statementLines', lineId, {
        askedOf: holderId,
        sentTo: [...new Set([...(line.sentTo ?? []), holderId])],
      }),
      ...notify([holder], `receipt_${context.key}`, now, {
        title: `Receipt needed: ${formatMoney(Math.abs(line.cents), line.currency)} on ${name}`,
        body: [formatDate(line.date), line.description].filter(Boolean).join(' · '),
        link: `/home?line=${lineId}`,
      }),
    ];
  },
};
