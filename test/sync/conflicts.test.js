import { beforeEach, describe, expect, test } from 'vitest';
import { MINUTE } from '../../domain/dates.js';
import { syncActions } from '../../src/services/sync.js';
import { pickedPhoto } from '../fakes/memoryDevice.js';
import { createMemoryFleet } from '../fakes/memoryFleet.js';
import { boardAs, expense, pass, runInFakeTime, whileOffline } from './harness.js';

runInFakeTime();

const PLAN = {
  id: 'plan',
  vesselId: 'halcyon',
  folder: 'Plans',
  title: 'Fire plan',
  filePath: `documents/plan/${crypto.randomUUID()}.pdf`,
  visibility: 'all',
  allowedUserIds: ['chef'],
};

let server;
let phone;
let laptop;
let manager;
beforeEach(async () => {
  server = createMemoryFleet();
  const put = (table, record) => server.put(table, { ...record, updatedAt: Date.now() - MINUTE });
  put('expenses', expense({ id: 'a', cents: 10_000, createdBy: 'captain' }));
  put('documents', PLAN);
  put('procedures', { id: 'fire', vesselId: 'halcyon', title: 'Fire', body: 'Muster', attachments: [] });
  const trip = { country: 'Spain', visaType: 'C', entryDate: '2027-02-10', exitDate: '2027-02-20' };
  put('visaTrips', { ...trip, id: 'trip', userId: 'captain', vesselIds: ['halcyon'] });
  phone = await boardAs(server, 'captain');
  laptop = await boardAs(server, 'captain');
  manager = await boardAs(server, 'manager');
});

const saving = (table, id, fields) => (app) => app.runtime.save(table, { id, ...fields });
const editing = (fields) => saving('expenses', 'a', fields);
const recategorising = (categoryId) => (app) =>
  app.runtime.command('recategorise', { expenseId: 'a', categoryId });
const told = (app) => app.notices().flatMap(syncActions(app.runtime).compare);

function expectEverywhere(table, id, values) {
  expect(server.get(table, id)).toMatchObject(values);
  for (const app of [phone, laptop, manager])
    expect([app.runtime.get(table, id), app.badge()]).toEqual([server.get(table, id), 'Up to date']);
}

