import { z } from 'zod';
import { CURRENCY_CODES, MAIN_CURRENCIES } from '../currencies.js';
import { excessOf } from '../money.js';

const tooLong = (max) => `Use at most ${max.toLocaleString('en-GB')} characters`;

/** Forms hold '' or null for an empty field; records leave it out. */
export const optional = (schema) =>
  z.preprocess((value) => (value === null || value?.trim?.() === '' ? undefined : value), schema.optional());

export const text = (max, missing = 'Fill this in') =>
  z.string(missing).trim().min(1, missing).max(max, tooLong(max));

export const id = (missing = 'Choose one') => z.string(missing).regex(/^[\w-]{1,160}$/, missing);

export const choice = (labels, missing = 'Choose one') => z.enum(Object.keys(labels), missing);

export const date = (missing = 'Choose a date') =>
  z.iso.date(missing).regex(/^(19|20)\d\d-/, 'Check the year');

export const month = () => z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/, 'Choose a month');

export const time = () => z.int().positive();

export const currency = () => z.enum(CURRENCY_CODES, 'Choose a currency');

export const baseCurrency = () => z.enum(MAIN_CURRENCIES, 'Choose a currency');

/** Its limit depends on its currency, so the record that holds it also checks `withinLimit`. */
export const cents = () => z.int('Enter an amount').min(1, 'Amount must be greater than 0');

/** A check on a whole record: `faultIn(record)` gives a sentence for `field` if something is wrong. */
export const checkOn = (field, faultIn) =>
  z.superRefine((record, context) => {
    const message = faultIn(record);
    if (message) context.addIssue({ code: 'custom', path: [field], message });
  });

export const withinLimit = checkOn('cents', (money) =>
  excessOf(money.cents, money.currency ?? money.baseCurrency),
);

export const file = (missing = 'Attach a file') => text(240, missing);

/** Some of a record's fields, before its own schema has checked them. */
export const fieldValues = () => z.record(z.string().regex(/^[A-Za-z]{1,40}$/), z.json());
