const OFFSET = 'clockOffset';
const TOLERANCE = 5_000;

// Nobody sets a clock to the second.
const isAbout = (value, other) => Math.abs(value - other) <= Math.abs(other) / 20;

/**
 * Device time, corrected by the last known offset from the server.
 * `uptime` is a clock that nobody can set, but which may stop while the device sleeps.
 */
export function createClock({ locals, deviceTime, uptime }) {
  const storedOffset = () => locals.get(OFFSET) ?? 0;
  const bootTime = () => deviceTime() - uptime();
  const takenForSleep = new Set();
  let last = { bootTime: bootTime(), offset: storedOffset(), stored: storedOffset() };
  let bootTimeWhenSet;

  /** The offset once the device's clock has jumped. A jump forward is sleep, unless it puts a slow clock right. */
  function afterJump(offset, jump) {
    if (isAbout(jump, offset)) return jump > 0 ? Math.max(0, offset - jump) : offset - jump;
    if (jump > 0) {
      takenForSleep.add(jump);
      return offset;
    }
    const undone = [...takenForSleep].find((earlier) => isAbout(-jump, earlier));
    if (takenForSleep.delete(undone)) return offset;
    // Until the server has been heard, this may be mending an error that was made while the app was closed.
    return bootTimeWhenSet === undefined ? Math.min(offset - jump, Math.max(offset, 0)) : offset - jump;
  }

  function offset() {
    const before = last;
    const stored = storedOffset();
    last = { bootTime: bootTime(), offset: before.offset, stored };
    const jump = Math.round(last.bootTime - before.bootTime);
    // The server, or another tab, has already allowed for any jump.
    if (stored !== before.stored) last.offset = stored;
    else if (Math.abs(jump) >= TOLERANCE) {
      last.offset = afterJump(before.offset, jump);
      // Not at once, since a screen may be reading the time as it draws.
      Promise.resolve().then(() => keep(offset()));
    }
    return last.offset;
  }

  function keep(next) {
    last = { ...last, offset: next, stored: next };
    if (next !== storedOffset()) locals.note(OFFSET, next);
  }

  return {
    now: () => deviceTime() + offset(),
    uptime,

    /** The server read its clock somewhere inside the round trip, so an offset that fits it is left alone. */
    correct(serverTime, roundTrip) {
      const least = serverTime - deviceTime();
      keep(Math.round(Math.min(Math.max(offset(), least), least + Math.min(roundTrip, TOLERANCE))));
      bootTimeWhenSet = bootTime();
    },

    /** False once the device's clock has been changed, or the device has slept, since the last correction. */
    isTrusted: () => Math.abs(bootTime() - bootTimeWhenSet) < TOLERANCE,
  };
}
