export const countIf = (items, test) => items.reduce((count, item) => count + (test(item) ? 1 : 0), 0);

export function commonest(values) {
  const counts = new Map();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].sort((a, b) => b[1] - a[1])[0]?.[0];
}

/** True if over half of the items pass the test. */
export const mostly = (items, test) => countIf(items, test) * 2 > items.length;
