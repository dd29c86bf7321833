import { readFileSync } from 'node:fs';
import { addDays, addMonths, DAY, monthOf } from '../../domain/dates.js';
import { filePath } from '../../domain/files.js';
import { coversDate, hasEnded } from '../../domain/reach.js';
import { ALL_REST, cellsOf } from '../../domain/rest.js';
import { isCaptain, isManager, isViewer, listedOn } from '../../domain/roles.js';
import { CERTIFICATE_TYPES } from '../../domain/scan/certificateType.js';
import { textPdf } from './pdf.js';

const HOMES = [
  ['British', 'Southampton', 'United Kingdom'],
  ['South African', 'Cape Town', 'South Africa'],
  ['Polish', 'Gdynia', 'Poland'],
  ['Australian', 'Fremantle', 'Australia'],
  ['Italian', 'Viareggio', 'Italy'],
];
const WATCH = cellsOf([4, 8], [16, 20]);
const ROUTINES = [cellsOf([8, 12], [13, 18]), cellsOf([7, 12], [13, 17.5]), WATCH];
const GUESTS_ABOARD = cellsOf([6, 14], [15, 23]);
const FIRST_HELD = ['ENG1 medical', 'STCW basic training', 'Security awareness'];
const PERSONAL_TYPES = [...new Set([...FIRST_HELD, ...Object.keys(CERTIFICATE_TYPES)])];
const VESSEL_TYPES = ['Certificate of registry', 'Load line', 'Safety management'];
const VISAS = [
  ['Spain', 'Schengen'],
  ['France', 'Schengen'],
  ['United States', 'B1/B2'],
  ['Antigua', 'Visa-free'],
];

function addDetails({ records, random, today }, person) {
  const [givenNames, ...family] = person.displayName.split(' ');
  const [nationality, birthPlace, documentIssuer] = random.pick(HOMES);
  Object.assign(
    records.personalDetails.find(({ id }) => id === person.id),
    { givenNames, familyName: family.join(' '), nationality, birthPlace, documentIssuer },
    {
      gender: /(a|ie|ë|id|in|ol)$/.test(givenNames) ? 'F' : 'M',
      birthDate: addDays(today, -random.int(8_000, 18_000)),
      documentType: 'Passport',
      documentNumber: `X${random.int(1e7, 1e8 - 1)}`,
      documentExpiresOn: addDays(today, random.int(300, 3000)),
    },
  );
}

const PORTRAITS_EACH = 6;

function addPortrait({ records, addFile }, person, place) {
  const { gender } = records.personalDetails.find(({ id }) => id === person.id);
  const drawing = new URL(`portraits/${gender}${place % PORTRAITS_EACH}.jpg`, import.meta.url);
  person.photoPath = filePath('users', person.id, person.id, 'jpg');
  addFile(person.photoPath, readFileSync(drawing));
}

function addHours({ records, add, random, size, today, now }, own, approver) {
  const routine = random.pick(ROUTINES);
  const posts = records.assignments.filter(({ userId }) => userId === own.userId);
  for (const post of posts) post.watchkeeper = routine === WATCH;
  const hardPressed = random.chance(0.2);
  const approvedBefore = addMonths(monthOf(today), random.chance(0.3) || hasEnded(posts[0], today) ? -1 : 0);
  for (let back = size.restDays ?? 70; back > 0; back -= 1) {
    const date = addDays(today, -back);
    if (!coversDate(posts[0], date)) continue;
    const usual = back % 7 === 3 ? ALL_REST : routine;
    const approval = monthOf(date) < approvedBefore && {
      approvedBy: approver.id,
      approverName: approver.displayName,
      approvedAt: Date.parse(approvedBefore),
    };
    add('restDays', {
      ...own,
      ...approval,
      date,
      vesselId: own.vesselIds[0],
      cells: hardPressed && back % 11 === 4 ? GUESTS_ABOARD : usual,
      updatedAt: now - back * DAY,
    });
  }
}

function addCertificate({ add, addFile, random, today }, table, fields, withCopy) {
  const id = random.id();
  const expiresOn = addDays(today, random.chance(0.1) ? random.int(-5, 28) : random.int(45, 700));
  const held = add(table, {
    ...fields,
    id,
    number: `${random.int(100, 999)}/${random.int(10_000, 99_999)}`,
    issuedOn: addDays(expiresOn, -730),
    expiresOn,
    remindDays: 30,
    filePath: withCopy ? filePath(table, id, random.id(), 'pdf') : undefined,
  });
  if (withCopy)
    addFile(held.filePath, textPdf(held.type, [`No. ${held.number}`, `Valid until ${expiresOn}`]));
}

function addTrip({ add, random, today }, own) {
  const [country, visaType] = random.pick(VISAS);
  const entryDate = addDays(today, random.int(-6, 14));
  add('visaTrips', { ...own, country, visaType, entryDate, exitDate: addDays(entryDate, random.int(4, 16)) });
}

export function addCrewRecords(sample) {
  const { records, random, size, accounts } = sample;
  for (const person of records.users.filter((user) => !isManager(user) && !isViewer(user))) {
    const own = { userId: person.id, vesselIds: listedOn(person) };
    const hasLogin = accounts.some(({ username }) => username === person.username);
    const approves = (user) =>
      isCaptain(person) ? isManager(user) : isCaptain(user) && user.vesselIds.includes(own.vesselIds[0]);
    addDetails(sample, person);
    addPortrait(sample, person, records.users.indexOf(person));
    addHours(sample, own, records.users.find(approves));
    for (const type of PERSONAL_TYPES.slice(0, size.certificatesEach ?? FIRST_HELD.length)) {
      addCertificate(sample, 'certificates', { ...own, type }, hasLogin);
    }
    if (hasLogin || random.chance(0.15)) addTrip(sample, own);
  }
  for (const { id: vesselId } of records.vessels) {
    for (const type of VESSEL_TYPES) addCertificate(sample, 'vesselCertificates', { vesselId, type }, true);
  }
}
