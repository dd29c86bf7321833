import { describe, expect, test } from 'vitest';
import { addDays, DAY, HOUR, MINUTE } from '../../domain/dates.js';
import { call, command, save } from '../support/calls.js';
import { createFleet } from '../support/fleet.js';
import { deliverAgain } from '../support/inProcess.js';
import { acceptMailTo, mailTo, newAddress, refuseMailTo, setWeatherFault } from '../support/standins.js';

describe('weather', () => {
  let places = 0;

  async function fleetAt(fault, age) {
    const fleet = await createFleet();
    const [vesselId, lastLat] = [fleet.halcyon.id, -40 - ++places];
    await fleet.change('vessels', vesselId, { lastLat, lastLon: 10, positionAt: Date.now() });
    await fleet.put('weather', { id: vesselId, vesselId, fetchedAt: Date.now() - age, tempC: 99, waveM: 9 });
    await setWeatherFault(lastLat, 10, fault);
    return {
      change: (table, fields) => fleet.change(table, vesselId, fields),
      mend: () => setWeatherFault(lastLat, 10),
      refresh: () => call(fleet.crew, 'refreshWeather', { vesselId }),
      snapshot: () => fleet.get('weather', vesselId),
    };
  }

  test('is left alone until it is an hour old', async () => {
    const { refresh, snapshot } = await fleetAt(undefined, 59 * MINUTE);
    await refresh();
    expect(await snapshot()).toMatchObject({ tempC: 99 });
  });

  test.each([
    [undefined, 'number'],
    ['noWaves', 'undefined'],
  ])('is then replaced whole (fault: %s)', async (fault, waves) => {
    const { refresh, snapshot } = await fleetAt(fault, 61 * MINUTE);
    await refresh();
    const { tempC, windKn, waveM } = await snapshot();
    expect([tempC < 40, windKn <= 21, typeof waveM]).toEqual([true, true, waves]);
  });

  test('keeps the wave height, with its age, while the marine source alone fails, and tries again soon', async () => {
    const { refresh, snapshot, change, mend } = await fleetAt('marineError', 61 * MINUTE);
    const { fetchedAt } = await snapshot();
    await refresh();
    expect(await snapshot()).toMatchObject({ windKn: expect.any(Number), waveM: 9, wavesAt: fetchedAt });
    await Promise.all([mend(), change('weather', { fetchedAt: Date.now() - 11 * MINUTE })]);
    await refresh();
    const { waveM, wavesAt } = await snapshot();
    expect([waveM < 9, wavesAt]).toEqual([true, undefined]);
  });

  test('follows a position that is corrected, without the waves of the wrong one', async () => {
    const { refresh, snapshot, change } = await fleetAt(undefined, 61 * MINUTE);
    await refresh();
    await Promise.all([change('vessels', { lastLat: 5 }), setWeatherFault(5, 10, 'marineError')]);
    await refresh();
    const { tempC, waveM } = await snapshot();
    expect([tempC > 25, waveM]).toEqual([true, undefined]);
  });

  test.each(['error', 'silence'])('stays as it was when the source answers with %s', async (fault) => {
    const { refresh, snapshot } = await fleetAt(fault, 3 * HOUR);
    await expect(refresh()).rejects.toThrow('Weather unavailable');
    expect(await snapshot()).toMatchObject({ tempC: 99, waveM: 9 });
  });
});

test.each([
  ['is aboard', true, () => {}],
  [
    'was reassigned since saying so',
    false,
    ({ change, captain, today }) =>
      change('assignments', captain.assignment.id, { startDate: addDays(today, -2) }),
  ],
  [
    'has since gone on leave from his other vessel',
    false,
    async ({ change, put, captain: { id: userId }, halcyon, seaLark }) => {
      await change('users', userId, { vesselIds: [halcyon.id, seaLark.id] });
      await put('presence', { userId, vesselId: seaLark.id, state: 'leave', changedAt: Date.now() - HOUR });
    },
  ],
])('an "Aboard" captain who %s speaks for the vessel: %s', async (_, speaks, arrange) => {
  const fleet = await createFleet();
  const [{ captain }, vesselId] = [fleet, fleet.halcyon.id];
  await fleet.put('presence', {
    userId: captain.id,
    vesselId,
    state: 'aboard',
    changedAt: Date.now() - 90 * DAY,
  });
  await arrange(fleet);
  await call(captain, 'checkIn', {});
  const reply = await command(captain, 'reportPosition', {
    vesselId,
    lat: 51.47,
    lon: -0.45,
    at: Date.now(),
  });
  const vessel = await fleet.get('vessels', vesselId);
  expect([reply.records.length > 0, 'lastLat' in vessel, 'lastHeardAt' in vessel]).toEqual([
    speaks,
    speaks,
    speaks,
  ]);
});

