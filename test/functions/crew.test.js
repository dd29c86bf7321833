import { describe, expect, test } from 'vitest';
import { addDays } from '../../domain/dates.js';
import { cellsOf } from '../../domain/rest.js';
import { command } from '../support/calls.js';
import { createFleet } from '../support/fleet.js';
import { runSchedule } from '../support/standins.js';

const ownedBy = ({ id, vesselIds }) => ({ userId: id, vesselIds });

describe('reminders', () => {
  async function fleetWith(table, holderOf, daysLeft) {
    const fleet = await createFleet();
    const fields = {
      type: 'ENG1',
      issuedOn: '2020-01-01',
      remindDays: 30,
      expiresOn: addDays(fleet.today, daysLeft),
    };
    const held = await fleet.put(table, { ...fields, ...holderOf(fleet) });
    const told = async () => (await fleet.list('notifications')).map(({ userId }) => userId).sort();
    return { fleet, held, told };
  }

  test('reach the holder, their captain and the manager once, however often the schedule runs', async () => {
    const { fleet, held, told } = await fleetWith('certificates', ({ crew }) => ownedBy(crew), 29);
    await Promise.all([runSchedule('remindOfExpiries'), runSchedule('remindOfExpiries')]);
    expect(await told()).toEqual([fleet.crew.id, fleet.captain.id, fleet.manager.id].sort());
    expect((await fleet.list('notifications'))[0]).toMatchObject({
      title: 'ENG1 expires in 29 days',
      link: `/certificates?certificate=${held.id}`,
    });
  });

  test('of a vessel’s certificate go to its captain and the manager, even a day late', async () => {
    const { fleet, told } = await fleetWith(
      'vesselCertificates',
      ({ seaLark }) => ({ vesselId: seaLark.id }),
      -1,
    );
    await runSchedule('remindOfExpiries');
    expect(await told()).toEqual([fleet.otherCaptain.id, fleet.manager.id].sort());
  });

  test('end with a renewal', async () => {
    const { fleet, held, told } = await fleetWith(
      'vesselCertificates',
      ({ halcyon }) => ({ vesselId: halcyon.id }),
      31,
    );
    const fields = { issuedOn: fleet.today, expiresOn: addDays(fleet.today, 730), remindDays: 60 };
    await command(fleet.captain, 'save', { table: 'vesselCertificates', id: held.id, fields });
    await runSchedule('remindOfExpiries');
    expect([await told(), await fleet.list('vesselCertificates')]).toMatchObject([[], [fields]]);
  });

  test('do not go to the captain of a vessel that the holder has left', async () => {
    const { fleet, told } = await fleetWith(
      'certificates',
      ({ crew, seaLark }) => ({ userId: crew.id, vesselIds: [...crew.vesselIds, seaLark.id] }),
      29,
    );
    await runSchedule('remindOfExpiries');
    expect(await told()).toEqual([fleet.crew.id, fleet.captain.id, fleet.manager.id].sort());
  });

  test('are not sent early', async () => {
    const { told } = await fleetWith('certificates', ({ crew }) => ownedBy(crew), 31);
    await runSchedule('remindOfExpiries');
    expect(await told()).toEqual([]);
  });
});

