import { useMemo, useState } from 'react';
import { calendarEvents, eventsOn } from '@/domain/crew/calendar';
import { formatDate, formatMonth, monthOf } from '@/domain/dates';
import { recordLink } from '@/domain/links';
import { looksAfterSafety } from '@/domain/roles';
import {
  Column,
  Dot,
  EmptyState,
  List,
  ListRow,
  MonthStepper,
  PageBody,
  Row,
  SectionTitle,
  Text,
  useWhyHidden,
} from '@/src/components';
import { useToday } from '@/src/hooks/clock';
import { useCrewPosts, useCurrentCertificates, useCurrentPeople } from '@/src/hooks/crew';
import { useOffice } from '@/src/hooks/layout';
import { useOpenLink, useParams } from '@/src/hooks/navigation';
import { useNameOf, useRecord, useRecords, useRecordsById, useUser } from '@/src/hooks/records';
import { CrewPage } from '../CrewPage';
import { EVENT_KINDS } from './kinds';
import { MonthGrid } from './MonthGrid';
import { tripDates, TripForm, TripSheet } from './TripSheet';

const LEGEND = { trip: 'Visa trip', expiry: 'Certificate expiry', joins: 'Rotation' };
const AGENDA = { width: '32%', minWidth: 290, marginLeft: -24 };

// The user's own trips and certificates are shown whichever vessel is in view.
function useEvents(user, vesselId, month) {
  const allTrips = useRecords('visaTrips');
  const people = useCurrentPeople(vesselId);
  const assignments = useCrewPosts(vesselId);
  const certificates = useCurrentCertificates(vesselId, user.id);
  const nameOf = useNameOf();
  return useMemo(() => {
    const trips = allTrips.filter(({ userId }) => userId === user.id || people.has(userId));
    return calendarEvents({ trips, certificates, assignments, nameOf }, month);
  }, [allTrips, people, assignments, certificates, nameOf, user.id, month]);
}

export function CalendarScreen({ vessel }) {
  const user = useUser();
  const today = useToday();
  const office = useOffice();
  const openLink = useOpenLink();
  const [{ trip: tripId }, setParams] = useParams();
  const [month, setMonth] = useState(monthOf(useRecord('visaTrips', tripId)?.entryDate ?? today));
  const [picked, setPicked] = useState();
  const [newTripOn, setNewTripOn] = useState();
  const events = useEvents(user, vessel?.id, month);
  const users = useRecordsById('users');
  const seesCrews = looksAfterSafety(user);
  useWhyHidden(
    (saved, table) =>
      table === 'visaTrips' &&
      (month < monthOf(saved.entryDate) || month > monthOf(saved.exitDate)) &&
      `It is listed in ${formatMonth(saved.entryDate)}.`,
  );
  const selected = picked && monthOf(picked) === month ? picked : undefined;

  function opener({ kind, record }) {
    if (kind === 'trip') return () => setParams({ trip: record.id });
    if (kind === 'expiry') return () => openLink(recordLink(record.table, record.id));
    const hasProfile = seesCrews && users.has(record.userId);
    return hasProfile ? () => openLink(recordLink('users', record.userId)) : undefined;
  }

  const grid = (
    <>
      <MonthGrid
        month={month}
        events={events}
        named={seesCrews}
        selected={selected}
        openerOf={opener}
        onPress={(date) => setPicked(date === selected ? undefined : date)}
        onLongPress={setNewTripOn}
      />
      <Row gap="lg" wrap>
        {Object.entries(LEGEND).map(([kind, label]) => (
          <Row key={kind} gap="xs">
            <Dot tone={EVENT_KINDS[kind].tone} />
            <Text variant="small">{label}</Text>
          </Row>
        ))}
      </Row>
    </>
  );

  const agenda = (
    <List
      items={selected ? eventsOn(events, selected) : events}
      keyOf={(event) => event.key}
      header={
        <>
          {!office && grid}
          <SectionTitle>
            {selected ? formatDate(selected, 'dddd D MMMM') : `All of ${formatMonth(month, 'MMMM')}`}
          </SectionTitle>
        </>
      }
      renderItem={(event) => (
        <ListRow
          icon={EVENT_KINDS[event.kind].icon}
          iconTone={EVENT_KINDS[event.kind].tone}
          title={event.title}
          subtitle={[
            event.kind === 'trip' ? tripDates(event.record) : formatDate(event.from),
            seesCrews && event.who,
          ]
            .filter(Boolean)
            .join(' · ')}
          sync={event.record.sync}
          onPress={opener(event)}
        />
      )}
      empty={
        <EmptyState
          icon="calendar-outline"
          title="Nothing planned"
          text="Press and hold a date to add a visa trip."
        />
      }
    />
  );

  return (
    <CrewPage
      tab="calendar"
      overline={formatMonth(month)}
      title="Calendar"
      actions={<MonthStepper month={month} onChange={setMonth} />}
      main={{
        label: 'Add trip',
        onPress: () => setNewTripOn(selected ?? (month === monthOf(today) ? today : `${month}-01`)),
      }}
    >
      {office ? (
        <Row grow gap="none" align="stretch">
          <PageBody>{grid}</PageBody>
          <Column style={AGENDA}>{agenda}</Column>
        </Row>
      ) : (
        agenda
      )}
      {tripId && (
        <TripSheet key={tripId} id={tripId} onClose={() => setParams({ trip: undefined, edit: undefined })} />
      )}
      {newTripOn && <TripForm date={newTripOn} onClose={() => setNewTripOn()} />}
    </CrewPage>
  );
}
