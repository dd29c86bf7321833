import fc from 'fast-check';
import { beforeAll, expect, it } from 'vitest';
import { anyEntries, anyRates, CATEGORIES, exactLines, MONTHS, sumsBy } from '../support/books.js';
import { createFleet } from '../support/fleet.js';
import { call } from '../support/calls.js';
import { pagesOf } from '../support/pdfText.js';

let fleet;

async function recap(caller, request) {
  const { base64 } = await call(caller, 'exportRecap', { month: '2026-03', today: '2026-04-02', ...request });
  return pagesOf(Buffer.from(base64, 'base64'));
}

beforeAll(async () => {
  fleet = await createFleet({ also: ['bookkeeper'] });
  const entry = (fields) => fleet.expense({ date: '2026-03-01', ...fields });
  const payments = { first: { cents: 40_000, date: '2026-03-05', reference: 'TRF 7' } };
  await fleet.putAll(
    'fxRates',
    ['2026-03', '2026-05'].map((month) => ({ month, currency: 'GBP', baseCurrency: 'EUR', toBase: 1.185 })),
  );
  await fleet.putAll('expenses', [
    entry({
      kind: 'invoice',
      supplier: 'Łukasz & Сын',
      note: '<b>',
      cents: 100_000,
      currency: 'GBP',
      dueDate: '2026-03-31',
      payments,
    }),
    entry({ kind: 'wage', crewUserId: fleet.crew.id, cents: 300_000, date: '2026-03-31' }),
    entry({ kind: 'refund', cents: 5_000 }),
    entry({ cents: 12_345, currency: 'USD' }),
    entry({ note: 'Deleted', deletedAt: 1 }),
    entry({ note: 'Next month', date: '2026-04-01' }),
    entry({ note: 'Another vessel', vesselId: fleet.seaLark.id }),
  ]);
});

it('prints the month’s totals and rates, and text as it was typed', async () => {
  const [page] = await recap(fleet.manager, { vesselId: fleet.halcyon.id });
  expect(page).toContain('Halcyon recap, March 2026');
  expect(page).toContain('Invoices (1) GBP 400.00 600.00 1,000.00 In EUR 474.00 711.00 1,185.00');
  expect(page).toContain('In EUR, rate missing 424.00 3,711.00 4,135.00');
  expect(page).toContain('Rates used: USD rate missing for March 2026 · 1 GBP = 1.185 EUR');
  expect(page).toContain('Łukasz & Сын · <b> · Fuel · Ref. TRF 7 Overdue £600.00 £1,000.00 1,185.00');
  expect(page).toContain('Anna Bow');
  expect(page).not.toMatch(/Deleted|Next month|Another vessel/);
});

it('keeps to the caller’s vessels', async () => {
  expect((await recap(fleet.manager)).join()).toContain('Another vessel');
  expect((await recap(fleet.captain)).join()).not.toMatch(/Another vessel|Sea Lark/);
  const refused = { status: 'PERMISSION_DENIED' };
  await expect(recap(fleet.captain, { vesselId: fleet.seaLark.id })).rejects.toMatchObject(refused);
  await expect(recap(fleet.crew)).rejects.toMatchObject(refused);
  const { manager: stranger } = await createFleet({ empty: true });
  await expect(recap(stranger, { vesselId: fleet.halcyon.id })).rejects.toMatchObject(refused);
});

it('adds 2,000 lines to the cent, with the table’s head and a number on every page', async () => {
  const invoice = (_, index) =>
    fleet.expense({
      kind: 'invoice',
      supplier: `Yard ${index}`,
      date: '2026-05-09',
      cents: 100,
      currency: 'GBP',
    });
  await fleet.putAll('expenses', Array.from({ length: 2000 }, invoice));
  const pages = await recap(fleet.manager, { month: '2026-05' });

  // Each £1.00 is €1.185, which rounds up: converting the sum instead would give 2,370.00.
  expect(pages[0]).toContain('Whole month (2000) GBP 0.00 2,000.00 2,000.00 In EUR 0.00 2,380.00 2,380.00');
  expect(new Set(pages.join().match(/Yard \d+/g)).size).toBe(2000);
  for (const [index, page] of pages.entries()) {
    expect(page).toContain('Invoices Date Details Payment Unpaid Amount In EUR');
    expect(page).toContain(`Page ${index + 1} of ${pages.length}`);
  }
});

it('leaves wages out for someone who keeps the books, and signs them no wage’s file', async () => {
  for (const vesselId of [undefined, fleet.halcyon.id]) {
    const text = (await recap(fleet.bookkeeper, { vesselId })).join();
    expect(text).toMatch(/without wages.*Łukasz/);
    expect(text).not.toMatch(/3,000|4,135/);
  }
  const path = `expenses/payslip/${crypto.randomUUID()}.pdf`;
  await fleet.put('expenses', fleet.expense({ id: 'payslip', kind: 'wage', receiptPath: path }));
  await expect(call(fleet.bookkeeper, 'signDownload', { path })).rejects.toThrow('not available');
});

it('counts a captain’s own claim once, and none on a vessel that they have left', async () => {
  await fleet.put('expenses', fleet.expense({ date: '2026-07-01', ownPocket: true }));
  await fleet.put(
    'expenses',
    fleet.expense({ date: '2026-07-01', ownPocket: true, vesselId: fleet.seaLark.id }),
  );
  expect((await recap(fleet.captain, { month: '2026-07' }))[0]).toContain('1 entry');
});

it('prints exact totals by vessel, category, department and month, whatever is split, charged or foreign', async () => {
  const printed = (cents) => {
    const size = cents < 0n ? -cents : cents;
    return `${cents < 0n ? '−' : ''}${(size / 100n).toLocaleString('en-GB')}.${String(size % 100n).padStart(2, '0')}`;
  };
  async function agrees(entries, rates) {
    const books = await createFleet({ empty: true });
    await books.putAll(
      'vessels',
      ['Aurora', 'Borea'].map((name) => ({ id: name, name })),
    );
    await books.putAll('categories', CATEGORIES);
    await books.putAll('fxRates', rates);
    await books.putAll('expenses', entries);
    for (const month of MONTHS) {
      const text = (await recap(books.manager, { month })).join(' ').replace(/,? rate missing/g, '');
      const lines = entries
        .flatMap((entry) => exactLines(entry, rates))
        .filter((line) => line.month === month);
      const sums = ['categoryId', 'department', 'vesselId'].map((field) =>
        Object.entries(sumsBy(field, lines)),
      );
      // One vessel alone gets no table of her own.
      for (const [key, cents] of sums.slice(0, sums[2].length > 1 ? 3 : 2).flat())
        expect(text).toContain(`${CATEGORIES.find(({ id }) => id === key)?.name ?? key} ${printed(cents)} `);
      const [, total] = /Whole month.*?In EUR \S+ \S+ (\S+)/.exec(text);
      expect(total).toBe(printed(sumsBy('month', lines)[month] ?? 0n));
    }
  }
  await fc.assert(fc.asyncProperty(anyEntries(['Aurora', 'Borea']), anyRates, agrees), {
    seed: 1,
    numRuns: 5,
    endOnFailure: true,
  });
});
