/** An edit is later than the copy it was made on, whatever the device's clock says. */
export const stampFor = (now, after) => ({ basedOn: after, after, stamp: Math.max(now, after + 1) });

/**
 * Fixes the stamp of a change as it is first sent: it may not pass the server's time, and it stays later
 * than the copy it was made on, whose own stamp may have been capped since.
 */
export function sealForSending(change, serverTime, cache) {
  if (change.sent) return change;
  const [{ table, id }] = change.writes;
  const earliest = Math.min(change.after, cache.get(table, id)?.updatedAt ?? 0) + 1;
  return { ...change, stamp: Math.max(Math.min(change.stamp, serverTime), earliest), sent: true };
}
