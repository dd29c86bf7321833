import { forbidden, NOT_YOUR_VESSEL } from '../refusal.js';
import { isCrew, isManager, reachesVessel } from '../roles.js';

// A scope is one query that a user may make: `{ id }` for a single record, or `{ where }`.
// `relist` names a counter on a vessel that moves when records may have left the scope.

export const wholeFleet = () => [{ where: [] }];

export const onVessel = (vesselId) => ['vesselId', '==', vesselId];

export const ownVessels = (user) =>
  isManager(user) ? wholeFleet() : user.vesselIds.map((vesselId) => ({ where: [onVessel(vesselId)] }));

export const vesselsRun = (user) => (isCrew(user) ? [] : ownVessels(user));

/** For tables whose record has the id of its vessel. */
export const ownVesselsById = (user) =>
  isManager(user) ? wholeFleet() : user.vesselIds.map((id) => ({ id }));

export const own = (user, field = 'userId') => [{ where: [[field, '==', user.id]] }];

export const servingOn = (vesselId) => ['vesselIds', 'array-contains', vesselId];

export function ownAndCrews(user) {
  if (isManager(user)) return wholeFleet();
  if (isCrew(user)) return own(user);
  return [...own(user), ...user.vesselIds.map((vesselId) => ({ where: [servingOn(vesselId)] }))];
}

const TESTS = {
  '==': (value, wanted) => value === wanted,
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

export const officersOnly = (action) => (write) =>
  isCrew(write.user) ? forbidden(`Only a captain or manager can ${action}.`) : shipsCompanyOnly(write);
