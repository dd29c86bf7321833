import { DAY } from '@/domain/dates';
import { TABLES } from '@/domain/tables';
import { DELIVERED, REPLACED } from '@/src/offline/locals';
import { subjectOf } from '@/src/offline/queue';
import { lostEdit } from './refusals';

// Long enough for the other device to finish an ocean crossing.
const WATCHED_FOR = 45 * DAY;

/** An edit can lose after it has arrived, to a later one that was made without seeing it. */
export function watchDelivered({ locals }, changes) {
  for (const change of changes) {
    const {
      id,
      title,
      stamp,
      writes: [write],
    } = change;
    const contested =
      write.stamped && (!write.creates || TABLES[write.table].idOf) && !TABLES[write.table].losesQuietly;
    if (contested) locals.note(DELIVERED + subjectOf(change), { id, title, stamp, writes: [write] });
  }
}

/** Leaves a notice, with both values, for each delivered edit that has lost in that way. */
export function noticeReplaced({ locals, cache, queue, clock }) {
  for (const [key, edit] of locals.entries(DELIVERED)) {
    const [write] = edit.writes;
    const held = cache.get(write.table, write.id);
    if (held?.updatedAt <= edit.stamp && clock.now() - edit.stamp < WATCHED_FOR) continue;
    locals.note(key, undefined);

    const crossed = held?.updatedAt > edit.stamp && (held.basedOn ?? 0) < edit.stamp;
    const isOwn = crossed && queue.changes().some((change) => DELIVERED + subjectOf(change) === key);
    const failure = crossed && !isOwn && lostEdit(write, held);
    if (failure) locals.note(REPLACED + edit.id, { ...edit, failure });
  }
}
