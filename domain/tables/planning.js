import { z } from 'zod';
import { fixedRateRefusal, rateId } from '../closing/fixedRates.js';
import { formatMonth } from '../dates.js';
import { keptRate } from '../finance/rates.js';
import { keepsBooks } from '../roles.js';
import { managersOnly, narrowed, ownVessels, wholeFleet } from './access.js';
import { baseCurrency, cents, currency, id, month, withinLimit } from './fields.js';
import { history, NOT_UNDER_WAGES } from './finance.js';

export const fxRates = {
  schema: z
    .object({
      month: month(),
      currency: currency(),
      baseCurrency: baseCurrency(),
      toBase: z
        .number('Enter a rate')
        .min(0.00000001, 'Rate must be at least 0.00000001')
        .max(1000, 'Rate must be at most 1,000')
        .refine((rate) => keptRate(rate) === rate, 'Use at most six significant digits'),
    })
    .refine((rate) => rate.currency !== rate.baseCurrency, 'The base currency needs no rate'),
  fixed: ['month', 'currency', 'baseCurrency'],
  idOf: rateId,
  deletable: true,
  reads: wholeFleet,
  refusal: managersOnly('set exchange rates'),
  check: fixedRateRefusal,
  title: (rate) => `Rate · ${rate.currency}, ${formatMonth(rate.month)}`,
};

export const budgets = {
  schema: z
    .object({
      vesselId: id('Choose a vessel'),
      month: month(),
      categoryId: id('Choose a category'),
      baseCurrency: baseCurrency(),
      cents: cents(),
    })
    .check(withinLimit),
  fixed: ['vesselId', 'month', 'categoryId', 'baseCurrency'],
  idOf: (budget) => `${budget.vesselId}_${budget.month}_${budget.categoryId}_${budget.baseCurrency}`,
  deletable: true,
  reads: (user) => (keepsBooks(user) ? narrowed(ownVessels(user), NOT_UNDER_WAGES) : history.reads(user)),
  refusal: managersOnly('set budgets'),
  title: (budget, { nameOf }) =>
    `Budget · ${nameOf('categories', budget.categoryId)}, ${formatMonth(budget.month)}`,
};
