// A close fixes the rates that it used. It fixes the main currencies' too, since its report can be in any of those.
import { isMainCurrency } from '../currencies.js';
import { formatMonth } from '../dates.js';
import { crossRates } from '../finance/rates.js';
import { locked } from '../refusal.js';

export const rateId = (rate) => `${rate.month}_${rate.currency}_${rate.baseCurrency}`;

/** The close that has fixed a month's rate for a currency, under whichever base. */
export const closeFixing = ({ month, currency }, closes) =>
  closes.find(
    (close) =>
      !close.deletedAt &&
      (isMainCurrency(currency) ? month <= close.month : close.ratesUsed.includes(`${month} ${currency}`)),
  );

/** A rate that is missing can still be set, once. Not under another base, where it would displace the worked-out one. */
export async function fixedRateRefusal({ user, before, after, get, list }) {
  const { baseCurrency } = (await get('organisations', user.orgId)) ?? {};
  const fillsGap = (!before || before.deletedAt) && after.baseCurrency === baseCurrency;
  const close = !fillsGap && closeFixing(after, await list('closes', []));
  const vessel = close && (await get('vessels', close.vesselId));
  return (
    close &&
    locked(
      `${vessel.name} has closed ${formatMonth(close.month)} with this rate. Reopen that month to change it.`,
    )
  );
}

/** Under a new base, closed months keep their worth: their rates are worked out from the fixed ones. */
export async function ratesForNewBase({ before, after, list, now }) {
  if (before.baseCurrency === after.baseCurrency || !before.closed) return [];
  const [fxRates, closes] = await Promise.all([list('fxRates', []), list('closes', [])]);
  // A rate from an earlier spell under this base is not what a close under another base used.
  const isStale = (rate) => {
    const since = closes.filter((close) => close.at >= rate.updatedAt && closeFixing(rate, [close]));
    return since.length > 0 && since.every((close) => close.base !== rate.baseCurrency);
  };
  const known = new Set(fxRates.filter((rate) => !rate.deletedAt && !isStale(rate)).map(({ id }) => id));
  return crossRates(fxRates, before.baseCurrency, after.baseCurrency)
    .filter((rate) => closeFixing(rate, closes) && !known.has(rateId(rate)))
    .map((rate) => ({
      table: 'fxRates',
      id: rateId(rate),
      fields: { ...rate, deletedAt: null, updatedAt: now },
    }));
}
