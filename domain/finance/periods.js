import { addMonths, formatMonth, monthOf, monthsEnding } from '../dates.js';

/** The earliest that a date may be in. */
export const FIRST_MONTH = '1900-01';

/** Entries may be dated up to the end of next month. */
export const lastOpenMonth = (today) => addMonths(monthOf(today), 1);

/** The last four years' months, latest first, and any other in which the groups have an entry. */
export function monthsToOffer(today, groups) {
  const used = groups
    .filter(({ records }) => records.some((entry) => !entry.deletedAt))
    .map(({ month }) => month);
  return [...new Set([...monthsEnding(lastOpenMonth(today), 48), ...used])].sort().reverse();
}

/** A `month`, or with a `span` the `year` up to it, the `twelve` months ending with it, or `all`, which lists none. */
export function periodOf(month, span) {
  if (span === 'year') {
    return {
      month,
      span,
      months: monthsEnding(month, Number(month.slice(5))),
      label: `${formatMonth(month, 'YYYY [to] MMMM')}`,
    };
  }
  if (span === 'twelve') {
    return {
      month,
      span,
      months: monthsEnding(month, 12),
      label: `12 months to ${formatMonth(month, 'MMM YYYY')}`,
    };
  }
  if (span === 'all') return { month, span, months: [], label: 'All months' };
  return { month, months: [month], label: formatMonth(month) };
}
