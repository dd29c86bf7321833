import { CALLERS, fileOf } from './world.js';

// Who may do what, written out from the specification. Callers who are not named are refused.
// Each record is Halcyon's and, where it is a person's, that of `crew`.
//
//   get, list       the record, by its id and by the query `where`
//   listAll         the collection with no filter
//   create, update, delete    straight to Firestore; deleting leaves a tombstone
//   byCommand       the same three through the server

const NOBODY = [];
const MANAGER = ['manager'];
const OWNER = ['crew'];
const OFFICERS = ['manager', 'captain'];
const OFFICERS_AND_OWNER = ['manager', 'captain', 'crew'];
const SAFETY = [...OFFICERS, 'safetyOfficer'];
const VIEWERS = ['accountant', 'yachtOwner'];
const OFFICE = ['manager', 'accountant'];
const ALL_ABOARD = [...OFFICERS_AND_OWNER, 'otherCrew', 'bookkeeper', 'safetyOfficer'];
const WHOLE_FLEET = [...OFFICERS, 'otherCaptain', ...ALL_ABOARD.slice(2), ...VIEWERS, 'joiner', 'leaver'];

const vesselId = 'halcyon';
const personal = { userId: 'crew', vesselIds: [vesselId] };
const ofVessel = [['vesselId', '==', vesselId]];
const FUEL = ['categoryId', '==', 'fuel'];
const ofPerson = [
  ['userId', '==', 'crew'],
  ['vesselIds', 'array-contains', vesselId],
];
const all = (callers) => ({ create: callers, update: callers, delete: callers });

const vesselRecord = (readers) => ({ where: ofVessel, get: readers, list: readers, listAll: MANAGER });
const personalRecord = {
  where: ofPerson,
  get: OFFICERS_AND_OWNER,
  list: OFFICERS_AND_OWNER,
  listAll: MANAGER,
};
const safetyRecord = {
  ...personalRecord,
  get: [...OFFICERS_AND_OWNER, 'safetyOfficer'],
  list: [...OFFICERS_AND_OWNER, 'safetyOfficer'],
};
const moneyRecord = (...readers) => ({
  ...vesselRecord([...OFFICERS, ...readers, ...VIEWERS]),
  listAll: OFFICE,
});
const byVesselId = { get: [...ALL_ABOARD, ...VIEWERS], list: OFFICE, listAll: OFFICE };
const serversOwn = (table, path) => ({ table, path, record: { id: 'x', userId: 'crew' } });

const document = (visibility, readers, writers) => ({
  table: 'documents',
  name: `documents for ${visibility}`,
  record: {
    id: 'd',
    vesselId,
    folder: 'Class',
    title: 'Survey',
    filePath: fileOf('documents', 'd'),
    visibility,
    allowedUserIds: ['crew'],
  },
  edit: { title: 'Report' },
  ...vesselRecord(readers),
  where: [...ofVessel, ['visibility', '==', visibility], ['allowedUserIds', 'array-contains', 'crew']],
  byCommand: all(writers),
});

const budget = (categoryId, ...readers) => ({
  table: 'budgets',
  name: `budgets for ${categoryId}`,
  record: {
    id: `halcyon_2026-01_${categoryId}_EUR`,
    vesselId,
    month: '2026-01',
    categoryId,
    baseCurrency: 'EUR',
    cents: 100,
  },
  edit: { cents: 200 },
  ...moneyRecord(...readers),
  where: [...ofVessel, ['categoryId', '==', categoryId]],
  byCommand: all(MANAGER),
});

const entry = (kind, createdBy, ...readers) => ({
  table: 'expenses',
  name: `${kind}s`,
  record: {
    id: 'e',
    vesselId,
    kind,
    categoryId: 'fuel',
    cents: 100,
    currency: 'EUR',
    date: '2026-01-05',
    createdBy,
  },
  edit: { cents: 200 },
  ...moneyRecord(...readers),
  where: [...ofVessel, ['createdBy', '==', createdBy], ['kind', '==', kind], FUEL],
});

/** An entry of a captain who has left, with more `fields`, and the filter that finds it by those. */
const formerCaptains = (name, kind, fields, filter, ...readers) => ({
  ...entry(kind, 'otherCaptain', ...readers),
  name,
  record: { ...entry(kind, 'otherCaptain').record, ...fields },
  where: [...ofVessel, ['kind', '==', kind], ...(fields.categoryId ? [] : [FUEL]), filter],
});

const euros = { cents: 100, currency: 'EUR' };

