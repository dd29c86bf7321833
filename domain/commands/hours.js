import { z } from 'zod';
import { datesOfMonth, formatDays, formatMonth, monthOf } from '../dates.js';
import { isWorkedUnder } from '../reach.js';
import { without } from '../records.js';
import { forbidden, NOT_AVAILABLE, refuseIf } from '../refusal.js';
import { isCaptain, isCrew, isManager, looksAfterSafety, reachesVessel } from '../roles.js';
import { restDays } from '../tables/crew.js';
import { id, month, optional } from '../tables/fields.js';
import { plainWrite } from './writes.js';

const CAPTAINS_HOURS = 'A manager approves a captain’s hours.';

/** Hours are approved on the vessel where they were worked, wherever the person is now. */
export function approvalRefusal(user, person, vesselId) {
  if (user.id === person.id)
    return forbidden(isCaptain(user) ? CAPTAINS_HOURS : 'Nobody approves their own hours.');
  if (isManager(user)) return undefined;
  if (!isCrew(person)) return forbidden(CAPTAINS_HOURS);
  const mayApprove = looksAfterSafety(user) && reachesVessel(user, vesselId);
  return (
    !mayApprove &&
    forbidden(
      'Only the captain of the vessel where these hours were worked, or a manager, can approve or reopen them.',
    )
  );
}

/** The stored day for each date, where there is one that the user may approve. */
async function daysToApprove({ user, get }, userId, dates) {
  // A device holds no User for someone who left long ago. The server does.
  const person = (await get('users', userId)) ?? { id: userId, role: 'crew' };
  const days = await Promise.all(dates.map((date) => get('restDays', restDays.idOf({ userId, date }))));
  const allowed = days.map((day) => (day && !approvalRefusal(user, person, day.vesselId) ? day : undefined));
  refuseIf(!allowed.some(Boolean) && (approvalRefusal(user, person) || NOT_AVAILABLE));
  return allowed;
}

/** The writes that approve or reopen some days of one month, and tell their owner. With no days, nobody is told. */
function markAndTell({ user, now, key }, days, deed, fields) {
  if (!days.length) return [];
  const [{ userId, vesselId, date }] = days;
  const notification = {
    userId,
    title: `Hours for ${formatMonth(monthOf(date))} ${deed}`,
    body: `${user.displayName} ${deed} ${formatDays(days.map((day) => day.date))} ${formatMonth(monthOf(date), 'MMMM')}`,
    link: `/hours?month=${monthOf(date)}&vessel=${vesselId}`,
    createdAt: now,
    updatedAt: now,
  };
  return [
    ...days.map((day) => plainWrite('restDays', day.id, fields)),
    plainWrite('notifications', `hours_${key}_${userId}`, notification),
  ];
}

/** An assignment that has ended lists its `unapprovedMonths`. These writes keep that true once `days` are marked. */
async function noteOnAssignments({ list }, days, { approved }) {
  if (!days.length) return [];
  const marked = monthOf(days[0].date);
  const posts = await list('assignments', [['userId', '==', days[0].userId]]);
  return posts
    .filter((post) => post.unapprovedMonths?.includes(marked) === approved)
    .filter((post) => days.some((day) => isWorkedUnder(post, day)))
    .map(({ id: postId, unapprovedMonths: months }) =>
      plainWrite('assignments', postId, {
        unapprovedMonths: approved ? without(months, marked) : [...months, marked].sort(),
      }),
    );
}

export const approveHours = {
  verb: 'Approve month',
  input: z.object({
    userId: id(),
    days: z
      .array(restDays.schema.pick({ date: true, cells: true }))
      .min(1, 'No hours are recorded')
      .max(31),
  }),
  async run({ userId, days }, context) {
    const stored = await daysToApprove(
      context,
      userId,
      days.map((day) => day.date),
    );
    const { user, now } = context;
    // A day that was changed or cleared after the captain looked at it stays open.
    const asSeen = stored.filter(
      (day, index) => day?.cells === days[index].cells && !day.deletedAt && !day.approvedBy,
    );
    const mark = { approvedBy: user.id, approverName: user.displayName, approvedAt: now };
    return [
      ...markAndTell(context, asSeen, 'approved', mark),
      ...(await noteOnAssignments(context, asSeen, { approved: true })),
    ];
  },
};

/** Version 1.0 names no vessel, and so reopens the month on each that the user runs. */
export const reopenHours = {
  verb: 'Reopen month',
  input: z.object({ userId: id(), month: month(), vesselId: optional(id()) }),
  async run(input, context) {
    const stored = await daysToApprove(context, input.userId, datesOfMonth(input.month));
    const approved = stored.filter(
      (day) => day?.approvedBy && day.vesselId === (input.vesselId ?? day.vesselId),
    );
    const mark = { approvedBy: null, approverName: null, approvedAt: null };
    return [
      ...markAndTell(context, approved, 'reopened', mark),
      ...(await noteOnAssignments(context, approved, { approved: false })),
    ];
  },
};
