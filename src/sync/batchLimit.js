import { MAX_WRITES } from './batches';

// How many batches must go through before a larger one is tried, after each such try that failed.
const PATIENCE = [1, 4, 16];

/**
 * The most changes to put in one batch. Halving it finds the one change that is at fault. It may instead be the size
 * that the server minds, as when rules read too many documents for one commit, so it grows ever more slowly.
 */
export function createBatchLimit() {
  let [limit, successes, setbacks] = [MAX_WRITES, 0, 0];
  const isGrowing = () => successes >= (PATIENCE[setbacks] ?? PATIENCE.at(-1));

  return {
    value: () => limit,
    failed(size) {
      if (isGrowing()) setbacks += 1;
      [limit, successes] = [Math.ceil(size / 2), 0];
      // No server minds a size of two.
      if (limit === 1) setbacks = 0;
    },
    succeeded() {
      successes += 1;
      if (isGrowing()) limit = Math.min(MAX_WRITES, limit * 2);
    },
    reset() {
      [limit, successes, setbacks] = [MAX_WRITES, 0, 0];
    },
  };
}
