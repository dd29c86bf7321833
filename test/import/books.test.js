import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { entriesCsv } from '../../domain/finance/csv.js';
import { rateBook } from '../../domain/finance/rates.js';
import { owedTally, spendingOf } from '../../domain/finance/totals.js';
import { planBudgets, readBudgets } from '../../domain/import/books/budgets.js';
import { planCategories, readCategories } from '../../domain/import/books/categories.js';
import { planEntries, readEntries, remarksOn } from '../../domain/import/books/entries.js';
import { AS_NEW, NO_VESSEL } from '../../domain/import/books/names.js';
import { budgetsTemplate, categoriesTemplate, entriesTemplate } from '../../domain/import/books/templates.js';
import { openFile } from '../../domain/import/file.js';
import { namesFrom } from '../../domain/names.js';
import { Refusal } from '../../domain/refusal.js';
import { anyEntries, anyRates, CATEGORIES } from '../support/books.js';
import { anyDamaged } from '../support/damage.js';

const fleet = {
  user: { id: 'manager', displayName: 'Maren Holt' },
  today: '2026-06-15',
  base: 'EUR',
  vessels: [
    { id: 'halcyon', name: 'Halcyon' },
    { id: 'tern', name: 'Northern Tern' },
  ],
  categories: CATEGORIES.map((category) => ({ ...category, archived: false })),
  moneyAccounts: [{ id: 'card', vesselId: 'halcyon', name: 'Card', holderId: 'chef' }],
  charters: [{ id: 'smith', vesselId: 'halcyon', guest: 'Smith' }],
  users: [
    { id: 'chef', displayName: 'Chiara Conti', role: 'crew' },
    { id: 'manager', displayName: 'Maren Holt' },
  ],
  assignments: [],
};
const onHalcyon = { names: { [NO_VESSEL]: 'halcyon' } };

const read = async (reader, content, options = onHalcyon) =>
  reader(await openFile(Buffer.from(content)), options, fleet);
const valuesIn = ({ drafts, question }) => drafts?.map(({ values }) => values) ?? question;
const among = (entries) => (table, id) => entries.find((entry) => entry.id === id);
const savedBy = ({ drafts }, existing = []) =>
  planEntries(drafts, among(existing)).saves.map(({ values }) => values);

const ENTRIES = [
  'Date,Vessel,Category,Amount,Currency\n2026-03-14,Halcyon,Fuel,"1,234.50",EUR\n2026-03-15,Halcyon,Deck,-20,EUR',
  'Dépenses 2026\n\nDate;Navire;Catégorie;Montant HT;Montant TTC (€)\n14/03/2026;M/Y HALCYON;fuel;1 000;1 234,50\n15 mars 2026;halcyon;Deck;-1;(20,00)\nTotal;;;999;1 214,50',
  '3/14/2026\tFuel\t€1234.5\n3/15/2026\tDeck\t-€20.00',
];
const BUDGETS = [
  'Budget 2026\nCategory;Jan;Févr.;Total\nFuel;12.000;500;12.500\nDeck;;-;0\nTotal;12.000;500;12.500',
  'Vessel,Month,Category,Budget\nHalcyon,01/01/2026,Fuel,11000\nHalcyon,01/02/2026,Fuel,500\nHalcyon,01/01/2026,Fuel,1000',
  'Halcyon,2026-01,Fuel,12000.00\nHalcyon,2026-02,Fuel,500.00',
];
const CHARTS = [
  'Konto;Bezeichnung;Abteilung\n0510;fuel;Voyage\n0520;Pilots;Voyage\n;Seite 1',
  '0510,fuel,Voyage\n0520,Pilots,Voyage',
];

