import { z } from 'zod';
import { datesOfMonth } from '../dates.js';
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
    // A day that changed after the captain looked at it stays open.
    return stored
      .filter((day, index) => day?.cells === days[index].cells && !day.approvedBy)
      .map((day) =>
        plainWrite('restDays', day.id, {
          approvedBy: user.id,
          approverName: user.displayName,
          approvedAt: now,
        }),
      );
  },
};

export const reopenHours = {
  verb: 'Reopen month',
  input: z.object({ userId: id(), month: month() }),
  async run(input, context) {
    const stored = await daysToApprove(context, input.userId, datesOfMonth(input.month));
    return stored
      .filter((day) => day?.approvedBy)
      .map((day) =>
        plainWrite('restDays', day.id, { approvedBy: null, approverName: null, approvedAt: null }),
      );
  },
};
