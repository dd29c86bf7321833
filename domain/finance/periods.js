import { addMonths, formatMonth, monthOf, monthsEnding } from '../dates.js';

/** Entries may be dated up to the end of next month. */
export const lastOpenMonth = (today) => addMonths(monthOf(today), 1);

/** A `month`, or with a `span` the `year` up to it or the `twelve` months ending with it. */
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
  return { month, months: [month], label: formatMonth(month) };
}
