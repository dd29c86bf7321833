import { describe, expect, test, vi } from 'vitest';
import { accountsById } from '../../domain/cash/balances.js';
import { movementsIn } from '../../domain/cash/movements.js';
import { toReview } from '../../domain/closing/review.js';
import { approvedValuesOf } from '../../domain/commands/review.js';
import { isRestorable } from '../../domain/finance/deleted.js';
import { rateBook } from '../../domain/finance/rates.js';
import { newLines } from '../../domain/import/bank/newLines.js';
import { planBudgets } from '../../domain/import/books/budgets.js';
import { planCategories } from '../../domain/import/books/categories.js';
import { planEntries } from '../../domain/import/books/entries.js';
import { recordFrom } from '../../domain/reconciling/ids.js';
import { entryValuesOf } from '../../domain/reconciling/match.js';
import { standingOf, statementOf } from '../../domain/reconciling/standing.js';
import { cashActions } from '../../src/services/cash.js';
import { financeActions } from '../../src/services/finance.js';
import { importActions } from '../../src/services/imports.js';
import { reconcilingActions } from '../../src/services/reconciling.js';
import { createMemoryFleet } from '../fakes/memoryFleet.js';
import { boardAs, expense, pass, runInFakeTime, whileOffline } from './harness.js';

vi.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));

runInFakeTime();

const card = {
  id: 'card',
  vesselId: 'halcyon',
  name: 'Card',
  kind: 'card',
  currency: 'EUR',
  openingCents: 100_000,
  openedOn: '2026-12-01',
};
const RATES = ['2026-12', '2027-01'].map((month) => ({
  id: `${month}_USD_EUR`,
  month,
  currency: 'USD',
  baseCurrency: 'EUR',
  toBase: 0.9,
}));

async function signedIn(server, username) {
  const app = await boardAs(server, username);
  const services = [importActions, reconcilingActions, financeActions, cashActions];
  return Object.assign(app, ...services.map((service) => service(app.runtime)));
}

async function openOffice(...entries) {
  const server = createMemoryFleet();
  server.put('users', {
    ...server.get('users', 'manager'),
    id: 'second',
    authUid: 'second',
    username: 'second',
  });
  server.put('fxRates', RATES);
  server.put(
    'expenses',
    entries.map((entry) =>
      expense({ accountId: 'card', date: '2027-01-05', createdBy: 'captain', updatedAt: 1, ...entry }),
    ),
  );
  const manager = await signedIn(server, 'manager');
  await manager.runtime.save('moneyAccounts', { ...card, holderId: 'chef' });
  await pass();
  return [server, manager];
}

describe('an import', () => {
  const drafts = (count) =>
    Array.from({ length: count }, (_, index) => ({
      stem: `import_${index}`,
      values: expense({ kind: 'invoice', cents: 1000 + index }),
      payment: { cents: 100, date: '2027-01-15' },
    }));
  const importEntries = (app, count) =>
    app.importRecords('year.csv', { expenses: planEntries(drafts(count), app.runtime.get).saves });
  const undoAll = (app) => app.undoImport(app.runtime.all('imports')).then(() => pass());

  test('is undone by another manager, except what has been paid or approved since, and can be made again', async () => {
    const [server, manager] = await openOffice();
    await importEntries(manager, 250);
    await pass();
    const second = await signedIn(server, 'second');
    const [paid, approved] = [0, 1].map((index) => server.get('expenses', `import_${index}_1`));
    await whileOffline(second, async () => {
      await undoAll(second);
      await manager.pay([{ entry: paid, cents: 5, date: '2027-01-15' }]);
      await manager.runtime.command('approveEntry', {
        expenseId: approved.id,
        seen: approvedValuesOf(approved),
      });
      await pass();
    });
    const { all, groups } = manager.runtime;
    expect(all('imports').flatMap(({ items }) => items.map(({ why }) => why))).toEqual([
      '€10.00 of 15 Jan 2027 is fixed by a payment',
      '€10.01 of 15 Jan 2027 is fixed by its approval',
    ]);
    expect(toReview(groups('expenses')).map(({ id }) => id)).toEqual([paid.id, approved.id]);
    expect(
      server.all('expenses').filter((entry) => entry.deletedAt && isRestorable(entry, Date.now())),
    ).toEqual([]);

    await importEntries(second, 250);
    await pass();
    expect([all('expenses').length, second.failures()]).toEqual([250, []]);
  });

  test('that is undone before it was sent leaves nothing', async () => {
    const [server, manager] = await openOffice();
    await whileOffline(manager, () => importEntries(manager, 3).then(() => undoAll(manager)));
    expect([server.all('expenses').filter(({ undone }) => !undone), manager.badge()]).toEqual([
      [],
      'Up to date',
    ]);
  });

  test('cannot be used to remove an entry that it did not bring', async () => {
    const [server, manager] = await openOffice({ id: 'import_theirs' });
    await manager.runtime.command('noteImport', {
      id: 'c',
      importId: 'i',
      fileName: 'x',
      table: 'expenses',
      items: [{ id: 'import_theirs' }],
    });
    await undoAll(manager);
    expect(server.get('expenses', 'import_theirs').deletedAt).toBeUndefined();
  });

  test('of categories and budgets is undone to what they were, unless changed since', async () => {
    const [, manager] = await openOffice();
    const { all, get, save } = manager.runtime;
    const budget = (categoryId, cents) => ({
      vesselId: 'halcyon',
      month: '2027-01',
      baseCurrency: 'EUR',
      categoryId,
      cents,
    });
    await save('budgets', budget('fuel', 100));
    await manager.importRecords('plan.csv', {
      categories: planCategories(
        [{ values: { name: 'Fuel', code: '51' } }, { values: { name: 'Pilots' } }],
        all('categories'),
      ).saves,
      budgets: planBudgets(
        ['fuel', 'deck', 'berthing'].map((id) => ({ values: budget(id, 200) })),
        get,
      ).saves,
    });
    await pass();
    await save('budgets', budget('deck', 300));
    await undoAll(manager);
    expect(
      all('budgets')
        .map(({ categoryId, cents }) => `${categoryId} ${cents}`)
        .sort(),
    ).toEqual(['deck 300', 'fuel 100']);
    expect(all('categories').filter(({ code, archived }) => code || archived)).toMatchObject([
      { name: 'Pilots', archived: true },
    ]);
    expect(manager.badge()).toBe('Up to date');
  });
});

