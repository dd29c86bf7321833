import { describe, expect, it } from 'vitest';
import { entryForm, entryFormValues, fixedFormValues } from './entryForm.js';
import { paymentForm, ratesForm } from './forms.js';
import { describeInverse, formatRate, rateBook, suggestRate } from './rates.js';

const today = '2026-03-20';
const entry = (fields) => ({
  id: 'a',
  vesselId: 'halcyon',
  kind: 'expense',
  categoryId: 'fuel',
  cents: 25_000,
  currency: 'EUR',
  date: '2026-03-02',
  ...fields,
});
const shares = (...typed) => typed.map((cents, index) => ({ categoryId: `category${index}`, cents }));

describe('an entry’s form', () => {
  const read = (fields, stored) =>
    entryForm({ locale: 'en-GB', today, base: 'EUR', findEntry: () => stored }).safeParse({
      ...entryFormValues(stored ?? entry()),
      ...fields,
    });

  it.each([
    [{ cents: '10,000,000.01' }, 'cents'],
    [{ cents: '$250', currency: 'EUR' }, 'cents'],
    [{ cents: '250.50', currency: 'JPY' }, 'cents'],
    [{ kind: 'invoice', currency: 'EUR', paid: '£100' }, 'paid'],
    [{ kind: 'invoice', paid: '100', paidOn: '0027-01-09' }, 'paidOn'],
    [{ kind: 'wage' }, 'crewUserId'],
    [{ kind: 'invoice', dueDate: '2026-03-01' }, 'dueDate'],
    [{ date: '2062-03-01' }, 'date'],
    [{ categoryId: 'crew-wages' }, 'categoryId'],
    [{ split: shares('100', '149.99') }, 'split,1,cents'],
    [{ split: shares('250', '') }, 'split,1,cents'],
    [{ split: [{ categoryId: '', cents: '1' }, ...shares('')] }, 'split,0,categoryId'],
    [{ split: [...shares('1'), { categoryId: 'crew-wages', cents: '' }] }, 'split,1,categoryId'],
    [{ taxCents: '250.01' }, 'taxCents'],
    [{ taxCents: '200%' }, 'taxCents'],
    [{ charged: '€230' }, 'charged'],
  ])('refuses %j at its field', (fields, field) => {
    expect(read(fields).error.issues.map(({ path }) => path.join())).toEqual([field]);
  });

  it('clears what belongs to another type', () => {
    const { data } = read({ cents: '10,000,000.00', dueDate: today, paid: '5', crewUserId: 'lukasz' });
    expect(data).toMatchObject({ cents: 1e9, dueDate: undefined, paid: undefined, crewUserId: undefined });
    const wage = read({
      kind: 'wage',
      crewUserId: 'lukasz',
      split: shares('1'),
      taxCents: 'x',
      charged: 'x',
    });
    expect(wage.data).toMatchObject({ split: undefined, taxCents: undefined, charged: undefined });
  });

  it('gives the rest of a split to the one share left empty', () => {
    expect(read({ split: shares('100', '', '49,99') }).data).toMatchObject({
      categoryId: 'category0',
      split: { categoryIds: ['category0', 'category1', 'category2'], cents: [10_000, 10_001, 4999] },
    });
  });

  it.each([
    [{ cents: '120', taxCents: '20%' }, 2000],
    [{ cents: '100', taxCents: '5,5', taxInPerCent: true }, 521],
    [{ cents: '100', taxCents: '5,5' }, 550],
    [{ cents: '1000', currency: 'JPY', taxCents: '10 %' }, 9100],
    [{ cents: '100', taxCents: '0%' }, undefined],
  ])('takes the tax of %j out of the amount', (fields, taxCents) => {
    expect(read(fields).data).toMatchObject({ taxCents });
  });

  it('gives back an entry as it was opened, one that 1.0 filed under Crew wages included', () => {
    const full = entry({
      cents: 175_000_000_000,
      currency: 'IDR',
      charged: { cents: 11_000_000, currency: 'USD' },
      split: { categoryIds: ['fuel', 'deck'], cents: [174_000_000_000, 1_000_000_000] },
      taxCents: 17_000_000_000,
      invoiceNumber: 'A-1',
    });
    for (const stored of [full, entry({ categoryId: 'crew-wages' })])
      expect(read({}, stored).data).toMatchObject(stored);
  });

  it('puts back what a payment fixed, with what a refused change of type had cleared', () => {
    const wage = entry({ kind: 'wage', crewUserId: 'lukasz', dueDate: today, payments: { a: { cents: 1 } } });
    const fixed = {
      kind: 'wage',
      cents: '250.00',
      currency: 'EUR',
      charged: '',
      chargedCurrency: '',
      ownPocket: false,
    };
    expect(fixedFormValues(wage, 'wage')).toEqual({
      ...fixed,
      supplier: '',
      invoiceNumber: '',
      split: [],
      taxCents: '',
      charterId: '',
    });
    expect(fixedFormValues(wage, 'expense')).toEqual({
      ...fixed,
      crewUserId: 'lukasz',
      dueDate: today,
      paid: '',
    });
  });
});

