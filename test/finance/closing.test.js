import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { currencyRefusal, monthFigures, readBooks } from '../../domain/closing/figures.js';
import { asCounted } from '../../domain/closing/months.js';
import { toReview } from '../../domain/closing/review.js';
import { approvedValuesOf } from '../../domain/commands/review.js';
import { rateBook } from '../../domain/finance/rates.js';
import { spendingOf } from '../../domain/finance/totals.js';
import { lineIdOf } from '../../domain/reconciling/ids.js';
import { inScope } from '../../domain/tables/access.js';
import { createMemoryFleet } from '../fakes/memoryFleet.js';
import { expense, runInFakeTime } from '../sync/harness.js';
import { ignoreRefusal } from '../sync/history.js';

runInFakeTime();

const vesselId = 'halcyon';
const DECEMBER = { vesselId, month: '2026-12' };
const entry = (id, date, fields) => expense({ id, date, createdBy: 'captain', updatedAt: 1, ...fields });
const rate = (month, currency, toBase) => ({
  id: `${month}_${currency}_EUR`,
  month,
  currency,
  baseCurrency: 'EUR',
  toBase,
});
const euros = (cents) => ({ cents, currency: 'EUR' });
const funding = (id, date) => ({
  id,
  vesselId,
  kind: 'moneyIn',
  toAccountId: 'bank',
  sent: euros(900),
  received: euros(900),
  date,
  movedAt: 1,
  createdBy: 'captain',
});

/** A fleet with two months of books, and the ways in which people write to its server. */
function openBooks() {
  const server = createMemoryFleet();
  const paid = {
    cents: 40_000,
    date: '2026-12-20',
    accountId: 'bank',
    charged: euros(47_510),
    by: 'manager',
  };
  server.put(
    'fxRates',
    ['2026-11', '2026-12', '2027-01'].flatMap((month) => [
      rate(month, 'USD', 0.92),
      rate(month, 'GBP', 1.18),
      rate(month, 'XCD', 0.34),
    ]),
  );
  server.put('moneyAccounts', {
    id: 'bank',
    vesselId,
    name: 'Bank',
    kind: 'bank',
    currency: 'EUR',
    openingCents: 5_000_000,
    openedOn: '2026-11-01',
  });
  server.put('budgets', {
    id: 'halcyon_2026-12_fuel_EUR',
    ...DECEMBER,
    categoryId: 'fuel',
    baseCurrency: 'EUR',
    cents: 100_000,
  });
  server.put('transfers', funding('funding', '2026-12-01'));
  server.put('expenses', [
    entry('november', '2026-11-30', { kind: 'invoice', currency: 'USD' }),
    entry('till', '2026-12-01', { accountId: 'bank', currency: 'XCD', taxCents: 500 }),
    entry('bill', '2026-12-10', {
      kind: 'invoice',
      cents: 100_000,
      currency: 'GBP',
      payments: { paid },
      paidFrom: ['bank'],
    }),
    entry('gone', '2026-12-11', { deletedAt: Date.now() }),
    entry('january', '2027-01-02', {
      kind: 'invoice',
      payments: { paid: { ...paid, charged: undefined } },
      paidFrom: ['bank'],
    }),
  ]);
  let turn = 0;
  const context = {
    user: server.get('users', 'manager'),
    get: async (...key) => server.get(...key),
    list: async (table, where) => server.all(table).filter((record) => inScope(record, { where })),
  };
  const books = {
    server,
    async command(name, input, userId = 'manager') {
      const commands = [{ id: `command${(turn += 1)}`, name, input, stamp: Date.now() + turn }];
      return (await server.functions.runCommands({ commands }, userId)).results[0].refused;
    },
    save: (table, id, fields) => books.command('save', { table, id, fields }),
    async write(table, { id, ...fields }) {
      const write = {
        table,
        id,
        creates: !server.get(table, id),
        fields: { ...fields, updatedAt: Date.now() + (turn += 1) },
      };
      server.commit('captain', [write], { deviceId: turn, sequence: 1 });
    },
    close: (request = DECEMBER) => server.functions.closeMonth(request, 'manager'),
    reopen: (month) => server.functions.reopenMonth({ vesselId, month, reason: 'A missed bill' }, 'manager'),
    async wholeFigures(month, currency) {
      const settings =
        server.get('organisations', 'fleet').closed?.halcyon?.month >= month
          ? server.get('closeSettings', `halcyon_${month}`)
          : undefined;
      return monthFigures(await readBooks(context, vesselId), month, { settings, currency });
    },
    async figures(month, currency) {
      const { vessel, close, rates, entries, debts, ratesUsed, ...figures } = await books.wholeFigures(
        month,
        currency,
      );
      return { ...figures, entries: entries.map(({ id }) => id), debts: debts.map(({ id }) => id) };
    },
  };
  return books;
}

