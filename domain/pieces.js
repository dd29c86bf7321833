// A piece of a file, or a gap in it, is `[from, to]`: its first byte, and the one after its last.

export const LARGEST_PIECE = 1_000_000;

/** What a file of this size still lacks, given pieces that may overlap and be in any order. */
export function gapsBetween(pieces, size) {
  const gaps = [];
  let reached = 0;
  for (const [from, to] of [...pieces, [size, size]].sort(([a], [b]) => a - b)) {
    if (from > reached) gaps.push([reached, from]);
    reached = Math.max(reached, to);
  }
  return gaps;
}

export const lengthOf = (pieces) => pieces.reduce((sum, [from, to]) => sum + to - from, 0);
