import { isAdmitted, writeRefusal } from '@/domain/policy';
import { noteError } from '@/src/diagnostics';
import { asFailed, isSave, isWaiting } from '@/src/offline/change';
import { mayNowBeAllowed, retried } from '@/src/offline/retryPolicy';
import { afterWrite } from '@/src/offline/view';

/**
 * Checks the queue against the User, so that no airtime goes on what the server is sure to refuse: saves that are
 * now forbidden fail, and those that were forbidden are tried again.
 * Gives `vet()`, which is true if the queue needs nothing. Otherwise `onDone` is called once it has been revised.
 */
export function createVetting({ cache, queue, clock }, onDone) {
  const passedAs = new WeakMap();
  let revising = false;

  function whyForbidden(change, user) {
    const [write] = change.writes;
    const { table, id } = write;
    // A later change to a record may be allowed only because of an earlier one.
    if (!isWaiting(change) || !isSave(change) || queue.changesTo(table).byId.get(id)[0] !== change)
      return false;
    const before = cache.get(table, id);
    const after = afterWrite(before, write);
    const reason = after && writeRefusal({ user, table, before, after, now: clock.now() });
    return reason?.code === 'forbidden' && reason;
  }

  /** How to revise a change, if at all. */
  function verdictOn(change, user) {
    if (mayNowBeAllowed(change, cache)) return retried;
    if (passedAs.get(change) === user) return undefined;
    passedAs.set(change, user);
    const reason = whyForbidden(change, user);
    return reason && ((queued) => (isWaiting(queued) ? asFailed(queued, reason, user) : queued));
  }

  return function vet() {
    const user = cache.user();
    // A deactivated user's work is not at fault, and waits for their return.
    if (revising || !isAdmitted(user)) return false;
    const verdicts = new Map(queue.changes().map((change) => [change.id, verdictOn(change, user)]));
    const due = queue.changes().filter(({ id }) => verdicts.get(id));
    if (!due.length) return true;
    revising = true;
    queue
      .update(due, (change) => verdicts.get(change.id)(change))
      .finally(() => (revising = false))
      .then(onDone, noteError);
    return false;
  };
}
