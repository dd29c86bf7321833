import { z } from 'zod';
import { ACCOUNT_KINDS, heldOn, holderRefusal, holderWrites, NOT_YOUR_ACCOUNT } from '../cash/accounts.js';
import { TRANSFER_KINDS } from '../cash/transfers.js';
import { closedDateRefusal, monthIsClosed } from '../closing/months.js';
import { CURRENCIES } from '../currencies.js';
import { transferLock } from '../finance/locks.js';
import { excessOf, formatMoney } from '../money.js';
import { forbidden, locked, NOT_YOUR_VESSEL } from '../refusal.js';
import { isOfficer, keepsBooks, maySendRecord, seesWages } from '../roles.js';
import { accountsHeldBy, narrowed, officersOnly, ownVessels, touchingHeld } from './access.js';
import { cents, checkOn, choice, currency, date, id, optional, text, time, withinLimit } from './fields.js';

/** Crew get only what touches their own accounts, since any other balance could give a wage away. */
const vesselsOr = (scopesOfCrew) => (user) => (seesWages(user) ? ownVessels(user) : scopesOfCrew(user));

// A close adds `closed`: { month, at, cents }, the balance that it stored.
// `departed` notes when each entry stopped naming the account, for its holder's device.
export const moneyAccounts = {
  schema: z
    .object({
      vesselId: id('Choose a vessel'),
      name: text(60, 'Enter a name'),
      kind: choice(ACCOUNT_KINDS),
      currency: currency(),
      holderId: optional(id()),
      openingCents: z.int('Enter an amount'),
      openedOn: date(),
      archived: optional(z.boolean()),
    })
    .check(checkOn('openingCents', (account) => excessOf(Math.abs(account.openingCents), account.currency))),
  labels: { kind: ACCOUNT_KINDS },
  fixed: ['vesselId', 'currency'],
  together: [['openingCents', 'openedOn']],
  reads: vesselsOr((user) => accountsHeldBy(user).map(([accountId]) => ({ id: accountId }))),
  refusal: (write) =>
    officersOnly('add or edit a money account')(write) ||
    (write.before?.closed &&
      ['openingCents', 'openedOn'].some((field) => write.changed.includes(field)) &&
      monthIsClosed(write.before.closed.month, 'the opening balance cannot change')),
  async check({ before, after, ...context }) {
    const others = await context.list('moneyAccounts', [['vesselId', '==', after.vesselId]]);
    if (
      others.some((other) => other.id !== after.id && other.name.toLowerCase() === after.name.toLowerCase())
    )
      return 'This vessel already has an account with that name.';
    return (
      after.holderId && after.holderId !== before?.holderId && holderRefusal(after, after.holderId, context)
    );
  },
  alsoWrites: ({ before, after, ...context }) =>
    holderWrites(after, [before?.holderId, after.holderId], context),
  title: ({ name }) => `Money account · ${name}`,
};

const amount = () => z.strictObject({ cents: cents(), currency: currency() }).check(withinLimit);

function endsFault({ kind, fromAccountId, toAccountId, charterId }) {
  const { from, to } = TRANSFER_KINDS[kind];
  const fits = !from === !fromAccountId && !to === !toAccountId && !(from && to && charterId);
  return (!fits || fromAccountId === toAccountId) && 'Choose where the money came from and where it went';
}

// One end may be outside: the charterer of `charterId`, or else the yacht's owner. A close adds `closedIn`.
// A match adds the `sentLineId` or `receivedLineId` of a statement's line.
export const transfers = {
  schema: z
    .object({
      vesselId: id(),
      kind: choice(TRANSFER_KINDS),
      fromAccountId: optional(id()),
      toAccountId: optional(id()),
      charterId: optional(id()),
      sent: amount(),
      received: amount(),
      date: date(),
      movedAt: time(),
      note: optional(text(500)),
      createdBy: id(),
    })
    .check(
      checkOn('toAccountId', endsFault),
      checkOn(
        'received',
        ({ sent, received }) =>
          sent.currency === received.currency &&
          sent.cents !== received.cents &&
          'A fee is an entry of its own',
      ),
    ),
  owner: 'createdBy',
  // Its ends decide who reads it, and a device would never hear that it had left them.
  fixed: ['vesselId', 'kind', 'fromAccountId', 'toAccountId', 'charterId'],
  together: [
    ['sent', 'received'],
    ['date', 'movedAt'],
  ],
  deletable: true,
  reads: vesselsOr((user) => [
    ...touchingHeld(user, 'fromAccountId'),
    ...touchingHeld(user, 'toAccountId'),
    ...(keepsBooks(user) ? narrowed(ownVessels(user), ['charterId', '!=', '']) : []),
  ]),
  understands: ({ sent, received }) => sent.currency in CURRENCIES && received.currency in CURRENCIES,
  refusal(write) {
    const { user, before, after, now } = write;
    if (!isOfficer(user)) return forbidden('Only a captain or manager can move money.');
    if (!maySendRecord(user, after, now)) return NOT_YOUR_VESSEL;
    if (before?.closedIn) return monthIsClosed(before.closedIn, 'this transfer cannot change');
    const movesMoney = write.changed?.some((field) => ['sent', 'received', 'deletedAt'].includes(field));
    return before && ((movesMoney && transferLock(before)) || closedDateRefusal(write));
  },
  title: ({ kind, sent }) => `${TRANSFER_KINDS[kind].label} · ${formatMoney(sent.cents, sent.currency)}`,
};

export const CONFIRMED = locked('This handover has been confirmed, so it stays.');

// A handover names `toUserId`, and the holder that it is from, if any. A command adds `confirmedAt`, or `lapsed`.
// It has the `accountName` and `currency`, since the next holder cannot read the account yet.
const count = z
  .object({
    vesselId: id(),
    accountId: id(),
    accountName: text(60),
    cents: z.int('Enter an amount').min(0),
    currency: currency(),
    date: date(),
    countedAt: time(),
    note: optional(text(500)),
    fromUserId: optional(id()),
    toUserId: optional(id()),
    createdBy: id(),
  })
  .check(withinLimit);

export const counts = {
  schema: count,
  owner: 'createdBy',
  fixed: Object.keys(count.shape),
  deletable: true,
  reads: vesselsOr((user) => [
    ...touchingHeld(user, 'accountId'),
    ...narrowed(ownVessels(user), ['toUserId', '==', user.id]),
  ]),
  refusal({ user, before, after, now }) {
    if (!maySendRecord(user, after, now)) return NOT_YOUR_VESSEL;
    if (!heldOn(user, after.accountId, after.date)) return NOT_YOUR_ACCOUNT;
    return before?.confirmedAt && CONFIRMED;
  },
  title: (each) => `Count · ${each.accountName}, ${formatMoney(each.cents, each.currency)}`,
};
