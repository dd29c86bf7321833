// A query never tells of a record that has left it. So the server notes such an entry on a record that its former
// readers do get, with the time, and their devices drop any copy from before that.
import { WAGES_CATEGORY } from '../tables/finance.js';

const isPrivate = ({ kind, categoryId }) => kind === 'wage' || categoryId === WAGES_CATEGORY;

/** The writes for an entry that has left those who keep the books, or the holder of an account. */
export function departureNotes(before, after) {
  const note = (table, id) => ({ table, id, fields: { [`departed.${after.id}`]: after.syncedAt } });
  return [
    isPrivate(after) && !isPrivate(before) && note('vessels', after.vesselId),
    before.accountId && before.accountId !== after.accountId && note('moneyAccounts', before.accountId),
  ].filter(Boolean);
}

export const TABLES_WITH_DEPARTURES = ['vessels', 'moneyAccounts'];
