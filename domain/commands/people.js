import { z } from 'zod';
import { addDays } from '../dates.js';
import { refuseIf } from '../refusal.js';
import { date, id } from '../tables/fields.js';
import { assignments } from '../tables/people.js';
import { save } from './save.js';
import { getLive } from './writes.js';

const { vesselId, rank, startDate } = assignments.schema.shape;

/** Ends one assignment and starts the next in one step. `today` is the mover's. */
export const movePerson = {
  verb: 'Move',
  input: z.object({ assignmentId: id(), spareId: id(), today: date(), vesselId, rank, startDate }),
  async run({ assignmentId, spareId, today, ...next }, context) {
    const from = await getLive(context.get, 'assignments', assignmentId);
    refuseIf(next.vesselId === from.vesselId && 'Choose another vessel.');
    refuseIf(next.startDate < from.startDate && 'That is before this assignment began.');
    refuseIf(
      (from.signedOff || from.endDate < addDays(next.startDate, -1)) && 'This assignment has ended by then.',
    );

    // Someone who moves today has spent part of the day on each vessel.
    const isSameDay = [today, from.startDate].includes(next.startDate);
    const end = isSameDay
      ? { endDate: next.startDate, signedOff: true }
      : { endDate: addDays(next.startDate, -1) };
    // The same move made on two devices gives one assignment.
    const sameId = `${from.userId}_${next.vesselId}_${next.startDate}`;
    const nextId = (await context.get('assignments', sameId))?.deletedAt ? spareId : sameId;
    const saving = (recordId, fields) => save.run({ table: 'assignments', id: recordId, fields }, context);
    return [
      ...(await saving(assignmentId, end)),
      ...(await saving(nextId, { ...next, userId: from.userId })),
    ];
  },
};