async function closedBooks() {
  const books = openBooks();
  expect([await books.close(), await books.close()]).toEqual([{ closed: '2026-11' }, { closed: '2026-12' }]);
  return books;
}

const anyId = fc.constantFrom('november', 'till', 'bill', 'gone', 'january', 'late');
const anyDate = fc.constantFrom('2026-10-31', '2026-11-15', '2026-12-31', '2027-01-05');
const anyBase = fc.constantFrom('EUR', 'USD', 'GBP');
const anyChange = fc.record({
  id: anyId,
  date: anyDate,
  cents: fc.integer({ min: 1000, max: 99_999 }),
  base: anyBase,
  currency: fc.oneof(anyBase, fc.constant('XCD')),
});

/** Imports a line, and matches it to an entry or its latest payment, as what was charged or with a rest. */
async function matchAnew({ server, command }, { id, date, cents }) {
  const line = { number: 1, date, cents: -cents, description: id };
  const statement = { accountId: 'bank', from: date, to: date };
  await command('importLines', { id: `i${cents}`, importId: id, fileName: id, statement, lines: [line] });
  const { payments = {}, currency = 'EUR', ...paid } = server.get('expenses', id) ?? { cents };
  const paymentId = Object.keys(payments).at(-1);
  const seen = { cents: (payments[paymentId] ?? paid).cents, currency };
  const movement = {
    table: 'expenses',
    id,
    paymentId,
    seen,
    cents: currency === 'EUR' ? -seen.cents : -cents,
  };
  return command('matchLine', {
    lineId: lineIdOf({ ...line, accountId: 'bank' }),
    movements: [movement],
    restId: `r${cents}`,
  });
}
const oneOf = (records, number) => records[number % records.length]?.id;

const CHANGES = [
  matchAnew,
  matchAnew,
  ({ server, command }, { cents }) =>
    command('unmatchLine', { lineId: oneOf(server.all('statementLines'), cents) }),
  ({ server, command }, { cents }) => command('undoImport', { id: oneOf(server.all('imports'), cents) }),
  ({ write }, { date, cents, currency }) =>
    write('expenses', entry('late', date, { cents, currency, accountId: 'bank' })),
  ({ write }, { id, date }) => write('expenses', { id, date }),
  ({ write }, { id, cents }) => write('expenses', { id, cents }),
  ({ write }, { id }) => write('expenses', { id, note: 'Found it' }),
  ({ write }, { id }) => write('expenses', { id, deletedAt: Date.now() }),
  ({ write }, { id, date }) => write('transfers', funding(id, date)),
  ({ write }, { date }) => write('transfers', { id: 'funding', date }),
  ({ command }) => command('deleteCashRecord', { table: 'transfers', id: 'funding' }),
  ({ command }, { id, date, cents }) =>
    command('pay', { expenseId: id, paymentId: `p${cents}`, cents, date, accountId: 'bank' }),
  ({ command }, { id, date, cents }) =>
    command('correctExpense', { expenseId: id, correctionId: `c${cents}`, fields: { date, cents } }),
  ...['voidPayment', 'deleteExpense', 'restoreExpense', 'withdrawApproval', 'recategorise', 'placeEntry'].map(
    (name) =>
      ({ command }, { id }) =>
        command(name, { expenseId: id, paymentId: 'paid', categoryId: 'deck', accountId: 'bank' }),
  ),
  ({ save }, { base }) => save('organisations', 'fleet', { baseCurrency: base }),
  ({ save }, { date, currency, base, cents }) =>
    save('fxRates', `${date.slice(0, 7)}_${currency}_${base}`, {
      month: date.slice(0, 7),
      currency,
      baseCurrency: base,
      toBase: cents / 100_000,
    }),
  ({ save }, { date, currency, base }) =>
    save('fxRates', `${date.slice(0, 7)}_${currency}_${base}`, { deletedAt: 1 }),
  ({ save }, { id }) => save('categories', 'fuel', { name: id, department: id }),
  ({ save }, { cents }) => save('budgets', 'halcyon_2026-12_fuel_EUR', { cents }),
  ({ save }, { id, cents }) =>
    save('moneyAccounts', 'bank', cents % 2 ? { name: id } : { openingCents: cents }),
];