describe.each(['earlier', 'later'])('when the %s of two changes arrives first', (first) => {
  /** Each of `[app, action]` acts in turn with no link. */
  async function cross(...turns) {
    const apps = [...new Set(turns.map(([app]) => app))];
    for (const { device } of apps) device.connect('down');
    for (const [app, action] of turns) {
      await pass(MINUTE);
      await action(app);
    }
    for (const { device } of first === 'earlier' ? apps : apps.reverse()) {
      device.connect('up');
      await pass();
    }
  }

  test('the later amount shows everywhere, and editing the note does not bring the other back', async () => {
    await cross([phone, editing({ cents: 11_000 })], [laptop, editing({ cents: 12_000 })]);
    expectEverywhere('expenses', 'a', { cents: 12_000 });
    await editing({ note: 'Tender' })(phone);
    await pass();
    expectEverywhere('expenses', 'a', { cents: 12_000, note: 'Tender' });
    expect(told(phone)).toEqual([{ label: 'Amount', mine: '€110.00', theirs: '€120.00' }]);
    expect(told(manager)).toEqual([]);
  });

  test('a note added while still offline does not make the amount any later', async () => {
    await cross(
      [phone, editing({ cents: 11_000 })],
      [laptop, editing({ cents: 12_000 })],
      [phone, editing({ note: 'Tender' })],
    );
    expectEverywhere('expenses', 'a', { cents: 12_000, note: 'Tender' });
  });

  test('an amount stays with its currency, and the loser can put theirs back', async () => {
    await cross([phone, editing({ currency: 'GBP' })], [laptop, editing({ cents: 58_500 })]);
    expectEverywhere('expenses', 'a', { cents: 58_500, currency: 'EUR' });
    expect(told(phone)[0]).toEqual({ label: 'Amount', mine: '£100.00', theirs: '€585.00' });
    await syncActions(phone.runtime).putBack(phone.notices()[0]);
    await pass();
    expectEverywhere('expenses', 'a', { cents: 10_000, currency: 'GBP' });
    expect(told(laptop)).toEqual([]);
  });

  test('a trip keeps both dates of one edit', async () => {
    await cross(
      [phone, saving('visaTrips', 'trip', { entryDate: '2027-02-18', note: 'Yard' })],
      [laptop, saving('visaTrips', 'trip', { exitDate: '2027-02-12' })],
    );
    expectEverywhere('visaTrips', 'trip', { entryDate: '2027-02-10', exitDate: '2027-02-12', note: 'Yard' });
  });

  test.each([
    ['expenses', 'a', { cents: 12_000 }, { categoryId: 'deck' }],
    ['users', 'chef', { active: false }, { displayName: 'Chiara Conte' }],
    ['documents', 'plan', { visibility: 'list' }, { folder: 'Safety' }],
    ['vessels', 'halcyon', { status: 'at_anchor' }, { callSign: 'ZGAB7' }],
  ])('changes to different things in %s both hold', async (table, id, mine, theirs) => {
    const other = table === 'expenses' ? recategorising('deck') : saving(table, id, theirs);
    await cross([phone, saving(table, id, mine)], [manager, other]);
    expectEverywhere(table, id, { ...mine, ...theirs });
    expect(server.all('notifications')).toEqual([]);
  });

  test('a command that loses is told as an owner is', async () => {
    const status = (value) => saving('vessels', 'halcyon', { status: value });
    await cross([phone, status('at_anchor')], [manager, status('in_yard')]);
    expectEverywhere('vessels', 'halcyon', { status: 'in_yard' });
    expect(told(laptop)).toEqual([{ label: 'Status', mine: 'At anchor', theirs: 'In yard' }]);
  });

  test('a manager whose category loses to the author’s is told, and can put it back', async () => {
    await cross([manager, recategorising('deck')], [phone, editing({ categoryId: 'berthing' })]);
    expect(told(manager)).toEqual([{ label: 'Category', mine: 'Deck', theirs: 'Berthing' }]);
    await syncActions(manager.runtime).putBack(manager.notices()[0]);
    await pass();
    expectEverywhere('expenses', 'a', { categoryId: 'deck' });
  });

  test('two people’s attachments both hold', async () => {
    const paths = [];
    async function attach({ runtime }) {
      paths.push(await runtime.attach('procedures', 'fire', pickedPhoto()));
      await runtime.save('procedures', { id: 'fire', attachments: paths.slice(-1) });
    }
    await cross([phone, attach], [manager, attach]);
    expectEverywhere('procedures', 'fire', { attachments: expect.arrayContaining(paths) });
  });

  test('adding one person to a list does not restore another who was taken off it', async () => {
    const allow = (allowedUserIds) => saving('documents', 'plan', { allowedUserIds });
    await cross([phone, allow([])], [manager, allow(['chef', 'deckhand'])]);
    expectEverywhere('documents', 'plan', { allowedUserIds: ['deckhand'] });
  });

  test('the same day of hours entered twice keeps the later, and says so', async () => {
    const work = (hours) => (app) =>
      app.runtime.save('restDays', {
        vesselId: 'halcyon',
        date: '2027-01-14',
        cells: '11'.repeat(hours).padEnd(48, '0'),
      });
    await cross([phone, work(8)], [laptop, work(10)]);
    expect(told(phone)).toEqual([{ label: 'Work', mine: '8 h', theirs: '10 h' }]);
  });

  test('the same value from both is no conflict', async () => {
    await cross([phone, editing({ cents: 100 })], [laptop, editing({ cents: 100 })]);
    expectEverywhere('expenses', 'a', { cents: 100 });
    expect(server.all('notifications')).toEqual([]);
  });

  test('a receipt that lost can be put back from another device', async () => {
    const paths = [];
    async function attach(app) {
      paths.push(await app.runtime.attach('expenses', 'a', pickedPhoto()));
      await editing({ receiptPath: paths.at(-1) })(app);
    }
    await cross([phone, attach], [laptop, attach]);
    await syncActions(laptop.runtime).putBack(laptop.notices()[0]);
    await pass();
    expectEverywhere('expenses', 'a', { receiptPath: paths[0] });
    expect(server.bucket.has(paths[0])).toBe(true);
  });
});

