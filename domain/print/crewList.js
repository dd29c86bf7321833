import { z } from 'zod';
import { formatDate } from '../dates.js';
import { choice, date, optional, text } from '../tables/fields.js';
import { markup, printedPage } from './page.js';

export const MOVEMENTS = { arrival: 'Arrival', departure: 'Departure' };

export const voyageSchema = z.object({
  movement: choice(MOVEMENTS),
  port: text(80, 'Enter the port'),
  date: date(),
  lastPort: optional(text(80)),
});

const dated = (value) => value && formatDate(value);

const COLUMNS = {
  'Family name': (person) => person.familyName ?? person.displayName,
  'Given names': (person) => person.givenNames,
  'Rank or rating': (person) => person.rank,
  Nationality: (person) => person.nationality,
  'Date of birth': (person) => dated(person.birthDate),
  'Place of birth': (person) => person.birthPlace,
  Gender: (person) => person.gender,
  'Identity document': (person) => person.documentType,
  Number: (person) => person.documentNumber,
  'Issuing State': (person) => person.documentIssuer,
  'Expiry date': (person) => dated(person.documentExpiresOn),
};

export const lacksDetails = (person) => Object.values(COLUMNS).some((valueOf) => !valueOf(person));

/** `crew` holds each person's name, rank and personal details in one object. */
export function crewListPage({ vessel, voyage, crew }) {
  const row = (person, index) =>
    markup`<tr><td>${index + 1}</td>${Object.values(COLUMNS).map((valueOf) => markup`<td>${valueOf(person)}</td>`)}</tr>`;
  return printedPage({
    name: `Crew list ${vessel.name} ${voyage.date}`,
    title: 'Crew list',
    subtitle: `IMO FAL Form 5 · ${MOVEMENTS[voyage.movement]}`,
    facts: [
      ['Name of ship', vessel.name],
      ['IMO number', vessel.imo],
      ['Call sign', vessel.callSign],
      ['Flag State of ship', vessel.flag],
      [`Port of ${voyage.movement}`, voyage.port],
      [`Date of ${voyage.movement}`, formatDate(voyage.date)],
      ['Last port of call', voyage.lastPort],
    ],
    body: markup`<table>
      <thead><tr><th width="22">No.</th>${Object.keys(COLUMNS).map((title) => markup`<th>${title}</th>`)}</tr></thead>
      <tbody>${crew.map(row)}</tbody></table>`,
    signatures: ['Date and signature by master, authorised agent or officer'],
  });
}
