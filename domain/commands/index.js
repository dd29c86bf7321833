import { applyFields } from '../records.js';
import { NOT_ACTIVE, refuseIf } from '../refusal.js';
import { confirmHandover, deleteCashRecord, placeEntry } from './cash.js';
import { settleCharter, undoSettlement } from './charters.js';
import { recordClockChange, removeClockChange } from './clocks.js';
import { correctExpense } from './corrections.js';
import { addPage, deleteExpense, pay, recategorise, restoreExpense, voidPayment } from './finance.js';
import { approveHours, reopenHours } from './hours.js';
import { noteImport, undoImport } from './imports.js';
import { reportLostEdits, tellLosers } from './lostEdits.js';
import { matchLine, unmatchLine } from './matches.js';
import { movePerson } from './people.js';
import { approveEntry, withdrawApproval } from './review.js';
import { save } from './save.js';
import { askForReceipt, importLines } from './statements.js';
import { acknowledgeAlert, closeAlert, reportPosition, setDocumentAccess } from './vessel.js';

export const COMMANDS = {
  save,
  reportLostEdits,
  pay,
  voidPayment,
  recategorise,
  addPage,
  correctExpense,
  deleteExpense,
  restoreExpense,
  placeEntry,
  deleteCashRecord,
  confirmHandover,
  settleCharter,
  undoSettlement,
  approveEntry,
  withdrawApproval,
  noteImport,
  undoImport,
  importLines,
  matchLine,
  unmatchLine,
  askForReceipt,
  movePerson,
  approveHours,
  reopenHours,
  recordClockChange,
  removeClockChange,
  acknowledgeAlert,
  closeAlert,
  reportPosition,
  setDocumentAccess,
};

/**
 * Gives what a command would write, or throws a Refusal. The device runs it over its own copy to show the result at
 * once. `context` is `{ user, now, get(table, id), list(table, where) }`, within the user's organisation.
 */
export async function planCommand({ id: key, name, input, ...edit }, context) {
  refuseIf(!context.user.active && NOT_ACTIVE);
  refuseIf(!Object.hasOwn(COMMANDS, name) && 'The server does not know this kind of change.');
  const parsed = COMMANDS[name].input.safeParse(input);
  refuseIf(parsed.error?.issues[0].message);
  return COMMANDS[name].run(parsed.data, { ...context, key, edit });
}

export const hasEffect = ({ fields }) => Object.keys(fields).length > 0;

/** The server's run, in a transaction, which has the last word. It adds the stamps, and notices for edits that lost. */
export async function runCommand(command, context) {
  const writes = [];
  for (const write of await planCommand(command, context)) {
    const { table, id, fields, stamps, lost } = write;
    if (hasEffect(write)) writes.push({ table, id, fields: { ...fields, ...stamps } });
    if (!lost?.length) continue;
    const record = applyFields(await context.get(table, id), fields);
    writes.push(...(await tellLosers({ ...context, key: command.id }, table, record, lost)));
  }
  return writes;
}
