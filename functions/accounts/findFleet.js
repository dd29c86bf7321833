import { fleetLookup } from '../../domain/accounts.js';
import { openCall } from '../common/callable.js';
import { fleetByCode } from './members.js';

// A whole ship's company shares one network address.
const limit = { name: 'findFleet', calls: 120, minutes: 5 };

export const findFleet = openCall({ input: fleetLookup, limit }, async ({ fleetCode }) => {
  const { id, name } = await fleetByCode(fleetCode);
  return { orgId: id, fleetCode, name };
});