describe('a statement', () => {
  const printed = (cents, description, date = '2027-01-06') => ({ date, cents, description });
  const lineOf = ({ runtime }, description) =>
    runtime.all('statementLines').find((line) => line.description === description);
  const movementsOn = ({ runtime }) =>
    movementsIn(
      ['expenses', 'transfers'].flatMap(runtime.groups),
      card,
      accountsById([card]),
      rateBook(RATES, 'EUR'),
    );
  const matchTo = (app, description, ...ids) =>
    app.match(
      lineOf(app, description),
      movementsOn(app).filter(({ id }) => ids.includes(id)),
    );

  async function bringIn(app, lines, closingCents) {
    const { add } = newLines(lines, card, (id) => app.runtime.get('statementLines', id));
    const closing = closingCents && { date: '2027-01-10', cents: closingCents };
    await app.importStatement(
      'card.csv',
      { accountId: 'card', from: '2026-12-01', to: '2027-01-10', closing },
      add,
    );
    await pass();
  }
  function standingOn(app) {
    const { all, get } = app.runtime;
    return standingOf(
      { account: get('moneyAccounts', 'card'), movements: movementsOn(app) },
      all('statementLines'),
      statementOf('card', all('imports')),
    );
  }

  test('that overlaps another adds each line once, in whatever words', async () => {
    const [server, manager] = await openOffice();
    await bringIn(manager, [
      printed(-450, 'CAFE BRUN'),
      printed(-450, 'CAFE BRUN'),
      printed(-9, 'OLD', '2026-11-30'),
    ]);
    await bringIn(manager, [
      printed(-450, 'Bakery'),
      ...Array(3).fill(printed(-450, 'Card 12 Café Brun, Nice')),
    ]);
    expect(server.all('statementLines').map(({ description }) => description)).toEqual([
      'CAFE BRUN',
      'CAFE BRUN',
      'Bakery',
      'Card 12 Café Brun, Nice',
    ]);
  });

  test('is matched with a charge, a tip and two receipts until the books agree, and undone to where it began', async () => {
    const [server, manager] = await openOffice(
      { id: 'abroad', cents: 10_000, currency: 'USD' },
      { id: 'dinner', cents: 5000 },
      { id: 'a', cents: 100 },
      { id: 'b', cents: 200 },
    );
    const amounts = () =>
      movementsOn(manager)
        .map(({ id, cents, lineId }) => [id, cents, lineId])
        .sort();
    const before = amounts();
    await bringIn(
      manager,
      [printed(-9312, 'Abroad'), printed(-5500, 'Dinner'), printed(-300, 'Both')],
      84_888,
    );
    expect(standingOn(manager)).toMatchObject({ difference: -812, unexplained: 0 });
    await whileOffline(manager, async () => {
      await matchTo(manager, 'Abroad', 'abroad');
      await matchTo(manager, 'Dinner', 'dinner');
      await matchTo(manager, 'Both', 'a', 'b');
    });
    expect(server.get('expenses', 'abroad').charged).toEqual({ cents: 9312, currency: 'EUR' });
    expect(standingOn(manager)).toMatchObject({ difference: 0, unlogged: [], unseen: [] });

    await manager.unmatch(lineOf(manager, 'Abroad'));
    await manager.undoImport(manager.runtime.all('imports'));
    await pass();
    expect([amounts(), manager.runtime.all('statementLines'), manager.badge()]).toEqual([
      before,
      [],
      'Up to date',
    ]);
  });

  test('fixes the money of an entry, a payment and a transfer, also through a correction', async () => {
    const [server, manager] = await openOffice(
      { id: 'till' },
      { id: 'bill', kind: 'invoice', accountId: undefined },
    );
    await bringIn(manager, [printed(-25_000, 'Till'), printed(-25_000, 'Bill'), printed(700, 'Funds')]);
    const sent = { cents: 700, currency: 'EUR' };
    await matchTo(manager, 'Till', 'till');
    await manager.payWith(lineOf(manager, 'Bill'), server.get('expenses', 'bill'), 25_000);
    await manager.saveTransfer({
      line: lineOf(manager, 'Funds'),
      vesselId: 'halcyon',
      kind: 'moneyIn',
      toAccountId: 'card',
      sent,
      received: sent,
      date: '2027-01-06',
    });
    const { command } = manager.runtime;
    await command('correctExpense', {
      expenseId: 'till',
      correctionId: 'mended',
      fields: { categoryId: 'deck' },
    });
    await pass();
    const [bill, [transfer]] = [server.get('expenses', 'bill'), server.all('transfers')];
    for (const attempt of [
      () => command('correctExpense', { expenseId: 'mended', correctionId: 'again', fields: { cents: 1 } }),
      () => command('deleteExpense', { expenseId: 'mended' }),
      () => manager.voidPayment(bill, Object.keys(bill.payments)[0]),
      () => command('deleteCashRecord', { table: 'transfers', id: transfer.id }),
    ])
      await expect(attempt()).rejects.toThrow(/matched to a statement/);
    await manager.unmatch(lineOf(manager, 'Till'));
    await command('deleteExpense', { expenseId: 'mended' });
  });

  test('is not matched to an entry that has changed meanwhile', async () => {
    const [server, manager] = await openOffice({ id: 'till' });
    await bringIn(manager, [printed(-25_000, 'Till')]);
    await whileOffline(manager, () =>
      matchTo(manager, 'Till', 'till').then(() => server.put('expenses', { id: 'till', cents: 9 })),
    );
    expect(manager.failures().map(({ failure }) => failure.message)).toEqual([
      expect.stringMatching(/changed since you saw it/),
    ]);
  });

  test('leaves a closed month’s estimate, and logs the difference in the open one', async () => {
    const [server, manager] = await openOffice({
      id: 'abroad',
      cents: 10_000,
      currency: 'USD',
      date: '2026-12-28',
    });
    await server.functions.closeMonth({ vesselId: 'halcyon', month: '2026-12' }, 'manager');
    await bringIn(manager, [printed(-9312, 'Abroad', '2026-12-30')], 90_688);
    await matchTo(manager, 'Abroad', 'abroad');
    await pass();
    expect(server.all('expenses').map(({ cents, charged, closedIn }) => [cents, charged, closedIn])).toEqual([
      [10_000, undefined, '2026-12'],
      [312, undefined, undefined],
    ]);
    expect(standingOn(manager).difference).toBe(0);
  });

  test('reaches the holder only as a line that they are sent, and their entry at sea matches it', async () => {
    const [server, manager] = await openOffice();
    const [chef, captain] = [await signedIn(server, 'chef'), await signedIn(server, 'captain')];
    await bringIn(manager, [printed(-9312, 'Fishmonger'), printed(-100, 'Other')]);
    await manager.askForReceipt(lineOf(manager, 'Fishmonger'));
    await pass();
    const [line, ...others] = chef.runtime.all('statementLines');
    expect([others, captain.runtime.all('statementLines')]).toEqual([[], []]);
    expect(chef.runtime.all('notifications')).toMatchObject([{ title: 'Receipt needed: €93.12 on Card' }]);
    await expect(chef.match(line, [])).rejects.toThrow('Only a manager');

    const { id } = recordFrom(line, chef.findEntry);
    await whileOffline(chef, () =>
      chef.saveEntry(expense({ ...entryValuesOf(line), id, cents: 10_000, currency: 'USD' })),
    );
    expect(server.get('expenses', id)).toMatchObject({
      createdBy: 'chef',
      lineId: line.id,
      charged: { cents: 9312 },
    });
    expect(lineOf(manager, 'Fishmonger').matched).toMatchObject([{ id }]);
  });
});
