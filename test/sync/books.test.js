import { describe, expect, test } from 'vitest';
import { awaitsConfirmation } from '../../domain/cash/accounts.js';
import { accountsById, balanceOf, writeOffFor } from '../../domain/cash/balances.js';
import { movementsIn } from '../../domain/cash/movements.js';
import { changesSince, rowsOf } from '../../domain/charters/account.js';
import { asCounted } from '../../domain/closing/months.js';
import { threadsOf } from '../../domain/closing/queries.js';
import { MINUTE } from '../../domain/dates.js';
import { debtsOf } from '../../domain/finance/debts.js';
import { rateBook } from '../../domain/finance/rates.js';
import { spendingOf } from '../../domain/finance/totals.js';
import { createMemoryFleet } from '../fakes/memoryFleet.js';
import { boardAs, expense, pass, runInFakeTime, whileOffline } from './harness.js';

runInFakeTime();

const vesselId = 'halcyon';
const rates = rateBook([], 'EUR');
const account = (id, fields) => ({
  id,
  vesselId,
  name: id,
  kind: 'cash',
  currency: 'EUR',
  openingCents: 100_000,
  openedOn: '2024-01-01',
  ...fields,
});
const euros = (cents) => ({ cents, currency: 'EUR' });
const moved = (cents) => ({ sent: euros(cents), received: euros(cents), date: '2027-01-15', movedAt: 1 });
const count = (fields) => ({
  vesselId,
  accountId: 'float',
  accountName: 'Float',
  ...euros(90_000),
  date: '2027-01-15',
  countedAt: 1,
  ...fields,
});

function balancesOn({ runtime }) {
  const accounts = accountsById(runtime.all('moneyAccounts'));
  const groups = ['expenses', 'transfers'].flatMap(runtime.groups);
  return Object.fromEntries(
    [...accounts.values()].map((each) => [
      each.id,
      balanceOf(each, movementsIn(groups, each, accounts, rates)).cents,
    ]),
  );
}
const spentOn = ({ runtime }, month) =>
  spendingOf(
    asCounted(runtime.groups('expenses'), runtime.get('organisations', 'fleet').closed),
    rates,
  ).byMonth.get(month)?.converted ?? 0;
const titlesOn = ({ runtime }) => runtime.all('notifications').map(({ title }) => title);

async function aboard(...usernames) {
  const server = createMemoryFleet();
  const apps = [];
  for (const username of ['captain', ...usernames]) apps.push(await boardAs(server, username));
  await apps[0].runtime.save('moneyAccounts', account('safe'));
  await apps[0].runtime.save('moneyAccounts', account('float', { holderId: 'chef' }));
  await pass();
  return [server, ...apps];
}

