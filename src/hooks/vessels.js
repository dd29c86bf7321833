import { useEffect, useMemo, useState } from 'react';
import { MINUTE } from '@/domain/dates';
import { isManager, ROLES } from '@/domain/roles';
import { presence } from '@/domain/tables/presence';
import { vesselActions } from '@/src/services/vessel';
import { useActions } from './actions';
import { useCrew } from './crew';
import { usePreference } from './local';
import { useRecord, useRecords, useRecordsById, useUser } from './records';
import { useOnline } from './sync';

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
  const tiles = useRecordsById('presence');
  return useCrew(vesselId)
    .filter(({ active }) => active)
    .map((person) => ({
      ...person,
      // Crew cannot read their shipmates' assignments.
      rank: person.rank ?? ROLES[person.role],
      tile: tiles.get(presence.idOf({ userId: person.id, vesselId })),
    }));
}

/** The vessel's last weather, refreshed if it is stale. Whatever goes wrong, the last one stays. */
export function useWeather({ id, positionAt, sync }) {
  const { refreshWeather } = useVesselActions();
  const [settled, setSettled] = useState();
  // The server can only look up a position that has reached it.
  const request = useOnline() && positionAt && !sync && `${id} ${positionAt}`;
  useEffect(() => {
    const settle = () => setSettled(request);
    if (request) refreshWeather(id).then(settle, settle);
  }, [refreshWeather, id, request]);
  return { snapshot: useRecord('weather', id), refreshing: Boolean(request) && settled !== request };
}

export function usePositionReports() {
  const { reportPositionIfDue } = useVesselActions();
  const [tiles, vessels] = [useRecords('presence'), useRecords('vessels')];
  useEffect(() => {
    // With no fix to be had, the position shows its age and the next minute tries again.
    const report = () => reportPositionIfDue().catch(() => {});
    report();
    const timer = setInterval(report, MINUTE);
    return () => clearInterval(timer);
  }, [reportPositionIfDue, tiles, vessels.length]);
}
