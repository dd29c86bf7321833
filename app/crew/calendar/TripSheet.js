import { useWatch } from 'react-hook-form';
import { overlappingTrip } from '@/domain/crew/calendar';
import { formatDateRange } from '@/domain/dates';
import {
  DateField,
  EditOrDelete,
  Facts,
  Loading,
  NotAvailable,
  Notice,
  RecordForm,
  Row,
  Sheet,
  Text,
  TextField,
} from '@/src/components';
import { useNameOf, useReceived, useRecords, useUser } from '@/src/hooks/records';

const USUAL_VISAS = ['Schengen', 'B1/B2', 'C1/D', 'Visa-free'];

export const tripDates = (trip) => formatDateRange(trip.entryDate, trip.exitDate);

function OverlapWarning({ id }) {
  const other = overlappingTrip({ ...useWatch(), id }, useRecords('visaTrips'));
  return other ? (
    <Notice>{`This overlaps your trip to ${other.country}, ${tripDates(other)}. You can still save.`}</Notice>
  ) : null;
}

/** Edits `trip`, or makes a new one that starts on `date`. */
export function TripForm({ trip, date, onClose }) {
  const user = useUser();
  const blank = {
    userId: user.id,
    country: '',
    visaType: '',
    entryDate: date,
    exitDate: date,
    note: '',
  };
  const footer = trip && (
    <EditOrDelete table="visaTrips" id={trip.id} noun="trip" name={trip.country} onDeleted={onClose} />
  );
  return (
    <RecordForm
      table="visaTrips"
      noun="trip"
      overline={`Visa · ${user.displayName}`}
      record={trip}
      blank={blank}
      footer={footer}
      onClose={onClose}
    >
      {(id) => (
        <>
          <TextField name="country" label="Country" />
          <TextField name="visaType" label="Visa type" suggestions={USUAL_VISAS} />
          <Row align="flex-start">
            <DateField name="entryDate" label="Entry" grow />
            <DateField name="exitDate" label="Exit" grow />
          </Row>
          <OverlapWarning id={id} />
          <TextField name="note" label="Note" />
        </>
      )}
    </RecordForm>
  );
}

/** One's own trip opens to be edited; anyone else's only to be read. */
export function TripSheet({ id, onClose }) {
  const user = useUser();
  const trip = useRecords('visaTrips').find((each) => each.id === id);
  const nameOf = useNameOf();
  const name = trip && nameOf('users', trip.userId);
  const received = useReceived('visaTrips');
  if (trip?.userId === user.id) return <TripForm trip={trip} onClose={onClose} />;
  return (
    <Sheet overline={name} title={trip?.country ?? 'Visa trip'} onClose={onClose}>
      {!trip && (received ? <NotAvailable /> : <Loading />)}
      {trip && (
        <Facts
          items={[
            ['Visa type', trip.visaType],
            ['Dates', tripDates(trip)],
            ['Note', trip.note],
          ]}
        />
      )}
      {trip && <Text variant="small">Only {name} can change this trip.</Text>}
    </Sheet>
  );
}
