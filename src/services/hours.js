import { clocksOfVessel } from '@/domain/crew/clocks';
import { whyNoHours } from '@/domain/crew/restMonth';
import { coversDate } from '@/domain/reach';
import { NOT_YOUR_VESSEL, refuseIf } from '@/domain/refusal';
import { maySendRecord } from '@/domain/roles';
import { restDays } from '@/domain/tables/crew';

export const hoursActions = (runtime) => ({
  /** Gives the day's vessel: the one that it was first recorded on, or else where the person served that day. */
  async recordDay({ date, cells, vesselInView }) {
    const user = runtime.user();
    const posts = runtime
      .all('assignments')
      .filter((post) => post.userId === user.id && coversDate(post, date));
    const served = posts.map((post) => post.vesselId);
    const recorded = runtime.get('restDays', restDays.idOf({ userId: user.id, date }));
    const vesselId = [
      !recorded?.deletedAt && recorded?.vesselId,
      served.includes(vesselInView) && vesselInView,
      ...served,
    ].find((id) => id && maySendRecord(user, { vesselId: id, date }, runtime.now()));
    const vessel =
      runtime.get('vessels', vesselId) ?? posts.find((post) => post.vesselId === vesselId)?.vessel;
    refuseIf(whyNoHours(date, posts, vessel && clocksOfVessel(vessel).get(date)));
    refuseIf(!vesselId && NOT_YOUR_VESSEL);
    await runtime.save('restDays', { vesselId, date, cells });
    return vesselId;
  },

  clearDay: ({ id }) => runtime.remove('restDays', id),

  approveMonth: (userId, { recorded }) =>
    runtime.command('approveHours', { userId, days: recorded.map(({ date, cells }) => ({ date, cells })) }),

  reopenMonth: (userId, { month, vesselId }) => runtime.command('reopenHours', { userId, month, vesselId }),

  recordClockChange: (vesselId, change) => runtime.command('recordClockChange', { vesselId, ...change }),

  removeClockChange: (vesselId, change) => runtime.command('removeClockChange', { vesselId, ...change }),
});
