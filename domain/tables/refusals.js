import { NOT_YOUR_VESSEL } from '../refusal.js';
import { isCrew, isManager, reachesVessel } from '../roles.js';

export const managersOnly =
  (action) =>
  ({ user }) =>
    !isManager(user) && `Only a manager can ${action}.`;

export const shipsCompanyOnly = ({ user, after }) => !reachesVessel(user, after.vesselId) && NOT_YOUR_VESSEL;

export const officersOnly = (action) => (write) =>
  isCrew(write.user) ? `Only a captain or manager can ${action}.` : shipsCompanyOnly(write);
