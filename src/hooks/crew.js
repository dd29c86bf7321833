import { useMemo } from 'react';
import { expiresWithin } from '@/domain/crew/certificates';
import { restComplianceByPerson } from '@/domain/crew/restCompliance';
import { monthOf, monthsEnding } from '@/domain/dates';
import { coversDate } from '@/domain/reach';
import { isManager } from '@/domain/roles';
import { restDays } from '@/domain/tables/crew';
import { hoursActions } from '@/src/services/hours';
import { useActions } from './actions';
import { useToday } from './clock';
import { useMonths, useRecords, useRecordsById } from './records';
import { useFromRuntime } from './session';

export const useHoursActions = () => useActions(hoursActions);

/** Captains and crew with today's `rank` and `vesselNames`: those of one vessel, or all that the user may see. */
export function useCrew(vesselId) {
  const users = useRecords('users');
  const assignments = useRecords('assignments');
  const vessels = useRecordsById('vessels');
  const today = useToday();
  return useMemo(() => {
    const posts = new Map(users.map((person) => [person.id, []]));
    for (const post of assignments) {
      if (coversDate(post, today) && (!vesselId || post.vesselId === vesselId))
        posts.get(post.userId)?.push(post);
    }
    return users
      .filter((person) =>
        vesselId ? person.vesselIds.includes(vesselId) : person.vesselIds.length || !isManager(person),
      )
      .map((person) => ({
        ...person,
        rank: posts.get(person.id)[0]?.rank,
        vesselNames: posts
          .get(person.id)
          .flatMap((post) => vessels.get(post.vesselId)?.name ?? [])
          .join(', '),
      }))
      .sort((a, b) => b.active - a.active || a.displayName.localeCompare(b.displayName));
  }, [users, assignments, vessels, today, vesselId]);
}

const NEVER = '9999';

/** Certificates of active people and of vessels, soonest expiry first, each with its `table` and `holder`. */
export function useCertificates(vesselId) {
  const personal = useRecords('certificates');
  const ofVessels = useRecords('vesselCertificates');
  const users = useRecordsById('users');
  const vessels = useRecordsById('vessels');
  return useMemo(
    () =>
      [
        ...personal
          .filter(({ userId }) => users.get(userId)?.active)
          .map((held) => ({
            ...held,
            table: 'certificates',
            holder: users.get(held.userId).displayName,
            vesselIds: users.get(held.userId).vesselIds,
          })),
        ...ofVessels.map((held) => ({
          ...held,
          table: 'vesselCertificates',
          holder: vessels.get(held.vesselId)?.name,
          vesselIds: [held.vesselId],
        })),
      ]
        .filter(({ vesselIds }) => !vesselId || vesselIds.includes(vesselId))
        .sort((a, b) => ((a.expiresOn ?? NEVER) + a.id < (b.expiresOn ?? NEVER) + b.id ? -1 : 1)),
    [personal, ofVessels, users, vessels, vesselId],
  );
}

/** Gives `(vesselId) => count` of its own and its crew's certificates that expire within 30 days. */
export function useExpiringCount() {
  const today = useToday();
  const expiring = useCertificates().filter((held) => expiresWithin(30, held, today));
  return (vesselId) => expiring.filter(({ vesselIds }) => vesselIds.includes(vesselId)).length;
}

/** One person's days, on any vessel, in a month and the one before it. */
export function useRestDays(userId, month) {
  const { groups, missing } = useMonths('restDays', monthsEnding(month, 2));
  const days = useMemo(
    () => groups.flatMap(({ records }) => records.filter((day) => day.userId === userId)),
    [groups, userId],
  );
  return { days, complete: missing.length === 0 };
}

// Crew and Compliance both open on this, and it reads every person's last three months.
const knownCompliance = new WeakMap();

export function useRestCompliance() {
  const today = useToday();
  const { groups, missing } = useMonths('restDays', monthsEnding(monthOf(today), restDays.monthsKept));
  const version = useFromRuntime((runtime) => runtime.groups('restDays'));
  if (knownCompliance.get(version)?.today !== today) {
    const days = groups.flatMap(({ records }) => records);
    knownCompliance.set(version, { today, byPerson: restComplianceByPerson(days, today) });
  }
  return { byPerson: knownCompliance.get(version).byPerson, complete: missing.length === 0 };
}
