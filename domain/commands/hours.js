import { z } from 'zod';
import { datesOfMonth, formatDays, formatMonth, monthOf } from '../dates.js';
import { forbidden, refuseIf } from '../refusal.js';
import { isCaptain, managesPerson } from '../roles.js';
import { restDays } from '../tables/crew.js';
import { id, month } from '../tables/fields.js';
import { getLive, plainWrite } from './writes.js';

export function approvalRefusal(user, person) {
  if (managesPerson(user, person) && user.id !== person.id) return undefined;
  return forbidden(
    isCaptain(person)
      ? 'A manager approves a captain’s hours.'
      : 'Only this person’s captain or a manager can approve or reopen their hours.',
  );
}

async function daysToApprove({ user, get }, userId, dates) {
  refuseIf(approvalRefusal(user, await getLive(get, 'users', userId)));
  return Promise.all(dates.map((date) => get('restDays', restDays.idOf({ userId, date }))));
}

/** The writes that approve or reopen some days of one month, and tell their owner. With no days, nobody is told. */
function markAndTell({ user, now, key }, days, deed, fields) {
  if (!days.length) return [];
  const [{ userId, date }] = days;
  const notification = {
    userId,
    title: `Hours for ${formatMonth(monthOf(date))} ${deed}`,
    body: `${user.displayName} ${deed} ${formatDays(days.map((day) => day.date))} ${formatMonth(monthOf(date), 'MMMM')}`,
    link: `/hours?month=${monthOf(date)}`,
    createdAt: now,
    updatedAt: now,
  };
  return [
    ...days.map((day) => plainWrite('restDays', day.id, fields)),
    plainWrite('notifications', `hours_${key}_${userId}`, notification),
  ];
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
    return markAndTell(context, asSeen, 'approved', {
      approvedBy: user.id,
      approverName: user.displayName,
      approvedAt: now,
    });
  },
};

export const reopenHours = {
  verb: 'Reopen month',
  input: z.object({ userId: id(), month: month() }),
  async run(input, context) {
    const stored = await daysToApprove(context, input.userId, datesOfMonth(input.month));
    const approved = stored.filter((day) => day?.approvedBy);
    return markAndTell(context, approved, 'reopened', {
      approvedBy: null,
      approverName: null,
      approvedAt: null,
    });
  },
};
