import { LATER_EDIT_WON, NOT_ACTIVE, Refusal, refuseIf } from '../refusal.js';
import { deleteExpense, pay, recategorise, restoreExpense, voidPayment } from './finance.js';
import { approveHours, reopenHours } from './hours.js';
import { save } from './save.js';
import { acknowledgeAlert, closeAlert, reportPosition, setDocumentAccess } from './vessel.js';

export const COMMANDS = {
  save,
  pay,
  voidPayment,
  recategorise,
  deleteExpense,
  restoreExpense,
  approveHours,
  reopenHours,
  acknowledgeAlert,
  closeAlert,
  reportPosition,
  setDocumentAccess,
};

async function applyStamp({ stamped, ...write }, { stamp, basedOn }, get) {
  if (!stamped) return write;
  const current = await get(write.table, write.id);
  if (current?.updatedAt >= stamp) throw new Refusal(LATER_EDIT_WON, { conflict: true });
  return {
    ...write,
    fields: { ...write.fields, updatedAt: stamp, ...(current && basedOn >= 0 && { basedOn }) },
  };
}

/**
 * Gives a command's writes, or throws a Refusal. The device runs it over its own copy to show the result at
 * once; the server runs it again in a transaction and has the last word.
 * `context` is `{ user, now, get(table, id), list(table, where) }`, within the user's organisation.
 */
export async function runCommand({ name, input, ...stamps }, context) {
  refuseIf(!context.user.active && NOT_ACTIVE);
  refuseIf(!Object.hasOwn(COMMANDS, name) && 'The server does not know this kind of change.');
  const parsed = COMMANDS[name].input.safeParse(input);
  refuseIf(parsed.error?.issues[0].message);
  const writes = await COMMANDS[name].run(parsed.data, context);
  const effective = writes.filter(({ fields }) => Object.keys(fields).length);
  return Promise.all(effective.map((write) => applyStamp(write, stamps, context.get)));
}
