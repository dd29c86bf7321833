// A split is stored as two lists, `{ categoryIds, cents }`, which the rules can check without a loop.

/** `[{ categoryId, cents }]`. An entry that is not split is its own one share. */
export const sharesOf = (entry) =>
  entry.split?.cents.map((cents, index) => ({ categoryId: entry.split.categoryIds[index], cents })) ?? [
    entry,
  ];

export const splitInto = (shares) => ({
  categoryIds: shares.map(({ categoryId }) => categoryId),
  cents: shares.map(({ cents }) => cents),
});
