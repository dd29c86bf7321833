import { asFailed, asWaiting, isCreation, isFailed, subjectOf } from './change';

const DELAYS = [5_000, 30_000, 120_000];
const MAX_ATTEMPTS = 10;
const GIVEN_UP = {
  code: 'serverFault',
  message: `The server could not take this change after ${MAX_ATTEMPTS} tries.`,
};

export const APP_FAULT = {
  code: 'appFault',
  message:
    'A fault in the app stopped this change. It is kept; use “Copy diagnostics” in Account to report it.',
};

export const delayAfter = (failures) => DELAYS[Math.min(failures, DELAYS.length) - 1];

/** Called only when the server answered: a dead link uses no attempt. */
export function afterServerFault(change) {
  const tried = { ...change, attempts: (change.attempts ?? 0) + 1 };
  return tried.attempts < MAX_ATTEMPTS ? tried : asFailed(tried, GIVEN_UP);
}

export const retried = (change) =>
  isFailed(change) ? { ...asWaiting(change), attempts: undefined } : change;

/** An owner's edit that was forbidden, and whose record has since gone out of their reach. */
const isOutOfReach = ({ failure, command, writes: [{ table, id, creates }] }, cache) =>
  failure?.code === 'forbidden' && !command && !creates && !cache.get(table, id);

/** A change that was forbidden is tried again whenever the User changes, since that may be the permission returning. */
export const mayNowBeAllowed = (change, cache) =>
  change.failure?.code === 'forbidden' &&
  change.failure.userSyncedAt !== cache.user().syncedAt &&
  !isOutOfReach(change, cache);

/** With no copy to judge by it would have to be sent, only to be refused as before. */
export const isSureToFail = (change, cache) =>
  isOutOfReach(change, cache) && change.failure.userSyncedAt === cache.user().syncedAt;

/** A failed change, with the later ones to its record if that will now never exist. */
export function discardedWith(changes, id) {
  const failed = changes.find((change) => change.id === id && isFailed(change));
  if (!failed) return [];
  return isCreation(failed) ? changes.filter((change) => subjectOf(change) === subjectOf(failed)) : [failed];
}
