import { nameKey } from '../search.js';

export const NO_DEPARTMENT = { id: 'none', name: 'No department' };

/**
 * A fleet's departments by name, as `[{ id, name, categoryIds }]`, and last the categories that are in none.
 * A fleet that has named no department has none at all.
 */
export function departmentsOf(categories) {
  const named = new Map();
  for (const { id, department: name } of categories.filter((category) => category.department)) {
    const key = nameKey(name);
    if (!named.has(key)) named.set(key, { id: `in ${key}`, name, categoryIds: [] });
    named.get(key).categoryIds.push(id);
  }
  const departments = [...named.values()].sort((a, b) => a.name.localeCompare(b.name));
  const categoryIds = categories.filter(({ department }) => !department).map(({ id }) => id);
  return departments.length > 0 ? [...departments, { ...NO_DEPARTMENT, categoryIds }] : [];
}

/** Gives the function that finds a category's department. One that the device does not know is in none. */
export function departmentFinder(departments) {
  const byCategory = new Map(departments.flatMap((each) => each.categoryIds.map((id) => [id, each])));
  return (categoryId) => byCategory.get(categoryId) ?? departments.at(-1);
}

/**
 * Rows of categories, each `{ id }`, with a row before each department's: `subtotal(rows)`, and its `id`, `name`
 * and `isDepartment`. Those under it are marked `inDepartment`.
 */
export function withSubtotals(rows, departments, subtotal) {
  if (departments.length === 0) return rows;
  const departmentOf = departmentFinder(departments);
  return departments.flatMap(({ id, name }) => {
    const its = rows.filter((row) => departmentOf(row.id).id === id);
    if (its.length === 0) return [];
    return [
      { ...subtotal(its, id), id, name, isDepartment: true },
      ...its.map((row) => ({ ...row, inDepartment: true })),
    ];
  });
}