const transfer = (name, ends, ...readers) => ({
  table: 'transfers',
  name,
  record: {
    id: 't',
    vesselId,
    ...ends,
    sent: euros,
    received: euros,
    date: '2026-01-15',
    movedAt: 1,
    createdBy: 'captain',
  },
  edit: { note: 'For stores' },
  ...moneyRecord(...readers),
  where: [...ofVessel, ...Object.entries(ends).map(([field, value]) => [field, '==', value])],
  ...all(['captain']),
});

const account = (id, ...readers) => ({
  table: 'moneyAccounts',
  name: `the money account \`${id}\``,
  record: { id, vesselId, name: id, kind: 'cash', currency: 'EUR', openingCents: 0, openedOn: '2026-01-01' },
  edit: { name: 'Renamed' },
  ...moneyRecord(),
  get: moneyRecord(...readers).get,
  byCommand: { create: OFFICERS, update: OFFICERS },
});

const count = (name, fields, ...readers) => ({
  table: 'counts',
  name,
  record: { id: 'c', vesselId, accountName: 'Cash', ...euros, date: '2026-01-15', countedAt: 1, ...fields },
  edit: { cents: 200 },
  ...moneyRecord(...readers),
  where: [...ofVessel, ...Object.entries(fields).map(([field, value]) => [field, '==', value])],
  create: [fields.createdBy],
  delete: [fields.createdBy],
});

const comment = (name, fields, ...readers) => ({
  table: 'comments',
  name,
  record: {
    id: 'q',
    vesselId,
    expenseId: 'asked',
    userId: 'crew',
    onWage: false,
    kind: 'question',
    text: 'Why?',
    createdAt: 1,
    ...fields,
  },
  edit: { text: 'How?' },
  ...moneyRecord(...readers),
  where: [...ofVessel, ['userId', '==', 'crew'], ['onWage', '==', Boolean(fields.onWage)]],
  create: [fields.createdBy],
});

