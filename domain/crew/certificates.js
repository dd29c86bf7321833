import { daysBetween } from '../dates.js';
import { countOf } from '../describe.js';

const daysLeft = ({ expiresOn }, today) => (expiresOn ? daysBetween(today, expiresOn) : Infinity);

export function certificateStatus(certificate, today) {
  const left = daysLeft(certificate, today);
  if (left < 0) return 'expired';
  return left <= certificate.remindDays ? 'expiring' : 'valid';
}

export const expiresWithin = (days, certificate, today) =>
  daysLeft(certificate, today) >= 0 && daysLeft(certificate, today) <= days;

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
