import { assignedOn } from '@/domain/crew/people';
import { countOf } from '@/domain/describe';
import {
  expiredDocument,
  incompleteList,
  missingFromPerson,
  missingFromVessel,
} from '@/domain/print/crewList';
import { DELIVERY_DAYS, hasEnded } from '@/domain/reach';
import { presence } from '@/domain/tables/presence';
import { Notice } from '@/src/components';
import { useToday } from '@/src/hooks/clock';
import { useRecords, useRecordsById } from '@/src/hooks/records';

/**
 * Those `assigned` to the vessel on a date, with their details and any `absence` that suggests they are not aboard.
 * The `unknown` were assigned too, but the user can no longer read their details.
 */
export function useAssigned(vesselId, date) {
  const [details, tiles] = [useRecordsById('personalDetails'), useRecordsById('presence')];
  const today = useToday();
  const people = assignedOn(
    { usersById: useRecordsById('users'), assignments: useRecords('assignments') },
    vesselId,
    date,
  );

  function absenceOf({ active, post }) {
    if (!active) return !hasEnded(post, today) && 'deactivated';
    return tiles.get(presence.idOf(post))?.state === 'leave' && 'on leave';
  }
  return {
    assigned: people
      .filter((person) => !person.leftLongAgo)
      .map((person) => ({ ...details.get(person.id), ...person, absence: absenceOf(person) })),
    unknown: people.filter((person) => person.leftLongAgo),
  };
}

export function CrewListWarnings({ vessel, crew, unknown, date }) {
  const expired = crew.filter((person) => expiredDocument(person, date));
  const incomplete = crew.filter(missingFromPerson);
  return (
    <>
      {unknown.length > 0 && (
        <Notice tone="danger">
          {`${incompleteList(unknown)} Only a manager can list someone who left over ${DELIVERY_DAYS} days ago.`}
        </Notice>
      )}
      {expired.length > 0 && (
        <Notice tone="danger">{`Identity document expired: ${expired.map(({ displayName }) => displayName).join(', ')}.`}</Notice>
      )}
      {incomplete.length > 0 && (
        <Notice>{`Details are missing for ${countOf(incomplete.length, 'person', 'people')}. Open them in Crew to fill those in.`}</Notice>
      )}
      {missingFromVessel(vessel) && (
        <Notice>{`${vessel.name} has no ${missingFromVessel(vessel)}. A manager can add that in Admin.`}</Notice>
      )}
    </>
  );
}

export const hintFor = (person, date) =>
  [
    person.rank,
    person.absence,
    person.post.startDate === date && 'first day',
    person.post.endDate === date && 'last day',
    expiredDocument(person, date),
    missingFromPerson(person) && `no ${missingFromPerson(person)}`,
  ]
    .filter(Boolean)
    .join(' · ');
