import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { describeAccessChange } from '../../domain/accessLog.js';
import { addDays, MINUTE } from '../../domain/dates.js';
import { filePath } from '../../domain/files.js';
import { recordLink } from '../../domain/links.js';
import { readableBy } from '../../domain/policy.js';
import { call, command, save, signIn } from '../support/calls.js';
import { createFleet } from '../support/fleet.js';
import { newAddress, runSchedule } from '../support/standins.js';

let fleet;

beforeEach(async () => {
  fleet = await createFleet();
});

const day = (offset) => addDays(fleet.today, offset);
const assign = (caller, person, vessel, fields, id = randomUUID()) =>
  save(caller, 'assignments', id, {
    userId: person.id,
    vesselId: vessel.id,
    rank: 'Mate',
    startDate: day(0),
    ...fields,
  });

describe('assignments', () => {
  it('move a person in one step, and leave their hours with the vessel where they were worked', async () => {
    const { manager, captain, otherCaptain, crew, halcyon, seaLark } = fleet;
    const personal = { userId: crew.id, vesselIds: crew.vesselIds };
    const worked = (_, back) => ({
      ...personal,
      vesselId: halcyon.id,
      date: day(-back),
      cells: '0'.repeat(48),
    });
    const [lastDay] = await fleet.putAll('restDays', Array.from({ length: 10 }, worked));
    await fleet.put('personalDetails', personal);

    const move = {
      assignmentId: crew.assignment.id,
      spareId: 'spare',
      signOffOn: day(0),
      vesselId: seaLark.id,
      rank: 'Mate',
      startDate: day(0),
    };
    await command(manager, 'movePerson', move);
    expect(await command(manager, 'movePerson', move)).toHaveProperty('refused');

    const user = await fleet.get('users', crew.id);
    expect(user).toMatchObject({
      vesselIds: [seaLark.id],
      alsoListedOn: [halcyon.id],
      formerVessels: { [halcyon.id]: { to: day(0) } },
    });
    expect(user).not.toHaveProperty('restampDue');
    expect((await fleet.get('personalDetails', crew.id)).vesselIds).toEqual([seaLark.id, halcyon.id]);
    const days = await fleet.list('restDays');
    expect(
      [captain, otherCaptain].map((reader) => days.filter(readableBy(reader, 'restDays')).length),
    ).toEqual([10, 8]);
    const approval = { userId: crew.id, days: [lastDay] };
    expect(await command(otherCaptain, 'approveHours', approval)).toMatchObject({ code: 'forbidden' });
    expect(await command(captain, 'approveHours', approval)).toHaveProperty('records');
    expect(
      await command(otherCaptain, 'reopenHours', { ...approval, month: day(0).slice(0, 7) }),
    ).toMatchObject({ code: 'forbidden' });
  });

  it('that end take the person off documents, presence and that vessel’s feed, and keep both names', async () => {
    const { captain, crew, halcyon, put, get } = fleet;
    const [vesselId, userId] = [halcyon.id, crew.id];
    await put('documents', { id: 'd', vesselId, visibility: 'list', allowedUserIds: [userId, 'other'] });
    await put('alerts', { id: 'a', vesselId, level: 'info' });
    const tile = await put('presence', { userId, vesselId, state: 'aboard', changedAt: 1 });
    await put('notifications', {
      id: 'n',
      userId,
      title: 'Fire',
      body: 'Galley',
      link: recordLink('alerts', 'a'),
    });
    await put('notifications', { id: 'own', userId, title: 'Hours approved', link: '/hours' });

    await save(captain, 'assignments', crew.assignment.id, { endDate: day(0), signedOff: true });
    expect((await get('users', userId)).vesselIds).toEqual([]);
    expect((await get('documents', 'd')).allowedUserIds).toEqual(['other']);
    expect((await get('presence', tile.id)).state).toBe('ashore');
    expect(JSON.stringify(await fleet.list('notifications'))).toMatch(/^(?!.*(Fire|Galley)).*Hours approved/);
    expect((await get('rosters', vesselId)).people).toMatchObject({
      [userId]: { name: 'Anna Bow' },
      [fleet.manager.id]: { name: 'Maria Keel' },
    });
    expect((await get('assignments', crew.assignment.id)).vessel.name).toBe('Halcyon');

    await save(captain, 'assignments', crew.assignment.id, { endDate: day(1) });
    expect((await get('users', userId)).vesselIds).toEqual([vesselId]);
  });

  it('that end on two devices at the same moment both take effect', async () => {
    const { manager, captain, crew, otherCrew, halcyon } = fleet;
    const end = (caller, { assignment }) =>
      save(caller, 'assignments', assignment.id, { endDate: day(0), signedOff: true });
    await Promise.all([end(manager, crew), end(captain, otherCrew)]);
    expect(await fleet.list('users', [['vesselIds', 'array-contains', halcyon.id]])).toMatchObject([
      { id: captain.id },
    ]);
    const { people } = await fleet.get('rosters', halcyon.id);
    expect(Object.values(people).flatMap(({ rank }) => rank ?? [])).toEqual(['Captain']);
  });

  it('that ended long ago say who their person is, and which months are still to approve', async () => {
    const { manager, captain, crew, halcyon } = fleet;
    const own = { userId: crew.id, vesselId: halcyon.id, vesselIds: crew.vesselIds, cells: '0'.repeat(48) };
    const days = await fleet.putAll(
      'restDays',
      [-200, -120].map((offset) => ({ ...own, date: day(offset) })),
    );
    const months = days.map(({ date }) => date.slice(0, 7));
    const post = () => fleet.get('assignments', crew.assignment.id);
    await save(manager, 'assignments', crew.assignment.id, { endDate: day(-100) });
    expect(await post()).toMatchObject({ person: { role: 'crew' }, unapprovedMonths: months });

    await command(captain, 'approveHours', { userId: crew.id, days: days.slice(0, 1) });
    expect((await post()).unapprovedMonths).toEqual(months.slice(1));
    await command(manager, 'reopenHours', { userId: crew.id, month: months[0], vesselId: fleet.seaLark.id });
    expect((await post()).unapprovedMonths).toEqual(months.slice(1));
    await command(captain, 'reopenHours', { userId: crew.id, month: months[0] });
    expect((await post()).unapprovedMonths).toEqual(months);
  });

  it('give back to a vessel the hours that version 1.0 took away with a person who moved', async () => {
    const { crew, seaLark } = fleet;
    const worked = (_, back) => ({
      userId: crew.id,
      vesselIds: crew.vesselIds,
      vesselId: seaLark.id,
      date: day(-410 - back),
    });
    await fleet.putAll('restDays', Array.from({ length: 450 }, worked));
    await fleet.change('users', crew.id, { alsoListedOn: null });
    await runSchedule('applyAssignmentDates');
    expect((await fleet.list('restDays')).map(({ vesselIds }) => vesselIds)).toEqual(
      Array(450).fill([seaLark.id]),
    );
  });

  it('start and end access by the daily function', async () => {
    const { manager, crew, seaLark } = fleet;
    await assign(manager, crew, seaLark, { startDate: day(1) }, 'next');
    expect((await fleet.get('users', crew.id)).vesselIds).toEqual(crew.vesselIds);

    // As they stand a day later.
    await fleet.change('assignments', 'next', { startDate: day(0) });
    await fleet.change('assignments', crew.assignment.id, { endDate: day(-1) });
    await runSchedule('applyAssignmentDates');
    expect((await fleet.get('users', crew.id)).vesselIds).toEqual([seaLark.id]);
  });
});

