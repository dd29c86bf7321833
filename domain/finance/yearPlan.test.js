import { describe, expect, it } from 'vitest';
import { readPastedBudgets } from './pastedBudgets.js';
import { monthsOfYear } from './periods.js';
import { filledRow, planChanges } from './yearPlan.js';

const months = monthsOfYear(2027);
const context = {
  months,
  base: 'EUR',
  locale: 'en-GB',
  categories: [
    { id: 'fuel', name: 'Fuel', code: '5110' },
    { id: 'deck', name: 'Deck' },
    { id: 'paint', name: 'Paint', code: '5320' },
  ],
};

it('spreads a yearly figure in whole units, to the cent', () => {
  expect(Object.values(filledRow('fuel', months, { cents: 1_000_050, spread: true })).join(' ')).toBe(
    '834 834 834 834 833 833 833 833 833 833 833 833.50',
  );
});

it('saves only the cells that differ, and removes one that was emptied', () => {
  const stored = new Map(months.slice(0, 3).map((month) => [`fuel ${month}`, 100_000]));
  const typed = { 'fuel 2027-01': '1,000', 'fuel 2027-02': '', 'fuel 2027-03': 'lots', 'deck 2027-01': '€5' };
  expect(planChanges(typed, stored, context)).toMatchObject([
    { month: '2027-02', was: 100_000, cents: 0 },
    { month: '2027-03', error: expect.stringContaining('in figures') },
    { categoryId: 'deck', was: 0, cents: 500 },
  ]);
});

describe('cells pasted from a spreadsheet', () => {
  const paste = (rows, at) =>
    readPastedBudgets(rows.map((row) => `${row.join('\t')}\r\n`).join(''), { ...context, at });
  const twelve = Array(12).fill('1,000.00');
  const yearOfFuel = { cells: filledRow('fuel', months, { cents: 100_000 }), leftOut: [] };

  it.each([
    [['Fuel', ...twelve]],
    [[' FUEL ', ...twelve, '12,000.00']],
    [['5110', ...twelve]],
    [['5110', 'Fuel', ...twelve]],
    [['Fuel', '5110', ...twelve]],
    [['5110 - Fuel', ...twelve]],
    [['Deck', 'Fuel', ...Array(12).fill('€ 1.000,00')]],
    [['Fuel', ...Array(12).fill('999.999999')]],
  ])('fill a year from %j', (row) => {
    expect(paste([row])).toEqual(yearOfFuel);
  });

  it('go by the months’ headings, pass over titles, and name what they leave out', () => {
    expect(
      paste([
        ['Budget 2027'],
        ['Category', 'Mar-27', 'April', '2027-05', 'Total'],
        ['Technical', '', '', '', ''],
        ['Deck', '10', '-', 'tbc', '10'],
        ['Helicopter', '1', '2', '3', '6'],
        ['deck', '1', '2', '3', '6'],
      ]),
    ).toEqual({
      cells: { 'deck 2027-03': '10', 'deck 2027-04': '', 'deck 2027-05': 'tbc' },
      leftOut: [
        '“Helicopter” is not the name or code of a category.',
        '“deck” is there twice; the first is used.',
      ],
    });
  });

  it('run on from the cell that they were pasted in, but never past December or the last row', () => {
    expect(
      paste([['5110', '2'], ['3', '4', '5000'], ['6']], { categoryId: 'deck', month: '2027-11' }),
    ).toEqual({
      cells: { 'deck 2027-11': '5110', 'deck 2027-12': '2' },
      leftOut: ['Row 2 has 3 amounts for 2 months.', 'Row 3 is below the last category.'],
    });
  });

  it('do not take a yearly figure for January’s, nor a total that comes first', () => {
    expect(paste([['Fuel', '12000']]).leftOut).toEqual(['“Fuel” has 1 amount for 12 months.']);
    expect(paste([['Fuel', '12000', ...twelve]]).leftOut).toEqual(['“Fuel” has 13 amounts for 12 months.']);
  });
});
