import { isRunning } from '@/domain/charters/account';
import { isCaptain } from '@/domain/roles';
import { filesOf } from '@/domain/tables';
import { keepPreferences } from '@/domain/vessel/papers';
import { PREFERENCE } from './locals';

/** By table, whether a record's files should be on the device before anyone opens them. The most vital come first. */
const WANTED = {
  procedures: ({ vesselId }, { user }) => user.vesselIds.includes(vesselId),
  documents: (paper, { preference }) => Object.values(keepPreferences(paper)).some(preference),
  // The statement has to print at anchor.
  expenses: ({ charterId }, { charterIds }) => charterIds.includes(charterId),
};

export function wantedFiles({ cache, locals }) {
  const user = cache.user();
  const charterIds = isCaptain(user)
    ? cache
        .all('charters')
        .filter(isRunning)
        .map(({ id }) => id)
    : [];
  const device = { user, charterIds, preference: (key) => locals.get(PREFERENCE + key) };
  return Object.entries(WANTED)
    .filter(([table]) => table !== 'expenses' || charterIds.length > 0)
    .flatMap(([table, isWanted]) =>
      cache
        .all(table)
        .filter((record) => !record.deletedAt && isWanted(record, device))
        .flatMap((record) => filesOf(table, record)),
    );
}
