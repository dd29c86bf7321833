export const ROLES = { manager: 'Manager', captain: 'Captain', crew: 'Crew' };

export const isManager = (user) => user.role === 'manager';
export const isCaptain = (user) => user.role === 'captain';
export const isCrew = (user) => user.role === 'crew';

/** Managers reach every vessel; everyone else those they are assigned to today. */
export const reachesVessel = (user, vesselId) => isManager(user) || user.vesselIds.includes(vesselId);

export const runsVessel = (user, vesselId) => !isCrew(user) && reachesVessel(user, vesselId);

export const mayAddPeople = (user) => isManager(user) || (isCaptain(user) && user.vesselIds.length > 0);

export const managesPerson = (user, person) =>
  isManager(user) || (isCrew(person) && person.vesselIds.some((vesselId) => runsVessel(user, vesselId)));

/** Someone who has left a vessel may still, for a while, deliver records dated inside their assignment. */
export function maySendRecord(user, { vesselId, date }, now) {
  if (reachesVessel(user, vesselId)) return true;
  const former = user.formerVessels?.[vesselId];
  return Boolean(former) && former.from <= date && date <= former.to && now <= former.until;
}
