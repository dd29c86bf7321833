// Finds the fleet's records by the names that a file gives them.
import { categoryNamed } from '../../finance/categoryNamed.js';
import { refuseIf, schemaRefusal } from '../../refusal.js';
import { nameKey } from '../../search.js';
import { IMPORTED } from '../../tables/finance.js';
import { categories } from '../../tables/fleet.js';
import { quoted } from '../questions.js';
import { newCategoryId } from './rows.js';

/** In place of an id, for a name that the fleet lacks: make a category of it, or do without. */
export const [AS_NEW, AS_NONE] = ['as new', 'as none'];

/** The key of the answer for rows that name no vessel. */
export const NO_VESSEL = 'vessels//';

export const NOUNS = {
  vessels: 'vessel',
  categories: 'category',
  moneyAccounts: 'money account',
  charters: 'charter',
};

const shipKey = (name) => nameKey(name).replace(/^[ms][/.]?[yv]\.? /, '');

const FINDERS = {
  vessels: (all, name) => all.filter((vessel) => shipKey(vessel.name) === shipKey(name)),
  categories: (all, name) => [categoryNamed(name, all)].filter(Boolean),
  moneyAccounts: (all, name) => all.filter((account) => nameKey(account.name) === nameKey(name)),
  charters: (all, name) => all.filter(({ guest }) => nameKey(guest) === nameKey(name)),
  users: (all, name) => all.filter(({ displayName }) => nameKey(displayName) === nameKey(name)),
};

/** The one record with that name, on a vessel if one is given. */
export function recordNamed(fleet, table, name, vesselId) {
  const found = FINDERS[table](
    fleet[table].filter((each) => !vesselId || each.vesselId === vesselId),
    name,
  );
  return name && found.length === 1 ? found[0] : undefined;
}

/**
 * `chosen` has the user's answer for each unknown name, by its `key`. Every such name is listed in `unknown()`, as
 * `{ key, table, name, vesselId, rows, chosen }`, and the categories to make in `newCategories`, a Map by id.
 */
export function nameFinder(fleet, chosen = {}) {
  const [seen, unknown, newCategories] = [new Map(), new Map(), new Map()];

  function lookUp(table, name, vesselId) {
    const place = [table, vesselId, name].join('/');
    if (!seen.has(place))
      seen.set(place, {
        key: [table, vesselId, nameKey(name)].join('/'),
        record: recordNamed(fleet, table, name, vesselId),
      });
    return seen.get(place);
  }

  /** Undefined for a name that the user has not answered for. */
  function find(table, name, vesselId) {
    const { key, record } = lookUp(table, name, vesselId);
    // Undoing an import archived it, so importing again brings it back.
    if (record?.archived && record.id.startsWith(IMPORTED))
      newCategories.set(record.id, { id: record.id, name: record.name, archived: false });
    if (record) return record.id;
    if (!unknown.has(key)) unknown.set(key, { key, table, name, vesselId, rows: 0, chosen: chosen[key] });
    unknown.get(key).rows += 1;
    if (chosen[key] !== AS_NEW) return chosen[key];
    const category = (unknown.get(key).category ??= {
      id: newCategoryId(name, fleet.categories),
      name: name.replace(/\s+/g, ' '),
    });
    refuseIf(
      schemaRefusal(categories.schema, category) && `${quoted(name)} is too long for a category’s name`,
    );
    newCategories.set(category.id, category);
    return category.id;
  }

  return {
    known: (table, name) => lookUp(table, name).record,
    /** The id for each `[table, name, vesselId]`. All are looked for before the row is refused for one. */
    idsOf(...wanted) {
      const ids = wanted.map((each) => find(...each));
      const [table, name] = wanted[ids.indexOf(undefined)] ?? [];
      refuseIf(
        table && (name ? `The ${NOUNS[table]} ${quoted(name)} is not known` : `It names no ${NOUNS[table]}`),
      );
      return ids.map((id) => (id === AS_NONE ? undefined : id));
    },
    unknown: () => [...unknown.values()],
    newCategories,
  };
}
