import { z } from 'zod';
import { ratesForNewBase } from '../closing/fixedRates.js';
import { utcDate } from '../dates.js';
import { normaliseImo } from '../imo.js';
import { hasEnded } from '../reach.js';
import { forbidden, locked } from '../refusal.js';
import { isManager, runsVessel } from '../roles.js';
import { managersOnly, onVessel, ownVesselsById, wholeFleet } from './access.js';
import { baseCurrency, choice, file, optional, text } from './fields.js';

export const VESSEL_TYPES = { motor_yacht: 'Motor yacht', ship: 'Ship' };
export const VESSEL_STATUSES = {
  in_port: 'In port',
  at_anchor: 'At anchor',
  underway: 'Underway',
  in_yard: 'In yard',
  laid_up: 'Laid up',
};

// A close adds to `closed`: { [vesselId]: { month, at } }.
export const organisations = {
  schema: z.object({
    name: text(80, 'Enter the fleet’s name'),
    baseCurrency: baseCurrency(),
    logoPath: optional(file()),
  }),
  files: ['logoPath'],
  createdByServer: true,
  reads: (user) => [{ id: user.orgId }],
  refusal: managersOnly('change the fleet’s settings'),
  alsoWrites: ratesForNewBase,
  title: () => 'Fleet settings',
};

export const ARCHIVED_VESSEL = locked('This vessel is archived, so nobody can be assigned to her.');

// Commands add `clockChanges`; see crew/clocks.js.
export const vessels = {
  schema: z.object({
    name: text(80, 'Enter the vessel’s name'),
    type: choice(VESSEL_TYPES),
    status: choice(VESSEL_STATUSES),
    imo: optional(text(20).overwrite(normaliseImo)),
    flag: optional(text(60)),
    callSign: optional(text(20)),
    archived: optional(z.boolean()),
  }),
  labels: { type: VESSEL_TYPES, status: VESSEL_STATUSES },
  reads: ownVesselsById,
  refusal({ user, before, after, changed }) {
    if (isManager(user)) return undefined;
    if (!before || changed.some((field) => field !== 'status'))
      return forbidden('Only a manager can add or edit a vessel.');
    return (
      !runsVessel(user, after.id) && forbidden('Only its captain or a manager can change a vessel’s status.')
    );
  },
  async check({ before, after, list, now }) {
    if (!after.archived || before?.archived) return undefined;
    const posts = await list('assignments', [onVessel(after.id)]);
    const open = posts.filter((post) => !post.deletedAt && !hasEnded(post, utcDate(now)));
    const names = [...new Set(open.map(({ personName }) => personName))].sort().join(', ');
    return names && locked(`End every assignment to her first. Still assigned: ${names}.`);
  },
  title: (vessel, { changed }) =>
    changed.join() === 'status'
      ? `Vessel status · ${VESSEL_STATUSES[vessel.status]}`
      : `Vessel · ${vessel.name}`,
};

export const categories = {
  schema: z.object({
    name: text(60, 'Enter a name'),
    code: optional(text(20)),
    department: optional(text(40)),
    archived: z.boolean().default(false),
  }),
  reads: wholeFleet,
  refusal: managersOnly('change categories'),
  async check({ after, list }) {
    const name = after.name.toLowerCase();
    const twin = (await list('categories', [])).find(
      (other) => other.id !== after.id && other.name.toLowerCase() === name,
    );
    return twin && `There is already ${twin.archived ? 'an archived' : 'a'} category with that name.`;
  },
  title: ({ name }) => `Category · ${name}`,
};

export const weather = { reads: ownVesselsById };
