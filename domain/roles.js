export const ROLES = { manager: 'Manager', captain: 'Captain', crew: 'Crew' };

/** What a manager may give a person besides their role, with the roles that each is for. */
export const PERMISSIONS = {
  crewCanLogExpenses: { label: 'May log expenses', roles: ['crew'] },
  keepsBooks: { label: 'Keeps the books', roles: ['crew'] },
  keepsSafety: { label: 'Keeps safety', roles: ['crew'] },
  viewOnly: { label: 'View only', roles: ['manager', 'captain'] },
};

export const hasPermission = (user, name) =>
  Boolean(user[name]) && PERMISSIONS[name].roles.includes(user.role);

export const keepsBooks = (user) => hasPermission(user, 'keepsBooks');
export const keepsSafety = (user) => hasPermission(user, 'keepsSafety');
/** A viewer has a manager's or captain's vessels and none of their powers, and so is neither of those below. */
export const isViewer = (user) => hasPermission(user, 'viewOnly');

export const isManager = (user) => user.role === 'manager' && !isViewer(user);
export const isCaptain = (user) => user.role === 'captain' && !isViewer(user);
export const isCrew = (user) => user.role === 'crew';
export const isOfficer = (user) => isManager(user) || isCaptain(user);

export const permissionsOf = (user) => Object.keys(PERMISSIONS).filter((name) => hasPermission(user, name));

export const roleName = (user) => (isViewer(user) ? `${ROLES[user.role]}, view only` : ROLES[user.role]);

export const seesWages = (user) => !isCrew(user);
/** Whether the user sees their vessels' spending, and not only their own. */
export const seesSpending = (user) => seesWages(user) || keepsBooks(user);
export const looksAfterSafety = (user) => isOfficer(user) || keepsSafety(user);

export const seesWholeFleet = (user) => user.role === 'manager';
export const seesVessel = (user, vesselId) => seesWholeFleet(user) || user.vesselIds.includes(vesselId);

/** A yacht's owner follows her status and position. The fleet's accountant sees only money. */
export const seesPositions = (user) => !(isViewer(user) && seesWholeFleet(user));

/** Managers reach every vessel; captains and crew those they are assigned to today. */
export const reachesVessel = (user, vesselId) => !isViewer(user) && seesVessel(user, vesselId);

export const runsVessel = (user, vesselId) => isOfficer(user) && reachesVessel(user, vesselId);

/** The vessels whose captains see a person: where they serve, are due to join or have lately left. */
export const listedOn = (person) => [...person.vesselIds, ...(person.alsoListedOn ?? [])];

export const mayAddPeople = (user) => isManager(user) || (isCaptain(user) && user.vesselIds.length > 0);

/** A joiner or leaver is a captain's to manage only while they serve on no other vessel. */
export function managesPerson(user, person) {
  const vesselIds = person.vesselIds.length ? person.vesselIds : listedOn(person);
  return isManager(user) || (isCrew(person) && vesselIds.some((vesselId) => runsVessel(user, vesselId)));
}

/** Someone who has left a vessel may still, for a while, send records dated inside their assignment. */
export function maySendRecord(user, { vesselId, date }, now) {
  if (reachesVessel(user, vesselId)) return true;
  const former = user.formerVessels?.[vesselId];
  return Boolean(former) && former.from <= date && date <= former.to && now <= former.until;
}
