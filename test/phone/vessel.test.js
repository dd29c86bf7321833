import { act, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import * as Notifications from 'expo-notifications';
import { HOUR } from '@/domain/dates';
import { systemNotifier } from '@/src/device/notifier';
import { colours } from '@/src/theme';
import { createMemoryFleet } from '../fakes/memoryFleet.js';
import { press, type } from './gestures.js';
import { renderApp } from './renderApp.js';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getPermissionsAsync: async () => ({ granted: true }),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
}));

const onHalcyon = { vesselId: 'halcyon', updatedAt: 1 };
const LINK = '/compliance?tab=alerts&alert=fire';
const NOTIFICATION = {
  id: 'told',
  userId: 'manager',
  title: 'Critical alert on Halcyon',
  body: 'Fire',
  link: LINK,
  createdAt: 1,
  updatedAt: 1,
};

function fleetWithAlert() {
  const server = createMemoryFleet();
  server.put('alerts', {
    ...onHalcyon,
    id: 'fire',
    level: 'critical',
    text: 'Fire in the galley',
    raisedBy: 'chef',
    raisedAt: 1,
  });
  return server;
}

test('a fleet card greys an old position and opens Home, whose map needs no link', async () => {
  const server = fleetWithAlert();
  server.put('vessels', {
    id: 'halcyon',
    lastLat: 17.04,
    lastLon: -61.765,
    positionAt: Date.now() - 7 * HOUR,
  });
  const { connect } = await renderApp({ as: 'manager', server });
  expect(await screen.findByText('17°02.4′N 061°45.9′W')).toHaveStyle({ color: colours.muted });
  await press('Halcyon');
  expect(await screen.findByRole('button', { name: /^Critical · / })).toHaveTextContent(/Fire in the galley/);
  expect(await screen.findByText('Weather unavailable')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType('MapView')).not.toBeNull();
  await connect('down');
  await waitFor(() => expect(screen.UNSAFE_queryByType('MapView')).toBeNull());
});

test('crew go from Home to the safety hub, acknowledge an alert and only read the rest', async () => {
  const server = fleetWithAlert();
  server.put('riskAssessments', {
    ...onHalcyon,
    id: 'aloft',
    task: 'Aloft',
    hazards: 'A fall',
    likelihood: 2,
    severity: 4,
    reviewDate: '2030-01-01',
  });
  await renderApp({ as: 'deckhand', server });
  await press('Safety hub');
  await press(/^Critical · /);
  await press('Acknowledge');
  await waitFor(() => expect(server.get('alerts', 'fire').ackBy).toBe('deckhand'));
  await press('Close');
  await press('Risks', 'tab');
  await press(/8 · Medium/);
  expect(await screen.findByText('A fall')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Edit|Add/ })).toBeNull();
});

test('a captain writes a procedure and deletes it', async () => {
  const { server } = await renderApp({ as: 'captain', path: '/compliance?tab=procedures' });
  await press('Add procedure');
  await type('Title', 'Night rounds');
  await type('Text', 'Check the bilges.');
  await press('Save procedure');
  await waitFor(() => expect(server.all('procedures')).toMatchObject([{ body: 'Check the bilges.' }]));
  await press(/Night rounds/);
  await press('Delete');
  await screen.findByText('Delete this procedure?');
  await press('Delete');
  await waitFor(() => expect(server.all('procedures')[0]).toHaveProperty('deletedAt'));
});

test('a captain photographs a document for everyone aboard', async () => {
  const { server } = await renderApp({ as: 'captain', path: '/documents' });
  await press('Add document');
  await press('Attach a photo or PDF');
  await press('Take a photo', 'radio');
  await screen.findByRole('button', { name: 'View File' });
  await type('Title', 'Fire plan');
  await press('Plans');
  await press('Everyone aboard', 'radio');
  await press('Save document');
  await waitFor(() =>
    expect(server.applied).toMatchObject([
      { hasFiles: true, fields: { folder: 'Plans', visibility: 'all' } },
    ]),
  );
});

test('crew change their own presence tile', async () => {
  const { server } = await renderApp({ as: 'chef', path: '/presence' });
  await press(/Chiara Conti/);
  await press('On leave', 'radio');
  await waitFor(() => expect(server.all('presence')).toMatchObject([{ userId: 'chef', state: 'leave' }]));
});

describe('push', () => {
  const services = { notifier: systemNotifier };

  test('raises a system notification, and its feed item opens the alert', async () => {
    const { server } = await renderApp({ as: 'manager', server: fleetWithAlert(), services });
    await act(async () => server.put('notifications', NOTIFICATION));
    await press('Feed, 1 unread');
    expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
      [{ content: { data: { link: LINK } } }],
    ]);
    await press('Unread');
    expect(await screen.findByRole('button', { name: 'Close alert' })).toBeOnTheScreen();
    await waitFor(() => expect(server.get('notifications', 'told')).toHaveProperty('readAt'));
  });

  test('opens its alert when a tap on it starts the app', async () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce({
      notification: { request: { content: { data: { link: LINK } } } },
    });
    await renderApp({ as: 'manager', server: fleetWithAlert(), services });
    expect(await screen.findByRole('button', { name: 'Close alert' })).toBeOnTheScreen();
  });
});

test('a record’s form takes up its text, and the photo being taken, after the app was killed', async () => {
  const path = '/compliance?tab=procedures';
  const { server, device } = await renderApp({ as: 'captain', path });
  await press('Add procedure');
  await type('Title', 'Night rounds');
  await type('Text', 'Check the bilges.');
  screen.unmount();

  ImagePicker.getPendingResultAsync.mockResolvedValueOnce({ assets: [{ uri: 'file:///camera.jpg' }] });
  await renderApp({ server, device, path });
  await press('Add procedure');
  await screen.findByText(/not yet saved/);
  await screen.findByRole('button', { name: 'View Attachment 1' });
  await press('Save procedure');
  await waitFor(() =>
    expect(server.all('procedures')).toMatchObject([
      { title: 'Night rounds', body: 'Check the bilges.', attachments: [expect.any(String)] },
    ]),
  );

  // Neither a saved form nor an untouched one leaves anything to take up.
  await press('Add procedure');
  screen.unmount();
  await renderApp({ server, device, path });
  await press('Add procedure');
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  expect(screen.queryByText(/not yet saved/)).toBeNull();
});
