import { screen, waitFor } from '@testing-library/react-native';
import { addDays, formatDate, localDate, localOffset } from '@/domain/dates';
import { cellsOf } from '@/domain/rest';
import { hoursActions } from '@/src/services/hours';
import { createMemoryFleet } from '../fakes/memoryFleet.js';
import { press } from './gestures.js';
import { renderApp } from './renderApp.js';

jest.mock('@/domain/dates', () => ({ ...jest.requireActual('@/domain/dates'), localOffset: jest.fn() }));
beforeEach(() => localOffset.mockReturnValue(0));

const today = localDate(Date.now());
const yesterday = addDays(today, -1);

/** `hours` gives the chef's one spell of work on each date. */
function fleetWith(hours) {
  const server = createMemoryFleet();
  for (const [date, spell] of Object.entries(hours)) {
    const own = { userId: 'chef', vesselId: 'halcyon', vesselIds: ['halcyon'], updatedAt: 1 };
    server.put('restDays', { ...own, id: `chef_${date}`, date, cells: cellsOf(spell) });
  }
  return server;
}

test('one recorded day in 30 is not compliance', async () => {
  await renderApp({ as: 'captain', path: '/crew', server: fleetWith({ [today]: [8, 17] }) });
  expect(await screen.findByText('29 days not recorded')).toBeOnTheScreen();
  await press('Compliance');
  expect(await screen.findByText('29 days')).toBeOnTheScreen();
  expect(screen.queryByText('All in order')).toBeNull();
});

test('a captain whose device has gone forward is asked once, and the change makes 10 h of rest 9', async () => {
  const server = fleetWith({ [yesterday]: [6, 20], [today]: [6, 20] });
  const { device } = await renderApp({ as: 'captain', path: '/home', server });
  expect(screen.queryByText('Did the ship’s clocks change?')).toBeNull();
  screen.unmount();

  localOffset.mockReturnValue(60);
  await renderApp({ as: 'captain', path: '/home', server, device });
  expect(await screen.findByText('This device’s clock has gone forward 1 h.')).toBeOnTheScreen();
  await press('Record it');
  await press('Save change');
  await waitFor(() => expect(server.get('vessels', 'halcyon').clockChanges).toEqual({ [today]: '02:00 60' }));
  expect(screen.queryByText('Did the ship’s clocks change?')).toBeNull();

  await press('Compliance');
  expect(await screen.findByText(/^Less than 10 h of rest in 24 h: 9 h/)).toBeOnTheScreen();
  await press(/1 day flagged/);
  expect(await screen.findByText('Clocks forward 1 h at 02:00')).toBeOnTheScreen();
});

test('a captain records a day skipped at the date line, and removes it again', async () => {
  const { server } = await renderApp({ as: 'captain', path: '/home' });
  const stored = () => server.get('vessels', 'halcyon').clockChanges;
  await press('Ship’s clocks');
  await press('Record a change');
  await press('Day skipped', 'radio');
  await press('Save change');
  await waitFor(() => expect(stored()).toEqual({ [`${today}_line`]: '00:00 1440' }));
  await press(/^Remove Day skipped at the date line/);
  await press('Remove');
  await waitFor(() => expect(stored()).toEqual({}));
});

test('a day’s sheet warns when it will flag the next day', async () => {
  const server = fleetWith({ [yesterday]: [6, 20], [today]: [6, 20] });
  await renderApp({ as: 'chef', path: `/hours?day=chef_${yesterday}`, server });
  await screen.findByText('Within the limits on hours of rest.');
  expect(screen.queryByText(/will flag/)).toBeNull();
  await press('Work at 20:00', 'checkbox');
  const warning = `This will flag ${formatDate(today, 'ddd D MMM')}. Less than 10 h of rest in 24 h: 9.5 h`;
  expect(screen.getByText(warning, { exact: false })).toBeOnTheScreen();
});

test('with no link, a day is cleared and recorded afresh', async () => {
  const { server, connect } = await renderApp({
    as: 'chef',
    path: '/hours',
    server: fleetWith({ [today]: [6, 22] }),
  });
  await connect('down');
  for (const name of ['Record today', 'Clear day', 'Clear']) await press(name);
  expect(await screen.findByText('Nothing recorded')).toBeOnTheScreen();
  await press('Record today');
  await press('Work at 09:00', 'checkbox');
  await press('Save day');
  await connect('up');
  await waitFor(() => expect(server.get('restDays', `chef_${today}`).cells).toBe(cellsOf([9, 9.5])));
  expect(server.get('restDays', `chef_${today}`)).not.toHaveProperty('deletedAt');
});

test('hours are not taken for a day before joining', async () => {
  const server = createMemoryFleet();
  const post = { ...server.get('assignments', 'chef'), startDate: today };
  server.put('assignments', post);
  await renderApp({ as: 'chef', path: `/hours?day=chef_${yesterday}`, server });
  const refusal = 'You were not assigned to a vessel on this day.';
  expect(await screen.findByText(refusal)).toBeOnTheScreen();
  expect(screen.queryByText('Save day')).toBeNull();

  const runtime = {
    user: () => server.get('users', 'chef'),
    get: server.get,
    all: () => [post],
    now: Date.now,
  };
  await expect(hoursActions(runtime).recordDay({ date: yesterday, cells: cellsOf() })).rejects.toThrow(
    refusal,
  );
});

test('an approval tells the crew member, and not the captain who gave it', async () => {
  const server = fleetWith({ [today]: [8, 17] });
  const { connect } = await renderApp({ as: 'captain', path: '/hours?person=chef', server });
  await connect('down');
  for (const name of ['Approve month', 'Approve']) await press(name);
  await screen.findByText('Approved');
  await press('Feed');
  expect(await screen.findByText('Nothing yet')).toBeOnTheScreen();
  await connect('up');
  await screen.findByText('Up to date');
  screen.unmount();

  await renderApp({ as: 'chef', path: '/feed', server });
  await press(/Hours for .* approved/);
  expect(await screen.findByText('Approved')).toBeOnTheScreen();
});
