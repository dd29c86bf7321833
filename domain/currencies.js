import { countries } from 'countries-list';
import { currencies } from 'countries-list/currencies';

/** A fleet keeps its books in one of these, and each is one tap away in a form. */
export const MAIN_CURRENCIES = ['EUR', 'USD', 'GBP'];

export const isMainCurrency = (code) => MAIN_CURRENCIES.includes(code);

// ISO 4217 also lists funds, metals and units of account, in which nobody is billed.
const NOT_MONEY = /^(BOV|CH[EW]|CLF|COU|MXV|USN|UY[IW]|X(?!AF|CD|CG|OF|PF)..)$/;

// Each of these means one currency the world over. The first is the one that the app prints.
const OWN_SIGNS = {
  EUR: ['€', 'euro', 'euros'],
  USD: ['US$', '$US', '$'],
  GBP: ['£'],
  AUD: ['A$', 'AU$'],
  BRL: ['R$'],
  CAD: ['CA$', 'C$'],
  CNY: ['CN¥', 'RMB'],
  HKD: ['HK$'],
  JPY: ['¥', 'JP¥', '円'],
  MXN: ['MX$'],
  NZD: ['NZ$'],
  SGD: ['S$'],
  TWD: ['NT$'],
  XCD: ['EC$'],
};
const ALSO_WRITTEN = { TRY: ['TL'], CHF: ['Fr'] };

const countriesUsing = (code) =>
  Object.entries(countries)
    .filter(([, { currency }]) => currency.includes(code))
    .map(([country, { name, alias = [] }]) => ({ code: country, name, aliases: alias }));

function currencyOf(code) {
  const { name, symbol, symbolNative, decimals } = currencies[code];
  const ownSigns = OWN_SIGNS[code] ?? [];
  return {
    code,
    name,
    decimals,
    ownSigns,
    signs: [...new Set([...ownSigns, ...(ALSO_WRITTEN[code] ?? []), symbol, symbolNative, code])],
    get countries() {
      return countriesUsing(code);
    },
  };
}

/** The main three first, and then by code. */
export const CURRENCY_CODES = [...new Set([...MAIN_CURRENCIES, ...Object.keys(currencies).sort()])].filter(
  (code) => !currencies[code].withdrawn && !NOT_MONEY.test(code),
);

/**
 * By code: `{ code, name, decimals, signs, ownSigns, countries }`. `signs` are all the ways in which it is written,
 * some of which, like "kr", others share. Each country is `{ code, name, aliases }`.
 */
export const CURRENCIES = Object.fromEntries(CURRENCY_CODES.map((code) => [code, currencyOf(code)]));

const PLACES = new Map(CURRENCY_CODES.map((code, place) => [code, place]));

/** The codes, each once, in the order of CURRENCY_CODES. */
export const inCurrencyOrder = (codes) => [...new Set(codes)].sort((a, b) => PLACES.get(a) - PLACES.get(b));

const plainSign = (sign) => sign.toLowerCase().replace(/[\s.]/g, '');

const BY_SIGN = new Map();
for (const { code, signs } of Object.values(CURRENCIES)) {
  for (const sign of new Set(signs.map(plainSign))) BY_SIGN.set(sign, [...(BY_SIGN.get(sign) ?? []), code]);
}

/** The currencies that a sign or code may stand for. */
export const currenciesWritten = (sign) => BY_SIGN.get(plainSign(sign)) ?? [];

/** Of the currencies that share a sign, the one that it means unless another is expected. */
export const usualMeaning = (sign) =>
  currenciesWritten(sign).find((code) => CURRENCIES[code].ownSigns.map(plainSign).includes(plainSign(sign)));
