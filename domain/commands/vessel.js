import { z } from 'zod';
import { forbidden, refuseIf } from '../refusal.js';
import { isCaptain, reachesVessel } from '../roles.js';
import { officersOnly, shipsCompanyOnly } from '../tables/access.js';
import { VISIBILITIES } from '../tables/documents.js';
import { choice, id, time } from '../tables/fields.js';
import { vesselAboard } from '../vessel/whereabouts.js';
import { save } from './save.js';
import { getLive, plainWrite } from './writes.js';

// A command may reach the server days after the person acted.
const actedAt = ({ edit, now }) => Math.min(edit.stamp, now);

export const acknowledgeAlert = {
  verb: 'Acknowledge',
  input: z.object({ alertId: id() }),
  async run({ alertId }, context) {
    const { user, get } = context;
    const alert = await getLive(get, 'alerts', alertId);
    refuseIf(shipsCompanyOnly({ user, after: alert }));
    const ackAt = actedAt(context);
    const inTime = !alert.state || (!alert.ackBy && ackAt < alert.closedAt);
    const fields = { state: alert.state ?? 'acknowledged', ackBy: user.id, ackAt };
    return inTime ? [plainWrite('alerts', alertId, fields)] : [];
  },
};

export const closeAlert = {
  verb: 'Close',
  input: z.object({ alertId: id() }),
  async run({ alertId }, context) {
    const { user, get } = context;
    const alert = await getLive(get, 'alerts', alertId);
    refuseIf(officersOnly('close an alert')({ user, after: alert }));
    return alert.state === 'closed'
      ? []
      : [plainWrite('alerts', alertId, { state: 'closed', closedBy: user.id, closedAt: actedAt(context) })];
  },
};

export const reportPosition = {
  verb: 'Position',
  keepsNewestOnly: true,
  input: z.object({
    vesselId: id(),
    lat: z.number().min(-90).max(90),
    lon: z.number().min(-180).max(180),
    at: time(),
  }),
  async run({ vesselId, lat, lon, at }, context) {
    const { user, now, get } = context;
    refuseIf(
      !(isCaptain(user) && reachesVessel(user, vesselId)) &&
        forbidden('Only its captain can share a vessel’s position.'),
    );
    const { positionAt = 0 } = await getLive(get, 'vessels', vesselId);
    const fix = { lastLat: lat, lastLon: lon, positionAt: Math.min(at, now) };
    // The device may not have heard that its captain has since said that they are elsewhere.
    const counts = fix.positionAt > positionAt && (await vesselAboard(user, context)) === vesselId;
    return counts ? [plainWrite('vessels', vesselId, fix)] : [];
  },
};

const people = () => z.array(id()).max(300).default([]);

/** How a queue of format 1 holds a change to a document's access. */
export const setDocumentAccess = {
  verb: 'Access',
  input: z.object({
    documentId: id(),
    visibility: choice(VISIBILITIES).optional(),
    grant: people(),
    revoke: people(),
  }),
  async run({ documentId, grant, revoke, ...fields }, context) {
    const { visibility } = await getLive(context.get, 'documents', documentId);
    const edit = { ...context.edit, was: { visibility, allowedUserIds: revoke } };
    const input = { table: 'documents', id: documentId, fields: { ...fields, allowedUserIds: grant } };
    return save.run(input, { ...context, edit });
  },
};
