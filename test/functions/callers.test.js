import { randomUUID } from 'node:crypto';
import { beforeAll, expect, it } from 'vitest';
import { listFunctions } from '../../dev/backend/schedules.js';
import { COMMANDS } from '../../domain/commands/index.js';
import { approvedValuesOf } from '../../domain/commands/review.js';
import { filePath } from '../../domain/files.js';
import { onVessel } from '../../domain/tables/access.js';
import { askAuth, call, command } from '../support/calls.js';
import { createFleet } from '../support/fleet.js';
import { newAddress } from '../support/standins.js';

// Who gets their way with each function and command, written out from the specification.
const OFFICERS = ['manager', 'captain'];
const OFFICERS_AND_OWNER = [...OFFICERS, 'crew'];
const SAFETY = [...OFFICERS, 'safetyOfficer'];
const VIEWERS = ['accountant', 'yachtOwner'];
const ALL_ABOARD = [...OFFICERS_AND_OWNER, 'otherCrew', 'bookkeeper', 'safetyOfficer'];
const WHOLE_FLEET = [...OFFICERS, 'otherCaptain', ...ALL_ABOARD.slice(2), ...VIEWERS];

let fleet;
let callers;
let managersExport;

beforeAll(async () => {
  fleet = await createFleet({ also: ['bookkeeper', 'safetyOfficer', ...VIEWERS] });
  const stranger = await askAuth('signUp', { email: newAddress(), password: randomUUID() });
  callers = {
    ...Object.fromEntries(WHOLE_FLEET.map((key) => [key, fleet[key]])),
    deactivated: await fleet.addPerson({
      username: 'gone',
      displayName: 'Gone',
      role: 'manager',
      active: false,
    }),
    endedSession: await fleet.addPerson({ ...newName(), role: 'manager', signInsFrom: 2 ** 32 }),
    temporaryPassword: await fleet.addPerson({ ...newName(), role: 'manager', mustChangePassword: true }),
    outsider: (await createFleet({ empty: true })).manager,
    stranger: { idToken: stranger.idToken },
    signedOut: undefined,
  };
});

const newName = () => ({ username: randomUUID(), displayName: 'New Hand' });
const newHand = () => fleet.addPerson({ ...newName(), vessel: fleet.halcyon });
const onHalcyon = (fields) => ({ vesselId: fleet.halcyon.id, ...fields });
const newPath = (table, id = randomUUID()) => filePath(table, id, randomUUID(), 'jpg');

function crewExpense(fields) {
  const id = randomUUID();
  return fleet.put(
    'expenses',
    fleet.expense({ id, createdBy: fleet.crew.id, receiptPath: newPath('expenses', id), ...fields }),
  );
}
function documentFor(visibility) {
  const id = randomUUID();
  const access = { visibility, allowedUserIds: [fleet.crew.id] };
  return fleet.put(
    'documents',
    onHalcyon({ id, folder: 'Class', title: 'Survey', filePath: newPath('documents', id), ...access }),
  );
}
const restDay = (fields) =>
  fleet.put(
    'restDays',
    onHalcyon({ userId: fleet.crew.id, date: '2026-01-05', cells: '0'.repeat(48), ...fields }),
  );
const alert = () =>
  fleet.put('alerts', onHalcyon({ level: 'info', text: 'Wet paint', raisedBy: fleet.crew.id, raisedAt: 1 }));

const upload = async (caller, path) =>
  (await call(caller, 'signUploads', { files: [{ path, size: 1 }] })).results[0];
const readEntries = async (caller, where) =>
  (await call(caller, 'receive', { reads: [{ table: 'expenses', where }] })).results[0];
const download = (caller, path) => call(caller, 'signDownload', { path });
const startExport = (caller, request) =>
  call(caller, 'startExport', onHalcyon({ month: '2026-01', today: fleet.today, ...request }));
const createUser = (caller, role) =>
  call(
    caller,
    'createUser',
    onHalcyon({
      ...newName(),
      role,
      crewCanLogExpenses: false,
      password: randomUUID(),
      rank: 'Mate',
      startDate: fleet.today,
    }),
  );

