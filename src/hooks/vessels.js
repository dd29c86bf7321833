import { useMemo } from 'react';
import { ROLES, seesWholeFleet } from '@/domain/roles';
import { currentTiles } from '@/domain/vessel/whereabouts';
import { vesselActions } from '@/src/services/vessel';
import { useActions } from './actions';
import { useNow } from './clock';
import { useCrew } from './crew';
import { usePreference } from './local';
import { useRecord, useRecords, useRecordsById, useUser } from './records';

export const useVesselActions = () => useActions(vesselActions);

/** By name, the archived ones last. */
export function useVessels() {
  const vessels = useRecords('vessels');
  return useMemo(
    () => [...vessels].sort((a, b) => !b.archived - !a.archived || a.name.localeCompare(b.name)),
    [vessels],
  );
}

/**
 * The `vessel` that every tab is scoped to; undefined for all that the user may see. A screen that can show only one
 * then has the `lastVessel` that was chosen.
 */
export function useVesselScope() {
  const vessels = useVessels();
  const [chosen, choose] = usePreference('vessel', seesWholeFleet(useUser()) ? 'all' : undefined);
  const [beforeAll, remember] = usePreference('lastVessel');
  const lastVessel = vessels.find(({ id }) => id === (chosen === 'all' ? beforeAll : chosen)) ?? vessels[0];

  function select(id) {
    if (id === 'all') remember(lastVessel.id);
    choose(id);
  }
  return {
    vessel: chosen === 'all' && vessels.length > 1 ? undefined : lastVessel,
    lastVessel,
    vessels,
    select,
  };
}

/** A table's records for one vessel, or for all in reach that are not archived. `compare` must keep its identity. */
export function useVesselRecords(table, vesselId, compare) {
  const records = useRecords(table);
  const vessels = useRecordsById('vessels');
  return useMemo(() => {
    const isInView = (record) =>
      vesselId ? record.vesselId === vesselId : !vessels.get(record.vesselId)?.archived;
    return records.filter(isInView).sort(compare);
  }, [records, vessels, vesselId, compare]);
}

/** Today's crew of a vessel, each with their `rank`, and their presence `tile` if they have set one. */
export function useShipsCompany(vesselId) {
  const facts = { tiles: useRecords('presence'), assignments: useRecords('assignments'), now: useNow() };
  // Crew cannot read their shipmates' assignments.
  const roster = useRecord('rosters', vesselId)?.people;
  return useCrew(vesselId)
    .filter(({ active, vesselIds }) => active && vesselIds.includes(vesselId))
    .map((person) => ({
      ...person,
      rank: person.posts[0]?.rank ?? roster?.[person.id]?.rank ?? ROLES[person.role],
      tile: currentTiles(person, facts).find((tile) => tile.vesselId === vesselId),
    }));
}
