import { screen, userEvent } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { noteError } from '@/src/diagnostics';
import { createMemoryFleet } from '../fakes/memoryFleet.js';
import { logExpenseWithPhoto, press, type } from './gestures.js';
import { renderApp } from './renderApp.js';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

test('the badge follows the link and opens its list', async () => {
  const { connect } = await renderApp({ as: 'captain' });
  await connect('down');
  await userEvent.press(await screen.findByRole('button', { name: 'Sync: Offline' }));
  expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
  expect(screen.getByText('Last synced just now')).toBeOnTheScreen();
});

test('a failed acknowledgement offers no Edit, while a failed procedure does', async () => {
  const server = createMemoryFleet();
  const onHalcyon = { vesselId: 'halcyon', updatedAt: 1 };
  server.put('alerts', {
    ...onHalcyon,
    id: 'leak',
    level: 'info',
    text: 'Leak',
    raisedBy: 'chef',
    raisedAt: 1,
  });
  server.put('procedures', { ...onHalcyon, id: 'rounds', title: 'Rounds', body: 'Hourly', attachments: [] });
  const { connect } = await renderApp({
    as: 'captain',
    server,
    path: '/compliance?tab=alerts&alert=leak&edit=1',
  });
  await connect('down');
  for (const name of ['Acknowledge', 'Close']) await press(name);
  await press('Procedures', 'tab');
  for (const name of [/Rounds/, 'Edit']) await press(name);
  await type('Text', 'Every two hours');
  for (const name of ['Save procedure', 'Close']) await press(name);

  server.put('alerts', { id: 'leak', vesselId: 'tern' });
  server.put('procedures', { id: 'rounds', title: '' });
  await connect('up');
  await press('Sync: 2 failed');
  expect(await screen.findAllByRole('button', { name: 'Discard' })).toHaveLength(2);
  await press('Edit');
  expect(await screen.findByDisplayValue('Every two hours')).toBeOnTheScreen();
});

test('a failed record’s own page gives the reason, and Discard names the photo that goes with it', async () => {
  const { server, connect } = await renderApp({ as: 'chef', path: '/finance' });
  await connect('down');
  await logExpenseWithPhoto();
  server.put('users', { id: 'chef', crewCanLogExpenses: false });
  await connect('up');

  await press(/Fuel · receipt/);
  expect(await screen.findByText('Ask your captain for permission to log expenses.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  await press('Discard');
  expect(await screen.findByText(/The photo that you attached goes with it/)).toBeOnTheScreen();
});

test('Admin names who is behind, and a record from a later version asks for an update', async () => {
  const server = createMemoryFleet();
  server.functions.checkIn({}, 'skipper');
  server.put('fxRates', {
    id: 'rate',
    month: '2027-01',
    currency: 'Doubloon',
    baseCurrency: 'EUR',
    toBase: 2,
  });
  await renderApp({ as: 'manager', server, path: '/admin?tab=people' });
  expect(
    await screen.findByText(/^Still to update a device to version .*: Sofia Marin\.$/),
  ).toBeOnTheScreen();
  await press('Finance');
  expect(await screen.findByText(/^An update is needed/)).toBeOnTheScreen();
  expect(screen.getByText('Spent')).toBeOnTheScreen();
});

test('Account copies the last unexpected errors', async () => {
  await renderApp({ as: 'deckhand', path: '/account' });
  noteError(new RangeError('Off the chart'));
  await press('Copy diagnostics');
  expect(setStringAsync).toHaveBeenCalledWith(
    expect.stringMatching(/^Middlewatch \d.*RangeError: Off the chart/s),
  );
});
