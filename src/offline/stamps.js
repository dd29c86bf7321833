import { recordKeysOf } from './queue';

/** An edit is later than the copy it was made on, whatever the device's clock says. */
export const stampFor = (now, after) => ({ after, stamp: Math.max(now, after + 1) });

/**
 * Fixes the stamps of changes that are about to be sent for the first time: none may pass the server's time,
 * and each stays later than the copy it was made on, whose own stamp may just have been capped.
 */
export function sealForSending(batch, serverTime, cache) {
  const latest = new Map();
  return batch.map((change) => {
    const [key] = recordKeysOf(change);
    const [{ table, id, stamped }] = change.writes;
    const known = latest.get(key) ?? cache.get(table, id)?.updatedAt ?? 0;
    const capped = Math.max(Math.min(change.stamp, serverTime), Math.min(change.after, known) + 1);
    const sealed = change.sent ? change : { ...change, stamp: capped, sent: true };
    if (stamped) latest.set(key, sealed.stamp);
    return sealed;
  });
}
