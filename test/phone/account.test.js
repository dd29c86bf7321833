import { act, screen, waitFor } from '@testing-library/react-native';
import { passwordOf } from '../fakes/memoryBackend.js';
import { createMemoryFleet, FLEET_CODE } from '../fakes/memoryFleet.js';
import { press, type } from './gestures.js';
import { renderApp } from './renderApp.js';

test('setting up a fleet names a bad address, then asks for the code, after a restart too', async () => {
  const { server, device } = await renderApp();
  server.functions.requestSetUp = () => ({});
  await press('Set up a new fleet');
  await type('E-mail address', 'zoe@');
  await press('Send code');
  expect(await screen.findByText('Check the e-mail address')).toBeOnTheScreen();
  await type('E-mail address', ' Zoe@Example.com ');
  await press('Send code');
  await screen.findByLabelText('Code from the e-mail');
  screen.unmount();
  await renderApp({ server, device });
  expect(await screen.findByText('We have sent a code to zoe@example.com.')).toBeOnTheScreen();
});

test('unsent work gets a warning at sign-out, and outlasts a lost session', async () => {
  const { server, device, connect } = await renderApp({ as: 'chef', path: '/account' });
  await connect('down');
  await press('Edit details');
  await type('Nationality', 'Italian');
  await press('Save details');
  await press('Sign out');
  expect(await screen.findByText('Sign out with 1 unsent change?')).toBeOnTheScreen();
  await press('Cancel');

  await act(async () => device.auth.become(undefined));
  await connect('up');
  await type('Password', passwordOf(server.get('users', 'chef')));
  await press('Sign in');
  await waitFor(() => expect(server.get('personalDetails', 'chef')?.nationality).toBe('Italian'));
});

test('a temporary password has to be changed before any screen opens', async () => {
  const { server } = await renderApp({ as: 'chef' });
  await act(async () => server.put('users', [{ ...server.get('users', 'chef'), mustChangePassword: true }]));
  expect(await screen.findByText('Choose your own password')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Home' })).toBeNull();
});

// These two come last: each spends the link that opened the app, for as long as the app runs.

test('an invitation’s link fills in its form and links a work account', async () => {
  const server = createMemoryFleet();
  server.functions.signInWithWorkAccount = jest.fn(() => ({ token: 'captain' }));
  const workAccount = { requestIdToken: async () => 'signed' };
  await renderApp({
    server,
    services: { workAccount },
    path: `/?fleet=${FLEET_CODE}&user=captain&invite=12345678`,
  });
  await screen.findByText('Accept your invitation');
  await press('Continue with work account');

  expect(await screen.findByRole('button', { name: 'Switch vessel: Halcyon' })).toBeOnTheScreen();
  const invitation = { fleetCode: FLEET_CODE, username: 'captain', code: '12345678' };
  expect(server.functions.signInWithWorkAccount.mock.calls[0][0]).toEqual({ idToken: 'signed', invitation });
});

test('sign-in asks for the fleet code once, and names wrong credentials', async () => {
  const { server } = await renderApp();
  await type('Fleet code', FLEET_CODE.toLowerCase());
  await type('Username', ' Captain ');
  await type('Password', 'not this one');
  await press('Sign in');
  expect(await screen.findByText('Username or password incorrect')).toBeOnTheScreen();

  await type('Password', passwordOf(server.get('users', 'captain')));
  await press('Sign in');
  await screen.findByText('Up to date');
  await press('More');
  await press('Account');
  await press('Sign out');
  expect(await screen.findByRole('button', { name: 'Change fleet' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Fleet code')).toBeNull();
});

test('crew read and correct their own personal details', async () => {
  const { server } = await renderApp({ as: 'deckhand' });
  for (const name of ['More', 'Account', 'Edit details']) await press(name);
  await type('Document number', 'X1234567');
  await press('Save details');
  expect(await screen.findByText('X1234567')).toBeOnTheScreen();
  await screen.findByText('Up to date');
  expect(server.get('personalDetails', 'deckhand').documentNumber).toBe('X1234567');
});