describe('a holder', () => {
  test('gets all that touches their account and nothing else, and loses what leaves it', async () => {
    const [server, captain, chef] = await aboard('chef');
    const { save, command } = captain.runtime;
    await whileOffline(captain, async () => {
      await save('transfers', {
        vesselId,
        kind: 'advance',
        fromAccountId: 'safe',
        toAccountId: 'float',
        ...moved(80_000),
      });
      await save('expenses', expense({ id: 'fish', accountId: 'float' }));
      await save('expenses', expense({ id: 'rope', accountId: 'safe', cents: 1000 }));
      await save('expenses', expense({ id: 'bill', kind: 'invoice' }));
      await command('pay', {
        expenseId: 'bill',
        paymentId: 'p',
        cents: 5000,
        date: '2027-01-15',
        accountId: 'float',
      });
    });
    expect([balancesOn(captain), balancesOn(chef)]).toEqual([
      { safe: 19_000, float: 150_000 },
      { float: 150_000 },
    ]);
    expect([spentOn(captain, '2027-01'), chef.runtime.get('expenses', 'rope')]).toEqual([51_000, undefined]);

    await save('expenses', { id: 'fish', accountId: 'safe' });
    await pass();
    expect([balancesOn(chef), chef.runtime.get('expenses', 'fish')]).toEqual([{ float: 175_000 }, undefined]);

    server.put('users', { id: 'chef', vesselIds: [] });
    await pass();
    expect(['moneyAccounts', 'transfers', 'expenses'].flatMap(chef.runtime.all)).toEqual([]);
  });

  test('who is crew never has an account that pays wages', async () => {
    const [, { runtime }] = await aboard();
    await runtime.save('expenses', expense({ id: 'wage', kind: 'wage' }));
    const payFrom = (accountId) =>
      runtime.command('pay', { expenseId: 'wage', paymentId: 'p', cents: 1, date: '2027-01-15', accountId });
    await expect(payFrom('float')).rejects.toThrow('an account that crew hold');
    await payFrom('safe');
    await expect(runtime.save('moneyAccounts', { id: 'safe', holderId: 'chef' })).rejects.toThrow(
      'crew cannot hold it',
    );
  });

  test('hands over once the next has confirmed, and can still send what they spent before', async () => {
    const [server, captain, chef, chefsTablet, deckhand] = await aboard('chef', 'chef', 'deckhand');
    await whileOffline(chefsTablet, async () => {
      await chefsTablet.runtime.save('expenses', expense({ accountId: 'float', cents: 10_000 }));
      await chef.runtime.save('counts', count({ id: 'first', fromUserId: 'chef', toUserId: 'deckhand' }));
      await chef.runtime.save('counts', count({ id: 'second', fromUserId: 'chef', toUserId: 'captain' }));
      await pass();
      expect([balancesOn(deckhand), titlesOn(deckhand)]).toEqual([
        {},
        ['Chiara Conti is handing Float over to you'],
      ]);
      await whileOffline(deckhand, () => deckhand.runtime.command('confirmHandover', { countId: 'first' }));
    });
    expect([chef, chefsTablet, deckhand].map(balancesOn)).toEqual([{}, {}, { float: 90_000 }]);
    expect([server.get('moneyAccounts', 'float').holderId, chefsTablet.badge()]).toEqual([
      'deckhand',
      'Up to date',
    ]);
    // The other handover has lapsed, and stays so when the account is the chef's again.
    await captain.runtime.save('moneyAccounts', { id: 'float', holderId: 'chef' });
    expect(captain.runtime.all('counts').filter(awaitsConfirmation)).toEqual([]);
    await expect(captain.runtime.command('confirmHandover', { countId: 'second' })).rejects.toThrow(
      'changed hands',
    );
  });
});

test('a difference that two people write off makes one entry', async () => {
  const [server, captain, manager] = await aboard('manager');
  const { id, values } = writeOffFor(count({ id: 'c' }), { difference: -1500 }, () => false);
  await whileOffline(captain, async () => {
    for (const { runtime } of [captain, manager]) await runtime.save('expenses', expense({ id, ...values }));
    await pass();
  });
  expect([server.all('expenses').length, captain.failures()[0].failure.message]).toEqual([
    1,
    expect.stringMatching(/written this off/),
  ]);
  expect(balancesOn(captain).float).toBe(98_500);
});

test('a new device has the balance and the debt of entries 30 months old, and after a close needs only what came later', async () => {
  const [server, captain] = await aboard();
  const old = (id, fields) =>
    expense({ id, date: '2024-07-15', createdBy: 'captain', updatedAt: 1, ...fields });
  const payments = { p: { cents: 5000, date: '2024-08-01', accountId: 'safe' } };
  server.put(
    'expenses',
    [
      old('till', { accountId: 'safe' }),
      old('bill', { kind: 'invoice', payments, paidFrom: ['safe'] }),
      old('plain'),
    ],
    1,
  );
  async function onNewDevice() {
    const app = await boardAs(server, 'manager');
    const { unpaid } = debtsOf(app.runtime.groups('expenses'), { rates });
    return [
      balancesOn(app).safe,
      unpaid.converted,
      spentOn(app, '2027-01'),
      app.runtime
        .all('expenses')
        .map(({ id }) => id)
        .sort(),
    ];
  }
  expect(await onNewDevice()).toEqual([70_000, 20_000, 0, ['bill', 'till']]);

  while ((await server.functions.closeMonth({ vesselId, month: '2026-12' }, 'manager')).closed !== '2026-12');
  await captain.runtime.save('expenses', old('late', { accountId: 'safe', cents: 700 }));
  await pass(10 * MINUTE);
  expect(await onNewDevice()).toEqual([69_300, 20_000, 700, ['bill', 'late']]);
});

