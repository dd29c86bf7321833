import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { CURRENCIES, MAX_CENTS, convertCents, currencyIn, formatMoney, parseAmount } from './money.js';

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
    ['€', 'in figures'],
    ['€250 USD', 'one currency'],
  ])('refuses "%s" and says why', (text, why) => {
    expect(parseAmount(text, 'en-GB').error).toMatch(why);
  });

  it('reads back whatever the app or a locale prints', () => {
    const cases = [anyCents, fc.constantFrom(...CURRENCIES), fc.constantFrom(...LOCALES)];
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

  it('agrees with whole-number arithmetic', () => {
    fc.assert(
      fc.property(anyCents, fc.integer({ min: 1, max: 1e9 }), (cents, millionths) => {
        const exact = (BigInt(cents) * BigInt(millionths) + 500000n) / 1000000n;
        expect(convertCents(cents, millionths / 1e6)).toBe(Number(exact));
      }),
    );
  });
});