it('refuses a payment typed in another currency, and takes its charge in the base', () => {
  const read = (fields) =>
    paymentForm({ currency: 'GBP', base: 'EUR' }).safeParse({ date: today, ...fields });
  expect(read({ cents: '€400' }).error.issues[0].message).toBe('Enter the amount in GBP');
  expect(read({ cents: '400', charged: '475.10' }).data.charged).toEqual({ cents: 47_510, currency: 'EUR' });
});

describe('a rate', () => {
  it.each([
    [{ toBase: '1,185' }, 1.185],
    [{ toBase: '.92' }, 0.92],
    [{ toBase: '1.185432' }, 1.185432],
    [{ toBase: '0.1234567' }, 0.123457],
    [{ toBase: '0.0000579712' }, 0.0000579712],
    [{ toBase: '0' }, undefined],
    [{ toBase: 'one' }, undefined],
    [{ toBase: '' }, undefined],
    [{ fromBase: '1,087', currency: 'USD' }, 0.919963],
    [{ fromBase: '36,95', currency: 'TRY' }, 0.0270636],
    [{ fromBase: '17,250', currency: 'IDR' }, 0.000057971],
  ])('typed as %j is %s', (typed, toBase) => {
    const rate = { toBase: '', fromBase: '', isInverse: 'fromBase' in typed, ...typed };
    expect(ratesForm('en-GB').safeParse({ rates: [rate] }).data?.rates[0].toBase).toBe(toBase);
  });

  it('is shown in full, and the other way round as it was typed', () => {
    expect([1, 0.92, 0.0000579712, 17_250].map((rate) => formatRate(rate)).join(' ')).toBe(
      '1.00 0.92 0.0000579712 17250.00',
    );
    expect(describeInverse('NOK', 0.105263, 'USD')).toBe('1 USD = 9.50 NOK');
  });

  it('is suggested from its own month’s charges, or else from the last month', () => {
    const book = rateBook([{ month: '2026-01', currency: 'TRY', baseCurrency: 'EUR', toBase: 0.03 }], 'EUR');
    const charged = (cents) => ({ cents, currency: 'EUR' });
    const records = [
      entry({ currency: 'TRY', cents: 300_000, charged: charged(8000) }),
      entry({ currency: 'TRY', charged: charged(1), deletedAt: 1 }),
      entry({
        kind: 'invoice',
        currency: 'TRY',
        date: '2026-02-01',
        payments: { a: { cents: 100_000, date: today, charged: charged(2800) } },
      }),
    ];
    const suggested = (month) => suggestRate({ month, currency: 'TRY' }, [{ records }], book);
    expect(['2026-03', '2026-02'].map(suggested)).toEqual([
      { toBase: 0.027, charges: 2 },
      { toBase: 0.03, month: '2026-01' },
    ]);
  });
});