test('no sequence of allowed changes alters a closed month’s figures, in any of the three currencies', async () => {
  const inEach = (books) =>
    Promise.all(['EUR', 'USD', 'GBP'].map((currency) => books.figures('2026-12', currency)));
  const atTheClose = await inEach(await closedBooks());
  const withoutStamp = ({ settings: { syncedAt, ...settings }, ...figures }) => ({ ...figures, settings });
  const holds = fc.asyncProperty(
    fc.array(fc.tuple(fc.constantFrom(...CHANGES), anyChange), { minLength: 25, maxLength: 40 }),
    async (changes) => {
      const books = await closedBooks();
      for (const [change, values] of changes) await change(books, values).catch(ignoreRefusal);
      expect((await inEach(books)).map(withoutStamp)).toEqual(atTheClose.map(withoutStamp));

      const { all, get } = books.server;
      const { closed, baseCurrency } = get('organisations', 'fleet');
      const dated = [...new Set(all('expenses').map(({ date }) => date.slice(0, 7)))].map((month) => ({
        vesselId,
        month,
        records: all('expenses').filter(({ date }) => date.startsWith(month)),
      }));
      const onScreen = spendingOf(
        asCounted(dated, closed),
        rateBook(all('fxRates'), baseCurrency),
      ).byMonth.get('2026-12');
      expect(onScreen).toEqual(atTheClose[['EUR', 'USD', 'GBP'].indexOf(baseCurrency)].spending.total);
    },
  );
  await fc.assert(holds, { seed: 21, numRuns: 80 });
});

describe('a close', () => {
  test('keeps its worth under a base that the fleet had before, with other rates', async () => {
    const { server, close, save, figures } = openBooks();
    const old = { ...rate('2026-12', 'GBP', 2), id: '2026-12_GBP_USD', baseCurrency: 'USD', updatedAt: 1 };
    server.put('fxRates', old);
    for (const month of ['2026-11', '2026-12']) await close({ vesselId, month });
    const reported = (await figures('2026-12', 'USD')).spending.total.converted;
    expect(await save('organisations', 'fleet', { baseCurrency: 'USD' })).toBeUndefined();
    expect(server.get('fxRates', old.id).toBase).toBe(1.28261);
    expect((await figures('2026-12', 'USD')).spending.total.converted).toBe(reported);
  });

  test('keeps what a match or an import brought, when those are undone after it', async () => {
    const books = openBooks();
    const { server, command, close, figures } = books;
    server.put('expenses', entry('import_1', '2026-12-02', { createdBy: 'manager' }));
    await command('noteImport', {
      id: 'year',
      importId: 'year',
      fileName: 'year',
      table: 'expenses',
      items: [{ id: 'import_1' }],
    });
    for (const [index, id] of ['till', 'bill', 'january'].entries())
      expect(await matchAnew(books, { id, date: '2026-12-21', cents: 45_000 + index })).toBeUndefined();
    await close().then(() => close());
    const atTheClose = await figures('2026-12');
    for (const { id } of server.all('imports')) expect(await command('undoImport', { id })).toBeUndefined();
    expect([await figures('2026-12'), server.all('expenses').filter(({ lineId }) => lineId)]).toEqual([
      atTheClose,
      [],
    ]);
  });

  test('stores the month’s figures, approves its entries, and does nothing the second time', async () => {
    const { server, close, figures } = await closedBooks();
    expect(await figures('2026-12')).toMatchObject({
      entries: ['till', 'bill'],
      spending: { total: { converted: 126_500 } },
      unpaid: { converted: 93_800 },
      exchange: { converted: 310 },
      balances: [{ cents: 5_000_000 + 900 - 8500 - 47_510 - 40_000 }],
    });
    expect(
      server
        .all('expenses')
        .filter(({ approvedBy }) => approvedBy)
        .map(({ id }) => id),
    ).toEqual(['november', 'till', 'bill']);
    const stored = server.all('closes');
    expect([await close(), server.all('closes')]).toEqual([{ closed: '2026-12' }, stored]);
  });

  test('can be reported in a later base that it had no rate for, once that is set', async () => {
    const { server, close, save, wholeFigures } = openBooks();
    server.put('expenses', { id: 'november', currency: 'EUR' });
    server.put('fxRates', { id: '2026-11_USD_EUR', deletedAt: 1 });
    await close();
    await save('organisations', 'fleet', { baseCurrency: 'USD' });
    const refusal = async () =>
      currencyRefusal(await wholeFigures('2026-11', 'USD'), { baseCurrency: 'USD' });
    expect(await refusal()).toBe(
      'EUR rate missing for November 2026. Have it set under Rates, or choose EUR.',
    );
    await save('fxRates', '2026-11_EUR_USD', {
      month: '2026-11',
      currency: 'EUR',
      baseCurrency: 'USD',
      toBase: 1.1,
    });
    expect([await refusal(), (await wholeFigures('2026-11', 'USD')).spending.total.converted]).toEqual([
      false,
      27_500,
    ]);
  });

  test('keeps the figures of an empty month on its way, which stays closed when the next is reopened', async () => {
    const { server, close, reopen, save, figures } = openBooks();
    server.put('expenses', entry('september', '2026-09-05'));
    for (const closed of ['2026-09', '2026-10', '2026-11']) expect(await close()).toEqual({ closed });
    const atTheClose = await figures('2026-10');
    await save('budgets', 'halcyon_2026-10_fuel_EUR', {
      vesselId,
      month: '2026-10',
      categoryId: 'fuel',
      baseCurrency: 'EUR',
      cents: 900,
    });
    await reopen('2026-11');
    expect(await figures('2026-10')).toEqual(atTheClose);
  });

  test('is stopped by a missing rate, and by a month that has not ended', async () => {
    const { server, close } = openBooks();
    server.put('expenses', entry('lira', '2026-12-05', { currency: 'TRY' }));
    expect(await close()).toEqual({ gaps: [{ month: '2026-12', currency: 'TRY' }] });
    await expect(close({ vesselId, month: '2027-01' })).rejects.toThrow('January 2027 has not ended yet.');
    expect(server.all('closes')).toEqual([]);
  });

  test('refuses a correction that leads out of the month, or into it', async () => {
    const { command } = await closedBooks();
    const redate = (expenseId, date) =>
      command('correctExpense', { expenseId, correctionId: 'new', fields: { date } });
    expect(await redate('till', '2027-01-05')).toMatch(/^December 2026 is closed, so this entry/);
    expect(await redate('january', '2026-12-05')).toMatch(
      /^December 2026 is closed, so nothing can be moved/,
    );
  });

  test('takes a late entry into the next month, and back into its own once that is reopened', async () => {
    const { server, write, figures, reopen } = await closedBooks();
    await write('expenses', entry('late', '2026-12-30', { accountId: 'bank' }));
    expect((await figures('2027-01')).entries).toEqual(['late', 'january']);
    await expect(reopen('2026-11')).rejects.toThrow('Reopen December 2026 first.');
    await reopen('2026-12');
    expect(await figures('2026-12')).toMatchObject({
      isClosed: false,
      entries: ['till', 'bill', 'late'],
      balances: [{ cents: 4_879_890 }],
    });
    expect(server.all('accessLog')).toMatchObject([
      { what: 'reopened', to: { ...DECEMBER, reason: 'A missed bill' } },
    ]);
    await write('expenses', { id: 'till', cents: 900 });
  });
});

