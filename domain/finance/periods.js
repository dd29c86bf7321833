import { addMonths, formatDateRange, formatMonth, monthOf, monthsEnding } from '../dates.js';

/** The earliest that a date may be in. */
export const FIRST_MONTH = '1900-01';

/** Entries may be dated up to the end of next month. */
export const lastOpenMonth = (today) => addMonths(monthOf(today), 1);

/** Budgets may be set up to the end of next year. */
export const lastBudgetMonth = (today) => `${Number(today.slice(0, 4)) + 1}-12`;

export const monthsOfYear = (year) => monthsEnding(`${year}-12`, 12);

/** The last four years' months, latest first, and any other in which the groups have an entry. */
export function monthsToOffer(today, groups) {
  const used = groups
    .filter(({ records }) => records.some((entry) => !entry.deletedAt))
    .map(({ month }) => month);
  return [...new Set([...monthsEnding(lastOpenMonth(today), 48), ...used])].sort().reverse();
}

/**
 * A `month`, or with a `span` the `year` up to it, the `twelve` months ending with it, its whole `calendar` year,
 * or `all`, which lists no months.
 */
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
  if (span === 'calendar')
    return { month, span, months: monthsOfYear(month.slice(0, 4)), label: month.slice(0, 4) };
  if (span === 'all') return { month, span, months: [], label: 'All months' };
  return { month, months: [month], label: formatMonth(month) };
}

// Each month of a range has to be fetched.
const MOST_YEARS = 10;
// The months before its due date in which a bill is looked for.
const LONGEST_TERM = 6;

/** Why the dates from `start` to `end` cannot be listed, if so. */
export function rangeFault({ start, end }) {
  if (end < start) return 'That is before the first date';
  return monthOf(end) > addMonths(monthOf(start), MOST_YEARS * 12) && `Choose at most ${MOST_YEARS} years`;
}

/** The entries dated from `start` to `end`, or with `due` those that fall due then. */
export function rangeOf({ start, end, due }) {
  const first = addMonths(monthOf(start), due ? -LONGEST_TERM : 0);
  const months = monthsEnding(monthOf(end), MOST_YEARS * 12 + LONGEST_TERM + 1).filter(
    (month) => month >= first,
  );
  const label = `${due ? 'Due ' : ''}${formatDateRange(start, end)}`;
  return { month: monthOf(end), span: 'range', months, start, end, due, label };
}

export function isInPeriod(entry, { span, months, start, end, due }, countedIn = monthOf(entry.date)) {
  if (span !== 'range') return span === 'all' || months.includes(countedIn);
  const date = due ? entry.dueDate : entry.date;
  return start <= date && date <= end;
}
