// What earlier entries say about the next one.
import { inCurrencyOrder } from '../currencies.js';
import { remembered } from '../remembered.js';
import { nameKey } from '../search.js';
import { USUAL_CATEGORIES } from '../usualCategories.js';
import { authorOf, isLive } from './entries.js';

function mostUsed(entries, valuesIn) {
  const uses = new Map();
  for (const entry of entries.filter(isLive)) {
    for (const value of valuesIn(entry)) uses.set(value, (uses.get(value) ?? 0) + 1);
  }
  return [...uses.keys()].sort((a, b) => uses.get(b) - uses.get(a));
}

/** The ids of the `categories` and the names of the `suppliers` in use, first those used most for this `kind`. */
export function habitsOf(entries, kind) {
  const alike = entries.filter((entry) => entry.kind === kind);
  const ranked = (valuesIn) => [...new Set([...mostUsed(alike, valuesIn), ...mostUsed(entries, valuesIn)])];
  return {
    categories: ranked((entry) => entry.split?.categoryIds ?? [entry.categoryId]),
    suppliers: ranked((entry) => (entry.supplier ? [entry.supplier] : [])),
  };
}

/** Gives a category's place in a list: those `used`, in that order, then the fleet's own, then those it began with. */
export const placeAmong = (used) => (categoryId) =>
  used.includes(categoryId)
    ? used.indexOf(categoryId)
    : used.length + 1 + USUAL_CATEGORIES.findIndex(({ id }) => id === categoryId);

const inUse = remembered(({ records }) => {
  const [currencies, authors] = [new Set(), new Map()];
  for (const entry of records.filter(isLive)) {
    currencies.add(entry.currency);
    authors.set(authorOf(entry), entry.loggedByName);
  }
  return { currencies: [...currencies], authors: [...authors] };
});

/** The groups' `currencies`, and a Map from each of their `authors` to the name that a correction noted, if any. */
export const inUseIn = (groups) => ({
  currencies: inCurrencyOrder(groups.flatMap((group) => inUse(group).currencies)),
  authors: new Map(groups.flatMap((group) => inUse(group).authors)),
});

const latestFirst = (a, b) => b.date.localeCompare(a.date) || b.updatedAt - a.updatedAt;

const latestBySupplier = remembered(({ records }) => {
  const named = records.filter((entry) => entry.supplier && isLive(entry));
  return new Map(
    named
      .sort(latestFirst)
      .reverse()
      .map((entry) => [nameKey(entry.supplier), entry]),
  );
});

/** The category of a supplier's last entry on this vessel, or else on any. */
export function lastCategoryOf(supplier, groups, vesselId) {
  const key = nameKey(supplier);
  const latest = groups.flatMap((group) => latestBySupplier(group).get(key) ?? []).sort(latestFirst);
  return (latest.find((entry) => entry.vesselId === vesselId) ?? latest[0])?.categoryId;
}