describe('a captain', () => {
  it('raises nobody’s role or reach, their own included', async () => {
    const { captain, otherCaptain, crew, halcyon, seaLark } = fleet;
    const attempts = [
      await save(captain, 'users', captain.id, { role: 'manager' }),
      await save(captain, 'users', crew.id, { role: 'captain' }),
      await save(captain, 'users', crew.id, { vesselIds: [seaLark.id] }),
      await save(captain, 'assignments', captain.assignment.id, { endDate: day(900) }),
      await assign(captain, captain, seaLark),
      await assign(captain, crew, seaLark),
      await assign(captain, otherCaptain, halcyon),
      await assign(otherCaptain, crew, seaLark),
    ];
    expect(attempts.filter(({ refused }) => !refused)).toEqual([]);
  });

  it('moves the first day of crew who are due to join, unless they still serve elsewhere', async () => {
    const { manager, otherCaptain, crew, seaLark } = fleet;
    const joiner = await fleet.addPerson({ username: 'joiner', displayName: 'Joiner' });
    async function bringForward(person) {
      await assign(manager, person, seaLark, { startDate: day(9) }, person.id);
      return save(otherCaptain, 'assignments', person.id, { startDate: day(0) });
    }
    expect(await bringForward(joiner)).toHaveProperty('records');
    expect(await bringForward(crew)).toHaveProperty('refused');
  });

  it('cannot take over the account of crew who also serve elsewhere', async () => {
    const { manager, captain, crew, seaLark } = fleet;
    await assign(manager, crew, seaLark);
    const [userId, email, reason] = [crew.id, newAddress(), 'also serves on another vessel'];
    await expect(call(captain, 'setTemporaryPassword', { userId, password: randomUUID() })).rejects.toThrow(
      reason,
    );
    await expect(call(captain, 'inviteUser', { userId, email })).rejects.toThrow(reason);
    expect((await save(captain, 'personalDetails', userId, { userId, email })).refused).toContain(reason);
  });
});