const FUNCTIONS = [
  // These concern only the caller's own account, whichever fleet it is in.
  [
    'changePassword',
    [...WHOLE_FLEET, 'temporaryPassword', 'outsider'],
    async (caller) => {
      const reply = await call(caller, 'changePassword', { password: caller?.password ?? randomUUID() });
      if (caller.mustChangePassword) await fleet.change('users', caller.id, { mustChangePassword: true });
      return reply;
    },
  ],
  [
    'changeEmail',
    [...WHOLE_FLEET, 'outsider'],
    (caller) => call(caller, 'changeEmail', { email: newAddress() }),
  ],
  [
    'checkIn',
    [...WHOLE_FLEET, 'deactivated', 'temporaryPassword', 'outsider'],
    (caller) => call(caller, 'checkIn'),
  ],
  [
    'exportRecap',
    [...OFFICERS, 'bookkeeper', ...VIEWERS],
    (caller) => call(caller, 'exportRecap', onHalcyon({ month: '2026-01', today: fleet.today })),
  ],
  // An outsider reads in their own fleet, which has no such vessel.
  [
    'receive for a vessel’s entries',
    [...OFFICERS, ...VIEWERS, 'outsider'],
    (caller) => readEntries(caller, [onVessel(fleet.halcyon.id)]),
  ],
  [
    'receive for the whole fleet’s',
    ['manager', 'accountant', 'outsider'],
    (caller) => readEntries(caller, []),
  ],
  ['closeMonth', ['manager'], (caller) => call(caller, 'closeMonth', onHalcyon({ month: '2020-01' }))],
  [
    'reopenMonth',
    ['manager'],
    (caller) => call(caller, 'reopenMonth', onHalcyon({ month: '2020-01', reason: 'A slip' })),
  ],
  [
    'startExport for a report',
    [...OFFICERS, ...VIEWERS, 'outsider'],
    (caller) => startExport(caller, { kind: 'report', currency: 'EUR', withReceipts: false }),
  ],
  [
    'startExport for receipts',
    [...OFFICERS, 'bookkeeper', ...VIEWERS, 'outsider'],
    (caller) => startExport(caller, { kind: 'receipts', locale: 'en' }),
  ],
  [
    'startExport for the whole fleet',
    ['manager', 'outsider'],
    (caller) => startExport(caller, { kind: 'fleet' }),
  ],
  [
    'followExport',
    ['manager'],
    async (caller) =>
      call(caller, 'followExport', await (managersExport ??= startExport(fleet.manager, { kind: 'fleet' }))),
  ],
  ['refreshWeather', [...ALL_ABOARD, ...VIEWERS], (caller) => call(caller, 'refreshWeather', onHalcyon())],
  ['createUser for crew', OFFICERS, (caller) => createUser(caller, 'crew')],
  ['createUser for a captain', ['manager'], (caller) => createUser(caller, 'captain')],
  [
    'inviteUser',
    OFFICERS,
    async (caller) => call(caller, 'inviteUser', { userId: (await newHand()).id, email: newAddress() }),
  ],
  [
    'inviteUser for a captain',
    ['manager'],
    (caller) => call(caller, 'inviteUser', { userId: fleet.captain.id, email: newAddress() }),
  ],
  [
    'setTemporaryPassword',
    OFFICERS,
    async (caller) =>
      call(caller, 'setTemporaryPassword', { userId: (await newHand()).id, password: randomUUID() }),
  ],
  [
    'signDownload for a receipt',
    [...OFFICERS_AND_OWNER, 'bookkeeper', ...VIEWERS],
    async (caller) => download(caller, (await crewExpense()).receiptPath),
  ],
  [
    'signDownload for a receipt that has moved to another vessel',
    ['manager', 'otherCaptain', 'crew', 'accountant'],
    async (caller) => {
      const { id: expenseId, receiptPath } = await crewExpense();
      const fields = { vesselId: fleet.seaLark.id };
      await command(fleet.manager, 'correctExpense', { expenseId, correctionId: randomUUID(), fields });
      return download(caller, receiptPath);
    },
  ],
  [
    'signDownload for a deleted entry',
    ['manager'],
    async (caller) => download(caller, (await crewExpense({ deletedAt: 1 })).receiptPath),
  ],
  [
    'signDownload for a document for all',
    ALL_ABOARD,
    async (caller) => download(caller, (await documentFor('all')).filePath),
  ],
  [
    'signDownload for a listed document',
    OFFICERS_AND_OWNER,
    async (caller) => download(caller, (await documentFor('list')).filePath),
  ],
  [
    'signDownload for a managers’ document',
    ['manager'],
    async (caller) => download(caller, (await documentFor('managers')).filePath),
  ],
  // An outsider's path names a record yet to be made, under their own fleet's part of the bucket.
  [
    'signUploads for an expense',
    [...OFFICERS_AND_OWNER, 'outsider'],
    async (caller) => upload(caller, newPath('expenses', (await crewExpense()).id)),
  ],
  [
    'signUploads for a new expense',
    ['manager', 'captain', 'otherCaptain', 'crew', 'bookkeeper', 'outsider'],
    (caller) => upload(caller, newPath('expenses')),
  ],
  [
    'signUploads for a document',
    [...SAFETY, 'outsider'],
    async (caller) => upload(caller, newPath('documents', (await documentFor('all')).id)),
  ],
  [
    'signUploads for a portrait',
    OFFICERS_AND_OWNER,
    (caller) => upload(caller, newPath('users', fleet.crew.id)),
  ],
  [
    'uploadPiece for an expense',
    [...OFFICERS_AND_OWNER, 'outsider'],
    async (caller) =>
      call(caller, 'uploadPiece', {
        path: newPath('expenses', (await crewExpense()).id),
        size: 9,
        from: 0,
        base64: 'AAAA',
      }),
  ],
  [
    'removeFile',
    OFFICERS_AND_OWNER,
    (caller) => call(caller, 'removeFile', { path: newPath('users', fleet.crew.id) }),
  ],
];

