import { z } from 'zod';
import { isKnownAccessChange } from '../accessLog.js';
import { futureDateRefusal } from '../crew/pastDates.js';
import { utcDate } from '../dates.js';
import { hasEnded } from '../reach.js';
import { without } from '../records.js';
import { forbidden, locked, NOT_AVAILABLE, OWN_ADDRESS } from '../refusal.js';
import {
  isCrew,
  isManager,
  isOfficer,
  isViewer,
  listedOn,
  looksAfterSafety,
  managesPerson,
  ROLES,
  runsVessel,
} from '../roles.js';
import { normaliseUsername } from '../usernames.js';
import { officersOnly, own, ownAndCrewsIf, ownVesselsById, ownVesselsIf, wholeFleet } from './access.js';
import { choice, date, file, id, optional, text, time } from './fields.js';
import { ARCHIVED_VESSEL } from './fleet.js';

const OWN_CREW_ONLY = forbidden('You can manage only the crew of your own vessels.');
export const USERNAME_TAKEN = 'That username is taken.';

export const GENDERS = { F: 'Female', M: 'Male', X: 'Other' };

export const emailAddress = () =>
  z
    .string('Enter an e-mail address')
    .trim()
    .toLowerCase()
    .min(1, 'Enter an e-mail address')
    .max(254, 'That address is too long')
    .pipe(z.email('Check the e-mail address'));

/**
 * Why the user may not change how this person signs in, or what they may do. Whoever can set a password can
 * act as that person, so a captain must run every vessel that the person reaches or is due to join.
 */
export function accountRefusal(user, person) {
  if (!managesPerson(user, person)) return OWN_CREW_ONLY;
  const servesElsewhere = without(listedOn(person), Object.keys(person.formerVessels ?? {})).some(
    (vesselId) => !runsVessel(user, vesselId),
  );
  return (
    servesElsewhere &&
    forbidden('This person also serves on another vessel, so only a manager can change their account.')
  );
}

export const GIVEN_BY_MANAGER = ['keepsBooks', 'keepsSafety', 'viewOnly'];
export const MANAGER_GIVES = forbidden('Only a manager can give or take that permission.');

const PROFILE_FIELDS = ['displayName', 'photoPath'];

// The server adds `appVersion`, the oldest that the person's devices run, and what they hold; see cash/accounts.js.
export const users = {
  schema: z.object({
    username: z
      .string('Enter a username')
      .overwrite(normaliseUsername)
      .regex(
        /^(?=.{2,40}$)[a-z0-9]+([._-][a-z0-9]+)*$/,
        'Use 2 to 40 letters (a–z) or digits, with . _ or - between them',
      ),
    displayName: text(80, 'Enter a name'),
    role: choice(ROLES),
    photoPath: optional(file()),
    crewCanLogExpenses: z.boolean(),
    keepsBooks: optional(z.boolean()),
    keepsSafety: optional(z.boolean()),
    viewOnly: optional(z.boolean()),
    active: z.boolean(),
  }),
  labels: { role: ROLES },
  createdByServer: true,
  files: ['photoPath'],
  withdrawal: ({ fields: { photoPath, ...others } }) => others,
  reads(user) {
    const inFleet = ['orgId', '==', user.orgId];
    if (isManager(user)) return [{ id: user.id }, { where: [inFleet] }];
    if (isViewer(user)) return [{ id: user.id }];
    const peopleOf = (vesselId) =>
      ['vesselIds', ...(looksAfterSafety(user) ? ['alsoListedOn'] : [])].map((field) => ({
        where: [inFleet, [field, 'array-contains', vesselId]],
        relist: { vesselId, counter: 'rosterVersion' },
      }));
    return [{ id: user.id }, ...user.vesselIds.flatMap(peopleOf)];
  },
  refusal({ user, before, changed }) {
    if (before.id === user.id && changed.every((field) => field === 'photoPath')) return undefined;
    if (!isManager(user) && changed.includes('role')) return forbidden('Only a manager can change a role.');
    if (!isManager(user) && changed.some((field) => GIVEN_BY_MANAGER.includes(field))) return MANAGER_GIVES;
    if (changed.some((field) => !PROFILE_FIELDS.includes(field))) return accountRefusal(user, before);
    return !managesPerson(user, before) && OWN_CREW_ONLY;
  },
  async check({ before, after, list }) {
    const others = async (...where) => (await list('users', where)).filter((other) => other.id !== after.id);
    if (before.username !== after.username && (await others(['username', '==', after.username])).length) {
      return USERNAME_TAKEN;
    }
    // An account that has paid wages must not stay with them.
    if (isCrew(after) && !isCrew(before) && Object.keys(before.heldAccounts ?? {}).length > 0)
      return locked('This person holds a money account. Give it another holder before you make them crew.');
    const leads = (person) => isManager(person) && person.active;
    const last = leads(before) && !leads(after) && !(await others(['role', '==', 'manager'])).some(leads);
    return last && 'The fleet needs at least one active manager.';
  },
  title: ({ displayName }) => `Person · ${displayName}`,
};

