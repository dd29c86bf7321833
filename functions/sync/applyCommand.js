import { accessChanges } from '../../domain/accessLog.js';
import { runCommand } from '../../domain/commands/index.js';
import { MINUTE } from '../../domain/dates.js';
import { applyFields } from '../../domain/records.js';
import { logAccess } from '../accounts/logAccess.js';
import { transact } from '../common/store.js';

async function accessChangesOf(writes, get) {
  const found = [];
  for (const { table, id, fields } of writes) {
    const before = await get(table, id);
    for (const change of accessChanges(table, before, { ...applyFields(before, fields), id })) {
      found.push({ change, person: await get('users', change.userId) });
    }
  }
  return found;
}

/** Applies a command once, however often it is sent, and gives the `{ table, id, fields }` of what it wrote. */
export const applyCommand = (command, caller) =>
  transact(caller.orgId, async ({ get, list, write }) => {
    const appliedId = `${caller.id}_${command.id}`;
    // The User is read again: an earlier command, or someone else's, may have just changed their access.
    const [user, appliedCommand] = await Promise.all([get('users', caller.id), get('commands', appliedId)]);
    if (appliedCommand) return appliedCommand.touched;

    const now = Date.now();
    const writes = await runCommand(
      { ...command, stamp: Math.min(command.stamp, now + MINUTE) },
      { user, now, get, list },
    );
    for (const { person, change } of await accessChangesOf(writes, get)) {
      logAccess(write, { user, person, now }, change);
    }
    for (const { table, id, fields } of writes) {
      const changedBy = table === 'expenses' ? { id: user.id, commandId: command.id } : undefined;
      write(table, id, { ...fields, changedBy });
    }
    const touched = writes.map(({ table, id, fields }) => ({ table, id, fields: Object.keys(fields) }));
    write('commands', appliedId, { userId: user.id, name: command.name, at: now, touched });
    return touched;
  });
