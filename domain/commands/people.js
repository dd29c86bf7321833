import { z } from 'zod';
import { addDays } from '../dates.js';
import { changedFields } from '../records.js';
import { refuseIf } from '../refusal.js';
import { date, id, optional } from '../tables/fields.js';
import { assignments } from '../tables/people.js';
import { save } from './save.js';
import { getLive } from './writes.js';

const { vesselId, rank, watchkeeper, startDate } = assignments.schema.shape;

/** Ends one assignment and starts the next in one step. For a move at once, `signOffOn` is the mover's today. */
export const movePerson = {
  verb: 'Move',
  input: z.object({
    assignmentId: id(),
    spareId: id(),
    signOffOn: optional(date()),
    vesselId,
    rank,
    watchkeeper,
    startDate,
  }),
  async run({ assignmentId, spareId, signOffOn, ...next }, context) {
    const from = await getLive(context.get, 'assignments', assignmentId);
    refuseIf(next.vesselId === from.vesselId && 'Choose another vessel.');
    refuseIf(next.startDate < from.startDate && 'That is before this assignment began.');
    refuseIf(
      (from.signedOff || from.endDate < addDays(next.startDate, -1)) && 'This assignment has ended by then.',
    );

    // Someone who moves at once has spent part of the day on each vessel.
    const endDate = [from.startDate, signOffOn ?? addDays(next.startDate, -1)].sort()[1];
    const end = { endDate, ...(signOffOn && { signedOff: true }) };
    // The same move made on two devices gives one assignment.
    const sameId = `${from.userId}_${next.vesselId}_${next.startDate}`;
    const nextId = (await context.get('assignments', sameId))?.deletedAt ? spareId : sameId;
    const saving = (recordId, fields) => save.run({ table: 'assignments', id: recordId, fields }, context);
    return [
      ...(await saving(assignmentId, end)),
      ...(await saving(nextId, changedFields({}, { ...next, userId: from.userId }))),
    ];
  },
};
