import { forbidden, NOT_YOUR_VESSEL } from '../refusal.js';
import { isManager, isOfficer, isViewer, looksAfterSafety, reachesVessel, seesWholeFleet } from '../roles.js';

// A scope is one query that a user may make: `{ id }` for a single record, or `{ where }`.
// `relist` names a counter on a vessel that moves when records may have left the scope.
// In a monthly table, a scope of few records is `fetchedWhole` rather than month by month.

export const wholeFleet = () => [{ where: [] }];

export const onVessel = (vesselId) => ['vesselId', '==', vesselId];

export const ownVessels = (user) =>
  seesWholeFleet(user) ? wholeFleet() : user.vesselIds.map((vesselId) => ({ where: [onVessel(vesselId)] }));

/** Their own vessels' records, for those who pass the test. */
export const ownVesselsIf = (test) => (user) => (test(user) ? ownVessels(user) : []);

export const vesselsRun = ownVesselsIf(isOfficer);

export const vesselsServed = ownVesselsIf((user) => !isViewer(user));

/** For tables whose record has the id of its vessel. */
export const ownVesselsById = (user) =>
  seesWholeFleet(user) ? wholeFleet() : user.vesselIds.map((id) => ({ id }));

export const own = (user, field = 'userId') => [{ where: [[field, '==', user.id]] }];

export const narrowed = (scopes, ...filters) =>
  scopes.map(({ where }) => ({ where: [...where, ...filters] }));

/** The money accounts that a crew member holds on their vessels, as `[[accountId, vesselId]]`. */
export const accountsHeldBy = (user) =>
  Object.entries(user.heldAccounts ?? {}).filter(([, vesselId]) => user.vesselIds.includes(vesselId));

export const touchingHeld = (user, field, test = '==') =>
  accountsHeldBy(user).map(([accountId, vesselId]) => ({
    where: [onVessel(vesselId), [field, test, accountId]],
  }));

export const servingOn = (vesselId) => ['vesselIds', 'array-contains', vesselId];

/** One's own personal records and, for those who pass the test, their crews'. */
export const ownAndCrewsIf = (test) => (user) => {
  if (isManager(user)) return wholeFleet();
  return [
    ...own(user),
    ...(test(user) ? user.vesselIds : []).map((vesselId) => ({ where: [servingOn(vesselId)] })),
  ];
};

const TESTS = {
  '==': (value, wanted) => value === wanted,
  '!=': (value, wanted) => value !== undefined && value !== wanted,
  in: (value, wanted) => wanted.includes(value),
  'array-contains': (value, wanted) => Boolean(value?.includes(wanted)),
};

export const inScope = (record, { id, where }) =>
  id ? record.id === id : where.every(([field, test, wanted]) => TESTS[test](record[field], wanted));

// Refusals that several tables and commands share.

export const managersOnly =
  (action) =>
  ({ user }) =>
    !isManager(user) && forbidden(`Only a manager can ${action}.`);

export const shipsCompanyOnly = ({ user, after }) => !reachesVessel(user, after.vesselId) && NOT_YOUR_VESSEL;

const onlyThose = (test) => (action) => (write) =>
  test(write.user) ? shipsCompanyOnly(write) : forbidden(`Only a captain or manager can ${action}.`);

export const officersOnly = onlyThose(isOfficer);

export const safetyOfficersOnly = onlyThose(looksAfterSafety);
