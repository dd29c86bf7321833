import { useMemo } from 'react';
import { certificateStatus } from '@/domain/crew/certificates';
import { clockChangesOf } from '@/domain/crew/clocks';
import { restComplianceByPerson } from '@/domain/crew/restCompliance';
import { addMonths, monthOf, monthsEnding } from '@/domain/dates';
import { coversDate } from '@/domain/reach';
import { isManager } from '@/domain/roles';
import { restDays } from '@/domain/tables/crew';
import { certificateActions } from '@/src/services/certificates';
import { hoursActions } from '@/src/services/hours';
import { useActions } from './actions';
import { useToday } from './clock';
import { useMonths, useReceived, useRecords, useRecordsById } from './records';
import { useFromRuntime } from './session';

export const useHoursActions = () => useActions(hoursActions);
export const useCertificateActions = () => useActions(certificateActions);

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
  return useMemo(() => {
    const isInView = (vesselIds) => !vesselId || vesselIds.includes(vesselId);
    return [
      ...personal
        .filter(({ userId }) => users.get(userId)?.active && isInView(users.get(userId).vesselIds))
        .map((held) => ({
          ...held,
          table: 'certificates',
          holder: users.get(held.userId).displayName,
          vesselIds: users.get(held.userId).vesselIds,
        })),
      ...ofVessels
        .filter((held) => isInView([held.vesselId]))
        .map((held) => ({
          ...held,
          table: 'vesselCertificates',
          holder: vessels.get(held.vesselId)?.name,
          vesselIds: [held.vesselId],
        })),
    ].sort((a, b) => ((a.expiresOn ?? NEVER) + a.id < (b.expiresOn ?? NEVER) + b.id ? -1 : 1));
  }, [personal, ofVessels, users, vessels, vesselId]);
}

/** Those that are `expired` and those that are `expiring`, as their own tags say. */
export function useCertificatesToRenew(vesselId) {
  const certificates = useCertificates(vesselId);
  const today = useToday();
  return useMemo(() => {
    const byStatus = { expired: [], expiring: [] };
    for (const held of certificates) byStatus[certificateStatus(held, today)]?.push(held);
    return byStatus;
  }, [certificates, today]);
}

/** The `sources` of one person's restMonth: their days on any vessel, in that month and those beside it. */
export function useRestDays(userId, month) {
  const next = addMonths(month, 1);
  const { groups, missing } = useMonths(
    'restDays',
    next > monthOf(useToday()) ? monthsEnding(month, 2) : monthsEnding(next, 3),
  );
  const assignments = useRecords('assignments');
  const vessels = useRecordsById('vessels');
  const sources = useMemo(() => {
    const isTheirs = (record) => record.userId === userId;
    return {
      records: groups.flatMap(({ records }) => records.filter(isTheirs)),
      posts: assignments.filter(isTheirs),
      vessels,
    };
  }, [groups, assignments, vessels, userId]);
  return { sources, complete: useReceived('assignments') && missing.length === 0 };
}

// Crew and Compliance both open on this, and it reads every person's last three months.
const knownCompliance = new WeakMap();

export function useRestCompliance() {
  const today = useToday();
  const { groups, missing } = useMonths('restDays', monthsEnding(monthOf(today), restDays.monthsKept));
  const version = useFromRuntime((runtime) => runtime.groups('restDays'));
  const assignments = useRecords('assignments');
  const vessels = useRecordsById('vessels');
  // A vessel's record changes with every position, and only her clocks matter here.
  const key = JSON.stringify([today, ...[...vessels.values()].map(clockChangesOf)]);
  const known = knownCompliance.get(version);
  if (known?.key !== key || known.assignments !== assignments) {
    const records = groups.flatMap((group) => group.records);
    const byPerson = restComplianceByPerson({ records, assignments, vessels }, today);
    knownCompliance.set(version, { key, assignments, byPerson });
  }
  return { byPerson: knownCompliance.get(version).byPerson, complete: missing.length === 0 };
}