export const personalDetails = {
  schema: z.object({
    userId: id(),
    familyName: optional(text(80)),
    givenNames: optional(text(80)),
    phone: optional(text(40)),
    nationality: optional(text(60)),
    birthDate: optional(date()),
    birthPlace: optional(text(80)),
    gender: optional(choice(GENDERS)),
    documentType: optional(text(40)),
    documentNumber: optional(text(40)),
    documentIssuer: optional(text(60)),
    documentExpiresOn: optional(date()),
    email: optional(emailAddress()),
  }),
  labels: { gender: GENDERS },
  personal: true,
  fixed: ['userId'],
  together: [['documentNumber', 'documentType', 'documentIssuer', 'documentExpiresOn']],
  idOf: ({ userId }) => userId,
  reads: ownAndCrewsIf(isOfficer),
  refusal: (write) => futureDateRefusal('birthDate', write),
  async check({ user, before, after, get }) {
    const person = await get('users', after.userId);
    if (!person) return NOT_AVAILABLE;
    const isOwn = person.id === user.id;
    // Reset codes go to this address.
    if (before?.email !== after.email) return isOwn ? OWN_ADDRESS : accountRefusal(user, person);
    return !isOwn && !managesPerson(user, person) && OWN_CREW_ONLY;
  },
  title: ({ userId }, { nameOf }) => `Personal details · ${nameOf('users', userId)}`,
};

// The server adds `personName` and, for readers who lack those records, `vessel`, `person` and `unapprovedMonths`.
export const assignments = {
  schema: z
    .object({
      userId: id('Choose a person'),
      vesselId: id('Choose a vessel'),
      rank: text(60, 'Enter a rank'),
      watchkeeper: optional(z.boolean()),
      startDate: date(),
      endDate: optional(date()),
      signedOff: optional(z.boolean()),
    })
    .refine(({ startDate, endDate }) => !endDate || endDate >= startDate, {
      path: ['endDate'],
      error: 'End must be on or after the start',
    }),
  fixed: ['userId', 'vesselId'],
  together: [['endDate', 'signedOff']],
  deletable: true,
  reads: (user) => (isManager(user) ? wholeFleet() : [...own(user), ...ownVesselsIf(looksAfterSafety)(user)]),
  refusal: officersOnly('change assignments'),
  async check({ user, after, get, now }) {
    const [person, vessel] = await Promise.all([get('users', after.userId), get('vessels', after.vesselId)]);
    if (!person) return NOT_AVAILABLE;
    if (!managesPerson(user, person)) return OWN_CREW_ONLY;
    return vessel?.archived && !after.deletedAt && !hasEnded(after, utcDate(now)) && ARCHIVED_VESSEL;
  },
  derive: async ({ before, after, get }) => ({
    // A captain cannot read the User of someone who left long ago.
    personName: (await get('users', after.userId)).displayName,
    ...(before?.signedOff && before.endDate !== after.endDate && { signedOff: null }),
  }),
  title: ({ userId }, { nameOf }) => `Assignment · ${nameOf('users', userId)}`,
};

/** The names of all who may have made a vessel's records, and the ranks of those aboard: `{ people }`. */
export const rosters = { reads: ownVesselsById };

export const accessLog = {
  reads: (user) => (isManager(user) ? wholeFleet() : []),
  understands: isKnownAccessChange,
};

export const CHECK_IN_MINUTES = 15;

// The server writes `title`, `body`, `link` and `createdAt`, and in the notice of a conflict `lostEdit`.
export const notifications = {
  schema: z.object({ userId: id(), readAt: optional(time()) }),
  owner: 'userId',
  openToViewers: true,
  createdByServer: true,
  deletable: true,
  // Two devices that both mark an item read have nothing to tell each other.
  losesQuietly: true,
  reads: (user) => own(user),
  title: ({ title }) => `Marked read · ${title}`,
};