test('only a critical alert reaches the vessel’s active people and the managers, and these by mail too', async () => {
  const fleet = await createFleet();
  const email = newAddress();
  await fleet.put('personalDetails', { userId: fleet.manager.id, vesselIds: [], email });
  await fleet.change('users', fleet.otherCrew.id, { active: false });
  const raised = { vesselId: fleet.halcyon.id, raisedBy: fleet.captain.id, raisedAt: Date.now() };
  await fleet.put('alerts', { ...raised, level: 'warning', text: 'Loose rail' });
  const { id } = await fleet.put('alerts', { ...raised, level: 'critical', text: '<b>Fire</b>' });

  await expect
    .poll(() => mailTo(email))
    .toMatchObject([
      {
        subject: 'Critical alert on Halcyon',
        text: expect.stringMatching(new RegExp(`^<b>Fire</b>.*alert=${id}`, 's')),
      },
    ]);
  const told = (await fleet.list('notifications')).map(({ userId }) => userId);
  expect(told.sort()).toEqual([fleet.manager.id, fleet.captain.id, fleet.crew.id].sort());

  const act = async (person, name) =>
    (await command(person, name, { alertId: id })).records?.[0].record.state;
  expect(await act(fleet.otherCaptain, 'acknowledgeAlert')).toBeUndefined();
  expect(await act(fleet.crew, 'acknowledgeAlert')).toBe('acknowledged');
  expect(await act(fleet.crew, 'closeAlert')).toBeUndefined();
  expect(await act(fleet.captain, 'closeAlert')).toBe('closed');
});

test('a critical alert’s mail is retried after the mail server refuses it, and nobody gets it twice', async () => {
  const fleet = await createFleet();
  const second = await fleet.addPerson({ username: 'second', displayName: 'Second', role: 'manager' });
  const [full, open] = [newAddress(), newAddress()];
  await fleet.put('personalDetails', { userId: fleet.manager.id, vesselIds: [], email: full });
  await fleet.put('personalDetails', { userId: second.id, vesselIds: [], email: open });
  await refuseMailTo(full);
  const raised = { vesselId: fleet.halcyon.id, raisedBy: fleet.captain.id, raisedAt: Date.now() };
  const { id } = await fleet.put('alerts', { ...raised, level: 'critical', text: 'Fire' });
  await expect.poll(() => fleet.get('notifications', `alert_${id}_${second.id}`)).toHaveProperty('mailedAt');

  const retry = () => deliverAgain('announceAlert', fleet.orgId, 'alerts', id);
  const counts = () => Promise.all([full, open].map(async (email) => (await mailTo(email)).length));
  await expect(retry()).rejects.toThrow('could not be sent');
  expect(await counts()).toEqual([0, 1]);
  await acceptMailTo(full);
  await retry().then(retry);
  expect(await counts()).toEqual([1, 1]);
  expect(await fleet.list('notifications')).toHaveLength(5);
});

test('the server refuses a high risk without controls, also when an edit makes it so', async () => {
  const fleet = await createFleet();
  const risk = {
    vesselId: fleet.halcyon.id,
    task: 'Aloft',
    hazards: 'A fall',
    severity: 4,
    reviewDate: '2030-01-01',
  };
  const refusal = async (fields) => (await save(fleet.captain, 'riskAssessments', 'aloft', fields)).refused;
  expect(await refusal({ ...risk, likelihood: 5, controls: '  ' })).toBe('Controls required for high risk');
  expect(await refusal({ ...risk, likelihood: 3 })).toBeUndefined();
  expect(await refusal({ likelihood: 4 })).toBe('Controls required for high risk');
});

test('a grant from a device with a stale list does not undo a revocation', async () => {
  const { put, get, halcyon, crew, otherCrew, captain, manager } = await createFleet();
  const fields = {
    vesselId: halcyon.id,
    folder: 'Plans',
    title: 'Fire plan',
    id: 'plan',
    filePath: `documents/plan/${crypto.randomUUID()}.pdf`,
  };
  const { id: documentId } = await put('documents', {
    ...fields,
    visibility: 'list',
    allowedUserIds: [crew.id],
  });
  await command(manager, 'setDocumentAccess', { documentId, revoke: [crew.id] });
  await command(captain, 'setDocumentAccess', { documentId, grant: [otherCrew.id] });
  expect(await command(crew, 'setDocumentAccess', { documentId, grant: [crew.id] })).toHaveProperty(
    'refused',
  );
  expect((await get('documents', documentId)).allowedUserIds).toEqual([otherCrew.id]);
});

test('a download is signed with the file’s size, or with none if the bucket lacks it', async () => {
  const fleet = await createFleet();
  const attachments = [
    await fleet.putFile('procedures', 'fire', Buffer.from('%PDF-1.4'), 'pdf'),
    `procedures/fire/${crypto.randomUUID()}.pdf`,
  ];
  await fleet.put('procedures', { id: 'fire', vesselId: fleet.halcyon.id, attachments });
  const sizeOf = async (path) => (await call(fleet.crew, 'signDownload', { path })).size;
  expect(await Promise.all(attachments.map(sizeOf))).toEqual([8, null]);
});
