import { addDays, localDate, utcDate } from '@/domain/dates';

export function peopleActions(runtime) {
  // These carry a password or a code, so they never wait in the queue. What does wait there goes first,
  // since it may be the vessel or the username that they rely on.
  const online = (name) => async (input) => {
    await runtime.flush();
    return runtime.call(name, input);
  };

  return {
    createUser: online('createUser'),
    inviteUser: online('inviteUser'),
    setTemporaryPassword: online('setTemporaryPassword'),

    /** Today, or the date in UTC where that is still yesterday, so that access begins at once. */
    startingToday: () => [localDate(runtime.now()), utcDate(runtime.now())].sort()[0],

    /** An assignment covers its last day, so to end access at once that day is yesterday. */
    endAssignmentNow(assignment) {
      const endDate = addDays(utcDate(runtime.now()), -1);
      return endDate < assignment.startDate
        ? runtime.remove('assignments', assignment.id)
        : runtime.save('assignments', { id: assignment.id, endDate }, assignment);
    },
  };
}