describe('an approval', () => {
  const approve = ({ server, command }, id, seen = server.get('expenses', id)) =>
    command('approveEntry', { expenseId: id, seen: approvedValuesOf(seen) });

  test('is only of what the manager saw', async () => {
    const books = openBooks();
    const seen = books.server.get('expenses', 'till');
    await books.write('expenses', { id: 'till', cents: 950_000 });
    expect(await approve(books, 'till', seen)).toMatch(/changed since you saw it/);
    expect(await approve(books, 'till')).toBeUndefined();
  });

  test('of one’s own claim is left to another manager, by a close too, unless there is none', async () => {
    const books = openBooks();
    const { server } = books;
    server.put('users', { ...server.get('users', 'manager'), id: 'second' });
    server.put('expenses', entry('claim', '2026-11-05', { ownPocket: true, createdBy: 'manager' }));
    await books.close();
    expect(await approve(books, 'claim')).toMatch(/another manager/);
    server.put('users', { id: 'second', active: false });
    expect([await approve(books, 'claim'), server.get('expenses', 'claim').approvedBy]).toEqual([
      undefined,
      'manager',
    ]);
  });
});

test('a review puts first what deserves a look, with its reasons', () => {
  const kept = (id, fields) => entry(id, '2027-01-05', { receiptPath: 'photo', cents: id.length, ...fields });
  const records = [
    kept('plain', { cents: 99 }),
    kept('bare', { receiptPath: undefined }),
    kept('twin1'),
    kept('twin2'),
    kept('deleted', { deletedAt: 1 }),
    kept('self-paid', { ownPocket: true, payments: { p: { cents: 9, by: 'captain' } } }),
    ...['chef', 'deckhand'].map((crewUserId) =>
      entry(`wage of ${crewUserId}`, '2027-01-31', { kind: 'wage', crewUserId }),
    ),
  ];
  const december = [
    kept('closed', { date: '2026-12-30', closedIn: '2026-12' }),
    kept('repeat', { date: '2026-12-30' }),
    kept('deleted just before the close', { date: '2026-12-30', deletedAt: 8, syncedAt: 8 }),
  ];
  const closed = { halcyon: { month: '2026-12', at: 9 } };
  const groups = asCounted(
    [
      { ...DECEMBER, records: december },
      { vesselId, month: '2027-01', records },
    ],
    closed,
  );
  expect(
    toReview(groups.slice(1), closed, groups).map(({ id, concerns }) => [id, ...concerns].join(' ')),
  ).toEqual([
    'self-paid selfPaid',
    'deleted deleted',
    'repeat late duplicate',
    'twin1 duplicate',
    'twin2 duplicate',
    'bare noReceipt',
    'plain',
    'wage of chef',
    'wage of deckhand',
  ]);
});
