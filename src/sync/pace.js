// How long one batch, page or piece should occupy the link.
const TURN = 8_000;
/** The last batch or piece may be this much larger, rather than leave a little for another round trip. */
export const STRETCH = 1.4;
const SMALLEST = 2_000;
// A transfer smaller than this shows the link's delay rather than its speed.
const TELLING = 8_000;
const TRUSTED_FOR = 20_000;

/** How much to put in one request, or ask for in one reply. Rates are in bytes a millisecond. */
export function createPace(startingRate, uptime) {
  let rate = startingRate;
  let measuredAt = -Infinity;
  // Some links drop after so many bytes, however fast they are. A run is what got through between two breaks.
  let ceiling = Infinity;
  let run = { bytes: 0 };

  // After a pause or a break the vessel may be on another link, so it starts small again.
  const safeRate = () => (uptime() - measuredAt < TRUSTED_FOR ? rate : Math.min(rate, startingRate));
  const size = () => Math.round(Math.max(SMALLEST, Math.min(safeRate() * TURN, ceiling)));
  const isTelling = (bytes) => bytes >= Math.min(TELLING, size() / 2);

  return {
    size,
    rate: () => rate,
    timeFor: (bytes) => bytes / safeRate(),

    /** `idle` is how much of the time that it `took` was probably not spent on these bytes. */
    carried(bytes, took, idle) {
      const busy = isTelling(bytes) ? Math.max(took - idle, took / 4) : took;
      const seen = bytes / Math.max(busy, 1);
      if (isTelling(bytes) || seen > safeRate()) [rate, measuredAt] = [seen, uptime()];
      ceiling = Math.max(ceiling, bytes * 1.5);
      run = { bytes: (run.isOver ? 0 : run.bytes) + bytes };
    },

    broke(bytes) {
      if (isTelling(bytes)) ceiling = Math.max(Math.min(bytes, ceiling) / 2, run.bytes / 4);
      run.isOver = true;
      measuredAt = -Infinity;
    },
  };
}