const onExpense = (input, fields) => async () => ({ expenseId: (await crewExpense(fields)).id, ...input });

const safe = () =>
  fleet.put(
    'moneyAccounts',
    onHalcyon({ name: 'Safe', kind: 'cash', currency: 'EUR', openingCents: 0, openedOn: fleet.today }),
  );
const handover = async () =>
  fleet.put(
    'counts',
    onHalcyon({ accountId: (await safe()).id, toUserId: fleet.crew.id, createdBy: fleet.captain.id }),
  );
const charter = async (fields) => ({
  charterId: (await fleet.put('charters', onHalcyon({ guest: 'Smith', ...fields }))).id,
});

const chunk = (fields) => ({ id: randomUUID(), importId: 'i', fileName: 'year.csv', ...fields });
async function onLine(fields) {
  const { id: accountId } = await fleet.put('moneyAccounts', { ...(await safe()), holderId: fleet.crew.id });
  const line = onHalcyon({
    accountId,
    date: fleet.today,
    cents: -25_000,
    currency: 'EUR',
    description: 'FUEL',
    ...fields,
  });
  return { lineId: (await fleet.put('statementLines', line)).id, accountId };
}

const COMMAND_INPUTS = {
  save: [
    SAFETY,
    () => ({
      table: 'procedures',
      id: randomUUID(),
      fields: onHalcyon({ title: 'Bunkering', body: 'Plug up.' }),
    }),
  ],
  pay: [OFFICERS, onExpense({ paymentId: 'p', cents: 100, date: '2026-01-05' }, { ownPocket: true })],
  voidPayment: [OFFICERS, onExpense({ paymentId: 'p' }, { payments: { p: { cents: 100 } } })],
  recategorise: [OFFICERS, onExpense({ categoryId: 'deck' })],
  addPage: [
    OFFICERS,
    async () => {
      const { id } = await crewExpense();
      return { expenseId: id, path: newPath('expenses', id) };
    },
  ],
  correctExpense: [OFFICERS, () => onExpense({ correctionId: randomUUID(), fields: { cents: 1 } })()],
  deleteExpense: [OFFICERS, onExpense()],
  restoreExpense: [['manager'], onExpense({}, { deletedAt: Date.now() })],
  placeEntry: [OFFICERS, async () => onExpense({ accountId: (await safe()).id })()],
  deleteCashRecord: [OFFICERS, async () => ({ table: 'counts', id: (await handover()).id })],
  confirmHandover: [['crew'], async () => ({ countId: (await handover()).id })],
  settleCharter: [
    OFFICERS,
    async () => ({ ...(await charter()), date: fleet.today, rows: { money: [], lines: [] } }),
  ],
  undoSettlement: [OFFICERS, () => charter({ settledOn: fleet.today })],
  approveEntry: [['manager'], () => onExpense({ seen: approvedValuesOf(fleet.expense()) })()],
  withdrawApproval: [['manager'], onExpense({}, { approvedBy: 'someone' })],
  // An outsider notes it in their own fleet.
  noteImport: [['manager', 'outsider'], () => chunk({ table: 'expenses', items: [] })],
  undoImport: [['manager'], () => fleet.put('imports', chunk({ table: 'expenses', items: [] }))],
  importLines: [
    ['manager'],
    async () =>
      chunk({ statement: { accountId: (await safe()).id, from: fleet.today, to: fleet.today }, lines: [] }),
  ],
  // Of the two who were sent the line, only the one who made the entry from it.
  matchLine: [
    ['manager', 'crew'],
    async () => {
      const { lineId, accountId } = await onLine({ sentTo: [fleet.crew.id, fleet.captain.id] });
      const { id, cents, currency } = await crewExpense({ id: `line_${lineId}_1`, accountId });
      return { lineId, movements: [{ table: 'expenses', id, seen: { cents, currency }, cents: -cents }] };
    },
  ],
  unmatchLine: [['manager'], () => onLine({ matched: [], sentTo: [fleet.crew.id] })],
  askForReceipt: [['manager'], () => onLine()],
  approveHours: [SAFETY, async () => ({ userId: fleet.crew.id, days: [await restDay()] })],
  reopenHours: [
    SAFETY,
    async () => ({ userId: (await restDay({ approvedBy: 'someone' })).userId, month: '2026-01' }),
  ],
  recordClockChange: [OFFICERS, () => onHalcyon({ date: '2026-02-05', time: '02:00', minutes: 60 })],
  removeClockChange: [OFFICERS, () => onHalcyon({ date: '2026-02-05', time: '02:00', minutes: 60 })],
  movePerson: [
    ['manager'],
    async () => ({
      assignmentId: (await newHand()).assignment.id,
      spareId: 'spare',
      signOffOn: fleet.today,
      vesselId: fleet.seaLark.id,
      rank: 'Bosun',
      startDate: fleet.today,
    }),
  ],
  acknowledgeAlert: [ALL_ABOARD, async () => ({ alertId: (await alert()).id })],
  closeAlert: [OFFICERS, async () => ({ alertId: (await alert()).id })],
  reportPosition: [['captain'], () => onHalcyon({ lat: 43.5, lon: 7.1, at: Date.now() })],
  setDocumentAccess: [
    OFFICERS,
    async () => ({ documentId: (await documentFor('list')).id, grant: [fleet.otherCrew.id] }),
  ],
};

