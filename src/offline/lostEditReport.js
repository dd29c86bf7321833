import { COMMANDS } from '@/domain/commands';
import { lostEditNotice } from '@/domain/lostEdits';

/** The change that takes the place of an owner's edit once that is settled, to tell those who lost by it. */
export function lostEditReport(change, lost, { cache, clock }) {
  const { order, after, stamp, savedAt, vesselName, title } = change;
  const [{ table, id }] = change.writes;
  const key = `${change.id}-lost`;
  const occasion = { table, record: cache.get(table, id), key, now: clock.now() };
  const own = occasion.record && lost.find(({ userId }) => userId === cache.user().id);
  return {
    id: key,
    order,
    state: 'waiting',
    after,
    stamp,
    savedAt,
    vesselName,
    title: `${COMMANDS.reportLostEdits.verb} · ${title}`,
    command: { name: 'reportLostEdits', input: { table, id, lost } },
    // The user's own notice shows at once. Other people's are not this device's to show.
    writes: [
      own
        ? { ...lostEditNotice(occasion, own), creates: true }
        : { table: 'notifications', id: key, fields: {} },
    ],
    files: [],
  };
}
