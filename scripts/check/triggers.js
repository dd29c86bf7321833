import { setTimeout as sleep } from 'node:timers/promises';
import { addDays } from '../../domain/dates.js';
import { wrongIf } from './requests.js';

/** For each trigger: how to `start` it, and how to tell that it `hasRun`. */
function trialsFor({ manager: { id: userId, vesselIds }, expense, store, idsIn, exportJob }) {
  const leaves = (table, start) => async () => (await idsIn(table)).some((id) => id.startsWith(start));
  const edit = (cents) => store(['expenses', { ...expense, id: 'edited', cents }]);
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
    announceAlert: { start: () => store(['alerts', alert]), hasRun: leaves('notifications', 'alert_trial') },
    pulseAfterCommit: {
      start: () =>
        store(
          ['visaTrips', { id: 'trial', userId, vesselIds }],
          ['devices', { id: `${userId}_trial`, userId }],
        ),
      hasRun: leaves('pulses', 'visaTrips'),
    },
    recordHistory: { start: () => edit(100).then(() => edit(200)), hasRun: leaves('history', 'edited') },
    remindOnCertificateSave: {
      start: () => store(['certificates', { ...expiring, id: 'personal', userId, vesselIds }]),
      hasRun: leaves('notifications', 'personal'),
    },
    remindOnVesselCertificateSave: {
      start: () => store(['vesselCertificates', { ...expiring, id: 'ships', vesselId }]),
      hasRun: leaves('notifications', 'ships'),
    },
    // A job that is already cancelled makes no file. The trigger leaves just the sentence of its failure.
    runExport: {
      start: () => exportJob.set({ userId, asked: '{}', failure: { code: 'gone', message: 'Trial' } }),
      hasRun: async () => (await exportJob.get()).get('failure') === 'Trial',
    },
  };
}

export async function checkTriggers({ fleet, patience = 90_000 }) {
  const waiting = new Map(Object.entries(trialsFor(fleet)));
  const names = () => [...waiting.keys()].join(', ');
  const worked = `${names()} have run.`;
  for (const { start } of waiting.values()) await start();

  for (const deadline = Date.now() + patience; waiting.size && Date.now() < deadline;) {
    await sleep(500);
    for (const [name, { hasRun }] of waiting) if (await hasRun()) waiting.delete(name);
  }
  wrongIf(
    waiting.size &&
      `${names()} did not run. Look in their log. If it is empty, as after a restore, delete these functions and deploy them again.`,
  );
  return worked;
}
