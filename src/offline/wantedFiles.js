import { filesOf } from '@/domain/tables';
import { keepPreferences } from '@/domain/vessel/papers';
import { PREFERENCE } from './locals';

/** By table, whether a record's files should be on the device before anyone opens them. The most vital come first. */
const WANTED = {
  procedures: ({ vesselId }, { user }) => user.vesselIds.includes(vesselId),
  documents: (paper, { preference }) => Object.values(keepPreferences(paper)).some(preference),
};

export function wantedFiles({ cache, locals }) {
  const device = { user: cache.user(), preference: (key) => locals.get(PREFERENCE + key) };
  return Object.entries(WANTED).flatMap(([table, isWanted]) =>
    cache
      .all(table)
      .filter((record) => !record.deletedAt && isWanted(record, device))
      .flatMap((record) => filesOf(table, record)),
  );
}
