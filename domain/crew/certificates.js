import { daysBetween, formatDate } from '../dates.js';
import { countOf } from '../describe.js';
import { fold } from '../search.js';

const daysLeft = ({ expiresOn }, today) => (expiresOn ? daysBetween(today, expiresOn) : Infinity);

export function certificateStatus(certificate, today) {
  const left = daysLeft(certificate, today);
  if (left < 0) return 'expired';
  return left <= certificate.remindDays ? 'expiring' : 'valid';
}

const holderOf = ({ userId, vesselId }) => userId ?? vesselId;
const plainType = ({ type = '' }) => fold(type).replace(/[\s.-]/g, '');
export const isSameType = (a, b) => plainType(a) === plainType(b);

/** Those of `held` that a new certificate could be the renewal of: of its holder and type, and not issued later. */
export const renewableBy = (certificate, held) =>
  held.filter(
    (old) =>
      holderOf(old) === holderOf(certificate) &&
      isSameType(old, certificate) &&
      !(certificate.issuedOn && certificate.issuedOn < old.issuedOn),
  );

export const alreadyHeld = ({ type, number, expiresOn }) =>
  `${[type, number].filter(Boolean).join(' ')} is already here${expiresOn ? `, valid to ${formatDate(expiresOn)}` : ''}.`;

/** The latest reminder that has fallen due, as its days before expiry. It stays due, so a missed day is made up. */
export function dueReminder(certificate, today) {
  const due = [certificate.remindDays, 7, 0].filter((days) => daysLeft(certificate, today) <= days);
  return due.length ? Math.min(...due) : undefined;
}

export function expiryInWords(certificate, today) {
  const left = daysLeft(certificate, today);
  if (left < 0) return 'has expired';
  return left === 0 ? 'expires today' : `expires in ${countOf(left, 'day')}`;
}
