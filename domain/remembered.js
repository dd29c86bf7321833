/**
 * Remembers what `compute(subject, ...inputs)` last gave for each subject. A list of records, or a group of entries,
 * keeps its identity until it changes, so after a save only its own is worked out again.
 */
export function remembered(compute) {
  const known = new WeakMap();
  return (subject, ...inputs) => {
    if (!known.get(subject)?.inputs.every((input, index) => input === inputs[index]))
      known.set(subject, { inputs, result: compute(subject, ...inputs) });
    return known.get(subject).result;
  };
}
