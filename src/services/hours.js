import { coversDate } from '@/domain/reach';
import { refuseIf } from '@/domain/refusal';
import { maySendRecord } from '@/domain/roles';
import { restDays } from '@/domain/tables/crew';

export const hoursActions = (runtime) => ({
  /** A day stays with the vessel it was first recorded on; a new one goes to where the person served that day. */
  async recordDay({ date, cells, vesselInView }) {
    const user = runtime.user();
    const served = runtime
      .all('assignments')
      .filter((post) => post.userId === user.id && coversDate(post, date))
      .map((post) => post.vesselId);
    const recordedOn = runtime.get('restDays', restDays.idOf({ userId: user.id, date }))?.vesselId;
    const vesselId = [
      recordedOn,
      served.includes(vesselInView) && vesselInView,
      ...served,
      ...user.vesselIds,
    ].find((id) => id && maySendRecord(user, { vesselId: id, date }, runtime.now()));
    refuseIf(!vesselId && 'You were not assigned to a vessel on this day.');
    await runtime.save('restDays', { vesselId, date, cells });
  },

  approveMonth: (userId, { recorded }) =>
    runtime.command('approveHours', { userId, days: recorded.map(({ date, cells }) => ({ date, cells })) }),

  reopenMonth: (userId, { month }) => runtime.command('reopenHours', { userId, month }),
});
