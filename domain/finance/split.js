// A split is stored as lists, `{ categoryIds, cents }`, which the rules can check without a loop. If only some of its
// shares are the charter's, `toCharter` says which.

export const charterOfShare = ({ charterId, split }, index) =>
  split.toCharter?.[index] === false ? undefined : charterId;

/** `[{ categoryId, cents, charterId }]`. An entry that is not split is its own one share. */
export const sharesOf = (entry) =>
  entry.split?.cents.map((cents, index) => ({
    categoryId: entry.split.categoryIds[index],
    cents,
    charterId: charterOfShare(entry, index),
    toCharter: entry.split.toCharter?.[index],
  })) ?? [entry];

export const splitInto = (shares) => ({
  categoryIds: shares.map(({ categoryId }) => categoryId),
  cents: shares.map(({ cents }) => cents),
  ...(shares.some(({ toCharter }) => toCharter === false) && {
    toCharter: shares.map(({ toCharter }) => toCharter !== false),
  }),
});
