import { DAY, utcDate } from '../../domain/dates.js';
import { invalid } from '../../domain/refusal.js';
import { privateDoc, runTransaction } from '../common/admin.js';

// A year of a large yacht's receipts, or its whole library of manuals.
const DAILY_FILES = 2000;
const DAILY_BYTES = 2e9;

export const ALLOWANCE_SPENT = invalid('You have sent as many files as one day allows. Retry this tomorrow.');

/** Gives those of the files that fit in the user's allowance for today. One that is tried again counts once. */
export const withinAllowance = ({ user, now }, files) =>
  runTransaction(async (transaction) => {
    const counter = privateDoc('rateLimits', 'uploads', user.id, utcDate(now));
    const counted = new Map(JSON.parse((await transaction.get(counter)).get('files') ?? '[]'));
    let bytes = [...counted.values()].reduce((sum, size) => sum + size, 0);
    const fitting = files.filter(({ path, size }) => {
      const more = Math.max(0, size - (counted.get(path) ?? 0));
      if (!more) return true;
      if (counted.size >= DAILY_FILES || bytes + more > DAILY_BYTES) return false;
      bytes += more;
      return counted.set(path, size);
    });
    transaction.set(counter, { files: JSON.stringify([...counted]), expiresAt: new Date(now + DAY) });
    return fitting;
  });
