import { z } from 'zod';
import { closeId } from '../closing/months.js';
import { formatMonth } from '../dates.js';
import { forbidden } from '../refusal.js';
import { isManager, seesVessel, seesWages, seesWholeFleet } from '../roles.js';
import { managersOnly, narrowed, own, ownVessels, ownVesselsIf, vesselsRun, wholeFleet } from './access.js';
import { checkOn, choice, file, id, month, optional, text, time } from './fields.js';

export const COMMENT_KINDS = { question: 'Question', request: 'Receipt needed', answer: 'Answer' };

/** Whoever sees all of a vessel's money can ask about it. */
export const mayQuery = (user, vesselId) => seesWages(user) && seesVessel(user, vesselId);

// `userId` is the entry's author, who reads the thread wherever they now serve, unless it is `onWage`.
const comment = z
  .object({
    vesselId: id(),
    expenseId: id(),
    userId: id(),
    onWage: z.boolean(),
    kind: choice(COMMENT_KINDS),
    text: optional(text(1000)),
    filePath: optional(file()),
    createdAt: time(),
    createdBy: id(),
  })
  .check(
    checkOn(
      'text',
      (each) => each.kind !== 'request' && !each.text && !each.filePath && 'Write something first',
    ),
  );

export const comments = {
  schema: comment,
  owner: 'createdBy',
  openToViewers: true,
  fixed: Object.keys(comment.shape),
  files: ['filePath'],
  reads: (user) =>
    seesWholeFleet(user)
      ? wholeFleet()
      : [...narrowed(own(user), ['onWage', '==', false]), ...(seesWages(user) ? ownVessels(user) : [])],
  refusal: ({ user, after }) =>
    !mayQuery(user, after.vesselId) &&
    (after.userId !== user.id || after.kind !== 'answer') &&
    forbidden('You can only answer questions about your own entries.'),
  title: ({ kind }) => COMMENT_KINDS[kind],
};

/**
 * One vessel's closed month: `{ vesselId, month, at, byName, base, cents, balances, ratesUsed }`. Reopening deletes it,
 * and notes `reopened`. The organisation's `closed` has each vessel's last, for those who may not read the figures.
 */
export const closes = { reads: ownVesselsIf(seesWages) };

/** What a manager says of a vessel's month, on the first page of its report. Others read it there. */
export const remarks = {
  schema: z.object({ vesselId: id(), month: month(), text: optional(text(2000)) }),
  fixed: ['vesselId', 'month'],
  idOf: (each) => closeId(each.vesselId, each.month),
  reads: ownVesselsIf(isManager),
  refusal: managersOnly('write a report’s remarks'),
  title: (each) => `Remarks · ${formatMonth(each.month)}`,
};

/** When each of a vessel's people last reached the server, under her id: `{ vesselId, people: { [userId]: time } }`. */
export const lastHeard = { reads: vesselsRun };
