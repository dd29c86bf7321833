import { onSchedule } from 'firebase-functions/scheduler';
import { addDays, utcDate } from '../../domain/dates.js';
import { LONGEST_REMINDER } from '../../domain/tables/crew.js';
import { forEachFleet } from '../common/forEachFleet.js';
import { recordsOf } from '../common/store.js';
import { remind } from './remind.js';

// How long the schedule can have been down with no reminder lost.
const LOOK_BACK_DAYS = 30;

async function remindFleet(orgId) {
  const today = utcDate(Date.now());
  const near = [
    ['expiresOn', '>=', addDays(today, -LOOK_BACK_DAYS)],
    ['expiresOn', '<=', addDays(today, LONGEST_REMINDER)],
  ];
  for (const table of ['certificates', 'vesselCertificates']) {
    await remind(orgId, table, await recordsOf(orgId).list(table, near));
  }
}

export const remindOfExpiries = onSchedule(
  { schedule: '0 6 * * *', timeZone: 'Etc/UTC', retryCount: 3, timeoutSeconds: 1800 },
  () => forEachFleet(remindFleet),
);