describe('approving hours', () => {
  const seen = ['2026-03-02', '2026-03-03'].map((date) => ({ date, cells: cellsOf([8, 17]) }));
  const record = (fleet, person) =>
    fleet.putAll(
      'restDays',
      seen.map((day) => ({ ...day, ...ownedBy(person), vesselId: fleet.halcyon.id })),
    );
  const approve = (caller, person) => command(caller, 'approveHours', { userId: person.id, days: seen });
  const approvers = async (fleet) => (await fleet.list('restDays')).map(({ approvedBy }) => approvedBy);

  test('locks the days as the captain saw them, until the month is reopened', async () => {
    const fleet = await createFleet();
    const [, second] = await record(fleet, fleet.crew);
    await fleet.change('restDays', second.id, { cells: cellsOf([6, 22]) });
    await approve(fleet.captain, fleet.crew);
    expect(await approvers(fleet)).toEqual([fleet.captain.id, undefined]);

    const reopen = (caller) => command(caller, 'reopenHours', { userId: fleet.crew.id, month: '2026-03' });
    expect(await reopen(fleet.crew)).toHaveProperty('refused');
    await reopen(fleet.captain);
    expect(await approvers(fleet)).toEqual([undefined, undefined]);
  });

  test('tells the person once each time, and leaves a cleared day open', async () => {
    const fleet = await createFleet();
    const [, second] = await record(fleet, fleet.crew);
    await fleet.change('restDays', second.id, { deletedAt: 1 });
    for (const caller of [fleet.captain, fleet.manager]) await approve(caller, fleet.crew);
    expect(await approvers(fleet)).toEqual([fleet.captain.id, undefined]);
    for (const caller of [fleet.manager, fleet.captain])
      await command(caller, 'reopenHours', { userId: fleet.crew.id, month: '2026-03' });

    const told = (await fleet.list('notifications')).sort((a, b) => a.createdAt - b.createdAt);
    const theirs = { userId: fleet.crew.id, link: `/hours?month=2026-03&vessel=${fleet.halcyon.id}` };
    expect(told).toMatchObject([
      { ...theirs, title: 'Hours for March 2026 approved', body: 'Carl Helm approved 2 March' },
      { ...theirs, title: 'Hours for March 2026 reopened', body: 'Maria Keel reopened 2 March' },
    ]);
  });

  test('is refused to crew and other captains, and a captain’s own take a manager', async () => {
    const fleet = await createFleet();
    await record(fleet, fleet.captain);
    for (const caller of [fleet.crew, fleet.otherCrew, fleet.otherCaptain]) {
      expect(await approve(caller, fleet.crew)).toHaveProperty('refused');
    }
    expect((await approve(fleet.captain, fleet.captain)).refused).toBe(
      'A manager approves a captain’s hours.',
    );
    await approve(fleet.manager, fleet.captain);
    expect(await approvers(fleet)).toEqual([fleet.manager.id, fleet.manager.id]);
  });
});

test('a clock change that two people record counts once, and one made by mistake can be removed', async () => {
  const fleet = await createFleet();
  const hour = { vesselId: fleet.halcyon.id, date: '2026-03-02', time: '02:00', minutes: 60 };
  const stored = async () => (await fleet.get('vessels', fleet.halcyon.id)).clockChanges;
  await command(fleet.captain, 'recordClockChange', hour);
  await command(fleet.manager, 'recordClockChange', { ...hour, time: '01:00' });
  await command(fleet.captain, 'recordClockChange', { ...hour, minutes: -1440 });
  expect(await stored()).toEqual({ '2026-03-02': '01:00 60', '2026-03-02_line': '00:00 -1440' });

  for (const minutes of [60, -1440]) await command(fleet.captain, 'removeClockChange', { ...hour, minutes });
  expect(await stored()).toEqual({ '2026-03-02': '01:00 60' });
  for (const minutes of [0, 20, 780])
    expect(await command(fleet.captain, 'recordClockChange', { ...hour, minutes })).toHaveProperty('refused');
});

test('a clock change cannot alter a day that is approved, even the day before its date', async () => {
  const fleet = await createFleet();
  const {
    captain,
    crew,
    halcyon: { id: vesselId },
  } = fleet;
  const day = { ...ownedBy(crew), vesselId, date: '2026-02-28', cells: cellsOf([8, 17]) };
  await fleet.put('restDays', { ...day, approvedBy: captain.id });
  const record = (time) =>
    command(captain, 'recordClockChange', { vesselId, date: '2026-03-01', time, minutes: -60 });

  expect(await record('02:00')).not.toHaveProperty('refused');
  expect((await record('00:00')).refused).toBe(
    'Hours for 28 Feb 2026 are approved. First reopen that month for Anna Bow.',
  );
  await command(captain, 'reopenHours', { userId: crew.id, month: '2026-02' });
  expect(await record('00:00')).not.toHaveProperty('refused');
});
