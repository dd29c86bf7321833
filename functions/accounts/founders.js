import { isFounderAllowed } from '../../domain/accounts.js';
import { FLEET_FOUNDERS } from '../settings.js';
import { denyIf } from '../common/callable.js';

export const requireAllowedFounder = (email) =>
  denyIf(
    !isFounderAllowed(FLEET_FOUNDERS.value(), email) &&
      'This address may not set up a fleet here. Ask whoever runs this server to allow it.',
  );
