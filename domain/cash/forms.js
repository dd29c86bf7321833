import { z } from 'zod';
import { plainFigures } from '../figures.js';
import { dependingOn, readAmount, typedAs } from '../finance/typedValues.js';
import { sumOf } from '../money.js';
import { counts, moneyAccounts } from '../tables/cash.js';

const MINUS = /^\s*[-−–]\s*/;
const isZero = (text) => /^\D*0[0.,]*\D*$/.test(plainFigures(text));

/** Cash that is counted may come to nothing. */
export const readCounted = (text, locale, currency) =>
  isZero(text) ? { cents: 0 } : readAmount(text, locale, currency);

/** A card or an overdrawn account may open below nothing. */
export function readBalance(text, locale, currency) {
  const { cents, error } = readCounted(text.replace(MINUS, '').trim() || '0', locale, currency);
  return { error, cents: MINUS.test(text) ? 0 - cents : cents };
}

export const accountForm = (locale) =>
  dependingOn(({ currency }) =>
    z.object({
      ...moneyAccounts.schema.shape,
      openingCents: typedAs((text) => readBalance(text, locale, currency)),
    }),
  );

export const countForm = ({ locale, currency, today }) =>
  z.object({
    cents: typedAs((text) => readCounted(text, locale, currency)),
    date: counts.schema.shape.date.refine((date) => date <= today, 'That is in the future'),
    note: counts.schema.shape.note,
    toUserId: counts.schema.shape.toUserId,
  });

const NOTES = { EUR: [500, 200, 100, 50, 20, 10, 5], USD: [100, 50, 20, 10, 5, 1], GBP: [50, 20, 10, 5] };

export const notesOf = (currency) => NOTES[currency] ?? [1000, 500, 200, 100, 50, 20, 10, 5];

/** What a tally comes to: `notes` are how many were typed of each note, and `rest` is the coins and any others. */
export function tallyOf({ notes, rest }, locale, currency) {
  const numbers = notes.map((text) => Number(plainFigures(text)));
  const { cents } = readCounted(rest.trim() || '0', locale, currency);
  if (cents === undefined || !numbers.every((number) => Number.isInteger(number) && number >= 0))
    return undefined;
  return cents + sumOf(notesOf(currency).map((value, index) => value * 100 * numbers[index]));
}
