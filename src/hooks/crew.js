import { useMemo } from 'react';
import { certificateStatus } from '@/domain/crew/certificates';
import { clockChangesOf } from '@/domain/crew/clocks';
import { crewAmong, holderOf, placePeople } from '@/domain/crew/people';
import { monthsNotApproved, recentMonths, restComplianceByPerson } from '@/domain/crew/restCompliance';
import { countedDays } from '@/domain/crew/restMonth';
import { addMonths, monthOf, monthsEnding } from '@/domain/dates';
import { knownVessels } from '@/domain/names';
import { remembered } from '@/domain/remembered';
import { isManager, isViewer, seesVessel } from '@/domain/roles';
import { certificateActions } from '@/src/services/certificates';
import { hoursActions } from '@/src/services/hours';
import { useActions } from './actions';
import { useToday } from './clock';
import { useMonths, useNameOf, useReceived, useRecords, useRecordsById, useUser } from './records';
import { useFromRuntime } from './session';

export const useHoursActions = () => useActions(hoursActions);
export const useCertificateActions = () => useActions(certificateActions);

/** All whom the user may see, each with their `stage` and `posts` on one vessel or on any. */
export function usePeople(vesselId) {
  const [users, assignments] = [useRecords('users'), useRecords('assignments')];
  const today = useToday();
  return useMemo(
    () => placePeople({ users, assignments }, { today, vesselId }),
    [users, assignments, today, vesselId],
  );
}

/** The captains and crew among those, joiners and leavers included. */
export function useCrew(vesselId) {
  const people = usePeople(vesselId);
  return useMemo(() => crewAmong(people, vesselId), [people, vesselId]);
}

export function usePostsOf(userId) {
  const assignments = useRecords('assignments');
  return useMemo(() => assignments.filter((post) => post.userId === userId), [assignments, userId]);
}

/** The assignments to a vessel, or to any, but for those of people who only view her. */
export function useCrewPosts(vesselId) {
  const [assignments, users] = [useRecords('assignments'), useRecordsById('users')];
  return useMemo(
    () =>
      assignments.filter(
        (post) => (!vesselId || post.vesselId === vesselId) && !isViewer(holderOf(post, users)),
      ),
    [assignments, users, vesselId],
  );
}

/** Gives `personOf(userId)`: their User or, if they left long ago, what is still known of them. */
export function usePersonOf() {
  const [assignments, users] = [useRecords('assignments'), useRecordsById('users')];
  return (userId) => {
    const post = assignments.find((each) => each.userId === userId);
    return post ? holderOf(post, users) : users.get(userId);
  };
}

/**
 * The ids of those whose papers matter now to a vessel, or to all the user's: the active people who are aboard or due
 * to join. To a whole fleet, everyone's do.
 */
export function useCurrentPeople(vesselId) {
  const people = usePeople(vesselId);
  const everyone = isManager(useUser()) && !vesselId;
  return useMemo(() => {
    const current = people.filter(
      ({ active, stage }) => active && (everyone || ['aboard', 'joining'].includes(stage)),
    );
    return new Set(current.map(({ id }) => id));
  }, [people, everyone]);
}

const NEVER = '9999';

// Each card of the Fleet screen asks for this list.
const listCertificates = remembered((personal, ofVessels, nameOf) =>
  [
    ...personal.map((held) => ({ ...held, table: 'certificates', holder: nameOf('users', held.userId) })),
    ...ofVessels.map((held) => ({
      ...held,
      table: 'vesselCertificates',
      holder: nameOf('vessels', held.vesselId),
    })),
  ].sort((a, b) => ((a.expiresOn ?? NEVER) + a.id < (b.expiresOn ?? NEVER) + b.id ? -1 : 1)),
);

/** Every certificate on the device, soonest expiry first, each with its `table` and `holder`. */
export const useCertificates = () =>
  listCertificates(useRecords('certificates'), useRecords('vesselCertificates'), useNameOf());

/** Those of a vessel and her current people, or of all that are not archived. Those of `alsoOf` are always given. */
export function useCurrentCertificates(vesselId, alsoOf) {
  const certificates = useCertificates();
  const people = useCurrentPeople(vesselId);
  const vessels = useRecordsById('vessels');
  return useMemo(() => {
    const isInView = (id) => (vesselId ? id === vesselId : !vessels.get(id)?.archived);
    return certificates.filter((held) =>
      held.userId ? people.has(held.userId) || held.userId === alsoOf : isInView(held.vesselId),
    );
  }, [certificates, people, vessels, vesselId, alsoOf]);
}

/** Those that are `expired` and those that are `expiring`, as their own tags say. */
export function useCertificatesToRenew(vesselId) {
  const certificates = useCurrentCertificates(vesselId);
  const today = useToday();
  return useMemo(() => {
    const byStatus = { expired: [], expiring: [] };
    for (const held of certificates) byStatus[certificateStatus(held, today)]?.push(held);
    return byStatus;
  }, [certificates, today]);
}

function useKnownVessels() {
  const [vessels, assignments] = [useRecords('vessels'), useRecords('assignments')];
  return useMemo(() => knownVessels({ vessels, assignments }), [vessels, assignments]);
}

function useHoursOf(userId, months) {
  const { groups, missing } = useMonths('restDays', months);
  const posts = usePostsOf(userId);
  const vessels = useKnownVessels();
  const sources = useMemo(
    () => ({
      records: groups.flatMap(({ records }) => records.filter((day) => day.userId === userId)),
      posts,
      vessels,
    }),
    [groups, posts, vessels, userId],
  );
  return { sources, complete: useReceived('assignments') && missing.length === 0 };
}

/** The `sources` of one person's restMonth: their days on any vessel, in that month and those beside it. */
export function useRestDays(userId, month) {
  const next = addMonths(month, 1);
  return useHoursOf(userId, next > monthOf(useToday()) ? monthsEnding(month, 2) : monthsEnding(next, 3));
}

/** The `months` in which a person has hours to approve on the user's vessels, this one included. */
export function useMonthsNotApproved(userId) {
  const user = useUser();
  const recent = recentMonths(useToday());
  const { sources, complete } = useHoursOf(userId, recent);
  const open = monthsNotApproved({ ...sources, days: countedDays(sources.records) }, recent[0]);
  const months = open.filter(({ vesselId }) => seesVessel(user, vesselId)).map(({ month }) => month);
  return { months: [...new Set(months)], complete };
}

// Crew and Compliance both open on this, and it reads every person's last three months.
const knownCompliance = new WeakMap();

/** Of the hours worked on one vessel, or on any of the user's. */
export function useRestCompliance(vesselId) {
  const user = useUser();
  const today = useToday();
  const { groups, missing } = useMonths('restDays', recentMonths(today));
  const version = useFromRuntime((runtime) => runtime.groups('restDays'));
  const assignments = useRecords('assignments');
  const vessels = useKnownVessels();
  const isShown = (id) => (vesselId ? id === vesselId : seesVessel(user, id));
  // A vessel's record changes with every position, and only her clocks matter here.
  const key = JSON.stringify([
    today,
    ...[...vessels].map(([id, vessel]) => [id, isShown(id), clockChangesOf(vessel)]),
  ]);
  const known = knownCompliance.get(version);
  if (known?.key !== key || known.assignments !== assignments) {
    const records = groups.flatMap((group) => group.records);
    const byPerson = restComplianceByPerson({ records, assignments, vessels }, today, isShown);
    knownCompliance.set(version, { key, assignments, byPerson });
  }
  return { byPerson: knownCompliance.get(version).byPerson, complete: missing.length === 0 };
}
