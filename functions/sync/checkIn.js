import { z } from 'zod';
import { HOUR, MINUTE } from '../../domain/dates.js';
import { isManager, isViewer } from '../../domain/roles.js';
import { optional } from '../../domain/tables/fields.js';
import { mayLogExpenses } from '../../domain/tables/finance.js';
import { noteDevice } from '../../domain/versions.js';
import { vesselAboard } from '../../domain/vessel/whereabouts.js';
import { memberCall } from '../common/callable.js';
import { recordsOf, transact } from '../common/store.js';

// Each change to a vessel is sent to everyone who can see it.
const HEARD_EVERY = 10 * MINUTE;

async function vesselOf(user, now) {
  if (isManager(user) || isViewer(user)) return undefined;
  const { get, list } = recordsOf(user.orgId);
  const vesselId = await vesselAboard(user, { get, list, now });
  return vesselId && get('vessels', vesselId);
}

export const deviceInput = z.object({
  version: optional(z.string().regex(/^\d{1,4}\.\d{1,4}\.\d{1,4}$/)),
  deviceId: optional(z.uuid()),
});

/** Notes the device's version, and that its vessel was heard from. */
export async function noteCheckIn(device, { user, now }) {
  if (!user.active) return;
  const vessel = await vesselOf(user, now);
  await transact(user.orgId, async ({ get, write, writeQuietly }) => {
    const last = await get('checkIns', user.id);
    const { devices, oldest } = noteDevice(last?.devices, device, now);
    // A device of version 1.0 waits for a note no older than its own check-in.
    write('checkIns', user.id, { at: Math.max(now, last?.at ?? 0), devices });
    if (oldest !== user.appVersion) write('users', user.id, { appVersion: oldest });
    // Each hour's first check-in is enough to say who has sent their receipts.
    if (mayLogExpenses(user) && Math.floor(now / HOUR) > Math.floor((last?.heardAt ?? 0) / HOUR)) {
      write('checkIns', user.id, { heardAt: now });
      for (const vesselId of user.vesselIds)
        writeQuietly('lastHeard', vesselId, { vesselId, [`people.${user.id}`]: now });
    }
    if (vessel && now - (vessel.lastHeardAt ?? 0) >= HEARD_EVERY)
      writeQuietly('vessels', vessel.id, { lastHeardAt: now });
  });
}

/** Gives the server's clock and the User, to a device that is signing in or that runs version 1.0. */
export const checkIn = memberCall(
  { input: deviceInput, evenIfInactive: true, evenIfTemporary: true },
  async (device, { user, now }) => {
    await noteCheckIn(device, { user, now });
    return { now, user };
  },
);
