import { successionOf } from '../records.js';
import { gone, refuseIf } from '../refusal.js';
import { isOfficer, runsVessel } from '../roles.js';
import { officersOnly } from '../tables/access.js';
import { competingWrite, getLive } from './writes.js';

/** The entry, or the correction that has replaced it. */
export async function presentEntry(get, expenseId) {
  const succession = await successionOf(get, 'expenses', expenseId);
  return getLive(get, 'expenses', succession.at(-1)?.id ?? expenseId);
}

export async function entryRunBy({ user, get }, expenseId, action) {
  const entry = await presentEntry(get, expenseId);
  const wasMoved = entry.id !== expenseId && isOfficer(user) && !runsVessel(user, entry.vesselId);
  refuseIf(wasMoved && gone('This entry has been moved to a vessel that you do not run. Tell a manager.'));
  refuseIf(officersOnly(action)({ user, after: entry }));
  return entry;
}

export const editEntry = (context, entry, fields) =>
  competingWrite(context, { table: 'expenses', id: entry.id, current: entry }, fields);
