import { seesWholeFleet } from '../roles.js';
import { wholeFleet } from './access.js';

export const EVERYONE = 'everyone';
/** No device asks for this audience, so it reaches only those who see the whole fleet. */
export const OFFICE = 'office';

/**
 * The server's sign that a table has news: `{ table, audience }`, where the audience is a vessel, a person or everyone.
 * After an owner's commit it also has their `deviceId`.
 * Devices listen to these, which is much cheaper than listening to each table.
 */
export const pulses = {
  reads: (user) =>
    seesWholeFleet(user)
      ? wholeFleet()
      : [EVERYONE, user.id, ...user.vesselIds].map((id) => ({ where: [['audience', '==', id]] })),
};
