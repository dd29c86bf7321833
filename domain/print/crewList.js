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
  voyageNumber: optional(text(40)),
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
  'Nature of identity document': (person) => person.documentType,
  'Number of identity document': (person) => person.documentNumber,
  'Issuing State of identity document': (person) => person.documentIssuer,
  'Expiry date of identity document': (person) => dated(person.documentExpiresOn),
};

const PERSON_NEEDS = {
  'family name': ['familyName'],
  'given names': ['givenNames'],
  nationality: ['nationality'],
  'date of birth': ['birthDate'],
  'place of birth': ['birthPlace'],
  gender: ['gender'],
  'document details': ['documentType', 'documentNumber', 'documentIssuer', 'documentExpiresOn'],
};
// Not every yacht has an IMO number.
const VESSEL_NEEDS = { 'flag State': ['flag'], 'call sign': ['callSign'] };

function missingFrom(record, needs) {
  const missing = Object.keys(needs).filter((words) => needs[words].some((field) => !record[field]));
  return missing.length > 0 && missing.join(', ').replace(/, ([^,]+)$/, ' or $1');
}

export const missingFromPerson = (person) => missingFrom(person, PERSON_NEEDS);
export const missingFromVessel = (vessel) => missingFrom(vessel, VESSEL_NEEDS);

/** Says so if a person's identity document has run out by the list's date. */
export const expiredDocument = ({ documentType = 'Identity document', documentExpiresOn }, listDate) =>
  documentExpiresOn < listDate && `${documentType} not valid after ${formatDate(documentExpiresOn)}`;

/** Says so if some people who were aboard cannot be listed. */
export const incompleteList = (unknown) =>
  unknown.length > 0 &&
  `Not complete. Also aboard on this date: ${unknown.map(({ displayName }) => displayName).join(', ')}.`;

/** `crew` holds each person's name, rank and personal details in one object. Of the `unknown` there is only a name. */
export function crewListPage({ vessel, voyage, crew, unknown = [] }) {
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
      ['Voyage number', voyage.voyageNumber],
      ['Flag State of ship', vessel.flag],
      [`Port of ${voyage.movement}`, voyage.port],
      [`Date of ${voyage.movement}`, formatDate(voyage.date)],
      ['Last port of call', voyage.lastPort],
    ],
    body: markup`<table>
      <thead><tr><th width="22">No.</th>${Object.keys(COLUMNS).map((title) => markup`<th>${title}</th>`)}</tr></thead>
      <tbody>${crew.map(row)}</tbody></table><p><b>${incompleteList(unknown) || ''}</b></p>`,
    signatures: ['Date and signature by master, authorised agent or officer'],
  });
}