export const EXPECTED = [
  {
    table: 'users',
    record: CALLERS.crew,
    edit: { displayName: 'Renamed' },
    where: [
      ['orgId', '==', 'fleet'],
      ['vesselIds', 'array-contains', vesselId],
    ],
    get: ALL_ABOARD,
    list: ALL_ABOARD,
    listAll: NOBODY,
    byCommand: { update: OFFICERS },
  },
  {
    table: 'users',
    name: 'users who are joining or have left',
    record: { ...CALLERS.crew, id: 'hand', username: 'hand', vesselIds: [], alsoListedOn: [vesselId] },
    edit: { displayName: 'Renamed' },
    where: [
      ['orgId', '==', 'fleet'],
      ['alsoListedOn', 'array-contains', vesselId],
    ],
    get: SAFETY,
    list: SAFETY,
    byCommand: { update: OFFICERS },
  },
  {
    table: 'organisations',
    record: { id: 'fleet', name: 'Fleet', baseCurrency: 'EUR' },
    edit: { baseCurrency: 'USD' },
    get: WHOLE_FLEET,
    byCommand: { update: MANAGER },
  },
  {
    table: 'vessels',
    record: { id: vesselId, name: 'Halcyon', type: 'ship', status: 'in_port' },
    edit: { status: 'underway' },
    ...byVesselId,
    byCommand: { create: MANAGER, update: OFFICERS },
  },
  {
    table: 'weather',
    record: { id: vesselId, windKn: 12 },
    ...byVesselId,
  },
  { table: 'rosters', record: { id: vesselId, people: {} }, ...byVesselId },
  {
    table: 'categories',
    record: { id: 'fuel', name: 'Fuel', archived: false },
    edit: { archived: true },
    get: WHOLE_FLEET,
    list: WHOLE_FLEET,
    listAll: WHOLE_FLEET,
    byCommand: { create: MANAGER, update: MANAGER },
  },
  {
    table: 'fxRates',
    record: { id: '2026-01_USD_EUR', month: '2026-01', currency: 'USD', baseCurrency: 'EUR', toBase: 0.92 },
    edit: { toBase: 0.93 },
    get: WHOLE_FLEET,
    list: WHOLE_FLEET,
    listAll: WHOLE_FLEET,
    byCommand: all(MANAGER),
  },
  budget('fuel', 'bookkeeper'),
  budget('crew-wages'),
  { ...entry('expense', 'crew', 'crew', 'bookkeeper'), ...all(OWNER) },
  { ...entry('invoice', 'bookkeeper', 'bookkeeper'), ...all(['bookkeeper']) },
  {
    ...entry('expense', 'otherCaptain', 'crew', 'bookkeeper'),
    name: 'corrections of an entry that `crew` logged',
    record: { ...entry('expense', 'otherCaptain').record, loggedBy: 'crew', replaces: 'old' },
    where: [...ofVessel, ['loggedBy', '==', 'crew'], ['kind', '==', 'expense'], FUEL],
  },
  // Not even one that they logged while they were a captain.
  entry('wage', 'bookkeeper'),
  formerCaptains('expenses under Crew wages', 'expense', { categoryId: 'crew-wages' }, [
    'categoryId',
    '==',
    'crew-wages',
  ]),
  formerCaptains(
    'expenses from the float',
    'expense',
    { accountId: 'float' },
    ['accountId', '==', 'float'],
    'crew',
    'bookkeeper',
  ),
  formerCaptains(
    'expenses from the safe',
    'expense',
    { accountId: 'safe' },
    ['accountId', '==', 'safe'],
    'bookkeeper',
  ),
  formerCaptains(
    'bills paid from the float',
    'invoice',
    { paidFrom: ['float'] },
    ['paidFrom', 'array-contains', 'float'],
    'crew',
    'bookkeeper',
  ),
  formerCaptains('wages paid from the float', 'wage', { paidFrom: ['float'] }, [
    'paidFrom',
    'array-contains',
    'float',
  ]),
  account('float', 'crew'),
  account('safe'),
  transfer('advances to the float', { kind: 'advance', fromAccountId: 'safe', toAccountId: 'float' }, 'crew'),
  transfer('returns from the float', { kind: 'return', fromAccountId: 'float', toAccountId: 'safe' }, 'crew'),
  transfer('money from the owner', { kind: 'moneyIn', toAccountId: 'safe' }),
  transfer('money from a charterer', { kind: 'moneyIn', toAccountId: 'safe', charterId: 'c' }, 'bookkeeper'),
  count('counts of the float', { accountId: 'float', createdBy: 'crew' }, 'crew'),
  count('counts of the safe', { accountId: 'safe', createdBy: 'captain' }),
  count(
    'handovers of the safe',
    { accountId: 'safe', toUserId: 'otherCrew', createdBy: 'captain' },
    'otherCrew',
  ),
  {
    table: 'charters',
    record: {
      id: 'c',
      vesselId,
      guest: 'Smith',
      startDate: '2026-01-05',
      endDate: '2026-01-12',
      currency: 'EUR',
    },
    edit: { guest: 'Smyth' },
    // Here everyone aboard may log expenses.
    ...moneyRecord(...ALL_ABOARD.slice(2)),
    byCommand: { create: OFFICERS, update: OFFICERS },
  },
  { table: 'settlements', record: { id: 'c', vesselId, date: '2026-01-12' }, ...moneyRecord('bookkeeper') },
  { table: 'closes', record: { id: 'halcyon_2026-01', vesselId, month: '2026-01' }, ...moneyRecord() },
  {
    table: 'remarks',
    record: { id: 'halcyon_2026-01', vesselId, month: '2026-01', text: 'Quiet' },
    edit: { text: 'Busy' },
    ...vesselRecord(MANAGER),
    byCommand: { create: MANAGER, update: MANAGER },
  },
  { table: 'lastHeard', record: { id: vesselId, vesselId, people: {} }, ...vesselRecord(OFFICERS) },
  { table: 'imports', record: { id: 'i', by: 'manager' }, get: OFFICE, list: OFFICE, listAll: OFFICE },
  ...[[], ['crew'], ['captain']].map((sentTo) => ({
    table: 'statementLines',
    name: `statement lines sent to ${sentTo[0] ?? 'nobody'}`,
    record: { id: 'l', vesselId, accountId: 'float', ...(sentTo.length > 0 && { sentTo }) },
    where: [...ofVessel, ['accountId', '==', 'float']],
    get: ['manager', ...sentTo, 'accountant'],
    list: OFFICE,
    listAll: OFFICE,
  })),
  comment('a manager’s questions', { createdBy: 'manager' }, 'crew'),
  comment('a viewer’s questions', { createdBy: 'yachtOwner' }, 'crew'),
  comment('questions on a wage', { createdBy: 'accountant', onWage: true }),
  { table: 'history', record: { id: 'h', vesselId, by: 'crew' }, ...moneyRecord() },
  {
    table: 'assignments',
    record: { id: 'a', userId: 'crew', vesselId, rank: 'Chef', startDate: '2026-01-01' },
    edit: { rank: 'Bosun' },
    ...vesselRecord([...OFFICERS_AND_OWNER, 'safetyOfficer']),
    where: [...ofVessel, ['userId', '==', 'crew']],
    byCommand: all(OFFICERS),
  },
  {
    table: 'personalDetails',
    record: { id: 'crew', ...personal, nationality: 'Polish' },
    edit: { documentNumber: 'EA123' },
    ...personalRecord,
    byCommand: { create: OFFICERS_AND_OWNER, update: OFFICERS_AND_OWNER },
  },
  { table: 'accessLog', record: { id: 'l', userId: 'crew' }, get: MANAGER, list: MANAGER, listAll: MANAGER },
  ...[
    ['a vessel', vesselId, [...ALL_ABOARD, ...VIEWERS]],
    ['a person', 'crew', ['manager', 'crew', 'accountant']],
    ['everyone', 'everyone', WHOLE_FLEET],
  ].map(([whom, audience, readers]) => ({
    name: `pulses for ${whom}`,
    table: 'pulses',
    record: { id: `expenses_${audience}`, table: 'expenses', audience },
    where: [['audience', 'in', [audience]]],
    get: readers,
    list: readers,
    listAll: OFFICE,
  })),
  { table: 'checkIns', record: { id: 'crew', at: 1 }, get: OWNER },
  {
    table: 'restDays',
    record: { id: 'crew_2026-01-05', ...personal, vesselId, date: '2026-01-05', cells: '0'.repeat(48) },
    edit: { cells: '1'.repeat(48) },
    ...safetyRecord,
    create: OWNER,
    update: OWNER,
    delete: OWNER,
  },
  {
    table: 'certificates',
    record: { id: 'c', ...personal, type: 'ENG1', issuedOn: '2026-01-05', remindDays: 30 },
    edit: { expiresOn: '2028-02-29' },
    ...safetyRecord,
    ...all(OWNER),
  },
  {
    table: 'vesselCertificates',
    record: { id: 'c', vesselId, type: 'Class', issuedOn: '2026-01-05', remindDays: 30 },
    edit: { remindDays: 60 },
    ...vesselRecord(OFFICERS),
    byCommand: all(OFFICERS),
  },
  {
    table: 'visaTrips',
    record: {
      id: 't',
      ...personal,
      country: 'Spain',
      visaType: 'Schengen',
      entryDate: '2026-01-05',
      exitDate: '2026-01-09',
    },
    edit: { exitDate: '2026-01-31' },
    ...personalRecord,
    ...all(OWNER),
  },
  document('all', ALL_ABOARD, SAFETY),
  document('list', OFFICERS_AND_OWNER, OFFICERS),
  document('managers', MANAGER, MANAGER),
  {
    table: 'riskAssessments',
    record: {
      id: 'r',
      vesselId,
      task: 'Aloft',
      hazards: 'Fall',
      likelihood: 2,
      severity: 4,
      reviewDate: '2027-01-05',
    },
    edit: { likelihood: 3 },
    ...vesselRecord(ALL_ABOARD),
    byCommand: all(SAFETY),
  },
  {
    table: 'procedures',
    record: { id: 'p', vesselId, title: 'Bunkering', body: 'Plug the scuppers.', attachments: [] },
    edit: { title: 'Fuelling' },
    ...vesselRecord(ALL_ABOARD),
    byCommand: all(SAFETY),
  },
  {
    table: 'alerts',
    record: { id: 'a', vesselId, level: 'critical', text: 'Fire', raisedBy: 'crew', raisedAt: 1 },
    edit: { level: 'info' },
    ...vesselRecord(ALL_ABOARD),
    create: OWNER,
  },
  {
    table: 'presence',
    record: { id: 'crew_halcyon', userId: 'crew', vesselId, state: 'aboard', changedAt: 1 },
    edit: { state: 'ashore' },
    ...vesselRecord(ALL_ABOARD),
    create: OWNER,
    update: OWNER,
  },
  {
    table: 'notifications',
    record: { id: 'n', userId: 'crew', title: 'Fire' },
    edit: { readAt: 1 },
    where: [['userId', '==', 'crew']],
    get: OWNER,
    list: OWNER,
    update: OWNER,
    delete: OWNER,
  },
  {
    table: 'devices',
    record: { id: 'crew_phone', userId: 'crew', sequence: 1, changeIds: 'a b' },
    edit: { sequence: 2 },
    get: OWNER,
    create: OWNER,
    update: OWNER,
  },
  serversOwn('commands'),
  serversOwn('closeSettings'),
  serversOwn('codes', 'codes'),
  serversOwn('exports', 'exports'),
  serversOwn('rateLimits', 'rateLimits'),
  serversOwn('setUps', 'setUps'),
  serversOwn('temporaryPasswords', 'temporaryPasswords'),
  serversOwn('uploads', 'uploads'),
  serversOwn('workAccounts', 'workAccounts'),
];
