import { DAY } from '../dates.js';

export const RESTORE_DAYS = 30;

export const daysLeftToRestore = (entry, now) =>
  RESTORE_DAYS - Math.floor(Math.max(0, now - entry.deletedAt) / DAY);

export const isRestorable = (entry, now) =>
  !entry.replacedBy && !entry.undone && daysLeftToRestore(entry, now) >= 0;
