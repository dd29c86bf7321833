// A group is `{ vesselId, month, records }`: one vessel's entries for one month.
import { remembered } from '../remembered.js';

/** The group without its entries that are dated after `last`. */
export const groupUpTo = remembered((group, last) => {
  // Totals count a failed change of date as the server has it.
  const records = group.records.filter((record) => (record.accepted ?? record).date <= last);
  return records.length === group.records.length ? group : { ...group, records };
});