test('a device that has heard of a close, but not yet of its stamps, counts nothing twice', () => {
  const closed = { month: '2026-12', at: Date.now() };
  const safe = account('safe', { closed: { ...closed, cents: 75_000 } });
  const groups = [
    {
      vesselId,
      month: '2026-12',
      records: [expense({ id: 'e', date: '2026-12-05', accountId: 'safe', syncedAt: 1 })],
    },
  ];
  expect(balanceOf(safe, movementsIn(groups, safe, accountsById([safe]), rates)).cents).toBe(75_000);
  expect(asCounted(groups, { halcyon: closed })).toEqual(groups);
});

test('a charter that two people settle has one last transfer, and what comes later is shown apart', async () => {
  const [server, captain, manager, chef] = await aboard('manager', 'chef');
  const charter = {
    id: 'smith',
    vesselId,
    guest: 'Smith',
    startDate: '2027-01-08',
    endDate: '2027-01-15',
    currency: 'EUR',
  };
  await captain.runtime.save('charters', charter);
  for (const id of ['fuel', 'wine'])
    await captain.runtime.save('expenses', expense({ id, note: id, charterId: 'smith' }));
  await pass();
  const rowsOn = ({ runtime }) =>
    rowsOf(charter, { entries: runtime.all('expenses'), transfers: [], rates, nameOf: runtime.names() });
  const values = { kind: 'moneyIn', toAccountId: 'safe', ...moved(50_000) };
  await whileOffline(captain, async () => {
    for (const [id, app] of Object.entries({ captain, manager }))
      await app.runtime.command('settleCharter', {
        charterId: 'smith',
        date: '2027-01-15',
        rows: rowsOn(app),
        transfer: { id, values },
      });
    await pass();
  });
  expect([balancesOn(captain).safe, captain.failures()[0].failure.message]).toEqual([
    150_000,
    'Maren Holt has settled this charter already.',
  ]);

  await chef.runtime.save('expenses', expense({ id: 'ice', note: 'ice', charterId: 'smith', cents: 900 }));
  await manager.runtime.command('correctExpense', {
    expenseId: 'fuel',
    correctionId: 'mended',
    fields: { categoryId: 'deck' },
  });
  await manager.runtime.command('deleteExpense', { expenseId: 'wine' });
  await pass();
  const later = changesSince(server.get('settlements', 'smith').lines, rowsOn(manager).lines, (id) =>
    server.get('expenses', id),
  );
  expect(later).toMatchObject([
    { title: 'ice', worth: 900 },
    { title: 'Taken back: wine', worth: -25_000 },
  ]);
});

test('requests for receipts reach their author as one notice, and an answer ends a query on the corrected entry too', async () => {
  const [, captain, manager, chef] = await aboard('manager', 'chef');
  const ask = (expenseId, fields) => ({
    vesselId,
    expenseId,
    userId: 'chef',
    onWage: false,
    kind: 'request',
    createdAt: Date.now(),
    ...fields,
  });
  for (const id of ['a', 'b']) await chef.runtime.save('expenses', expense({ id }));
  await pass();
  await manager.runtime.together(({ save }) => ['a', 'b'].map((id) => save('comments', ask(id))));
  await pass();
  expect(titlesOn(chef)).toEqual(['Maren Holt asks for 2 receipts']);

  await whileOffline(chef, async () => {
    await chef.runtime.save('comments', ask('a', { kind: 'answer', text: 'It blew away' }));
    for (const id of ['a', 'b'])
      await captain.runtime.command('correctExpense', {
        expenseId: id,
        correctionId: `${id}2`,
        fields: { cents: 5 },
      });
    await pass();
  });
  const threads = threadsOf(manager.runtime.all('comments'), (id) => manager.runtime.get('expenses', id));
  expect(Object.fromEntries([...threads].map(([id, { query }]) => [id, query?.kind ?? 'answered']))).toEqual({
    a2: 'answered',
    b2: 'request',
  });
  expect(titlesOn(manager)).toEqual(['Chiara Conti answered a query']);
});

test('a save that also writes to another record is not merged into that record’s own', async () => {
  const [server, captain] = await aboard();
  await whileOffline(captain, async () => {
    await captain.runtime.save('moneyAccounts', { id: 'safe', holderId: 'deckhand' });
    await captain.runtime.save('users', { id: 'deckhand', crewCanLogExpenses: true });
  });
  expect(server.get('users', 'deckhand')).toMatchObject({
    crewCanLogExpenses: true,
    heldAccounts: { safe: vesselId },
  });
});