describe('entries', () => {
  test.each(ENTRIES)('are read from %j', async (content) => {
    const common = { vesselId: 'halcyon', currency: 'EUR' };
    expect(valuesIn(await read(readEntries, content))).toEqual([
      { ...common, kind: 'expense', categoryId: 'fuel', date: '2026-03-14', cents: 123_450 },
      { ...common, kind: 'refund', categoryId: 'deck', date: '2026-03-15', cents: 2000 },
    ]);
  });

  test('come in once however the file was saved, while equal rows are all kept', async () => {
    const first = savedBy(await read(readEntries, ENTRIES[0]));
    expect(savedBy(await read(readEntries, ENTRIES[1]), first)).toEqual([]);
    expect(
      savedBy(await read(readEntries, `${ENTRIES[0]}\n2026-03-14,Halcyon,Fuel,1234.5,EUR`), first),
    ).toMatchObject([{ cents: 123_450 }]);
  });

  test('that cannot be read are named with the reason, and unknown names are asked about', async () => {
    const rows = [
      '31/02/2026,Halcyon,Fuel,1,EUR',
      '14/03/2026,Halcyon,Fuel,lots,EUR',
      '14/03/2026,Halcyon,Fuel,1,XYZ',
      '14/03/2062,Halcyon,Fuel,1,EUR',
      '14/03/2026,Halcyon,Fuel,1,EUR,,,,,2',
      '14/03/2026,Halcyon,Fuel,1,EUR,Chiara Conti,,Wage,,,,14/03/2026,Card',
      '14/03/2026,Tern,Pilots,1,EUR',
    ];
    const content = [entriesTemplate(fleet, 'en-GB').trim(), ...rows].join('\n');
    const { bad, unknown } = await read(readEntries, content);
    expect(bad.map(({ number, reason }) => `${number} ${reason}`)).toEqual([
      '2 “31/02/2026” is not a date',
      '3 “lots” is not an amount',
      '4 “XYZ” is not a currency. Use its three letters',
      '5 Its date is later than next month',
      '6 Tax: The tax is part of the amount, so it cannot be more',
      '7 Wages cannot be paid from an account that crew hold',
      '8 The vessel “Tern” is not known',
    ]);
    const mapped = await read(readEntries, content, {
      names: { [unknown[0].key]: 'tern', [unknown[1].key]: AS_NEW },
    });
    const [{ vesselId, categoryId }] = valuesIn(mapped);
    expect([vesselId, mapped.newCategories.get(categoryId).name]).toEqual(['tern', 'Pilots']);
  });

  test.each([
    ['dateOrder', '01/02/2026,Fuel,€5'],
    ['purchasesPositive', '2026-01-02,Fuel,-€5'],
    ['currency', '2026-01-02,Fuel,5'],
  ])('ask for the %s', async (option, row) => {
    expect((await read(readEntries, `Date,Category,Amount\n${row}`)).ask).toBe(option);
  });

  test('bring back the category that undoing them archived', async () => {
    const pilots = { id: 'import_1', name: 'Pilots', archived: true };
    const file = await openFile(Buffer.from('Date,Category,Amount\n2026-01-02,Pilots,€5'));
    const { newCategories } = readEntries(file, onHalcyon, { ...fleet, categories: [pilots] });
    expect([...newCategories.values()]).toEqual([{ ...pilots, archived: false }]);
  });

  test('in a closed month, or like one that is logged, are remarked on', async () => {
    const entries = savedBy(await read(readEntries, ENTRIES[0]));
    expect(
      remarksOn(entries, { closed: { halcyon: { month: '2026-03' } }, logged: entries.slice(1) }),
    ).toEqual([
      '2 entries are dated in a closed month, and will count in the first open one.',
      '1 entry is of the same vessel, date and amount as one that is logged already.',
    ]);
  });

  test('come back from our own CSV with the same totals, and not at all into the fleet that has them', async () => {
    const categories = new Map(CATEGORIES.map((category) => [category.id, category]));
    const anyLocale = fc.constantFrom('en-GB', 'de-DE');
    const holds = fc.asyncProperty(
      anyEntries(['halcyon', 'tern']),
      anyRates,
      anyLocale,
      async (made, fxRates, locale) => {
        const rates = rateBook(fxRates, 'EUR');
        const entries = made
          .filter(({ deletedAt }) => !deletedAt)
          .map((entry, index) => ({
            ...entry,
            id: `e${index}`,
            createdBy: entry.charged ? 'manager' : 'chef',
            note: '=1, "a"\nb',
            ...(entry.vesselId === 'halcyon' && index % 3 === 0 && { charterId: 'smith' }),
          }));
        fc.pre(entries.length > 0);
        const reading = await read(
          readEntries,
          entriesCsv(entries, { rates, nameOf: namesFrom(fleet), categories, locale, today: fleet.today }),
        );
        const totalsOf = (records) => {
          const { total, chartered, byCategory } = spendingOf([{ records }], rates);
          return [total, chartered, byCategory, owedTally(records, rates)];
        };
        expect(reading.bad).toEqual([]);
        expect(totalsOf(savedBy(reading))).toEqual(totalsOf(entries));
        expect(savedBy(reading, entries)).toEqual([]);
      },
    );
    await fc.assert(holds, { seed: 22, numRuns: 40 });
  });
});

test.each(CHARTS)('categories are added or amended from %j', async (content) => {
  const { drafts } = await read(readCategories, content);
  expect(planCategories(drafts, fleet.categories).saves).toMatchObject([
    { values: { id: 'fuel', name: 'Fuel' }, set: { code: '0510' }, was: {} },
    { values: { name: 'Pilots', code: '0520', department: 'Voyage' } },
  ]);
});

test.each(BUDGETS)('budgets are read from %j', async (content) => {
  const { drafts, question } = await read(readBudgets, content);
  expect(
    question ?? planBudgets(drafts, among([])).saves.map(({ values }) => `${values.id} ${values.cents}`),
  ).toEqual(['halcyon_2026-01_fuel_EUR 1200000', 'halcyon_2026-02_fuel_EUR 50000']);
});

test('budgets need their year and the base currency', async () => {
  expect((await read(readBudgets, 'Category,Jan,Feb\nFuel,1,2')).ask).toBe('year');
  expect((await read(readBudgets, 'Category,Dec,Jan\nFuel,1,2')).question).toMatch(/another year/);
  expect((await read(readBudgets, 'Category,Jan-26\nFuel,$1')).bad[0].reason).toMatch(/budgets are in EUR/);
});

test('a template changes nothing until it is filled in', async () => {
  const chart = await read(readCategories, categoriesTemplate(fleet, 'de-DE'));
  expect(planCategories(chart.drafts, fleet.categories)).toEqual({ saves: [], known: 4 });
  expect(
    valuesIn(await read(readBudgets, budgetsTemplate(fleet, 'de-DE').replace('Fuel;;', 'Fuel;;12,5'))),
  ).toEqual([
    { vesselId: 'halcyon', categoryId: 'fuel', month: '2026-02', cents: 1250, baseCurrency: 'EUR' },
  ]);
});

test.each([
  ['entries', readEntries, ENTRIES],
  ['categories', readCategories, CHARTS],
  ['budgets', readBudgets, BUDGETS],
])('a damaged file of %s gives rows, a question or a refusal', async (_, reader, files) => {
  const holds = fc.asyncProperty(anyDamaged(files), async (bytes) => {
    const outcome = await read(reader, bytes).catch((error) => error);
    if (outcome instanceof Error) expect(outcome).toBeInstanceOf(Refusal);
    else expect(outcome.ask ?? outcome.drafts).toBeTruthy();
  });
  await fc.assert(holds, { seed: 22, numRuns: 600 });
});
