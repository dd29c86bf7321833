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
import { remembered } from '../remembered.js';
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

const wagesIn = remembered(({ records }) =>
  records.map(countedCopy).filter((entry) => entry?.kind === 'wage'),
);

/**
 * The wages of the month before `month`, of those who are still assigned: `[{ wage, hasWage, leavesOn }]`.
 * `groups` are those of both months.
 */
export function wagesToRepeat(month, { groups, posts, today }) {
  const lastDay = lastDayOf(month);
  const day = [`${month}-01`, today, lastDay].sort()[1];
  const wagesOf = (wanted) => groups.flatMap((group) => (group.month === wanted ? wagesIn(group) : []));
  const placeOf = ({ vesselId, userId, crewUserId = userId }) => `${vesselId} ${crewUserId}`;
  const postsOn = (date) =>
    new Map(
      posts
        .filter((post) => coversDate(post, date) && !(post.signedOff && post.endDate <= date))
        .map((post) => [placeOf(post), post]),
    );
  const [assigned, staying] = [postsOn(day), postsOn(lastDay)];
  const entered = new Set(wagesOf(month).map(placeOf));
  return wagesOf(addMonths(month, -1))
    .filter((wage) => assigned.has(placeOf(wage)))
    .map((wage) => ({
      wage,
      hasWage: entered.has(placeOf(wage)),
      leavesOn: staying.has(placeOf(wage)) ? undefined : assigned.get(placeOf(wage)).endDate,
    }));
}

/**
 * Each of those with the `entry` that repeats it a month on. Its id follows from the person and the month, so that two
 * devices that repeat one wage make one entry.
 */
export function draftWages(toRepeat, isTaken) {
  const drafted = new Set();
  function freeId(wage, number = 1) {
    const id = `${REPEATED_WAGE}${addMonths(monthOf(wage.date), 1)}_${wage.vesselId}_${wage.crewUserId}_${number}`;
    if (drafted.has(id) || isTaken(id)) return freeId(wage, number + 1);
    drafted.add(id);
    return id;
  }
  return [...toRepeat]
    .sort((a, b) => a.wage.id.localeCompare(b.wage.id))
    .map(({ wage, ...about }) => ({
      ...about,
      entry: copiedFrom(wage, {
        id: freeId(wage),
        vesselId: wage.vesselId,
        date: aMonthAfter(wage.date),
        dueDate: wage.dueDate ? aMonthAfter(wage.dueDate) : null,
        note: wage.note ? noteAMonthOn(wage) : null,
      }),
    }));
}
