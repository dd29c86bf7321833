import { z } from 'zod';
import { refuseIf } from '../refusal.js';
import { isCaptain, reachesVessel } from '../roles.js';
import { officersOnly, shipsCompanyOnly } from '../tables/access.js';
import { documents, VISIBILITIES, withAccessChange } from '../tables/documents.js';
import { choice, id, time } from '../tables/fields.js';
import { edit, getLive, mark } from './writes.js';

export const acknowledgeAlert = {
  verb: 'Acknowledge',
  input: z.object({ alertId: id() }),
  async run({ alertId }, { user, get }) {
    const alert = await getLive(get, 'alerts', alertId);
    refuseIf(shipsCompanyOnly({ user, after: alert }));
    return alert.state ? [] : [mark('alerts', alertId, { state: 'acknowledged', ackBy: user.id })];
  },
};

export const closeAlert = {
  verb: 'Close',
  input: z.object({ alertId: id() }),
  async run({ alertId }, { user, get }) {
    const alert = await getLive(get, 'alerts', alertId);
    refuseIf(officersOnly('close an alert')({ user, after: alert }));
    return alert.state === 'closed' ? [] : [mark('alerts', alertId, { state: 'closed', closedBy: user.id })];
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
  async run({ vesselId, lat, lon, at }, { user, now, get }) {
    refuseIf(
      !(isCaptain(user) && reachesVessel(user, vesselId)) &&
        'Only its captain can share a vessel’s position.',
    );
    const { positionAt = 0 } = await getLive(get, 'vessels', vesselId);
    const fix = { lastLat: lat, lastLon: lon, positionAt: Math.min(at, now) };
    return fix.positionAt > positionAt ? [mark('vessels', vesselId, fix)] : [];
  },
};

const people = () => z.array(id()).max(300).default([]);

export const setDocumentAccess = {
  verb: 'Access',
  input: z.object({
    documentId: id(),
    visibility: choice(VISIBILITIES).optional(),
    grant: people(),
    revoke: people(),
  }),
  async run({ documentId, ...change }, { user, get }) {
    const before = await getLive(get, 'documents', documentId);
    const access = withAccessChange(before, change);
    const after = { ...before, ...access };
    refuseIf(documents.refusal({ user, before, after }));
    refuseIf(documents.schema.safeParse(after).error?.issues[0].message);
    const { documentAccessVersion = 0 } = await getLive(get, 'vessels', before.vesselId);
    return [
      (change.visibility ? edit : mark)('documents', documentId, access),
      mark('vessels', before.vesselId, { documentAccessVersion: documentAccessVersion + 1 }),
    ];
  },
};
