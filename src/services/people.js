import { localDate, utcDate } from '@/domain/dates';
import { newId } from '@/src/device/ids';

export function peopleActions(runtime) {
  // These carry a password or a code, so they never wait in the queue. What does wait there goes first,
  // since it may be the vessel or the username that they rely on.
  const online = (name) => async (input) => {
    await runtime.flush();
    return runtime.call(name, input);
  };

  /** Today, or the date in UTC where that is still yesterday, so that access begins at once. */
  const startingToday = () => [localDate(runtime.now()), utcDate(runtime.now())].sort()[0];

  return {
    createUser: online('createUser'),
    inviteUser: online('inviteUser'),
    setTemporaryPassword: online('setTemporaryPassword'),

    startingToday,

    /** Access stops at once, and today stays the last day, so that its work can still be sent. */
    endAssignmentNow(assignment) {
      const endDate = [assignment.startDate, localDate(runtime.now())].sort()[1];
      return runtime.save('assignments', { id: assignment.id, endDate, signedOff: true }, assignment);
    },

    /** `next` is `{ vesselId, rank, watchkeeper, startDate }`. A move that starts today takes effect at once. */
    movePerson(assignment, next) {
      const today = localDate(runtime.now());
      const atOnce = next.startDate === today && {
        signOffOn: today,
        startDate: [assignment.startDate, startingToday()].sort()[1],
      };
      return runtime.command('movePerson', {
        ...next,
        ...atOnce,
        assignmentId: assignment.id,
        spareId: newId(),
      });
    },
  };
}
