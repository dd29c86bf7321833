// A group is `{ vesselId, month, records }`: one vessel's entries for one month.

/**
 * Remembers what `compute(group, ...inputs)` gave. A group keeps its identity until it changes, so a save has only
 * its own worked out again.
 */
export function perGroup(compute) {
  const known = new WeakMap();
  return (group, ...inputs) => {
    if (!known.get(group)?.inputs.every((input, index) => input === inputs[index]))
      known.set(group, { inputs, result: compute(group, ...inputs) });
    return known.get(group).result;
  };
}

/** The group without its entries that are dated after `last`. */
export const groupUpTo = perGroup((group, last) => {
  // Totals count a failed change of date as the server has it.
  const records = group.records.filter((record) => (record.accepted ?? record).date <= last);
  return records.length === group.records.length ? group : { ...group, records };
});