async function whoSucceeds(attempt) {
  const succeeded = [];
  for (const [key, caller] of Object.entries(callers)) {
    const { refused, error } = await attempt(caller).catch(({ status, message }) => {
      expect(['UNAUTHENTICATED', 'PERMISSION_DENIED', 'FAILED_PRECONDITION'], `${key}: ${message}`).toContain(
        status,
      );
      return { refused: message };
    });
    expect(error).toBeUndefined();
    if (!refused) succeeded.push(key);
  }
  return succeeded;
}

// These take no notice of who is signed in. A code or a token is the proof, and other files test those.
const OPEN = [
  'findFleet',
  'hasSessionEnded',
  'requestSetUp',
  'setUpFleet',
  'requestReset',
  'setPasswordByCode',
  'signInWithWorkAccount',
  'tellAddress',
];

it('has a row for every function that can be called', async () => {
  const covered = [...FUNCTIONS.map(([name]) => name.split(' ')[0]), ...OPEN, 'runCommands'];
  const callable = (await listFunctions()).filter(({ httpsTrigger }) => httpsTrigger);
  expect(new Set(callable.map(({ name }) => name))).toEqual(new Set(covered));
});

it.each(FUNCTIONS)('%s serves %j', async (_, expected, attempt) => {
  expect(await whoSucceeds(attempt)).toEqual(expected);
});

it('reportLostEdits tells only the readers of the caller’s own record', async () => {
  const lost = [fleet.manager, fleet.otherCaptain].map(({ id }) => ({
    userId: id,
    fields: { categoryId: 'deck' },
  }));
  const input = { table: 'expenses', id: (await crewExpense()).id, lost };
  for (const key of WHOLE_FLEET) await command(fleet[key], 'reportLostEdits', input);
  const notices = (await fleet.list('notifications')).filter(({ lostEdit }) => lostEdit?.id === input.id);
  expect(notices).toMatchObject([{ userId: fleet.manager.id }]);
});

it.each(Object.keys(COMMANDS).filter((name) => name !== 'reportLostEdits'))(
  'the command %s is for those with the right alone',
  async (name) => {
    const [expected, inputFor] = COMMAND_INPUTS[name];
    expect(await whoSucceeds(async (caller) => command(caller, name, await inputFor()))).toEqual(expected);
  },
);
