const OFFSET = 'clockOffset';
const TOLERANCE = 5_000;

/** Device time, corrected by the last known offset from the server. `uptime` is a clock that nobody can set. */
export function createClock({ locals, deviceTime, uptime }) {
  const offset = () => locals.get(OFFSET) ?? 0;
  let bootTimeWhenSet;

  return {
    now: () => deviceTime() + offset(),
    uptime,

    /** The server read its clock somewhere inside the round trip, so an offset that fits it is left alone. */
    correct(serverTime, roundTrip) {
      const least = serverTime - deviceTime();
      const fitting = Math.round(Math.min(Math.max(offset(), least), least + Math.min(roundTrip, TOLERANCE)));
      if (fitting !== offset()) locals.note(OFFSET, fitting);
      bootTimeWhenSet = deviceTime() - uptime();
    },

    /** False once the device's clock has been changed, or the device has slept, since the last correction. */
    isTrusted: () => Math.abs(deviceTime() - uptime() - bootTimeWhenSet) < TOLERANCE,
  };
}
