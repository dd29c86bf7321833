const overlaps = (a, b) => a.from <= b.to && b.from <= a.to;
const spanOf = (trip) => ({ from: trip.entryDate, to: trip.exitDate });

export const overlappingTrip = (trip, trips) =>
  trips.find(
    (other) => other.id !== trip.id && other.userId === trip.userId && overlaps(spanOf(other), spanOf(trip)),
  );

export const eventsOn = (events, date) => events.filter((event) => overlaps(event, { from: date, to: date }));

/** A month's `{ key, kind, from, to, title, who, record }`, from visa trips, certificates and assignments. */
export function calendarEvents({ trips, certificates, assignments, nameOf }, month) {
  const on = (date) => ({ from: date, to: date });
  const rotation = (record, kind, date) => ({
    kind,
    record,
    ...on(date),
    who: nameOf('users', record.userId),
    title: `${kind === 'joins' ? 'Joins' : 'Leaves'} ${nameOf('vessels', record.vesselId)}`,
  });
  return [
    ...trips.map((record) => ({
      kind: 'trip',
      record,
      ...spanOf(record),
      who: nameOf('users', record.userId),
      title: record.country,
    })),
    ...certificates.map((record) => ({
      kind: 'expiry',
      record,
      ...on(record.expiresOn),
      who: record.holder,
      title: `${record.type} expires`,
    })),
    ...assignments.flatMap((record) => [
      rotation(record, 'joins', record.startDate),
      rotation(record, 'leaves', record.endDate),
    ]),
  ]
    .filter((event) => event.from && overlaps(event, { from: `${month}-01`, to: `${month}-31` }))
    .map((event) => ({ ...event, key: `${event.kind} ${event.record.id}` }))
    .sort((a, b) => a.from.localeCompare(b.from));
}
