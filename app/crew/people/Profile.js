import { AccountControls } from '@/app/people/AccountControls';
import { Assignments } from '@/app/people/Assignments';
import { PersonalDetails } from '@/app/people/PersonalDetails';
import { PersonForm } from '@/app/people/PersonForm';
import { ACTIVE, PersonHeading, PersonTag } from '@/app/people/PersonHeading';
import { formatDate, monthOf } from '@/domain/dates';
import { recordLink } from '@/domain/links';
import { isOfficer, isViewer, managesPerson } from '@/domain/roles';
import { Button, Detail, ListRow, MissingDetail, RecordNotices, Section } from '@/src/components';
import { useCertificates, usePeople } from '@/src/hooks/crew';
import { useOpenLink, useParams } from '@/src/hooks/navigation';
import { useRecords, useUser } from '@/src/hooks/records';
import { tripDates } from '../calendar/TripSheet';
import { CertificateRow } from '../certificates/CertificateRow';
import { RestTag } from '../hours/RestTag';

export function Profile({ id, vesselId, compliance, onClose }) {
  const user = useUser();
  const person = usePeople(vesselId).find((each) => each.id === id);
  const certificates = useCertificates().filter(({ userId }) => userId === id);
  const trips = useRecords('visaTrips')
    .filter(({ userId }) => userId === id)
    .sort((a, b) => b.entryDate.localeCompare(a.entryDate));
  const openLink = useOpenLink();
  const [{ edit }, setParams] = useParams();

  if (!person || isViewer(person)) return <MissingDetail table="users" title="Profile" onClose={onClose} />;
  const lastMonth = person.stage === 'left' && monthOf(person.posts[0].endDate);
  const manages = managesPerson(user, person);
  return (
    <Detail overline="Profile" title={person.displayName} width={440} onClose={onClose}>
      <RecordNotices table="users" id={id} />
      <PersonHeading person={person}>
        <PersonTag person={person} otherwise={ACTIVE} />
      </PersonHeading>
      {manages && (
        <Button icon="create-outline" label="Edit person" onPress={() => setParams({ edit: '1' })} />
      )}
      <ListRow
        icon="time-outline"
        title="Hours of rest"
        subtitle={
          compliance?.lastRecorded
            ? `Last recorded ${formatDate(compliance.lastRecorded)}`
            : 'Nothing recorded lately'
        }
        status={<RestTag compliance={compliance} />}
        onPress={() => openLink(`/hours?person=${id}${lastMonth ? `&month=${lastMonth}` : ''}`)}
      />
      {isOfficer(user) && <PersonalDetails person={person} />}
      <Assignments person={person} />
      <Section title="Certificates" empty="None yet. Each person adds their own.">
        {certificates.map((held) => (
          <CertificateRow
            key={held.id}
            certificate={held}
            onPress={() => openLink(recordLink(held.table, held.id))}
          />
        ))}
      </Section>
      {isOfficer(user) && (
        <Section title="Visa trips" empty="None yet. Each person adds their own.">
          {trips.map((trip) => (
            <ListRow
              key={trip.id}
              icon="airplane-outline"
              title={`${trip.country} · ${trip.visaType}`}
              subtitle={tripDates(trip)}
              sync={trip.sync}
              onPress={() => openLink(recordLink('visaTrips', trip.id))}
            />
          ))}
        </Section>
      )}
      {isOfficer(user) && <AccountControls person={person} />}
      {edit && manages && <PersonForm person={person} onClose={() => setParams({ edit: undefined })} />}
    </Detail>
  );
}
