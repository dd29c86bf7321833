import { useMemo } from 'react';
import { isManager, ROLES } from '@/domain/roles';
import { currentTiles } from '@/domain/vessel/whereabouts';
import { vesselActions } from '@/src/services/vessel';
import { useActions } from './actions';
import { useNow } from './clock';
import { useCrew } from './crew';
import { usePreference } from './local';
import { useRecords, useUser } from './records';

export const useVesselActions = () => useActions(vesselActions);

export function useVessels() {
  const vessels = useRecords('vessels');
  return useMemo(() => [...vessels].sort((a, b) => a.name.localeCompare(b.name)), [vessels]);
}

/** The vessel that every tab is scoped to; undefined for all that the user may see. */
export function useVesselScope() {
  const vessels = useVessels();
  const [chosen, select] = usePreference('vessel', isManager(useUser()) ? 'all' : undefined);
  const all = chosen === 'all' && vessels.length > 1;
  const vessel = all ? undefined : (vessels.find(({ id }) => id === chosen) ?? vessels[0]);
  return { vessel, vessels, select };
}

/** A table's records for one vessel, or for all in reach. `compare` must keep its identity. */
export function useVesselRecords(table, vesselId, compare) {
  const records = useRecords(table);
  return useMemo(
    () => records.filter((record) => !vesselId || record.vesselId === vesselId).sort(compare),
    [records, vesselId, compare],
  );
}

/** Today's crew of a vessel, each with their presence `tile` if they have set one. */
export function useShipsCompany(vesselId) {
  const facts = { tiles: useRecords('presence'), assignments: useRecords('assignments'), now: useNow() };
  return useCrew(vesselId)
    .filter(({ active }) => active)
    .map((person) => ({
      ...person,
      // Crew cannot read their shipmates' assignments.
      rank: person.rank ?? ROLES[person.role],
      tile: currentTiles(person, facts).find((tile) => tile.vesselId === vesselId),
    }));
}
