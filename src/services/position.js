import { isFixDue, isRough } from '@/domain/vessel/position';
import { tileAboard } from '@/domain/vessel/whereabouts';
import { askToLocate, currentFix, locationPermission } from '@/src/device/location';
import { vesselActions } from './vessel';

const LAST_TRY = 'lastFixTry';

/**
 * This device's last try for a fix, as `{ outcome, vesselId, at }`.
 * The outcome is `looking`, `taken`, `rough`, `noFix` or `notAllowed`.
 */
export const lastFixTry = ({ locals }) => locals.get(LAST_TRY);

export function ownTileAboard({ user, all, now, isReceived }) {
  if (!['presence', 'assignments', 'vessels'].every(isReceived)) return undefined;
  return tileAboard(user(), { tiles: all('presence'), assignments: all('assignments'), now: now() });
}

export function positionActions(runtime) {
  const note = (vesselId, outcome) => runtime.locals.note(LAST_TRY, { outcome, vesselId, at: runtime.now() });

  function dueVesselId() {
    const tile = ownTileAboard(runtime);
    const vessel = runtime.get('vessels', tile?.vesselId);
    return vessel && isFixDue(vessel, tile, runtime.now()) ? vessel.id : undefined;
  }

  // Safari forgets at each reload that it was allowed, until it is asked again.
  async function mayLocate() {
    const permission = await locationPermission();
    const { outcome = 'notAllowed' } = lastFixTry(runtime) ?? {};
    return permission === 'undetermined' && outcome !== 'notAllowed'
      ? askToLocate()
      : permission === 'granted';
  }

  /** Reports a captain's location as that of the vessel that they are aboard. */
  async function reportIfDue() {
    const vesselId = dueVesselId();
    if (!vesselId) return undefined;
    if (!(await mayLocate())) return note(vesselId, 'notAllowed');
    const fix = await currentFix();
    if (!fix || isRough(fix)) return note(vesselId, fix ? 'rough' : 'noFix');
    // A fix takes a while, in which the captain may have gone ashore.
    if (dueVesselId() !== vesselId) return undefined;
    await runtime.command('reportPosition', { vesselId, lat: fix.lat, lon: fix.lon, at: runtime.now() });
    return note(vesselId, 'taken');
  }

  return {
    reportIfDue,
    /** Says that the captain is aboard, which makes a fix due at once. Gives false if location is not allowed. */
    async share(vesselId) {
      if (!(await askToLocate())) return false;
      await note(vesselId, 'looking');
      await vesselActions(runtime).setPresence(vesselId, 'aboard');
      return true;
    },
  };
}
