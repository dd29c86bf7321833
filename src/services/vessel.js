import { isFixDue, vesselAboard } from '@/domain/vessel/position';
import { isWeatherStale } from '@/domain/vessel/weather';
import { currentFix, mayLocate } from '@/src/device/location';

export function vesselActions(runtime) {
  const ownTiles = () => runtime.all('presence').filter(({ userId }) => userId === runtime.user().id);

  return {
    setPresence(vesselId, state) {
      const changedAt = runtime.now();
      // Nobody is aboard two vessels, and the one they left must not follow them.
      const left = ownTiles().filter(
        (tile) => state === 'aboard' && tile.state === state && tile.vesselId !== vesselId,
      );
      return runtime.together(({ save }) => [
        save('presence', { vesselId, state, changedAt }),
        ...left.map(({ id }) => save('presence', { id, state: 'ashore', changedAt })),
      ]);
    },

    /** Reports a captain's location as that of the vessel they are aboard, if its last fix is 15 minutes old. */
    async reportPositionIfDue() {
      const dueVessel = () => {
        const vessel = runtime.get('vessels', vesselAboard(ownTiles()));
        return vessel && isFixDue(vessel, runtime.now()) ? vessel.id : undefined;
      };
      if (!dueVessel() || !(await mayLocate())) return;
      const fix = await currentFix();
      // A fix can take minutes, in which the captain may have gone ashore.
      if (dueVessel())
        await runtime.command('reportPosition', { vesselId: dueVessel(), ...fix, at: runtime.now() });
    },

    async refreshWeather(vesselId) {
      if (isWeatherStale(runtime.get('weather', vesselId), runtime.now()))
        await runtime.call('refreshWeather', { vesselId });
    },

    raiseAlert: (values) => runtime.save('alerts', { ...values, raisedAt: runtime.now() }),
    acknowledgeAlert: (alertId) => runtime.command('acknowledgeAlert', { alertId }),
    closeAlert: (alertId) => runtime.command('closeAlert', { alertId }),
  };
}
