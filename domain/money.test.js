import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { CURRENCIES, CURRENCY_CODES, MAIN_CURRENCIES } from './currencies.js';
import {
  MAX_CENTS,
  MAX_CENTS_IN_ANY,
  convertCents,
  currencyIn,
  formatMoney,
  parseAmount,
  shareOut,
} from './money.js';

const LOCALES = ['en-GB', 'en-US', 'de-DE', 'fr-FR', 'it-IT', 'es-ES', 'nl-NL', 'de-CH'];
const anyCents = fc.integer({ min: 1, max: MAX_CENTS });

describe('parseAmount', () => {
  it.each([
    ['86,40', 8640],
    ['1.659,84', 165984],
    ['1,659.84', 165984],
    ['1 659,84', 165984],
    ['1’659.84', 165984],
    ['€250', 25000],
    ['250 eur', 25000],
    ['US$ 12.5', 1250],
    ['.5', 50],
    ['12.', 1200],
    ['1.250,-', 125000],
    ['1.250,—', 125000],
    ['1‘659.84', 165984],
    ['\u202d1659.84\u202c', 165984],
    ['12€50', 1250],
    ['١٢٥٠٫٥٠', 125050],
    ['۱۲٬۵۰۰', 1250000],
    ['12,34,567.89', 123456789],
    ['1,00,000', 10000000],
    ['$.50', 50],
    ['1.250,- €', 125000],
    ['1.000.000', 100000000],
    ['10,000,000.00', MAX_CENTS],
  ])('reads %s in every locale', (text, cents) => {
    for (const locale of LOCALES) expect(parseAmount(text, locale)).toEqual({ cents });
  });

  it('takes one separator before three digits as grouping, unless it is the decimal mark', () => {
    expect(parseAmount('1,250', 'en-GB')).toEqual({ cents: 125000 });
    expect(parseAmount('1.250', 'de-DE')).toEqual({ cents: 125000 });
    expect(parseAmount('1.250', 'en-GB').error).toMatch('2 decimals');
    expect(parseAmount('1,250', 'de-DE').error).toMatch('2 decimals');
  });

  it.each([
    ['', 'Enter an amount'],
    ['0.00', 'greater than 0'],
    ['-5', 'greater than 0'],
    ['10,000,000.01', 'at most 10,000,000'],
    ['0,250', '2 decimals'],
    ['1e3', 'in figures'],
    ['12 50', 'in figures'],
    ['1.234.56', 'in figures'],
    ['5k', 'in figures'],
    ['12 doubloons', 'in figures'],
    ['10,000,001 USD', 'at most 10,000,000'],
    ['¥1200.50', 'JPY has no decimals'],
    ['kr 95', 'may be DKK or ISK or NOK or SEK'],
    ['12,500 TND', 'may be 12.50 or 12500'],
    ['€', 'in figures'],
    ['€250 USD', 'one currency'],
  ])('refuses "%s" and says why', (text, why) => {
    expect(parseAmount(text, 'en-GB').error).toMatch(why);
  });

  it.each([
    ['4850 TRY', 485_000, 'TRY'],
    ['4.850,00 TL', 485_000, 'TRY'],
    ['₺4850', 485_000, 'TRY'],
    ['EC$312', 31_200, 'XCD'],
    ['$312 xcd', 31_200, 'XCD'],
    ['$312', 31_200, 'USD'],
    ['¥1,200', 120_000, 'JPY'],
    ['1.200 JPY', 120_000, 'JPY'],
    ['Rp 1.750.000.000', 175_000_000_000, 'IDR'],
    ['Rp.95000', 9_500_000, 'IDR'],
    ['₹1,25,000/-', 12_500_000, 'INR'],
    ['٤٥٠ د.إ', 45_000, 'AED'],
    ["CHF 1'250.–", 125_000, 'CHF'],
  ])('reads %s, and its currency', (text, cents, currency) => {
    for (const locale of LOCALES) expect(parseAmount(text, locale)).toEqual({ cents });
    expect(currencyIn(text, 'EUR')).toBe(currency);
  });

  it('takes a shared sign, the decimals and the limit from the currency that is chosen', () => {
    expect([currencyIn('$312', 'XCD'), currencyIn('kr 95', 'NOK')]).toEqual(['XCD', 'NOK']);
    expect(parseAmount('Rs.500', 'en-GB', 'LKR')).toEqual({ cents: 50_000 });
    expect(parseAmount('1750000000', 'en-GB', 'IDR')).toEqual({ cents: 175_000_000_000 });
    expect(parseAmount('12.500', 'en-GB', 'TND')).toEqual({ cents: 1250 });
  });

  it('reads back every currency as the app prints it', () => {
    for (const code of CURRENCY_CODES) {
      const printed = formatMoney(123_400, code);
      expect([parseAmount(printed, 'en-GB'), currencyIn(printed)]).toEqual([{ cents: 123_400 }, code]);
    }
    expect(['JPY', 'XCD'].map((code) => formatMoney(120_000, code))).toEqual(['¥1,200', 'EC$1,200.00']);
    expect(CURRENCIES.XCD.countries.map(({ code }) => code)).toContain('AG');
  });

  it('reads back whatever the app or a locale prints', () => {
    const cases = [anyCents, fc.constantFrom(...MAIN_CURRENCIES), fc.constantFrom(...LOCALES)];
    fc.assert(
      fc.property(...cases, (cents, currency, locale) => {
        const local = (cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 });
        expect(parseAmount(local, locale)).toEqual({ cents });
        expect(parseAmount(formatMoney(cents, currency), locale)).toEqual({ cents });
        expect(currencyIn(formatMoney(cents, currency))).toBe(currency);
      }),
    );
  });
});

describe('convertCents', () => {
  it('rounds a half up where floating point would round it down', () => {
    expect(convertCents(100, 1.005)).toBe(101);
    expect(convertCents(-100, 1.005)).toBe(-101);
  });

  it('is exact for six significant digits, however small the rate and large the amount', () => {
    const cases = [
      fc.integer({ min: 1, max: MAX_CENTS_IN_ANY }),
      fc.integer({ min: 100_000, max: 999_999 }),
      fc.integer({ min: 5, max: 13 }),
    ];
    const isExact = (cents, digits, decimals) => {
      const unit = 10n ** BigInt(decimals);
      const exact = (BigInt(cents) * BigInt(digits) + unit / 2n) / unit;
      expect(convertCents(cents, Number(`${digits}e-${decimals}`))).toBe(Number(exact));
    };
    fc.assert(fc.property(...cases, isExact), { seed: 1, numRuns: 2000 });
  });

  it('agrees with whole-number arithmetic', () => {
    fc.assert(
      fc.property(anyCents, fc.integer({ min: 1, max: 1e9 }), (cents, millionths) => {
        const exact = (BigInt(cents) * BigInt(millionths) + 500000n) / 1000000n;
        expect(convertCents(cents, millionths / 1e6)).toBe(Number(exact));
      }),
    );
  });
});

it('shares the odd cents out by largest remainder', () => {
  expect(shareOut(100, [1, 1, 1])).toEqual([34, 33, 33]);
  expect(shareOut(-10, [14, 29, 57])).toEqual([-1, -3, -6]);
});
