// New entries that are drafted from earlier ones.
import {
  addDays,
  addMonths,
  datesOfMonth,
  daysBetween,
  formatMonth,
  monthOf,
  monthsAfter,
} from '../dates.js';
import { coversDate } from '../reach.js';
import { applyFields, countedCopy, valuesOf } from '../records.js';
import { REPEATED_WAGE } from '../tables/finance.js';
import { authorOf } from './entries.js';

// What was charged, the invoice number, the receipt and the payments are those of one occasion.
const COPIED = [
  'kind',
  'categoryId',
  'cents',
  'currency',
  'split',
  'taxCents',
  'supplier',
  'crewUserId',
  'note',
];

const copiedFrom = (entry, more) => applyFields({}, { ...valuesOf(entry, COPIED), ...more });

/** The values with which the user logs the same again today. */
export const copyOf = (entry, user, today) =>
  copiedFrom(entry, {
    date: today,
    dueDate: entry.dueDate ? addDays(today, daysBetween(entry.date, entry.dueDate)) : null,
    ownPocket: (entry.ownPocket && authorOf(entry) === user.id) || null,
  });

const lastDayOf = (month) => datesOfMonth(month).at(-1);

const aMonthAfter = (date) =>
  date === lastDayOf(monthOf(date)) ? lastDayOf(addMonths(monthOf(date), 1)) : monthsAfter(date, 1);

function noteAMonthOn({ note, date }) {
  const [last, next] = [0, 1].map((ahead) => addMonths(monthOf(date), ahead));
  return ['MMMM YYYY', 'MMM YYYY', 'MMMM', 'MMM'].reduce(
    (text, pattern) =>
      text.replace(new RegExp(`\\b${formatMonth(last, pattern)}\\b`), formatMonth(next, pattern)),
    note,
  );
}

const wagesIn = (records, month) =>
  records.map(countedCopy).filter((entry) => entry?.kind === 'wage' && monthOf(entry.date) === month);

/**
 * A `month`'s wages as they were the month before, for those who are still assigned: `[{ entry, hasWage, leavesOn }]`.
 * `groups` are those of both months. An id follows from the person and the month, so that two devices that
 * repeat one wage make one entry.
 */
export function draftWages(month, { groups, posts, today, isTaken }) {
  const records = groups.flatMap((group) => group.records);
  const day = [`${month}-01`, today, lastDayOf(month)].sort()[1];
  const entered = wagesIn(records, month);
  const taken = new Set();
  function freeId({ vesselId, crewUserId }, number = 1) {
    const id = `${REPEATED_WAGE}${month}_${vesselId}_${crewUserId}_${number}`;
    if (taken.has(id) || isTaken(id)) return freeId({ vesselId, crewUserId }, number + 1);
    taken.add(id);
    return id;
  }

  return wagesIn(records, addMonths(month, -1))
    .sort((a, b) => a.date.localeCompare(b.date) || a.id.localeCompare(b.id))
    .flatMap((wage) => {
      const { vesselId, crewUserId } = wage;
      const theirs = posts.filter((post) => post.userId === crewUserId && post.vesselId === vesselId);
      const post = theirs.find((each) => coversDate(each, day) && !(each.signedOff && each.endDate <= day));
      if (!post) return [];
      const entry = copiedFrom(wage, {
        id: freeId(wage),
        vesselId,
        date: aMonthAfter(wage.date),
        dueDate: wage.dueDate ? aMonthAfter(wage.dueDate) : null,
        note: wage.note ? noteAMonthOn(wage) : null,
      });
      return {
        entry,
        hasWage: entered.some((other) => other.crewUserId === crewUserId && other.vesselId === vesselId),
        leavesOn: theirs.some((each) => coversDate(each, lastDayOf(month))) ? undefined : post.endDate,
      };
    });
}
