import { useMemo } from 'react';
import { isManager } from '@/domain/roles';
import { usePreference } from './local';
import { useRecords, useUser } from './records';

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
