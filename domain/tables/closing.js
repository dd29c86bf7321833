import { z } from 'zod';
import { forbidden } from '../refusal.js';
import { seesVessel, seesWages, seesWholeFleet } from '../roles.js';
import { narrowed, own, ownVessels, ownVesselsIf, vesselsRun, wholeFleet } from './access.js';
import { checkOn, choice, file, id, optional, text, time } from './fields.js';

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

/** When each of a vessel's people last reached the server, under her id: `{ vesselId, people: { [userId]: time } }`. */
export const lastHeard = { reads: vesselsRun };
