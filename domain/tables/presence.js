import { z } from 'zod';
import { vesselsServed, shipsCompanyOnly } from './access.js';
import { choice, id, time } from './fields.js';

export const PRESENCE_STATES = { aboard: 'Aboard', ashore: 'Ashore', leave: 'On leave' };

export const presence = {
  schema: z.object({ userId: id(), vesselId: id(), state: choice(PRESENCE_STATES), changedAt: time() }),
  labels: { state: PRESENCE_STATES },
  owner: 'userId',
  // One per person and vessel: a record that moved to another vessel would never tell the first.
  idOf: ({ userId, vesselId }) => `${userId}_${vesselId}`,
  fixed: ['vesselId'],
  together: [['state', 'changedAt']],
  reads: vesselsServed,
  refusal: shipsCompanyOnly,
  title: ({ state }) => `Presence · ${PRESENCE_STATES[state]}`,
};
