import pLimit from 'p-limit';
import { isWeatherDue } from '@/domain/vessel/weather';

// A fleet's cards all ask at once, and must not crowd out sync.
const fewAtOnce = pLimit(3);

export function vesselActions(runtime) {
  return {
    /** A person is in one place, so their tiles on other vessels follow. */
    setPresence(vesselId, state) {
      const changedAt = runtime.now();
      const { id: userId, vesselIds } = runtime.user();
      function follow(tile) {
        const whileAboard = tile.state === 'leave' ? 'leave' : 'ashore';
        const next = state === 'aboard' ? whileAboard : state;
        return next !== tile.state || tile.changedAt > changedAt ? { id: tile.id, state: next } : [];
      }
      const others = runtime
        .all('presence')
        .filter(
          (tile) => tile.userId === userId && tile.vesselId !== vesselId && vesselIds.includes(tile.vesselId),
        );
      return runtime.together(({ save }) =>
        [{ vesselId, state }, ...others.flatMap(follow)].map((tile) =>
          save('presence', { ...tile, changedAt }),
        ),
      );
    },

    refreshWeather: (vessel) =>
      fewAtOnce(async () => {
        if (isWeatherDue(runtime.get('weather', vessel.id), vessel, runtime.now()))
          await runtime.call('refreshWeather', { vesselId: vessel.id });
      }),

    raiseAlert: (values) => runtime.save('alerts', { ...values, raisedAt: runtime.now() }),
    acknowledgeAlert: (alertId) => runtime.command('acknowledgeAlert', { alertId }),
    closeAlert: (alertId) => runtime.command('closeAlert', { alertId }),
  };
}
