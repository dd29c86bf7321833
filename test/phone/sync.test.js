import { screen, userEvent } from '@testing-library/react-native';
import { createMemoryFleet } from '../fakes/memoryFleet.js';
import { press, type } from './gestures.js';
import { renderApp } from './renderApp.js';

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