describe('a manager', () => {
  it('cannot be the last to go, even when two remove each other at once', async () => {
    const { manager } = fleet;
    for (const fields of [{ active: false }, { role: 'crew' }]) {
      expect((await save(manager, 'users', manager.id, fields)).refused).toContain(
        'at least one active manager',
      );
    }
    const second = await fleet.addPerson({ username: 'second', displayName: 'Second', role: 'manager' });
    await Promise.allSettled([
      save(manager, 'users', second.id, { active: false }),
      save(second, 'users', manager.id, { active: false }),
    ]);
    expect(
      await fleet.list('users', [
        ['role', '==', 'manager'],
        ['active', '==', true],
      ]),
    ).toHaveLength(1);
  });

  it.each([{ active: false }, { role: 'crew' }])(
    'sets %o though the person has since changed their photo',
    async (fields) => {
      const { manager, captain } = fleet;
      const photoPath = filePath('users', captain.id, randomUUID(), 'jpg');
      await save(captain, 'users', captain.id, { photoPath });
      await command(
        manager,
        'save',
        { table: 'users', id: captain.id, fields },
        { stamp: Date.now() - MINUTE },
      );
      expect(await fleet.get('users', captain.id)).toMatchObject({ ...fields, photoPath });
    },
  );

  it('leaves a log of who changed a role, an assignment or an active flag', async () => {
    const { manager, captain, crew, otherCrew } = fleet;
    await save(manager, 'users', crew.id, { role: 'captain' });
    await save(captain, 'assignments', otherCrew.assignment.id, { rank: 'Bosun' });
    await save(captain, 'users', otherCrew.id, { active: false });
    const log = (await fleet.list('accessLog')).sort((a, b) => a.at - b.at);
    expect(
      log.map((line) => [line.byName, line.personName, describeAccessChange(line, () => 'Halcyon')]),
    ).toEqual([
      ['Maria Keel', 'Anna Bow', 'Role changed from crew to captain'],
      ['Carl Helm', 'Ben Cleat', expect.stringMatching(/Halcyon is now Bosun.*was Deckhand/)],
      ['Carl Helm', 'Ben Cleat', 'Deactivated'],
    ]);
  });

  it('renames a person for sign-in and on their assignments, but not to a name in use', async () => {
    const { manager, crew } = fleet;
    expect((await save(manager, 'users', crew.id, { username: ' Captain ' })).refused).toBe(
      'That username is taken.',
    );
    await save(manager, 'users', crew.id, { username: ' Anna.Stern ', displayName: 'Anna Stern' });
    expect((await signIn({ ...crew, username: 'anna.stern' })).localId).toBe(crew.id);
    await expect(signIn(crew)).rejects.toThrow();
    expect((await fleet.get('assignments', crew.assignment.id)).personName).toBe('Anna Stern');
  });
});

it('counts a vessel as heard from only when someone aboard checks in', async () => {
  const { manager, captain, crew, halcyon } = fleet;
  await fleet.put('presence', { userId: captain.id, vesselId: halcyon.id, state: 'leave', changedAt: 1 });
  await call(manager, 'checkIn');
  await call(captain, 'checkIn');
  expect(await fleet.get('vessels', halcyon.id)).not.toHaveProperty('lastHeardAt');

  const { now, user } = await call(crew, 'checkIn');
  await call(crew, 'checkIn');
  expect(user).toMatchObject({ id: crew.id, role: 'crew' });
  expect((await fleet.get('vessels', halcyon.id)).lastHeardAt).toBe(now);
});

it('never moves the note of a check-in back, when another device’s has overtaken it', async () => {
  const { id, at } = await fleet.put('checkIns', { id: fleet.manager.id, at: Date.now() + MINUTE });
  await call(fleet.manager, 'checkIn');
  expect((await fleet.get('checkIns', id)).at).toBe(at);
});
