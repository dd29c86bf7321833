/** Choices may be given as `['EUR']`, `{ in_port: 'In port' }` or `[{ value, label, icon?, detail?, keywords?, tone? }]`. */
export function toOptions(options) {
  if (!Array.isArray(options)) return Object.entries(options).map(([value, label]) => ({ value, label }));
  return options.map((option) =>
    typeof option === 'object' ? option : { value: option, label: String(option) },
  );
}
