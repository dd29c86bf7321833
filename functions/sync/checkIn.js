import { z } from 'zod';
import { MINUTE } from '../../domain/dates.js';
import { isManager, isViewer } from '../../domain/roles.js';
import { optional } from '../../domain/tables/fields.js';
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

const input = z.object({
  version: optional(z.string().regex(/^\d{1,4}\.\d{1,4}\.\d{1,4}$/)),
  deviceId: optional(z.uuid()),
});

/** Gives a device the server's clock and its User. Notes the device's version, and that the vessel was heard from. */
export const checkIn = memberCall(
  { input, evenIfInactive: true, evenIfTemporary: true },
  async (device, { user, now }) => {
    if (user.active) {
      const vessel = await vesselOf(user, now);
      await transact(user.orgId, async ({ get, write }) => {
        const last = await get('checkIns', user.id);
        const { devices, oldest } = noteDevice(last?.devices, device, now);
        // Each of the user's devices waits for a note no older than its own check-in.
        write('checkIns', user.id, { at: Math.max(now, last?.at ?? 0), devices });
        if (oldest !== user.appVersion) write('users', user.id, { appVersion: oldest });
        if (vessel && now - (vessel.lastHeardAt ?? 0) >= HEARD_EVERY)
          write('vessels', vessel.id, { lastHeardAt: now });
      });
    }
    return { now, user };
  },
);