test('the loser is told after signing out and in, though the winner has edited again', async () => {
  const status = (value) => saving('vessels', 'halcyon', { status: value });
  await whileOffline(manager, async () => {
    await status('at_anchor')(phone);
    await pass();
    await phone.signOut();
    await status('in_yard')(manager);
  });
  await status('laid_up')(manager);
  await pass();
  await phone.signIn('captain');
  await pass();
  expect(told(phone)).toEqual([{ label: 'Status', mine: 'At anchor', theirs: 'Laid up' }]);
  await syncActions(phone.runtime).dismiss(phone.notices()[0]);
  await pass();
  expect([told(phone), told(laptop)]).toEqual([[], []]);
});

test('a form that was open while another device saved tells of what it replaces', async () => {
  const opened = phone.runtime.get('expenses', 'a');
  await editing({ currency: 'GBP' })(laptop);
  await pass();
  await phone.runtime.save('expenses', { ...opened, cents: 58_500 }, opened);
  await pass();
  expectEverywhere('expenses', 'a', { cents: 58_500, currency: 'EUR' });
  expect(told(laptop)[0].mine).toBe('£100.00');
});

test('nobody has lost when each edit is made on the one before', async () => {
  for (const [index, app] of [phone, phone, laptop, phone].entries()) {
    await editing({ cents: index + 1 })(app);
    await pass();
  }
  expect(server.all('notifications')).toEqual([]);
});

test('a deletion loses to a later edit, and can be made again', async () => {
  await whileOffline(phone, async () => {
    await phone.runtime.remove('expenses', 'a');
    await pass();
    await editing({ cents: 200 })(laptop);
    await pass();
  });
  expect(told(phone)).toEqual([{ label: 'Deleted', mine: 'Yes', theirs: 'No' }]);
  await syncActions(phone.runtime).putBack(phone.notices()[0]);
  await pass();
  expectEverywhere('expenses', 'a', { cents: 200, deletedAt: expect.any(Number) });
});

describe('a change that takes access away', () => {
  const stallUploads = ({ link }) => (link.intercept = (name) => name === 'upload' && 'silent');
  const attach = ({ runtime }, table, id) => runtime.attach(table, id, pickedPhoto());

  test('is part of a document that has not been sent yet', async () => {
    await whileOffline(phone, async () => {
      await saving('documents', 'new', {
        ...PLAN,
        id: 'new',
        filePath: await attach(phone, 'documents', 'new'),
      })(phone);
      await saving('documents', 'new', { visibility: 'list', allowedUserIds: [] })(phone);
    });
    expect(server.applied).toMatchObject([{ fields: { visibility: 'list', allowedUserIds: [] } }]);
  });

  test('does not wait for a document’s new file, while one that gives access does', async () => {
    stallUploads(phone);
    await saving('documents', 'plan', { filePath: await attach(phone, 'documents', 'plan') })(phone);
    await saving('documents', 'plan', { allowedUserIds: ['chef', 'deckhand'] })(phone);
    await saving('documents', 'plan', { visibility: 'list', allowedUserIds: ['deckhand'] })(phone);
    await pass();
    expect(server.get('documents', 'plan')).toMatchObject({
      ...PLAN,
      visibility: 'list',
      allowedUserIds: [],
    });
    phone.link.intercept = undefined;
    await pass(5 * MINUTE);
    expectEverywhere('documents', 'plan', {
      filePath: expect.stringMatching(/jpg$/),
      allowedUserIds: ['deckhand'],
    });
    expect(told(phone)).toEqual([]);
  });

  test('does not wait for a file if it deletes the document', async () => {
    stallUploads(phone);
    await saving('documents', 'plan', { filePath: await attach(phone, 'documents', 'plan') })(phone);
    await phone.runtime.remove('documents', 'plan');
    await pass();
    expectEverywhere('documents', 'plan', { deletedAt: expect.any(Number) });
  });

  test('does not wait for the person’s new photo', async () => {
    stallUploads(phone);
    await saving('users', 'chef', {
      photoPath: await attach(phone, 'users', 'chef'),
      crewCanLogExpenses: false,
    })(phone);
    await editing({ note: 'Tender' })(phone);
    await saving('users', 'chef', { active: false })(phone);
    await pass();
    expect(server.get('users', 'chef')).toMatchObject({ active: false, crewCanLogExpenses: false });
    expect(phone.runtime.changes()).toHaveLength(1);
  });
});
