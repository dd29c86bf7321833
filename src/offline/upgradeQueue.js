import { wholeParts } from '@/domain/conflicts';
import { applyFields } from '@/domain/records';
import { isCreation, isSave, isSent, subjectOf } from './change';
import { lostEditReport } from './lostEditReport';
import { afterWrite } from './view';

/** Where format 1 kept the edits that might still lose, and notices of those that had. */
export const FORMAT_1_NOTES = { delivered: 'delivered/', replaced: 'replaced/' };

function withState({ sent, failure, basedOn, ...change }) {
  // An edit that lost as a whole is settled again, part by part.
  if (failure?.theirs) return { ...change, state: 'waiting' };
  // A failure had no code. This one has it tried once more, which gives it its own.
  if (failure) return { ...change, state: 'failed', failure: { code: 'forbidden', message: failure.reason } };
  return { ...change, state: sent ? 'sent' : 'waiting' };
}

function withFields({ command, writes: [write, ...others], ...change }, fields) {
  const input = command && { ...command.input, fields: { ...command.input.fields, ...fields } };
  return {
    ...change,
    ...(command && { command: { ...command, input } }),
    writes: [{ ...write, fields: { ...write.fields, ...fields } }, ...others],
  };
}

// These were queued behind a new record, and are now part of it.
const belongsToCreation = ({ command: { name, input } = {} }) =>
  name === 'setDocumentAccess' || (name === 'pay' && input.paymentId === input.expenseId);

/** Gives the `{ put, drop }` that turns the changes of format 1 into those of format 2. */
export function upgradeQueue(changes, stores) {
  const [put, drop, creations, shown] = [[], [], new Map(), new Map()];
  for (const old of changes) {
    const [subject, [write]] = [subjectOf(old), old.writes];
    const cached = stores.cache.get(write.table, write.id);
    const seen = shown.get(subject) ?? cached;
    shown.set(subject, afterWrite(seen, write));

    let change = withState(old);
    if (creations.has(subject) && belongsToCreation(old)) {
      const place = creations.get(subject);
      put[place] = withFields(put[place], applyFields({}, write.fields));
      drop.push(old);
      continue;
    }
    if (isCreation(change) && !isSent(change)) creations.set(subject, put.length);
    // What the user saw is known only while the cache still holds that copy.
    if (write.stamped && !write.creates && cached?.updatedAt <= old.basedOn) {
      const { fields, was } = wholeParts(write.table, seen, write.fields);
      change = { ...(isSave(change) ? withFields(change, fields) : change), was };
    }
    put.push(change);
  }

  for (const [, notice] of stores.locals.entries(FORMAT_1_NOTES.replaced)) {
    const lost = [{ userId: stores.cache.user().id, fields: notice.writes[0].fields }];
    put.push(lostEditReport({ ...notice, after: 0, savedAt: notice.stamp }, lost, stores));
  }
  return { put, drop };
}
