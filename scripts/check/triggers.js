import { setTimeout as sleep } from 'node:timers/promises';
import { addDays } from '../../domain/dates.js';
import { wrongIf } from './requests.js';

/** For each trigger: the commits that set it off, the table in which it answers, and how that record's id starts. */
function trialsFor({ manager: { id: userId, vesselIds }, expense }) {
  const { vesselId, date } = expense;
  const expiring = { type: 'Trial', issuedOn: date, expiresOn: addDays(date, 5), remindDays: 30 };
  const alert = {
    id: 'trial',
    vesselId,
    raisedBy: userId,
    raisedAt: Date.now(),
    level: 'critical',
    text: 'Trial',
  };
  return {
    announceAlert: { commits: [[['alerts', alert]]], sign: ['notifications', 'alert_trial'] },
    pulseAfterCommit: {
      commits: [
        [
          ['visaTrips', { id: 'trial', userId, vesselIds }],
          ['devices', { id: `${userId}_trial`, userId }],
        ],
      ],
      sign: ['pulses', 'visaTrips'],
    },
    recordHistory: {
      commits: [100, 200].map((cents) => [['expenses', { ...expense, id: 'edited', cents }]]),
      sign: ['history', 'edited'],
    },
    remindOnCertificateSave: {
      commits: [[['certificates', { ...expiring, id: 'personal', userId, vesselIds }]]],
      sign: ['notifications', 'personal'],
    },
    remindOnVesselCertificateSave: {
      commits: [[['vesselCertificates', { ...expiring, id: 'ships', vesselId }]]],
      sign: ['notifications', 'ships'],
    },
  };
}

export async function checkTriggers({ fleet, patience = 90_000 }) {
  const waiting = new Map(Object.entries(trialsFor(fleet)));
  const names = () => [...waiting.keys()].join(', ');
  const worked = `${names()} have run.`;
  for (const { commits } of waiting.values()) for (const records of commits) await fleet.store(...records);

  for (const deadline = Date.now() + patience; waiting.size && Date.now() < deadline;) {
    await sleep(500);
    for (const [name, { sign }] of waiting)
      if ((await fleet.idsIn(sign[0])).some((id) => id.startsWith(sign[1]))) waiting.delete(name);
  }
  wrongIf(
    waiting.size &&
      `${names()} did not run. Look in their log. If it is empty, as after a restore, delete these functions and deploy them again.`,
  );
  return worked;
}
