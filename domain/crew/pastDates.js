import { latestDate } from '../dates.js';
import { invalid } from '../refusal.js';

export const FUTURE_DATE = {
  birthDate: 'The date of birth cannot be in the future',
  issuedOn: 'The date of issue cannot be in the future',
};

/** A wrong date that is already stored does not stop other changes to its record. */
export const futureDateRefusal = (field, { before, after, now }) =>
  after[field] !== before?.[field] && after[field] > latestDate(now) && invalid(FUTURE_DATE[field]);
