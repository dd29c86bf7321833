import { act, render, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { App } from '@/app/App';
import { createMemoryDevice } from '../fakes/memoryDevice.js';
import { createMemoryFleet } from '../fakes/memoryFleet.js';

/**
 * The whole phone app, with its real queue and sync, over the memory fleet of test/fakes.
 * `as` is a user's id, or undefined to start signed out. `path` is the link that opens the app.
 * Pass a `device` from an earlier render to reopen the app on it.
 */
export async function renderApp({
  as,
  path,
  server = createMemoryFleet(),
  device = createMemoryDevice(server),
  services,
} = {}) {
  if (as) {
    device.auth.become(as);
    device.disk.set(
      'middlewatch',
      new Map([['session', JSON.stringify({ profile: server.get('users', as) })]]),
    );
  }
  Linking.getInitialURL.mockResolvedValue(path ? Linking.createURL(path) : null);
  render(<App services={{ ...device.services(), ...services }} />);
  // The session opens in promises that would otherwise settle outside `act`.
  await act(async () => {});
  if (as) await screen.findByText('Up to date', { includeHiddenElements: true });
  return { server, device, connect: (mode) => act(async () => device.connect(mode)) };
}
